import type { ReactElement } from 'react';
import { Pressable } from 'react-native';

import { AppText } from '../display/AppText';
import { Icon, type IconName } from '../display/Icon';

type Props = { label: string; isSelected: boolean; onPress: () => void; icon?: IconName };

export function Chip({ label, isSelected, onPress, icon }: Props): ReactElement {
  const color = isSelected ? 'on-brand' : 'brand';
  const stateClass = isSelected ? 'bg-brand-fill' : 'bg-muted';
  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      onPress={() => onPress()}
      className={`min-h-11 max-w-full flex-row items-center gap-1.5 rounded-full px-4 active:opacity-70 ${stateClass}`}
    >
      {icon && <Icon name={icon} size={16} color={color} />}
      <AppText variant="captionStrong" color={color} numberOfLines={1} className="shrink">
        {label}
      </AppText>
    </Pressable>
  );
}
