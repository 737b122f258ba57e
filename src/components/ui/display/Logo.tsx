import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';

import { useThemeColors } from '@/theme';

import { LOGO_PATH, LOGO_STROKE_WIDTH } from './logo-path';
import { Numeral } from './Numeral';

export function LogoMark({ size = 36 }: { size?: number }): ReactElement {
  const colors = useThemeColors();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Rect width={100} height={100} rx={27} fill={colors.accent} />
        <Path
          d={LOGO_PATH}
          fill="none"
          stroke={colors['on-accent']}
          strokeLinecap="round"
          strokeLinejoin="round"
          strokeWidth={LOGO_STROKE_WIDTH}
        />
      </Svg>
    </View>
  );
}

/** The mark and the name, for use on a Scoreboard. */
export function Logo({ isPro = false }: { isPro?: boolean }): ReactElement {
  return (
    <View className="flex-row items-center gap-2.5">
      <LogoMark />
      <Numeral role="heading" size={28} color="on-scoreboard">
        Evenbench
        {isPro && (
          <Numeral size={28} color="accent">
            {' Pro'}
          </Numeral>
        )}
      </Numeral>
    </View>
  );
}
