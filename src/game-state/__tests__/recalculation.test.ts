import {
  createHalfTimeGame,
  createRunningGame,
  getMsAfter,
  NOW_MS,
} from '@tests/support/game-builders';

import {
  completeRotation,
  endPeriod,
  formatGameTime,
  type Game,
  getPlanBalance,
  getPlannedRotations,
  markPlayerAvailable,
  skipRotation,
  substitutePlayer,
} from '..';
import { getPlannedDueTimesSec, getPlannedPlayerIds, getRotation, markInjured } from './test-utils';

function formatPlannedTimes(game: Game) {
  return getPlannedDueTimesSec(game).map((dueSec) => formatGameTime(game, dueSec));
}

test('an injury at 9:00 and an arrival at 11:00 leave an even plan', () => {
  const running = createRunningGame({ elapsedSec: 540, followsPlan: true, unavailableCount: 1 });

  const game = markPlayerAvailable(markInjured(running, 'ava'), 'ruby', getMsAfter(120));

  expect(getPlanBalance(game, getMsAfter(120)).isEven).toBe(true);
});

describe('custom mode', () => {
  const CUSTOM = { planMode: 'custom', periodSec: 600, subsPerRotation: 2 } as const;

  test('keeps a row that is due 45 s after an injury', () => {
    const game = markInjured(createRunningGame({ ...CUSTOM, elapsedSec: 555 }), 'ava');

    expect(getPlannedDueTimesSec(game)).toEqual([600, 1200, 1800]);
  });

  test('drops a row that is due 45 s after a late tick-off', () => {
    const game = completeRotation(
      createRunningGame({ ...CUSTOM, breaks: 'none', elapsedSec: 1155 }),
      NOW_MS,
    );

    expect(getPlannedDueTimesSec(game)).toEqual([1800]);
  });

  test('keeps an announced row that is due 55 s after an on-time tick-off', () => {
    const running = createRunningGame({ ...CUSTOM, periodSec: 60, elapsedSec: 65 });

    const game = markInjured(completeRotation(running, NOW_MS), 'zoe', getMsAfter(40));

    expect(getPlannedDueTimesSec(game)[0]).toBe(120);
  });
});

describe('an unplanned sub 10 s before a rotation', () => {
  test('is not reversed by that rotation', () => {
    const running = createRunningGame({ elapsedSec: 290 });

    const game = substitutePlayer(running, { offId: 'ava', onId: 'kai' }, NOW_MS);

    expect(getRotation(game, 0)).toMatchObject({ dueSec: 300, onIds: ['isla', 'finn'] });
  });

  test('replaces that rotation if nobody else is on the bench', () => {
    const running = createRunningGame({ playerCount: 6, elapsedSec: 390 });

    const game = substitutePlayer(running, { offId: 'mia', onId: 'kai' }, NOW_MS);

    expect(getPlannedDueTimesSec(game)).not.toContain(400);
  });
});

test('a player who comes off 20 s before half time can return at half time', () => {
  const options = { planMode: 'breaksOnly', playerCount: 6, elapsedSec: 900 } as const;
  const kaiOn = substitutePlayer(createRunningGame(options), { offId: 'ava', onId: 'kai' }, NOW_MS);

  const kaiOff = substitutePlayer(kaiOn, { offId: 'kai', onId: 'ava' }, getMsAfter(280));

  expect(getPlannedRotations(kaiOff)).toMatchObject([{ dueSec: 1200, onIds: ['kai'] }]);
});

describe('a half that ends 5 s early', () => {
  const running = createRunningGame({ elapsedSec: 1195, followsPlan: true });

  test('leaves the clock times of the second half unchanged', () => {
    expect(formatPlannedTimes(endPeriod(running, NOW_MS))).toEqual([
      '19:55',
      '25:00',
      '30:00',
      '35:00',
    ]);
  });

  test('leaves the pairs of a plan with two keepers unchanged', () => {
    const game = createRunningGame({
      elapsedSec: 1195,
      followsPlan: true,
      hasKeeper: true,
      plannedKeeperId: 'ava',
    });

    expect(getPlannedPlayerIds(endPeriod(game, NOW_MS))).toEqual(getPlannedPlayerIds(game));
  });
});

test('a half that ends 2 min early is evened out', () => {
  const game = endPeriod(createRunningGame({ elapsedSec: 1080, followsPlan: true }), NOW_MS);

  expect(getPlanBalance(game, NOW_MS).isEven).toBe(true);
});

test('an injury does not restore a half-time row that was skipped in advance', () => {
  const skipped = skipRotation(createRunningGame({ elapsedSec: 1180, followsPlan: true }), NOW_MS);

  expect(getPlannedDueTimesSec(markInjured(skipped, 'zoe', getMsAfter(5)))).not.toContain(1200);
});

describe('breaks only, after the half-time rotation is ticked off', () => {
  const options = { planMode: 'breaksOnly', playerCount: 10, onFieldCount: 7 } as const;
  const ticked = completeRotation(createHalfTimeGame({ ...options, unavailableCount: 1 }), NOW_MS);
  const arrived = markPlayerAvailable(ticked, 'aria', getMsAfter(60));

  test('a player who arrives goes on in the same break, in one further pair', () => {
    expect(getPlannedRotations(arrived)).toMatchObject([{ dueSec: 1200, onIds: ['aria'] }]);
  });

  test('that pair is not planned again after a skip', () => {
    expect(getPlannedRotations(skipRotation(arrived, getMsAfter(70)))).toEqual([]);
  });

  test('an injury adds no rotation', () => {
    expect(getPlannedRotations(markInjured(ticked, 'zoe', getMsAfter(60)))).toEqual([]);
  });
});

test('breaks only: an injury does not reverse a half-time row that was ticked off 15 s early', () => {
  const running = createRunningGame({ planMode: 'breaksOnly', elapsedSec: 1185 });

  const game = markInjured(completeRotation(running, NOW_MS), 'zoe', getMsAfter(60));

  expect(getPlannedRotations(game)).toEqual([]);
});
