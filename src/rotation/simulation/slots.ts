import type { Lineup } from './lineup';
import type { PlanInput } from '../types';

/** A time at which the lineup may change. */
export type Slot = { dueSec: number } & (
  | { type: 'start' } // The lineup at elapsedSec.
  | { type: 'movable' } // The planner selects the time and the players.
  | { type: 'pinned' } // The planner selects the players, possibly none.
  | { type: 'announced' } // The planner selects the players, at least one pair.
  | { type: 'manual'; offIds: string[]; onIds: string[] }
  | { type: 'keeperChange' } // The keepers change and nobody else does.
);

/** Supplies the slots of one plan in time order. undefined means that none is left. */
export type SlotSource = {
  /** Returns the preferred slot after slot, given the lineup that plays from slot onwards. */
  getNextSlot: (slot: Slot, lineup: Lineup) => Slot | undefined;
  /** Returns the first slot after slot that the spacing rules allow. */
  getEarliestSlot: (slot: Slot) => Slot | undefined;
};

/** The start slot has no rotation, so another slot may share its time. */
export function isAfterSlot(timeSec: number, slot: Slot): boolean {
  return timeSec > slot.dueSec || slot.type === 'start';
}

export function findSlotAfter(slots: readonly Slot[], slot: Slot): Slot | undefined {
  return slots.find(({ dueSec }) => isAfterSlot(dueSec, slot));
}

/** Returns the slots of the fixed rotations, pinnedTimesSec and the keeper change, by time. */
export function createFixedSlots(input: PlanInput, pinnedTimesSec: readonly number[]): Slot[] {
  const { fixedRotations = [], keeperChange, lengthSec } = input;
  const slots = pinnedTimesSec.map((dueSec): Slot => ({ type: 'pinned', dueSec }));
  for (const row of fixedRotations) {
    slots.push('offIds' in row ? { ...row, type: 'manual' } : { ...row, type: 'announced' });
  }

  const changeSec = keeperChange?.atSec ?? lengthSec;
  if (changeSec < lengthSec && slots.every((slot) => slot.dueSec !== changeSec)) {
    slots.push({ type: 'keeperChange', dueSec: changeSec });
  }
  return slots.sort((a, b) => a.dueSec - b.dueSec);
}

/** Returns a source whose automatic rotations are due at pinnedTimesSec only. */
export function createPinnedSlotSource(
  input: PlanInput,
  pinnedTimesSec: readonly number[],
): SlotSource {
  const slots = createFixedSlots(input, pinnedTimesSec);

  function getNextSlot(slot: Slot): Slot | undefined {
    return findSlotAfter(slots, slot);
  }

  return { getNextSlot, getEarliestSlot: getNextSlot };
}
