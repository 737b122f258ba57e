import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';

import {
  AppText,
  Button,
  Card,
  Logo,
  Screen,
  SectionHeader,
  useAnnouncement,
} from '@/components/ui';
import { useHapticFeedback } from '@/preferences';

import { formatAnnouncement, STORE_MESSAGES } from '../store-messages';
import { useHeroMargin } from '../use-hero-margin';
import { usePlanText } from '../use-plan-text';
import { BenefitList } from './BenefitList';
import { SuccessArtwork } from './SuccessArtwork';

type Props = { onContinue: () => void };

export function PaywallSuccess({ onContinue }: Props): ReactElement {
  const { planName, paidUntil } = usePlanText();
  const marginVertical = useHeroMargin();
  const playFeedback = useHapticFeedback();
  useEffect(() => playFeedback('success'), [playFeedback]);
  useAnnouncement(formatAnnouncement(STORE_MESSAGES.unlocked));

  return (
    <Screen
      headerSurface="scoreboard"
      header={
        <View className="min-h-11 justify-center">
          <Logo isPro />
        </View>
      }
      hero={
        <View className="gap-1 pb-3 pt-4" style={{ marginVertical }}>
          <SuccessArtwork />
          <AppText
            role="heading"
            variant="display"
            color="on-scoreboard"
            className="mt-4 text-center"
          >
            Welcome to Pro
          </AppText>
          <AppText color="on-scoreboard-secondary" className="text-center">
            There’s room for everyone now.
          </AppText>
        </View>
      }
      footer={<Button variant="accent" label="Continue" onPress={onContinue} />}
    >
      <SectionHeader title={planName} detail={paidUntil} />
      <Card className="p-4">
        <BenefitList />
      </Card>
      <AppText variant="caption" color="secondary" className="mt-3 text-center">
        Change or cancel your plan any time from Settings.
      </AppText>
    </Screen>
  );
}
