import { buildRotationPlan } from '@/rotation';

import { planSpreadSec } from './builders';
import { createDisruptions, simulateDisruption } from '../../../benchmark/planner/disruptions';
import { createPresetFormats, getInputs } from '../../../benchmark/planner/formats';
import { getEuclidRotationCount } from '../../../benchmark/planner/metrics';
import { createRandom } from '../../../benchmark/support/random';
import { getMean, getPercentile } from '../../../benchmark/support/statistics';

const formats = createPresetFormats();

describe('equal mode before kick-off, every preset with a bench of 1 to 7', () => {
  const spreadsSec = getInputs(formats).map(planSpreadSec);

  test('the spread is at most 60 s', () => {
    expect(Math.max(...spreadsSec)).toBeLessThanOrEqual(60);
  });

  test('the mean spread is at most 15 s', () => {
    expect(getMean(spreadsSec)).toBeLessThanOrEqual(15);
  });
});

describe('fewestRotations mode before kick-off, every preset with a bench of 1 to 7', () => {
  const inputs = getInputs(formats, { mode: { type: 'fewestRotations' } });

  test('the spread is at most 60 s', () => {
    expect(Math.max(...inputs.map(planSpreadSec))).toBeLessThanOrEqual(60);
  });

  test('the rotation count is within the Euclid bound', () => {
    const inputsOverBound = inputs.filter(
      (input) => buildRotationPlan(input).length > getEuclidRotationCount(input),
    );

    expect(inputsOverBound).toEqual([]);
  });
});

describe('recalculation after 200 seeded injuries, keeper swaps and late arrivals', () => {
  const outcomes = createDisruptions(formats, 200, createRandom(2027)).map((disruption) =>
    simulateDisruption(disruption, buildRotationPlan),
  );
  const excessSpreadsSec = outcomes.map((outcome) => outcome.excessSpreadSec);

  test('the mean spread is at most 30 s above the bound', () => {
    expect(getMean(excessSpreadsSec)).toBeLessThanOrEqual(30);
  });

  test('the 95th percentile is at most 100 s above the bound', () => {
    expect(getPercentile(excessSpreadsSec, 95)).toBeLessThanOrEqual(100);
  });

  test('at most 2 rotations are added on average', () => {
    expect(getMean(outcomes.map((outcome) => outcome.addedRotationCount))).toBeLessThanOrEqual(2);
  });

  test('no interval is under 60 s', () => {
    expect(outcomes.filter((outcome) => outcome.shortestIntervalSec < 60)).toEqual([]);
  });
});
