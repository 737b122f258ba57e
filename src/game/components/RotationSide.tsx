import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { AppText, Icon } from '@/components/ui';

import { type Direction, STYLE_BY_DIRECTION } from './direction-styles';

type Props = { direction: Direction; isLarge?: boolean; trailing?: ReactNode; children: ReactNode };

/** The tinted "Off" or "On" half of a rotation. */
export function RotationSide({
  direction,
  isLarge = false,
  trailing,
  children,
}: Props): ReactElement {
  const { label, icon, color, backgroundClass } = STYLE_BY_DIRECTION[direction];
  return (
    <View className={`flex-1 rounded-tile px-2.5 pb-1.5 pt-2 ${backgroundClass}`}>
      <View className="flex-row items-center gap-1">
        <Icon name={icon} size={isLarge ? 24 : 14} color={color} />
        <AppText
          variant={isLarge ? 'title' : 'overline'}
          color={color}
          className="flex-1 uppercase"
        >
          {label}
        </AppText>
        {trailing}
      </View>
      {children}
    </View>
  );
}
