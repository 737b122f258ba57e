import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { Screen, ScreenHeader } from '@/components/ui';
import { useThemeColors } from '@/theme';

type Props = { title: string };

export function DraftLoadingScreen({ title }: Props): ReactElement {
  const colors = useThemeColors();
  return (
    <Screen
      header={<ScreenHeader title={title} subtitle="Reading the season…" />}
      scrollable={false}
    >
      <View className="flex-1 items-center justify-center">
        <ActivityIndicator color={colors.brand} size="large" />
      </View>
    </Screen>
  );
}
