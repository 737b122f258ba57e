import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../display/AppText';
import { Icon } from '../display/Icon';
import { useAnnouncement } from '../feedback/use-announcement';

type Props = { message: string };

export function FieldError({ message }: Props): ReactElement {
  useAnnouncement(message);
  return (
    <View className="flex-row gap-1.5">
      <Icon name="alert-circle" size={17} color="danger" />
      <AppText role="alert" variant="captionStrong" color="danger" className="flex-1">
        {message}
      </AppText>
    </View>
  );
}
