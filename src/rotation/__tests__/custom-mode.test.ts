import { buildRotationPlan } from '@/rotation';

import {
  advanceInput,
  createInput,
  injurePlayer,
  planDueTimesSec,
  planPlayedTimesSec,
  updatePlayers,
} from './builders';

function createMode(periodSec: number, subsPerRotation = 1) {
  return { type: 'custom', periodSec, subsPerRotation } as const;
}

test('16 players, 9 on the field, 2×30, 7 subs every 10:00: everyone plays at least 30:00', () => {
  const input = createInput({
    playerCount: 16,
    fieldCount: 9,
    periodMinutes: 30,
    mode: createMode(600, 7),
  });

  expect(Math.min(...planPlayedTimesSec(input))).toBe(1800);
});

describe('pair count', () => {
  test('is subsPerRotation', () => {
    const plan = buildRotationPlan(createInput({ mode: createMode(600, 2) }));

    expect(plan.map(({ onIds }) => onIds.length)).toEqual([2, 2, 2]);
  });

  test('is clamped to the bench size', () => {
    const plan = buildRotationPlan(createInput({ mode: createMode(600, 5) }));

    expect(plan.map(({ onIds }) => onIds.length)).toEqual([3, 3, 3]);
  });
});

describe('due times', () => {
  test('are the multiples of periodSec', () => {
    expect(planDueTimesSec(createInput({ mode: createMode(547) }))).toEqual([
      547, 1094, 1641, 2188,
    ]);
  });

  test('may be 30 s apart', () => {
    const input = createInput({ periodCount: 1, periodMinutes: 2, mode: createMode(30) });

    expect(planDueTimesSec(input)).toEqual([30, 60, 90]);
  });

  test('leave out the last minute', () => {
    expect(planDueTimesSec(createInput({ mode: createMode(790) }))).toEqual([790, 1580]);
  });

  test('move to a break within warnLeadSec without shifting the later ones', () => {
    expect(planDueTimesSec(createInput({ mode: createMode(610) }))).toEqual([610, 1200, 1830]);
  });

  test('give a break the earlier of two equally near rotations', () => {
    const input = createInput({ periodMinutes: 5, warnLeadSec: 120, mode: createMode(200) });

    expect(planDueTimesSec(input)).toEqual([300, 400]);
  });

  test('do not repeat a rotation that was moved to a past break', () => {
    const input = createInput({ warnLeadSec: 120, mode: createMode(650) });

    expect(planDueTimesSec(advanceInput(input, 1210))).toEqual([1950]);
  });

  test('stay on the grid after an injury', () => {
    const input = advanceInput(createInput({ mode: createMode(600) }), 733);

    expect(planDueTimesSec(injurePlayer(input, 'p2'))).toEqual([1200, 1800]);
  });

  test('skip a grid time that is under 60 s away', () => {
    const input = advanceInput(createInput({ mode: createMode(600) }), 541);

    expect(planDueTimesSec(input)).toEqual([1200, 1800]);
  });

  test('do not repeat a rotation that was brought forward', () => {
    const input = createInput({ elapsedSec: 480, lastDueSec: 480, mode: createMode(600) });

    expect(planDueTimesSec(input)).toEqual([1200, 1800]);
  });

  test('lose the grid time that is nearest to a manual row', () => {
    const fixedRotations = [{ dueSec: 480, offIds: ['p1'], onIds: ['p6'] }];
    const input = createInput({ mode: createMode(600), fixedRotations });

    expect(planDueTimesSec(input)).toEqual([480, 1200, 1800]);
  });
});

describe('queue rule', () => {
  const input = createInput({ elapsedSec: 100, mode: createMode(600) });

  test('takes off the field player with the most time', () => {
    const [rotation] = buildRotationPlan(updatePlayers(input, { p4: { playedSec: 100 } }));

    expect(rotation?.offIds).toEqual(['p4']);
  });

  test('sends on the bench player with the least time', () => {
    const [rotation] = buildRotationPlan(updatePlayers(input, { p6: { playedSec: 50 } }));

    expect(rotation?.onIds).toEqual(['p7']);
  });

  test('takes off the longest stint in a tie', () => {
    const [rotation] = buildRotationPlan(updatePlayers(input, { p1: { positionSinceSec: 50 } }));

    expect(rotation?.offIds).toEqual(['p2']);
  });

  test('sends on the longest wait in a tie', () => {
    const [rotation] = buildRotationPlan(updatePlayers(input, { p6: { positionSinceSec: 50 } }));

    expect(rotation?.onIds).toEqual(['p7']);
  });

  test('follows the lineup order in a full tie', () => {
    expect(buildRotationPlan(input)[0]).toEqual({ dueSec: 600, offIds: ['p1'], onIds: ['p6'] });
  });
});
