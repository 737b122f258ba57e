import { screen } from '@testing-library/react-native';

import { createGame } from '@/game-state';
import { launchApp, pressButton, pressControl } from '@tests/support/app-driver';
import {
  dragPlayer,
  launchToLineup,
  launchToSetup,
  waitForPreviews,
} from '@tests/support/setup-driver';

jest.mock('@/game-state/create-game', () => ({
  createGame: jest.fn(jest.requireActual('@/game-state/create-game').createGame),
}));

test('the default mode shows its schedule and minutes', async () => {
  await launchToSetup();

  expect(screen.getByText('3 subs every 5:00')).toBeOnTheScreen();
  expect(screen.getByText('Everyone plays 25:00')).toBeOnTheScreen();
});

test('each mode shows its rotation count and minutes before it is chosen', async () => {
  await launchToSetup({ config: { periodSec: 600, subsPerRotation: 2 } });

  const tiles = screen.getAllByLabelText(/, \d+ rotations?, /);
  expect(tiles.map((tile) => tile.props.accessibilityLabel)).toEqual([
    'Equal time, 7 rotations, 25:00 each',
    'Custom, 3 rotations, 20:00 to 30:00',
    'Fewest rotations, 4 rotations, 25:00 each',
    'Breaks only, 1 rotation, 20:00 to 40:00',
  ]);
});

test('breaks only names the split', async () => {
  await launchToSetup({ playerCount: 10, config: { onFieldCount: 7, breaks: 'quarters' } });

  await pressControl('radio', /^Breaks only/);

  expect(
    screen.getByText('8 play 30:00 and 2 play 20:00, the fairest possible split'),
  ).toBeOnTheScreen();
});

test('a squad without a bench shows "No bench players"', async () => {
  await launchToSetup({ playerCount: 5 });

  expect(screen.getByText('No bench players')).toBeOnTheScreen();
});

test('the preview follows the size of the demo squad', async () => {
  await launchApp();
  await pressButton('Try the demo');

  await pressButton('Increase Squad size');
  await pressButton('Increase Squad size');
  await waitForPreviews();

  expect(screen.getByText('Everyone plays 20:00')).toBeOnTheScreen();
});

describe('planning', () => {
  test('runs once per mode after a burst of stepper taps', async () => {
    await launchToSetup();
    createGame.mockClear();

    await pressButton('Increase Total length');
    await pressButton('Increase Total length');
    await pressButton('Increase Total length');
    await waitForPreviews();

    expect(createGame).toHaveBeenCalledTimes(4);
  });

  test('does not run when another mode is chosen', async () => {
    await launchToSetup();
    createGame.mockClear();

    await pressControl('radio', /^Fewest rotations/);
    await waitForPreviews();

    expect(createGame).not.toHaveBeenCalled();
  });

  test('does not run while Lineup covers Game setup', async () => {
    await launchToLineup();

    await dragPlayer('kai', -190);
    await waitForPreviews();

    expect(createGame).not.toHaveBeenCalled();
  });
});
