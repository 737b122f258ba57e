import { screen } from '@testing-library/react-native';

import {
  advanceTime,
  enterText,
  pressButton,
  pressControl,
  relaunchApp,
  suspendApp,
} from '@tests/support/app-driver';
import { createPausedGame, createReadyGame, createRunningGame } from '@tests/support/game-builders';
import {
  chooseMenuItem,
  getClock,
  getPlayerNames,
  getPlayerTile,
  getToast,
  launchGame,
  submitClock,
} from '@tests/support/game-driver';

describe('rehearsal', () => {
  beforeEach(async () => {
    await launchGame(createReadyGame);
    await pressButton('Rehearse ×10');
  });

  test('is labelled', () => {
    expect(screen.getByLabelText('1st half · Rehearsal')).toBeOnTheScreen();
  });

  test('stops at the due rotation', async () => {
    await advanceTime(35);

    expect(getClock()).toHaveTextContent('5:00');
  });

  test('restores the starting lineup at 0:00 when it ends', async () => {
    await advanceTime(30);
    await pressButton('Subs done');

    await pressButton('End rehearsal');

    expect(getClock()).toHaveTextContent('0:00');
    expect(getPlayerNames('on the bench')).toEqual(['Kai', 'Isla', 'Finn']);
  });

  test('ends when the Game screen is closed', async () => {
    await pressButton('Back');

    expect(screen.getByLabelText('Ready to start')).toBeOnTheScreen();
  });
});

describe('fast-forward', () => {
  beforeEach(async () => {
    await launchGame(createPausedGame, { elapsedSec: 60 });
    await pressButton('Fast-forward ×10');
    await advanceTime(3);
  });

  test('continues at normal speed', async () => {
    await pressButton('Normal speed');
    await advanceTime(2);

    expect(getClock()).toHaveTextContent('1:32');
  });

  test('stops when the app leaves the foreground', async () => {
    await suspendApp(10);

    expect(getClock()).toHaveTextContent('1:30');
  });

  test('is found paused at its start after the process is killed', async () => {
    await relaunchApp({ afterSec: 10 });

    expect(getClock()).toHaveTextContent('1:00');
    expect(screen.getByLabelText('1st half · Paused')).toBeOnTheScreen();
  });
});

describe('Set clock', () => {
  test('starts a game whose kick-off was missed', async () => {
    await launchGame(createReadyGame);
    await chooseMenuItem('Set clock');

    await submitClock('3', '20');
    await advanceTime(1);

    expect(getClock()).toHaveTextContent('3:21');
  });

  test('takes the period and the time left when counting down', async () => {
    await launchGame(createRunningGame, { playerCount: 5, breaks: 'quarters', countDown: true });
    await chooseMenuItem('Set clock');
    await pressControl('radio', 'Q2');

    await submitClock('8', '0');

    expect(getPlayerTile('Ava')).toHaveTextContent(/12:00/);
  });

  test('preselects the next period in a break', async () => {
    await launchGame(createRunningGame, { playerCount: 5, elapsedSec: 1200, countDown: true });
    await chooseMenuItem('Set clock');

    await submitClock('17', '0');

    expect(getPlayerTile('Ava')).toHaveTextContent(/23:00/);
  });

  test('states the start time of a later period when counting up', async () => {
    await launchGame(createRunningGame, { playerCount: 5, elapsedSec: 1300 });

    await chooseMenuItem('Set clock');

    expect(screen.getByText(/2nd half counts on from 20:00/)).toBeOnTheScreen();
  });

  test('refuses a time after the end of the game', async () => {
    await launchGame(createRunningGame);
    await chooseMenuItem('Set clock');

    await enterText('Clock, minutes', '41');

    expect(screen.getByText('Enter a time from 0:00 to 40:00.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Set clock' })).toBeDisabled();
  });

  describe('before a completed sub', () => {
    beforeEach(async () => {
      await launchGame(createRunningGame, { elapsedSec: 360, followsPlan: true });
      await chooseMenuItem('Set clock');
      await submitClock('4', '0');
    });

    test('moves the sub back after a confirmation', async () => {
      await pressButton('Set clock to 4:00');

      expect(getPlayerTile('Ava')).toHaveAccessibleName(/on the bench, played 4:00/);
    });

    test('keeps the typed time when the confirmation is declined', async () => {
      await pressButton('Change the time');

      expect(screen.getByLabelText('Clock, minutes')).toHaveDisplayValue('4');
    });
  });
});

describe('the end of a period', () => {
  test('"End period now" enters the break at the current time', async () => {
    await launchGame(createRunningGame, { elapsedSec: 240 });
    await chooseMenuItem('End period now');

    await pressButton('End 1st half');

    expect(screen.getByLabelText('Half time · 5:00 left')).toBeOnTheScreen();
    expect(getToast()).toHaveTextContent(/1st half ended early.*New target 15:00/);
  });

  test('counts the break down from the real end of the period', async () => {
    await launchGame(createRunningGame, { elapsedSec: 1140, followsPlan: true });

    await suspendApp(180);

    expect(screen.getByLabelText('Half time · 3:00 left')).toBeOnTheScreen();
  });

  test('waits for the coach once the break has run out', async () => {
    await launchGame(createRunningGame, { elapsedSec: 1140, playerCount: 5 });

    await suspendApp(600);

    expect(screen.getByText('The break is over')).toBeOnTheScreen();
    expect(getClock()).toHaveTextContent('20:00');
  });
});

test('the clock runs on after the system time is set back', async () => {
  await launchGame(createPausedGame, { elapsedSec: 120 });
  await pressButton('Resume');

  await suspendApp(-3600);
  await advanceTime(5);

  expect(getClock()).toHaveTextContent('2:05');
});
