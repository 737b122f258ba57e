import type { GameConfig } from '../config';
import type { Game } from '../schema';

type PeriodConfig = Pick<GameConfig, 'breaks' | 'lengthSec'>;
export type Periods = Pick<Game, 'periodEndTimesSec'>;

const PERIOD_COUNT_BY_BREAKS: Record<GameConfig['breaks'], number> = {
  none: 1,
  half: 2,
  quarters: 4,
};

export function getPeriodCount({ breaks }: Pick<GameConfig, 'breaks'>): number {
  return PERIOD_COUNT_BY_BREAKS[breaks];
}

/** Returns the start of the period in a game where no period ends early. */
export function getScheduledStartSec(config: PeriodConfig, periodIndex: number): number {
  return Math.round((config.lengthSec * periodIndex) / getPeriodCount(config));
}

export function getScheduledLengthSec(config: PeriodConfig, periodIndex: number): number {
  return getScheduledStartSec(config, periodIndex + 1) - getScheduledStartSec(config, periodIndex);
}

export function getScheduledEndTimesSec(config: PeriodConfig): number[] {
  return Array.from({ length: getPeriodCount(config) }, (_, periodIndex) =>
    getScheduledStartSec(config, periodIndex + 1),
  );
}

export function getPeriodStartSec(periods: Periods, periodIndex: number): number {
  return periods.periodEndTimesSec[periodIndex - 1] ?? 0;
}

export function getPeriodEndSec(periods: Periods, periodIndex: number): number {
  return getPeriodStartSec(periods, periodIndex + 1);
}

/** A gameSec on a boundary belongs to the period that ends there. */
export function getPeriodIndexAt({ periodEndTimesSec }: Periods, gameSec: number): number {
  const periodIndex = periodEndTimesSec.findIndex((endSec) => gameSec <= endSec);
  return periodIndex === -1 ? periodEndTimesSec.length - 1 : periodIndex;
}

/** Returns config.lengthSec minus the unplayed time of periods that ended early. */
export function getGameLengthSec(periods: Periods): number {
  return Math.max(...periods.periodEndTimesSec);
}

export function getBreakTimesSec(periods: Periods): number[] {
  return periods.periodEndTimesSec.slice(0, -1);
}

/** Returns the index of the period that ends at half time, or undefined without breaks. */
export function getHalfTimeIndex(config: Pick<GameConfig, 'breaks'>): number | undefined {
  return config.breaks === 'none' ? undefined : getPeriodCount(config) / 2 - 1;
}

export function isLastPeriod(game: Game): boolean {
  return game.periodIndex === getPeriodCount(game.config) - 1;
}

export function isHalfTime(game: Game): boolean {
  return game.state === 'break' && game.periodIndex === getHalfTimeIndex(game.config);
}

export function isSecondHalf(game: Game): boolean {
  const halfTimeIndex = getHalfTimeIndex(game.config);
  return halfTimeIndex !== undefined && game.periodIndex > halfTimeIndex;
}

export function isPeriodInProgress(game: Game): boolean {
  return game.state === 'running' || game.state === 'paused';
}

/** Returns true in a break and at full time. */
export function isPeriodOver(game: Game): boolean {
  return game.state === 'break' || game.state === 'fullTime';
}

/** Returns true at full time and after the game has been ended. */
export function isPlayOver(game: Game): boolean {
  return game.state === 'fullTime' || game.state === 'finished';
}
