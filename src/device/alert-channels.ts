import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { ANDROID_PATTERNS } from './vibration';

/** app.config.js copies this file into the native projects. */
export const CHIME_FILE_NAME = 'prepare_subs.wav';

type ChannelOptions = { sound: boolean; vibration: boolean };

/**
 * Android fixes a channel's sound and vibration when it is created. Each combination therefore has
 * its own channel, and a change to the chime's file name or the pattern needs new ids.
 */
function selectChannel({ sound, vibration }: ChannelOptions): { id: string; name: string } {
  if (sound && vibration) return { id: 'warnings-v1', name: 'Game warnings' };
  if (sound) return { id: 'warnings-sound-v1', name: 'Game warnings (sound only)' };
  if (vibration) return { id: 'warnings-vibration-v1', name: 'Game warnings (vibration only)' };
  return { id: 'warnings-silent-v1', name: 'Game warnings (silent)' };
}

/** Creates the channel unless it exists, and returns its id. iOS has no channels. */
export async function ensureChannel(options: ChannelOptions): Promise<string | undefined> {
  if (Platform.OS !== 'android') return undefined;

  const { id, name } = selectChannel(options);
  await Notifications.setNotificationChannelAsync(id, {
    name,
    importance: Notifications.AndroidImportance.HIGH,
    showBadge: false,
    sound: options.sound ? CHIME_FILE_NAME : null,
    // The alarm volume is independent of the ringer, which is often muted at a game.
    audioAttributes: {
      usage: Notifications.AndroidAudioUsage.ALARM,
      contentType: Notifications.AndroidAudioContentType.SONIFICATION,
    },
    enableVibrate: options.vibration,
    vibrationPattern: options.vibration ? ANDROID_PATTERNS.warning : null,
  });
  return id;
}
