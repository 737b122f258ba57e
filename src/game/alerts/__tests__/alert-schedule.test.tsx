import { act, screen } from '@testing-library/react-native';

import { getOffsetsSec, openSettingsFromGame } from '@tests/support/alert-driver';
import {
  advanceTime,
  flushEffects,
  launchApp,
  pressButton,
  relaunchApp,
  setSwitch,
  suspendApp,
} from '@tests/support/app-driver';
import { createFakeServices } from '@tests/support/fake-services';
import {
  createHalfTimeGame,
  createPausedGame,
  createReadyGame,
  createRunningGame,
  FIRST_PAIRS_TEXT,
} from '@tests/support/game-builders';
import {
  chooseMenuItem,
  choosePlayerAction,
  getClock,
  launchGame,
} from '@tests/support/game-driver';

function getPendingOffsetsSec({ alertScheduler }) {
  return getOffsetsSec(alertScheduler.getPendingAlerts());
}

test('a whole half in the background delivers every warning at its second', async () => {
  const { alertScheduler } = await launchGame(createReadyGame);
  await pressButton('Start');

  await suspendApp(1500);

  const alerts = alertScheduler.getFiredAlerts();
  expect(getOffsetsSec(alerts)).toEqual([270, 570, 870, 1170, 1200, 1500]);
  expect(alerts).toMatchObject([
    { sound: true, title: 'Prepare subs · 5:00', body: FIRST_PAIRS_TEXT },
    { sound: true, title: 'Prepare subs · 10:00' },
    { sound: true, title: 'Prepare subs · 15:00' },
    { sound: true, title: 'Prepare subs · Half time' },
    { sound: true, title: 'Half time' },
    { sound: true, title: 'Break over' },
  ]);
});

test('pausing cancels every alert', async () => {
  const services = await launchGame(createRunningGame);

  await pressButton('Pause');

  expect(getPendingOffsetsSec(services)).toEqual([]);
});

test('resuming moves the alerts by the length of the pause', async () => {
  const services = await launchGame(createPausedGame);
  await advanceTime(7);

  await pressButton('Resume');

  expect(getPendingOffsetsSec(services)).toEqual([277, 577, 877, 1177, 1207, 1507]);
});

test('+10 s moves the alerts 10 s earlier', async () => {
  const services = await launchGame(createRunningGame);

  await pressButton('Forward 10 seconds');

  expect(getPendingOffsetsSec(services)).toEqual([260, 560, 860, 1160, 1190, 1490]);
});

test('an early tick-off cancels the alert of that rotation', async () => {
  const services = await launchGame(createRunningGame, { elapsedSec: 260 });

  await pressButton('Subs done');

  expect(getPendingOffsetsSec(services)).toEqual([310, 610, 910, 940, 1240]);
});

test('undoing a tick-off restores its alert', async () => {
  const services = await launchGame(createRunningGame, { elapsedSec: 260 });
  await pressButton('Subs done');

  await pressButton('Undo rotation 1');

  expect(getPendingOffsetsSec(services)).toEqual([10, 310, 610, 910, 940, 1240]);
});

test('starting the second half replaces the break-end alert', async () => {
  const services = await launchGame(createHalfTimeGame);
  await pressButton('Subs done');

  await pressButton('Start 2nd half');

  expect(getPendingOffsetsSec(services)).toEqual([270, 570, 870, 1200]);
});

test('ending the game leaves no alert', async () => {
  const services = await launchGame(createRunningGame, { elapsedSec: 60 });

  await chooseMenuItem('End game');
  await pressButton('End game');

  expect(getPendingOffsetsSec(services)).toEqual([]);
});

test.each([
  ['Sound', { sound: false, vibration: true }],
  ['Vibration', { sound: true, vibration: false }],
])('switching %s off changes the pending alerts', async (switchName, expected) => {
  const { alertScheduler } = await launchGame(createRunningGame);
  await openSettingsFromGame();

  await setSwitch(switchName, false);

  expect(alertScheduler.getPendingAlerts()).toMatchObject(Array(6).fill(expected));
});

test('a launch restores alerts that the system has lost', async () => {
  await launchGame(createRunningGame);

  const services = await relaunchApp({ afterSec: 280 });

  expect(getPendingOffsetsSec(services)).toEqual([570, 870, 1170, 1200, 1500]);
});

test('a launch cancels alerts that an earlier process left behind', async () => {
  const services = createFakeServices();
  await services.alertScheduler.schedule('rotation-9', Date.now() + 60_000, true, {});

  await launchApp({ services });

  expect(getPendingOffsetsSec(services)).toEqual([]);
});

test('tapping a notification opens the game', async () => {
  const { alertScheduler } = await launchGame(createRunningGame);
  await openSettingsFromGame();

  act(() => alertScheduler.emitTap());
  await flushEffects();

  expect(getClock()).toBeOnTheScreen();
});

describe('the next incoming player is injured after the warning', () => {
  let services;

  beforeEach(async () => {
    services = await launchGame(createRunningGame, { elapsedSec: 269 });
    await advanceTime(2);
    await choosePlayerAction('Kai', 'Injured');
  });

  test('the card names someone else', () => {
    expect(screen.getByTestId('rotation-card-warning')).toHaveTextContent(/Isla/);
    expect(screen.getByTestId('rotation-card-warning')).not.toHaveTextContent(/Kai/);
  });

  test('the warning repeats with the new names', () => {
    expect(services.audio.playedCues.map(({ speech }) => speech)).toEqual([
      `Prepare subs. ${FIRST_PAIRS_TEXT}`,
      expect.stringMatching(/^Prepare subs\. Isla on for/),
    ]);
  });

  test('no scheduled alert names the injured player', () => {
    const bodies = services.alertScheduler.getPendingAlerts().map(({ body }) => body);

    expect(bodies.join()).toMatch(/on for/);
    expect(bodies.join()).not.toMatch(/Kai/);
  });

  test('the alert that a rewind schedules again names someone else', async () => {
    await pressButton('Rewind 10 seconds');

    expect(services.alertScheduler.getPendingAlerts()[0]).toMatchObject({
      title: 'Prepare subs · 5:00',
      body: expect.stringMatching(/^Isla on for/),
    });
  });
});
