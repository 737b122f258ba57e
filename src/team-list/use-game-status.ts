import { useGameStore } from '@/game';
import { hasKickedOff } from '@/game-state';

export type GameStatus = 'ready' | 'live' | 'unsaved';

/** Returns undefined unless the active game belongs to the team. */
export function useGameStatus(teamId: string): GameStatus | undefined {
  return useGameStore(({ game }) => {
    if (game?.teamId !== teamId) return undefined;
    if (game.state === 'finished') return 'unsaved';
    return hasKickedOff(game) ? 'live' : 'ready';
  });
}
