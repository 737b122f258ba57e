import type { ViewStyle } from 'react-native';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type AnimatedStyle,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const DISMISS_DISTANCE = 80;
const DISMISS_VELOCITY = 800;

type SheetDrag = { dragGesture: PanGesture; dragStyle: AnimatedStyle<ViewStyle> };

/** Calls onClose after a long or fast downward drag. */
export function useSheetDrag(onClose: () => void): SheetDrag {
  const offsetY = useSharedValue(0);

  const dragGesture = Gesture.Pan()
    .withTestId('sheet-drag')
    .activeOffsetY(8)
    .onUpdate(({ translationY }) => {
      offsetY.set(Math.max(0, translationY));
    })
    .onEnd(({ translationY, velocityY }, isCompleted) => {
      const isDismissal = translationY > DISMISS_DISTANCE || velocityY > DISMISS_VELOCITY;
      if (isCompleted && isDismissal) scheduleOnRN(onClose);
      // onClose may ask a question and leave the sheet open.
      offsetY.set(withTiming(0));
    });

  const dragStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offsetY.get() }] }));
  return { dragGesture, dragStyle };
}
