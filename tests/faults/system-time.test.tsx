import { pressButton, relaunchApp, suspendApp } from '@tests/support/app-driver';
import { createRunningGame } from '@tests/support/game-builders';
import {
  chooseMenuItem,
  getClock,
  getPlayerTile,
  launchGame,
  submitClock,
} from '@tests/support/game-driver';

beforeEach(async () => {
  await launchGame(createRunningGame, { elapsedSec: 300 });
  await pressButton('Subs done');
});

async function setClockToSixMinutes() {
  await chooseMenuItem('Set clock');
  await submitClock('6', '0');
}

test('the clock keeps its saved time when the system time is set back before a launch', async () => {
  await relaunchApp({ afterSec: -3600 });

  expect(getClock()).toHaveTextContent('5:00');
});

test('"Set clock" restores played time after the system time is set back', async () => {
  await suspendApp(-3600);

  await setClockToSixMinutes();

  expect(getPlayerTile('Kai')).toHaveAccessibleName(/played 1:00/);
});

test('"Set clock" restores played time after the system time jumps past half time', async () => {
  await suspendApp(3600);
  await pressButton('Close');

  await setClockToSixMinutes();

  expect(getPlayerTile('Kai')).toHaveAccessibleName(/played 1:00/);
});
