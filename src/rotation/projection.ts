import { assertPlanInput } from './assert-input';
import { applyLineupEvent, getLineupEvents, getPositions } from './lineup-events';
import type { PlanInput, PlannedRotation } from './types';

/**
 * Returns each player's playedSec at lengthSec, credits included. A rotation that is due before
 * elapsedSec is applied at elapsedSec.
 */
export function projectPlayedSec(
  input: PlanInput,
  rotations: readonly PlannedRotation[],
): Map<string, number> {
  assertPlanInput(input);
  const positions = getPositions(input);
  const playedTimesSec = new Map(input.players.map((player) => [player.id, player.playedSec]));
  let timeSec = input.elapsedSec;

  function addPlayedSec(id: string, addedSec: number): void {
    playedTimesSec.set(id, (playedTimesSec.get(id) ?? 0) + addedSec);
  }

  function playUntil(endSec: number): void {
    if (endSec <= timeSec) return;
    positions.forEach((position, id) => {
      if (position === 'field') addPlayedSec(id, endSec - timeSec);
    });
    timeSec = endSec;
  }

  for (const event of getLineupEvents(input, rotations)) {
    playUntil(Math.min(event.atSec, input.lengthSec));
    applyLineupEvent(positions, event);
  }
  playUntil(input.lengthSec);

  if (input.keeperChange) {
    addPlayedSec(input.keeperChange.incomingId, input.keeperChange.incomingCreditSec);
    addPlayedSec(input.keeperChange.outgoingId, input.keeperChange.outgoingPlayedSec);
  }
  return playedTimesSec;
}

/** Returns the largest value minus the smallest, or 0 if values is empty. */
export function getSpreadSec(values: readonly number[]): number {
  return values.length === 0 ? 0 : Math.max(...values) - Math.min(...values);
}

export function projectSpreadSec(input: PlanInput, rotations: readonly PlannedRotation[]): number {
  return getSpreadSec([...projectPlayedSec(input, rotations).values()]);
}
