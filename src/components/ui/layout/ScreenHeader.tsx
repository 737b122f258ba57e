import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { useAppNavigation } from '@/navigation';

import { useIsOnScoreboard } from './Scoreboard';
import { IconButton } from '../controls/IconButton';
import { AppText } from '../display/AppText';

type Props = {
  title: string;
  /** A string or nested AppText. */
  subtitle?: ReactNode;
  /** An IconButton. */
  trailing?: ReactNode;
};

export function ScreenHeader({ title, subtitle, trailing }: Props): ReactElement {
  const navigation = useAppNavigation();
  const isOnScoreboard = useIsOnScoreboard();
  return (
    <View className="min-h-11 flex-row items-center gap-3">
      <IconButton icon="chevron-back" label="Back" onPress={() => navigation.goBack()} />
      <View className="flex-1">
        <AppText
          role="heading"
          variant="heading"
          color={isOnScoreboard ? 'on-scoreboard' : 'primary'}
          numberOfLines={1}
          className="text-center"
        >
          {title}
        </AppText>
        {subtitle !== undefined && (
          <AppText
            variant="caption"
            color={isOnScoreboard ? 'on-scoreboard-secondary' : 'secondary'}
            numberOfLines={2}
            className="text-center"
          >
            {subtitle}
          </AppText>
        )}
      </View>
      <View className="min-w-11">{trailing}</View>
    </View>
  );
}
