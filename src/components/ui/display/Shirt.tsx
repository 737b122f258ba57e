import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { getInitial } from '@/lib';
import { useThemeColors, type ColorToken } from '@/theme';

import { Numeral } from './Numeral';

export type ShirtVariant = 'field' | 'bench' | 'keeper' | 'white';

const SHIRT_PATH = 'M12 3.5Q18 8 24 3.5L34 7.5L32.4 15.5L28 15V32H8V15L3.6 15.5L2 7.5Z';

const COLORS_BY_VARIANT: Record<ShirtVariant, { fill: ColorToken; text: ColorToken }> = {
  field: { fill: 'brand-fill', text: 'on-brand' },
  bench: { fill: 'bench', text: 'primary' },
  keeper: { fill: 'accent', text: 'on-accent' },
  white: { fill: 'on-scoreboard', text: 'on-accent' },
};

type Props = { player: { name: string; number?: number }; variant?: ShirtVariant; size?: number };

/** Shows the shirt number, or the initial of a player without one. */
export const Shirt = memo(function Shirt({
  player,
  variant = 'field',
  size = 34,
}: Props): ReactElement {
  const colors = useThemeColors();
  const { fill, text } = COLORS_BY_VARIANT[variant];
  return (
    <View aria-hidden style={{ width: size, height: size }}>
      <Svg width={size} height={size} viewBox="0 0 36 36">
        <Path
          d={SHIRT_PATH}
          fill={colors[fill]}
          stroke={colors[fill]}
          strokeLinejoin="round"
          strokeWidth={3}
        />
      </Svg>
      <View
        className="absolute inset-0 items-center justify-center"
        style={{ paddingTop: size * 0.04 }}
      >
        <Numeral allowFontScaling={false} size={Math.round(size * 0.46)} color={text}>
          {player.number ?? getInitial(player.name)}
        </Numeral>
      </View>
    </View>
  );
});
