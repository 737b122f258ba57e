import {
  adjustClock,
  backdateRotation,
  catchUpRotations,
  completeRotation,
  completeRotationOnTime,
  editRotation,
  endGame,
  endPeriod,
  endRehearsal,
  type Game,
  type GamePlayer,
  getGameLengthSec,
  getKeeperId,
  getLineup,
  getLineupBeforeRotation,
  getPlannedRotations,
  keepKeeper,
  markPlayerAvailable,
  markPlayerOut,
  pauseClock,
  replaceRotationPlayer,
  resetPlan,
  resolveGame,
  setAutoComplete,
  setClock,
  skipRotation,
  startClock,
  startFastForward,
  stopFastForward,
  substitutePlayer,
  swapKeeper,
  undoLastAction,
} from '@/game-state';

const UNKNOWN_PLAYER_ID = 'unknown';

/** Two integers from 0 to 99, from which an action derives its arguments for the current game. */
export type Choices = [number, number];

export type Transition = (game: Game, nowMs: number, choices: Choices) => Game;

function pickId(players: readonly GamePlayer[], choice: number): string {
  return players[choice % players.length]?.id ?? UNKNOWN_PLAYER_ID;
}

function pickGameSec(game: Game, choice: number): number {
  return Math.round((getGameLengthSec(game) * choice) / 100);
}

function editAnyRotation(game: Game, nowMs: number, [first, second]: Choices): Game {
  const rotations = getPlannedRotations(game);
  const rotation = rotations[first % rotations.length];
  if (!rotation) return game;

  const { field, bench } = getLineupBeforeRotation(game, rotation.id);
  const edit = {
    id: rotation.id,
    dueSec: rotation.dueSec + (second - 50) * 5,
    offIds: [pickId(field, second)],
    onIds: [pickId(bench, first)],
  };
  const result = editRotation(game, edit, nowMs);
  return result.ok ? result.game : game;
}

function replaceAnyRotationPlayer(game: Game, nowMs: number, [choice]: Choices): Game {
  const playerId = getPlannedRotations(game)[0]?.offIds[0] ?? UNKNOWN_PLAYER_ID;
  const replacementId = pickId(getLineup(game).field, choice);
  return replaceRotationPlayer(game, { playerId, replacementId }, nowMs);
}

function markAnyPlayerOut(game: Game, nowMs: number, [first, second]: Choices): Game {
  const playerId = pickId(game.players, first);
  const reason = second % 2 === 0 ? 'injured' : 'left';
  return markPlayerOut(
    game,
    { playerId, reason, newKeeperId: pickId(game.players, second) },
    nowMs,
  );
}

function substituteAnyPlayer(game: Game, nowMs: number, [first, second]: Choices): Game {
  const { field, bench } = getLineup(game);
  return substitutePlayer(
    game,
    { offId: pickId(field, first), onId: pickId(bench, second) },
    nowMs,
  );
}

function putInGoal(game: Game, incomingId: string, nowMs: number): Game {
  return swapKeeper(
    game,
    { outgoingId: getKeeperId(game) ?? UNKNOWN_PLAYER_ID, incomingId },
    nowMs,
  );
}

/** Every transition of the game, with its arguments derived from Choices. */
export const TRANSITIONS = {
  resolveGame,
  startClock,
  pauseClock,
  startFastForward,
  stopFastForward,
  endRehearsal,
  endPeriod,
  endGame,
  completeRotation,
  completeRotationOnTime,
  backdateRotation,
  skipRotation,
  undoLastAction,
  keepKeeper,
  resetPlan,
  editRotation: editAnyRotation,
  replaceRotationPlayer: replaceAnyRotationPlayer,
  markPlayerOut: markAnyPlayerOut,
  substitutePlayer: substituteAnyPlayer,
  rewindClock: (game, nowMs) => adjustClock(game, -10, nowMs),
  advanceClock: (game, nowMs) => adjustClock(game, 10, nowMs),
  setClock: (game, nowMs, [choice]) => setClock(game, pickGameSec(game, choice), nowMs),
  catchUpRotations: (game, nowMs, [choice]) => catchUpRotations(game, choice % 5, nowMs),
  toggleAutoComplete: (game, nowMs) => setAutoComplete(game, !game.autoComplete, nowMs),
  swapKeeper: (game, nowMs, [choice]) => putInGoal(game, pickId(game.players, choice), nowMs),
  swapPlannedKeeper: (game, nowMs) =>
    putInGoal(game, game.plannedKeeperId ?? UNKNOWN_PLAYER_ID, nowMs),
  markPlayerAvailable: (game, nowMs, [choice]) =>
    markPlayerAvailable(game, pickId(getLineup(game).unavailable, choice), nowMs),
} satisfies Record<string, Transition>;
