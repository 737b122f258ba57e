import type { ReactElement } from 'react';
import { View } from 'react-native';

import { EmptyState, Notice, SectionHeader } from '@/components/ui';

import { PlayerList } from './PlayerList';
import { getActivePlayers, type Team } from '../../team';

type Props = { team: Team };

export function ReadOnlySquad({ team }: Props): ReactElement {
  return (
    <PlayerList
      team={team}
      header={
        <View className="pt-1">
          <Notice
            tone="warning"
            icon="lock-closed"
            title="This team is read-only"
            message="The free plan covers one team. Everything here is kept, and Pro unlocks it again."
          />
          {getActivePlayers(team).length > 0 && <SectionHeader title="Squad" />}
        </View>
      }
      emptyState={
        <EmptyState
          icon="shirt"
          title="No players yet"
          message="Unlock this team to add players."
        />
      }
    />
  );
}
