import type { KeeperChange, PlanInput, PlannedRotation, Position } from './types';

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

export function getPositions(input: PlanInput): Map<string, Position> {
  return new Map(input.players.map((player) => [player.id, player.position]));
}

/** Updates positions in place. Ids outside the pool are ignored. */
export function applyLineupEvent(positions: Map<string, Position>, event: LineupEvent): void {
  if (event.type === 'keeperChange') {
    const { incomingId, outgoingId } = event.change;
    positions.set(outgoingId, positions.get(incomingId) ?? 'bench');
    positions.delete(incomingId);
    return;
  }
  for (const id of event.rotation.offIds) if (positions.has(id)) positions.set(id, 'bench');
  for (const id of event.rotation.onIds) if (positions.has(id)) positions.set(id, 'field');
}
