import {
  createFinishedGame,
  createHalfTimeGame,
  createPausedGame,
  createReadyGame,
  createRunningGame,
  getMsAfter,
  NOW_MS,
} from '@tests/support/game-builders';

import {
  catchUpRotations,
  endGame,
  type Game,
  type GameSummary,
  getGameSummary,
  markPlayerAvailable,
  setAutoComplete,
  startClock,
} from '..';
import { markInjured, putInGoal } from './test-utils';

/** Plays the rest of a game with halves as planned. */
function summarizeAtFullTime(game: Game) {
  const running = startClock(setAutoComplete(game, true, NOW_MS), NOW_MS);
  return getGameSummary(endGame(startClock(running, getMsAfter(3600)), getMsAfter(7200)));
}

function findPlayer(summary: GameSummary, playerId: string) {
  return summary.players.find(({ id }) => id === playerId);
}

describe('a game played as planned', () => {
  const summary = getGameSummary(createFinishedGame({ hasKeeper: true, unavailableCount: 1 }));

  test('has the figures of the headline', () => {
    expect(summary).toMatchObject({
      teamName: 'Harbour Hawks',
      startedAt: '2027-01-09T09:20:00.000Z',
      lengthSec: 2400,
      periodEndTimesSec: [1200, 2400],
      endedEarly: false,
      targetSec: 1500,
      spreadSec: 0,
      doneRotationCount: 7,
      rotationCount: 7,
    });
  });

  test('has no deviation for a rotating player', () => {
    expect(findPlayer(summary, 'ava')).toMatchObject({ playedSec: 1500, targetSec: 1500 });
  });

  test('lists the keeper apart, with no deviation', () => {
    expect(findPlayer(summary, 'sam')).toMatchObject({
      isKeeper: true,
      playedSec: 2400,
      targetSec: 2400,
    });
  });

  test('omits a player who never arrived', () => {
    expect(findPlayer(summary, 'ruby')).toBeUndefined();
  });
});

describe('a game with no rotation ticked off', () => {
  test('reports the real spread', () => {
    const summary = getGameSummary(createFinishedGame({ followsPlan: false }));

    expect(summary).toMatchObject({ spreadSec: 2400, doneRotationCount: 0, rotationCount: 7 });
  });

  test('keeps the equal target although a recalculation clamped it', () => {
    const game = catchUpRotations(createRunningGame({ elapsedSec: 2300 }), 0, NOW_MS);

    expect(findPlayer(summarizeAtFullTime(game), 'kai')?.targetSec).toBe(1500);
  });
});

describe('a game ended at 16:00', () => {
  const summary = getGameSummary(createFinishedGame({ elapsedSec: 960 }));

  test('is marked as ended early, in its first period', () => {
    expect(summary).toMatchObject({ endedEarly: true, lengthSec: 960, periodEndTimesSec: [960] });
  });

  test('has targets over the time played', () => {
    expect(summary.targetSec).toBe(600);
  });

  test('counts only the rotations that fell due', () => {
    expect(summary).toMatchObject({ doneRotationCount: 3, rotationCount: 3 });
  });
});

describe('a game with an injury at 4:00', () => {
  const summary = summarizeAtFullTime(markInjured(createPausedGame({ elapsedSec: 240 }), 'ava'));

  test('gives the injured player a target for those four minutes only', () => {
    expect(findPlayer(summary, 'ava')).toMatchObject({
      outReason: 'injured',
      playedSec: 240,
      targetSec: 150,
    });
  });

  test('shares the rest among the others', () => {
    expect(findPlayer(summary, 'noah')?.targetSec).toBe(1680);
  });

  test('leaves the injured player out of the spread', () => {
    expect(summary.spreadSec).toBeLessThanOrEqual(60);
  });
});

describe('getGameSummary', () => {
  test('gives a late arrival a target for the time that was left', () => {
    const paused = createPausedGame({ elapsedSec: 240, unavailableCount: 1 });

    const summary = summarizeAtFullTime(markPlayerAvailable(paused, 'ruby', NOW_MS));

    expect(findPlayer(summary, 'ruby')).toMatchObject({ arrivedLate: true, targetSec: 1200 });
  });

  test('does not call an arrival before kick-off late', () => {
    const game = markPlayerAvailable(createReadyGame({ unavailableCount: 1 }), 'ruby', NOW_MS);

    expect(findPlayer(summarizeAtFullTime(game), 'ruby')?.arrivedLate).toBe(false);
  });

  test('lists only whoever finishes in goal apart after an unplanned swap', () => {
    const summary = summarizeAtFullTime(putInGoal(createHalfTimeGame({ hasKeeper: true }), 'ava'));

    expect(summary.players.filter(({ isKeeper }) => isKeeper)).toMatchObject([{ id: 'ava' }]);
  });

  test('lists nobody apart after a planned swap', () => {
    const summary = getGameSummary(createFinishedGame({ hasKeeper: true, plannedKeeperId: 'ava' }));

    expect(summary.players.filter(({ isKeeper }) => isKeeper)).toEqual([]);
  });

  test('treats a game ended 60 s before its scheduled length as full time', () => {
    expect(getGameSummary(createFinishedGame({ elapsedSec: 2340 })).endedEarly).toBe(false);
  });

  test('throws before kick-off', () => {
    expect(() => getGameSummary(createReadyGame())).toThrow(
      'game.startedAt must be set, received a game in state ready',
    );
  });
});
