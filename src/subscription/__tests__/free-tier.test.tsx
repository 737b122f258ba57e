import { screen } from '@testing-library/react-native';

import { DEFAULT_GAME_CONFIG } from '@/game-state';
import { pressButton, pressControl } from '@tests/support/app-driver';
import { queryPaywall, subscribeOnPaywall } from '@tests/support/subscription-driver';
import { createDemoTeam, createTeam } from '@tests/support/team-builders';
import { launchWithTeams } from '@tests/support/team-driver';

async function launchWithConfiguredTeam(team) {
  await launchWithTeams([{ ...team, config: DEFAULT_GAME_CONFIG }]);
}

describe('the team limit', () => {
  test('does not count the demo team', async () => {
    await launchWithConfiguredTeam(createDemoTeam());

    await pressButton('Create your first team');

    expect(screen.getByLabelText('Team name')).toBeVisible();
  });

  test('opens the Paywall for a second team', async () => {
    await launchWithConfiguredTeam(createTeam({ playerCount: 1 }));

    await pressButton('Add team');

    expect(screen.getByRole('heading', { name: 'Bring all your teams' })).toBeVisible();
  });
});

describe('the player limit', () => {
  test('allows a sixth player', async () => {
    await launchWithConfiguredTeam(createTeam({ playerCount: 5 }));
    await pressButton('Open Harbour Hawks');

    await pressButton('Add player');

    expect(screen.getByRole('heading', { name: 'New player' })).toBeVisible();
  });

  test('continues to the seventh player after a purchase', async () => {
    await launchWithConfiguredTeam(createTeam({ playerCount: 6 }));
    await pressButton('Open Harbour Hawks');
    await pressButton('Add player');

    await subscribeOnPaywall();

    expect(screen.getByRole('heading', { name: 'New player' })).toBeVisible();
  });
});

describe('the game size limit', () => {
  async function buildPlan(playerCount) {
    await launchWithConfiguredTeam(createTeam({ playerCount }));
    await pressButton('Play Harbour Hawks');
    await pressButton('Build plan');
  }

  test('allows a plan for 6 available players', async () => {
    await buildPlan(6);

    expect(screen.getByRole('button', { name: 'Start game' })).toBeVisible();
  });

  test('opens the Paywall for 7 available players', async () => {
    await buildPlan(7);

    expect(screen.getByRole('heading', { name: 'Give everyone a game' })).toBeVisible();
  });

  test('does not count an absent player', async () => {
    await buildPlan(7);
    await pressButton('Close');
    await pressButton(/^Attendance/);
    await pressControl('checkbox', 'Isla');
    await pressButton('Done');

    await pressButton('Build plan');

    expect(screen.getByRole('button', { name: 'Start game' })).toBeVisible();
  });

  test('continues to the plan after a purchase', async () => {
    await buildPlan(7);

    await subscribeOnPaywall();

    expect(screen.getByRole('button', { name: 'Start game' })).toBeVisible();
  });

  test('does not apply to the demo team', async () => {
    await launchWithConfiguredTeam(createDemoTeam({ squadSize: 12 }));
    await pressButton('Try the demo');
    await pressButton('Choose lineup');

    await pressButton('Build plan');

    expect(queryPaywall()).toBeNull();
    expect(screen.getByRole('button', { name: 'Start game' })).toBeVisible();
  });
});
