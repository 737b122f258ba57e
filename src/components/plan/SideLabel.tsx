import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { ColorToken } from '@/theme';

import { AppText, Icon, type IconName } from '../ui';

export const SIDES = ['off', 'on'] as const;

export type Side = (typeof SIDES)[number];

type SideStyle = { label: string; icon: IconName; color: ColorToken; backgroundClass: string };

export const STYLE_BY_SIDE: Record<Side, SideStyle> = {
  off: { label: 'OFF', icon: 'arrow-down', color: 'danger', backgroundClass: 'bg-danger-tint' },
  on: { label: 'ON', icon: 'arrow-up', color: 'success', backgroundClass: 'bg-success-tint' },
};

type Props = { side: Side; className?: string };

export function SideLabel({ side, className = '' }: Props): ReactElement {
  const { label, icon, color } = STYLE_BY_SIDE[side];
  return (
    <View className={`flex-row items-center gap-0.5 ${className}`}>
      <Icon name={icon} size={13} color={color} />
      <AppText variant="badge" color={color}>
        {label}
      </AppText>
    </View>
  );
}
