import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

type Props = { children: ReactNode; className?: string };

/** Has no padding of its own. */
export function Card({ children, className = '' }: Props): ReactElement {
  return (
    <View className={`overflow-hidden rounded-card border border-border bg-card ${className}`}>
      {children}
    </View>
  );
}

export function Divider(): ReactElement {
  return <View className="mx-3.5 h-px bg-border" />;
}

/** A Card with a Divider between its direct children. */
export function ListCard({ children, className }: Props): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Card className={className}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

type CardSegmentProps = { index: number; count: number; children: ReactNode };

/** One row of a virtualized list that looks like a ListCard. */
export function CardSegment({ index, count, children }: CardSegmentProps): ReactElement {
  const topClass = index === 0 ? 'rounded-t-card border-t' : '';
  const bottomClass = index === count - 1 ? 'rounded-b-card border-b' : '';
  return (
    <View className={`overflow-hidden border-x border-border bg-card ${topClass} ${bottomClass}`}>
      {index > 0 && <Divider />}
      {children}
    </View>
  );
}
