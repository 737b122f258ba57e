import { POSITIONS, type LineupSlot, type Position, type StartingLineup } from '../lineup/lineup';

// The heights are fixed so that a drag needs no measurement. Both fit the largest text size.
export const ROW_HEIGHT = 50;
export const HEADER_HEIGHT = 40;

/** withTiming skips the animation if the system asks for reduced motion. */
export const LAYOUT_TIMING = { duration: 180 };

export type RowCounts = Record<Position, number>;

/** The card of one list, below its header. top is relative to the board. */
export type SectionFrame = { top: number; height: number };

type BoardLayout = Record<Position, SectionFrame> & { height: number };

export function getRowCounts(lineup: StartingLineup): RowCounts {
  return {
    field: lineup.field.length,
    bench: lineup.bench.length,
    unavailable: lineup.unavailable.length,
  };
}

/** An empty list is one row high, as a drop target. */
function getSectionFrame(headerTop: number, rowCount: number): SectionFrame {
  'worklet';
  return { top: headerTop + HEADER_HEIGHT, height: Math.max(1, rowCount) * ROW_HEIGHT };
}

export function getBoardLayout(rowCounts: RowCounts): BoardLayout {
  'worklet';
  const field = getSectionFrame(0, rowCounts.field);
  const bench = getSectionFrame(field.top + field.height, rowCounts.bench);
  const unavailable = getSectionFrame(bench.top + bench.height, rowCounts.unavailable);
  return { field, bench, unavailable, height: unavailable.top + unavailable.height };
}

export function getSlotTop(layout: BoardLayout, slot: LineupSlot): number {
  'worklet';
  return layout[slot.position].top + slot.index * ROW_HEIGHT;
}

/**
 * Returns the slot nearest to rowTop for a row that was lifted from source. The result does not
 * depend on the gap that the other rows currently leave, so it cannot oscillate.
 */
export function findDropSlot(rowCounts: RowCounts, source: LineupSlot, rowTop: number): LineupSlot {
  'worklet';
  const otherRowCounts = { ...rowCounts };
  otherRowCounts[source.position] -= 1;
  const layout = getBoardLayout(otherRowCounts);

  let nearestSlot = source;
  let nearestDistance = Infinity;
  for (const position of POSITIONS) {
    const rowOffset = Math.round((rowTop - layout[position].top) / ROW_HEIGHT);
    const slot = { position, index: Math.min(Math.max(rowOffset, 0), otherRowCounts[position]) };
    const distance = Math.abs(getSlotTop(layout, slot) - rowTop);
    if (distance < nearestDistance) {
      nearestSlot = slot;
      nearestDistance = distance;
    }
  }
  return nearestSlot;
}
