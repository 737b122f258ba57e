import { createStoredHistory, createSummary } from '@tests/support/history-builders';
import { PRO_ENTITLEMENT } from '@tests/support/subscription-builders';
import { createStoredTeams, createTeam } from '@tests/support/team-builders';

import { test } from '../support/fixtures';
import { LONG_NAMES } from '../support/long-names';

/** Even games, games that ended early and games with a custom period, oldest first. */
const SEASON_GAME_OPTIONS = [
  { elapsedSec: 1630 },
  {},
  { planMode: 'custom', periodSec: 420, subsPerRotation: 3 },
  { playerCount: 7 },
  { elapsedSec: 2010 },
  { planMode: 'custom', periodSec: 360, subsPerRotation: 3 },
  {},
];

function createSeasonGames(teamOptions = {}) {
  return SEASON_GAME_OPTIONS.map((options, index) =>
    createSummary({ ...options, ...teamOptions, weeksAgo: SEASON_GAME_OPTIONS.length - 1 - index }),
  );
}

async function openTeam(app, games, { team = createTeam(), storedTexts = {} } = {}) {
  const storedData = {
    ...createStoredTeams([team]),
    ...createStoredHistory(games),
    entitlement: PRO_ENTITLEMENT,
  };
  await app.launch({ storedData, storedTexts });
  await app.pressButton('Open Harbour Hawks');
}

test('history and season without games', async ({ app }) => {
  await openTeam(app, []);
  await app.pressControl('tab', 'History');
  await app.captureScreen('history-empty', 'No saved games yet');

  await app.pressControl('tab', 'Season');
  await app.captureScreen('season-empty', 'Your season starts here');
});

test('history and season with one game', async ({ app }) => {
  await openTeam(app, [createSummary()]);
  await app.pressControl('tab', 'Season');
  await app.captureScreen('season-one-game', 'Nobody is behind');

  await app.pressControl('tab', 'History');
  await app.captureScreen('history-one-game', 'Even game');

  await app.pressButton(/^Delete the game of/);
  await app.captureScreen('history-delete', 'Delete this game?');

  await app.pressButton('Cancel');
  await app.pressButton(/^Even game/);
  await app.captureScreen('history-saved-game', 'Everyone got a fair go');
});

test('history and season with several games', async ({ app, page }) => {
  await openTeam(app, createSeasonGames(), { team: createTeam({ playerCount: 7 }) });
  await app.pressControl('tab', 'History');
  await app.captureScreen('history-filled', 'Even game');

  await app.pressControl('tab', 'Season');
  await app.captureScreen('season-filled', 'After 7 games');

  await page.getByText('never puts anyone behind').scrollIntoViewIfNeeded();
  await app.captureScreen('season-former-players', 'Former players');
});

test('history that cannot be read', async ({ app }) => {
  await openTeam(app, [], { storedTexts: { 'savedGame:team-1:newer': '{"version":99}' } });
  await app.pressControl('tab', 'History');
  await app.captureScreen('history-failed', 'Couldn’t open your games');
});

test('history and season of a large squad @layout', async ({ app }) => {
  const games = createSeasonGames({ names: LONG_NAMES, playerCount: 18, onFieldCount: 11 });
  await openTeam(app, games, { team: createTeam({ names: LONG_NAMES }) });
  await app.pressControl('tab', 'History');
  await app.captureScreen('history-large-squad', '18 players ·');

  await app.pressControl('tab', 'Season');
  await app.captureScreen('season-large-squad', 'After 7 games');
});
