import type { Lineup, Pair } from './lineup';
import type { Slot, SlotSource } from './slots';
import type { PlanInput, PlannedRotation, Position } from '../types';

/** Maps a lineupIndex to the position that an upcoming manual row depends on. */
export type RequiredPositions = ReadonlyMap<number, Position>;

export const NO_REQUIRED_POSITIONS: RequiredPositions = new Map();

/** Returns the pairs of row, or undefined if row is not valid for lineup. */
export function getManualPairs(lineup: Lineup, row: PlannedRotation): Pair[] | undefined {
  const { offIds, onIds } = row;
  const isWellFormed =
    offIds.length > 0 &&
    offIds.length === onIds.length &&
    new Set([...offIds, ...onIds]).size === 2 * offIds.length;
  if (!isWellFormed) return undefined;

  const pairs: Pair[] = [];
  for (const [index, offId] of offIds.entries()) {
    const off = lineup.field.find((player) => player.id === offId);
    const on = lineup.bench.find((player) => player.id === onIds[index]);
    if (!off || !on) return undefined;
    pairs.push({ off, on });
  }
  return pairs;
}

function getLineupIndex({ keeperChange, players }: PlanInput, id: string): number {
  const listedId = id === keeperChange?.outgoingId ? keeperChange.incomingId : id;
  return players.findIndex((player) => player.id === listedId);
}

/**
 * Returns the positions that must hold just before firstSlot, for every manual row from there up
 * to the next slot in which the planner can select players.
 */
export function getRequiredPositions(
  input: PlanInput,
  source: SlotSource,
  firstSlot: Slot | undefined,
): RequiredPositions {
  if (firstSlot?.type !== 'manual' && firstSlot?.type !== 'keeperChange') {
    return NO_REQUIRED_POSITIONS;
  }
  const positions = new Map(getRequiredPositions(input, source, source.getEarliestSlot(firstSlot)));
  if (firstSlot.type === 'manual') {
    for (const id of firstSlot.offIds) positions.set(getLineupIndex(input, id), 'field');
    for (const id of firstSlot.onIds) positions.set(getLineupIndex(input, id), 'bench');
  }
  return positions;
}

export function hasRequiredPositions(lineup: Lineup, positions: RequiredPositions): boolean {
  if (positions.size === 0) return true;
  return (
    lineup.field.every((player) => positions.get(player.lineupIndex) !== 'bench') &&
    lineup.bench.every((player) => positions.get(player.lineupIndex) !== 'field')
  );
}
