import type { ReactElement } from 'react';
import { View } from 'react-native';

import { STYLE_BY_TONE, type Tone } from './tones';
import { AppText } from '../display/AppText';
import { Icon, type IconName } from '../display/Icon';

type Props = { label: string; tone?: Tone; icon?: IconName };

export function Pill({ label, tone = 'neutral', icon }: Props): ReactElement {
  const { backgroundClass, color } = STYLE_BY_TONE[tone];
  return (
    <View className={`flex-row items-center gap-1 rounded-full px-2.5 py-1 ${backgroundClass}`}>
      {icon && <Icon name={icon} size={13} color={color} />}
      <AppText variant="badge" color={color} numberOfLines={1}>
        {label}
      </AppText>
    </View>
  );
}
