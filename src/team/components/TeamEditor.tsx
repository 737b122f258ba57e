import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Button, IconButton, Screen, ScreenHeader, SegmentedControl } from '@/components/ui';
import { HistoryTab, SeasonTab } from '@/history';
import { useAppNavigation } from '@/navigation';
import { checkEditTeam } from '@/subscription';

import { formatTeamSubtitle, getActivePlayers, type Team } from '../team';
import { useLimitContext } from '../team-store';
import type { RenderDeleteSheet } from './details/EditTeamSheet';
import { DemoSquad } from './squad/DemoSquad';
import { EditableSquad } from './squad/EditableSquad';
import { ReadOnlySquad } from './squad/ReadOnlySquad';
import { TeamSheet, type TeamSheetState } from './TeamSheet';

const TABS = [
  { value: 'players', label: 'Players' },
  { value: 'history', label: 'History' },
  { value: 'season', label: 'Season' },
] as const;

type Tab = (typeof TABS)[number]['value'];

type Props = { team: Team; renderDeleteSheet: RenderDeleteSheet };

export function TeamEditor({ team, renderDeleteSheet }: Props): ReactElement {
  const navigation = useAppNavigation();
  const isReadOnly = checkEditTeam(useLimitContext(), team) !== undefined;
  const [tab, setTab] = useState<Tab>('players');
  const [sheet, setSheet] = useState<TeamSheetState>();

  function openEditTeam(): void {
    setSheet({ type: 'editTeam' });
  }

  function renderTab(): ReactElement {
    if (tab === 'history') {
      return (
        <HistoryTab
          teamId={team.id}
          onDeletePress={(game) => setSheet({ type: 'deleteGame', game })}
        />
      );
    }
    if (tab === 'season') return <SeasonTab teamId={team.id} players={team.players} />;
    if (team.isDemo) return <DemoSquad team={team} onSportPress={openEditTeam} />;
    return isReadOnly ? (
      <ReadOnlySquad team={team} />
    ) : (
      <EditableSquad team={team} onOpenSheet={setSheet} />
    );
  }

  function renderFooter(): ReactElement | undefined {
    if (isReadOnly) {
      return (
        <Button
          label="Unlock with Pro"
          icon="lock-open"
          variant="accent"
          onPress={() => navigation.navigate('Paywall', { trigger: 'readOnlyTeam' })}
        />
      );
    }
    if (getActivePlayers(team).length === 0) return undefined;
    return (
      <Button
        label="Set up a game"
        icon="stopwatch"
        onPress={() => navigation.navigate('GameSetup', { teamId: team.id })}
      />
    );
  }

  function renderHeaderButton(): ReactElement | undefined {
    if (team.isDemo) return undefined;
    return isReadOnly ? (
      <IconButton
        icon="trash-outline"
        label={`Delete ${team.name}`}
        onPress={() => setSheet({ type: 'deleteTeam' })}
      />
    ) : (
      <IconButton icon="create-outline" label="Edit team" onPress={openEditTeam} />
    );
  }

  const header = (
    <View className="gap-3">
      <ScreenHeader
        title={team.name}
        subtitle={formatTeamSubtitle(team)}
        trailing={renderHeaderButton()}
      />
      <SegmentedControl
        label="Team sections"
        optionRole="tab"
        options={TABS}
        value={tab}
        onChange={setTab}
      />
    </View>
  );

  return (
    <Screen
      header={header}
      scrollable={false}
      footer={renderFooter()}
      sheet={
        sheet && (
          <TeamSheet
            team={team}
            sheet={sheet}
            renderDeleteSheet={renderDeleteSheet}
            onClose={() => setSheet(undefined)}
          />
        )
      }
    >
      {renderTab()}
    </Screen>
  );
}
