import { screen } from '@testing-library/react-native';

import { advanceTime, pressButton, suspendApp } from '@tests/support/app-driver';
import { createReadyGame } from '@tests/support/game-builders';
import { getClock, launchGame } from '@tests/support/game-driver';

describe('acceptance check 10: quarters with count-down', () => {
  beforeEach(async () => {
    await launchGame(createReadyGame, { breaks: 'quarters', countDown: true, breakSec: 120 });
    await pressButton('Start');
    await suspendApp(300);
    await pressButton('Subs done');
    await suspendApp(298);
    await advanceTime(7);
  });

  test('stops the clock at 0:00 of Q1', () => {
    expect(getClock()).toHaveTextContent('0:00');
  });

  test('enters the break', () => {
    expect(screen.getByLabelText('End of Q1 · 1:55 left')).toBeOnTheScreen();
  });

  test('starts Q2 from the full quarter length', async () => {
    await pressButton('Start Q2');

    expect(screen.getByLabelText('Q2')).toBeOnTheScreen();
    expect(getClock()).toHaveTextContent('10:00');
  });

  test('counts Q2 down', async () => {
    await pressButton('Start Q2');

    await advanceTime(3);

    expect(getClock()).toHaveTextContent('9:57');
  });
});
