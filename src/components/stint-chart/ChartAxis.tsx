import type { ReactElement } from 'react';
import { View } from 'react-native';

import { formatDuration, SEC_PER_MINUTE } from '@/lib';

import { AppText } from '../ui';

/** Labels closer together than this fraction of the axis would overlap. */
const MIN_LABEL_DISTANCE = 0.15;

/** position is a fraction of the axis. */
type AxisLabel = { text: string; position: number };

function getQuarterLabels(periodEndTimesSec: readonly number[], lengthSec: number): AxisLabel[] {
  return periodEndTimesSec.flatMap((endSec, index) => {
    const startSec = periodEndTimesSec[index - 1] ?? 0;
    if (endSec - startSec < MIN_LABEL_DISTANCE * lengthSec) return [];
    return { text: `Q${index + 1}`, position: (startSec + endSec) / 2 / lengthSec };
  });
}

function getAxisLabels({ periodEndTimesSec, periodCount }: Props): AxisLabel[] {
  const lengthSec = Math.max(...periodEndTimesSec);
  if (lengthSec === 0) return [];
  if (periodCount > 2) return getQuarterLabels(periodEndTimesSec, lengthSec);

  const isWholeMinutes = lengthSec % SEC_PER_MINUTE === 0;
  const endText = isWholeMinutes ? String(lengthSec / SEC_PER_MINUTE) : formatDuration(lengthSec);
  const labels = [
    { text: '0', position: 0 },
    { text: endText, position: 1 },
  ];

  const halfTimePosition = Math.min(...periodEndTimesSec) / lengthSec;
  const edgeDistance = Math.min(halfTimePosition, 1 - halfTimePosition);
  if (edgeDistance > 2 * MIN_LABEL_DISTANCE) {
    labels.push({ text: 'Half', position: halfTimePosition });
  }
  return labels;
}

function getAlignmentClass(position: number): string {
  if (position === 0) return 'text-left';
  return position === 1 ? '-ml-12 text-right' : '-ml-6 text-center';
}

type Props = { periodEndTimesSec: readonly number[]; periodCount: number };

export function ChartAxis(props: Props): ReactElement {
  return (
    <View aria-hidden className="h-5">
      {getAxisLabels(props).map(({ text, position }) => (
        <AppText
          key={text}
          variant="footnote"
          color="secondary"
          maxFontSizeMultiplier={1.15}
          className={`absolute w-12 ${getAlignmentClass(position)}`}
          style={{ left: `${100 * position}%` }}
        >
          {text}
        </AppText>
      ))}
    </View>
  );
}
