import { MS_PER_SEC } from '@/lib';

import { pressButton } from './app-driver';
import { createFakeServices } from './fake-services';
import { launchWithGame } from './game-driver';
import { START_TIME_MS } from './stored-data';
import { createAlertFake } from '../../dev/alert-fake';

/** Launches the app on game, with an alert fake that is created from alertOptions. */
export function launchWithPermission(alertOptions, game = null) {
  const services = createFakeServices({ alertScheduler: createAlertFake(alertOptions) });
  return launchWithGame(game, services);
}

/** Returns the time of each alert in seconds after the start of the test. */
export function getOffsetsSec(alerts) {
  return alerts.map(({ atEpochMs }) => (atEpochMs - START_TIME_MS) / MS_PER_SEC);
}

export async function openSettingsFromGame() {
  await pressButton('Back');
  await pressButton('Settings');
}
