import type { ReactElement } from 'react';

import { ListCard, SwitchRow } from '@/components/ui';
import { updatePreferences, usePreferences } from '@/preferences';

import { NotificationRow } from './NotificationRow';
import { TestWarningRow } from './TestWarningRow';

export function WarningSettings(): ReactElement {
  const preferences = usePreferences();
  return (
    <ListCard>
      <SwitchRow
        title="Sound"
        subtitle="Says “Prepare subs”"
        icon="volume-high-outline"
        value={preferences.sound}
        onChange={(sound) => updatePreferences({ sound })}
      />
      <SwitchRow
        title="Say names"
        subtitle={preferences.sound ? 'Adds “Kai on for Ava”' : 'Needs sound'}
        icon="chatbubble-ellipses-outline"
        value={preferences.sound && preferences.speakNames}
        disabled={!preferences.sound}
        onChange={(speakNames) => updatePreferences({ speakNames })}
      />
      <SwitchRow
        title="Vibration"
        icon="phone-portrait-outline"
        value={preferences.haptics}
        onChange={(haptics) => updatePreferences({ haptics })}
      />
      <SwitchRow
        title="Keep screen awake"
        icon="sunny-outline"
        value={preferences.keepAwake}
        onChange={(keepAwake) => updatePreferences({ keepAwake })}
      />
      <NotificationRow />
      <TestWarningRow />
    </ListCard>
  );
}
