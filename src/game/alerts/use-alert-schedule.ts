import { useEffect } from 'react';
import { AppState } from 'react-native';

import {
  getScheduledAlerts,
  refreshPermission,
  type ScheduledAlert,
  usePermissionStore,
} from '@/alert';
import { usePreferences } from '@/preferences';
import { type AlertScheduler, useServices } from '@/services';

import { useGameStore } from '../game-store';
import { readLiveGame } from '../use-live-game';
import { createScheduleReconciler } from './schedule-reconciler';

function getExpectedAlerts(): ScheduledAlert[] {
  const liveGame = readLiveGame();
  if (!liveGame) return [];
  return getScheduledAlerts(liveGame.game, usePreferences.getState(), liveGame.nowMs);
}

function startAlertSchedule(scheduler: AlertScheduler): () => void {
  const { updateSchedule, resetSchedule } = createScheduleReconciler(scheduler, getExpectedAlerts);

  // In the background, the permission and the system time can change and alarms can be lost.
  function syncWithSystem(): void {
    void refreshPermission(scheduler);
    resetSchedule();
  }

  syncWithSystem();
  const unsubscribers = [
    useGameStore.subscribe(updateSchedule),
    usePreferences.subscribe(updateSchedule),
    usePermissionStore.subscribe(updateSchedule),
  ];
  const appStateSubscription = AppState.addEventListener('change', (appState) => {
    if (appState === 'active') syncWithSystem();
    // A schedule that was truncated at the alert limit is extended before JavaScript stops.
    else updateSchedule();
  });
  return () => {
    for (const unsubscribe of unsubscribers) unsubscribe();
    appStateSubscription.remove();
  };
}

/** Keeps the pending notifications equal to getScheduledAlerts for the active game. */
export function useAlertSchedule(): void {
  const { alertScheduler } = useServices();
  useEffect(() => startAlertSchedule(alertScheduler), [alertScheduler]);
}
