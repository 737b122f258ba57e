import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText, Button, Screen } from '@/components/ui';
import { LiveGameCard, useGameStore } from '@/game';
import { useAppNavigation } from '@/navigation';
import { usePreferences } from '@/preferences';
import { FREE_PLAYER_LIMIT, useIsPro } from '@/subscription';
import { DEMO_TEAM_ID, useTeam } from '@/team';

import { useTeamNavigation } from '../use-team-navigation';
import { DemoSection } from './DemoSection';
import { EqualTimeIllustration } from './EqualTimeIllustration';
import { TeamsHeader } from './TeamsHeader';

/** The illustration gets the height that these parts leave, so the buttons need no scrolling. */
const HEADER_AND_BUTTONS_HEIGHT = 270;
const TEXT_HEIGHT = 140;
const DEMO_SECTION_HEIGHT = 130;

/** The Teams screen of a user who has no team of their own. */
export function WelcomeView(): ReactElement {
  const navigation = useAppNavigation();
  const { openNewTeam } = useTeamNavigation();
  const { height, fontScale } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const isPro = useIsPro();
  const hasActiveGame = useGameStore(({ game }) => game !== null);
  const showDemoTeam = usePreferences((preferences) => preferences.showDemoTeam);
  const hasTriedDemo = useTeam(DEMO_TEAM_ID)?.config !== undefined;

  const hasDemoSection = showDemoTeam && hasTriedDemo;
  // Larger text has both taller lines and more of them.
  const textHeight = TEXT_HEIGHT * fontScale ** 2;
  const contentHeight =
    HEADER_AND_BUTTONS_HEIGHT + textHeight + (hasDemoSection ? DEMO_SECTION_HEIGHT : 0);
  const hero = hasActiveGame ? (
    <View className="pt-2.5">
      <LiveGameCard />
    </View>
  ) : (
    <EqualTimeIllustration maxHeight={height - insets.top - insets.bottom - contentHeight} />
  );

  return (
    <Screen headerSurface="scoreboard" header={<TeamsHeader />} hero={hero}>
      <View className="gap-2 px-1 pb-2 pt-6">
        <AppText role="heading" variant="display">
          {'Equal game time\nfor every player.'}
        </AppText>
        <AppText color="secondary">
          Evenbench plans the subs, runs the clock and tells you who comes off next.
        </AppText>
      </View>
      {hasDemoSection && <DemoSection />}
      <View className="grow justify-end gap-2.5 pt-3">
        <Button label="Create your first team" icon="add" onPress={openNewTeam} />
        {showDemoTeam && (
          <Button
            label="Try the demo"
            icon="play"
            variant="secondary"
            onPress={() => navigation.navigate('GameSetup', { teamId: DEMO_TEAM_ID })}
          />
        )}
        <AppText variant="caption" color="secondary" className="text-center">
          {isPro
            ? 'You have Pro: unlimited teams and players.'
            : `Free for one team of up to ${FREE_PLAYER_LIMIT} players. No account.`}
        </AppText>
      </View>
    </Screen>
  );
}
