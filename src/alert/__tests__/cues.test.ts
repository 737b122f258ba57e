import {
  adjustClock,
  completeRotation,
  editRotation,
  endGame,
  endPeriod,
  markPlayerAvailable,
  markPlayerOut,
  pauseClock,
  resolveGame,
  setClock,
  startClock,
  startFastForward,
  undoLastAction,
} from '@/game-state';
import {
  createHalfTimeGame,
  createPausedGame,
  createReadyGame,
  createRunningGame,
  FIRST_PAIRS_TEXT,
  getMsAfter,
  NOW_MS,
} from '@tests/support/game-builders';

import { findCue } from '../cues';

const FIRST_WARNING = { type: 'warning', title: 'Prepare subs', pairsText: FIRST_PAIRS_TEXT };
const LONG_LEAD = { planMode: 'custom', periodSec: 60, subsPerRotation: 1, warnLeadSec: 120 };

/** Returns the cues of the next durationSec real seconds, each with its offsetSec from NOW_MS. */
function collectCues(game, durationSec) {
  const cues = [];
  let previous = { game, nowMs: NOW_MS };
  for (let offsetSec = 1; offsetSec <= durationSec; offsetSec += 1) {
    const nowMs = getMsAfter(offsetSec);
    const current = { game: resolveGame(previous.game, nowMs), nowMs };
    const cue = findCue(previous, current);
    if (cue) cues.push({ offsetSec, ...cue });
    previous = current;
  }
  return cues;
}

function collectTimeline(game, durationSec) {
  return collectCues(game, durationSec).map(({ offsetSec, title }) => `${offsetSec} ${title}`);
}

function findActionCue(game, transition, ...args) {
  const nextGame = transition(game, ...args, NOW_MS);
  return findCue({ game, nowMs: NOW_MS }, { game: nextGame, nowMs: NOW_MS });
}

describe('a running clock', () => {
  test('cues the warning with the names, then the due time without them', () => {
    expect(collectCues(createRunningGame(), 400)).toEqual([
      { offsetSec: 270, ...FIRST_WARNING },
      { offsetSec: 300, type: 'due', title: 'Subs now' },
    ]);
  });

  test('cues later rotations while an earlier one is overdue', () => {
    const game = createRunningGame({ elapsedSec: 560 });

    expect(collectTimeline(game, 60)).toEqual(['10 Prepare subs', '40 Subs now']);
  });

  test('cues the end of the period and the end of the break', () => {
    const game = createRunningGame({ elapsedSec: 1190, followsPlan: true });

    expect(collectCues(game, 400)).toEqual([
      { offsetSec: 10, type: 'periodEnd', title: 'Half time' },
      { offsetSec: 310, type: 'breakEnd', title: 'Break over' },
    ]);
  });

  test('cues no break end if breakSec is 0', () => {
    const game = createRunningGame({ elapsedSec: 1190, followsPlan: true, breakSec: 0 });

    expect(collectTimeline(game, 60)).toEqual(['10 Half time']);
  });

  test('cues full time', () => {
    const game = createRunningGame({ elapsedSec: 2390, followsPlan: true });

    expect(collectTimeline(game, 400)).toEqual(['10 Full time']);
  });

  test('cues the due time of a rotation that is ticked off automatically', () => {
    const game = createRunningGame({ elapsedSec: 290, autoComplete: true });

    expect(collectCues(game, 60)).toEqual([{ offsetSec: 10, type: 'due', title: 'Subs now' }]);
  });

  test('does not cue the due time of a rotation that was ticked off early', () => {
    const game = completeRotation(createRunningGame({ elapsedSec: 290 }), NOW_MS);

    expect(collectCues(game, 60)).toEqual([]);
  });

  test('cues ten times sooner in a rehearsal', () => {
    const game = startFastForward(createReadyGame(), NOW_MS);

    expect(collectTimeline(game, 60)).toEqual(['27 Prepare subs', '30 Subs now']);
  });
});

