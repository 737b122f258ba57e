import { clamp } from '../../lib';
import type { PlanContext } from '../context';
import { MIN_INTERVAL_SEC } from '../limits';
import type { Lineup } from './lineup';
import { createFixedSlots, findSlotAfter, isAfterSlot, type Slot, type SlotSource } from './slots';
import { ceilToStep, floorToStep } from '../spacing';

/** Returns the preferred length of the interval that lineup plays from slot onwards. */
export type IntervalRule = (slot: Slot, lineup: Lineup) => number;

/**
 * Returns how long lineup can play before a target becomes unreachable: a field player reaches
 * theirs, or a bench player needs all the time that they have left.
 */
export function getMaxIntervalSec(slot: Slot, lineup: Lineup): number {
  let intervalSec = Infinity;
  for (const player of lineup.field) {
    intervalSec = Math.min(intervalSec, player.targetSec - player.playedSec);
  }
  for (const player of lineup.bench) {
    const neededSec = player.targetSec - player.playedSec;
    intervalSec = Math.min(intervalSec, player.exitSec - slot.dueSec - neededSec);
  }
  return intervalSec;
}

/** Returns the allowed slot nearest to preferredSec, after slot and before limitSec. */
function findAutomaticSlot(
  context: PlanContext,
  slot: Slot,
  preferredSec: number,
  limitSec: number,
): Slot | undefined {
  if (preferredSec > limitSec - MIN_INTERVAL_SEC / 2) return undefined;

  // Movable times are rounded later, which keeps the gaps between them but not beside other times.
  const startSec = slot.type === 'movable' ? slot.dueSec : ceilToStep(slot.dueSec);
  const minSec = startSec + MIN_INTERVAL_SEC;
  const maxSec = floorToStep(limitSec) - MIN_INTERVAL_SEC;
  const hasValidRange = minSec <= maxSec;
  const movableSec = hasValidRange ? clamp(preferredSec, minSec, maxSec) : Infinity;

  const breakTimeSec = context.usableBreakTimesSec.find((timeSec) => {
    if (!isAfterSlot(timeSec, slot) || timeSec >= limitSec) return false;
    const isNearer = Math.abs(timeSec - preferredSec) <= Math.abs(movableSec - preferredSec);
    const isWithinLead = Math.abs(timeSec - movableSec) <= context.warnLeadSec;
    // A rotation just before a break would leave the next one no room to move to that break.
    const isJustBefore = movableSec < timeSec && timeSec - movableSec < MIN_INTERVAL_SEC;
    return isNearer || isWithinLead || isJustBefore;
  });
  if (breakTimeSec !== undefined) return { type: 'pinned', dueSec: breakTimeSec };
  return hasValidRange ? { type: 'movable', dueSec: movableSec } : undefined;
}

/** Returns a source that follows getIntervalSec as closely as the spacing rules allow. */
export function createMovableSlotSource(
  context: PlanContext,
  getIntervalSec: IntervalRule,
): SlotSource {
  const fixedSlots = createFixedSlots(context, context.pinnedBreakTimesSec);

  function getSlotNear(slot: Slot, preferredSec: number): Slot | undefined {
    const fixedSlot = findSlotAfter(fixedSlots, slot);
    const limitSec = fixedSlot?.dueSec ?? context.lengthSec;
    return findAutomaticSlot(context, slot, preferredSec, limitSec) ?? fixedSlot;
  }

  return {
    getNextSlot: (slot, lineup) => getSlotNear(slot, slot.dueSec + getIntervalSec(slot, lineup)),
    getEarliestSlot: (slot) => getSlotNear(slot, slot.dueSec),
  };
}
