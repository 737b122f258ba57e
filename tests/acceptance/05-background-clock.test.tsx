import { advanceTime, pressButton, relaunchApp, suspendApp } from '@tests/support/app-driver';
import { createReadyGame } from '@tests/support/game-builders';
import { getClock, launchGame } from '@tests/support/game-driver';

describe('acceptance check 5: background clock', () => {
  beforeEach(async () => {
    await launchGame(createReadyGame);
    await pressButton('Start');
    await advanceTime(5);
  });

  test('shows 2 minutes more after 2 minutes in the background', async () => {
    await suspendApp(120);

    expect(getClock()).toHaveTextContent('2:05');
  });

  test('keeps running after the return', async () => {
    await suspendApp(120);

    await advanceTime(1);

    expect(getClock()).toHaveTextContent('2:06');
  });

  test('shows 2 minutes more when the process was killed meanwhile', async () => {
    await relaunchApp({ afterSec: 120 });

    expect(getClock()).toHaveTextContent('2:05');
  });
});
