import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText, Button, LogoMark, Pill, Scoreboard } from '@/components/ui';
import { useAppNavigation } from '@/navigation';

import { useIsPro } from '../entitlement-store';
import { FREE_PLAYER_LIMIT } from '../limits';
import { usePlanText } from '../use-plan-text';

export function SubscriptionCard(): ReactElement {
  const navigation = useAppNavigation();
  const isPro = useIsPro();
  const { planName, paidUntil } = usePlanText();
  return (
    <Scoreboard className="flex-row items-center gap-3 rounded-card p-4">
      <LogoMark size={46} />
      <View accessible className="flex-1">
        <AppText variant="heading" color="on-scoreboard">
          {isPro ? 'Evenbench Pro' : 'Free plan'}
        </AppText>
        <AppText variant="caption" color="on-scoreboard-secondary">
          {isPro ? planName : `One team of ${FREE_PLAYER_LIMIT} players`}
        </AppText>
        {isPro && paidUntil !== undefined && (
          <AppText variant="caption" color="on-scoreboard-secondary">
            {paidUntil}
          </AppText>
        )}
      </View>
      {isPro ? (
        <Pill label="Active" tone="success" />
      ) : (
        <Button
          variant="accent"
          size="small"
          label="Get Pro"
          onPress={() => navigation.navigate('Paywall', { trigger: 'settings' })}
        />
      )}
    </Scoreboard>
  );
}
