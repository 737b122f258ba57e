import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText, Numeral } from '../ui';

/** A longer value, such as 120/479, needs smaller numerals to fit a third of a small phone. */
const MAX_LARGE_VALUE_LENGTH = 5;

type Props = { label: string; value: string; spokenValue?: string };

export function ScoreboardStat({ label, value, spokenValue = value }: Props): ReactElement {
  return (
    <View accessible aria-label={`${label}: ${spokenValue}`} className="flex-1 items-center">
      <View className="h-[50px] justify-center">
        <Numeral size={value.length > MAX_LARGE_VALUE_LENGTH ? 32 : 42} color="accent">
          {value}
        </Numeral>
      </View>
      <AppText variant="caption" color="on-scoreboard-secondary" className="text-center">
        {label}
      </AppText>
    </View>
  );
}
