import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button, CONTENT_COLUMN_CLASS, EmptyState, Notice } from '@/components/ui';
import { useStorageStatus } from '@/storage';

import { describeReadFault } from '../read-fault-text';

type Props = { onRetry: () => void; onContinue: () => void };

/** Shown before the navigator mounts, so that a successful retry still opens the active game. */
export function UnreadableDataView({ onRetry, onContinue }: Props): ReactElement {
  const insets = useSafeAreaInsets();
  const faults = useStorageStatus((status) => status.readFaults);
  const canRetry = faults.some((fault) => fault.type === 'readFailed');

  return (
    <View
      className="flex-1 bg-background"
      style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}
    >
      <ScrollView contentContainerClassName={`${CONTENT_COLUMN_CLASS} grow`}>
        <EmptyState
          icon="file-tray-full"
          title="Something didn’t open"
          message="Everything else is just as you left it."
        >
          {faults.map((fault) => (
            <Notice key={fault.key} tone="warning" {...describeReadFault(fault)} />
          ))}
        </EmptyState>
      </ScrollView>
      <View className={`${CONTENT_COLUMN_CLASS} gap-2.5 py-3`}>
        {canRetry && <Button label="Try again" icon="refresh" onPress={onRetry} />}
        <Button
          label="Continue without it"
          variant={canRetry ? 'secondary' : 'primary'}
          onPress={onContinue}
        />
      </View>
    </View>
  );
}
