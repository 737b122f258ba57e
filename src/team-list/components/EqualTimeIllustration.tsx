import type { ReactElement } from 'react';
import { View } from 'react-native';

import { StintBar, type ChartStint } from '@/components/stint-chart';
import { Numeral, Shirt } from '@/components/ui';
import { clamp, formatDuration } from '@/lib';

const INTERVAL_SEC = 300;
const LENGTH_SEC = 8 * INTERVAL_SEC;
const MIN_ROW_COUNT = 2;
const MIN_ROW_HEIGHT = 52;
const PADDING_PER_ROW = 4;

/** An equal plan for 8 players with 5 on the field. */
const ROWS = [
  { number: 4, intervalIndexes: [0, 2, 4, 5, 7] },
  { number: 7, intervalIndexes: [0, 2, 3, 5, 7] },
  { number: 10, intervalIndexes: [0, 1, 3, 5, 6] },
  { number: 2, intervalIndexes: [1, 3, 4, 6, 7] },
  { number: 5, intervalIndexes: [1, 2, 4, 6, 7] },
  { number: 9, intervalIndexes: [0, 2, 3, 5, 6] },
  { number: 11, intervalIndexes: [0, 1, 3, 4, 6] },
  { number: 8, intervalIndexes: [1, 2, 4, 5, 7] },
];

/** The 'goal' type selects the accent colour. */
function createStint(intervalIndex: number): ChartStint {
  const startSec = intervalIndex * INTERVAL_SEC;
  return { startSec, endSec: startSec + INTERVAL_SEC, type: 'goal' };
}

type Props = { maxHeight: number };

/** Decorative. Shows as many rows as fit in maxHeight. */
export function EqualTimeIllustration({ maxHeight }: Props): ReactElement {
  const fittingRowCount = Math.floor(maxHeight / (MIN_ROW_HEIGHT + 2 * PADDING_PER_ROW));
  const rowCount = clamp(fittingRowCount, MIN_ROW_COUNT, ROWS.length);
  // On a tablet the rows spread out, and leave the height of two rows as padding.
  const rowHeight = Math.max(MIN_ROW_HEIGHT, maxHeight / (ROWS.length + 2));
  return (
    <View aria-hidden className="px-1" style={{ paddingVertical: rowCount * PADDING_PER_ROW }}>
      {ROWS.slice(0, rowCount).map(({ number, intervalIndexes }) => (
        <View key={number} className="flex-row items-center gap-3.5" style={{ height: rowHeight }}>
          <Shirt player={{ name: '', number }} variant="white" size={38} />
          <View className="flex-1">
            <StintBar
              stints={intervalIndexes.map(createStint)}
              lengthSec={LENGTH_SEC}
              trackClassName="h-[18px] bg-scoreboard-control"
            />
          </View>
          <Numeral size={25} color="on-scoreboard">
            {formatDuration(intervalIndexes.length * INTERVAL_SEC)}
          </Numeral>
        </View>
      ))}
    </View>
  );
}
