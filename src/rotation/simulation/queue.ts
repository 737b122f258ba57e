import type { PlanContext } from '../context';
import { SHORT_STINT_SEC } from '../limits';
import type { Lineup, Pair, PoolPlayer } from './lineup';
import type { RequiredPositions } from './manual-rows';
import type { Slot } from './slots';
import { STEP_SEC } from '../spacing';
import type { Position } from '../types';

/** Smaller differences come from rounded times and must not override the tie rules. */
const TIE_TOLERANCE_SEC = STEP_SEC;

/** The players with the highest prioritySec are selected for the field. */
type QueueEntry = { player: PoolPlayer; prioritySec: number };

function createEntries(
  { lengthSec, levelSec }: PlanContext,
  lineup: Lineup,
  side: Position,
  dueSec: number,
  requiredPositions: RequiredPositions,
): QueueEntry[] {
  return lineup[side].map((player) => {
    const lockedPosition = dueSec < player.lockedUntilSec ? side : undefined;
    const position = requiredPositions.get(player.lineupIndex) ?? lockedPosition;
    if (position) return { player, prioritySec: position === 'field' ? Infinity : -Infinity };

    // The incoming keeper has less time in which to reach levelSec. For the rest, weight is 1.
    const weight = (lengthSec - dueSec) / (player.exitSec - dueSec);
    return { player, prioritySec: weight * (levelSec - player.playedSec) };
  });
}

function prioritizeShortStints(fieldEntries: readonly QueueEntry[], dueSec: number): void {
  for (const entry of fieldEntries) {
    const { playedSec, positionSinceSec, targetSec } = entry.player;
    const isBelowTarget = playedSec < targetSec - TIE_TOLERANCE_SEC;
    const isStintShort = dueSec - positionSinceSec < SHORT_STINT_SEC;
    if (isBelowTarget && isStintShort) entry.prioritySec += SHORT_STINT_SEC;
  }
}

/** Returns a negative number if a has the higher priority for the field, and 0 for a tie. */
function comparePriority(a: QueueEntry, b: QueueEntry): number {
  if (a.prioritySec > b.prioritySec + TIE_TOLERANCE_SEC) return -1;
  if (b.prioritySec > a.prioritySec + TIE_TOLERANCE_SEC) return 1;
  return a.player.tieBreakRank - b.player.tieBreakRank;
}

/** Sorts the longest stint or wait first, then by lineup order. */
function compareTied({ player: a }: QueueEntry, { player: b }: QueueEntry): number {
  return a.positionSinceSec - b.positionSinceSec || a.lineupIndex - b.lineupIndex;
}

function getPairCountRange(context: PlanContext, slot: Slot): { min: number; max: number } {
  const { maxPairCount, mode } = context;
  if (mode.type !== 'custom') return { min: slot.type === 'announced' ? 1 : 0, max: maxPairCount };
  const pairCount = Math.min(mode.subsPerRotation, maxPairCount);
  return { min: pairCount, max: pairCount };
}

/**
 * The queue rule: the field players with the most time come off, and the bench players with the
 * least go on. requiredPositions and then lockedUntilSec override it.
 */
export function selectQueuePairs(
  context: PlanContext,
  lineup: Lineup,
  slot: Slot,
  requiredPositions: RequiredPositions,
): Pair[] {
  const offQueue = createEntries(context, lineup, 'field', slot.dueSec, requiredPositions);
  const onQueue = createEntries(context, lineup, 'bench', slot.dueSec, requiredPositions);
  if (context.avoidsShortStints) prioritizeShortStints(offQueue, slot.dueSec);
  offQueue.sort((a, b) => comparePriority(b, a) || compareTied(a, b));
  onQueue.sort((a, b) => comparePriority(a, b) || compareTied(a, b));

  const { min, max } = getPairCountRange(context, slot);
  const pairs: Pair[] = [];
  for (const off of offQueue) {
    const on = onQueue[pairs.length];
    if (!on || off.prioritySec === Infinity || on.prioritySec === -Infinity) break;

    const isRequired = off.prioritySec === -Infinity || on.prioritySec === Infinity;
    const pairLimit = comparePriority(on, off) <= 0 ? max : min;
    if (!isRequired && pairs.length >= pairLimit) break;
    pairs.push({ off: off.player, on: on.player });
  }
  return pairs;
}
