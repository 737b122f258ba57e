import { NOW_MS } from '@tests/support/game-builders';

import {
  editRotation,
  type Game,
  getLineup,
  getPlannedRotations,
  getPlayerStats,
  markPlayerOut,
  swapKeeper,
} from '..';
import type { RotationEdit } from '../plan/plan-edit';

export function getStat(game: Game, playerId: string, nowMs = NOW_MS) {
  const stat = getPlayerStats(game, nowMs).find(({ player }) => player.id === playerId);
  if (!stat) throw new RangeError(`playerId must be in game.players, received ${playerId}`);
  return stat;
}

export function getFieldIds(game: Game) {
  return getLineup(game).field.map(({ id }) => id);
}

export function getBenchIds(game: Game) {
  return getLineup(game).bench.map(({ id }) => id);
}

export function getPlannedDueTimesSec(game: Game) {
  return getPlannedRotations(game).map(({ dueSec }) => dueSec);
}

export function getPlannedPlayerIds(game: Game) {
  return getPlannedRotations(game).flatMap(({ offIds, onIds }) => [...offIds, ...onIds]);
}

export function getDoneTimesSec(game: Game) {
  return game.rotations.flatMap(({ doneAtSec }) => doneAtSec ?? []);
}

export function getSkippedDueTimesSec(game: Game) {
  return game.rotations.filter(({ status }) => status === 'skipped').map(({ dueSec }) => dueSec);
}

export function getRotation(game: Game, index: number) {
  const rotation = game.rotations[index];
  if (!rotation) throw new RangeError(`index must be in game.rotations, received ${index}`);
  return rotation;
}

export function markInjured(game: Game, playerId: string, nowMs = NOW_MS) {
  return markPlayerOut(game, { playerId, reason: 'injured' }, nowMs);
}

export function putInGoal(game: Game, incomingId: string, nowMs = NOW_MS) {
  return swapKeeper(game, { outgoingId: 'sam', incomingId }, nowMs);
}

export function tryEdit(game: Game, index: number, changes: Partial<RotationEdit>) {
  return editRotation(game, { ...getRotation(game, index), ...changes }, NOW_MS);
}

export function applyEdit(game: Game, index: number, changes: Partial<RotationEdit>) {
  const result = tryEdit(game, index, changes);
  if (!result.ok) throw new Error(`changes must be valid, received error ${result.error.type}`);
  return result.game;
}
