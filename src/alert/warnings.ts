import { type Game, getPeriodEndSec, getPeriodStartSec, type Rotation } from '@/game-state';

/** The time that a swap gets before the next one is announced. */
const SWAP_DURATION_SEC = 10;

/** warnSec equals rotation.dueSec if there is no lead time. */
export type Warning = { rotation: Rotation; warnSec: number };

function getSwapEndSec(previous: Rotation, nextDueSec: number): number {
  // A late tick-off must not postpone, and so repeat, a warning that has been given.
  const swapSec = Math.min(previous.dueSec, previous.doneAtSec ?? Infinity);
  const halfIntervalSec = Math.floor((nextDueSec - swapSec) / 2);
  return swapSec + Math.min(SWAP_DURATION_SEC, halfIntervalSec);
}

function getWarnSec(game: Game, { dueSec }: Rotation, previous: Rotation | undefined): number {
  const warnSec = Math.max(
    dueSec - game.config.warnLeadSec,
    getPeriodStartSec(game, game.periodIndex),
    previous ? getSwapEndSec(previous, dueSec) : 0,
  );
  return Math.min(warnSec, dueSec);
}

/**
 * Returns the warning of each planned rotation up to the end of the current period, in order.
 * A warnLeadSec that reaches back past the previous rotation or the period start is shortened.
 */
export function getWarnings(game: Game): Warning[] {
  if (game.state === 'ready') return [];

  const periodEndSec = getPeriodEndSec(game, game.periodIndex);
  const rotations = game.rotations.filter(({ status }) => status !== 'skipped');
  const warnings: Warning[] = [];
  for (const [index, rotation] of rotations.entries()) {
    if (rotation.status !== 'planned' || rotation.dueSec > periodEndSec) continue;
    warnings.push({ rotation, warnSec: getWarnSec(game, rotation, rotations[index - 1]) });
  }
  return warnings;
}
