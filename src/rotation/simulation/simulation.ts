import type { PlanContext } from '../context';
import { applyKeeperChange, applyPairs, createLineup, type Lineup, type Pair } from './lineup';
import {
  getManualPairs,
  getRequiredPositions,
  hasRequiredPositions,
  NO_REQUIRED_POSITIONS,
  type RequiredPositions,
} from './manual-rows';
import { selectQueuePairs } from './queue';
import type { Interval, Schedule } from './schedule';
import type { Slot, SlotSource } from './slots';

type Step = { pairs: Pair[]; lineup: Lineup; nextSlot: Slot | undefined };

/** Returns undefined if slot is a fixed rotation that cannot take place. */
function selectPairs(
  context: PlanContext,
  lineup: Lineup,
  slot: Slot,
  requiredPositions: RequiredPositions,
): Pair[] | undefined {
  if (slot.type === 'start' || slot.type === 'keeperChange') return [];
  if (slot.type === 'manual') return getManualPairs(lineup, slot);
  const pairs = selectQueuePairs(context, lineup, slot, requiredPositions);
  return slot.type === 'announced' && pairs.length === 0 ? undefined : pairs;
}

function selectStep(
  context: PlanContext,
  source: SlotSource,
  lineup: Lineup,
  slot: Slot,
): Step | undefined {
  const preferredPairs = selectPairs(context, lineup, slot, NO_REQUIRED_POSITIONS);
  if (!preferredPairs) return undefined;
  const preferredLineup = applyPairs(lineup, preferredPairs);
  const preferredSlot = source.getNextSlot(slot, preferredLineup);
  if (hasRequiredPositions(preferredLineup, getRequiredPositions(context, source, preferredSlot))) {
    return { pairs: preferredPairs, lineup: preferredLineup, nextSlot: preferredSlot };
  }

  // A manual row needs another lineup. An automatic rotation provides it: this one or an extra one.
  const isAutomatic = slot.type === 'movable' || slot.type === 'pinned';
  const nextSlot = isAutomatic ? preferredSlot : source.getEarliestSlot(slot);
  const pairs = selectPairs(context, lineup, slot, getRequiredPositions(context, source, nextSlot));
  return pairs && { pairs, lineup: applyPairs(lineup, pairs), nextSlot };
}

function recordStep({ lineup, pairs }: Step, startSec: number, endSec: number): void {
  for (const { off, on } of pairs) {
    off.positionSinceSec = startSec;
    on.positionSinceSec = startSec;
  }
  for (const player of lineup.field) player.playedSec += endSec - startSec;
}

/**
 * Plays the rest of the game through the slots of source. Returns undefined if a fixed rotation
 * cannot take place.
 */
export function simulateSchedule(context: PlanContext, source: SlotSource): Schedule | undefined {
  const firstLineup = createLineup(context);
  const intervals: Interval[] = [];
  let lineup = firstLineup;
  let slot: Slot | undefined = { type: 'start', dueSec: context.elapsedSec };

  while (slot) {
    const startSec = slot.dueSec;
    const step = selectStep(context, source, applyKeeperChange(context, lineup, startSec), slot);
    if (!step) return undefined;
    const endSec = step.nextSlot?.dueSec ?? context.lengthSec;
    recordStep(step, startSec, endSec);

    const lastInterval = intervals[intervals.length - 1];
    const isLineupChanged = step.pairs.length > 0 || startSec === context.keeperChange?.atSec;
    if (lastInterval && !isLineupChanged) {
      lastInterval.endSec = endSec;
    } else {
      const isMovable = slot.type === 'movable';
      intervals.push({ startSec, endSec, isMovable, pairs: step.pairs, bench: step.lineup.bench });
    }
    lineup = step.lineup;
    slot = step.nextSlot;
  }

  const players = new Set([firstLineup, lineup].flatMap(({ field, bench }) => field.concat(bench)));
  return { players: [...players], intervals };
}
