import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { AppText, Icon, Shirt } from '@/components/ui';

import type { DraftPlayer } from '../../lineup/lineup';

type Props = { player: DraftPlayer; isPresent: boolean; isFullWidth: boolean; onPress: () => void };

export function AttendanceTile({ player, isPresent, isFullWidth, onPress }: Props): ReactElement {
  const statusColor = isPresent ? 'success' : 'danger';
  const stateClass = isPresent ? 'border-border bg-card' : 'border-danger-tint bg-danger-tint';
  return (
    <View className={`p-1 ${isFullWidth ? 'w-full' : 'w-1/2'}`}>
      <Pressable
        role="checkbox"
        aria-label={player.name}
        aria-checked={isPresent}
        onPress={onPress}
        className={`min-h-14 grow flex-row items-center gap-2 rounded-tile border-[1.5px] px-2.5 py-1.5 active:opacity-70 ${stateClass}`}
      >
        <Shirt player={player} variant={isPresent ? 'field' : 'bench'} />
        <View className="flex-1">
          <AppText variant="label">{player.name}</AppText>
          <View className="flex-row items-center gap-1">
            <Icon
              name={isPresent ? 'checkmark-circle' : 'close-circle'}
              size={14}
              color={statusColor}
            />
            <AppText variant="captionStrong" color={statusColor}>
              {isPresent ? 'Here' : 'Away'}
            </AppText>
          </View>
        </View>
      </Pressable>
    </View>
  );
}
