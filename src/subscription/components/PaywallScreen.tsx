import type { ReactElement } from 'react';

import type { ScreenProps } from '@/navigation';

import { useIsPro } from '../entitlement-store';
import { useTrackPaywallPresence } from '../paywall-presence';
import { PaywallOffers } from './PaywallOffers';
import { PaywallSuccess } from './PaywallSuccess';

export function PaywallScreen({ navigation, route }: ScreenProps<'Paywall'>): ReactElement {
  const isPro = useIsPro();
  useTrackPaywallPresence();

  function closePaywall(): void {
    // A late store answer or a second tap would otherwise close whichever screen is on top.
    if (navigation.isFocused()) navigation.goBack();
  }

  if (isPro) return <PaywallSuccess onContinue={closePaywall} />;
  return <PaywallOffers trigger={route.params.trigger} onClose={closePaywall} />;
}
