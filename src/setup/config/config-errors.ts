import type { GameConfig } from '@/game-state';
import { formatDuration } from '@/lib';
import { getMaxSubsPerRotation } from '@/rotation';

import { isRotating, type StartingLineup } from '../lineup/lineup';

export function isMissingBreaks({ planMode, breaks }: GameConfig): boolean {
  return planMode === 'breaksOnly' && breaks === 'none';
}

export function getPeriodError({ planMode, periodSec, lengthSec }: GameConfig): string | undefined {
  if (planMode !== 'custom' || periodSec < lengthSec) return undefined;
  return `The game lasts ${formatDuration(lengthSec)}, so subs must come sooner than that.`;
}

/** Returns whether config allows no rotation at all, whoever is playing. */
export function preventsRotations(config: GameConfig): boolean {
  return isMissingBreaks(config) || getPeriodError(config) !== undefined;
}

function countRotatingPlayers(lineup: StartingLineup): { fieldCount: number; benchCount: number } {
  return {
    fieldCount: lineup.field.filter(isRotating).length,
    benchCount: lineup.bench.filter(isRotating).length,
  };
}

/** Leaves subsPerRotation as it is if the lineup allows no rotation. */
export function clampSubsPerRotation(subsPerRotation: number, lineup: StartingLineup): number {
  const { fieldCount, benchCount } = countRotatingPlayers(lineup);
  const maxCount = getMaxSubsPerRotation(fieldCount, benchCount);
  return maxCount === 0 ? subsPerRotation : Math.min(subsPerRotation, maxCount);
}

export function getSubsPerRotationError(
  subsPerRotation: number,
  lineup: StartingLineup,
): string | undefined {
  const maxCount = clampSubsPerRotation(subsPerRotation, lineup);
  if (subsPerRotation === maxCount) return undefined;

  const isLimitedByBench = maxCount === countRotatingPlayers(lineup).benchCount;
  const location = isLimitedByBench ? 'on the bench' : 'rotating on the field';
  return `You have ${maxCount} ${location}, so you can swap up to ${maxCount} at a time.`;
}

export function hasConfigError(config: GameConfig, lineup: StartingLineup): boolean {
  const hasTooManySubs =
    config.planMode === 'custom' &&
    getSubsPerRotationError(config.subsPerRotation, lineup) !== undefined;
  return hasTooManySubs || preventsRotations(config);
}
