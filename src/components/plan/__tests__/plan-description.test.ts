import * as fc from 'fast-check';

import { editRotation, markPlayerAvailable, markPlayerOut } from '@/game-state';
import {
  gameScenarioArbitrary,
  PROPERTY_PARAMETERS,
  runScenario,
} from '@tests/support/game-arbitraries';
import {
  createPausedGame,
  createPlayer,
  createPlayers,
  createReadyGame,
  NOW_MS,
} from '@tests/support/game-builders';
import { NETBALL_OPTIONS } from '@tests/support/history-builders';

import { getBalanceNotice } from '../balance-notice';
import { describePlan } from '../plan-description';

/** Ava plays until dueSec, and Noah plays the rest of the 40 minutes. */
function createTwoPlayerGame(dueSec) {
  const game = createReadyGame({ playerCount: 2, onFieldCount: 1, breaks: 'none' });
  return { ...game, rotations: [{ ...game.rotations[0], dueSec, manual: true }] };
}

function getNotice(game) {
  return getBalanceNotice(game, describePlan(game));
}

test.each([
  [{}, '3 subs every 5:00'],
  [{ playerCount: 10, onFieldCount: 9, lengthSec: 3600 }, '1 sub every 6:00'],
  [{ playerCount: 10 }, '5 subs at half time'],
  [{ playerCount: 10, breaks: 'none' }, '1 rotation of 5 subs'],
  [NETBALL_OPTIONS, '3 subs at each break'],
  [{ planMode: 'fewestRotations' }, '4 rotations'],
  [{ planMode: 'breaksOnly', breaks: 'none' }, 'No rotations'],
  [{ playerCount: 5 }, 'No bench players'],
])('formats the schedule of %j as "%s"', (options, expectedText) => {
  expect(describePlan(createReadyGame(options)).scheduleText).toBe(expectedText);
});

test.each([
  [1200, 'identical', 'Everyone plays 20:00'],
  [1201, 'even', 'Players get 19:59 to 20:01'],
  [1230, 'even', 'Players get 19:30 to 20:30'],
  [1231, 'uneven', '1 plays 20:31 and 1 plays 19:29'],
])('a swap of two players at %i s is %s: "%s"', (dueSec, fairness, resultText) => {
  expect(describePlan(createTwoPlayerGame(dueSec))).toMatchObject({ fairness, resultText });
});

test('a non-rotating keeper is outside the range', () => {
  expect(describePlan(createReadyGame({ hasKeeper: true })).maxSec).toBe(1500);
});

describe('with a non-rotating player on the bench', () => {
  const players = [...createPlayers(), createPlayer('Gus', { nonRotating: true })];

  test('the result does not say "Everyone"', () => {
    const { resultText } = describePlan(createReadyGame({ players }));

    expect(resultText).toBe('Rotating players get 25:00');
  });

  test('the notice names that player', () => {
    expect(getNotice(createReadyGame({ players })).title).toBe('Gus isn’t in the plan');
  });
});

test('the result does not say "Everyone" after an injury', () => {
  const game = createPausedGame({ playerCount: 5, elapsedSec: 600 });

  const { resultText } = describePlan(
    markPlayerOut(game, { playerId: 'ava', reason: 'injured' }, NOW_MS),
  );

  expect(resultText).toBe('Remaining players get 40:00');
});

test('keepers whose half in goal exceeds the equal share are given as the cause', () => {
  const game = createReadyGame({
    playerCount: 11,
    onFieldCount: 5,
    hasKeeper: true,
    plannedKeeperId: 'finn',
  });

  expect(getNotice(game)).toMatchObject({
    title: 'Time in goal is more than an equal share',
    message: 'Ava, Noah, Mia, Leo, Zoe, Kai and 4 others get 4:00 less.',
  });
});

test('a spread of 60 s has no notice', () => {
  expect(getNotice(createTwoPlayerGame(1230))).toBeUndefined();
});

test('a larger spread is flagged with who is short and by how much', () => {
  expect(getNotice(createTwoPlayerGame(1260))).toEqual({
    tone: 'warning',
    title: 'Uneven by 2:00',
    message: 'Noah gets 2:00 less.',
  });
});

test('breaks only is the fairest split and names the two who play less', () => {
  expect(getNotice(createReadyGame(NETBALL_OPTIONS))).toEqual({
    tone: 'info',
    title: 'The fairest split with subs at breaks',
    message: expect.stringMatching(/^\w+ and \w+ get 10:00 less\.$/),
  });
});

test('breaks only states both shares', () => {
  const { resultText } = describePlan(createReadyGame(NETBALL_OPTIONS));

  expect(resultText).toBe('8 play 30:00 and 2 play 20:00');
});

test('an edited breaks-only plan is no longer called the fairest split', () => {
  const game = createReadyGame(NETBALL_OPTIONS);

  const result = editRotation(game, { ...game.rotations[2], dueSec: 2300 }, NOW_MS);

  expect(describePlan(result.game).fairness).toBe('uneven');
});

test('a late arrival with an equal share of the rest is proportional, not equal', () => {
  const game = createPausedGame({ elapsedSec: 600, playerCount: 5, unavailableCount: 1 });

  const { fairness } = describePlan(markPlayerAvailable(game, 'kai', NOW_MS));

  expect(fairness).toBe('proportional');
});

test('projected times more than 60 s apart are explained after any sequence of actions', () => {
  const property = fc.property(gameScenarioArbitrary, (scenario) => {
    const unexplainedSteps = runScenario(scenario).filter(({ game, nowMs }) => {
      const description = describePlan(game, nowMs);
      const rangeSec = description.maxSec - description.minSec;
      return rangeSec > 60 && !getBalanceNotice(game, description)?.message;
    });

    expect(unexplainedSteps.length).toBe(0);
  });

  fc.assert(property, PROPERTY_PARAMETERS);
});
