import { useState, type ReactElement, type ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';

import { Button, ConfirmSheet, EmptyState, Logo, Screen, TextButton } from '@/components/ui';
import { clearActiveGame, useGameStore } from '@/game';
import { useAppNavigation } from '@/navigation';

import { getActiveGameStackState } from '../active-game-route';

/** Resetting the stack gives every route a new key, which remounts the screen that threw. */
function ErrorScreen(): ReactElement {
  const navigation = useAppNavigation();
  const hasGame = useGameStore((state) => state.game !== null);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  function openTeams(): void {
    navigation.reset({ routes: [{ name: 'Teams' }] });
  }

  function discardGame(): void {
    openTeams();
    clearActiveGame();
  }

  return (
    <Screen
      header={<Logo />}
      headerSurface="scoreboard"
      footer={
        <>
          {hasGame && (
            <Button
              label="Back to the game"
              variant="accent"
              onPress={() => navigation.reset(getActiveGameStackState())}
            />
          )}
          <Button
            label="Go to your teams"
            variant={hasGame ? 'secondary' : 'primary'}
            onPress={openTeams}
          />
        </>
      }
      sheet={
        isConfirmingDiscard && (
          <ConfirmSheet
            title="Discard this game?"
            message="Its minutes will be lost. Your teams and saved games are kept."
            confirmLabel="Discard game"
            onConfirm={discardGame}
            onClose={() => setIsConfirmingDiscard(false)}
          />
        )
      }
    >
      <EmptyState
        icon="bandage"
        title="Something went wrong"
        message={
          hasGame ? 'Your game and its clock are safe.' : 'Your teams and saved games are safe.'
        }
      >
        {hasGame && (
          <TextButton
            label="Keeps happening? Discard the game"
            variant="captionStrong"
            color="secondary"
            onPress={() => setIsConfirmingDiscard(true)}
          />
        )}
      </EmptyState>
    </Screen>
  );
}

type Props = { children: ReactNode };

export function ScreenErrorBoundary({ children }: Props): ReactElement {
  return <ErrorBoundary FallbackComponent={ErrorScreen}>{children}</ErrorBoundary>;
}
