import { LinearGradient } from 'expo-linear-gradient';
import {
  createContext,
  memo,
  useContext,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useThemeColors } from '@/theme';

/** 20 pt measured across the 45° stripes. */
const STRIPE_PERIOD_X = 20 * Math.SQRT2;

const ScoreboardContext = createContext(false);

function buildStripePath(width: number, height: number, isBottomAligned: boolean): string {
  const firstTopX = isBottomAligned ? height % STRIPE_PERIOD_X : 0;
  let path = '';
  for (let topX = firstTopX; topX <= width + height; topX += STRIPE_PERIOD_X) {
    path += `M${topX} 0l${-height} ${height}`;
  }
  return path;
}

const Background = memo(function Background({ continuesBelow }: { continuesBelow: boolean }) {
  const colors = useThemeColors();
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  const startColor = colors['scoreboard-start'];
  return (
    <LinearGradient
      colors={[startColor, continuesBelow ? startColor : colors['scoreboard-end']]}
      onLayout={(event) => setSize(event.nativeEvent.layout)}
      style={StyleSheet.absoluteFill}
    >
      <Svg width={width} height={height}>
        <Path
          d={buildStripePath(width, height, continuesBelow)}
          stroke={colors.accent}
          strokeLinecap="square"
          strokeOpacity={0.07}
          strokeWidth={2}
        />
      </Svg>
    </LinearGradient>
  );
});

type Props = {
  children: ReactNode;
  className?: string;
  /** Matches the colour and stripes of the bottom edge to a Scoreboard directly below. */
  continuesBelow?: boolean;
};

/** The dark striped surface. IconButton and ScreenHeader adapt their colours inside it. */
export function Scoreboard({
  children,
  className = '',
  continuesBelow = false,
}: Props): ReactElement {
  return (
    <View className={`overflow-hidden bg-scoreboard-start ${className}`}>
      <Background continuesBelow={continuesBelow} />
      <ScoreboardContext value>{children}</ScoreboardContext>
    </View>
  );
}

export function useIsOnScoreboard(): boolean {
  return useContext(ScoreboardContext);
}
