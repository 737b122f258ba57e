import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Notice } from '@/components/ui';

import type { StoreMessage } from '../store-messages';
import { useAnnouncement } from '../use-announcement';

type Props = { notice: StoreMessage; onRetry: (() => void) | undefined };

/** As high as the BenefitList that it replaces, so that the offers below do not move. */
export function CheckoutNotice({ notice, onRetry }: Props): ReactElement {
  useAnnouncement(notice);
  return (
    <View className="min-h-[98px] justify-center">
      <Notice {...notice} action={onRetry && { label: 'Retry', onPress: onRetry }} />
    </View>
  );
}
