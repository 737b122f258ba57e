import { screen, within } from '@testing-library/react-native';

import { advanceTime, pressButton } from '@tests/support/app-driver';
import { createReadyGame, FIRST_PAIRS_TEXT } from '@tests/support/game-builders';
import { launchGame } from '@tests/support/game-driver';

describe('acceptance check 6: warning', () => {
  let services;

  // The first rotation is due at 5:00.
  beforeEach(async () => {
    services = await launchGame(createReadyGame, { warnLeadSec: 30 });
    await pressButton('Start');
  });

  test('gives no warning 31 s before the rotation', async () => {
    await advanceTime(269);

    expect(services.audio.playedCues).toEqual([]);
    expect(screen.getByTestId('rotation-card-upcoming')).toBeOnTheScreen();
  });

  test('plays the sound and vibrates 30 s before the rotation', async () => {
    await advanceTime(270);

    expect(services.audio.playedCues).toEqual([
      { type: 'warning', speech: `Prepare subs. ${FIRST_PAIRS_TEXT}` },
    ]);
    expect(services.vibration.playedPatterns).toEqual(['warning']);
  });

  test('highlights the next rotation card 30 s before the rotation', async () => {
    await advanceTime(270);

    const card = screen.getByTestId('rotation-card-warning');
    expect(within(card).getByText('Prepare subs')).toBeOnTheScreen();
  });
});
