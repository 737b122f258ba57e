import { buildRotationPlan, getSpreadSec, type PlanInput } from '@/rotation';

import { createInput, planPlayedTimesSec } from './builders';

const netball = createInput({
  playerCount: 10,
  fieldCount: 7,
  periodCount: 4,
  periodMinutes: 10,
  mode: { type: 'breaksOnly' },
});

function setRanks(input: PlanInput, ranks: number[]): PlanInput {
  const players = input.players.map((player, index) => ({ ...player, tieBreakRank: ranks[index] }));
  return { ...input, players };
}

function getRanksBelow(input: PlanInput, ranks: number[], thresholdSec: number) {
  const playedTimesSec = planPlayedTimesSec(setRanks(input, ranks));
  return ranks.filter((_, index) => (playedTimesSec[index] ?? 0) < thresholdSec).sort();
}

describe('the shorter shares go to the highest ranks', () => {
  test('when the lowest ranks start', () => {
    expect(getRanksBelow(netball, [0, 1, 2, 3, 4, 5, 6, 7, 8, 9], 1500)).toEqual([8, 9]);
  });

  test('when the highest ranks start', () => {
    expect(getRanksBelow(netball, [9, 8, 7, 6, 5, 4, 3, 2, 1, 0], 1500)).toEqual([8, 9]);
  });

  test('when the quarters differ by a rounded second', () => {
    const input = { ...netball, lengthSec: 2430, breakTimesSec: [608, 1215, 1823] };

    expect(getRanksBelow(input, [0, 1, 2, 3, 4, 5, 6, 7, 8, 9], 1500)).toEqual([8, 9]);
  });

  test('in custom mode', () => {
    const input = createInput({ mode: { type: 'custom', periodSec: 600, subsPerRotation: 3 } });

    expect(getRanksBelow(input, [0, 1, 2, 3, 4, 5, 6, 7], 1500)).toEqual([4, 5, 6, 7]);
  });
});

test('ranks do not change a plan that is already equal', () => {
  const input = createInput();

  expect(buildRotationPlan(setRanks(input, [3, 0, 7, 1, 6, 2, 5, 4]))).toEqual(
    buildRotationPlan(input),
  );
});

test('the season spread never exceeds one quarter over ten games', () => {
  const input = setRanks(netball, [0, 1, 2, 3, 4, 5, 6, 7, 8, 9]);
  let seasonSecByRank: number[] = Array(10).fill(0);
  const spreadsSec = [];

  for (let gameIndex = 0; gameIndex < 10; gameIndex++) {
    seasonSecByRank = planPlayedTimesSec(input)
      .map((playedSec, rank) => playedSec + (seasonSecByRank[rank] ?? 0))
      .sort((a, b) => a - b);
    spreadsSec.push(getSpreadSec(seasonSecByRank));
  }

  expect(Math.max(...spreadsSec)).toBe(600);
});
