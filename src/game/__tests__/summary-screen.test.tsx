import { screen } from '@testing-library/react-native';

import { listStoredKeys } from '@/storage';
import { advanceTime, pressButton, relaunchApp } from '@tests/support/app-driver';
import { createFinishedGame } from '@tests/support/game-builders';
import { launchWithGame } from '@tests/support/game-driver';
import { createDisruptedGame, finishGame, NETBALL_OPTIONS } from '@tests/support/history-builders';
import { failStorage, restoreStorage } from '@tests/support/storage-faults';

const SAVED_GAME_KEY = 'savedGame:team-1:game-1';

function launchToSummary(game = createFinishedGame()) {
  return launchWithGame(game);
}

function querySaveButton() {
  return screen.queryByRole('button', { name: 'Save to history' });
}

describe('the figures', () => {
  test('an even game has everyone on target', async () => {
    await launchToSummary();

    expect(screen.getByText('Everyone got a fair go')).toBeVisible();
    expect(screen.getAllByLabelText(/, played 25:00, on target$/)).toHaveLength(8);
  });

  test('an uneven game shows the gap and each deviation', async () => {
    await launchToSummary(createFinishedGame(NETBALL_OPTIONS));

    expect(screen.getByLabelText('Biggest gap: 10:00')).toBeVisible();
    expect(screen.getAllByLabelText(/, played 20:00, 8:00 under target$/)).toHaveLength(2);
  });

  test('the keeper is listed apart', async () => {
    await launchToSummary(createFinishedGame({ hasKeeper: true }));

    expect(screen.getByLabelText('Sam, 40:00 in total, 40:00 in goal')).toBeVisible();
  });

  test('a late arrival has a target of their own', async () => {
    await launchToSummary(finishGame(createDisruptedGame()));

    expect(screen.getByText('Arrived late · target 18:12')).toBeVisible();
  });

  test('a game that ended early has targets for the time played', async () => {
    await launchToSummary(createFinishedGame({ elapsedSec: 960 }));

    expect(screen.getByRole('heading', { name: 'Ended early' })).toBeVisible();
    expect(screen.getByLabelText('Target: 10:00')).toBeVisible();
  });

  test('"Share summary" passes the minutes to the share sheet', async () => {
    const { share } = await launchToSummary();

    await pressButton('Share summary');

    expect(share.shareText).toHaveBeenCalledWith(expect.stringContaining('• Ava 25:00'));
  });
});

describe('saving', () => {
  test('keeps the summary on screen in its saved state', async () => {
    await launchToSummary();

    await pressButton('Save to history');

    expect(screen.getByText('Saved to history')).toBeVisible();
    expect(screen.getByText('Everyone got a fair go')).toBeVisible();
  });

  test('moves the active game to the history', async () => {
    await launchToSummary();

    await pressButton('Save to history');
    await relaunchApp();

    expect(querySaveButton()).toBeNull();
    expect(await listStoredKeys('savedGame:')).toEqual([SAVED_GAME_KEY]);
  });

  describe('a failed write', () => {
    beforeEach(async () => {
      await launchToSummary();
      failStorage('setItem', 'savedGame:');
      await pressButton('Save to history');
    });

    test('shows an error', () => {
      expect(screen.getByText('This game isn’t saved yet. Please try again.')).toBeVisible();
    });

    test('keeps the game after a relaunch', async () => {
      await relaunchApp();

      expect(querySaveButton()).toBeVisible();
    });
  });

  test('a repeated save keeps one copy if the process was killed before clearing the game', async () => {
    await launchToSummary();
    failStorage('setItem', 'activeGame');
    await pressButton('Save to history');
    restoreStorage();
    await relaunchApp();

    await pressButton('Save to history');

    expect(await listStoredKeys('savedGame:')).toEqual([SAVED_GAME_KEY]);
  });
});

describe('leaving without saving', () => {
  test('going back keeps the unsaved summary', async () => {
    await launchToSummary();

    await pressButton('Back');
    await relaunchApp();

    expect(querySaveButton()).toBeVisible();
  });

  test('"Discard" changes nothing until it is confirmed', async () => {
    await launchToSummary();

    await pressButton('Discard');
    await relaunchApp();

    expect(querySaveButton()).toBeVisible();
  });

  test('a confirmed "Discard" removes the game', async () => {
    await launchToSummary();

    await pressButton('Discard');
    await pressButton('Discard game');
    await relaunchApp();

    expect(querySaveButton()).toBeNull();
  });

  test('"Discard" cancels the retry of a failed save', async () => {
    await launchToSummary();
    failStorage('setItem', 'savedGame:');
    await pressButton('Save to history');

    await pressButton('Discard');
    await pressButton('Discard game');
    restoreStorage();
    await advanceTime(10);

    expect(await listStoredKeys('savedGame:')).toEqual([]);
  });
});
