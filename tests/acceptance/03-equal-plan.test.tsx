import { screen } from '@testing-library/react-native';

import { enterText, launchApp, pressButton, pressControl } from '@tests/support/app-driver';
import { PRO_ENTITLEMENT } from '@tests/support/subscription-builders';
import { createStoredTeams, createTeam } from '@tests/support/team-builders';

describe('acceptance check 3: an equal plan for 8 players, 5 on the field and 2 × 20 minutes', () => {
  beforeEach(async () => {
    // Netball starts as 7 on the field and 4 × 8 minutes, so every value has to be entered.
    const team = createTeam({ playerCount: 8, sport: 'Netball' });
    await launchApp({ storedData: { ...createStoredTeams([team]), entitlement: PRO_ENTITLEMENT } });
    await pressButton('Play Harbour Hawks');
    await pressButton('Total length, 32:00');
    await enterText('Total length, minutes', '40');
    await pressButton('On the field, 7');
    await enterText('On the field, number', '5');
    await pressControl('radio', 'Half');
    await pressControl('radio', /^Equal time/);
    await pressButton('Choose lineup');
    await pressButton('Build plan');
  });

  test('each rotation has 3 subs', () => {
    expect(screen.getByText('3 subs every 5:00')).toBeOnTheScreen();
  });

  test('each target is 25:00', () => {
    expect(screen.getAllByLabelText(/target 25:00/)).toHaveLength(8);
  });

  test('the projected minutes are equal', () => {
    expect(screen.getAllByLabelText(/projected 25:00/)).toHaveLength(8);
  });
});
