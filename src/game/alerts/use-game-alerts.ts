import { useEffect } from 'react';

import { useServices } from '@/services';

import { useAlertSchedule } from './use-alert-schedule';
import { type GameRoute, useForegroundCues } from './use-foreground-cues';
import { useKeepAwakeDuringGame } from './use-keep-awake';
import { useKickOffPermission } from './use-kick-off-permission';

/** Delivers the active game's warnings on every screen. Mount it once, after the stores load. */
export function useGameAlerts({ onOpenGame, isGameVisible }: GameRoute): void {
  const { alertScheduler } = useServices();

  useAlertSchedule();
  useForegroundCues({ onOpenGame, isGameVisible });
  useKickOffPermission();
  useKeepAwakeDuringGame();

  // A tap that launches the app needs no listener, because every launch opens the active game.
  useEffect(() => alertScheduler.subscribeToTaps(onOpenGame), [alertScheduler, onOpenGame]);
}
