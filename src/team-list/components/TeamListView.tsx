import { useState, type ReactElement } from 'react';
import { FlatList, View } from 'react-native';

import { Button, CONTENT_COLUMN_CLASS, Screen, SectionHeader } from '@/components/ui';
import { LiveGameCard, useGameStore } from '@/game';
import { usePreferences } from '@/preferences';
import { checkPlanGame } from '@/subscription';
import { getActivePlayers, useLimitContext, type Team } from '@/team';

import { useTeamNavigation } from '../use-team-navigation';
import { DeleteTeamSheet } from './DeleteTeamSheet';
import { DemoSection } from './DemoSection';
import { GameDayGreeting } from './GameDayGreeting';
import { TeamCard } from './TeamCard';
import { TeamsHeader } from './TeamsHeader';

/** The cards that fit on a small phone. The others render after the first frame. */
const INITIAL_CARD_COUNT = 4;

type Props = { teams: readonly Team[] };

export function TeamListView({ teams }: Props): ReactElement {
  const { openNewTeam } = useTeamNavigation();
  const limitContext = useLimitContext();
  const hasActiveGame = useGameStore(({ game }) => game !== null);
  const showDemoTeam = usePreferences((preferences) => preferences.showDemoTeam);
  const [isEditing, setIsEditing] = useState(false);
  const [teamToDelete, setTeamToDelete] = useState<Team>();

  function finishDeletion(): void {
    setTeamToDelete(undefined);
    setIsEditing(false);
  }

  const header = (
    <View className="gap-4 pb-1">
      <TeamsHeader />
      {hasActiveGame ? <LiveGameCard /> : <GameDayGreeting />}
    </View>
  );
  const sheet = teamToDelete && (
    <DeleteTeamSheet
      team={teamToDelete}
      onDeleted={finishDeletion}
      onClose={() => setTeamToDelete(undefined)}
    />
  );

  return (
    <Screen
      headerSurface="scoreboard"
      header={header}
      scrollable={false}
      footer={<Button label="Add team" icon="add" onPress={openNewTeam} />}
      sheet={sheet}
    >
      <FlatList
        data={teams}
        extraData={isEditing}
        initialNumToRender={INITIAL_CARD_COUNT}
        windowSize={5}
        contentContainerClassName={`${CONTENT_COLUMN_CLASS} pb-5 pt-1`}
        ListHeaderComponent={
          <SectionHeader
            title="Your teams"
            action={{ label: isEditing ? 'Done' : 'Edit', onPress: () => setIsEditing(!isEditing) }}
          />
        }
        renderItem={({ item: team }) => (
          <TeamCard
            team={team}
            limit={checkPlanGame(limitContext, team, getActivePlayers(team).length)}
            isEditing={isEditing}
            onDeletePress={setTeamToDelete}
          />
        )}
        ListFooterComponent={showDemoTeam ? <DemoSection /> : null}
      />
    </Screen>
  );
}
