import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText, Button, TextButton } from '@/components/ui';

import { formatOfferPrice } from '../paywall-text';
import type { Offer } from '../products';
import { STORE_NAME } from '../store-messages';
import type { Checkout } from '../use-checkout';
import { LegalLinks } from './LegalLinks';

const RENEWAL_TERMS = `Renews automatically until you cancel in ${STORE_NAME}.\nYour teams are kept if you do.`;

type Props = {
  checkout: Checkout;
  /** undefined until the offers have loaded. */
  selectedOffer: Offer | undefined;
  isLoadingOffers: boolean;
  onReloadOffers: () => void;
};

function getMainLabel({ checkout, selectedOffer, isLoadingOffers }: Props): string {
  if (checkout.status === 'waiting') {
    return checkout.operation === 'purchase' ? 'Waiting for the store…' : 'Restoring…';
  }
  if (selectedOffer) return `Subscribe for ${formatOfferPrice(selectedOffer)}`;
  return isLoadingOffers ? 'Getting prices…' : 'Try again';
}

export function PaywallFooter(props: Props): ReactElement {
  const { checkout, selectedOffer, isLoadingOffers, onReloadOffers } = props;
  const { status, startPurchase, startRestore } = checkout;
  return (
    <>
      <Button
        variant="accent"
        label={getMainLabel(props)}
        loading={isLoadingOffers || status === 'waiting'}
        onPress={selectedOffer ? startPurchase : onReloadOffers}
      />
      <View className="-mb-3">
        <AppText variant="footnote" color="secondary" className="text-center">
          {RENEWAL_TERMS}
        </AppText>
        <View className="flex-row flex-wrap items-center justify-between gap-x-4 px-1">
          <TextButton
            label="Restore purchases"
            disabled={status === 'waiting'}
            onPress={startRestore}
          />
          <LegalLinks />
        </View>
      </View>
    </>
  );
}
