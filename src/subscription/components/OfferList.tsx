import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText, Card, Icon, useAnnouncement } from '@/components/ui';

import type { BillingPeriod, Offer } from '../products';
import { formatAnnouncement, STORE_MESSAGES } from '../store-messages';
import type { OffersStatus } from '../use-offers';
import type { StoreFailure } from '../use-store-request';
import { OfferCard, OfferCardSkeleton } from './OfferCard';

function FailureCard({ failure }: { failure: StoreFailure }): ReactElement {
  const { icon, title, message } = STORE_MESSAGES[failure];
  useAnnouncement(formatAnnouncement(STORE_MESSAGES[failure]));
  return (
    <Card className="min-h-[158px] items-center justify-center gap-1 px-10 py-4">
      <View className="mb-1.5 h-12 w-12 items-center justify-center rounded-full bg-warning-tint">
        <Icon name={icon} size={24} color="warning" />
      </View>
      <AppText variant="heading" className="text-center">
        {title}
      </AppText>
      <AppText variant="caption" color="secondary" className="text-center">
        {message}
      </AppText>
    </Card>
  );
}

type Props = {
  status: OffersStatus;
  selectedOffer: Offer | undefined;
  disabled: boolean;
  onSelect: (period: BillingPeriod) => void;
};

export function OfferList({ status, selectedOffer, disabled, onSelect }: Props): ReactElement {
  if (status.type === 'waiting') {
    return (
      <View className="gap-2.5">
        <OfferCardSkeleton />
        <OfferCardSkeleton />
      </View>
    );
  }
  if (status.type !== 'loaded') return <FailureCard failure={status.type} />;

  return (
    <View role="radiogroup" aria-label="Plan" className="gap-2.5">
      {status.offers.map((offer) => (
        <OfferCard
          key={offer.period}
          offer={offer}
          isSelected={offer === selectedOffer}
          disabled={disabled}
          onPress={() => onSelect(offer.period)}
        />
      ))}
    </View>
  );
}
