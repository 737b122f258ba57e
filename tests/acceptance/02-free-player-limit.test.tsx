import { screen } from '@testing-library/react-native';

import { launchApp, pressButton } from '@tests/support/app-driver';
import { closePaywallWithSystemBack, queryPaywall } from '@tests/support/subscription-driver';
import { createStoredTeams, createTeam } from '@tests/support/team-builders';

describe('acceptance check 2: free player limit', () => {
  beforeEach(async () => {
    await launchApp({ storedData: createStoredTeams([createTeam({ playerCount: 6 })]) });
    await pressButton('Open Harbour Hawks');
    await pressButton('Add player');
  });

  test('Add player opens the Paywall for a free team of 6', () => {
    expect(queryPaywall()).toBeVisible();
    expect(screen.getByRole('heading', { name: 'Room for the whole squad' })).toBeVisible();
  });

  test.each([
    ['the Close button', () => pressButton('Close')],
    ['the system’s back', closePaywallWithSystemBack],
  ])('the team still has 6 players after %s closes the Paywall', async (_control, closePaywall) => {
    await closePaywall();

    expect(queryPaywall()).toBeNull();
    expect(screen.queryByRole('heading', { name: 'New player' })).toBeNull();
    expect(screen.getByText('Soccer · 6 players')).toBeVisible();
  });
});
