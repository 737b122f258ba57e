import { advanceTime, pressButton } from '@tests/support/app-driver';
import { createRunningGame } from '@tests/support/game-builders';
import { getClock, getPlayerTile, launchGame } from '@tests/support/game-driver';

describe('acceptance check 9: sync adjust', () => {
  beforeEach(async () => {
    await launchGame(createRunningGame, { elapsedSec: 420, followsPlan: true });
    await pressButton('Pause');
    await pressButton('Rewind 10 seconds');
    await pressButton('Rewind 10 seconds');
    await pressButton('Resume');
  });

  test('drops the clock from 7:00 by 20 s', () => {
    expect(getClock()).toHaveTextContent('6:40');
  });

  test('drops the time of each on-field player by 20 s', () => {
    for (const name of ['Leo', 'Zoe']) expect(getPlayerTile(name)).toHaveTextContent(/6:40/);
    for (const name of ['Kai', 'Isla', 'Finn'])
      expect(getPlayerTile(name)).toHaveTextContent(/1:40/);
  });

  test('keeps the time of a bench player', () => {
    expect(getPlayerTile('Ava')).toHaveTextContent(/5:00/);
  });

  test('runs on from the adjusted time', async () => {
    await advanceTime(2);

    expect(getClock()).toHaveTextContent('6:42');
  });
});
