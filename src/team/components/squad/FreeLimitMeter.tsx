import type { ReactElement } from 'react';

import { AppText, Card, Icon, Notice } from '@/components/ui';
import { useAppNavigation } from '@/navigation';
import { FREE_GAME_LIMIT_TEXT, FREE_PLAYER_LIMIT } from '@/subscription';

import { formatFreePlayerCount } from '../../free-limit-text';

type Props = { playerCount: number };

export function FreeLimitMeter({ playerCount }: Props): ReactElement {
  const navigation = useAppNavigation();
  const upgradeAction = {
    label: 'Get Pro',
    onPress: () => navigation.navigate('Paywall', { trigger: 'playerLimit' }),
  };

  if (playerCount > FREE_PLAYER_LIMIT) {
    return (
      <Notice
        tone="warning"
        icon="people"
        title="Over the free limit"
        message={`${FREE_GAME_LIMIT_TEXT}. All ${playerCount} stay in your squad.`}
        action={upgradeAction}
      />
    );
  }
  if (playerCount === FREE_PLAYER_LIMIT) {
    return (
      <Notice
        tone="warning"
        icon="people"
        title={formatFreePlayerCount(playerCount)}
        message="Pro has room for everyone."
        action={upgradeAction}
      />
    );
  }
  return (
    <Card className="min-h-12 flex-row items-center gap-1 px-4 py-2">
      <AppText variant="captionStrong" color="secondary" className="flex-1">
        {formatFreePlayerCount(playerCount)}
      </AppText>
      {Array.from({ length: FREE_PLAYER_LIMIT }, (_, index) => (
        <Icon key={index} name="shirt" color={index < playerCount ? 'brand' : 'bench'} />
      ))}
    </Card>
  );
}
