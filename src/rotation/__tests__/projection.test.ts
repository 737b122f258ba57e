import { getMaxSubsPerRotation, getSpreadSec, getTargetsSec } from '@/rotation';

import { projectPlayedSec } from '../projection';
import { createInput, createKeeperChange, updatePlayers } from './builders';

describe('projectPlayedSec', () => {
  const input = createInput({ playerCount: 2, fieldCount: 1 });
  const rotation = { dueSec: 900, offIds: ['p1'], onIds: ['p2'] };

  test('splits the time at each rotation', () => {
    expect(Object.fromEntries(projectPlayedSec(input, [rotation]))).toEqual({ p1: 900, p2: 1500 });
  });

  test('applies an overdue rotation at elapsedSec', () => {
    const lateInput = updatePlayers({ ...input, elapsedSec: 1000 }, { p1: { playedSec: 1000 } });

    expect(Object.fromEntries(projectPlayedSec(lateInput, [rotation]))).toEqual({
      p1: 1000,
      p2: 1400,
    });
  });

  test('credits both keepers and gives the outgoing one the position of the incoming one', () => {
    const keeperChange = createKeeperChange({ outgoingPlayedSec: 100, incomingCreditSec: 200 });

    expect(Object.fromEntries(projectPlayedSec({ ...input, keeperChange }, []))).toEqual({
      p1: 1400,
      p2: 0,
      keeper: 1300,
    });
  });
});

describe('getTargetsSec', () => {
  const input = createInput({ playerCount: 4, fieldCount: 2, elapsedSec: 1800 });

  test('is T·F/N at kick-off', () => {
    expect([...getTargetsSec(createInput()).values()]).toEqual(Array(8).fill(1500));
  });

  test('clamps a player who is above the level', () => {
    const targetsSec = getTargetsSec(updatePlayers(input, { p1: { playedSec: 1000 } }));

    expect([...targetsSec.values()]).toEqual([1000, 400, 400, 400]);
  });

  test('clamps a player who cannot reach the level', () => {
    const played = { playedSec: 1200 };
    const targetsSec = getTargetsSec(updatePlayers(input, { p1: played, p2: played, p3: played }));

    expect([...targetsSec.values()]).toEqual([1400, 1400, 1400, 600]);
  });

  test('is the whole game without a bench', () => {
    expect([...getTargetsSec(createInput({ playerCount: 2 })).values()]).toEqual([2400, 2400]);
  });
});

test.each([
  [[300, 120, 200], 180],
  [[], 0],
])('getSpreadSec(%j) is %d', (values, expected) => {
  expect(getSpreadSec(values)).toBe(expected);
});

test.each([
  [5, 3, 3],
  [2, 7, 2],
  [5, -1, 0],
])('getMaxSubsPerRotation(%d, %d) is %d', (fieldCount, benchCount, expected) => {
  expect(getMaxSubsPerRotation(fieldCount, benchCount)).toBe(expected);
});
