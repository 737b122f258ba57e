import { MIN_CUSTOM_PERIOD_SEC } from './limits';
import type { KeeperChange, PlanInput, PlanMode, PlanPlayer } from './types';

function assertFinite(name: string, value: number): void {
  if (!Number.isFinite(value)) throw new RangeError(`${name} must be finite, received ${value}`);
}

function assertAtLeast(name: string, value: number, min: number): void {
  assertFinite(name, value);
  if (value < min) throw new RangeError(`${name} must be at least ${min}, received ${value}`);
}

function assertBetween(name: string, value: number, min: number, max: number): void {
  assertFinite(name, value);
  if (value < min || value > max) {
    throw new RangeError(`${name} must be between ${min} and ${max}, received ${value}`);
  }
}

function assertMode(mode: PlanMode): void {
  if (mode.type !== 'custom') return;
  assertAtLeast('periodSec', mode.periodSec, MIN_CUSTOM_PERIOD_SEC);
  assertAtLeast('subsPerRotation', mode.subsPerRotation, 1);
  if (!Number.isInteger(mode.subsPerRotation)) {
    throw new RangeError(`subsPerRotation must be an integer, received ${mode.subsPerRotation}`);
  }
}

function assertPlayers(players: readonly PlanPlayer[]): void {
  const seenIds = new Set<string>();
  for (const player of players) {
    const { id, playedSec, positionSinceSec = 0, lockedUntilSec = 0, tieBreakRank = 0 } = player;
    if (seenIds.has(id)) throw new RangeError(`players must have unique ids, received ${id} twice`);
    seenIds.add(id);
    assertFinite(`playedSec of player ${id}`, playedSec);
    assertFinite(`positionSinceSec of player ${id}`, positionSinceSec);
    assertFinite(`lockedUntilSec of player ${id}`, lockedUntilSec);
    assertFinite(`tieBreakRank of player ${id}`, tieBreakRank);
  }
}

function assertKeeperChange(input: PlanInput, change: KeeperChange): void {
  assertBetween('keeperChange.atSec', change.atSec, input.elapsedSec, input.lengthSec);
  assertFinite('keeperChange.outgoingPlayedSec', change.outgoingPlayedSec);
  assertFinite('keeperChange.incomingCreditSec', change.incomingCreditSec);
  assertFinite('keeperChange.outgoingTieBreakRank', change.outgoingTieBreakRank ?? 0);

  const { incomingId, outgoingId } = change;
  const ids = input.players.map((player) => player.id);
  if (!ids.includes(incomingId)) {
    throw new RangeError(`keeperChange.incomingId must be in players, received ${incomingId}`);
  }
  if (ids.includes(outgoingId)) {
    throw new RangeError(`keeperChange.outgoingId must not be in players, received ${outgoingId}`);
  }
}

/** Throws a RangeError that names the first parameter outside the planner's contract. */
export function assertPlanInput(input: PlanInput): void {
  assertFinite('lengthSec', input.lengthSec);
  if (input.lengthSec <= 0) {
    throw new RangeError(`lengthSec must be positive, received ${input.lengthSec}`);
  }
  assertBetween('elapsedSec', input.elapsedSec, 0, input.lengthSec);
  assertAtLeast('warnLeadSec', input.warnLeadSec, 0);
  input.breakTimesSec.forEach((timeSec, index) => assertFinite(`breakTimesSec[${index}]`, timeSec));
  input.fixedRotations?.forEach(({ dueSec }, index) =>
    assertFinite(`fixedRotations[${index}].dueSec`, dueSec),
  );
  assertFinite('lastDueSec', input.lastDueSec ?? 0);
  assertMode(input.mode);
  assertPlayers(input.players);
  if (input.keeperChange) assertKeeperChange(input, input.keeperChange);
}
