import { act, screen } from '@testing-library/react-native';

import { launchWithPermission } from '@tests/support/alert-driver';
import { advanceTime, pressButton, relaunchApp, suspendApp } from '@tests/support/app-driver';
import { createReadyGame, createRunningGame } from '@tests/support/game-builders';
import { getClock, getToast } from '@tests/support/game-driver';

import { setActiveGame } from '../../game-store';

const EXPLANATION = 'Allow notifications to get sub warnings while your phone is locked.';
const HINT_TITLE = 'Notifications are off';

function launchFirstGame(promptResult = 'granted') {
  return launchWithPermission({ permission: 'requestable', promptResult }, createReadyGame());
}

async function kickOff() {
  await pressButton('Start');
  await advanceTime(1);
}

async function startSecondGame() {
  act(() => setActiveGame(createRunningGame({ id: 'game-2', nowMs: Date.now() })));
  await advanceTime(1);
}

describe('before kick-off', () => {
  test('the prompt is explained but not shown', async () => {
    const { alertScheduler } = await launchFirstGame();
    await advanceTime(1);

    expect(screen.getByText(EXPLANATION)).toBeOnTheScreen();
    expect(alertScheduler.getPromptCount()).toBe(0);
  });

  test('a rehearsal does not prompt', async () => {
    const { alertScheduler } = await launchFirstGame();

    await pressButton('Rehearse ×10');
    await advanceTime(1);

    expect(alertScheduler.getPromptCount()).toBe(0);
  });

  test('allowing notifications removes the explanation', async () => {
    await launchFirstGame();

    await pressButton('Allow notifications');

    expect(screen.queryByText(EXPLANATION)).toBeNull();
  });
});

describe('the first kick-off', () => {
  test('prompts with one sentence of explanation', async () => {
    const { alertScheduler } = await launchFirstGame();

    await kickOff();

    expect(alertScheduler.getPromptCount()).toBe(1);
    expect(getToast()).toHaveTextContent(EXPLANATION, { exact: false });
  });

  test('runs the clock while the prompt is unanswered', async () => {
    const { alertScheduler } = await launchFirstGame();
    jest.spyOn(alertScheduler, 'requestPermission').mockReturnValue(new Promise(() => {}));

    await pressButton('Start');
    await advanceTime(5);

    expect(getClock()).toHaveAccessibleName('Game clock 0:05');
  });

  test('schedules the alerts once permission is granted', async () => {
    const { alertScheduler } = await launchFirstGame();

    await kickOff();

    expect(alertScheduler.getPendingAlerts()).toHaveLength(6);
  });
});

describe('a refused prompt that the system would show again', () => {
  let services;

  beforeEach(async () => {
    services = await launchFirstGame('requestable');
  });

  test('is not repeated at kick-off', async () => {
    await pressButton('Allow notifications');

    await kickOff();

    expect(services.alertScheduler.getPromptCount()).toBe(1);
  });

  test('is not repeated after a relaunch during the game', async () => {
    await kickOff();

    await relaunchApp({ services });
    await advanceTime(1);

    expect(services.alertScheduler.getPromptCount()).toBe(1);
  });

  test('is not repeated in the next game', async () => {
    await kickOff();

    await startSecondGame();

    expect(services.alertScheduler.getPromptCount()).toBe(1);
  });
});

describe('after a denial', () => {
  let services;

  beforeEach(async () => {
    services = await launchFirstGame('denied');
    await kickOff();
  });

  test('the hint is shown', () => {
    expect(screen.getByText(HINT_TITLE)).toBeOnTheScreen();
  });

  test('only in-app audio warns', async () => {
    await advanceTime(269);

    expect(services.audio.playedCues).toHaveLength(1);
    expect(services.alertScheduler.getPendingAlerts()).toEqual([]);
  });

  test('the hint opens the system settings', async () => {
    const openSystemSettings = jest.spyOn(services.alertScheduler, 'openSystemSettings');

    await pressButton('Turn on notifications');

    expect(openSystemSettings).toHaveBeenCalledTimes(1);
  });

  test('a dismissed hint stays hidden after a relaunch', async () => {
    await pressButton('Got it');

    await relaunchApp({ services });

    expect(screen.queryByText(HINT_TITLE)).toBeNull();
  });

  test('the next game does not show the hint', async () => {
    await startSecondGame();

    expect(screen.queryByText(HINT_TITLE)).toBeNull();
  });

  test('a grant in the system settings replaces the hint with scheduled alerts', async () => {
    services.alertScheduler.setPermission('granted');

    await suspendApp(10);

    expect(screen.queryByText(HINT_TITLE)).toBeNull();
    expect(services.alertScheduler.getPendingAlerts()).toHaveLength(6);
  });
});
