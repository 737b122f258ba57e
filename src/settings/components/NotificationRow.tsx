import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import { requestPermission, useAlertPermission } from '@/alert';
import { type IconName, ListRow, Pill, type Tone } from '@/components/ui';
import { type AlertPermission, useServices } from '@/services';

type RowContent = { icon: IconName; subtitle?: string; status: string; tone: Tone };

const CONTENT_BY_PERMISSION: Record<AlertPermission, RowContent> = {
  granted: {
    icon: 'notifications-outline',
    subtitle: Platform.select({ ios: 'Muted in silent mode' }),
    status: 'On',
    tone: 'success',
  },
  requestable: {
    icon: 'notifications-outline',
    subtitle: 'Tap to allow notifications',
    status: 'Off',
    tone: 'neutral',
  },
  denied: {
    icon: 'notifications-off-outline',
    subtitle: 'Turn on in phone settings',
    status: 'Off',
    tone: 'warning',
  },
};

export function NotificationRow(): ReactElement {
  const { alertScheduler } = useServices();
  const permission = useAlertPermission() ?? 'requestable';
  const { icon, subtitle, status, tone } = CONTENT_BY_PERMISSION[permission];

  function changePermission(): void {
    // iOS lists an app's notification settings only after the app has shown the prompt.
    if (permission === 'requestable') void requestPermission(alertScheduler);
    else void alertScheduler.openSystemSettings();
  }

  return (
    <ListRow
      title="Lock-screen warnings"
      subtitle={subtitle}
      icon={icon}
      trailing={<Pill label={status} tone={tone} />}
      onPress={changePermission}
    />
  );
}
