import { useEffect, useMemo, type ComponentProps, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { Notice, useAnnouncement } from '@/components/ui';
import { dismissReadFaults, retryPendingWrites, useStorageStatus } from '@/storage';

import { describeReadFault } from '../read-fault-text';

const RETRY_INTERVAL_MS = 5000;

function useWriteRetry(): void {
  const hasFailedWrite = useStorageStatus((status) => status.hasFailedWrite);
  useEffect(() => {
    if (!hasFailedWrite) return;
    const intervalId = setInterval(retryPendingWrites, RETRY_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [hasFailedWrite]);
}

function useStorageNotice(): ComponentProps<typeof Notice> | undefined {
  const hasFailedWrite = useStorageStatus((status) => status.hasFailedWrite);
  const blockedWriteLabel = useStorageStatus((status) => status.blockedWrite?.label);
  const readFault = useStorageStatus((status) => status.readFaults[0]);

  if (hasFailedWrite) {
    return {
      title: 'Couldn’t save',
      message: 'Still trying. Is your phone full?',
      action: { label: 'Retry', onPress: retryPendingWrites },
    };
  }
  if (readFault) {
    return { ...describeReadFault(readFault), action: { label: 'OK', onPress: dismissReadFaults } };
  }
  if (blockedWriteLabel !== undefined) {
    return {
      title: `Not saving ${blockedWriteLabel}`,
      message: 'That would replace the copy that didn’t open.',
    };
  }
  return undefined;
}

type Props = { children: ReactNode };

/** Shows a storage problem below children, without covering them, and retries failed writes. */
export function StorageBanner({ children }: Props): ReactElement {
  useWriteRetry();
  const notice = useStorageNotice();
  useAnnouncement(notice?.title);
  const hasNotice = notice !== undefined;
  const insets = useSafeAreaInsets();
  const contentInsets = useMemo(
    () => (hasNotice ? { ...insets, bottom: 0 } : insets),
    [hasNotice, insets],
  );

  return (
    <View className="flex-1 bg-background">
      <View className="flex-1">
        <SafeAreaInsetsContext value={contentInsets}>{children}</SafeAreaInsetsContext>
      </View>
      {hasNotice && (
        <View className="bg-danger-tint px-1.5" style={{ paddingBottom: insets.bottom }}>
          <Notice tone="danger" {...notice} />
        </View>
      )}
    </View>
  );
}
