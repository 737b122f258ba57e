import type { Game } from '@/game-state';

/** Returns the route that shows the active game. */
export function getGameRouteName(game: Game): 'Game' | 'Summary' {
  return game.state === 'finished' ? 'Summary' : 'Game';
}
