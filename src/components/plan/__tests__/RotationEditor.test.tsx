import { screen } from '@testing-library/react-native';

import { advanceTime, pressButton, pressControl } from '@tests/support/app-driver';
import { createReadyGame, createRunningGame } from '@tests/support/game-builders';
import {
  enterRotationMinutes,
  launchToGamePlan,
  openRotationEditor,
} from '@tests/support/plan-driver';

async function launchToEditor(rotationNumber, game = createReadyGame()) {
  await launchToGamePlan(game);
  await openRotationEditor(rotationNumber);
}

/** Moves the last rotation from 35:00 to 37:00, which no later rotation can compensate. */
async function saveUnevenEdit() {
  await launchToEditor(7);
  await enterRotationMinutes('37');
  await pressButton('Save rotation');
}

function getRowLabel(rotationNumber) {
  const row = screen.getByLabelText(new RegExp(`^Rotation ${rotationNumber} at`));
  return row.props.accessibilityLabel;
}

describe('changing the time', () => {
  test('shows the new minutes before saving', async () => {
    await launchToEditor(7);

    await pressButton('Increase Time');

    expect(screen.getAllByLabelText(/would play 25:15, was 25:00$/)).toHaveLength(3);
  });

  test('flags the imbalance with who is short and by how much', async () => {
    await saveUnevenEdit();

    expect(screen.getByText('Uneven by 4:00')).toBeVisible();
    expect(screen.getByText(/^\w+, \w+ and \w+ get 4:00 less\.$/)).toBeVisible();
  });

  test('takes the period and the time left when the clock counts down', async () => {
    await launchToEditor(1, createReadyGame({ breaks: 'quarters', countDown: true }));

    await pressControl('radio', 'Q2');
    await enterRotationMinutes('8');
    await pressButton('Save rotation');

    expect(getRowLabel(1)).toMatch(/^Rotation 1 at Q2 8:00, edited:/);
  });

  test('"Reset to automatic" restores the equal plan', async () => {
    await saveUnevenEdit();

    await pressButton('Reset to automatic');
    await pressButton('Reset plan');

    expect(getRowLabel(7)).toMatch(/^Rotation 7 at 35:00:/);
  });
});

describe('changing the players', () => {
  test.each([
    ['another field player replaces the chosen one', /^Zoe, /, 'Kai on for Zoe, Isla on for Noah'],
    ['a player from another pair changes partners', /^Noah, /, 'Kai on for Noah, Isla on for Ava'],
  ])('%s', async (_, optionName, expectedPairs) => {
    await launchToEditor(1);

    await pressButton('Ava off, change player');
    await pressButton(optionName);
    await pressButton('Save rotation');

    expect(getRowLabel(1)).toBe(`Rotation 1 at 5:00, edited: ${expectedPairs}, Finn on for Mia`);
  });

  test('the keeper is not offered', async () => {
    await launchToEditor(1, createReadyGame({ hasKeeper: true }));

    await pressButton('Ava off, change player');

    expect(screen.queryByRole('button', { name: /^Sam, / })).toBeNull();
  });

  test('a pair can be removed', async () => {
    await launchToEditor(1);

    await pressButton('Remove Isla on for Noah');
    await pressButton('Save rotation');

    expect(getRowLabel(1)).toBe('Rotation 1 at 5:00, edited: Kai on for Ava, Finn on for Mia');
  });

  test('a pair can be added', async () => {
    await launchToEditor(1, createReadyGame({ planMode: 'custom' }));

    await pressButton('Add a sub');
    await pressButton('Save rotation');

    expect(getRowLabel(1)).toBe('Rotation 1 at 5:00, edited: Kai on for Ava, Isla on for Noah');
  });
});

describe('an invalid edit', () => {
  test.each([
    ['4', 'Choose a time after the rotation at 5:00.'],
    ['40', 'Choose a time between 0:01 and 39:59.'],
    ['ten', 'Use whole numbers only.'],
  ])('%s minutes is refused with "%s"', async (minutes, expectedMessage) => {
    await launchToEditor(2);

    await enterRotationMinutes(minutes);

    expect(screen.getByText(expectedMessage)).toBeVisible();
    expect(screen.getByRole('button', { name: 'Save rotation' })).toBeDisabled();
  });

  test('a rotation without pairs is refused', async () => {
    await launchToEditor(1, createReadyGame({ planMode: 'custom' }));

    await pressButton('Remove Kai on for Ava');

    expect(screen.getByText('Choose who comes off and who goes on.')).toBeVisible();
  });

  test('a time that the clock passed while editing is refused on saving', async () => {
    await launchToEditor(1, createRunningGame({ elapsedSec: 284, nowMs: Date.now() }));
    await pressButton('Decrease Time');
    await advanceTime(3);

    await pressButton('Save rotation');

    expect(screen.getByText('Choose a time between 4:47 and 39:59.')).toBeVisible();
  });
});

describe('closing the editor', () => {
  test('"Keep editing" keeps the typed text', async () => {
    await launchToEditor(1);
    await enterRotationMinutes('99');

    await pressButton('Close');
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Time, minutes')).toHaveDisplayValue('99');
  });

  test('"Discard" leaves the plan unchanged', async () => {
    await launchToEditor(1);
    await pressButton('Increase Time');

    await pressButton('Close');
    await pressButton('Discard');

    expect(getRowLabel(1)).toMatch(/^Rotation 1 at 5:00:/);
  });

  test('saving without a change does not mark the row as edited', async () => {
    await launchToEditor(1);

    await pressButton('Save rotation');

    expect(getRowLabel(1)).toMatch(/^Rotation 1 at 5:00:/);
  });
});
