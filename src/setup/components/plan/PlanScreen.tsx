import { useState, type ReactElement } from 'react';

import { PlanView } from '@/components/plan';
import { Button, Notice } from '@/components/ui';
import { getGameRouteName, setActiveGame, useGameStore } from '@/game';
import type { Game } from '@/game-state';
import { createId } from '@/lib';
import { useAppNavigation, type ScreenProps } from '@/navigation';
import { useLimitGuard } from '@/subscription';
import { checkNewGame } from '@/team';

import { ActiveGameSheet } from './ActiveGameSheet';
import { listAvailablePlayers } from '../../lineup/lineup';
import { useDraftPlan } from '../../use-draft-plan';
import { useGameDraft, type GameDraft } from '../../use-game-draft';
import { DraftLoadingScreen } from '../DraftLoadingScreen';

function DraftPlanView({ draft }: { draft: GameDraft }): ReactElement {
  const navigation = useAppNavigation();
  const runGuarded = useLimitGuard();
  const { game, hasOutdatedEdits, setGame, discardEdits } = useDraftPlan(draft);
  const [conflictingGame, setConflictingGame] = useState<Game>();

  function openGame(activeGame: Game): void {
    const name = getGameRouteName(activeGame);
    // With its key, Teams stays mounted.
    const teamsRouteKey = navigation.getState().routes[0]?.key;
    navigation.reset({ index: 1, routes: [{ name: 'Teams', key: teamsRouteKey }, { name }] });
  }

  function startGame(): void {
    runGuarded(
      () => checkNewGame(draft.team.id, listAvailablePlayers(draft.lineup).length),
      () => {
        setActiveGame({ ...game, id: createId() });
        openGame(game);
      },
    );
  }

  function requestStart(): void {
    // The screen has lost focus if the first tap of a double tap started the game.
    if (!navigation.isFocused()) return;
    const activeGame = useGameStore.getState().game;
    if (activeGame) setConflictingGame(activeGame);
    else startGame();
  }

  return (
    <PlanView
      game={game}
      subtitle="Step 3 of 3"
      onChange={setGame}
      footer={
        <>
          {hasOutdatedEdits && (
            <Notice
              title="Plan rebuilt without your edits"
              message="The lineup or setup changed after you made them."
              action={{ label: 'OK', onPress: discardEdits }}
            />
          )}
          <Button label="Start game" variant="accent" icon="play" onPress={requestStart} />
        </>
      }
      sheet={
        conflictingGame && (
          <ActiveGameSheet
            activeGame={conflictingGame}
            onOpen={() => openGame(conflictingGame)}
            onReplace={startGame}
            onClose={() => setConflictingGame(undefined)}
          />
        )
      }
    />
  );
}

export function PlanScreen({ route }: ScreenProps<'Plan'>): ReactElement {
  const draft = useGameDraft(route.params.teamId);
  return draft ? <DraftPlanView draft={draft} /> : <DraftLoadingScreen title="Plan" />;
}
