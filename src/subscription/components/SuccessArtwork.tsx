import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { Shirt } from '@/components/ui';
import { useThemeColors } from '@/theme';

const CHECK_PATH = 'M139 87l15 15l28-31';
const GOLD_CONFETTI_PATH =
  'M52 40l9 8M20 104l11-3M84 146l6-8M240 22l-6 10M292 78l-11 3M254 136l9 6';
const WHITE_CONFETTI_PATH =
  'M92 14l3 8M56 84l-7-2M38 146l6-5M14 52l7 1M256 64l7-5M296 30l-5 6M298 126l7 2';
const SHIRT_NUMBERS = [3, 5, 7, 9, 11, 14, 18];

export function SuccessArtwork(): ReactElement {
  const colors = useThemeColors();
  return (
    <View aria-hidden className="items-center gap-3">
      <Svg width={320} height={170} fill="none" strokeLinecap="round" strokeLinejoin="round">
        <Circle cx={160} cy={85} r={80} fill={colors['on-scoreboard']} fillOpacity={0.05} />
        <Circle cx={160} cy={85} r={64} fill={colors['on-scoreboard']} fillOpacity={0.09} />
        <Circle cx={160} cy={85} r={48} fill={colors.accent} />
        <Path d={CHECK_PATH} stroke={colors['on-accent']} strokeWidth={9} />
        <Path d={GOLD_CONFETTI_PATH} stroke={colors.accent} strokeWidth={5} />
        <Path d={WHITE_CONFETTI_PATH} stroke={colors['on-scoreboard-secondary']} strokeWidth={4} />
      </Svg>
      <View className="flex-row gap-1">
        {SHIRT_NUMBERS.map((number) => (
          <Shirt key={number} player={{ name: '', number }} variant="white" size={40} />
        ))}
      </View>
    </View>
  );
}
