import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { IconButton, Logo, Screen } from '@/components/ui';
import type { PaywallTrigger } from '@/navigation';

import type { BillingPeriod } from '../products';
import { useCheckout } from '../use-checkout';
import { useOffers } from '../use-offers';
import { BenefitList } from './BenefitList';
import { OfferList } from './OfferList';
import { PaywallFooter } from './PaywallFooter';
import { PaywallHero } from './PaywallHero';

type Props = { trigger: PaywallTrigger; onClose: () => void };

export function PaywallOffers({ trigger, onClose }: Props): ReactElement {
  const { offersStatus, loadOffers } = useOffers();
  const checkout = useCheckout(onClose);
  const [selectedPeriod, setSelectedPeriod] = useState<BillingPeriod>();

  const offers = offersStatus.type === 'loaded' ? offersStatus.offers : [];
  const selectedOffer = offers.find(({ period }) => period === selectedPeriod) ?? offers[0];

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
      <View className="gap-5 pt-4">
        <BenefitList />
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
