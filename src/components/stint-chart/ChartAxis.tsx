import type { ReactElement } from 'react';
import { View } from 'react-native';

import { formatDuration, SEC_PER_MINUTE } from '@/lib';

import { AppText } from '../ui';

type AxisLabel = { text: string; atSec: number };

function getAxisLabels(periodEndTimesSec: readonly number[], lengthSec: number): AxisLabel[] {
  if (periodEndTimesSec.length > 2) {
    return periodEndTimesSec.map((endSec, index) => {
      const startSec = periodEndTimesSec[index - 1] ?? 0;
      return { text: `Q${index + 1}`, atSec: (startSec + endSec) / 2 };
    });
  }

  const isWholeMinutes = lengthSec % SEC_PER_MINUTE === 0;
  const endText = isWholeMinutes ? String(lengthSec / SEC_PER_MINUTE) : formatDuration(lengthSec);
  // A label in the outer 30% of the axis would overlap the start or end label.
  const halfTimeLabels = periodEndTimesSec
    .slice(0, -1)
    .filter((endSec) => endSec > 0.3 * lengthSec && endSec < 0.7 * lengthSec)
    .map((endSec) => ({ text: 'Half', atSec: endSec }));
  return [{ text: '0', atSec: 0 }, ...halfTimeLabels, { text: endText, atSec: lengthSec }];
}

type Props = { periodEndTimesSec: readonly number[]; lengthSec: number };

export function ChartAxis({ periodEndTimesSec, lengthSec }: Props): ReactElement {
  const labels = lengthSec > 0 ? getAxisLabels(periodEndTimesSec, lengthSec) : [];
  return (
    <View aria-hidden className="h-5">
      {labels
        .filter((label) => label.atSec <= lengthSec)
        .map(({ text, atSec }) => (
          <AppText
            key={text}
            variant="footnote"
            color="secondary"
            maxFontSizeMultiplier={1.15}
            className="absolute -ml-6 w-12 text-center"
            style={{ left: `${(100 * atSec) / lengthSec}%` }}
          >
            {text}
          </AppText>
        ))}
    </View>
  );
}
