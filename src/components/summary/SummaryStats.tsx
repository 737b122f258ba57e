import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { GameSummary } from '@/game-state';
import { formatDuration } from '@/lib';

import { AppText, Numeral } from '../ui';

/** Values with more characters in total need smaller numerals to stay apart on a small phone. */
const MAX_LARGE_CHARACTER_COUNT = 14;

type Stat = { label: string; value: string; spokenValue?: string };

function getStats({ targetSec, spreadSec, doneRotationCount, rotationCount }: GameSummary): Stat[] {
  return [
    { label: 'Target', value: formatDuration(targetSec) },
    { label: 'Biggest gap', value: formatDuration(spreadSec) },
    {
      label: 'Rotations',
      value: rotationCount === 0 ? '0' : `${doneRotationCount}/${rotationCount}`,
      spokenValue: `${doneRotationCount} of ${rotationCount} done`,
    },
  ];
}

type Props = { summary: GameSummary };

export function SummaryStats({ summary }: Props): ReactElement {
  const stats = getStats(summary);
  const characterCount = stats.map(({ value }) => value).join('').length;
  const size = characterCount > MAX_LARGE_CHARACTER_COUNT ? 34 : 42;
  return (
    <View className="flex-row pt-2">
      {stats.map(({ label, value, spokenValue = value }) => (
        <View
          key={label}
          accessible
          aria-label={`${label}: ${spokenValue}`}
          className="flex-1 items-center"
        >
          <Numeral size={size} color="accent">
            {value}
          </Numeral>
          <AppText variant="caption" color="on-scoreboard-secondary" className="text-center">
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}
