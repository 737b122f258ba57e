import { screen } from '@testing-library/react-native';

import {
  enterText,
  launchApp,
  pressButton,
  pressControl,
  relaunchApp,
  setSwitch,
} from '@tests/support/app-driver';
import { createSecondTeam, createStoredTeams, createTeam } from '@tests/support/team-builders';
import { launchToTeam } from '@tests/support/team-driver';

describe('New team', () => {
  beforeEach(async () => {
    await launchApp();
    await pressButton('Create your first team');
  });

  test('opens the empty squad of the created team', async () => {
    await enterText('Team name', 'Owls');
    await pressControl('radio', 'Netball');
    await pressButton('Create team');

    expect(screen.getByText('Netball · No players yet')).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: 'Who’s in the squad?' })).toBeOnTheScreen();
  });

  test('stores the created team', async () => {
    await enterText('Team name', 'Owls');
    await pressButton('Create team');

    await relaunchApp();

    expect(screen.getByRole('button', { name: 'Open Owls' })).toBeOnTheScreen();
  });

  test('takes the user’s own sport label', async () => {
    await enterText('Team name', 'Owls');
    await pressControl('radio', 'Other');
    await enterText('Sport name', 'Ultimate');
    await pressButton('Create team');

    expect(screen.getByText('Ultimate · No players yet')).toBeOnTheScreen();
  });

  test('asks for a missing name', async () => {
    await pressButton('Create team');

    expect(screen.getByRole('alert', { name: 'Enter a team name.' })).toBeOnTheScreen();
  });

  test('keeps a name that is too long beside its error', async () => {
    await enterText('Team name', 'a'.repeat(41));
    await pressButton('Create team');

    expect(screen.getByRole('alert', { name: 'Use 40 characters or fewer.' })).toBeOnTheScreen();
    expect(screen.getByLabelText('Team name')).toHaveDisplayValue('a'.repeat(41));
  });

  test('keeps the typed name when going back is cancelled', async () => {
    await enterText('Team name', 'Owls');
    await pressButton('Back');
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Team name')).toHaveDisplayValue('Owls');
  });

  test('creates nothing when the form is discarded', async () => {
    await enterText('Team name', 'Owls');
    await pressButton('Back');
    await pressButton('Discard');

    expect(screen.getByRole('button', { name: 'Create your first team' })).toBeOnTheScreen();
  });
});

describe('Team editor', () => {
  test('renames the team', async () => {
    await launchToTeam();
    await pressButton('Edit team');
    await enterText('Team name', 'Owls');
    await pressButton('Save');

    expect(screen.getByRole('heading', { name: 'Owls' })).toBeOnTheScreen();
  });

  test('leads to Game setup', async () => {
    await launchToTeam();
    await pressButton('Set up a game');

    expect(screen.getByRole('heading', { name: 'Game setup' })).toBeOnTheScreen();
  });

  test('shows a read-only team’s players without any editing control', async () => {
    await launchApp({ storedData: createStoredTeams([createTeam(), createSecondTeam()]) });
    await pressButton('Open Tuesday Social');

    const buttonLabels = screen.getAllByRole('button').map(({ props }) => props.accessibilityLabel);
    expect(screen.getByText('Ava')).toBeOnTheScreen();
    expect(buttonLabels).toEqual(['Back', 'Delete Tuesday Social', 'Unlock with Pro']);
  });
});

describe('Demo team', () => {
  beforeEach(async () => {
    await launchApp({ storedData: createStoredTeams() });
    await pressButton('Open Demo team');
  });

  test('grows past the free limit', async () => {
    await pressButton('Increase Squad size');

    expect(screen.getByText('Soccer · 9 players')).toBeOnTheScreen();
  });

  test('marks a goalkeeper', async () => {
    await setSwitch('Goalkeeper', true);

    expect(screen.getByText('Stays on')).toBeOnTheScreen();
  });

  test('changes its sport', async () => {
    await pressButton('Sport, Soccer');
    await pressControl('radio', 'Netball');
    await pressButton('Save');

    expect(screen.getByText('Netball · 8 players')).toBeOnTheScreen();
  });

  test('has names that cannot be edited', () => {
    expect(screen.getByText('Ava')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Ava/ })).toBeNull();
  });
});
