import type { AlertContent, AlertPermission, AlertScheduler } from '@/services';

type RecordedAlert = AlertContent & { id: string; atEpochMs: number; sound: boolean };

type Options = {
  permission?: AlertPermission;
  /** The permission after the system prompt. */
  promptResult?: AlertPermission;
};

type AlertFake = AlertScheduler & {
  /** Returns the alerts that are still to fire, earliest first. */
  getPendingAlerts(): RecordedAlert[];
  /** Returns the alerts that were pending when the system time reached them. */
  getFiredAlerts(): RecordedAlert[];
  getPromptCount(): number;
  /** Simulates a change in the system settings. */
  setPermission(permission: AlertPermission): void;
  emitTap(): void;
};

/** Like the operating system, the fake follows the system time and needs no JavaScript timer. */
export function createAlertFake(options: Options = {}): AlertFake {
  const { promptResult = 'granted' } = options;
  let { permission = 'granted' } = options;
  let promptCount = 0;
  let pendingAlerts: RecordedAlert[] = [];
  const firedAlerts: RecordedAlert[] = [];
  const tapListeners = new Set<() => void>();

  function fireDueAlerts(): void {
    const nowMs = Date.now();
    firedAlerts.push(...pendingAlerts.filter(({ atEpochMs }) => atEpochMs <= nowMs));
    pendingAlerts = pendingAlerts.filter(({ atEpochMs }) => atEpochMs > nowMs);
  }

  function removeAlert(id: string): void {
    fireDueAlerts();
    pendingAlerts = pendingAlerts.filter((alert) => alert.id !== id);
  }

  return {
    async getPermission() {
      return permission;
    },
    async requestPermission() {
      if (permission === 'requestable') {
        promptCount += 1;
        permission = promptResult;
      }
      return permission;
    },
    async schedule(id, atEpochMs, sound, content) {
      if (permission !== 'granted') return 'denied';

      removeAlert(id);
      pendingAlerts.push({ id, atEpochMs, sound, ...content });
      pendingAlerts.sort((a, b) => a.atEpochMs - b.atEpochMs);
      return 'scheduled';
    },
    async cancel(id) {
      removeAlert(id);
    },
    async cancelAll() {
      fireDueAlerts();
      pendingAlerts = [];
    },
    subscribeToTaps(listener) {
      tapListeners.add(listener);
      return () => tapListeners.delete(listener);
    },
    async openSystemSettings() {},

    getPendingAlerts() {
      fireDueAlerts();
      return [...pendingAlerts];
    },
    getFiredAlerts() {
      fireDueAlerts();
      return [...firedAlerts];
    },
    getPromptCount() {
      return promptCount;
    },
    setPermission(nextPermission) {
      permission = nextPermission;
    },
    emitTap() {
      for (const listener of tapListeners) listener();
    },
  };
}
