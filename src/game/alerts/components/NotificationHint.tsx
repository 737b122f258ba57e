import type { ReactElement } from 'react';
import { View } from 'react-native';

import { dismissHint, requestPermission, useAlertHintStore, useAlertPermission } from '@/alert';
import { AppText, Icon, TextButton, useAnnouncement } from '@/components/ui';
import { useServices } from '@/services';

import { useGameStore } from '../../game-store';
import { selectGameIdInPlay } from '../game-selectors';
import { PERMISSION_EXPLANATION } from '../use-kick-off-permission';

const DENIED_TITLE = 'Notifications are off';

/** Explains the prompt that follows kick-off, and lets the user answer it beforehand. */
function PermissionExplanation(): ReactElement {
  const { alertScheduler } = useServices();
  return (
    <View className="mt-2.5 flex-row items-center gap-3 rounded-tile bg-muted px-3.5">
      <Icon name="notifications" size={22} color="brand" />
      <AppText variant="caption" className="flex-1 py-2.5">
        {PERMISSION_EXPLANATION}
      </AppText>
      <TextButton
        label="Allow"
        accessibilityLabel="Allow notifications"
        onPress={() => void requestPermission(alertScheduler)}
      />
    </View>
  );
}

function PermissionDeniedHint(): ReactElement {
  const { alertScheduler } = useServices();
  useAnnouncement(DENIED_TITLE);
  return (
    <View className="mt-2.5 flex-row gap-3 rounded-tile bg-warning-tint px-3.5 pt-3">
      <Icon name="notifications-off" size={22} color="warning" />
      <View className="flex-1">
        <View accessible>
          <AppText variant="strong" color="warning">
            {DENIED_TITLE}
          </AppText>
          <AppText variant="caption" color="warning">
            Keep Evenbench open to hear warnings.
          </AppText>
        </View>
        <View className="flex-row flex-wrap gap-x-6">
          <TextButton
            label="Turn on"
            accessibilityLabel="Turn on notifications"
            color="warning"
            onPress={() => void alertScheduler.openSystemSettings()}
          />
          <TextButton label="Got it" color="warning" onPress={dismissHint} />
        </View>
      </View>
    </View>
  );
}

/** Renders nothing once notifications are allowed. Place it below the next rotation. */
export function NotificationHint(): ReactElement | null {
  const permission = useAlertPermission();
  const hint = useAlertHintStore();
  const isBeforeKickOff = useGameStore(({ game }) => game?.state === 'ready');
  const gameIdInPlay = useGameStore(selectGameIdInPlay);

  if (permission === undefined || permission === 'granted') return null;

  const isPromptPending = permission === 'requestable' && !hint.isPromptRefused;
  if (isBeforeKickOff) return isPromptPending ? <PermissionExplanation /> : null;
  return hint.gameId === gameIdInPlay && !hint.isDismissed ? <PermissionDeniedHint /> : null;
}
