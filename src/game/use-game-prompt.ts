import { useState } from 'react';
import { create } from 'zustand';

import { type GameSheet, getGamePrompt } from './game-sheet';
import type { LiveGame } from './use-live-game';

/** Shared by Game and the bench display, so that the keeper question opens once per half time. */
const useKeeperPromptStore = create<{ dismissedKey?: string }>(() => ({}));

type GamePromptState = {
  promptSheet: GameSheet | undefined;
  /** Does nothing unless closedSheet asks the question that is currently due. */
  dismissPrompt: (closedSheet: GameSheet | undefined) => void;
};

/** Returns the sheet that opens unprompted, until it is dismissed. */
export function useGamePrompt({ game, nowMs }: LiveGame): GamePromptState {
  const [dismissedCatchUpKey, setDismissedCatchUpKey] = useState<string>();
  const dismissedKeeperKey = useKeeperPromptStore(({ dismissedKey }) => dismissedKey);

  const prompt = getGamePrompt(game, nowMs);
  if (!prompt && dismissedCatchUpKey !== undefined) setDismissedCatchUpKey(undefined);
  const isDismissed = prompt?.key === dismissedCatchUpKey || prompt?.key === dismissedKeeperKey;

  function dismissPrompt(closedSheet: GameSheet | undefined): void {
    if (!prompt || prompt.sheet.type !== closedSheet?.type) return;
    if (prompt.sheet.type === 'catchUp') setDismissedCatchUpKey(prompt.key);
    else useKeeperPromptStore.setState({ dismissedKey: prompt.key });
  }

  return { promptSheet: isDismissed ? undefined : prompt?.sheet, dismissPrompt };
}
