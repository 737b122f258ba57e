import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, ListRow } from '@/components/ui';

type Props = { onPress: () => void };

export function AddPlayerRow({ onPress }: Props): ReactElement {
  return (
    <ListRow
      title="Add player"
      color="brand"
      leading={
        <View className="m-0.5 h-[30px] w-[30px] items-center justify-center rounded-full bg-brand-fill">
          <Icon name="add" color="on-brand" />
        </View>
      }
      showChevron={false}
      onPress={onPress}
    />
  );
}
