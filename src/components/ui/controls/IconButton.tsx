import type { ReactElement } from 'react';
import { Pressable } from 'react-native';

import { Icon, type IconName } from '../display/Icon';
import { useIsOnScoreboard } from '../layout/Scoreboard';

type Props = { icon: IconName; label: string; onPress: () => void; disabled?: boolean };

export function IconButton({ icon, label, onPress, disabled = false }: Props): ReactElement {
  const isOnScoreboard = useIsOnScoreboard();
  const surfaceClass = isOnScoreboard ? 'bg-scoreboard-control' : 'bg-muted';
  const stateClass = disabled ? 'opacity-40' : '';
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      className={`h-11 w-11 items-center justify-center rounded-full active:opacity-60 ${surfaceClass} ${stateClass}`}
    >
      <Icon name={icon} color={isOnScoreboard ? 'on-scoreboard' : 'primary'} />
    </Pressable>
  );
}
