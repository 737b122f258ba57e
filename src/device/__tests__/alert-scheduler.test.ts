import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';

import { emitAppState } from '@tests/support/app-state';

import { createAlertScheduler } from '../alert-scheduler';

jest.mock('expo-notifications', () => jest.requireActual('@tests/support/notifications-mock'));

const AT_MS = 1_800_000_000_000;
const CONTENT = { title: 'Prepare subs · 5:00', body: 'Kai on for Ava.', vibration: true };
const GRANTED = { status: 'granted', granted: true, canAskAgain: true };

function getScheduledRequest() {
  return Notifications.scheduleNotificationAsync.mock.lastCall[0];
}

beforeEach(() => {
  Notifications.getPermissionsAsync.mockResolvedValue(GRANTED);
  Notifications.requestPermissionsAsync.mockResolvedValue(GRANTED);
});

describe('schedule', () => {
  test('passes the id, the text, the chime and a date trigger', async () => {
    const result = await createAlertScheduler().schedule('rotation-1', AT_MS, true, CONTENT);

    expect(result).toBe('scheduled');
    expect(getScheduledRequest()).toEqual({
      identifier: 'rotation-1',
      content: {
        title: 'Prepare subs · 5:00',
        body: 'Kai on for Ava.',
        sound: 'prepare_subs.wav',
        interruptionLevel: Platform.select({ ios: 'timeSensitive' }),
        vibrate: Platform.select({ android: [0, 500, 150, 500, 150, 500] }),
      },
      trigger: {
        type: 'date',
        date: AT_MS,
        channelId: Platform.select({ android: 'warnings-v1' }),
      },
    });
  });

  test('passes a silent sound file on iOS for vibration alone', async () => {
    await createAlertScheduler().schedule('rotation-1', AT_MS, false, CONTENT);

    const { sound } = getScheduledRequest().content;
    expect(sound).toBe(Platform.select({ ios: 'silence.wav', android: false }));
  });

  test('passes sound: false when sound and vibration are off', async () => {
    await createAlertScheduler().schedule('id', AT_MS, false, { ...CONTENT, vibration: false });

    expect(getScheduledRequest().content.sound).toBe(false);
  });

  test('passes no vibration pattern when vibration is off', async () => {
    await createAlertScheduler().schedule('id', AT_MS, true, { ...CONTENT, vibration: false });

    expect(getScheduledRequest().content).not.toHaveProperty('vibrate');
  });

  test('rounds the date up to a whole second on iOS only', async () => {
    await createAlertScheduler().schedule('rotation-1', AT_MS + 200, true, CONTENT);

    const offsetMs = getScheduledRequest().trigger.date - AT_MS;
    expect(offsetMs).toBe(Platform.select({ ios: 1000, android: 200 }));
  });

  test('returns denied and schedules nothing without permission', async () => {
    Notifications.getPermissionsAsync.mockResolvedValue({ status: 'denied' });

    const result = await createAlertScheduler().schedule('rotation-1', AT_MS, true, CONTENT);

    expect(result).toBe('denied');
    expect(Notifications.scheduleNotificationAsync).not.toHaveBeenCalled();
  });
});

describe('permission', () => {
  test.each([
    ['granted', true, true, 'granted'],
    ['undetermined', false, true, 'requestable'],
    ['denied', false, true, 'requestable'],
    ['denied', false, false, 'denied'],
    ['denied', true, true, 'denied'],
  ])(
    'maps status %s, granted %s, canAskAgain %s to %s',
    async (status, granted, canAskAgain, expected) => {
      Notifications.getPermissionsAsync.mockResolvedValue({ status, granted, canAskAgain });

      expect(await createAlertScheduler().getPermission()).toBe(expected);
    },
  );

  test('requests alerts and sound, but no badge', async () => {
    const permission = await createAlertScheduler().requestPermission();

    expect(permission).toBe('granted');
    expect(Notifications.requestPermissionsAsync).toHaveBeenCalledWith({
      ios: { allowAlert: true, allowSound: true, allowBadge: false },
    });
  });

  test('creates a channel before the prompt on Android only', async () => {
    let channelCount;
    Notifications.requestPermissionsAsync.mockImplementation(async () => {
      channelCount = Notifications.setNotificationChannelAsync.mock.calls.length;
      return GRANTED;
    });

    await createAlertScheduler().requestPermission();

    expect(channelCount).toBe(Platform.select({ ios: 0, android: 1 }));
  });

  test('opens the system settings of the app', async () => {
    await createAlertScheduler().openSystemSettings();

    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });
});

test.each([
  ['active', false],
  ['inactive', false],
  ['background', true],
])(
  'in the app state %s, the handler returns %s for banner, list and sound',
  async (appState, expected) => {
    createAlertScheduler();
    const [{ handleNotification }] = Notifications.setNotificationHandler.mock.lastCall;
    emitAppState(appState);

    expect(await handleNotification()).toEqual({
      shouldShowBanner: expected,
      shouldShowList: expected,
      shouldPlaySound: expected,
      shouldSetBadge: false,
    });
  },
);

test('cancel passes the id', async () => {
  await createAlertScheduler().cancel('rotation-1');

  expect(Notifications.cancelScheduledNotificationAsync).toHaveBeenCalledWith('rotation-1');
});

test('cancelAll removes pending and delivered notifications', async () => {
  await createAlertScheduler().cancelAll();

  expect(Notifications.cancelAllScheduledNotificationsAsync).toHaveBeenCalledTimes(1);
  expect(Notifications.dismissAllNotificationsAsync).toHaveBeenCalledTimes(1);
});

describe('subscribeToTaps', () => {
  test('calls the listener for a notification response', () => {
    const listener = jest.fn();
    createAlertScheduler().subscribeToTaps(listener);
    const [emitResponse] = Notifications.addNotificationResponseReceivedListener.mock.lastCall;

    emitResponse({ notification: {} });

    expect(listener.mock.calls).toEqual([[]]);
  });

  test('returns a function that removes the subscription', () => {
    const remove = jest.fn();
    Notifications.addNotificationResponseReceivedListener.mockReturnValue({ remove });
    const unsubscribe = createAlertScheduler().subscribeToTaps(jest.fn());

    unsubscribe();

    expect(remove).toHaveBeenCalledTimes(1);
  });
});
