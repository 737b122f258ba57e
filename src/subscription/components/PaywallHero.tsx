import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui';
import type { PaywallTrigger } from '@/navigation';

import { TEXT_BY_TRIGGER } from '../paywall-text';
import { useHeroMargin } from '../use-hero-margin';
import { PaywallArtwork } from './PaywallArtwork';

type Props = { trigger: PaywallTrigger };

/** Between the title and display sizes, so that each headline fits one line at 360 pt. */
const HEADLINE_STYLE = { fontSize: 25, lineHeight: 33 };

export function PaywallHero({ trigger }: Props): ReactElement {
  const { headline, reason } = TEXT_BY_TRIGGER[trigger];
  const marginVertical = useHeroMargin();
  return (
    <View className="gap-4 pt-4 sm:items-center sm:gap-6" style={{ marginVertical }}>
      <PaywallArtwork trigger={trigger} />
      <View className="gap-0.5 sm:items-center">
        <AppText role="heading" variant="display" color="on-scoreboard" style={HEADLINE_STYLE}>
          {headline}
        </AppText>
        <AppText color="on-scoreboard-secondary">{reason}</AppText>
      </View>
    </View>
  );
}
