import { screen } from '@testing-library/react-native';

import { advanceTime, launchApp, pressButton } from '@tests/support/app-driver';
import { createReturningCoachData } from '@tests/support/setup-builders';

test('a returning coach reaches a running clock in 4 taps', async () => {
  await launchApp({ storedData: createReturningCoachData() });

  await pressButton('Play Harbour Hawks');
  await pressButton('Build plan');
  await pressButton('Start game');
  await pressButton('Start');
  await advanceTime(2);

  expect(screen.getByLabelText('Game clock 0:02')).toBeOnTheScreen();
});

test('the first of those taps leads to attendance', async () => {
  await launchApp({ storedData: createReturningCoachData() });

  await pressButton('Play Harbour Hawks');

  expect(screen.getByRole('button', { name: 'Attendance, 8 of 8 here' })).toBeOnTheScreen();
});

test('a first-time user reaches a running clock in the demo in 5 taps', async () => {
  await launchApp();

  await pressButton('Try the demo');
  await pressButton('Choose lineup');
  await pressButton('Build plan');
  await pressButton('Start game');
  await pressButton('Start');
  await advanceTime(2);

  expect(screen.getByLabelText('Game clock 0:02')).toBeOnTheScreen();
});
