import { useMemo } from 'react';

import { createGame, hasManualRotations, type Game } from '@/game-state';

import { updateDraft, useStoredDraft } from './draft-store';
import { createGameInput, getInputKey } from './game-input';
import type { GameDraft } from './use-game-draft';

type DraftPlan = {
  game: Game;
  /** True if manual edits were made for another lineup or setup. */
  hasOutdatedEdits: boolean;
  setGame: (game: Game) => void;
  discardEdits: () => void;
};

/** Returns the draft's game, with its manual edits while the lineup and the setup are unchanged. */
export function useDraftPlan({ team, config, lineup }: GameDraft): DraftPlan {
  const editedPlan = useStoredDraft(team.id)?.editedPlan;
  const input = useMemo(() => createGameInput(team, config, lineup), [team, config, lineup]);
  const inputKey = getInputKey(input);
  const editedGame = editedPlan?.inputKey === inputKey ? editedPlan.game : undefined;
  const game = useMemo(() => editedGame ?? createGame(input), [editedGame, input]);

  function discardEdits(): void {
    updateDraft(team.id, { editedPlan: undefined });
  }

  function setGame(nextGame: Game): void {
    if (hasManualRotations(nextGame))
      updateDraft(team.id, { editedPlan: { inputKey, game: nextGame } });
    else discardEdits();
  }

  return { game, hasOutdatedEdits: editedPlan !== undefined && !editedGame, setGame, discardEdits };
}
