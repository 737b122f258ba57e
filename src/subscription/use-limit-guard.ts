import { useCallback } from 'react';
import { Keyboard } from 'react-native';

import { useAppNavigation } from '@/navigation';

import { getIsPro } from './entitlement-store';
import type { LimitResult } from './limits';

/**
 * action must change nothing when it is blocked, and must read the entitlement when it is called.
 * onAllowed follows a run of action that no limit blocked.
 */
type RunGuarded = (action: () => LimitResult, onAllowed?: () => void) => void;

/**
 * Returns a function that runs action and opens the Paywall if a limit blocks it. The action runs
 * again if the user has Pro when the Paywall closes, and is discarded otherwise.
 */
export function useLimitGuard(): RunGuarded {
  const navigation = useAppNavigation();
  return useCallback(
    (action, onAllowed) => {
      function attemptAction(): LimitResult {
        const result = action();
        if (result === undefined) onAllowed?.();
        return result;
      }

      const trigger = attemptAction();
      // The screen has lost focus when the first tap of a double tap opened the Paywall.
      if (trigger === undefined || !navigation.isFocused()) return;

      // Focus returns however the Paywall closes: by a button, Android's back or the iOS swipe.
      const removeListener = navigation.addListener('focus', () => {
        removeListener();
        if (getIsPro()) attemptAction();
      });
      Keyboard.dismiss();
      navigation.navigate('Paywall', { trigger });
    },
    [navigation],
  );
}
