import { useMemo, useState } from 'react';

import type { Game, Rotation } from '@/game-state';

import {
  applyDraft,
  createDraft,
  isSameDraft,
  type DraftResult,
  type RotationDraft,
} from './rotation-draft';

type RotationDraftState = {
  draft: RotationDraft;
  isChanged: boolean;
  /** The game as it would be with the draft saved. */
  preview: DraftResult;
  previewMs: number;
  updateDraft: (changes: Partial<RotationDraft>) => void;
  /** Applies the draft at the current time, which may have made it invalid since the preview. */
  submitDraft: () => DraftResult;
};

export function useRotationDraft(game: Game, rotation: Rotation): RotationDraftState {
  const [initialDraft] = useState(() => createDraft(game, rotation));
  const [draft, setDraft] = useState(initialDraft);
  // The preview follows input and not the ticking clock, which must not run the planner.
  const [previewMs, setPreviewMs] = useState(Date.now);
  const isChanged = !isSameDraft(draft, initialDraft);

  const preview = useMemo(
    (): DraftResult => (isChanged ? applyDraft(game, draft, previewMs) : { ok: true, game }),
    [draft, game, isChanged, previewMs],
  );

  function updateDraft(changes: Partial<RotationDraft>): void {
    setDraft({ ...draft, ...changes });
    setPreviewMs(Date.now());
  }

  function submitDraft(): DraftResult {
    // Before kick-off the result does not depend on the time, so the planner need not run again.
    if (game.state === 'ready') return preview;

    const nowMs = Date.now();
    const result = applyDraft(game, draft, nowMs);
    if (!result.ok) setPreviewMs(nowMs);
    return result;
  }

  return { draft, isChanged, preview, previewMs, updateDraft, submitDraft };
}
