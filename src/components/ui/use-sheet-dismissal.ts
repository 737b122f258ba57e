import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useRef } from 'react';
import { BackHandler, Platform, type ViewStyle } from 'react-native';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type AnimatedStyle,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { useAppNavigation } from '@/navigation';

const DISMISS_DISTANCE = 80;
const DISMISS_VELOCITY = 800;
/** The second tap of a double tap on the opening control lands on the scrim. */
const SCRIM_ACTIVATION_DELAY_MS = 400;

type SheetDismissal = {
  dragGesture: PanGesture;
  dragStyle: AnimatedStyle<ViewStyle>;
  onScrimPress: () => void;
};

/** Calls onClose on a downward drag, on a scrim press and on Android's back button. */
export function useSheetDismissal(onClose: () => void): SheetDismissal {
  const navigation = useAppNavigation();
  const offsetY = useSharedValue(0);
  const isScrimActive = useRef(false);

  useEffect(() => {
    const timeoutId = setTimeout(() => {
      isScrimActive.current = true;
    }, SCRIM_ACTIVATION_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, []);

  function onScrimPress(): void {
    if (isScrimActive.current) onClose();
  }

  useFocusEffect(
    useCallback(() => {
      if (Platform.OS !== 'android') return;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        onClose();
        return true;
      });
      return () => subscription.remove();
    }, [onClose]),
  );

  // The iOS back swipe would remove the screen together with anything typed in the sheet.
  useEffect(() => {
    navigation.setOptions({ gestureEnabled: false });
    return () => navigation.setOptions({ gestureEnabled: true });
  }, [navigation]);

  const dragGesture = Gesture.Pan()
    .withTestId('sheet-drag')
    .activeOffsetY(8)
    .onUpdate((event) => {
      offsetY.set(Math.max(0, event.translationY));
    })
    .onEnd((event) => {
      if (event.translationY > DISMISS_DISTANCE || event.velocityY > DISMISS_VELOCITY) {
        scheduleOnRN(onClose);
      }
      offsetY.set(withTiming(0));
    });

  const dragStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offsetY.get() }] }));
  return { dragGesture, dragStyle, onScrimPress };
}
