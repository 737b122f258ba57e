import { completeRotation, skipRotation, startFastForward } from '@/game-state';
import { MS_PER_SEC } from '@/lib';
import {
  createFinishedGame,
  createFullTimeGame,
  createHalfTimeGame,
  createPausedGame,
  createPlayer,
  createReadyGame,
  createRunningGame,
  getMsAfter,
  NOW_MS,
} from '@tests/support/game-builders';

import { getScheduledAlerts } from '../scheduled-alerts';

const EVERY_MINUTE = { planMode: 'custom', periodSec: 60, subsPerRotation: 1 };

function getAlerts(game, nowMs = NOW_MS) {
  return getScheduledAlerts(game, { sound: true, haptics: true }, nowMs);
}

/** Returns [seconds after NOW_MS, title] for each alert. */
function getTimeline(game) {
  return getAlerts(game).map(({ atEpochMs, content }) => [
    (atEpochMs - NOW_MS) / MS_PER_SEC,
    content.title,
  ]);
}

function getBody(game, alertId) {
  return getAlerts(game).find(({ id }) => id === alertId).content.body;
}

test('schedules every rotation of the period, the period end and the break end', () => {
  expect(getTimeline(createRunningGame())).toEqual([
    [270, 'Prepare subs · 5:00'],
    [570, 'Prepare subs · 10:00'],
    [870, 'Prepare subs · 15:00'],
    [1170, 'Prepare subs · Half time'],
    [1200, 'Half time'],
    [1500, 'Break over'],
  ]);
});

test('ends the last period with full time and no break', () => {
  const game = createRunningGame({ elapsedSec: 2000, followsPlan: true });

  expect(getTimeline(game)).toEqual([
    [70, 'Prepare subs · 35:00'],
    [400, 'Full time'],
  ]);
});

test('omits a warning whose time has been reached', () => {
  expect(getTimeline(createRunningGame({ elapsedSec: 270 }))[0]).toEqual([
    300,
    'Prepare subs · 10:00',
  ]);
});

test('omits a skipped rotation', () => {
  const game = skipRotation(createRunningGame(), NOW_MS);

  expect(getAlerts(game).map(({ id }) => id)).not.toContain('rotation-1');
});

test.each([
  ['before kick-off', () => createReadyGame()],
  ['while paused', () => createPausedGame({ elapsedSec: 60 })],
  ['in a rehearsal', () => startFastForward(createReadyGame(), NOW_MS)],
  ['in a fast-forward', () => startFastForward(createPausedGame({ elapsedSec: 60 }), NOW_MS)],
  ['at full time', () => createFullTimeGame()],
  ['after the game', () => createFinishedGame()],
])('schedules nothing %s', (_, createGame) => {
  expect(getAlerts(createGame())).toEqual([]);
});

test('passes the sound and vibration settings', () => {
  const [alert] = getScheduledAlerts(createRunningGame(), { sound: false, haptics: true }, NOW_MS);

  expect(alert).toMatchObject({ sound: false, content: { vibration: true } });
});

test('keeps the earliest 59 rotations, the period end and the break end', () => {
  const timeline = getTimeline(createRunningGame({ ...EVERY_MINUTE, lengthSec: 14_400 }));

  expect(timeline.slice(58)).toEqual([
    [3510, 'Prepare subs · 59:00'],
    [7200, 'Half time'],
    [7500, 'Break over'],
  ]);
});

describe('break', () => {
  test('schedules only its end', () => {
    expect(getTimeline(createHalfTimeGame())).toEqual([[300, 'Break over']]);
  });

  test('schedules nothing once it has run out', () => {
    expect(getAlerts(createHalfTimeGame(), getMsAfter(300))).toEqual([]);
  });

  test('has no end alert if breakSec is 0', () => {
    expect(getTimeline(createRunningGame({ breakSec: 0 })).at(-1)).toEqual([1200, 'Half time']);
  });
});

describe('warnLeadSec', () => {
  test('0 alerts at the due time, and once at the break', () => {
    const game = createRunningGame({ warnLeadSec: 0, elapsedSec: 800, followsPlan: true });

    expect(getTimeline(game)).toEqual([
      [100, 'Subs now · 15:00'],
      [400, 'Half time'],
      [700, 'Break over'],
    ]);
  });

  test('longer than the interval warns 10 s after the previous rotation is due', () => {
    const game = createRunningGame({ ...EVERY_MINUTE, warnLeadSec: 120 });

    expect(getTimeline(game).slice(0, 2)).toEqual([
      [70, 'Prepare subs · 2:00'],
      [130, 'Prepare subs · 3:00'],
    ]);
  });

  test('longer than the interval warns 10 s after an early tick-off', () => {
    const game = createRunningGame({ ...EVERY_MINUTE, warnLeadSec: 120, elapsedSec: 40 });

    expect(getTimeline(completeRotation(game, NOW_MS))[0]).toEqual([10, 'Prepare subs · 2:00']);
  });
});

describe('text', () => {
  test('a warning says who replaces whom', () => {
    expect(getBody(createRunningGame(), 'rotation-1')).toBe(
      'Kai on for Ava. Isla on for Noah. Finn on for Mia.',
    );
  });

  test('players with the same name get their shirt numbers', () => {
    const players = [
      createPlayer('Sam', { id: 'a', number: 4, position: 'field' }),
      createPlayer('Sam', { id: 'b', number: 9 }),
    ];
    const game = createRunningGame({ players, onFieldCount: 1 });

    expect(getBody(game, 'rotation-1')).toBe('Sam #9 on for Sam #4.');
  });

  test('the due time follows a clock that counts down', () => {
    const [alert] = getAlerts(createRunningGame({ countDown: true }));

    expect(alert.content.title).toBe('Prepare subs · 1st half 15:00');
  });

  test('the period end names the rotation at the break', () => {
    const game = createRunningGame({ playerCount: 2, onFieldCount: 1 });

    expect(getBody(game, 'period-end')).toBe('Noah on for Ava.');
  });

  test('the period end names the planned second-half keeper', () => {
    const game = createRunningGame({ hasKeeper: true, plannedKeeperId: 'leo' });

    expect(getBody(game, 'period-end')).toMatch(/^Leo in goal\./);
  });

  test('the period end says so if the break has no rotation', () => {
    expect(getBody(createRunningGame({ playerCount: 5 }), 'period-end')).toBe(
      'No subs at this break.',
    );
  });

  test('the break end names the next period', () => {
    expect(getBody(createRunningGame({ breaks: 'quarters' }), 'break-end')).toBe(
      'Q2 is next. Start the clock when play does.',
    );
  });
});
