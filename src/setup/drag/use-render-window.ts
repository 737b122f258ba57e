import { useDeferredValue, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { useAnimatedReaction, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const SCROLL_STEP = 500;
const OVERSCAN = 1000;
/** The header, the shortcuts and the footer cover at least this much of the window. */
const MIN_COVERED_HEIGHT = 240;

type RenderWindow = { minTop: number; maxTop: number };

/**
 * Returns the range of the board in which rows are mounted. A FlatList cannot virtualize the
 * board, because it would unmount the lifted row, and its gesture, during edge scrolling.
 */
export function useRenderWindow(scrollY: SharedValue<number>): RenderWindow {
  const { height } = useWindowDimensions();
  const [steppedScrollY, setSteppedScrollY] = useState(0);
  // The rows that are out of view mount in a background render, after the screen has opened.
  const isInitialRender = useDeferredValue(false, true);

  useAnimatedReaction(
    () => Math.round(scrollY.get() / SCROLL_STEP) * SCROLL_STEP,
    (current, previous) => {
      if (current !== previous) scheduleOnRN(setSteppedScrollY, current);
    },
  );

  if (isInitialRender) return { minTop: 0, maxTop: height - MIN_COVERED_HEIGHT };
  return { minTop: steppedScrollY - OVERSCAN, maxTop: steppedScrollY + height + OVERSCAN };
}
