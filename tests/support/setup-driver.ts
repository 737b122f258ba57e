import { act, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { advanceTime, flushEffects, launchApp, pressButton } from './app-driver';
import { createReturningCoachData } from './setup-builders';

export async function launchToLineup(options = {}) {
  const services = await launchApp({ storedData: createReturningCoachData(options) });
  await pressButton('Play Harbour Hawks');
  return services;
}

/** Lets Game setup plan its previews. */
export async function waitForPreviews() {
  await advanceTime(1);
}

export async function launchToSetup(options = {}) {
  await launchToLineup(options);
  await pressButton('Back');
  await waitForPreviews();
}

/** Returns the names in Lineup's Field, Bench or Unavailable list, from the top. */
export function getLineupNames(listTitle) {
  const rows = screen.queryAllByLabelText(new RegExp(`, ${listTitle}(,|$)`));
  return rows.map((row) => row.props.accessibilityLabel.split(',')[0]);
}

/** Drags the player's handle down by translationY. A row is 50 high and a list header 40. */
export async function dragPlayer(playerId, translationY, finalState = State.END) {
  await act(async () => {
    fireGestureHandler(getByGestureTestId(`drag-handle-${playerId}`), [
      { state: State.BEGAN, translationY: 0 },
      { state: State.ACTIVE, translationY: 0 },
      { state: State.ACTIVE, translationY },
      { state: finalState, translationY },
    ]);
  });
  await flushEffects();
}
