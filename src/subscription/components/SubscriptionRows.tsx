import { useState, type ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { ListCard, ListRow, showToast } from '@/components/ui';
import { useServices } from '@/services';
import { useThemeColors } from '@/theme';

import { restorePurchases, type RestoreResult } from '../entitlement-actions';
import { useEntitlementStore } from '../entitlement-store';
import { STORE_MESSAGES } from '../store-messages';
import { useStoreRequest, type RequestStatus } from '../use-store-request';

function ManageRow(): ReactElement {
  const { billing } = useServices();
  const productId = useEntitlementStore((entitlement) => entitlement.productId);

  function openStorePage(): void {
    billing.manageSubscription(productId).catch(() => showToast(STORE_MESSAGES.unavailable));
  }

  return <ListRow icon="card-outline" title="Manage subscription" onPress={openStorePage} />;
}

function RestoreRow(): ReactElement {
  const services = useServices();
  const colors = useThemeColors();
  const sendRequest = useStoreRequest();
  const [isRestoring, setIsRestoring] = useState(false);

  function showStatus({ type }: RequestStatus<RestoreResult>): void {
    setIsRestoring(type === 'waiting');
    if (type === 'restored') showToast(STORE_MESSAGES.unlocked);
    if (type === 'nothingToRestore') showToast(STORE_MESSAGES.nothingToRestore);
    if (type === 'timedOut' || type === 'unavailable') {
      showToast({ ...STORE_MESSAGES[type], action: { label: 'Retry', onPress: startRestore } });
    }
  }

  function startRestore(): void {
    void sendRequest(() => restorePurchases(services), showStatus);
  }

  return (
    <ListRow
      icon="refresh-outline"
      title={isRestoring ? 'Restoring…' : 'Restore purchases'}
      trailing={isRestoring && <ActivityIndicator color={colors.brand} />}
      showChevron={!isRestoring}
      onPress={startRestore}
    />
  );
}

export function SubscriptionRows(): ReactElement {
  return (
    <ListCard>
      <ManageRow />
      <RestoreRow />
    </ListCard>
  );
}
