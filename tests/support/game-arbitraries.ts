import * as fc from 'fast-check';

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
  getNextRotation,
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
import { MS_PER_SEC } from '@/lib';

import {
  createPlayer,
  createPlayers,
  createReadyGame,
  type GameOptions,
  NOW_MS,
} from './game-builders';

/** Pass to fc.assert. PROPERTY_RUN_COUNT and PROPERTY_SEED override the quick, fixed default. */
export const PROPERTY_PARAMETERS = {
  numRuns: Number(process.env.PROPERTY_RUN_COUNT ?? 100),
  seed: Number(process.env.PROPERTY_SEED ?? 1),
};

/** Two integers from 0 to 99, from which an action derives its arguments for the current game. */
type Choices = [number, number];

type Transition = (game: Game, nowMs: number, choices: Choices) => Game;

function pickId(players: readonly GamePlayer[], choice: number): string {
  return players[choice % players.length]?.id ?? 'nobody';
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
  const playerId = getPlannedRotations(game)[0]?.offIds[0] ?? 'nobody';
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
  return swapKeeper(game, { outgoingId: getKeeperId(game) ?? 'nobody', incomingId }, nowMs);
}

const TRANSITIONS = {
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
  swapPlannedKeeper: (game, nowMs) => putInGoal(game, game.plannedKeeperId ?? 'nobody', nowMs),
  markPlayerAvailable: (game, nowMs, [choice]) =>
    markPlayerAvailable(game, pickId(getLineup(game).unavailable, choice), nowMs),
} satisfies Record<string, Transition>;

type ActionType = keyof typeof TRANSITIONS;

export type GameAction = {
  /** The change of system time before the action, or a wait until the next row is due. */
  delay: number | 'untilDue';
  type: ActionType;
  choices: Choices;
};

type GameScenario = { options: GameOptions; actions: GameAction[] };

/** before is the game resolved at nowMs, and game is the result of action. */
export type ScenarioStep = { before: Game; action: GameAction; game: Game; nowMs: number };

/** The default weight is 5. Nothing applies after endGame, and few actions while paused. */
const ACTION_WEIGHTS: Partial<Record<ActionType, number>> = {
  endGame: 1,
  toggleAutoComplete: 2,
  backdateRotation: 10,
  catchUpRotations: 15,
  startClock: 20,
  completeRotation: 15,
  undoLastAction: 15,
};

const choiceArbitrary = fc.nat({ max: 99 });

const delayArbitrary = fc.oneof(
  { weight: 6, arbitrary: fc.constant(0) },
  { weight: 6, arbitrary: fc.nat({ max: 70 * MS_PER_SEC }) },
  { weight: 3, arbitrary: fc.nat({ max: 900 * MS_PER_SEC }) },
  { weight: 4, arbitrary: fc.constant('untilDue' as const) },
  { weight: 1, arbitrary: fc.integer({ min: -3600 * MS_PER_SEC, max: 0 }) },
);

const actionArbitrary: fc.Arbitrary<GameAction> = fc.record({
  delay: delayArbitrary,
  type: fc.oneof(
    ...(Object.keys(TRANSITIONS) as ActionType[]).map((type) => ({
      weight: ACTION_WEIGHTS[type] ?? 5,
      arbitrary: fc.constant(type),
    })),
  ),
  choices: fc.tuple(choiceArbitrary, choiceArbitrary),
});

const optionsArbitrary: fc.Arbitrary<GameOptions> = fc
  .record({
    lengthSec: fc.oneof(fc.constantFrom(1200, 2400, 3000), fc.integer({ min: 60, max: 3600 })),
    countDown: fc.boolean(),
    breaks: fc.constantFrom('half', 'quarters', 'none'),
    onFieldCount: fc.integer({ min: 1, max: 7 }),
    planMode: fc.constantFrom('equal', 'custom', 'fewestRotations', 'breaksOnly'),
    periodSec: fc.constantFrom(300, 30, 125),
    subsPerRotation: fc.integer({ min: 1, max: 4 }),
    warnLeadSec: fc.constantFrom(30, 0, 120),
    countsGoalTime: fc.boolean(),
    playerCount: fc.integer({ min: 2, max: 11 }),
    unavailableCount: fc.nat({ max: 2 }),
    hasKeeper: fc.constantFrom(false, true, true),
    secondKeeperPosition: fc.option(fc.constantFrom('bench', 'field', 'unavailable'), { freq: 2 }),
    plannedKeeperId: fc.constantFrom(undefined, 'ava', 'kai', 'max'),
    autoComplete: fc.constantFrom(false, false, true),
  })
  .map(({ secondKeeperPosition: position, ...options }) => {
    if (position === null) return options;
    const secondKeeper = createPlayer('Max', { nonRotating: true, position });
    const players = [...createPlayers(options), secondKeeper];
    const onFieldCount = players.filter((player) => player.position === 'field').length;
    return { ...options, onFieldCount, players };
  });

/** A random game and a random sequence of all transitions, with time passing in between. */
export const gameScenarioArbitrary: fc.Arbitrary<GameScenario> = fc.record({
  options: optionsArbitrary,
  actions: fc.array(actionArbitrary, { maxLength: 50, size: 'max' }),
});

function getDelayMs(game: Game, { delay }: GameAction, nowMs: number): number {
  if (delay !== 'untilDue') return delay;
  return Math.max(0, getNextRotation(game, nowMs)?.dueInSec ?? 0) * MS_PER_SEC;
}

export function runScenario({ options, actions }: GameScenario): ScenarioStep[] {
  let game = createReadyGame(options);
  let nowMs = NOW_MS;
  return actions.map((action) => {
    nowMs += getDelayMs(game, action, nowMs);
    const before = resolveGame(game, nowMs);
    const transition: Transition = TRANSITIONS[action.type];
    game = transition(before, nowMs, action.choices);
    return { before, action, game, nowMs };
  });
}
