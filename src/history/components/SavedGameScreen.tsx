import { useState, type ReactElement } from 'react';

import { SummaryView } from '@/components/summary';
import { Button, EmptyState, Screen, ScreenHeader } from '@/components/ui';
import type { ScreenProps } from '@/navigation';

import { findLoadedGame } from '../history-store';
import { DeleteGameSheet } from './DeleteGameSheet';

export function SavedGameScreen({ navigation, route }: ScreenProps<'SavedGame'>): ReactElement {
  const { teamId, gameId } = route.params;
  // A deleted game stays on screen during the transition back to the list.
  const [game] = useState(() => findLoadedGame({ id: gameId, teamId }));
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);

  if (!game) {
    return (
      <Screen header={<ScreenHeader title="Saved game" />}>
        <EmptyState
          icon="bookmarks"
          title="This game isn’t here"
          message="Go back to History to see the saved games."
        />
      </Screen>
    );
  }

  return (
    <SummaryView
      game={game}
      footer={
        <Button
          label="Delete from history"
          icon="trash-outline"
          variant="secondary"
          onPress={() => setIsConfirmingDeletion(true)}
        />
      }
      sheet={
        isConfirmingDeletion && (
          <DeleteGameSheet
            game={game}
            onClose={() => setIsConfirmingDeletion(false)}
            onDeleted={navigation.goBack}
          />
        )
      }
    />
  );
}
