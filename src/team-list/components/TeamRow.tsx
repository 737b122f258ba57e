import type { ReactElement, ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { AppText, Icon, Pill, type IconName, type Tone } from '@/components/ui';

import type { GameStatus } from '../use-game-status';

const PILL_BY_GAME_STATUS: Record<GameStatus, { label: string; tone: Tone; icon: IconName }> = {
  ready: { label: 'Ready', tone: 'success', icon: 'stopwatch' },
  live: { label: 'Live', tone: 'danger', icon: 'radio-button-on' },
  unsaved: { label: 'Finished', tone: 'info', icon: 'flag' },
};

type Props = {
  name: string;
  subtitle: string;
  icon: IconName;
  gameStatus?: GameStatus;
  onPress: () => void;
  /** Rendered beside the pressable area, because a screen reader cannot reach a nested button. */
  button?: ReactNode;
};

export function TeamRow({
  name,
  subtitle,
  icon,
  gameStatus,
  onPress,
  button,
}: Props): ReactElement {
  const pill = gameStatus && PILL_BY_GAME_STATUS[gameStatus];
  const indicator = pill ? (
    <Pill {...pill} />
  ) : (
    <Icon name="chevron-forward" size={18} color="secondary" />
  );
  return (
    <View className="flex-row items-center gap-2.5 pr-4">
      <Pressable
        role="button"
        aria-label={`Open ${name}`}
        accessibilityHint={pill ? `${subtitle}. ${pill.label}` : subtitle}
        onPress={onPress}
        className="flex-1 flex-row items-center gap-3 py-4 pl-4 active:opacity-60"
      >
        <View className="h-[52px] w-[52px] items-center justify-center rounded-tile bg-muted">
          <Icon name={icon} size={28} color="brand" />
        </View>
        <View className="flex-1">
          <AppText variant="heading" numberOfLines={3}>
            {name}
          </AppText>
          <AppText variant="caption" color="secondary">
            {subtitle}
          </AppText>
        </View>
        {!button && indicator}
      </Pressable>
      {button}
    </View>
  );
}
