import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../ui';
import { StintBar } from './StintBar';
import type { ChartRow, ChartStint } from './types';
import { useKeeperText } from '../keeper-text';

type EntryProps = Pick<ChartStint, 'type' | 'isProjected'> & { label: string };

function LegendEntry({ label, ...stintStyle }: EntryProps): ReactElement {
  return (
    <View className="flex-row items-center gap-1.5">
      <StintBar
        stints={[{ startSec: 0, endSec: 1, ...stintStyle }]}
        lengthSec={1}
        trackClassName="h-2.5 w-4 bg-muted"
      />
      <AppText variant="footnote" color="secondary">
        {label}
      </AppText>
    </View>
  );
}

type Props = { rows: readonly ChartRow[] };

/** Renders nothing while all bars have the same colour. */
export function ChartLegend({ rows }: Props): ReactElement | null {
  const { positionLabel } = useKeeperText();
  const stints = rows.flatMap((row) => row.stints);
  const hasProjectedStint = stints.some((stint) => stint.isProjected);
  const hasGoalStint = stints.some((stint) => stint.type === 'goal');
  if (!hasProjectedStint && !hasGoalStint) return null;

  return (
    <View aria-hidden className="flex-row flex-wrap justify-center gap-x-4 pt-2">
      <LegendEntry type="field" label={hasProjectedStint ? 'Played' : 'On the field'} />
      {hasProjectedStint && <LegendEntry type="field" isProjected label="Still to play" />}
      {hasGoalStint && <LegendEntry type="goal" label={positionLabel} />}
    </View>
  );
}
