import { findDropSlot, getBoardLayout } from '../drag/board-layout';
import { getEdgeScrollY } from '../drag/edge-scroll';

const ROW_COUNTS = { field: 5, bench: 3, unavailable: 0 };

test('getBoardLayout gives an empty list the height of one row', () => {
  expect(getBoardLayout(ROW_COUNTS)).toEqual({
    field: { top: 40, height: 250 },
    bench: { top: 330, height: 150 },
    unavailable: { top: 520, height: 50 },
    height: 570,
  });
});

describe('findDropSlot for the first bench row, whose top is 330', () => {
  test.each([
    ['its own slot while it has barely moved', 340, 'bench', 0],
    ['the next slot after half a row', 356, 'bench', 1],
    ['the end of the field above the bench header', 305, 'field', 5],
    ['the first slot above the board', -200, 'field', 0],
    ['the empty last list below the board', 900, 'unavailable', 0],
  ])('returns %s', (_title, rowTop, position, index) => {
    const source = { position: 'bench', index: 0 };

    expect(findDropSlot(ROW_COUNTS, source, rowTop)).toEqual({ position, index });
  });
});

describe('getEdgeScrollY from scrollY 100', () => {
  function getScrollY(overrides) {
    const defaults = { viewportHeight: 600, scrollY: 100, maxScrollY: 500, frameDurationMs: 20 };
    return getEdgeScrollY({ ...defaults, ...overrides });
  }

  test('does not scroll in the middle of the viewport', () => {
    expect(getScrollY({ rowViewportY: 300, translationY: 100 })).toBe(100);
  });

  test('scrolls down at the bottom edge', () => {
    expect(getScrollY({ rowViewportY: 550, translationY: 100 })).toBe(114);
  });

  test('scrolls up at the top edge', () => {
    expect(getScrollY({ rowViewportY: 0, translationY: -100 })).toBe(86);
  });

  test('scrolls at half speed halfway into the edge zone', () => {
    expect(getScrollY({ rowViewportY: 28, translationY: -100 })).toBe(93);
  });

  test('does not scroll for a row that was lifted at an edge and has not moved', () => {
    expect(getScrollY({ rowViewportY: 550, translationY: 0 })).toBe(100);
  });

  test('stops at maxScrollY', () => {
    expect(getScrollY({ rowViewportY: 550, translationY: 100, maxScrollY: 105 })).toBe(105);
  });

  test('does not jump back to a smaller maxScrollY', () => {
    expect(getScrollY({ rowViewportY: 550, translationY: 100, maxScrollY: 40 })).toBe(100);
  });
});
