import { useCallback } from 'react';

import { useServices, type HapticType } from '@/services';

import { usePreferences } from './preferences-store';

/** Returns a function that plays touch feedback unless vibration is switched off. */
export function useHapticFeedback(): (type: HapticType) => void {
  const { haptics } = useServices();
  return useCallback(
    (type) => {
      if (usePreferences.getState().haptics) haptics.playFeedback(type);
    },
    [haptics],
  );
}
