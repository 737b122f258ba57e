import type { ReactElement } from 'react';
import { View } from 'react-native';

import { IconButton, Logo } from '@/components/ui';
import { useAppNavigation } from '@/navigation';

export function TeamsHeader(): ReactElement {
  const navigation = useAppNavigation();
  return (
    <View className="flex-row items-center justify-between">
      <Logo />
      <IconButton
        icon="settings-outline"
        label="Settings"
        onPress={() => navigation.navigate('Settings')}
      />
    </View>
  );
}
