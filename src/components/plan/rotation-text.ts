import { formatGameTime, getBreakLabelAt, type Game } from '@/game-state';

/** Returns the name of the break at dueSec, or else the time in the clock's direction. */
export function formatDueTime(game: Game, dueSec: number): string {
  return getBreakLabelAt(game, dueSec) ?? formatGameTime(game, dueSec);
}

/** Counting down, the clock restarts in every period, so a time also has to name its period. */
export function hasPeriodInTime({ countDown, breaks }: Game['config']): boolean {
  return countDown && breaks !== 'none';
}
