import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui';
import type { PaywallTrigger } from '@/navigation';

import { TEXT_BY_TRIGGER } from '../paywall-text';
import { PaywallArtwork } from './PaywallArtwork';

type Props = { trigger: PaywallTrigger };

/** Between the title and display sizes, so that each headline fits one line at 390 pt. */
const HEADLINE_STYLE = { fontSize: 26, lineHeight: 34 };

export function PaywallHero({ trigger }: Props): ReactElement {
  const { headline, reason } = TEXT_BY_TRIGGER[trigger];
  return (
    <View className="gap-4 pt-3">
      <PaywallArtwork trigger={trigger} />
      <View className="gap-0.5">
        <AppText role="heading" variant="display" color="on-scoreboard" style={HEADLINE_STYLE}>
          {headline}
        </AppText>
        <AppText color="on-scoreboard-secondary">{reason}</AppText>
      </View>
    </View>
  );
}
