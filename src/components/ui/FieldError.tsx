import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';
import { Icon } from './Icon';

type Props = { message: string };

export function FieldError({ message }: Props): ReactElement {
  return (
    <View className="flex-row gap-1.5">
      <Icon name="alert-circle" size={17} color="danger" />
      <AppText
        role="alert"
        aria-live="polite"
        variant="captionStrong"
        color="danger"
        className="flex-1"
      >
        {message}
      </AppText>
    </View>
  );
}
