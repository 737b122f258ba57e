import { useState } from 'react';
import { z } from 'zod';

import { useGameStore } from '@/game';
import { gameSchema, hasKickedOff } from '@/game-state';
import { createPersistedStore } from '@/storage';
import { findTeam, useTeamStore } from '@/team';

import { savedLineupSchema } from './lineup/saved-lineup';

const MS_PER_DAY = 86_400_000;

/** An older draft was either prepared a week ahead or made for a game that was cancelled. */
const STALE_DRAFT_AGE_MS = 6 * MS_PER_DAY;

const storedDraftSchema = z.object({
  teamId: z.string(),
  updatedAtMs: z.number(),
  lineup: savedLineupSchema.optional(),
  /** A plan with manual edits. It applies while the lineup and the setup match planKey. */
  editedPlan: z.object({ planKey: z.string(), game: gameSchema }).optional(),
});

type StoredDraft = z.infer<typeof storedDraftSchema>;

/** The user's changes to each team's next game. A team without a draft gets the proposal. */
export const useDraftStore = createPersistedStore(
  {
    key: 'gameDrafts',
    label: 'your next lineup',
    schema: z.object({ drafts: z.array(storedDraftSchema) }),
  },
  { drafts: [] },
);

/** Renders only when the result of select changes. */
export function useStoredDraft<Value>(
  teamId: string,
  select: (draft: StoredDraft | undefined) => Value,
): Value {
  return useDraftStore(({ drafts }) => select(drafts.find((draft) => draft.teamId === teamId)));
}

export function useIsDraftStale(teamId: string): boolean {
  const [mountedAtMs] = useState(Date.now);
  return useStoredDraft(
    teamId,
    (draft) => draft !== undefined && mountedAtMs - draft.updatedAtMs > STALE_DRAFT_AGE_MS,
  );
}

export function updateDraft(
  teamId: string,
  changes: Pick<StoredDraft, 'lineup' | 'editedPlan'>,
): void {
  const { drafts } = useDraftStore.getState();
  const currentDraft = drafts.find((draft) => draft.teamId === teamId);
  const otherDrafts = drafts.filter((draft) => draft !== currentDraft);
  const nextDraft = { ...currentDraft, ...changes, teamId, updatedAtMs: Date.now() };
  useDraftStore.setState({ drafts: [...otherDrafts, nextDraft] });
}

function discardDrafts(shouldDiscard: (draft: StoredDraft) => boolean): void {
  const { drafts } = useDraftStore.getState();
  if (!drafts.some(shouldDiscard)) return;
  useDraftStore.setState({ drafts: drafts.filter((draft) => !shouldDiscard(draft)) });
}

// A draft lasts until kick-off, so that a lineup can still be corrected after "Start game".
useGameStore.subscribe(({ game }, { game: previousGame }) => {
  if (game && previousGame && hasKickedOff(game) && !hasKickedOff(previousGame)) {
    discardDrafts((draft) => draft.teamId === game.teamId);
  }
});

// Only a team that was present counts as deleted: while teams are unread, every draft is kept.
useTeamStore.subscribe((_state, { teams: previousTeams }) => {
  discardDrafts(({ teamId }) => previousTeams.some(({ id }) => id === teamId) && !findTeam(teamId));
});
