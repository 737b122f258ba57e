import { createPausedGame, createReadyGame, NOW_MS } from '@tests/support/game-builders';

import {
  endPeriod,
  formatEditError,
  type Game,
  getLineupBeforeRotation,
  getPlanBalance,
  hasManualRotations,
  replaceRotationPlayer,
  resetPlan,
  setClock,
  undoLastAction,
} from '..';
import { applyEdit, getPlannedDueTimesSec, getRotation, markInjured, tryEdit } from './test-utils';
import type { RotationEdit } from '../plan/plan-edit';

describe('editRotation', () => {
  const readyGame = createReadyGame();
  const game = applyEdit(readyGame, 2, { dueSec: 780 });

  test('changes the row, keeps its id and marks it manual', () => {
    expect(getRotation(game, 2)).toEqual({
      ...getRotation(readyGame, 2),
      dueSec: 780,
      manual: true,
    });
  });

  test('keeps the earlier rows', () => {
    expect(game.rotations.slice(0, 2)).toEqual(readyGame.rotations.slice(0, 2));
  });

  test('evens the game out with the later rows', () => {
    expect(getPlanBalance(game, NOW_MS).isEven).toBe(true);
  });

  test('changes the players of an overdue row without changing its time', () => {
    const overdueGame = createPausedGame({ elapsedSec: 330 });

    const result = applyEdit(overdueGame, 0, { offIds: ['zoe'], onIds: ['finn'] });

    expect(getRotation(result, 0)).toMatchObject({
      dueSec: 300,
      offIds: ['zoe'],
      status: 'planned',
    });
  });

  test('does not repeat a custom row that is moved 2 min earlier', () => {
    const customGame = createReadyGame({ planMode: 'custom', periodSec: 600 });

    expect(getPlannedDueTimesSec(applyEdit(customGame, 0, { dueSec: 480 }))).toEqual([
      480, 1200, 1800,
    ]);
  });

  test('adds no row at a break that is 10 s after the edited row', () => {
    expect(getPlannedDueTimesSec(applyEdit(readyGame, 2, { dueSec: 1190 }))).not.toContain(1200);
  });

  test('can be undone during the game', () => {
    const paused = createPausedGame({ elapsedSec: 100 });

    expect(undoLastAction(applyEdit(paused, 0, { dueSec: 200 }), NOW_MS)).toEqual(paused);
  });
});

describe('a refused edit', () => {
  function getRefusal(game: Game, index: number, changes: Partial<RotationEdit>) {
    const result = tryEdit(game, index, changes);
    return result.ok ? undefined : formatEditError(game, result.error);
  }

  test.each([
    [{ dueSec: 0 }, 'Choose a time between 0:01 and 39:59.'],
    [{ dueSec: 2400 }, 'Choose a time between 0:01 and 39:59.'],
    [{ offIds: [], onIds: [] }, 'Choose who comes off and who goes on.'],
    [{ offIds: ['ava'] }, 'You have 1 coming off and 3 going on. Make them match.'],
    [{ offIds: ['ava', 'ava', 'mia'] }, 'Ava is in this rotation twice.'],
    [{ offIds: ['finn'], onIds: ['kai'] }, 'Finn isn’t a rotating field player at that time.'],
    [{ offIds: ['ava'], onIds: ['leo'] }, 'Leo isn’t waiting on the bench at that time.'],
  ])('of %j says "%s"', (changes, expected) => {
    expect(getRefusal(createReadyGame(), 0, changes)).toBe(expected);
  });

  test('names the earlier row that the time has to follow', () => {
    expect(getRefusal(createReadyGame(), 1, { dueSec: 300 })).toBe(
      'Choose a time after the rotation at 5:00.',
    );
  });

  test('names the current time when the new time has passed', () => {
    expect(getRefusal(createPausedGame({ elapsedSec: 120 }), 0, { dueSec: 100 })).toBe(
      'Choose a time between 2:00 and 39:59.',
    );
  });

  test('says that a done row cannot change', () => {
    const game = createPausedGame({ elapsedSec: 400, followsPlan: true });

    expect(getRefusal(game, 0, { dueSec: 500 })).toBe('This rotation is no longer in the plan.');
  });

  test('asks for a catch-up instead of discarding later overdue rows', () => {
    expect(getRefusal(createPausedGame({ elapsedSec: 700 }), 0, { dueSec: 800 })).toBe(
      'Catch up on the overdue rotations first.',
    );
  });
});

describe('a manual row', () => {
  const MANUAL_ROW = { dueSec: 240, offIds: ['zoe'], onIds: ['finn'] };
  const game = applyEdit(createPausedGame({ elapsedSec: 60 }), 0, MANUAL_ROW);

  test('survives a recalculation while it is valid', () => {
    const manualRows = markInjured(game, 'ava').rotations.filter(({ manual }) => manual);

    expect(manualRows).toMatchObject([MANUAL_ROW]);
  });

  test('is removed when one of its players is out', () => {
    expect(hasManualRotations(markInjured(game, 'finn'))).toBe(false);
  });

  test('keeps its time when it becomes invalid after its warning', () => {
    const result = markInjured(setClock(game, 230, NOW_MS), 'finn');

    expect(getRotation(result, 0)).toMatchObject({ dueSec: 240, manual: false });
  });

  test('stays at half time when the first half ends early', () => {
    const paused = createPausedGame({ planMode: 'breaksOnly', elapsedSec: 900 });
    const edited = applyEdit(paused, 0, { offIds: ['zoe'], onIds: ['finn'] });

    expect(endPeriod(edited, NOW_MS).rotations).toMatchObject([{ dueSec: 900, manual: true }]);
  });
});

describe('resetPlan', () => {
  test('discards the edits', () => {
    const game = resetPlan(applyEdit(createReadyGame(), 2, { dueSec: 780 }), NOW_MS);

    expect(getPlannedDueTimesSec(game)).toEqual([300, 600, 900, 1200, 1500, 1800, 2100]);
  });
});

describe('replaceRotationPlayer', () => {
  const game = createPausedGame({ elapsedSec: 280 });

  test('changes one pair of the next rotation', () => {
    const result = replaceRotationPlayer(game, { playerId: 'noah', replacementId: 'zoe' }, NOW_MS);

    expect(getRotation(result, 0)).toMatchObject({
      dueSec: 300,
      offIds: ['ava', 'zoe', 'mia'],
      onIds: ['kai', 'isla', 'finn'],
    });
  });

  test('exchanges partners when the replacement is in another pair', () => {
    const result = replaceRotationPlayer(game, { playerId: 'kai', replacementId: 'finn' }, NOW_MS);

    expect(getRotation(result, 0).onIds).toEqual(['finn', 'isla', 'kai']);
  });

  test('does not apply to a replacement from the wrong list', () => {
    expect(replaceRotationPlayer(game, { playerId: 'kai', replacementId: 'zoe' }, NOW_MS)).toBe(
      game,
    );
  });
});

describe('getLineupBeforeRotation', () => {
  test('applies the earlier planned rows', () => {
    const game = createReadyGame();

    const { bench } = getLineupBeforeRotation(game, getRotation(game, 1).id);

    expect(bench.map(({ id }) => id)).toEqual(['ava', 'noah', 'mia']);
  });
});
