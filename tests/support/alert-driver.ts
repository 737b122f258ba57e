import { launchApp, pressButton } from './app-driver';
import { createFakeServices } from './fake-services';
import { START_TIME_MS } from './stored-data';
import { createAlertFake } from '../../dev/alert-fake';

/** The pairs of the first rotation of the default game. */
export const FIRST_PAIRS = 'Kai on for Ava. Isla on for Noah. Finn on for Mia.';

/** Launches the app on game, with an alert fake that is created from alertOptions. */
export function launchWithPermission(alertOptions, game = null) {
  const services = createFakeServices({ alertScheduler: createAlertFake(alertOptions) });
  return launchApp({ storedData: { activeGame: { game } }, services });
}

/** Returns the time of each alert in seconds after the start of the test. */
export function getOffsetsSec(alerts) {
  return alerts.map(({ atEpochMs }) => (atEpochMs - START_TIME_MS) / 1000);
}

export async function openSettingsFromGame() {
  await pressButton('Back');
  await pressButton('Settings');
}
