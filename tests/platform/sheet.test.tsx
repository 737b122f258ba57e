import { act, fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { showToast } from '@/components/ui';
import { navigationRef } from '@/shell';
import { advanceTime, flushEffects, pressButton } from '@tests/support/app-driver';
import { createPausedGame } from '@tests/support/game-builders';
import { launchGame, openPlayerSheet } from '@tests/support/game-driver';

let services;

beforeEach(async () => {
  services = await launchGame(createPausedGame);
  await openPlayerSheet('Ava');
});

function querySheetTitle() {
  return screen.queryByRole('heading', { name: 'Ava' });
}

async function dragSheet({ translationY, velocityY = 0, finalState = State.END }) {
  await act(async () => {
    fireGestureHandler(getByGestureTestId('sheet-drag'), [
      { state: State.BEGAN, translationY: 0 },
      { state: State.ACTIVE, translationY },
      { state: finalState, translationY, velocityY },
    ]);
  });
  await flushEffects();
}

describe('dragging the header', () => {
  test.each([
    ['a long drag', { translationY: 81 }],
    ['a short fast drag', { translationY: 20, velocityY: 801 }],
  ])('%s closes the sheet', async (_description, drag) => {
    await dragSheet(drag);

    expect(querySheetTitle()).toBeNull();
  });

  test.each([
    ['a short slow drag', { translationY: 80, velocityY: 800 }],
    ['a drag that the system cancels', { translationY: 200, finalState: State.CANCELLED }],
  ])('%s leaves the sheet open', async (_description, drag) => {
    await dragSheet(drag);

    expect(querySheetTitle()).toBeOnTheScreen();
  });
});

describe('with a screen reader', () => {
  test('the focus moves to the title', async () => {
    await advanceTime(1);

    const focusedTexts = services.screenReader.focusView.mock.calls.map(
      ([view]) => view.props.children,
    );
    expect(focusedTexts).toEqual(['Ava']);
  });

  test('the screen behind the sheet is hidden', () => {
    expect(screen.queryByRole('button', { name: 'Game menu' })).toBeNull();
  });

  test('the escape gesture closes the sheet', () => {
    fireEvent(querySheetTitle(), 'accessibilityEscape');

    expect(querySheetTitle()).toBeNull();
  });
});

describe('the back swipe', () => {
  test('is off while the sheet is open', () => {
    expect(navigationRef.getCurrentOptions().gestureEnabled).toBe(false);
  });

  test('is on again after the sheet closes', async () => {
    await pressButton('Close');

    expect(navigationRef.getCurrentOptions().gestureEnabled).toBe(true);
  });

  test('stays off when one sheet replaces another', async () => {
    await pressButton('Close');
    await pressButton('Game menu');

    await pressButton(/^End game/);

    expect(navigationRef.getCurrentOptions().gestureEnabled).toBe(false);
  });
});

test('opening a sheet hides the toast', async () => {
  await pressButton('Close');
  act(() => showToast({ title: 'Plan updated' }));

  await openPlayerSheet('Ava');

  expect(screen.queryByText('Plan updated')).toBeNull();
});
