import { act, screen } from '@testing-library/react-native';
import { BackHandler, DeviceEventEmitter } from 'react-native';

import { useGameStore } from '@/game';
import {
  enterText,
  flushEffects,
  launchApp,
  pressButton,
  relaunchApp,
} from '@tests/support/app-driver';
import { createRunningGame } from '@tests/support/game-builders';
import { getClock, launchGame } from '@tests/support/game-driver';

async function pressBackButton() {
  act(() => DeviceEventEmitter.emit('hardwareBackPress'));
  await flushEffects();
}

test('closes a sheet and stays on its screen', async () => {
  await launchGame(createRunningGame);
  await pressButton('Game menu');

  await pressBackButton();

  expect(getClock()).toBeOnTheScreen();
});

test('closes a sheet that is already open at launch', async () => {
  await launchGame(createRunningGame);
  await relaunchApp({ afterSec: 960 });
  expect(screen.getByRole('heading', { name: 'Did these subs happen?' })).toBeOnTheScreen();

  await pressBackButton();

  expect(getClock()).toBeOnTheScreen();
});

test('leaves the screen once its sheet is closed', async () => {
  await launchGame(createRunningGame);
  await pressButton('Game menu');
  await pressBackButton();

  await pressBackButton();

  expect(screen.getByRole('button', { name: 'Settings' })).toBeOnTheScreen();
});

test('keeps the clock running after leaving the game', async () => {
  await launchGame(createRunningGame);

  await pressBackButton();

  expect(useGameStore.getState().game.state).toBe('running');
});

describe('on a form with typed text', () => {
  beforeEach(async () => {
    await launchApp();
    await pressButton('Create your first team');
    await enterText('Team name', 'Harbour Hawks');
    await pressBackButton();
  });

  test('asks before discarding it', () => {
    expect(screen.getByRole('button', { name: 'Discard' })).toBeOnTheScreen();
  });

  test('returns to the text on a second press', async () => {
    await pressBackButton();

    expect(screen.getByLabelText('Team name')).toHaveDisplayValue('Harbour Hawks');
  });
});

test('leaves the app from Teams', async () => {
  jest.spyOn(BackHandler, 'exitApp');
  await launchApp();

  await pressBackButton();

  expect(BackHandler.exitApp).toHaveBeenCalledTimes(1);
});
