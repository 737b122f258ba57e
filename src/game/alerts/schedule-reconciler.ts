import { AppState } from 'react-native';

import { ignoreRejection, type ScheduledAlert } from '@/alert';
import type { AlertScheduler } from '@/services';

type ScheduleReconciler = {
  /** Applies the difference between the pending alerts and getExpectedAlerts(). */
  updateSchedule(): void;
  /** Cancels every alert, including those of an earlier process, then updates the schedule. */
  resetSchedule(): void;
};

/** Makes one call to scheduler at a time, so that a slow call cannot overtake a later one. */
export function createScheduleReconciler(
  scheduler: AlertScheduler,
  getExpectedAlerts: () => ScheduledAlert[],
): ScheduleReconciler {
  // A call that fails leaves this map unchanged, so the next update repeats it.
  const scheduledAlertsById = new Map<string, ScheduledAlert>();
  let queue = Promise.resolve();

  async function scheduleAlert(alert: ScheduledAlert): Promise<void> {
    const { id, atEpochMs, sound, content } = alert;
    const result = await scheduler.schedule(id, atEpochMs, sound, content);
    if (result === 'scheduled') scheduledAlertsById.set(id, alert);
  }

  async function cancelAlert({ id, atEpochMs }: ScheduledAlert): Promise<void> {
    // The system may not have presented an alert that has only just fallen due.
    if (AppState.currentState === 'background' && atEpochMs <= Date.now()) return;

    await scheduler.cancel(id);
    scheduledAlertsById.delete(id);
  }

  async function cancelAllAlerts(): Promise<void> {
    await scheduler.cancelAll();
    scheduledAlertsById.clear();
  }

  /** Reads the expected alerts when it runs, so the passes queued by rapid changes do nothing. */
  async function applyExpectedAlerts(): Promise<void> {
    const expectedAlerts = getExpectedAlerts();
    const expectedKeys = new Set(expectedAlerts.map((alert) => JSON.stringify(alert)));
    for (const alert of scheduledAlertsById.values()) {
      if (!expectedKeys.has(JSON.stringify(alert))) await ignoreRejection(cancelAlert(alert));
    }
    for (const alert of expectedAlerts) {
      if (!scheduledAlertsById.has(alert.id)) await ignoreRejection(scheduleAlert(alert));
    }
  }

  function enqueueTask(task: () => Promise<void>): void {
    queue = ignoreRejection(queue.then(task));
  }

  return {
    updateSchedule() {
      enqueueTask(applyExpectedAlerts);
    },
    resetSchedule() {
      enqueueTask(cancelAllAlerts);
      enqueueTask(applyExpectedAlerts);
    },
  };
}
