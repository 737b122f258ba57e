import { screen } from '@testing-library/react-native';

import { launchApp, pressButton } from './app-driver';

/** Launches the app on the game that createGame builds for the current system time. */
export function launchGame(createGame, options = {}) {
  const game = createGame({ nowMs: Date.now(), ...options });
  return launchApp({ storedData: { activeGame: { game } } });
}

export function getClock() {
  return screen.getByLabelText(/^Game clock/);
}

export function getToast() {
  return screen.getByRole('alert');
}

export function getPlayerTile(name) {
  return screen.getByLabelText(new RegExp(`^${name}, .*, played`));
}

/** Returns the names of the tiles with a position such as "on the field" or "in goal". */
export function getPlayerNames(position) {
  const tiles = screen.queryAllByLabelText(new RegExp(`, ${position}, played`));
  return tiles.map((tile) => tile.props.accessibilityLabel.split(',')[0]);
}

export async function chooseMenuItem(name) {
  await pressButton('Game menu');
  await pressButton(name);
}

export async function openPlayerSheet(name) {
  await pressButton(new RegExp(`^${name}, .*, played`));
}

export async function choosePlayerAction(name, actionLabel) {
  await openPlayerSheet(name);
  await pressButton(actionLabel);
}
