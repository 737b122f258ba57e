import { sum } from '../../lib';
import { createPlanContext, type PlanContext } from '../context';
import { buildKickOffPlan } from './kick-off-plan';
import { getFieldCount, MIN_INTERVAL_SEC } from '../limits';
import { getFixedTimesSec } from '../spacing';
import type { FixedRotation, PlanInput, PlannedRotation, PlanPlayer } from '../types';

/** How far a player's playedSec may be from the kick-off plan in a game that counts as on plan. */
const ON_PLAN_TOLERANCE_SEC = 10;

/** Kick-off plans differ only in their ids, so any starting lineup of the same size will do. */
function createKickOffInput(input: PlanInput): PlanInput {
  const players = input.players.map((player) => ({ ...player, playedSec: 0, positionSinceSec: 0 }));
  players.sort(compareStates);
  return { ...input, elapsedSec: 0, fixedRotations: [], players };
}

function compareStates(a: PlanPlayer, b: PlanPlayer): number {
  if (a.position !== b.position) return a.position === 'field' ? -1 : 1;
  const sinceDifferenceSec = (a.positionSinceSec ?? 0) - (b.positionSinceSec ?? 0);
  return sinceDifferenceSec || Math.round(a.playedSec) - Math.round(b.playedSec);
}

/** Returns the state at timeSec of a player who has followed rotations since kick-off. */
function advancePlayer(
  player: PlanPlayer,
  rotations: readonly PlannedRotation[],
  timeSec: number,
): PlanPlayer {
  let { playedSec, position } = player;
  let positionSinceSec = 0;
  for (const { dueSec, offIds, onIds } of rotations) {
    const isComingOff = offIds.includes(player.id);
    if (!isComingOff && !onIds.includes(player.id)) continue;
    if (isComingOff) playedSec += dueSec - positionSinceSec;
    position = isComingOff ? 'bench' : 'field';
    positionSinceSec = dueSec;
  }
  if (position === 'field') playedSec += timeSec - positionSinceSec;
  return { id: player.id, playedSec, position, positionSinceSec };
}

/** Maps each planned id to the actual player in the same state. undefined means off plan. */
function matchPlayers(
  plannedPlayers: readonly PlanPlayer[],
  actualPlayers: readonly PlanPlayer[],
): Map<string, string> | undefined {
  const hasStintTimes = actualPlayers.some((player) => player.positionSinceSec !== undefined);
  const sortedPlanned = plannedPlayers
    .map((player) => (hasStintTimes ? player : { ...player, positionSinceSec: 0 }))
    .sort(compareStates);
  const sortedActual = [...actualPlayers].sort(compareStates);

  const actualIds = new Map<string, string>();
  for (const [index, planned] of sortedPlanned.entries()) {
    const actual = sortedActual[index];
    const isOnPlan =
      actual && Math.abs(actual.playedSec - planned.playedSec) <= ON_PLAN_TOLERANCE_SEC;
    if (!isOnPlan) return undefined;
    actualIds.set(planned.id, actual.id);
  }
  return actualIds;
}

function satisfiesFixedRotation(rotation: PlannedRotation, fixed: FixedRotation): boolean {
  if (rotation.dueSec !== fixed.dueSec) return false;
  if (!('offIds' in fixed)) return true;
  return (
    JSON.stringify([rotation.offIds, rotation.onIds]) ===
    JSON.stringify([fixed.offIds, fixed.onIds])
  );
}

function movesLockedPlayer({ players }: PlanInput, rotation: PlannedRotation): boolean {
  const movedIds = [...rotation.offIds, ...rotation.onIds];
  return players.some(
    ({ id, lockedUntilSec = 0 }) => rotation.dueSec < lockedUntilSec && movedIds.includes(id),
  );
}

function isPlanAllowed(context: PlanContext, plan: readonly PlannedRotation[]): boolean {
  const { elapsedSec, fixedRotations = [], usableBreakTimesSec } = context;
  const exemptTimesSec = [...usableBreakTimesSec, ...getFixedTimesSec(context)];
  const hasNotice = plan.every(
    ({ dueSec }) => dueSec - elapsedSec >= MIN_INTERVAL_SEC || exemptTimesSec.includes(dueSec),
  );
  const hasFixedRotations = fixedRotations.every((fixed) =>
    plan.some((rotation) => satisfiesFixedRotation(rotation, fixed)),
  );
  const violatesLock = plan.some((rotation) => movesLockedPlayer(context, rotation));
  return hasNotice && hasFixedRotations && !violatesLock;
}

/** A cheap test that rules out most games whose pool has changed since kick-off. */
function hasOriginalPool(input: PlanInput): boolean {
  const playedSec = sum(input.players.map((player) => player.playedSec));
  const differenceSec = Math.abs(playedSec - getFieldCount(input) * input.elapsedSec);
  return !input.keeperChange && differenceSec <= ON_PLAN_TOLERANCE_SEC * input.players.length;
}

/** Returns the rest of the kick-off plan if the game is on it, so that replanning is stable. */
export function continueKickOffPlan(context: PlanContext): PlannedRotation[] | undefined {
  if (!hasOriginalPool(context)) return undefined;
  const { elapsedSec } = context;
  const kickOffInput = createKickOffInput(context);
  const kickOffPlan = buildKickOffPlan(createPlanContext(kickOffInput));

  // A rotation that is due at exactly elapsedSec may be pending or done.
  const earlierRotations = kickOffPlan.filter(({ dueSec }) => dueSec < elapsedSec);
  const dueRotations = kickOffPlan.filter(({ dueSec }) => dueSec <= elapsedSec);
  for (const doneRotations of [dueRotations, earlierRotations]) {
    const plannedPlayers = kickOffInput.players.map((player) =>
      advancePlayer(player, doneRotations, elapsedSec),
    );
    const actualIds = matchPlayers(plannedPlayers, context.players);
    if (!actualIds) continue;

    const plan = kickOffPlan.slice(doneRotations.length).map(({ dueSec, offIds, onIds }) => ({
      dueSec,
      offIds: offIds.map((id) => actualIds.get(id) ?? id),
      onIds: onIds.map((id) => actualIds.get(id) ?? id),
    }));
    if (isPlanAllowed(context, plan)) return plan;
  }
  return undefined;
}
