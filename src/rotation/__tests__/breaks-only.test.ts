import { buildRotationPlan } from '@/rotation';

import { advanceInput, createInput, planDueTimesSec, planPlayedTimesSec } from './builders';

const input = createInput({
  playerCount: 10,
  fieldCount: 7,
  periodCount: 4,
  periodMinutes: 10,
  mode: { type: 'breaksOnly' },
});

test('rotates at the breaks only', () => {
  expect(planDueTimesSec(input)).toEqual([600, 1200, 1800]);
});

test('10 players, 7 on court, 4×10: eight play 30:00 and two play 20:00', () => {
  expect(planPlayedTimesSec(input).sort()).toEqual([1200, 1200, ...Array(8).fill(1800)]);
});

test('benches nobody for two quarters in a row', () => {
  expect(buildRotationPlan(input).map(({ onIds }) => onIds.length)).toEqual([3, 3, 3]);
});

test('uses a break that is under 60 s away', () => {
  expect(planDueTimesSec(advanceInput(input, 1190))).toEqual([1200, 1800]);
});

test('plans no rotation in a game without breaks', () => {
  expect(buildRotationPlan({ ...input, breakTimesSec: [] })).toEqual([]);
});
