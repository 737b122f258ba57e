import * as Notifications from 'expo-notifications';
import { AppState, Linking, Platform } from 'react-native';

import { MS_PER_SEC } from '@/lib';
import type { AlertContent, AlertPermission, AlertScheduler } from '@/services';

import { CHIME_FILE_NAME, ensureChannel } from './alert-channels';
import { ANDROID_PATTERNS } from './vibration';

/**
 * In the foreground the app plays its own cue. Android also consults this handler for a moment
 * after the app has left the foreground, when JavaScript timers have already stopped.
 */
async function getPresentation(): Promise<Notifications.NotificationBehavior> {
  const isBackground = AppState.currentState === 'background';
  return {
    shouldShowBanner: isBackground,
    shouldShowList: isBackground,
    shouldPlaySound: isBackground,
    shouldSetBadge: false,
  };
}

/**
 * Android 13 and later report the status 'denied' before the first prompt, and `granted: true` for
 * a permission that is held while notifications are switched off.
 */
function parsePermission(response: Notifications.NotificationPermissionsStatus): AlertPermission {
  if (response.status === 'granted') return 'granted';
  return response.canAskAgain && !response.granted ? 'requestable' : 'denied';
}

async function getPermission(): Promise<AlertPermission> {
  return parsePermission(await Notifications.getPermissionsAsync());
}

/** iOS truncates the date to a whole second, and rejects it if that moves it into the past. */
function getTriggerMs(atEpochMs: number): number {
  return Platform.OS === 'ios' ? Math.ceil(atEpochMs / MS_PER_SEC) * MS_PER_SEC : atEpochMs;
}

/** iOS vibrates only for a notification that has a sound, so vibration alone needs a silent one. */
function selectSound(sound: boolean, vibration: boolean): string | false {
  if (sound) return CHIME_FILE_NAME;
  return vibration && Platform.OS === 'ios' ? 'silence.wav' : false;
}

function createContent(
  sound: boolean,
  { title, body, vibration }: AlertContent,
): Notifications.NotificationContentInput {
  const content = { title, body, sound: selectSound(sound, vibration) };
  if (Platform.OS === 'ios') return { ...content, interruptionLevel: 'timeSensitive' };

  // Content with neither a sound nor a pattern is posted silently, whatever its channel says.
  return vibration ? { ...content, vibrate: ANDROID_PATTERNS.warning } : content;
}

export function createAlertScheduler(): AlertScheduler {
  Notifications.setNotificationHandler({ handleNotification: getPresentation });

  return {
    getPermission,

    async requestPermission() {
      // Android 13 may withhold the prompt until the app has a channel.
      await ensureChannel({ sound: true, vibration: true });
      const response = await Notifications.requestPermissionsAsync({
        ios: { allowAlert: true, allowSound: true, allowBadge: false },
      });
      return parsePermission(response);
    },

    async schedule(id, atEpochMs, sound, content) {
      if ((await getPermission()) !== 'granted') return 'denied';

      const channelId = await ensureChannel({ sound, vibration: content.vibration });
      await Notifications.scheduleNotificationAsync({
        identifier: id,
        content: createContent(sound, content),
        trigger: {
          type: Notifications.SchedulableTriggerInputTypes.DATE,
          date: getTriggerMs(atEpochMs),
          channelId,
        },
      });
      return 'scheduled';
    },

    cancel(id) {
      return Notifications.cancelScheduledNotificationAsync(id);
    },

    async cancelAll() {
      await Notifications.dismissAllNotificationsAsync();
      await Notifications.cancelAllScheduledNotificationsAsync();
    },

    subscribeToTaps(listener) {
      const subscription = Notifications.addNotificationResponseReceivedListener(() => listener());
      return () => subscription.remove();
    },

    openSystemSettings() {
      return Linking.openSettings();
    },
  };
}
