import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Notice, useAnnouncement } from '@/components/ui';

import { formatAnnouncement, type StoreMessage } from '../store-messages';

type Props = { notice: StoreMessage; onRetry: (() => void) | undefined };

/** As high as the BenefitList that it replaces, so that the offers below do not move. */
export function CheckoutNotice({ notice, onRetry }: Props): ReactElement {
  useAnnouncement(formatAnnouncement(notice));
  return (
    <View className="min-h-[98px] justify-center">
      <Notice {...notice} action={onRetry && { label: 'Retry', onPress: onRetry }} />
    </View>
  );
}
