import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button, EmptyState, SectionHeader } from '@/components/ui';
import { useAppNavigation } from '@/navigation';
import { useIsPro, useLimitGuard } from '@/subscription';

import { FreeLimitMeter } from './FreeLimitMeter';
import { PlayerList } from './PlayerList';
import { checkNewPlayers } from '../../player-actions';
import { getActivePlayers, type Team } from '../../team';
import type { TeamSheetState } from '../TeamSheet';

type Props = { team: Team; onOpenSheet: (sheet: TeamSheetState) => void };

export function EditableSquad({ team, onOpenSheet }: Props): ReactElement {
  const navigation = useAppNavigation();
  const runGuarded = useLimitGuard();
  const isPro = useIsPro();
  const playerCount = getActivePlayers(team).length;

  function openAddPlayer(): void {
    runGuarded(
      () => checkNewPlayers(team.id, 1),
      () => onOpenSheet({ type: 'addPlayer' }),
    );
  }

  const pasteAction = {
    label: 'Paste a list',
    onPress: () => navigation.navigate('PasteRoster', { teamId: team.id }),
  };

  return (
    <PlayerList
      team={team}
      header={
        <>
          {!isPro && (
            <View className="pt-1">
              <FreeLimitMeter playerCount={playerCount} />
            </View>
          )}
          {playerCount > 0 && <SectionHeader title="Squad" action={pasteAction} />}
        </>
      }
      emptyState={
        <EmptyState
          icon="shirt"
          title="Who’s in the squad?"
          message="Add players one at a time, or paste the list from your team chat or a spreadsheet."
        >
          <Button label="Add player" icon="add" onPress={openAddPlayer} />
          <Button {...pasteAction} icon="clipboard-outline" variant="secondary" />
        </EmptyState>
      }
      onPlayerPress={(player) => onOpenSheet({ type: 'editPlayer', player })}
      onAddPress={openAddPlayer}
    />
  );
}
