import { getGameSummary } from '@/game-state';
import { createPlayer, createPlayers } from '@tests/support/game-builders';
import { createDisruptedGame, createSummary, finishGame } from '@tests/support/history-builders';

import { formatGameDate } from '../game-date';
import { getSummaryHeadline, getSummaryNotes } from '../summary-description';
import { formatSummaryShareText } from '../summary-share-text';

/** An even game of Ava, Noah, Mia and Leo with a target of 20:00, plus deviationsSec. */
function createDeviatingSummary(deviationsSec, options = {}) {
  const summary = createSummary({ playerCount: 4, onFieldCount: 2, ...options });
  return {
    ...summary,
    spreadSec: Math.max(...deviationsSec) - Math.min(...deviationsSec),
    players: summary.players.map((player, index) => ({
      ...player,
      playedSec: player.playedSec + (deviationsSec[index] ?? 0),
    })),
  };
}

describe('getSummaryHeadline', () => {
  test.each([
    [[0, 0, 0, 0], 'Everyone got a fair go'],
    [[30, -30, 0, 0], 'Everyone got a fair go'],
    [[30, -31, 1, 0], 'Noah got less time'],
    [[120, -60, -60, 0], 'Noah and Mia got less time'],
    [[60, -20, -20, -20], 'Ava got extra time'],
  ])('deviations of %j s read "%s"', (deviationsSec, expectedHeadline) => {
    expect(getSummaryHeadline(createDeviatingSummary(deviationsSec))).toBe(expectedHeadline);
  });

  test('counts the players if their names are too long to list', () => {
    const summary = createSummary({ playerCount: 12, elapsedSec: 150 });

    expect(getSummaryHeadline(summary)).toBe('7 players got less time');
  });

  test('does not call a short game fair if the bench never got on', () => {
    const summary = createSummary({ elapsedSec: 40 });

    expect(getSummaryHeadline(summary)).toBe('Kai, Isla and Finn got less time');
  });

  test('does not say "Everyone" if a player was injured', () => {
    const summary = createSummary();
    summary.players[0].outReason = 'injured';

    expect(getSummaryHeadline(summary)).toBe('A fair go for all who finished');
  });

  test('does not say "Everyone" if a non-rotating player stayed on the bench', () => {
    const players = [...createPlayers(), createPlayer('Gus', { nonRotating: true })];

    expect(getSummaryHeadline(createSummary({ players }))).toBe('A fair go for all who rotated');
  });

  test('names the players above target if those below it are too many to name', () => {
    const options = { playerCount: 11, onFieldCount: 5, hasKeeper: true, plannedKeeperId: 'finn' };

    expect(getSummaryHeadline(createSummary(options))).toBe('Finn and Sam got extra time');
  });

  test('says so if the game ended at 0:00', () => {
    expect(getSummaryHeadline(createSummary({ elapsedSec: 0 }))).toBe('No time was played');
  });
});

test('the notes name a late arrival and an injury', () => {
  const summary = getGameSummary(finishGame(createDisruptedGame()));

  expect(getSummaryNotes(summary)).toEqual(['Ruby arrived late.', 'Ava got injured.']);
});

test('the shared text lists each player with any deviation', () => {
  const summary = createDeviatingSummary([10, -10], { hasKeeper: true, onFieldCount: 3 });

  expect(formatSummaryShareText(summary).split('\n')).toEqual([
    `Harbour Hawks · ${formatGameDate(summary, 'date')}`,
    'Full time. Everyone got a fair go.',
    '',
    'Minutes played (target 20:00)',
    '• Ava 20:10 (+0:10)',
    '• Noah 19:50 (−0:10)',
    '• Mia 20:00',
    '• Leo 20:00',
    '• Sam 40:00 (keeper)',
  ]);
});

test('the shared text explains a keeper’s own target', () => {
  const options = { playerCount: 3, onFieldCount: 2, lengthSec: 1800, countsGoalTime: false };
  const summary = createSummary({ ...options, hasKeeper: true, plannedKeeperId: 'ava' });

  expect(formatSummaryShareText(summary)).toContain('• Sam 20:00 (target 20:00, 15:00 in goal)');
});
