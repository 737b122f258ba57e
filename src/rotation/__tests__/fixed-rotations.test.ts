import { buildRotationPlan, type FixedRotation } from '@/rotation';

import {
  advanceInput,
  createInput,
  createKeeperChange,
  injurePlayer,
  planDueTimesSec,
  planSpreadSec,
  updatePlayers,
} from './builders';

function buildPlanWith(...fixedRotations: FixedRotation[]) {
  return buildRotationPlan(createInput({ fixedRotations }));
}

describe('a manual row', () => {
  const row = { dueSec: 437, offIds: ['p5', 'p2'], onIds: ['p8', 'p6'] };

  test('is returned unchanged', () => {
    expect(buildPlanWith(row)).toContainEqual(row);
  });

  test('is balanced by the automatic rows', () => {
    expect(planSpreadSec(createInput({ fixedRotations: [row] }))).toBeLessThanOrEqual(60);
  });

  test('may be under 60 s from another manual row', () => {
    const nextRow = { dueSec: 440, offIds: ['p8', 'p1'], onIds: ['p5', 'p7'] };

    expect(buildPlanWith(row, nextRow)).toEqual(expect.arrayContaining([row, nextRow]));
  });

  test('is kept valid by an earlier automatic row', () => {
    const reversedRow = { dueSec: 150, offIds: ['p8'], onIds: ['p5'] };

    expect(buildPlanWith(reversedRow)[1]).toEqual(reversedRow);
  });

  test('is kept valid in custom mode', () => {
    const lateRow = { dueSec: 1200, offIds: ['p1'], onIds: ['p6'] };
    const mode = { type: 'custom', periodSec: 600, subsPerRotation: 1 } as const;

    expect(buildRotationPlan(createInput({ mode, fixedRotations: [lateRow] })).slice(0, 2)).toEqual(
      [{ dueSec: 600, offIds: ['p2'], onIds: ['p7'] }, lateRow],
    );
  });

  test('may name the outgoing keeper in the second of the change', () => {
    const keeperRow = { dueSec: 1200, offIds: ['keeper'], onIds: ['p2'] };
    const input = createInput({ keeperChange: createKeeperChange(), fixedRotations: [keeperRow] });

    expect(buildRotationPlan(input)).toContainEqual(keeperRow);
  });

  test.each([
    ['names an unknown player', { ...row, onIds: ['p8', 'injured'] }],
    ['names a player twice', { ...row, onIds: ['p8', 'p8'] }],
    ['has unequal sides', { ...row, onIds: ['p8'] }],
    ['is due at lengthSec', { ...row, dueSec: 2400 }],
    ['needs another lineup too soon', { dueSec: 100, offIds: ['p8'], onIds: ['p5'] }],
  ])('is dropped if it %s', (_, invalidRow) => {
    expect(buildPlanWith(invalidRow)).toEqual(buildPlanWith());
  });

  test('wins over a later manual row that conflicts with it', () => {
    expect(buildPlanWith({ ...row, dueSec: 450 }, row)).toEqual(buildPlanWith(row));
  });

  test('that repeats the automatic plan leaves the plan unchanged', () => {
    const plan = buildPlanWith();

    expect(buildPlanWith(...plan.slice(0, 3))).toEqual(plan);
  });
});

describe('an announced row', () => {
  test('keeps its time after an injury 10 s before it', () => {
    const input = injurePlayer(advanceInput(createInput(), 290), 'p6');

    expect(planDueTimesSec({ ...input, fixedRotations: [{ dueSec: 300 }] })[0]).toBe(300);
  });

  test('has a pair even if every bench player has played more', () => {
    const input = createInput({
      playerCount: 6,
      elapsedSec: 990,
      fixedRotations: [{ dueSec: 1000 }],
    });

    expect(buildRotationPlan(updatePlayers(input, { p6: { playedSec: 900 } }))[0]).toEqual({
      dueSec: 1000,
      offIds: ['p1'],
      onIds: ['p6'],
    });
  });

  test('takes over from an invalid manual row with the same time', () => {
    const plan = buildPlanWith({ dueSec: 20, offIds: ['p1'], onIds: ['injured'] }, { dueSec: 20 });

    expect(plan[0]?.dueSec).toBe(20);
  });
});