describe('warnLeadSec', () => {
  test('0 gives one full cue at the due time', () => {
    expect(collectCues(createRunningGame({ warnLeadSec: 0 }), 400)).toEqual([
      { offsetSec: 300, type: 'warning', title: 'Subs now', pairsText: FIRST_PAIRS_TEXT },
    ]);
  });

  test('0 adds the names of a rotation at the break to the period end', () => {
    const game = createRunningGame({ warnLeadSec: 0, playerCount: 2, onFieldCount: 1 });

    expect(collectCues(game, 1210)).toEqual([
      { offsetSec: 1200, type: 'periodEnd', title: 'Half time', pairsText: 'Noah on for Ava.' },
    ]);
  });

  test('longer than the first interval warns at kick-off', () => {
    expect(findActionCue(createReadyGame(LONG_LEAD), startClock).title).toBe('Prepare subs');
  });

  test('longer than the first interval warns at kick-off after a rehearsal too', () => {
    const rehearsal = startFastForward(createReadyGame(LONG_LEAD), NOW_MS);

    expect(findActionCue(rehearsal, startClock).title).toBe('Prepare subs');
  });

  test('longer than the interval never announces two rotations at once', () => {
    expect(collectTimeline(createRunningGame(LONG_LEAD), 130)).toEqual([
      '60 Subs now',
      '70 Prepare subs',
      '120 Subs now',
      '130 Prepare subs',
    ]);
  });
});

describe('a clock change', () => {
  test.each([
    ['running', createRunningGame],
    ['paused', createPausedGame],
  ])('of +10 s over the threshold warns while %s', (_, createGame) => {
    expect(findActionCue(createGame({ elapsedSec: 265 }), adjustClock, 10)).toEqual(FIRST_WARNING);
  });

  test('of −10 s over the threshold re-arms the warning', () => {
    const game = adjustClock(createRunningGame({ elapsedSec: 275 }), -10, NOW_MS);

    expect(collectTimeline(game, 20)).toEqual(['5 Prepare subs']);
  });

  test('of −10 s into the lead time does not repeat the warning', () => {
    expect(findActionCue(createRunningGame({ elapsedSec: 305 }), adjustClock, -10)).toBeUndefined();
  });

  test('of −10 s out of a break does not repeat the warning', () => {
    expect(findActionCue(createHalfTimeGame(), adjustClock, -10)).toBeUndefined();
  });

  test('far past several due times cues none of them', () => {
    expect(findActionCue(createRunningGame(), setClock, 720)).toBeUndefined();
  });
});

describe('an action inside the lead time', () => {
  test.each([
    ['pauseClock', pauseClock],
    ['completeRotation', completeRotation],
    ['endPeriod', endPeriod],
    ['endGame', endGame],
  ])('%s cues nothing', (_, transition) => {
    expect(findActionCue(createRunningGame({ elapsedSec: 280 }), transition)).toBeUndefined();
  });

  test('an injury that changes the players repeats the warning', () => {
    const game = createRunningGame({ elapsedSec: 280 });

    const cue = findActionCue(game, markPlayerOut, { playerId: 'kai', reason: 'injured' });

    expect(cue).toEqual({ ...FIRST_WARNING, pairsText: expect.stringMatching(/^Isla on for/) });
  });

  test('undoing a tick-off does not repeat the warning', () => {
    const game = completeRotation(createRunningGame({ elapsedSec: 280 }), NOW_MS);

    expect(findActionCue(game, undoLastAction)).toBeUndefined();
  });

  test('undoing a tick-off that preceded the warning gives the warning', () => {
    const tickOffMs = getMsAfter(-20);
    const game = createRunningGame({ elapsedSec: 260, nowMs: tickOffMs });

    expect(findActionCue(completeRotation(game, tickOffMs), undoLastAction)).toEqual(FIRST_WARNING);
  });
});

test('a recalculation that puts a rotation inside the lead time warns at once', () => {
  const emptyBench = { playerCount: 5, unavailableCount: 1 };
  const game = createRunningGame({ ...emptyBench, elapsedSec: 2220, warnLeadSec: 120 });

  const cue = findActionCue(game, markPlayerAvailable, 'kai');

  expect(cue).toMatchObject({ type: 'warning', title: 'Prepare subs' });
});

test('an edit that moves a rotation inside the lead time warns at once', () => {
  const game = createRunningGame({ elapsedSec: 100 });
  const edit = { ...game.rotations[0], dueSec: 120 };

  const cue = findActionCue(game, () => editRotation(game, edit, NOW_MS).game);

  expect(cue).toEqual(FIRST_WARNING);
});

test('replacing the game cues nothing', () => {
  const otherGame = createRunningGame({ id: 'game-2', elapsedSec: 280 });

  expect(findActionCue(createRunningGame(), () => otherGame)).toBeUndefined();
});
