import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useEffect } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  cancelAnimation,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { useThemeColors } from '@/theme';

const OUTLINE_WIDTH = 6;
const CARD_RADIUS = 22;
const MAX_OPACITY = 0.45;
const MIN_OPACITY = 0.05;
const FADE_DURATION_MS = 700;

/** A gold outline around its parent card. With reduced motion it does not pulse. */
export function PulsingOutline(): ReactElement {
  const colors = useThemeColors();
  const isMotionReduced = useReducedMotion();
  const isFocused = useIsFocused();
  const opacity = useSharedValue(MAX_OPACITY);

  useEffect(() => {
    if (isMotionReduced || !isFocused) return;
    opacity.set(MAX_OPACITY);
    opacity.set(withRepeat(withTiming(MIN_OPACITY, { duration: FADE_DURATION_MS }), -1, true));
    return () => cancelAnimation(opacity);
  }, [isFocused, isMotionReduced, opacity]);

  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <Animated.View style={[styles.outline, { backgroundColor: colors.accent }, animatedStyle]} />
  );
}

const styles = StyleSheet.create({
  outline: {
    position: 'absolute',
    inset: -OUTLINE_WIDTH,
    borderRadius: CARD_RADIUS + OUTLINE_WIDTH,
  },
});
