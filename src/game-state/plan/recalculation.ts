import {
  buildRotationPlan,
  type FixedRotation,
  MIN_INTERVAL_SEC,
  type PlannedRotation,
} from '@/rotation';

import { createPlanInput, findPlanError } from './plan-input';
import { projectGame } from './projection';
import { getCurrentSec } from '../clock/clock';
import { getGameLengthSec } from '../clock/periods';
import { skipOverdueRotations } from '../rotations/rotation-records';
import {
  getClosedRotations,
  getPlannedRotations,
  getRotationPhase,
  isRotationOverdue,
} from '../rotations/rotations';
import type { Game, Rotation } from '../schema';
import { calculateTargets } from './targets';

/** Returns the next row if its warning has been given, so that it has to keep its time. */
function getAnnouncedRotation(game: Game): Rotation | undefined {
  const [rotation] = getPlannedRotations(game);
  if (!rotation || getRotationPhase(game, rotation) === 'upcoming') return undefined;

  // After a very late tick-off, keeping the time would ask for two rotations within seconds.
  const followsTickOff = game.rotations.some(
    ({ doneAtSec }) => doneAtSec !== undefined && rotation.dueSec - doneAtSec < MIN_INTERVAL_SEC,
  );
  return followsTickOff ? undefined : rotation;
}

/** Returns true in a break whose rotation has been neither done nor skipped. */
function canRotateAtOnce(game: Game): boolean {
  const isBreakUsed = getClosedRotations(game).some(
    ({ dueSec, doneAtSec = dueSec }) => doneAtSec === getCurrentSec(game),
  );
  return game.state === 'break' && !isBreakUsed;
}

function getManualRotations(game: Game): Rotation[] {
  return getPlannedRotations(game).filter(({ manual }) => manual);
}

function getFixedRotations(game: Game): FixedRotation[] {
  const manualRotations = getManualRotations(game);
  const announced = getAnnouncedRotation(game);
  if (!announced || (announced.manual && !findPlanError(game, [announced]))) return manualRotations;
  return [{ dueSec: announced.dueSec }, ...manualRotations.filter((row) => row !== announced)];
}

function hasSamePairs(a: PlannedRotation, b: PlannedRotation): boolean {
  return a.offIds.join() === b.offIds.join() && a.onIds.join() === b.onIds.join();
}

/** A row takes over the id of the planned row with the same dueSec, or else the next integer. */
function createRotations(game: Game, plan: readonly PlannedRotation[]): Rotation[] {
  const previousByDueSec = new Map(getPlannedRotations(game).map((row) => [row.dueSec, row]));
  let lastId = Math.max(0, ...game.rotations.map(({ id }) => Number(id)));

  return plan.map((row) => {
    const previous = previousByDueSec.get(row.dueSec);
    if (!previous) lastId += 1;
    return {
      id: previous?.id ?? String(lastId),
      dueSec: row.dueSec,
      offIds: row.offIds,
      onIds: row.onIds,
      status: 'planned',
      manual: previous !== undefined && previous.manual && hasSamePairs(previous, row),
    };
  });
}

function replacePlan(game: Game, plannedRotations: readonly Rotation[]): Game {
  const replanned = { ...game, rotations: [...getClosedRotations(game), ...plannedRotations] };
  return { ...replanned, targets: calculateTargets(replanned) };
}

/** Replaces the planned rows with keptRotations and a new plan for the time after startSec. */
export function recalculatePlanAfter(
  game: Game,
  keptRotations: readonly Rotation[],
  startSec: number,
): Game {
  if (startSec >= getGameLengthSec(game)) return replacePlan(game, keptRotations);

  const input = createPlanInput(projectGame(game, keptRotations, startSec), startSec);
  const lastDueSec = keptRotations[keptRotations.length - 1]?.dueSec ?? startSec;
  const plan = buildRotationPlan({
    ...input,
    // The planner may use any break at short notice, even one that is seconds after lastDueSec.
    breakTimesSec: input.breakTimesSec.filter(
      (timeSec) => timeSec < startSec || timeSec - lastDueSec >= MIN_INTERVAL_SEC,
    ),
    fixedRotations: getManualRotations(game).filter(({ dueSec }) => dueSec > startSec),
    lastDueSec,
  });
  return replacePlan(game, [...keptRotations, ...createRotations(game, plan)]);
}

/**
 * Rebuilds the planned rows from the actual played time. Overdue rows stay, because they may have
 * happened; they are marked as skipped only if the lineup no longer allows them.
 */
export function recalculatePlan(game: Game): Game {
  const currentSec = getCurrentSec(game);
  const overdueRotations = game.rotations.filter((row) => isRotationOverdue(game, row));
  if (findPlanError(game, overdueRotations)) return recalculatePlan(skipOverdueRotations(game));
  if (overdueRotations.length > 0 || currentSec >= getGameLengthSec(game)) {
    return recalculatePlanAfter(game, overdueRotations, currentSec);
  }

  const input = createPlanInput(projectGame(game, [], currentSec), currentSec);
  const plan = buildRotationPlan({
    ...input,
    breakTimesSec: canRotateAtOnce(game)
      ? [...input.breakTimesSec, currentSec].sort((a, b) => a - b)
      : input.breakTimesSec,
    fixedRotations: getFixedRotations(game),
  });
  return replacePlan(game, createRotations(game, plan));
}

export function hasManualRotations(game: Game): boolean {
  return getManualRotations(game).length > 0;
}
