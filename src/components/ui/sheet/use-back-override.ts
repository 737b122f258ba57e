import { useEffect, useEffectEvent } from 'react';
import { BackHandler, type NativeEventSubscription, Platform } from 'react-native';

import { useAppNavigation } from '@/navigation';

/** Keeps the screen open: Android's back button calls onBack, and the iOS back swipe is off. */
export function useBackOverride(onBack: () => void): void {
  const navigation = useAppNavigation();

  const handleBackPress = useEffectEvent(() => {
    if (!navigation.isFocused()) return false;
    onBack();
    return true;
  });

  useEffect(() => {
    if (Platform.OS !== 'android') return;
    let subscription: NativeEventSubscription | undefined;
    // The latest listener runs first. At launch, the navigator adds its own after this effect.
    const timeoutId = setTimeout(() => {
      subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBackPress());
    }, 0);
    return () => {
      clearTimeout(timeoutId);
      subscription?.remove();
    };
  }, []);

  useEffect(() => {
    navigation.setOptions({ gestureEnabled: false });
    return () => navigation.setOptions({ gestureEnabled: true });
  }, [navigation]);
}
