import { type Game, getClockReading, getPeriodLabel, getPeriodStartSec } from '@/game-state';

/** Returns the largest ClockReading.clockSec that can be entered for periodIndex. */
export function getMaxClockSec(game: Game, periodIndex: number): number {
  if (!game.config.countDown) return game.config.lengthSec;
  return getClockReading(game, getPeriodStartSec(game, periodIndex), periodIndex).clockSec;
}

export function getPeriodOptions(game: Game): { value: number; label: string }[] {
  return game.periodEndTimesSec.map((_, periodIndex) => ({
    value: periodIndex,
    label: getPeriodLabel(game.config, periodIndex),
  }));
}
