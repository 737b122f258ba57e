import * as fc from 'fast-check';

import { emitAppState } from '@tests/support/app-state';
import { createFakeServices } from '@tests/support/fake-services';
import { PROPERTY_PARAMETERS } from '@tests/support/game-arbitraries';
import { START_TIME_MS } from '@tests/support/stored-data';

import { createScheduleReconciler } from '../schedule-reconciler';

let scheduler;
let expectedAlerts;
let reconciler;

function createAlert(id, offsetHours = 1) {
  const content = { title: 'Prepare subs', body: 'Kai on for Ava.', vibration: true };
  return { id, atEpochMs: START_TIME_MS + offsetHours * 3_600_000, sound: true, content };
}

function initializeReconciler() {
  jest.setSystemTime(START_TIME_MS);
  scheduler = createFakeServices().alertScheduler;
  reconciler = createScheduleReconciler(scheduler, () => expectedAlerts);
}

async function applyAlerts(alerts, waitMs = 0) {
  expectedAlerts = alerts;
  reconciler.updateSchedule();
  await jest.advanceTimersByTimeAsync(waitMs);
}

function getAlertKeys(alerts) {
  return alerts.map(({ id, atEpochMs }) => `${id}@${atEpochMs}`).sort();
}

function getPendingIds() {
  return scheduler.getPendingAlerts().map(({ id }) => id);
}

/** Delays the effect of each call by the next value of latenciesMs. */
function addLatency(latenciesMs) {
  for (const methodName of ['schedule', 'cancel', 'cancelAll']) {
    const method = scheduler[methodName];
    scheduler[methodName] = async (...args) => {
      await new Promise((resolve) => setTimeout(resolve, latenciesMs.next().value));
      return method(...args);
    };
  }
}

beforeEach(initializeReconciler);

test('rapid changes on a slow scheduler leave exactly the last expected alerts', async () => {
  const alertArbitrary = fc
    .tuple(fc.constantFrom('a', 'b', 'c'), fc.integer({ min: 1, max: 3 }))
    .map(([id, offsetHours]) => createAlert(id, offsetHours));
  const changeArbitrary = fc.record({
    alerts: fc.uniqueArray(alertArbitrary, { selector: ({ id }) => id }),
    isReset: fc.boolean(),
    waitMs: fc.nat(40),
  });

  const property = fc.asyncProperty(
    fc.array(changeArbitrary, { minLength: 1 }),
    fc.infiniteStream(fc.nat(40)),
    async (changes, latenciesMs) => {
      initializeReconciler();
      addLatency(latenciesMs);
      for (const { alerts, isReset, waitMs } of changes) {
        if (isReset) reconciler.resetSchedule();
        await applyAlerts(alerts, waitMs);
      }
      await jest.runAllTimersAsync();

      expect(getAlertKeys(scheduler.getPendingAlerts())).toEqual(getAlertKeys(expectedAlerts));
    },
  );
  await fc.assert(property, PROPERTY_PARAMETERS);
});

test('an unchanged alert is not scheduled again', async () => {
  await applyAlerts([createAlert('a')]);
  const schedule = jest.spyOn(scheduler, 'schedule');

  await applyAlerts([createAlert('a'), createAlert('b')]);

  expect(schedule.mock.calls.map(([id]) => id)).toEqual(['b']);
});

test('a failed call does not block the other alerts', async () => {
  jest.spyOn(scheduler, 'schedule').mockRejectedValueOnce(new Error('Failed to schedule'));

  await applyAlerts([createAlert('a'), createAlert('b')]);

  expect(getPendingIds()).toEqual(['b']);
});

test('the next update repeats a failed schedule call', async () => {
  jest.spyOn(scheduler, 'schedule').mockRejectedValueOnce(new Error('Failed to schedule'));
  await applyAlerts([createAlert('a')]);

  await applyAlerts([createAlert('a')]);

  expect(getPendingIds()).toEqual(['a']);
});

test('the next update repeats a failed cancel call', async () => {
  await applyAlerts([createAlert('a')]);
  jest.spyOn(scheduler, 'cancel').mockRejectedValueOnce(new Error('Failed to cancel'));
  await applyAlerts([]);

  await applyAlerts([]);

  expect(getPendingIds()).toEqual([]);
});

test.each([
  ['background', 0],
  ['active', 1],
])(
  'in the app state %s, an alert that has just fallen due gets %i cancel calls',
  async (appState, callCount) => {
    const alert = createAlert('period-end');
    await applyAlerts([alert]);
    const cancel = jest.spyOn(scheduler, 'cancel');
    emitAppState(appState);
    jest.setSystemTime(alert.atEpochMs);

    await applyAlerts([]);

    expect(cancel).toHaveBeenCalledTimes(callCount);
  },
);
