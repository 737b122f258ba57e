import { screen } from '@testing-library/react-native';

import { pauseClock } from '@/game-state';
import { advanceTime, pressButton, pressControl } from '@tests/support/app-driver';
import {
  createPausedGame,
  createPlayer,
  createReadyGame,
  createRunningGame,
  NOW_MS,
} from '@tests/support/game-builders';
import { createDisruptedGame, NETBALL_OPTIONS } from '@tests/support/history-builders';
import { createGameWithClosedRotations } from '@tests/support/plan-builders';
import { launchToGamePlan } from '@tests/support/plan-driver';

const LONGEST_PLAN_OPTIONS = { lengthSec: 14_400, planMode: 'custom', periodSec: 30 };

describe('before kick-off', () => {
  test('an equal plan states the time and the schedule', async () => {
    await launchToGamePlan(createReadyGame());

    expect(
      screen.getByLabelText('Everyone plays 25:00. Equal time. 3 subs every 5:00'),
    ).toBeVisible();
  });

  test('a row pairs each incoming player with the one they replace', async () => {
    await launchToGamePlan(createReadyGame());

    const name = 'Rotation 1 at 5:00: Kai on for Ava, Isla on for Noah, Finn on for Mia';
    expect(screen.getByRole('button', { name })).toBeVisible();
  });

  test('a breaks-only plan shows each projection beside the target', async () => {
    await launchToGamePlan(createReadyGame(NETBALL_OPTIONS));

    expect(screen.getAllByLabelText(/projected 20:00, target 28:00$/)).toHaveLength(2);
    expect(screen.queryByText('Equal time')).toBeNull();
  });

  test('a planned keeper change has a row', async () => {
    await launchToGamePlan(createReadyGame({ hasKeeper: true, plannedKeeperId: 'ava' }));

    expect(screen.getByText('Ava goes in goal')).toBeVisible();
  });

  test('a full field without substitutes shows "No bench players"', async () => {
    await launchToGamePlan(createReadyGame({ playerCount: 5 }));

    expect(screen.getByText('No bench players')).toBeVisible();
  });

  test('players with the same name are disambiguated by their numbers', async () => {
    const players = [
      createPlayer('Sam', { id: 'first', number: 3, position: 'field' }),
      createPlayer('Sam', { id: 'second', number: 8 }),
    ];

    await launchToGamePlan(createReadyGame({ players, onFieldCount: 1 }));

    expect(screen.getByLabelText('Rotation 1 at 20:00: Sam #8 on for Sam #3')).toBeVisible();
  });

  test('a plan with hundreds of rows renders only the first ones', async () => {
    await launchToGamePlan(createReadyGame(LONGEST_PLAN_OPTIONS));

    expect(screen.getAllByLabelText(/^Rotation \d+ at/)).toHaveLength(10);
  });

  test('the Minutes tab of a long plan shows the chart without the timeline', async () => {
    await launchToGamePlan(createReadyGame(LONGEST_PLAN_OPTIONS));

    await pressControl('tab', 'Minutes');

    expect(screen.queryByLabelText(/^Rotation \d+ at/)).toBeNull();
    expect(screen.getAllByLabelText(/, projected /)).toHaveLength(8);
  });
});

describe('during the game', () => {
  test('closed rows are marked done, late and skipped', async () => {
    await launchToGamePlan(createGameWithClosedRotations());

    expect(screen.getByLabelText(/^Rotation 1 at 5:00, done:/)).toHaveTextContent(/Done/);
    expect(screen.getByLabelText(/^Rotation 2 at 10:00, done 1:20 late:/)).toBeVisible();
    expect(screen.getByLabelText(/^Rotation 3 at .*, skipped:/)).toHaveTextContent(/Skipped/);
  });

  test('a done row cannot be edited', async () => {
    await launchToGamePlan(createGameWithClosedRotations());

    expect(screen.queryByRole('button', { name: /^Rotation 1 at/ })).toBeNull();
  });

  test('a row becomes overdue as the clock passes it', async () => {
    await launchToGamePlan(createRunningGame({ elapsedSec: 299, nowMs: Date.now() }));

    await advanceTime(2);

    expect(screen.getByLabelText(/^Rotation 1 at 5:00, overdue:/)).toBeVisible();
  });

  test('early rows are collapsed', async () => {
    await launchToGamePlan(createPausedGame({ elapsedSec: 2200, followsPlan: true }));

    expect(screen.queryByLabelText(/^Rotation 1 at/)).toBeNull();
  });

  test('"Show 4 earlier" expands the collapsed rows', async () => {
    await launchToGamePlan(createPausedGame({ elapsedSec: 2200, followsPlan: true }));

    await pressButton('Show 4 earlier');

    expect(screen.getByLabelText(/^Rotation 1 at/)).toBeVisible();
  });

  test('an injured player keeps their minutes and has no projection', async () => {
    await launchToGamePlan(pauseClock(createDisruptedGame(), NOW_MS));

    expect(screen.getByLabelText('Ava, played 5:00, injured')).toBeVisible();
  });
});

describe('sharing', () => {
  test('passes the plan to the share sheet', async () => {
    const { share } = await launchToGamePlan(createReadyGame());

    await pressButton('Share plan');

    expect(share.shareText).toHaveBeenCalledWith(expect.stringContaining('5:00\n• Kai on for Ava'));
  });

  test('reports a share sheet that does not open', async () => {
    const { share } = await launchToGamePlan(createReadyGame());
    share.shareText.mockRejectedValueOnce(new Error('No activity handles the intent'));

    await pressButton('Share plan');

    expect(screen.getByText('Couldn’t open sharing')).toBeOnTheScreen();
  });
});
