import { formatDuration } from '@/lib';

import { getWholeElapsedSec } from './clock';
import type { GameConfig } from '../config';
import {
  getBreakTimesSec,
  getHalfTimeIndex,
  getPeriodCount,
  getPeriodEndSec,
  getPeriodIndexAt,
  getPeriodStartSec,
  getScheduledEndTimesSec,
  getScheduledLengthSec,
  getScheduledStartSec,
  isPlayOver,
} from './periods';
import type { Game } from '../schema';

/**
 * A game time as the clock shows it. Counting down, clockSec is the time left in the period.
 * Counting up, each period starts at its scheduled time, like the official clock: the second half
 * of 2×20 starts at 20:00 even if the first ended early.
 */
export type ClockReading = { periodIndex: number; clockSec: number };

export function getClockReading(
  game: Game,
  gameSec: number,
  periodIndex = getPeriodIndexAt(game, gameSec),
): ClockReading {
  const offsetSec = gameSec - getPeriodStartSec(game, periodIndex);
  const clockSec = game.config.countDown
    ? getScheduledLengthSec(game.config, periodIndex) - offsetSec
    : getScheduledStartSec(game.config, periodIndex) + offsetSec;
  return { periodIndex, clockSec };
}

function getCountUpPeriodIndex(config: GameConfig, clockSec: number): number {
  const breakTimesSec = getScheduledEndTimesSec(config).slice(0, -1);
  return breakTimesSec.filter((breakTimeSec) => breakTimeSec <= clockSec).length;
}

/**
 * The inverse of getClockReading. Counting up, reading.periodIndex is ignored. Returns undefined
 * for a time that the clock never shows.
 */
export function parseClockReading(game: Game, reading: ClockReading): number | undefined {
  const { config } = game;
  const periodIndex = config.countDown
    ? reading.periodIndex
    : getCountUpPeriodIndex(config, reading.clockSec);
  const offsetSec = config.countDown
    ? getScheduledLengthSec(config, periodIndex) - reading.clockSec
    : reading.clockSec - getScheduledStartSec(config, periodIndex);

  const gameSec = getPeriodStartSec(game, periodIndex) + offsetSec;
  const isInPeriod = offsetSec >= 0 && gameSec <= getPeriodEndSec(game, periodIndex);
  return isInPeriod ? gameSec : undefined;
}

/** Returns the text of the large clock. */
export function formatClock(game: Game, nowMs: number): string {
  const gameSec = getWholeElapsedSec(game, nowMs);
  return formatDuration(getClockReading(game, gameSec, game.periodIndex).clockSec);
}

/** Returns "1st half", "Q2", or "Game" if there are no breaks. */
export function getPeriodLabel(config: Pick<GameConfig, 'breaks'>, periodIndex: number): string {
  if (config.breaks === 'none') return 'Game';
  if (config.breaks === 'quarters') return `Q${periodIndex + 1}`;
  return periodIndex === 0 ? '1st half' : '2nd half';
}

/** Returns "End of Q1", "Half time" or "Full time". */
export function getPeriodEndLabel(config: Pick<GameConfig, 'breaks'>, periodIndex: number): string {
  if (periodIndex === getPeriodCount(config) - 1) return 'Full time';
  if (periodIndex === getHalfTimeIndex(config)) return 'Half time';
  return `End of ${getPeriodLabel(config, periodIndex)}`;
}

/** Returns the label of the current period, of the current break, or "Full time". */
export function getCurrentPeriodLabel(game: Game): string {
  if (isPlayOver(game)) return 'Full time';
  if (game.state === 'break') return getPeriodEndLabel(game.config, game.periodIndex);
  return getPeriodLabel(game.config, game.periodIndex);
}

/** Returns the label of the break at gameSec, or undefined if there is none. */
export function getBreakLabelAt(game: Game, gameSec: number): string | undefined {
  const periodIndex = getBreakTimesSec(game).indexOf(gameSec);
  return periodIndex === -1 ? undefined : getPeriodEndLabel(game.config, periodIndex);
}

/** Counting down, the clock restarts in every period, so a time also has to name its period. */
export function hasPeriodInTime({ countDown, breaks }: GameConfig): boolean {
  return countDown && breaks !== 'none';
}

/** Returns "25:00" counting up. Counting down, returns the period and time left: "Q3 5:00". */
export function formatGameTime(game: Game, gameSec: number): string {
  const { config } = game;
  const { periodIndex, clockSec } = getClockReading(game, gameSec);
  const clockText = formatDuration(clockSec);
  return hasPeriodInTime(config)
    ? `${getPeriodLabel(config, periodIndex)} ${clockText}`
    : clockText;
}
