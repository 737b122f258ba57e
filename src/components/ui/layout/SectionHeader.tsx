import type { ReactElement } from 'react';
import { View } from 'react-native';

import { TextButton, type Action } from '../controls/TextButton';
import { AppText } from '../display/AppText';

type Props = { title: string; detail?: string; action?: Action };

export function SectionHeader({ title, detail, action }: Props): ReactElement {
  return (
    <View className={`flex-row items-center gap-3 px-1 ${action ? '' : 'pb-2 pt-3.5'}`}>
      <AppText role="heading" variant="overline" color="secondary" className="shrink grow">
        {title}
      </AppText>
      {detail !== undefined && (
        <AppText variant="captionStrong" color="secondary" className="shrink text-right">
          {detail}
        </AppText>
      )}
      {action && <TextButton {...action} variant="captionStrong" />}
    </View>
  );
}
