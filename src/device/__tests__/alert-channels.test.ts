import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { ensureChannel } from '../alert-channels';

jest.mock('expo-notifications', () => jest.requireActual('@tests/support/notifications-mock'));

const CHIME = 'prepare_subs.wav';
const PATTERN = [0, 500, 150, 500, 150, 500];

test.each([
  [true, true, 'warnings-v1', 'Game warnings', CHIME, PATTERN],
  [true, false, 'warnings-sound-v1', 'Game warnings (sound only)', CHIME, null],
  [false, true, 'warnings-vibration-v1', 'Game warnings (vibration only)', null, PATTERN],
  [false, false, 'warnings-silent-v1', 'Game warnings (silent)', null, null],
])(
  'with sound %s and vibration %s, Android uses the channel %s',
  async (sound, vibration, id, name, fileName, vibrationPattern) => {
    jest.replaceProperty(Platform, 'OS', 'android');

    expect(await ensureChannel({ sound, vibration })).toBe(id);
    expect(Notifications.setNotificationChannelAsync).toHaveBeenCalledWith(id, {
      name,
      importance: Notifications.AndroidImportance.HIGH,
      showBadge: false,
      sound: fileName,
      audioAttributes: {
        usage: Notifications.AndroidAudioUsage.ALARM,
        contentType: Notifications.AndroidAudioContentType.SONIFICATION,
      },
      enableVibrate: vibration,
      vibrationPattern,
    });
  },
);

test('iOS uses no channel', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');

  expect(await ensureChannel({ sound: true, vibration: true })).toBeUndefined();
  expect(Notifications.setNotificationChannelAsync).not.toHaveBeenCalled();
});
