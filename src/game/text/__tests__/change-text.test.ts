import {
  completeRotation,
  markPlayerAvailable,
  markPlayerOut,
  swapKeeper,
  undoLastAction,
} from '@/game-state';
import { createPlayer, createRunningGame, getMsAfter, NOW_MS } from '@tests/support/game-builders';

import { formatGameChange } from '../change-text';

function injureAva(game) {
  return markPlayerOut(game, { playerId: 'ava', reason: 'injured' }, NOW_MS);
}

function formatTransition(game, transition, nowMs = NOW_MS) {
  return formatGameChange(game, transition(game, nowMs), nowMs);
}

describe('the players who move', () => {
  test('are counted for a rotation with several pairs', () => {
    const game = createRunningGame({ elapsedSec: 300 });

    expect(formatTransition(game, completeRotation)).toBe('3 on, 3 off. Next subs at 10:00.');
  });

  test('include one who goes on with nobody off', () => {
    const game = injureAva(createRunningGame({ elapsedSec: 60, playerCount: 5 }));

    const text = formatGameChange(game, markPlayerAvailable(game, 'ava', NOW_MS), NOW_MS);

    expect(text).toContain('Ava goes on.');
  });

  test('have their shirt numbers if their names are equal', () => {
    const players = [
      createPlayer('Ava', { position: 'field' }),
      createPlayer('Ava', { id: 'ava-2', number: 9 }),
    ];
    const game = createRunningGame({ elapsedSec: 60, players, onFieldCount: 1 });

    expect(formatTransition(game, injureAva)).toContain('Ava #9 on for Ava #4.');
  });

  test('are not paired when a field player replaces the injured keeper', () => {
    const game = createRunningGame({ elapsedSec: 60, hasKeeper: true });
    const exit = { playerId: 'sam', reason: 'injured', newKeeperId: 'ava' };

    const text = formatGameChange(game, markPlayerOut(game, exit, NOW_MS), NOW_MS);

    expect(text).toContain('Ava in goal. Kai goes on.');
  });

  test('name a new keeper from the bench once', () => {
    const game = createRunningGame({ elapsedSec: 60, hasKeeper: true });
    const swap = { outgoingId: 'sam', incomingId: 'kai' };

    const text = formatGameChange(game, swapKeeper(game, swap, NOW_MS), NOW_MS);

    expect(text).toContain('Kai in goal. Sam comes off.');
  });
});

describe('the next subs', () => {
  test('have their time in the direction of the clock', () => {
    const game = createRunningGame({ elapsedSec: 600, followsPlan: true, countDown: true });

    expect(formatTransition(game, completeRotation)).toContain('Next subs at 1st half 5:00.');
  });

  test.each([
    [300, 'Next subs at end of Q1.'],
    [900, 'Next subs at half time.'],
  ])('name their break after a tick-off at %i s', (elapsedSec, expectedText) => {
    const game = createRunningGame({ elapsedSec, followsPlan: true, breaks: 'quarters' });

    expect(formatTransition(game, completeRotation)).toContain(expectedText);
  });

  test('are overdue when an undo restores a past rotation', () => {
    const game = completeRotation(createRunningGame({ elapsedSec: 300 }), NOW_MS);

    expect(formatTransition(game, undoLastAction, getMsAfter(100))).toContain(
      'Subs are 1:40 overdue.',
    );
  });

  test('are omitted when the team is playing short', () => {
    const game = createRunningGame({ elapsedSec: 60, playerCount: 5 });

    expect(formatTransition(game, injureAva)).toBe('You’re playing short.');
  });
});
