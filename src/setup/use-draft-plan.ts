import { useMemo } from 'react';

import { createGame, hasManualRotations, type Game } from '@/game-state';

import { updateDraft, useStoredDraft } from './draft-store';
import { createGameInput, getPlanKey, mergeGameInput } from './game-input';
import type { GameDraft } from './use-game-draft';

type DraftPlan = {
  game: Game;
  /** True if manual edits were made for another lineup or setup. */
  hasOutdatedEdits: boolean;
  setGame: (game: Game) => void;
  discardEdits: () => void;
};

/** Returns the draft's game, with its manual edits for as long as they apply. */
export function useDraftPlan({ team, config, lineup }: GameDraft): DraftPlan {
  const editedPlan = useStoredDraft(team.id, (draft) => draft?.editedPlan);
  const input = useMemo(() => createGameInput(team, config, lineup), [team, config, lineup]);
  const planKey = getPlanKey(input);
  const editedGame = editedPlan?.planKey === planKey ? editedPlan.game : undefined;
  const game = useMemo(
    () => (editedGame ? mergeGameInput(editedGame, input) : createGame(input)),
    [editedGame, input],
  );

  function discardEdits(): void {
    updateDraft(team.id, { editedPlan: undefined });
  }

  function setGame(nextGame: Game): void {
    const nextPlan = hasManualRotations(nextGame) ? { planKey, game: nextGame } : undefined;
    updateDraft(team.id, { editedPlan: nextPlan });
  }

  return { game, hasOutdatedEdits: editedPlan !== undefined && !editedGame, setGame, discardEdits };
}
