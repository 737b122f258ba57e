import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { type Side, STYLE_BY_SIDE } from '@/components/plan';
import { AppText, Icon } from '@/components/ui';

type Props = { side: Side; isLarge?: boolean; trailing?: ReactNode; children: ReactNode };

/** The tinted "Off" or "On" half of a rotation. */
export function RotationSide({ side, isLarge = false, trailing, children }: Props): ReactElement {
  const { label, icon, color, backgroundClass } = STYLE_BY_SIDE[side];
  return (
    <View className={`flex-1 rounded-tile px-2.5 pb-1.5 pt-2 ${backgroundClass}`}>
      <View className="flex-row items-center gap-1">
        <Icon name={icon} size={isLarge ? 24 : 14} color={color} />
        <AppText variant={isLarge ? 'title' : 'overline'} color={color} className="flex-1">
          {label}
        </AppText>
        {trailing}
      </View>
      {children}
    </View>
  );
}
