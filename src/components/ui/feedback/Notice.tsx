import type { ReactElement } from 'react';
import { View } from 'react-native';

import { STYLE_BY_TONE, type Tone } from './tones';
import { TextButton, type Action } from '../controls/TextButton';
import { AppText } from '../display/AppText';
import { Icon, type IconName } from '../display/Icon';

type Props = { title: string; message?: string; tone?: Tone; icon?: IconName; action?: Action };

export function Notice({ title, message, tone = 'info', icon, action }: Props): ReactElement {
  const { backgroundClass, color, icon: toneIcon } = STYLE_BY_TONE[tone];
  return (
    <View className={`flex-row items-center gap-3 rounded-tile px-3.5 ${backgroundClass}`}>
      <Icon name={icon ?? toneIcon} size={22} color={color} />
      <View accessible aria-live="polite" className="flex-1 py-2.5">
        <AppText variant="strong" color={color}>
          {title}
        </AppText>
        {message !== undefined && (
          <AppText variant="caption" color={color}>
            {message}
          </AppText>
        )}
      </View>
      {action && <TextButton {...action} color={color} />}
    </View>
  );
}
