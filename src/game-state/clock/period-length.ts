import {
  getGameLengthSec,
  getPeriodEndSec,
  getPeriodIndexAt,
  getPeriodStartSec,
  getScheduledEndTimesSec,
  getScheduledStartSec,
  type Periods,
} from './periods';
import type { Game, Rotation } from '../schema';

/**
 * Converts due times after a period has changed its length. A row keeps its offset in its period
 * or stays at its break. A planned row in time that is no longer played is removed.
 */
export function remapRotations(
  rotations: readonly Rotation[],
  source: Periods,
  target: Periods,
): Rotation[] {
  return rotations.flatMap((rotation) => {
    const periodIndex = getPeriodIndexAt(source, rotation.dueSec);
    const offsetSec = rotation.dueSec - getPeriodStartSec(source, periodIndex);
    const shiftedSec = getPeriodStartSec(target, periodIndex) + offsetSec;
    const endSec = getPeriodEndSec(target, periodIndex);
    const isAtBreak = rotation.dueSec === getPeriodEndSec(source, periodIndex);

    const dueSec = isAtBreak ? endSec : Math.min(shiftedSec, endSec);
    const isPlayed = isAtBreak
      ? endSec > getPeriodStartSec(target, periodIndex) && endSec < getGameLengthSec(target)
      : shiftedSec < endSec;
    return isPlayed || rotation.status !== 'planned' ? [{ ...rotation, dueSec }] : [];
  });
}

/** Ends the current period at endSec and gives each later period its scheduled length. */
export function setPeriodEnd(game: Game, endSec: number): Game {
  const { config, periodIndex } = game;
  const unplayedSec = getScheduledStartSec(config, periodIndex + 1) - endSec;
  const periodEndTimesSec = getScheduledEndTimesSec(config).map((scheduledEndSec, index) =>
    index < periodIndex ? getPeriodEndSec(game, index) : scheduledEndSec - unplayedSec,
  );
  const rotations = remapRotations(game.rotations, game, { periodEndTimesSec });
  return { ...game, periodEndTimesSec, rotations };
}

export function hasSamePeriods(a: Periods, b: Periods): boolean {
  return a.periodEndTimesSec.every((endSec, index) => endSec === b.periodEndTimesSec[index]);
}
