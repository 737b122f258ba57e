import {
  completeRotation,
  getEpochMs,
  getPlannedRotations,
  pauseClock,
  skipRotation,
  type Game,
} from '@/game-state';

import { createRunningGame, type PlayedGameOptions } from './game-builders';

function getMsAfterNextDue(game: Game, delaySec: number): number {
  return getEpochMs(game, getPlannedRotations(game)[0].dueSec + delaySec);
}

/** Paused after three rotations: one done on time, one done 80 s late and one skipped. */
export function createGameWithClosedRotations(options: PlayedGameOptions = {}): Game {
  let game = createRunningGame({ breaks: 'none', ...options });
  game = completeRotation(game, getMsAfterNextDue(game, 0));
  game = completeRotation(game, getMsAfterNextDue(game, 80));
  const skipMs = getMsAfterNextDue(game, 0);
  return pauseClock(skipRotation(game, skipMs), skipMs);
}
