import { screen } from '@testing-library/react-native';

import { launchWithPermission } from '@tests/support/alert-driver';
import {
  pressButton,
  pressControl,
  relaunchApp,
  setSwitch,
  suspendApp,
} from '@tests/support/app-driver';

jest.mock('expo-constants', () => ({ expoConfig: { version: '2.3.4' } }));

const SWITCH_NAMES = ['Sound', 'Say names', 'Vibration', 'Keep screen awake', 'Show the demo team'];
const NOTIFICATION_ROW = /Lock-screen warnings/;

async function launchToSettings(permission = 'granted') {
  const services = await launchWithPermission({ permission });
  await pressButton('Settings');
  return services;
}

test.each(SWITCH_NAMES)('%s is on by default', async (name) => {
  await launchToSettings();

  expect(screen.getByRole('switch', { name })).toBeChecked();
});

test.each(SWITCH_NAMES)('%s stays off after a relaunch', async (name) => {
  await launchToSettings();
  await setSwitch(name, false);

  await relaunchApp();
  await pressButton('Settings');

  expect(screen.getByRole('switch', { name })).not.toBeChecked();
});

test('Say names is shown as off while sound is off', async () => {
  await launchToSettings();

  await setSwitch('Sound', false);

  expect(screen.getByRole('switch', { name: 'Say names' })).not.toBeChecked();
  expect(screen.getByText('Needs sound')).toBeOnTheScreen();
});

test('Dark applies the dark colours', async () => {
  await launchToSettings();

  await pressControl('radio', 'Dark');

  expect(screen.getByRole('heading', { name: 'Settings' })).toHaveStyle({ color: '#F6F7FF' });
});

test('the footer shows the version from the app config', async () => {
  await launchToSettings();

  expect(screen.getByText('Version 2.3.4')).toBeOnTheScreen();
});

describe('Test the warning', () => {
  test('plays a sample warning', async () => {
    const { audio, vibration } = await launchToSettings();

    await pressButton('Test the warning');

    expect(audio.playedCues).toEqual([
      { type: 'warning', speech: 'Prepare subs. Kai on for Ava.' },
    ]);
    expect(vibration.playedPatterns).toEqual(['warning']);
  });

  test('omits the names when Say names is off', async () => {
    const { audio } = await launchToSettings();
    await setSwitch('Say names', false);

    await pressButton('Test the warning');

    expect(audio.playedCues).toEqual([{ type: 'warning', speech: 'Prepare subs' }]);
  });

  test('does not vibrate when Vibration is off', async () => {
    const { vibration } = await launchToSettings();
    await setSwitch('Vibration', false);

    await pressButton('Test the warning');

    expect(vibration.playedPatterns).toEqual([]);
  });

  test('says why nothing plays when sound and vibration are off', async () => {
    await launchToSettings();
    await setSwitch('Sound', false);
    await setSwitch('Vibration', false);

    await pressButton('Test the warning');

    expect(screen.getByText('Sound and vibration are off')).toBeOnTheScreen();
  });
});

describe('Lock-screen warnings', () => {
  test('opens the system settings after a denial', async () => {
    const { alertScheduler } = await launchToSettings('denied');
    const openSystemSettings = jest.spyOn(alertScheduler, 'openSystemSettings');

    await pressButton(NOTIFICATION_ROW);

    expect(openSystemSettings).toHaveBeenCalledTimes(1);
  });

  test('shows the system prompt if it has not been answered', async () => {
    const { alertScheduler } = await launchToSettings('requestable');

    await pressButton(NOTIFICATION_ROW);

    expect(alertScheduler.getPromptCount()).toBe(1);
  });

  test('follows a change in the system settings', async () => {
    const { alertScheduler } = await launchToSettings('denied');
    expect(screen.getByText('Off')).toBeOnTheScreen();

    alertScheduler.setPermission('granted');
    await suspendApp(5);

    expect(screen.getByText('On')).toBeOnTheScreen();
  });
});
