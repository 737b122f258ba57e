import { type Game, hasKickedOff, isPlayOver } from '@/game-state';

type GameState = { game: Game | null };

/** Returns the id of the game from kick-off until full time. A rehearsal has not kicked off. */
export function selectGameIdInPlay({ game }: GameState): string | undefined {
  return game && hasKickedOff(game) && !isPlayOver(game) ? game.id : undefined;
}

/** Returns true while the clock runs, is paused or is in a break, also in a rehearsal. */
export function selectIsClockInUse({ game }: GameState): boolean {
  return game !== null && game.state !== 'ready' && !isPlayOver(game);
}
