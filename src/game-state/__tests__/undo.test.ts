import {
  createHalfTimeGame,
  createPausedGame,
  createRunningGame,
  getMsAfter,
  NOW_MS,
} from '@tests/support/game-builders';

import {
  catchUpRotations,
  completeRotation,
  endPeriod,
  formatClock,
  type Game,
  getNextRotation,
  getTeamTargetSec,
  getUndoDescription,
  markPlayerAvailable,
  markPlayerOut,
  skipRotation,
  substitutePlayer,
  swapKeeper,
  undoLastAction,
} from '..';
import { getDoneTimesSec, getSkippedDueTimesSec, getStat, markInjured } from './test-utils';

describe.each<[string, (game: Game) => Game]>([
  ['rotation 1', (game) => completeRotation(game, NOW_MS)],
  ['skipping rotation 1', (game) => skipRotation(game, NOW_MS)],
  ['Ava’s injury', (game) => markInjured(game, 'ava')],
  ['Ava leaving', (game) => markPlayerOut(game, { playerId: 'ava', reason: 'left' }, NOW_MS)],
  ['Ruby’s arrival', (game) => markPlayerAvailable(game, 'ruby', NOW_MS)],
  ['Finn’s return', (game) => markPlayerAvailable(game, 'finn', NOW_MS)],
  ['Kai on for Ava', (game) => substitutePlayer(game, { offId: 'ava', onId: 'kai' }, NOW_MS)],
  [
    'Ava going in goal',
    (game) => swapKeeper(game, { outgoingId: 'sam', incomingId: 'ava' }, NOW_MS),
  ],
])('undoing %s', (description, applyAction) => {
  const options = { elapsedSec: 100, hasKeeper: true, unavailableCount: 1 };
  const game = markInjured(createPausedGame(options), 'finn');

  test('is described in those words', () => {
    expect(getUndoDescription(applyAction(game), NOW_MS)).toBe(description);
  });

  test('restores the game as if it had not happened', () => {
    expect(undoLastAction(applyAction(game), NOW_MS)).toEqual(game);
  });
});

describe('undoing at 12:00 a sub made at 10:00', () => {
  const dueGame = createRunningGame({ planMode: 'custom', periodSec: 600, elapsedSec: 600 });
  const nowMs = getMsAfter(120);
  const game = undoLastAction(completeRotation(dueGame, NOW_MS), nowMs);

  test('leaves the clock at 12:00', () => {
    expect(formatClock(game, nowMs)).toBe('12:00');
  });

  test('gives the outgoing player those 2:00', () => {
    expect(getStat(game, 'ava', nowMs).playedSec).toBe(720);
  });

  test('makes the row overdue', () => {
    expect(getNextRotation(game, nowMs)).toMatchObject({ phase: 'overdue', dueInSec: -120 });
  });
});

describe('undoLastAction', () => {
  test('leaves the clock and the period unchanged during half time', () => {
    const game = createHalfTimeGame();

    expect(undoLastAction(completeRotation(game, NOW_MS), getMsAfter(60))).toEqual(game);
  });

  test.each([
    [299, 'rotation 1'],
    [300, undefined],
  ])(
    '%d s after a tick-off, with the next row due after 300 s, offers %s',
    (delaySec, expected) => {
      const game = completeRotation(createRunningGame({ elapsedSec: 300 }), NOW_MS);

      expect(getUndoDescription(game, getMsAfter(delaySec))).toBe(expected);
    },
  );

  test('reverts a whole catch-up in one step', () => {
    const game = createPausedGame({ elapsedSec: 960 });

    expect(undoLastAction(catchUpRotations(game, 2, NOW_MS), NOW_MS)).toEqual(game);
  });

  test('reverts earlier actions in turn', () => {
    const game = createPausedGame({ elapsedSec: 100 });
    const changed = markInjured(markInjured(game, 'ava'), 'noah');

    expect(undoLastAction(undoLastAction(changed, NOW_MS), NOW_MS)).toEqual(game);
  });

  test('plans for the shorter game if the period has been ended since', () => {
    const game = endPeriod(markInjured(createPausedGame({ elapsedSec: 240 }), 'ava'), NOW_MS);

    expect(getTeamTargetSec(undoLastAction(game, NOW_MS))).toBe(900);
  });

  test('skips an automatic tick-off instead of repeating it', () => {
    const game = undoLastAction(createRunningGame({ autoComplete: true }), getMsAfter(320));

    expect([getDoneTimesSec(game), getSkippedDueTimesSec(game)]).toEqual([[], [300]]);
  });

  test('does not apply without an action', () => {
    const game = createRunningGame({ elapsedSec: 100 });

    expect(undoLastAction(game, NOW_MS)).toBe(game);
  });
});
