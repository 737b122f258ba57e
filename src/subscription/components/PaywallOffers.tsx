import { useState, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { IconButton, Logo, Screen } from '@/components/ui';
import type { PaywallTrigger } from '@/navigation';

import type { BillingPeriod } from '../products';
import { useCheckout } from '../use-checkout';
import { useOffers } from '../use-offers';
import { BenefitList } from './BenefitList';
import { CheckoutNotice } from './CheckoutNotice';
import { OfferList } from './OfferList';
import { PaywallFooter } from './PaywallFooter';
import { PaywallHero } from './PaywallHero';

/** The window height, at normal text size, that shows the benefits and both offers. */
const FULL_LAYOUT_HEIGHT = 760;

type Props = { trigger: PaywallTrigger; onClose: () => void };

export function PaywallOffers({ trigger, onClose }: Props): ReactElement {
  const { offersStatus, loadOffers } = useOffers();
  const [selectedPeriod, setSelectedPeriod] = useState<BillingPeriod>();
  const offers = offersStatus.type === 'loaded' ? offersStatus.offers : [];
  const selectedOffer = offers.find(({ period }) => period === selectedPeriod) ?? offers[0];
  const checkout = useCheckout(selectedOffer, onClose);

  // Where the benefits would push the prices out of view, the prices come first.
  const { height, fontScale } = useWindowDimensions();
  const isShortWindow = height < FULL_LAYOUT_HEIGHT * fontScale;
  const orderClass = isShortWindow && !checkout.notice ? 'flex-col-reverse' : '';

  return (
    <Screen
      headerSurface="scoreboard"
      header={
        <View className="flex-row items-center justify-between">
          <Logo isPro />
          <IconButton icon="close" label="Close" onPress={onClose} />
        </View>
      }
      hero={<PaywallHero trigger={trigger} />}
      footer={
        <PaywallFooter
          checkout={checkout}
          selectedOffer={selectedOffer}
          isLoadingOffers={offersStatus.type === 'waiting'}
          onReloadOffers={loadOffers}
        />
      }
    >
      <View className={`gap-5 pt-4 sm:grow sm:justify-center sm:gap-8 ${orderClass}`}>
        {checkout.notice ? (
          <CheckoutNotice notice={checkout.notice} onRetry={checkout.retryOperation} />
        ) : (
          <BenefitList />
        )}
        <OfferList
          status={offersStatus}
          selectedOffer={selectedOffer}
          disabled={checkout.status === 'waiting'}
          onSelect={setSelectedPeriod}
        />
      </View>
    </Screen>
  );
}
