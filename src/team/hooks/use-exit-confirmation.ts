import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { Keyboard } from 'react-native';

import { useAppNavigation } from '@/navigation';

const BACK_ACTION_TYPES = ['GO_BACK', 'POP'];

type ExitConfirmation = {
  isConfirming: boolean;
  confirmExit: () => void;
  cancelExit: () => void;
  /** Dispatches action without a confirmation, for use after a save. */
  exitScreen: (action: NavigationAction) => void;
};

/**
 * Defers any navigation that removes the screen while it has unsaved input.
 * If onBack is given, it handles the back button and the back gesture instead.
 */
export function useExitConfirmation(
  hasUnsavedInput: boolean,
  onBack?: () => void,
): ExitConfirmation {
  const navigation = useAppNavigation();
  const [deferredAction, setDeferredAction] = useState<NavigationAction>();
  const isExitAllowed = useRef(false);

  usePreventRemove(hasUnsavedInput, ({ data }) => {
    if (isExitAllowed.current) {
      navigation.dispatch(data.action);
    } else if (onBack && BACK_ACTION_TYPES.includes(data.action.type)) {
      onBack();
    } else {
      Keyboard.dismiss();
      setDeferredAction(data.action);
    }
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
