import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui';

type Props = { onSave: () => void; onDelete?: () => void };

export function EditFooter({ onSave, onDelete }: Props): ReactElement {
  return (
    <View className="flex-row gap-2.5">
      {onDelete && (
        <Button label="Delete" icon="trash-outline" variant="danger" onPress={onDelete} />
      )}
      <Button label="Save" onPress={onSave} className="flex-1" />
    </View>
  );
}
