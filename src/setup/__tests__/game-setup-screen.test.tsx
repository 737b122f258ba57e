import { screen } from '@testing-library/react-native';

import { findTeam } from '@/team';
import {
  enterText,
  launchApp,
  pressButton,
  pressControl,
  relaunchApp,
} from '@tests/support/app-driver';
import { launchToLineup, launchToSetup } from '@tests/support/setup-driver';
import { createStoredTeams, createTeam } from '@tests/support/team-builders';

function getSavedConfig() {
  return findTeam('team-1').config;
}

function getContinueButton() {
  return screen.getByRole('button', { name: 'Choose lineup' });
}

describe('presets', () => {
  test('a new team starts with the format that suits its squad', async () => {
    await launchApp({ storedData: createStoredTeams([createTeam({ playerCount: 5 })]) });

    await pressButton('Play Harbour Hawks');

    expect(screen.getByRole('radio', { name: '4 a side' })).toBeChecked();
  });

  test('a chip sets the field count, the length and the breaks', async () => {
    await launchToSetup({ sport: 'Netball' });

    await pressControl('radio', '4 × 15 min');

    expect(getSavedConfig()).toMatchObject({
      onFieldCount: 7,
      lengthSec: 3600,
      breaks: 'quarters',
    });
  });
});

test.each([
  ['button', 'Increase Total length', { lengthSec: 2520 }],
  ['button', 'Decrease On the field', { onFieldCount: 4 }],
  ['button', 'Increase Break length', { breakSec: 360 }],
  ['button', 'Decrease Warning', { warnLeadSec: 25 }],
  ['radio', 'Quarters', { breaks: 'quarters' }],
  ['radio', 'Count down', { countDown: true }],
])('the %s "%s" saves %j', async (role, name, expectedConfig) => {
  await launchToSetup();

  await pressControl(role, name);

  expect(getSavedConfig()).toMatchObject(expectedConfig);
});

test('an edit survives going back and a relaunch', async () => {
  await launchToSetup();
  await pressControl('radio', 'Quarters');
  await pressButton('Back');

  await relaunchApp();
  await pressButton('Play Harbour Hawks');

  expect(screen.getByLabelText('Change setup, 4 quarters of 10:00')).toBeOnTheScreen();
});

describe('a typed length', () => {
  beforeEach(async () => {
    await launchToSetup();
    await pressButton('Total length, 40:00');
  });

  test('may have seconds', async () => {
    await enterText('Total length, seconds', '30');

    expect(screen.getByText('2 halves of 20:15')).toBeOnTheScreen();
  });

  test('outside the range is kept, explained and blocks the next step', async () => {
    await enterText('Total length, minutes', '300');

    expect(screen.getByDisplayValue('300')).toBeOnTheScreen();
    expect(screen.getByText('Enter a time from 1:00 to 240:00.')).toBeOnTheScreen();
    expect(getContinueButton()).toBeDisabled();
  });

  test('that is invalid stops blocking once a preset replaces it', async () => {
    await enterText('Total length, minutes', '300');

    await pressControl('radio', '7 a side');

    expect(getContinueButton()).toBeEnabled();
  });
});

test.each([
  [
    'more subs than bench players',
    { planMode: 'custom', subsPerRotation: 5 },
    'You have 3 on the bench, so you can swap up to 3 at a time.',
  ],
  [
    'more subs than field players',
    { planMode: 'custom', subsPerRotation: 3, onFieldCount: 2 },
    'You have 2 rotating on the field, so you can swap up to 2 at a time.',
  ],
  [
    'a custom period as long as the game',
    { planMode: 'custom', periodSec: 2400 },
    'The game lasts 40:00, so subs must come sooner than that.',
  ],
  [
    'breaks only without breaks',
    { planMode: 'breaksOnly', breaks: 'none' },
    'This game has no breaks',
  ],
])('%s blocks the next step with a message', async (_title, config, expectedMessage) => {
  await launchToSetup({ config });

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  expect(getContinueButton()).toBeDisabled();
});

test('Lineup refuses a remembered setup that allows no rotation', async () => {
  await launchToLineup({ config: { planMode: 'breaksOnly', breaks: 'none' } });

  expect(screen.getByText('Check the game setup')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Build plan' })).toBeDisabled();
});
