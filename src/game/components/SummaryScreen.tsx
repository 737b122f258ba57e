import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { SummaryView } from '@/components/summary';
import { Button, ConfirmSheet, FieldError, Notice, TouchBlocker } from '@/components/ui';
import { getGameSummary, type GameSummary } from '@/game-state';
import { deleteSavedGame, saveGame } from '@/history';
import { useAppNavigation } from '@/navigation';
import { useHapticFeedback } from '@/preferences';

import { clearActiveGame, useGameStore } from '../game-store';

type SaveStatus = 'unsaved' | 'saving' | 'failed' | 'saved';

function readFinishedGame(): GameSummary | undefined {
  const { game } = useGameStore.getState();
  return game?.state === 'finished' ? getGameSummary(game) : undefined;
}

/** Another game can have started while a slow write was pending. */
function clearFinishedGame(gameId: string): void {
  if (useGameStore.getState().game?.id === gameId) clearActiveGame();
}

type FooterProps = {
  status: SaveStatus;
  onSave: () => void;
  onDiscard: () => void;
  onDone: () => void;
};

function SummaryFooter({ status, onSave, onDiscard, onDone }: FooterProps): ReactElement {
  if (status === 'saved') {
    return (
      <>
        <Notice tone="success" title="Saved to history" message="It counts towards the season." />
        <Button label="Done" onPress={onDone} />
        <TouchBlocker />
      </>
    );
  }

  return (
    <>
      {status === 'failed' && <FieldError message="This game isn’t saved yet. Please try again." />}
      <View className="flex-row gap-2.5">
        <Button
          label="Discard"
          variant="secondary"
          disabled={status === 'saving'}
          onPress={onDiscard}
        />
        <Button
          label="Save to history"
          icon="bookmark"
          loading={status === 'saving'}
          onPress={onSave}
          className="flex-1"
        />
      </View>
    </>
  );
}

export function SummaryScreen(): ReactElement | null {
  const navigation = useAppNavigation();
  const playFeedback = useHapticFeedback();
  // The summary stays on screen after saving has cleared the active game.
  const [summary] = useState(readFinishedGame);
  const [status, setStatus] = useState<SaveStatus>('unsaved');
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  if (!summary) return null;

  async function saveSummary(game: GameSummary): Promise<void> {
    setStatus('saving');
    const isStored = await saveGame(game);
    setStatus(isStored ? 'saved' : 'failed');
    if (!isStored) return;

    clearFinishedGame(game.id);
    playFeedback('success');
  }

  function discardSummary(game: GameSummary): void {
    // An interrupted or failed save can have left a copy or a pending write.
    deleteSavedGame(game);
    clearFinishedGame(game.id);
    navigation.popTo('Teams');
  }

  return (
    <SummaryView
      game={summary}
      footer={
        <SummaryFooter
          status={status}
          onSave={() => saveSummary(summary)}
          onDiscard={() => setIsConfirmingDiscard(true)}
          onDone={() => navigation.popTo('Teams')}
        />
      }
      sheet={
        isConfirmingDiscard && (
          <ConfirmSheet
            title="Discard this game?"
            message="It won’t appear in History or count towards the season. You can’t undo this."
            confirmLabel="Discard game"
            onConfirm={() => discardSummary(summary)}
            onClose={() => setIsConfirmingDiscard(false)}
          />
        )
      }
    />
  );
}
