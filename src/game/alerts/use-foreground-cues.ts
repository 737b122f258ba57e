import { useEffect } from 'react';
import { AccessibilityInfo, AppState } from 'react-native';

import { type Cue, findCue, formatCue, ignoreRejection, playCue } from '@/alert';
import { showToast } from '@/components/ui';
import { useServices } from '@/services';

import { useGameStore } from '../game-store';
import { type LiveGame, subscribeToLiveGame } from '../use-live-game';

/** Both functions must keep their identity between renders. */
export type GameRoute = { onOpenGame: () => void; isGameVisible: () => boolean };

/** The iOS state 'inactive' counts as the foreground, because no notification is presented in it. */
function subscribeToCues(listener: (cue: Cue) => void): () => void {
  let previous: LiveGame | undefined;
  return subscribeToLiveGame((liveGame) => {
    // No snapshot is kept in the background, so returning from it replays nothing.
    const current = AppState.currentState === 'background' ? undefined : liveGame;
    const cue = previous && current && findCue(previous, current);
    previous = current;
    if (cue) listener(cue);
  });
}

/** A toast is announced to screen readers too. */
function announceCue(cue: Cue, { onOpenGame, isGameVisible }: GameRoute): void {
  if (isGameVisible()) {
    AccessibilityInfo.announceForAccessibility(formatCue(cue));
    return;
  }
  const action = { label: 'Open game', onPress: onOpenGame };
  showToast({ title: cue.title, message: cue.pairsText, tone: 'warning', action });
}

export function useForegroundCues({ onOpenGame, isGameVisible }: GameRoute): void {
  const services = useServices();
  const hasGame = useGameStore(({ game }) => game !== null);

  useEffect(() => {
    if (hasGame) void ignoreRejection(services.audio.prepareCues());
  }, [services, hasGame]);

  useEffect(() => {
    return subscribeToCues((cue) => {
      playCue(services, cue);
      announceCue(cue, { onOpenGame, isGameVisible });
    });
  }, [services, onOpenGame, isGameVisible]);

  // The system would otherwise resume an interrupted cue on return to the foreground.
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'background') void ignoreRejection(services.audio.stopCues());
    });
    return () => subscription.remove();
  }, [services]);
}
