import * as fc from 'fast-check';

import { type Game, getNextRotation, resolveGame } from '@/game-state';
import { MS_PER_SEC } from '@/lib';

import {
  createPlayer,
  createPlayers,
  createReadyGame,
  type GameOptions,
  NOW_MS,
} from './game-builders';
import { type Choices, type Transition, TRANSITIONS } from './scenario-transitions';

/** Pass to fc.assert. PROPERTY_RUN_COUNT and PROPERTY_SEED override the quick, fixed default. */
export const PROPERTY_PARAMETERS = {
  numRuns: Number(process.env.PROPERTY_RUN_COUNT ?? 100),
  seed: Number(process.env.PROPERTY_SEED ?? 1),
};

type ActionType = keyof typeof TRANSITIONS;

type ScenarioAction = {
  /** The change of system time before the action, or a wait until the next row is due. */
  delay: number | 'untilDue';
  type: ActionType;
  choices: Choices;
};

type GameScenario = { options: GameOptions; actions: ScenarioAction[] };

/** before is the game resolved at nowMs, and game is the result of action. */
export type ScenarioStep = { before: Game; action: ScenarioAction; game: Game; nowMs: number };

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

const actionArbitrary: fc.Arbitrary<ScenarioAction> = fc.record({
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

function getDelayMs(game: Game, { delay }: ScenarioAction, nowMs: number): number {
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
