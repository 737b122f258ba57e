import { useEffect, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Notice } from '@/components/ui';
import { retryPendingWrites, useStorageStatus } from '@/storage';

const RETRY_INTERVAL_MS = 5000;

type Props = { children: ReactNode };

/** Shows a banner below children while changes are not being saved, and retries failed writes. */
export function StorageBanner({ children }: Props): ReactElement {
  const insets = useSafeAreaInsets();
  const hasFailedWrite = useStorageStatus((status) => status.hasFailedWrite);

  useEffect(() => {
    if (!hasFailedWrite) return;
    const intervalId = setInterval(retryPendingWrites, RETRY_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [hasFailedWrite]);

  return (
    <View className="flex-1 bg-background">
      {children}
      {hasFailedWrite && (
        <View className="bg-danger-tint px-1.5" style={{ paddingBottom: insets.bottom }}>
          <Notice
            tone="danger"
            title="Couldn’t save"
            message="Still trying. Keep Evenbench open and free up some space."
            action={{ label: 'Retry', onPress: retryPendingWrites }}
          />
        </View>
      )}
    </View>
  );
}
