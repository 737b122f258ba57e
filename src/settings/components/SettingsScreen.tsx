import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import {
  AppText,
  Card,
  Screen,
  ScreenHeader,
  SectionHeader,
  SegmentedControl,
  SwitchRow,
} from '@/components/ui';
import { type Preferences, updatePreferences, usePreferences } from '@/preferences';
import { LegalLinks, SubscriptionCard, SubscriptionRows } from '@/subscription';

import { WarningSettings } from './WarningSettings';

const APPEARANCE_OPTIONS: { value: Preferences['appearance']; label: string }[] = [
  { value: 'system', label: 'Automatic' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
];

export function SettingsScreen(): ReactElement {
  const preferences = usePreferences();
  return (
    <Screen header={<ScreenHeader title="Settings" />}>
      <SubscriptionCard />

      <SectionHeader title="During a game" />
      <WarningSettings />

      <SectionHeader title="Appearance" />
      <SegmentedControl
        label="Appearance"
        options={APPEARANCE_OPTIONS}
        value={preferences.appearance}
        onChange={(appearance) => updatePreferences({ appearance })}
      />
      <Card className="mt-2.5">
        <SwitchRow
          title="Show the demo team"
          icon="shirt-outline"
          value={preferences.showDemoTeam}
          onChange={(showDemoTeam) => updatePreferences({ showDemoTeam })}
        />
      </Card>

      <SectionHeader title="Subscription" />
      <SubscriptionRows />

      <View className="items-center pt-5">
        <AppText variant="caption" color="secondary">
          Your teams stay on this phone.
        </AppText>
        <AppText variant="caption" color="secondary">
          Version {Constants.expoConfig?.version}
        </AppText>
        <LegalLinks />
      </View>
    </Screen>
  );
}
