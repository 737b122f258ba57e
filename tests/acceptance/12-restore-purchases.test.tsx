import { screen } from '@testing-library/react-native';

import { enterText, launchApp, pressButton } from '@tests/support/app-driver';

async function restoreAndCreateTeam() {
  await pressButton('Restore purchases');
  await pressButton('Back');
  await pressButton('Create your first team');
  await enterText('Team name', 'Harbour Hawks');
  await pressButton('Create team');
}

// The billing fake reports its preset subscription only after restore().
describe('acceptance check 12: restore purchases', () => {
  beforeEach(async () => {
    await launchApp();
    await pressButton('Settings');
  });

  test('Restore purchases unlocks Pro on a new install', async () => {
    expect(screen.getByText('Free plan')).toBeVisible();

    await pressButton('Restore purchases');

    expect(screen.getByText('Evenbench Pro')).toBeVisible();
    expect(screen.getByText('Active')).toBeVisible();
  });

  test('the player limit is lifted', async () => {
    await restoreAndCreateTeam();

    await pressButton('Add player');
    for (const name of ['Ava', 'Noah', 'Mia', 'Leo', 'Zoe', 'Kai', 'Isla']) {
      await enterText('Name', name);
      await pressButton('Add to squad');
    }
    await pressButton('Close');

    expect(screen.getByText('7 players')).toBeVisible();
  });

  test('the team limit is lifted', async () => {
    await restoreAndCreateTeam();
    await pressButton('Back');

    await pressButton('Add team');
    await enterText('Team name', 'Tuesday Social');
    await pressButton('Create team');

    expect(screen.getByRole('heading', { name: 'Tuesday Social' })).toBeVisible();
  });
});
