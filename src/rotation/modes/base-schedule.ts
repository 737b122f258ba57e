import type { PlanContext } from '../context';
import { getCustomTimesSec } from './custom-times';
import { createMovableSlotSource } from '../simulation/movable-slots';
import { getRotations, type Schedule } from '../simulation/schedule';
import { simulateSchedule } from '../simulation/simulation';
import { createPinnedSlotSource, type SlotSource } from '../simulation/slots';
import type { PlannedRotation } from '../types';

function createBaseSlotSource(context: PlanContext): SlotSource {
  switch (context.mode.type) {
    case 'custom':
      return createPinnedSlotSource(context, getCustomTimesSec(context, context.mode.periodSec));
    case 'breaksOnly':
      return createPinnedSlotSource(context, context.usableBreakTimesSec);
    case 'equal':
    case 'fewestRotations':
      return createMovableSlotSource(context, () => Infinity);
  }
}

/**
 * Returns the schedule that needs no search: the plan itself in custom and breaksOnly mode, and in
 * the other modes only what the fixed rotations and the keeper change require. Returns undefined
 * if a fixed rotation cannot take place.
 */
export function createBaseSchedule(context: PlanContext): Schedule | undefined {
  return simulateSchedule(context, createBaseSlotSource(context));
}

export function buildBasePlan(context: PlanContext): PlannedRotation[] | undefined {
  const schedule = createBaseSchedule(context);
  return schedule && getRotations(schedule);
}
