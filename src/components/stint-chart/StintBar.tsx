import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { ChartStint } from './types';

const PROJECTED_OPACITY = 0.4;

const CLASS_BY_STINT_TYPE: Record<ChartStint['type'], string> = {
  field: 'bg-brand-fill',
  goal: 'bg-accent',
};

/** Adjacent stints are drawn as one shape, so only its outer corners are rounded. */
function getCornerClass(stints: readonly ChartStint[], index: number): string {
  const continuesPrevious = stints[index - 1]?.endSec === stints[index]?.startSec;
  const continuesInNext = stints[index + 1]?.startSec === stints[index]?.endSec;
  return `${continuesPrevious ? '' : 'rounded-l-[5px]'} ${continuesInNext ? '' : 'rounded-r-[5px]'}`;
}

type Props = { stints: readonly ChartStint[]; lengthSec: number; trackClassName?: string };

export function StintBar({
  stints,
  lengthSec,
  trackClassName = 'h-3.5 bg-muted',
}: Props): ReactElement {
  return (
    <View className={`overflow-hidden rounded-[5px] ${trackClassName}`}>
      {stints.map(({ startSec, endSec, type, isProjected }, index) => (
        <View
          key={index}
          className={`absolute h-full min-w-px ${CLASS_BY_STINT_TYPE[type]} ${getCornerClass(stints, index)}`}
          style={{
            left: `${(100 * startSec) / lengthSec}%`,
            width: `${(100 * (endSec - startSec)) / lengthSec}%`,
            opacity: isProjected ? PROJECTED_OPACITY : 1,
          }}
        />
      ))}
    </View>
  );
}
