import { screen } from '@testing-library/react-native';

import { pressButton } from '@tests/support/app-driver';
import {
  createFullTimeGame,
  createHalfTimeGame,
  createRunningGame,
} from '@tests/support/game-builders';
import {
  chooseMenuItem,
  choosePlayerAction,
  getPlayerNames,
  getToast,
  launchGame,
  openPlayerSheet,
} from '@tests/support/game-driver';

describe('the player sheet', () => {
  test('shows the stint, the total, the projection and the target', async () => {
    await launchGame(createRunningGame, { elapsedSec: 740, followsPlan: true });

    await openPlayerSheet('Ava');

    for (const label of ['This stint 2:20', 'Played 7:20', 'Ends on 25:00', 'Target 25:00']) {
      expect(screen.getByLabelText(label)).toBeOnTheScreen();
    }
  });

  test.each([
    ['Ava', 'Off at 5:00, in 3:00'],
    ['Kai', 'On at 5:00, in 3:00'],
    ['Sam', 'On until the end'],
  ])('gives the next change of %s as "%s"', async (name, expectedText) => {
    await launchGame(createRunningGame, { elapsedSec: 120, hasKeeper: true });

    await openPlayerSheet(name);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('has no actions at full time', async () => {
    await launchGame(createFullTimeGame);

    await openPlayerSheet('Ava');

    expect(screen.queryByRole('button', { name: 'Injured' })).not.toBeOnTheScreen();
  });
});

describe('a lineup change', () => {
  beforeEach(() => launchGame(createRunningGame, { elapsedSec: 120, unavailableCount: 1 }));

  test('says who came on and gives the new target', async () => {
    await choosePlayerAction('Ava', 'Injured');

    expect(getToast()).toHaveTextContent(/Ava is injuredKai on for Ava\. New target 28:17\./);
  });

  test('can be undone', async () => {
    await choosePlayerAction('Ava', 'Left early');

    await pressButton('Undo');

    expect(getPlayerNames('on the field')).toEqual(['Ava', 'Noah', 'Mia', 'Leo', 'Zoe']);
  });

  test('puts a late arrival on the bench', async () => {
    await choosePlayerAction('Ruby', 'Ruby has arrived');

    expect(getPlayerNames('on the bench')).toEqual(['Kai', 'Isla', 'Finn', 'Ruby']);
  });

  test('puts a late arrival on the bench from the menu', async () => {
    await chooseMenuItem('Late or returning player');

    await pressButton('Ruby, Not here');

    expect(getPlayerNames('on the bench')).toEqual(['Kai', 'Isla', 'Finn', 'Ruby']);
  });

  test('subs a field player off for any bench player', async () => {
    await choosePlayerAction('Zoe', 'Sub off now');

    await pressButton(/^Finn, Played/);

    expect(getPlayerNames('on the bench')).toEqual(['Zoe', 'Kai', 'Isla']);
  });

  test('subs a bench player on for any field player', async () => {
    await choosePlayerAction('Isla', 'Sub on now');

    await pressButton(/^Leo, Played/);

    expect(getPlayerNames('on the bench')).toEqual(['Leo', 'Kai', 'Finn']);
  });
});

test.each([
  ['Ava', 'Sub off now', 740, 'Kai, Played 5:00'],
  ['Ava', 'Sub on now', 420, 'Leo, Played 7:00'],
])(
  'lists the fairest partner of %s first after "%s"',
  async (name, actionLabel, elapsedSec, expectedLabel) => {
    await launchGame(createRunningGame, { elapsedSec, followsPlan: true });

    await choosePlayerAction(name, actionLabel);

    expect(screen.getAllByLabelText(/, Played /)[0]).toHaveAccessibleName(expectedLabel);
  },
);

describe('an injury with an empty bench', () => {
  beforeEach(async () => {
    await launchGame(createRunningGame, { elapsedSec: 120, playerCount: 5 });
    await choosePlayerAction('Ava', 'Injured');
  });

  test('shows "Playing short"', () => {
    expect(screen.getByText('Playing short')).toBeOnTheScreen();
  });

  test('sends the returning player on with nobody off', async () => {
    await choosePlayerAction('Ava', 'Ava is back');

    expect(getPlayerNames('on the field')).toEqual(['Ava', 'Noah', 'Mia', 'Leo', 'Zoe']);
    expect(screen.queryByText('Playing short')).not.toBeOnTheScreen();
  });
});

describe('the keeper during play', () => {
  beforeEach(() => launchGame(createRunningGame, { elapsedSec: 120, hasKeeper: true }));

  test('is replaced by the chosen player after an injury', async () => {
    await choosePlayerAction('Sam', 'Injured');

    await pressButton(/^Mia, Ends on/);

    expect(getPlayerNames('in goal')).toEqual(['Mia']);
    expect(getPlayerNames('injured')).toEqual(['Sam']);
  });

  test('is swapped from their own sheet', async () => {
    await choosePlayerAction('Sam', 'Swap the keeper');

    await pressButton(/^Kai, Ends on/);

    expect(getPlayerNames('in goal')).toEqual(['Kai']);
  });

  test('is swapped from the sheet of another player', async () => {
    await choosePlayerAction('Leo', 'Put in goal');

    expect(getPlayerNames('in goal')).toEqual(['Leo']);
  });
});

describe('the half-time keeper sheet', () => {
  test('preselects the planned keeper', async () => {
    await launchGame(createHalfTimeGame, { hasKeeper: true, plannedKeeperId: 'mia' });

    expect(screen.getByRole('button', { name: 'Put Mia in goal' })).toBeEnabled();
  });

  test('cancels the planned swap when the keeper is kept', async () => {
    await launchGame(createHalfTimeGame, { hasKeeper: true, plannedKeeperId: 'mia' });

    await pressButton('Keep Sam in goal');
    await pressButton('Start 2nd half');

    expect(getPlayerNames('in goal')).toEqual(['Sam']);
  });

  test('can be reopened after it was dismissed', async () => {
    await launchGame(createHalfTimeGame, { hasKeeper: true });
    await pressButton('Close');

    await pressButton('Choose');

    expect(screen.getByText('Swap the keeper?')).toBeOnTheScreen();
  });

  test('does not open without a keeper', async () => {
    await launchGame(createHalfTimeGame);

    expect(screen.queryByText('Swap the keeper?')).not.toBeOnTheScreen();
  });
});
