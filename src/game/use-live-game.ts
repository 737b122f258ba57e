import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { AppState } from 'react-native';

import { type Game, resolveGame } from '@/game-state';
import { MS_PER_SEC } from '@/lib';

import { useGameStore } from './game-store';
import { getTickDelayMs } from './tick-delay';

/** A resolved game and the instant to pass to its selectors. */
export type LiveGame = { game: Game; nowMs: number };

export function readLiveGame(): LiveGame | undefined {
  const { game } = useGameStore.getState();
  const nowMs = Date.now();
  return game ? { game: resolveGame(game, nowMs), nowMs } : undefined;
}

/** Calls listener at once, then on every tick, store change and change of the app state. */
export function subscribeToLiveGame(
  listener: (liveGame: LiveGame | undefined) => void,
): () => void {
  let timeoutId: ReturnType<typeof setTimeout> | undefined;

  function emitLiveGame(): void {
    clearTimeout(timeoutId);
    const liveGame = readLiveGame();
    const delayMs = liveGame && getTickDelayMs(liveGame.game, liveGame.nowMs);
    if (delayMs !== undefined) timeoutId = setTimeout(emitLiveGame, delayMs);
    listener(liveGame);
  }

  emitLiveGame();
  const unsubscribeFromStore = useGameStore.subscribe(emitLiveGame);
  const appStateSubscription = AppState.addEventListener('change', emitLiveGame);
  return () => {
    clearTimeout(timeoutId);
    unsubscribeFromStore();
    appStateSubscription.remove();
  };
}

function isSameTick(previous: LiveGame | undefined, next: LiveGame | undefined): boolean {
  if (!previous || previous.game !== next?.game) return false;
  const tickEndMs = previous.nowMs + (getTickDelayMs(previous.game, previous.nowMs) ?? MS_PER_SEC);
  return next.nowMs >= previous.nowMs && next.nowMs < tickEndMs;
}

/**
 * Returns the active game, and renders when it changes or its clock reaches the next second.
 * An unfocused screen keeps its last value. Call it once per screen and pass the result down.
 */
export function useLiveGame(): LiveGame | undefined {
  const [liveGame, setLiveGame] = useState(readLiveGame);
  // Subscribing emits at once, which must not render a screen that has just mounted a second time.
  const subscribe = useCallback(
    () =>
      subscribeToLiveGame((next) =>
        setLiveGame((previous) => (isSameTick(previous, next) ? previous : next)),
      ),
    [],
  );
  useFocusEffect(subscribe);
  return liveGame;
}
