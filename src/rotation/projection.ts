import { assertPlanInput } from './assert-input';
import type { KeeperChange, PlanInput, PlannedRotation } from './types';

type LineupEvent =
  | { type: 'rotation'; atSec: number; rotation: PlannedRotation; rotationIndex: number }
  | { type: 'keeperChange'; atSec: number; change: KeeperChange };

/** Returns rotations in their order, with the keeper change before the first that it affects. */
export function getLineupEvents(
  { keeperChange }: PlanInput,
  rotations: readonly PlannedRotation[],
): LineupEvent[] {
  const events = rotations.map((rotation, rotationIndex): LineupEvent => {
    return { type: 'rotation', atSec: rotation.dueSec, rotation, rotationIndex };
  });
  if (keeperChange) {
    const { atSec } = keeperChange;
    const laterIndex = events.findIndex((event) => event.atSec >= atSec);
    const eventIndex = laterIndex === -1 ? events.length : laterIndex;
    events.splice(eventIndex, 0, { type: 'keeperChange', atSec, change: keeperChange });
  }
  return events;
}

export function getPositions(input: PlanInput): Map<string, 'field' | 'bench'> {
  return new Map(input.players.map((player) => [player.id, player.position]));
}

/** Updates positions in place. Ids outside the pool are ignored. */
export function applyLineupEvent(
  positions: Map<string, 'field' | 'bench'>,
  event: LineupEvent,
): void {
  if (event.type === 'keeperChange') {
    const { incomingId, outgoingId } = event.change;
    positions.set(outgoingId, positions.get(incomingId) ?? 'bench');
    positions.delete(incomingId);
    return;
  }
  for (const id of event.rotation.offIds) if (positions.has(id)) positions.set(id, 'bench');
  for (const id of event.rotation.onIds) if (positions.has(id)) positions.set(id, 'field');
}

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
  const playedSecs = new Map(input.players.map((player) => [player.id, player.playedSec]));
  let timeSec = input.elapsedSec;

  function addPlayedSec(id: string, addedSec: number): void {
    playedSecs.set(id, (playedSecs.get(id) ?? 0) + addedSec);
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
  return playedSecs;
}

/** Returns the largest value minus the smallest, or 0 if values is empty. */
export function getSpreadSec(values: readonly number[]): number {
  return values.length === 0 ? 0 : Math.max(...values) - Math.min(...values);
}
