import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { State } from 'react-native-gesture-handler';

import { pressButton, pressControl } from '@tests/support/app-driver';
import { createStoredHistory, createSummary } from '@tests/support/history-builders';
import { dragPlayer, getLineupNames, launchToLineup } from '@tests/support/setup-driver';

function runAccessibilityAction(label, actionName) {
  fireEvent(screen.getByLabelText(label), 'accessibilityAction', { nativeEvent: { actionName } });
}

describe('dragging', () => {
  test('reorders the bench', async () => {
    await launchToLineup();

    await dragPlayer('kai', 100);

    expect(getLineupNames('Bench')).toEqual(['Isla', 'Finn', 'Kai']);
  });

  test('marks a player unavailable', async () => {
    await launchToLineup();

    await dragPlayer('finn', 90);

    expect(getLineupNames('Unavailable')).toEqual(['Finn']);
  });

  test('changes nothing if the system cancels the gesture', async () => {
    await launchToLineup();

    await dragPlayer('kai', 100, State.CANCELLED);

    expect(getLineupNames('Bench')).toEqual(['Kai', 'Isla', 'Finn']);
  });

  test('plays a haptic for the lift and for each new slot', async () => {
    const { haptics } = await launchToLineup();

    await dragPlayer('kai', 50);

    expect(haptics.playFeedback.mock.calls).toEqual([['impact'], ['selection']]);
  });
});

describe('without dragging', () => {
  test('the player sheet names who a move to the field displaces', async () => {
    await launchToLineup();

    await pressButton('Kai, Bench');

    expect(screen.getByText('Zoe moves to the bench')).toBeOnTheScreen();
  });

  test('the player sheet moves a player to the field', async () => {
    await launchToLineup();

    await pressButton('Kai, Bench');
    await pressButton(/^Move to field/);

    expect(getLineupNames('Field')).toEqual(['Ava', 'Noah', 'Mia', 'Leo', 'Kai']);
  });

  test('the player sheet swaps two players', async () => {
    await launchToLineup();

    await pressButton('Noah, Field');
    await pressButton('Isla');

    expect(getLineupNames('Bench')).toEqual(['Kai', 'Noah', 'Finn']);
  });

  test.each([
    ['up', ['Isla', 'Kai', 'Finn']],
    ['down', ['Kai', 'Finn', 'Isla']],
    ['field', ['Zoe', 'Kai', 'Finn']],
    ['unavailable', ['Kai', 'Finn']],
  ])('the screen-reader action "%s" moves the player', async (actionName, expectedNames) => {
    await launchToLineup();

    runAccessibilityAction('Isla, Bench', actionName);

    expect(getLineupNames('Bench')).toEqual(expectedNames);
  });

  test('a screen reader announces the result of a move', async () => {
    await launchToLineup();

    runAccessibilityAction('Isla, Bench', 'field');

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      'Isla: Field, 5 of 5. Zoe moves to the bench',
    );
  });
});

describe('attendance', () => {
  beforeEach(async () => {
    await launchToLineup();
    await pressButton('Attendance, 8 of 8 here');
  });

  test('one tap marks a player away and fills their slot', async () => {
    await pressControl('checkbox', 'Ava');
    await pressButton('Done');

    expect(getLineupNames('Field')).toEqual(['Noah', 'Mia', 'Leo', 'Zoe', 'Kai']);
  });

  test('a second tap restores the lineup', async () => {
    await pressControl('checkbox', 'Ava');
    await pressControl('checkbox', 'Ava');
    await pressButton('Done');

    expect(getLineupNames('Field')).toEqual(['Ava', 'Noah', 'Mia', 'Leo', 'Zoe']);
  });

  test('no plan can be built while nobody is here', async () => {
    await pressButton('Untick all');
    await pressButton('Done');

    expect(screen.getByText('Nobody is here yet')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Build plan' })).toBeDisabled();
  });
});

describe('after a saved game', () => {
  beforeEach(() => launchToLineup({ storedData: createStoredHistory([createSummary()]) }));

  test('the players who started on the bench start', () => {
    expect(getLineupNames('Field')).toEqual(['Kai', 'Isla', 'Finn', 'Ava', 'Noah']);
  });

  test('one line explains the order', () => {
    expect(screen.getByText(/^Last game’s bench starts/)).toBeOnTheScreen();
  });

  test('the season order can be restored after choosing other starters', async () => {
    await dragPlayer('zoe', -300);

    await pressButton('Use season order');

    expect(getLineupNames('Bench')).toEqual(['Mia', 'Leo', 'Zoe']);
  });
});

test('the players with the shorter share last game get the longer share', async () => {
  const config = { onFieldCount: 7, breaks: 'quarters', planMode: 'breaksOnly' };
  const lastGame = createSummary({ playerCount: 10, ...config });
  const shortPlayers = lastGame.players.filter(({ playedSec }) => playedSec === 1200);
  await launchToLineup({ playerCount: 10, config, storedData: createStoredHistory([lastGame]) });

  await pressButton('Build plan');

  const namePattern = shortPlayers.map(({ name }) => name).join('|');
  expect(screen.getAllByLabelText(new RegExp(`^(${namePattern}), projected 30:00`))).toHaveLength(
    2,
  );
});
