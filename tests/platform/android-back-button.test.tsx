import { screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { useGameStore } from '@/game';
import {
  enterText,
  launchApp,
  pressAndroidBackButton,
  pressButton,
  relaunchApp,
} from '@tests/support/app-driver';
import { createRunningGame } from '@tests/support/game-builders';
import { getClock, launchGame } from '@tests/support/game-driver';

test('closes a sheet and stays on its screen', async () => {
  await launchGame(createRunningGame);
  await pressButton('Game menu');

  await pressAndroidBackButton();

  expect(getClock()).toBeOnTheScreen();
});

test('closes a sheet that is already open at launch', async () => {
  await launchGame(createRunningGame);
  await relaunchApp({ afterSec: 960 });
  expect(screen.getByRole('heading', { name: 'Did these subs happen?' })).toBeOnTheScreen();

  await pressAndroidBackButton();

  expect(getClock()).toBeOnTheScreen();
});

test('leaves the screen once its sheet is closed', async () => {
  await launchGame(createRunningGame);
  await pressButton('Game menu');
  await pressAndroidBackButton();

  await pressAndroidBackButton();

  expect(screen.getByRole('button', { name: 'Settings' })).toBeOnTheScreen();
});

test('keeps the clock running after leaving the game', async () => {
  await launchGame(createRunningGame);

  await pressAndroidBackButton();

  expect(useGameStore.getState().game.state).toBe('running');
});

describe('on a form with typed text', () => {
  beforeEach(async () => {
    await launchApp();
    await pressButton('Create your first team');
    await enterText('Team name', 'Harbour Hawks');
    await pressAndroidBackButton();
  });

  test('asks before discarding it', () => {
    expect(screen.getByRole('button', { name: 'Discard' })).toBeOnTheScreen();
  });

  test('returns to the text on a second press', async () => {
    await pressAndroidBackButton();

    expect(screen.getByLabelText('Team name')).toHaveDisplayValue('Harbour Hawks');
  });
});

test('leaves the app from Teams', async () => {
  jest.spyOn(BackHandler, 'exitApp');
  await launchApp();

  await pressAndroidBackButton();

  expect(BackHandler.exitApp).toHaveBeenCalledTimes(1);
});
