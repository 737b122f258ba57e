import {
  createReadyGame,
  createRunningGame,
  getMsAfter,
  NOW_MS,
} from '@tests/support/game-builders';

import {
  endPeriod,
  formatClock,
  formatGameTime,
  getBreakLabelAt,
  getCurrentPeriodLabel,
  parseClockReading,
  startClock,
} from '..';

const COUNT_DOWN_QUARTERS = { countDown: true, breaks: 'quarters' } as const;

describe('formatClock', () => {
  test('shows a second only once it is complete', () => {
    expect(formatClock(createRunningGame(), getMsAfter(59.9))).toBe('0:59');
  });

  test('counts down to 0:00 at the end of Q1', () => {
    expect(formatClock(createRunningGame(COUNT_DOWN_QUARTERS), getMsAfter(700))).toBe('0:00');
  });

  test('counts down from the full length in the next quarter', () => {
    const game = startClock(createRunningGame({ ...COUNT_DOWN_QUARTERS, elapsedSec: 600 }), NOW_MS);

    expect(formatClock(game, NOW_MS)).toBe('10:00');
  });

  test('counts up from 20:00 after a first half that ended at 5:00', () => {
    const game = startClock(endPeriod(createRunningGame({ elapsedSec: 300 }), NOW_MS), NOW_MS);

    expect(formatClock(game, getMsAfter(10))).toBe('20:10');
  });
});

describe('getCurrentPeriodLabel', () => {
  test.each([
    ['half', 100, '1st half'],
    ['half', 1200, 'Half time'],
    ['half', 1300, '2nd half'],
    ['half', 2400, 'Full time'],
    ['quarters', 600, 'End of Q1'],
    ['quarters', 700, 'Q2'],
    ['quarters', 1200, 'Half time'],
    ['none', 100, 'Game'],
  ] as const)('with breaks %s at %d s returns "%s"', (breaks, elapsedSec, expected) => {
    expect(getCurrentPeriodLabel(createRunningGame({ breaks, elapsedSec }))).toBe(expected);
  });
});

describe('getBreakLabelAt', () => {
  test('names the break at its game time', () => {
    expect(getBreakLabelAt(createReadyGame(), 1200)).toBe('Half time');
  });

  test('returns undefined during a period', () => {
    expect(getBreakLabelAt(createReadyGame(), 1199)).toBeUndefined();
  });
});

describe('formatGameTime', () => {
  test('shows the time since kick-off when counting up', () => {
    expect(formatGameTime(createReadyGame(), 1560)).toBe('26:00');
  });

  test('shows the period and the time left when counting down', () => {
    expect(formatGameTime(createReadyGame(COUNT_DOWN_QUARTERS), 1560)).toBe('Q3 4:00');
  });

  test('omits the period when counting down without breaks', () => {
    expect(formatGameTime(createReadyGame({ countDown: true, breaks: 'none' }), 1560)).toBe(
      '14:00',
    );
  });
});

describe('parseClockReading', () => {
  test('reads the time left in the period when counting down', () => {
    const game = createReadyGame(COUNT_DOWN_QUARTERS);

    expect(parseClockReading(game, { periodIndex: 2, clockSec: 240 })).toBe(1560);
  });

  test('rejects more time left than the period has', () => {
    const game = createReadyGame(COUNT_DOWN_QUARTERS);

    expect(parseClockReading(game, { periodIndex: 2, clockSec: 601 })).toBeUndefined();
  });

  test('finds the period from the time when counting up', () => {
    expect(parseClockReading(createReadyGame(), { periodIndex: 0, clockSec: 1560 })).toBe(1560);
  });

  test('rejects a time after full time', () => {
    expect(
      parseClockReading(createReadyGame(), { periodIndex: 1, clockSec: 2401 }),
    ).toBeUndefined();
  });

  describe('after a first half that ended at 5:00', () => {
    const game = endPeriod(createRunningGame({ elapsedSec: 300 }), NOW_MS);

    test('reads 21:00 as six minutes of play', () => {
      expect(parseClockReading(game, { periodIndex: 1, clockSec: 1260 })).toBe(360);
    });

    test('rejects a time that was never played', () => {
      expect(parseClockReading(game, { periodIndex: 0, clockSec: 600 })).toBeUndefined();
    });
  });
});
