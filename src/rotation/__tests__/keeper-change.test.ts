import { buildRotationPlan, getTargetsSec } from '@/rotation';

import { projectPlayedSec } from '../projection';
import { createInput, createKeeperChange, planPlayedTimesSec, planSpreadSec } from './builders';

describe.each(['p1', 'p9'])(
  '10 players, 7 on the field, 2×25, %s in goal after half time',
  (incomingId) => {
    const keeperChange = createKeeperChange({ atSec: 1500, incomingId });
    const input = createInput({ playerCount: 9, fieldCount: 6, periodMinutes: 25, keeperChange });

    test('sets a target of 35:00 for all ten', () => {
      expect([...getTargetsSec(input).values()]).toEqual(Array(10).fill(2100));
    });

    test('keeps all ten within 60 s of each other', () => {
      expect(planSpreadSec(input)).toBeLessThanOrEqual(60);
    });

    test.each([incomingId, 'keeper'])('gives %s 10:00 outfield beside 25:00 in goal', (id) => {
      const playedSec = projectPlayedSec(input, buildRotationPlan(input)).get(id) ?? 0;

      expect(Math.abs(playedSec - 1500 - 600)).toBeLessThanOrEqual(30);
    });
  },
);

test('a keeper credited with the average gets an equal share of the outfield half', () => {
  const keeperChange = createKeeperChange({ outgoingPlayedSec: 750, incomingCreditSec: 750 });

  expect(planSpreadSec(createInput({ keeperChange }))).toBeLessThanOrEqual(30);
});

test('the incoming keeper stays on the bench when the time in goal exceeds an equal share', () => {
  const input = createInput({
    playerCount: 12,
    keeperChange: createKeeperChange({ incomingId: 'p12' }),
  });

  expect(buildRotationPlan(input).flatMap(({ onIds }) => onIds)).not.toContain('p12');
});

test('breaksOnly gives the incoming keeper their outfield time before the change', () => {
  const input = createInput({
    playerCount: 7,
    fieldCount: 5,
    periodCount: 4,
    periodMinutes: 10,
    mode: { type: 'breaksOnly' },
    keeperChange: createKeeperChange({ incomingId: 'p7' }),
  });

  expect(planPlayedTimesSec(input)).toEqual(Array(8).fill(1800));
});

test('breaksOnly finds the best split when the keepers’ credits are not whole quarters', () => {
  const keeperChange = createKeeperChange({ outgoingPlayedSec: 960, incomingCreditSec: 960 });
  const format = { playerCount: 5, fieldCount: 4, periodCount: 4, periodMinutes: 10 };

  expect(
    planSpreadSec(createInput({ ...format, mode: { type: 'breaksOnly' }, keeperChange })),
  ).toBe(360);
});
