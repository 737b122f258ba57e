import { z } from 'zod';

import { createPersistedStore } from '@/storage';

const hintSchema = z.object({
  /** The only game that shows the hint about missing notification permission. */
  gameId: z.string().nullable(),
  isDismissed: z.boolean(),
  /** Android permits a second prompt after a refusal, and does not report the first. */
  isPromptRefused: z.boolean(),
});

export const useAlertHintStore = createPersistedStore(
  { key: 'alertHint', label: 'your warning settings', schema: hintSchema },
  { gameId: null, isDismissed: false, isPromptRefused: false },
);

/** Does nothing if the hint has been assigned to a game before. */
export function assignHintToGame(gameId: string): void {
  if (useAlertHintStore.getState().gameId === null) useAlertHintStore.setState({ gameId });
}

export function dismissHint(): void {
  useAlertHintStore.setState({ isDismissed: true });
}

export function recordPromptRefusal(): void {
  useAlertHintStore.setState({ isPromptRefused: true });
}
