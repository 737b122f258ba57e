import { buildRotationPlan, type PlanInput, validateRotations } from '@/rotation';

import { createInput, createKeeperChange } from './builders';

describe('validateRotations', () => {
  const input = createInput({ elapsedSec: 99.5 });
  const row = { dueSec: 300, offIds: ['p1'], onIds: ['p6'] };
  const reversedRow = { dueSec: 301, offIds: ['p6'], onIds: ['p1'] };

  test('accepts rows that are 1 s apart', () => {
    expect(validateRotations(input, [row, reversedRow])).toBeUndefined();
  });

  test.each([
    [{ dueSec: 99 }, { type: 'timeOutOfRange', minSec: 100, maxSec: 2399 }],
    [{ dueSec: 2400 }, { type: 'timeOutOfRange', minSec: 100, maxSec: 2399 }],
    [{ dueSec: NaN }, { type: 'timeOutOfRange', minSec: 100, maxSec: 2399 }],
    [{ offIds: [], onIds: [] }, { type: 'emptyRotation' }],
    [{ offIds: ['p1', 'p2'] }, { type: 'unequalSides', offCount: 2, onCount: 1 }],
    [{ onIds: ['p1'] }, { type: 'duplicatePlayer', playerId: 'p1' }],
    [{ offIds: ['p7'] }, { type: 'notOnField', playerId: 'p7' }],
    [{ onIds: ['p2'] }, { type: 'notOnBench', playerId: 'p2' }],
    [{ onIds: ['injured'] }, { type: 'notOnBench', playerId: 'injured' }],
  ])('rejects a row with %p', (change, expected) => {
    expect(validateRotations(input, [{ ...row, ...change }])).toEqual({
      ...expected,
      rotationIndex: 0,
    });
  });

  test('rejects a row at kick-off', () => {
    expect(validateRotations(createInput(), [{ ...row, dueSec: 0 }])).toMatchObject({
      type: 'timeOutOfRange',
      minSec: 1,
    });
  });

  test('rejects a row that is not after the previous one', () => {
    expect(validateRotations(input, [row, { ...reversedRow, dueSec: 300 }])).toEqual({
      type: 'timeOutOfOrder',
      rotationIndex: 1,
      minSec: 301,
      maxSec: 2399,
    });
  });

  test('checks each row against the lineup after the earlier rows', () => {
    expect(validateRotations(input, [row, { ...row, dueSec: 600 }])).toEqual({
      type: 'notOnField',
      rotationIndex: 1,
      playerId: 'p1',
    });
  });

  test('applies a keeper change before a row in the same second', () => {
    const keeperInput = { ...input, keeperChange: createKeeperChange() };

    expect(validateRotations(keeperInput, [{ ...row, dueSec: 1200 }])).toMatchObject({
      type: 'notOnField',
      playerId: 'p1',
    });
  });
});

describe('input outside the contract', () => {
  const player = { id: 'p1', position: 'field', playedSec: 0 } as const;

  test.each<[string, Partial<PlanInput>]>([
    ['lengthSec must be finite, received NaN', { lengthSec: NaN }],
    ['lengthSec must be positive, received 0', { lengthSec: 0 }],
    ['elapsedSec must be between 0 and 2400, received 2401', { elapsedSec: 2401 }],
    ['warnLeadSec must be at least 0, received -1', { warnLeadSec: -1 }],
    ['breakTimesSec[0] must be finite, received NaN', { breakTimesSec: [NaN] }],
    [
      'fixedRotations[0].dueSec must be finite, received NaN',
      { fixedRotations: [{ dueSec: NaN }] },
    ],
    ['players must have unique ids, received p1 twice', { players: [player, player] }],
    [
      'playedSec of player p1 must be finite, received NaN',
      { players: [{ ...player, playedSec: NaN }] },
    ],
    [
      'periodSec must be at least 30, received 29',
      { mode: { type: 'custom', periodSec: 29, subsPerRotation: 1 } },
    ],
    [
      'subsPerRotation must be at least 1, received 0',
      { mode: { type: 'custom', periodSec: 60, subsPerRotation: 0 } },
    ],
    [
      'subsPerRotation must be an integer, received 1.5',
      { mode: { type: 'custom', periodSec: 60, subsPerRotation: 1.5 } },
    ],
    [
      'keeperChange.atSec must be between 0 and 2400, received 2500',
      { keeperChange: createKeeperChange({ atSec: 2500 }) },
    ],
    [
      'keeperChange.incomingId must be in players, received p9',
      { keeperChange: createKeeperChange({ incomingId: 'p9' }) },
    ],
    [
      'keeperChange.outgoingId must not be in players, received p2',
      { keeperChange: createKeeperChange({ outgoingId: 'p2' }) },
    ],
  ])('throws "%s"', (expected, overrides) => {
    expect(() => buildRotationPlan(createInput(overrides))).toThrow(expected);
  });
});
