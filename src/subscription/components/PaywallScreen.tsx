import { useEffect, type ReactElement } from 'react';

import { hideToast } from '@/components/ui';
import type { ScreenProps } from '@/navigation';

import { useIsPro } from '../entitlement-store';
import { useTrackPaywallPresence } from '../paywall-presence';
import { PaywallOffers } from './PaywallOffers';
import { PaywallSuccess } from './PaywallSuccess';

export function PaywallScreen({ navigation, route }: ScreenProps<'Paywall'>): ReactElement {
  const isPro = useIsPro();
  useTrackPaywallPresence();
  // The footer is taller than on other screens, so an earlier toast would cover its button.
  useEffect(hideToast, []);

  function closePaywall(): void {
    // A late store answer or a second tap would otherwise close whichever screen is on top.
    if (navigation.isFocused()) navigation.goBack();
  }

  if (isPro) return <PaywallSuccess onContinue={closePaywall} />;
  return <PaywallOffers trigger={route.params.trigger} onClose={closePaywall} />;
}
