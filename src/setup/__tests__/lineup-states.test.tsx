import { screen } from '@testing-library/react-native';

import { findTeam } from '@/team';
import { pressButton, setSwitch } from '@tests/support/app-driver';
import { getActiveGame } from '@tests/support/game-driver';
import { TEAM_WITH_KEEPER } from '@tests/support/setup-builders';
import { getLineupNames, launchToLineup } from '@tests/support/setup-driver';

function getBuildButton() {
  return screen.getByLabelText('Build plan');
}

async function moveToBench(name) {
  await pressButton(new RegExp(`^${name}, Field`));
  await pressButton('Move to bench');
}

describe('a field that is not full', () => {
  beforeEach(async () => {
    await launchToLineup();
    await moveToBench('Ava');
  });

  test('blocks the plan and says what to do', () => {
    expect(screen.getByText('Move 1 player up from the bench.')).toBeOnTheScreen();
    expect(getBuildButton()).toBeDisabled();
  });

  test('is filled with one tap', async () => {
    await pressButton('Fill it');

    expect(getLineupNames('Field')).toEqual(['Noah', 'Mia', 'Leo', 'Zoe', 'Kai']);
  });
});

test('a field without a rotating player blocks the plan', async () => {
  await launchToLineup({ hasKeeper: true, config: { onFieldCount: 1 } });

  expect(screen.getByText('Nobody on the field rotates')).toBeOnTheScreen();
  expect(getBuildButton()).toBeDisabled();
});

test('fewer players than onFieldCount is only a warning', async () => {
  await launchToLineup({ playerCount: 3 });

  expect(screen.getByText('2 players short')).toBeOnTheScreen();
  expect(getBuildButton()).toBeEnabled();
});

test('61 available players block the plan', async () => {
  await launchToLineup({ playerCount: 61 });

  expect(screen.getByText('Mark 1 more as away.')).toBeOnTheScreen();
  expect(getBuildButton()).toBeDisabled();
});

test('a long lineup mounts only the rows near the viewport', async () => {
  await launchToLineup({ playerCount: 200 });

  expect(screen.queryByLabelText('Player100, Bench')).not.toBeOnTheScreen();
  expect(screen.getByLabelText('Player20, Bench')).toBeOnTheScreen();
});

test('a sport without a keeper has no keeper controls', async () => {
  await launchToLineup({ sport: 'Basketball' });

  expect(screen.queryByText('In goal')).not.toBeOnTheScreen();
});

test('a game without breaks has no second-half keeper', async () => {
  await launchToLineup({ hasKeeper: true, config: { breaks: 'none' } });

  expect(screen.queryByText('Second-half keeper')).not.toBeOnTheScreen();
});

describe('a team with a keeper', () => {
  beforeEach(() => launchToLineup(TEAM_WITH_KEEPER));

  test('starts the keeper with a lock', () => {
    expect(screen.getByLabelText('Sam, Field, Stays on')).toBeOnTheScreen();
  });

  test('is warned that a keeper on the bench is not in the plan', async () => {
    await moveToBench('Sam');
    await pressButton('Fill it');

    expect(screen.getByText('Sam isn’t in the plan')).toBeOnTheScreen();
  });

  test('is asked for a replacement when the keeper is away', async () => {
    await pressButton(/^Sam, Field/);
    await pressButton(/^Not here today/);

    await pressButton('Choose');
    await pressButton('Mia');

    expect(screen.getByLabelText('Mia, Field, Stays on')).toBeOnTheScreen();
  });

  test('keeps its roster flags when another player goes in goal', async () => {
    await pressButton('Kai, Bench');
    await pressButton(/^Put in goal/);

    const rosterKeepers = findTeam('team-1').players.filter((player) => player.nonRotating);
    expect(screen.getByLabelText('In goal, Kai')).toBeOnTheScreen();
    expect(rosterKeepers).toMatchObject([{ name: 'Sam' }]);
  });

  test('starts the game with the second-half keeper', async () => {
    await pressButton('Second-half keeper, Decide at half time');
    await pressButton('Leo');
    await pressButton('Build plan');
    await pressButton('Start game');

    expect(getActiveGame().plannedKeeperId).toBe('leo');
  });

  test('remembers that time in goal does not count', async () => {
    await setSwitch('Time in goal counts', false);

    expect(findTeam('team-1').config.countsGoalTime).toBe(false);
  });
});

describe('a second-half keeper whose half in goal is a full share', () => {
  beforeEach(async () => {
    await launchToLineup({ playerCount: 9, hasKeeper: true });
    await pressButton('Second-half keeper, Decide at half time');
    await pressButton('Ava');
  });

  test('gets the same time as everyone else', async () => {
    await pressButton('Build plan');

    expect(screen.getByLabelText(/^Everyone plays 20:00/)).toBeOnTheScreen();
  });

  test('can be moved back to the field, with a warning', async () => {
    await pressButton(/^Ava, Bench/);
    await pressButton(/^Move to field/);

    expect(screen.getByText('Start Ava on the bench?')).toBeOnTheScreen();
  });
});
