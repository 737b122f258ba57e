import { screen } from '@testing-library/react-native';

import { pressButton, relaunchApp, setSwitch } from '@tests/support/app-driver';
import {
  createFinishedGame,
  createHalfTimeGame,
  createPausedGame,
  createReadyGame,
  createRunningGame,
} from '@tests/support/game-builders';
import {
  chooseMenuItem,
  getActiveGame,
  getClock,
  launchGame,
  submitClock,
} from '@tests/support/game-driver';

const AVA_TILE = /^Ava, .*, played/;

function createMidHalfGame(options) {
  return createRunningGame({ elapsedSec: 280, hasKeeper: true, unavailableCount: 1, ...options });
}

function createOverdueGame(options) {
  return createRunningGame({ elapsedSec: 400, ...options });
}

function createCatchUpGame(options) {
  return createRunningGame({ elapsedSec: 960, ...options });
}

async function expectActionToSurviveRelaunch(createGame, runAction) {
  await launchGame(createGame);
  const initialGame = getActiveGame();
  await runAction();
  const expectedGame = getActiveGame();

  await relaunchApp();

  expect(expectedGame).not.toEqual(initialGame);
  expect(getActiveGame()).toEqual(expectedGame);
}

describe('a killed process loses nothing after', () => {
  test.each([
    ['kick-off', createReadyGame, ['Start']],
    ['a pause', createMidHalfGame, ['Pause']],
    ['a resume', createPausedGame, ['Resume']],
    ['−10 s', createMidHalfGame, ['Rewind 10 seconds']],
    ['+10 s', createMidHalfGame, ['Forward 10 seconds']],
    ['a tick-off', createMidHalfGame, ['Subs done']],
    ['an undo', createMidHalfGame, ['Subs done', 'Undo rotation 1']],
    ['a skip', createMidHalfGame, [/^Prepare subs/, 'Skip this rotation']],
    ['a changed pair', createMidHalfGame, [/^Prepare subs/, 'Change Ava, coming off', /^Leo, /]],
    ['a backdated tick-off', createOverdueGame, ['It happened on time']],
    ['a catch-up', createCatchUpGame, ['All happened on time']],
    ['an injury', createMidHalfGame, [AVA_TILE, 'Injured']],
    ['a departure', createMidHalfGame, [AVA_TILE, 'Left early']],
    ['a return', createMidHalfGame, [AVA_TILE, 'Injured', AVA_TILE, 'Ava is back']],
    ['a late arrival', createMidHalfGame, [/^Ruby, /, 'Ruby has arrived']],
    ['an unplanned sub', createMidHalfGame, [AVA_TILE, 'Sub off now', /^Finn, /]],
    ['a keeper swap', createMidHalfGame, [AVA_TILE, 'Put in goal']],
    ['an early period end', createMidHalfGame, ['Game menu', 'End period now', 'End 1st half']],
    ['the start of a period', createHalfTimeGame, ['Subs done', 'Start 2nd half']],
    ['the end of the game', createMidHalfGame, ['Game menu', 'End game', 'End game']],
  ])('%s', async (_action, createGame, buttonNames) => {
    await expectActionToSurviveRelaunch(createGame, async () => {
      for (const buttonName of buttonNames) await pressButton(buttonName);
    });
  });

  test('setting the clock', async () => {
    await expectActionToSurviveRelaunch(createMidHalfGame, async () => {
      await chooseMenuItem('Set clock');
      await submitClock('2', '0');
    });
  });

  test('turning on automatic tick-off', async () => {
    await expectActionToSurviveRelaunch(createMidHalfGame, async () => {
      await chooseMenuItem('Bench display');
      await setSwitch('Tick off automatically', true);
    });
  });
});

test('a running clock includes the time for which the process was not running', async () => {
  await launchGame(createRunningGame, { elapsedSec: 720, followsPlan: true });

  await relaunchApp({ afterSec: 180 });

  expect(getClock()).toHaveTextContent('15:00');
});

test('an unsaved Summary opens after a relaunch', async () => {
  await launchGame(createFinishedGame);

  await relaunchApp({ afterSec: 86_400 });

  expect(screen.getByRole('button', { name: 'Save to history' })).toBeOnTheScreen();
});
