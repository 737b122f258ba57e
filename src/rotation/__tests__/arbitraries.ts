import * as fc from 'fast-check';

import type { FixedRotation, KeeperChange, PlanInput, PlanMode, PlanPlayer } from '@/rotation';

type Timing = Pick<PlanInput, 'lengthSec' | 'elapsedSec' | 'breakTimesSec'>;

/** Whole milliseconds, as the game clock produces them. */
function createSecArbitrary(minSec: number, maxSec: number) {
  const range = { min: Math.ceil(minSec * 1000), max: Math.ceil(maxSec * 1000) };
  return fc.integer(range).map((timeMs) => Math.min(timeMs / 1000, maxSec));
}

const timingArbitrary = fc
  .record({
    lengthSec: fc.oneof(...[60, 600, 4800, 14_400].map((max) => fc.integer({ min: 60, max }))),
    periodCount: fc.constantFrom(1, 2, 4),
    hasWholeBreaks: fc.boolean(),
  })
  .chain(({ lengthSec, periodCount, hasWholeBreaks }) => {
    const breakTimesSec = Array.from({ length: periodCount - 1 }, (_, index) => {
      const timeSec = ((index + 1) * lengthSec) / periodCount;
      return hasWholeBreaks ? Math.round(timeSec) : timeSec;
    });
    return fc
      .oneof(fc.constantFrom(0, ...breakTimesSec), createSecArbitrary(0, lengthSec))
      .map((elapsedSec): Timing => ({ lengthSec, elapsedSec, breakTimesSec }));
  });

const modeArbitrary = fc
  .record({
    type: fc.constantFrom('equal', 'fewestRotations', 'breaksOnly', 'custom'),
    periodSec: fc.integer({ min: 30, max: 900 }),
    subsPerRotation: fc.integer({ min: 1, max: 8 }),
  })
  .map(({ type, ...custom }): PlanMode => (type === 'custom' ? { type, ...custom } : { type }));

function createPlayersArbitrary({ elapsedSec }: Timing): fc.Arbitrary<PlanPlayer[]> {
  const player = fc.record({
    position: fc.constantFrom('field', 'bench'),
    playedSec: createSecArbitrary(0, elapsedSec),
    positionSinceSec: createSecArbitrary(0, elapsedSec),
    tieBreakRank: fc.nat(5),
  });
  return fc
    .oneof(
      { weight: 30, arbitrary: fc.array(player, { minLength: 1, maxLength: 16, size: 'max' }) },
      { weight: 1, arbitrary: fc.array(player, { minLength: 60, maxLength: 60 }) },
    )
    .map((players) => players.map((state, index) => ({ ...state, id: `p${index + 1}` })));
}

function createKeeperChangeArbitrary(timing: Timing): fc.Arbitrary<KeeperChange> {
  const { breakTimesSec, elapsedSec, lengthSec } = timing;
  const laterBreakTimesSec = breakTimesSec.filter((timeSec) => timeSec >= elapsedSec);
  return fc.record({
    atSec: fc.oneof(
      fc.constantFrom(...laterBreakTimesSec, elapsedSec),
      createSecArbitrary(elapsedSec, lengthSec),
    ),
    outgoingId: fc.constant('keeper'),
    incomingId: fc.constant('p1'),
    outgoingPlayedSec: createSecArbitrary(0, lengthSec / 2),
    incomingCreditSec: createSecArbitrary(0, lengthSec / 2),
  });
}

/** Manual rows name random players, so many of them are invalid or need an earlier rotation. */
function createFixedRotationArbitrary(timing: Timing): fc.Arbitrary<FixedRotation> {
  const dueSec = fc.integer({ min: Math.floor(timing.elapsedSec), max: timing.lengthSec });
  const ids = fc.shuffledSubarray(['keeper', 'p1', 'p2', 'p3', 'p4', 'p5'], { minLength: 4 });
  const manualRow = fc
    .tuple(dueSec, ids, fc.constantFrom(1, 2))
    .map(([timeSec, rowIds, pairCount]) => ({
      dueSec: timeSec,
      offIds: rowIds.slice(0, pairCount),
      onIds: rowIds.slice(-pairCount),
    }));
  return fc.oneof(fc.record({ dueSec }), manualRow);
}

export const planInputArbitrary: fc.Arbitrary<PlanInput> = timingArbitrary.chain((timing) =>
  fc
    .record({
      warnLeadSec: fc.nat(120),
      mode: modeArbitrary,
      players: createPlayersArbitrary(timing),
      keeperChange: fc.option(createKeeperChangeArbitrary(timing), { freq: 2, nil: undefined }),
      fixedRotations: fc.array(createFixedRotationArbitrary(timing), { maxLength: 3 }),
    })
    .map((rest) => ({ ...timing, ...rest })),
);
