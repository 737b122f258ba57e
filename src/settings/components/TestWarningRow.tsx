import type { ReactElement } from 'react';

import { playCue, SAMPLE_WARNING } from '@/alert';
import { Icon, ListRow, showToast, type ToastContent } from '@/components/ui';
import { type Preferences, usePreferences } from '@/preferences';
import { useServices } from '@/services';

function getTestToast({ sound, haptics }: Preferences): ToastContent {
  if (sound) {
    return { title: 'Playing the warning', message: 'Too quiet? Turn up the volume as it plays.' };
  }
  if (haptics) {
    return { title: 'Sound is off', message: 'The phone still vibrates.' };
  }
  return { title: 'Sound and vibration are off', message: 'The subs card still turns gold.' };
}

export function TestWarningRow(): ReactElement {
  const services = useServices();

  function playSampleWarning(): void {
    playCue(services, SAMPLE_WARNING);
    showToast({ ...getTestToast(usePreferences.getState()), tone: 'info' });
  }

  return (
    <ListRow
      title="Test the warning"
      icon="megaphone-outline"
      trailing={<Icon name="play-circle" size={28} color="brand" />}
      showChevron={false}
      onPress={playSampleWarning}
    />
  );
}
