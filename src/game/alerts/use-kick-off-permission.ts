import { useEffect } from 'react';

import { assignHintToGame, refreshPermission, requestPermission, useAlertHintStore } from '@/alert';
import { showToast } from '@/components/ui';
import { type AlertScheduler, useServices } from '@/services';

import { useGameStore } from '../game-store';
import { selectGameIdInPlay } from './game-selectors';

export const PERMISSION_EXPLANATION =
  'Allow notifications to get sub warnings while your phone is locked.';

/** Android freezes animations behind the system prompt, so the toast has to slide in first. */
const PROMPT_DELAY_MS = 400;

async function ensurePermission(scheduler: AlertScheduler, gameId: string): Promise<void> {
  let permission = await refreshPermission(scheduler);
  if (permission === 'requestable' && !useAlertHintStore.getState().isPromptRefused) {
    showToast({ title: PERMISSION_EXPLANATION, tone: 'info' });
    await new Promise((resolve) => setTimeout(resolve, PROMPT_DELAY_MS));
    permission = await requestPermission(scheduler);
  }
  if (permission !== undefined && permission !== 'granted') assignHintToGame(gameId);
}

/** Asks for permission once the clock has started, so that the prompt cannot delay it. */
export function useKickOffPermission(): void {
  const { alertScheduler } = useServices();
  const gameId = useGameStore(selectGameIdInPlay);

  useEffect(() => {
    if (gameId !== undefined) void ensurePermission(alertScheduler, gameId);
  }, [alertScheduler, gameId]);
}
