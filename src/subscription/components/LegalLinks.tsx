import type { ReactElement } from 'react';
import { View } from 'react-native';

import { TextButton } from '@/components/ui';
import { useAppNavigation } from '@/navigation';

export function LegalLinks(): ReactElement {
  const navigation = useAppNavigation();
  return (
    <View className="flex-row items-center justify-center gap-4">
      <TextButton
        label="Terms"
        variant="captionStrong"
        onPress={() => navigation.navigate('Terms')}
      />
      <TextButton
        label="Privacy"
        variant="captionStrong"
        onPress={() => navigation.navigate('Privacy')}
      />
    </View>
  );
}
