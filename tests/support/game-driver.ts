import { screen } from '@testing-library/react-native';

import { useGameStore } from '@/game';

import { enterText, launchApp, pressButton } from './app-driver';

export function launchWithGame(game, services) {
  return launchApp({ storedData: { activeGame: { game } }, services });
}

/** Launches the app on the game that createGame builds for the current system time. */
export function launchGame(createGame, options = {}) {
  return launchWithGame(createGame({ nowMs: Date.now(), ...options }));
}

export function getActiveGame() {
  return useGameStore.getState().game;
}

export function getClock() {
  return screen.getByLabelText(/^Game clock/);
}

export function getToast() {
  return screen.getByRole('alert');
}

function getTileLabelPattern(name) {
  return new RegExp(`^${name}, .*, played`);
}

export function getPlayerTile(name) {
  return screen.getByLabelText(getTileLabelPattern(name));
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

/** Types a time into the open "Set the clock" sheet and submits it. */
export async function submitClock(minutes, seconds) {
  await enterText('Clock, minutes', minutes);
  await enterText('Clock, seconds', seconds);
  await pressButton('Set clock');
}

export async function openPlayerSheet(name) {
  await pressButton(getTileLabelPattern(name));
}

export async function choosePlayerAction(name, actionLabel) {
  await openPlayerSheet(name);
  await pressButton(actionLabel);
}
