import type { GameConfig } from '@/game-state';

import { findKeeperToBench, getKeeper } from './keepers';
import { isRotating, listAvailablePlayers, type DraftPlayer, type StartingLineup } from './lineup';

export const MAX_AVAILABLE_PLAYER_COUNT = 60;

/** No plan can be built. */
export type LineupError =
  | { type: 'tooManyPlayers'; excessCount: number }
  | { type: 'nobodyAvailable' }
  | { type: 'fieldNotFull'; vacancyCount: number }
  | { type: 'noRotatingFieldPlayer' };

/** A plan can be built, but may not be what the user expects. */
export type LineupWarning =
  | { type: 'nonRotatingOnBench'; player: DraftPlayer }
  | { type: 'plannedKeeperOnField'; player: DraftPlayer }
  | { type: 'playingShort'; missingCount: number }
  | { type: 'keeperUnavailable'; player: DraftPlayer };

export function findLineupError(lineup: StartingLineup): LineupError | undefined {
  const availableCount = listAvailablePlayers(lineup).length;
  if (availableCount === 0) return { type: 'nobodyAvailable' };
  if (availableCount > MAX_AVAILABLE_PLAYER_COUNT) {
    return { type: 'tooManyPlayers', excessCount: availableCount - MAX_AVAILABLE_PLAYER_COUNT };
  }

  const vacancyCount = Math.min(
    lineup.onFieldCount - lineup.field.length,
    lineup.bench.filter(isRotating).length,
  );
  if (vacancyCount > 0) return { type: 'fieldNotFull', vacancyCount };
  return lineup.field.some(isRotating) ? undefined : { type: 'noRotatingFieldPlayer' };
}

export function findLineupWarning(
  lineup: StartingLineup,
  config: GameConfig,
): LineupWarning | undefined {
  const benchedKeeper = lineup.bench.find((player) => player.nonRotating);
  if (benchedKeeper) return { type: 'nonRotatingOnBench', player: benchedKeeper };

  const plannedKeeper = findKeeperToBench(lineup, config);
  if (plannedKeeper) return { type: 'plannedKeeperOnField', player: plannedKeeper };

  const missingCount = lineup.onFieldCount - lineup.field.length;
  if (missingCount > 0) return { type: 'playingShort', missingCount };

  const absentKeeper = lineup.unavailable.find((player) => player.nonRotating);
  if (!absentKeeper || getKeeper(lineup)) return undefined;
  return { type: 'keeperUnavailable', player: absentKeeper };
}
