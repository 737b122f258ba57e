import { useEffect } from 'react';

import { ignoreRejection } from '@/alert';
import { usePreferences } from '@/preferences';
import { useServices } from '@/services';

import { useGameStore } from '../game-store';
import { selectIsClockInUse } from './game-selectors';

export function useKeepAwakeDuringGame(): void {
  const { keepAwake } = useServices();
  const isEnabled = usePreferences((preferences) => preferences.keepAwake);
  const isClockInUse = useGameStore(selectIsClockInUse);

  useEffect(() => {
    if (!isEnabled || !isClockInUse) return;
    void ignoreRejection(keepAwake.setKeepAwake(true));
    return () => void ignoreRejection(keepAwake.setKeepAwake(false));
  }, [keepAwake, isEnabled, isClockInUse]);
}
