import { buildRotationPlan } from '@/rotation';

import { createInput, planDueTimesSec, planPlayedTimesSec, planSpreadSec } from './builders';

describe('8 players, 5 on the field, 2×20', () => {
  const input = createInput();

  test('rotates every 5:00', () => {
    expect(planDueTimesSec(input)).toEqual([300, 600, 900, 1200, 1500, 1800, 2100]);
  });

  test('swaps 3 pairs in every rotation', () => {
    expect(buildRotationPlan(input).map(({ onIds }) => onIds.length)).toEqual(Array(7).fill(3));
  });

  test('gives everyone 25:00', () => {
    expect(planPlayedTimesSec(input)).toEqual(Array(8).fill(1500));
  });
});

describe('10 players, 9 on the field, 2×30', () => {
  const input = createInput({ playerCount: 10, fieldCount: 9, periodMinutes: 30 });

  test('rotates every 6:00', () => {
    expect(planDueTimesSec(input)).toEqual([360, 720, 1080, 1440, 1800, 2160, 2520, 2880, 3240]);
  });

  test('gives everyone 54:00', () => {
    expect(planPlayedTimesSec(input)).toEqual(Array(10).fill(3240));
  });
});

describe('12 players, 8 on the field, 2×20', () => {
  const input = createInput({ playerCount: 12, fieldCount: 8 });

  test('swaps 4 pairs at 13:20 and 26:40', () => {
    expect(buildRotationPlan(input)).toEqual([
      { dueSec: 800, offIds: ['p1', 'p2', 'p3', 'p4'], onIds: ['p9', 'p10', 'p11', 'p12'] },
      { dueSec: 1600, offIds: ['p5', 'p6', 'p7', 'p8'], onIds: ['p1', 'p2', 'p3', 'p4'] },
    ]);
  });

  test('gives everyone 26:40', () => {
    expect(planPlayedTimesSec(input)).toEqual(Array(12).fill(1600));
  });
});

describe('15 players, 5 on the field, 50 minutes', () => {
  const input = createInput({ playerCount: 15, periodCount: 1, periodMinutes: 50 });

  test('changes whole lines', () => {
    expect(buildRotationPlan(input).map(({ onIds }) => onIds)).toEqual([
      ['p6', 'p7', 'p8', 'p9', 'p10'],
      ['p11', 'p12', 'p13', 'p14', 'p15'],
    ]);
  });

  test('gives everyone 16:40', () => {
    expect(planPlayedTimesSec(input)).toEqual(Array(15).fill(1000));
  });
});

describe('9 players, 8 on the field, 2×20', () => {
  const input = createInput({ playerCount: 9, fieldCount: 8 });

  test('has 8 rotations, each rounded to 5 s and none in the last minute', () => {
    expect(planDueTimesSec(input)).toEqual([265, 535, 800, 1065, 1335, 1600, 1865, 2135]);
  });
});

describe('13 players, 6 on the field, 2×25, warnLeadSec 120', () => {
  const input = createInput({
    playerCount: 13,
    fieldCount: 6,
    periodMinutes: 25,
    warnLeadSec: 120,
  });

  test('has one rotation at half time, not two', () => {
    const nearTimesSec = planDueTimesSec(input).filter((dueSec) => Math.abs(dueSec - 1500) <= 120);

    expect(nearTimesSec).toEqual([1500]);
  });

  test('compensates for the move to half time', () => {
    expect(planSpreadSec(input)).toBeLessThanOrEqual(60);
  });
});

describe('a rotation 50 s from a break', () => {
  const format = { playerCount: 12, fieldCount: 11, periodCount: 1, periodMinutes: 60 };

  test('moves to the break when warnLeadSec is 50', () => {
    const input = createInput({ ...format, breakTimesSec: [1850], warnLeadSec: 50 });

    expect(planDueTimesSec(input)[5]).toBe(1850);
  });

  test('stays when warnLeadSec is 49', () => {
    const input = createInput({ ...format, breakTimesSec: [1850], warnLeadSec: 49 });

    expect(planDueTimesSec(input)[5]).toBe(1800);
  });
});

test('uses fewer intervals when the equal period would be under 60 s', () => {
  expect(planDueTimesSec(createInput({ periodCount: 1, periodMinutes: 3 }))).toEqual([60, 120]);
});

test('plans no rotation in a 60 s game', () => {
  expect(buildRotationPlan(createInput({ periodCount: 1, periodMinutes: 1 }))).toEqual([]);
});

test('plans no rotation without bench players', () => {
  expect(buildRotationPlan(createInput({ playerCount: 5 }))).toEqual([]);
});

test('plans no rotation without field players', () => {
  expect(buildRotationPlan(createInput({ fieldCount: 0 }))).toEqual([]);
});
