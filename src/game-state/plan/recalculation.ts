import { buildRotationPlan, MIN_INTERVAL_SEC, type PlannedRotation } from '@/rotation';

import { getPlanBalance } from './plan-balance';
import { canRotateAtBreak, getFixedRotations } from './plan-constraints';
import { createPlanInput, findPlanError } from './plan-input';
import { projectGame } from './projection';
import { calculateTargets } from './targets';
import { getCurrentSec } from '../clock/clock';
import { getGameLengthSec } from '../clock/periods';
import { skipOverdueRotations } from '../rotations/rotation-records';
import {
  getClosedRotations,
  getManualRotations,
  getPlannedRotations,
  isRotationOverdue,
} from '../rotations/rotations';
import type { Game, Rotation } from '../schema';

/** A gain in spread up to this does not justify replacing rows that the team already knows. */
const NEGLIGIBLE_GAIN_SEC = 30;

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
  const breakTimesSec =
    game.state === 'break' ? [...input.breakTimesSec, currentSec] : input.breakTimesSec;
  const plan = buildRotationPlan({
    ...input,
    breakTimesSec: breakTimesSec.filter(
      (timeSec) => timeSec < currentSec || canRotateAtBreak(game, timeSec),
    ),
    fixedRotations: getFixedRotations(game),
  });
  return replacePlan(game, createRotations(game, plan));
}

/** Recalculates the targets, but keeps the planned rows if they are valid and about as fair. */
export function recalculatePlanIfFairer(game: Game, nowMs: number): Game {
  const recalculated = recalculatePlan(game);
  const plannedRotations = getPlannedRotations(game);
  if (findPlanError(game, plannedRotations)) return recalculated;

  const kept = replacePlan(game, plannedRotations);
  const keptBalance = getPlanBalance(kept, nowMs);
  const newBalance = getPlanBalance(recalculated, nowMs);
  const becomesEven = newBalance.isEven && !keptBalance.isEven;
  const gainSec = keptBalance.spreadSec - newBalance.spreadSec;
  return becomesEven || gainSec > NEGLIGIBLE_GAIN_SEC ? recalculated : kept;
}
