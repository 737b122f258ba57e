import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText, Icon, Shirt } from '@/components/ui';

/** Fills the scoreboard while there is no active game. */
export function GameDayGreeting(): ReactElement {
  return (
    <View className="flex-row items-center gap-3 px-1 py-1">
      <View className="flex-1">
        <AppText variant="title" color="on-scoreboard">
          Who’s playing?
        </AppText>
        <AppText variant="caption" color="on-scoreboard-secondary">
          Pick a team to plan the subs.
        </AppText>
      </View>
      <View className="flex-row items-center">
        <Shirt player={{ name: '', number: 4 }} variant="white" size={46} />
        <Icon name="swap-horizontal" size={20} color="on-scoreboard-secondary" />
        <Shirt player={{ name: '', number: 7 }} variant="keeper" size={46} />
      </View>
    </View>
  );
}
