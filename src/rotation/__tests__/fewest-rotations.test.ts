import { buildRotationPlan } from '@/rotation';

import {
  advanceInput,
  createInput,
  injurePlayer,
  planPlayedTimesSec,
  planSpreadSec,
} from './builders';

const mode = { type: 'fewestRotations' } as const;

describe('8 players, 5 on the field, 2×20', () => {
  const input = createInput({ mode });

  test('needs 4 rotations', () => {
    expect(buildRotationPlan(input)).toHaveLength(4);
  });

  test('gives everyone 25:00', () => {
    expect(planPlayedTimesSec(input)).toEqual(Array(8).fill(1500));
  });
});

describe.each([30, 120])('13 players, 10 on the field, 4×10, warnLeadSec %d', (warnLeadSec) => {
  const input = createInput({
    playerCount: 13,
    fieldCount: 10,
    periodCount: 4,
    periodMinutes: 10,
    mode,
    warnLeadSec,
  });

  test('needs 6 rotations', () => {
    expect(buildRotationPlan(input)).toHaveLength(6);
  });

  test('has a spread of at most 60 s', () => {
    expect(planSpreadSec(input)).toBeLessThanOrEqual(60);
  });
});

test('recalculates with fewer rotations than equal mode', () => {
  const kickOff = createInput({ playerCount: 16, fieldCount: 11, periodMinutes: 35 });
  const input = injurePlayer(advanceInput(kickOff, 100), 'p16');

  expect(buildRotationPlan({ ...input, mode }).length).toBeLessThan(
    buildRotationPlan(input).length,
  );
});
