import { screen } from '@testing-library/react-native';

import { advanceTime, pressButton, relaunchApp } from '@tests/support/app-driver';
import { createRunningGame } from '@tests/support/game-builders';
import { getClock, getPlayerNames, launchGame } from '@tests/support/game-driver';
import { failStorage, restoreStorage } from '@tests/support/storage-faults';

describe('when the write of a tick-off fails', () => {
  beforeEach(async () => {
    await launchGame(createRunningGame, { elapsedSec: 300 });
    failStorage('setItem');
    await pressButton('Subs done');
  });

  test('the failure is shown', () => {
    expect(screen.getByText('Couldn’t save')).toBeOnTheScreen();
  });

  test('the clock keeps running', async () => {
    await advanceTime(6);

    expect(getClock()).toHaveTextContent('5:06');
  });

  test('an automatic retry stores the tick-off', async () => {
    restoreStorage();
    await advanceTime(5);

    await relaunchApp();

    expect(getPlayerNames('on the bench')).toEqual(['Ava', 'Noah', 'Mia']);
  });

  test('a successful manual retry removes the message', async () => {
    restoreStorage();

    await pressButton('Retry');

    expect(screen.queryByText('Couldn’t save')).not.toBeOnTheScreen();
  });
});
