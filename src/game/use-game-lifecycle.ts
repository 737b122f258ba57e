import { useEffect } from 'react';
import { AppState } from 'react-native';

import { getNextResolveMs, resolveGame, stopFastForward } from '@/game-state';

import { updateGame, useGameStore } from './game-store';

function startGameLifecycle(): () => void {
  let timeoutId: ReturnType<typeof setTimeout> | undefined;

  function scheduleResolve(): void {
    clearTimeout(timeoutId);
    const { game } = useGameStore.getState();
    const resolveMs = game ? getNextResolveMs(game) : undefined;
    if (resolveMs !== undefined) timeoutId = setTimeout(storeResolvedGame, resolveMs - Date.now());
  }

  function storeResolvedGame(): void {
    updateGame(resolveGame);
    // Timers do not follow the system time, so one can fire before there is anything to store.
    scheduleResolve();
  }

  // The time at which a killed process stopped is unknown, so its fast-forward adds no game time.
  updateGame((game, nowMs) => stopFastForward(game, game.runningSince ?? nowMs));
  storeResolvedGame();

  const unsubscribeFromStore = useGameStore.subscribe(scheduleResolve);
  const appStateSubscription = AppState.addEventListener('change', (appState) => {
    if (appState === 'active') storeResolvedGame();
    else updateGame(stopFastForward);
  });
  return () => {
    clearTimeout(timeoutId);
    unsubscribeFromStore();
    appStateSubscription.remove();
  };
}

/**
 * Stores the changes that time alone causes, such as a period end or an automatic tick-off, and
 * stops a fast-forward outside the foreground. Mount it once, after the game store has loaded.
 */
export function useGameLifecycle(): void {
  useEffect(() => startGameLifecycle(), []);
}
