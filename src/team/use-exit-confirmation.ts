import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { Keyboard } from 'react-native';

import { useAppNavigation } from '@/navigation';

type ExitConfirmation = {
  isConfirming: boolean;
  confirmExit: () => void;
  cancelExit: () => void;
  /** Dispatches action without a confirmation, for use after a save. */
  exitScreen: (action: NavigationAction) => void;
};

/** Defers any navigation that removes the screen while it has unsaved input. */
export function useExitConfirmation(hasUnsavedInput: boolean): ExitConfirmation {
  const navigation = useAppNavigation();
  const [deferredAction, setDeferredAction] = useState<NavigationAction>();
  const isExitAllowed = useRef(false);

  usePreventRemove(hasUnsavedInput, ({ data }) => {
    if (isExitAllowed.current) {
      navigation.dispatch(data.action);
      return;
    }
    Keyboard.dismiss();
    setDeferredAction(data.action);
  });

  function exitScreen(action: NavigationAction): void {
    if (isExitAllowed.current) return;
    isExitAllowed.current = true;
    navigation.dispatch(action);
  }

  return {
    isConfirming: deferredAction !== undefined,
    confirmExit: () => deferredAction && exitScreen(deferredAction),
    cancelExit: () => setDeferredAction(undefined),
    exitScreen,
  };
}
