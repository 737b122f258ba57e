import { z } from 'zod';

import { type Game, gameSchema } from '@/game-state';
import { createPersistedStore } from '@/storage';

export type GameTransition = (game: Game, nowMs: number) => Game;

export const useGameStore = createPersistedStore(
  {
    key: 'activeGame',
    label: 'the game in progress',
    schema: z.object({ game: gameSchema.nullable() }),
  },
  { game: null },
);

export function setActiveGame(game: Game): void {
  useGameStore.setState({ game });
}

export function clearActiveGame(): void {
  useGameStore.setState({ game: null });
}

/** Applies transition at the system time. Nothing is written if it returns its argument. */
export function updateGame(transition: GameTransition): void {
  const { game } = useGameStore.getState();
  if (!game) return;

  const nextGame = transition(game, Date.now());
  if (nextGame !== game) setActiveGame(nextGame);
}
