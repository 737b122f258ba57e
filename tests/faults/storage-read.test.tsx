import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';

import { enterText, launchApp, pressButton } from '@tests/support/app-driver';
import { createRunningGame } from '@tests/support/game-builders';
import { getClock, launchGame } from '@tests/support/game-driver';
import { failStorage, readAllStoredTexts, restoreStorage } from '@tests/support/storage-faults';

const TRUNCATED_TEXT = '{"version":1,"data":{"teams":[{"id":"te';
const WRONG_SHAPE_TEXT = '{"version":1,"data":[1,2,3]}';
const NEWER_VERSION_TEXT = '{"version":2,"data":{"clubs":[]}}';

async function launchOnText(key, text) {
  await AsyncStorage.setItem(key, text);
  await launchApp();
}

async function continueAndCreateTeam() {
  await pressButton('Continue without it');
  await pressButton('Create your first team');
  await enterText('Team name', 'Comets');
  await pressButton('Create team');
}

test.each([
  ['teams', 'Couldn’t open your teams'],
  ['activeGame', 'Couldn’t open the game in progress'],
  ['gameDrafts', 'Couldn’t open your next lineup'],
  ['entitlement', 'Couldn’t open your subscription status'],
  ['settings', 'Couldn’t open your settings'],
  ['alertHint', 'Couldn’t open your warning settings'],
])('names the unreadable value under the key %s', async (key, expectedTitle) => {
  await launchOnText(key, WRONG_SHAPE_TEXT);

  expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
});

test.each([
  ['is truncated', TRUNCATED_TEXT],
  ['has the wrong shape', WRONG_SHAPE_TEXT],
  ['comes from a newer version', NEWER_VERSION_TEXT],
])('a value that %s stays in storage after a new team is created', async (_fault, text) => {
  await launchOnText('teams', text);

  await continueAndCreateTeam();

  expect(Object.values(await readAllStoredTexts())).toContain(text);
});

test('asks for an update when a value comes from a newer version', async () => {
  await launchOnText('teams', NEWER_VERSION_TEXT);

  expect(screen.getByText(/Update the app/)).toBeOnTheScreen();
});

test('says that a change is not saved when it would overwrite an unread value', async () => {
  await launchOnText('teams', NEWER_VERSION_TEXT);

  await continueAndCreateTeam();

  expect(screen.getByText('Not saving your teams')).toBeOnTheScreen();
});

test('the game in progress opens although the teams are unreadable', async () => {
  await AsyncStorage.setItem('teams', TRUNCATED_TEXT);
  await launchGame(createRunningGame, { elapsedSec: 120 });

  await pressButton('Continue without it');

  expect(getClock()).toHaveTextContent('2:00');
});

test('"Try again" opens the game after a failed read', async () => {
  failStorage('getItem');
  await launchGame(createRunningGame, { elapsedSec: 120 });

  restoreStorage();
  await pressButton('Try again');

  expect(getClock()).toHaveTextContent('2:00');
});
