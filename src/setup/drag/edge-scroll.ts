import { ROW_HEIGHT } from './board-layout';

const EDGE_HEIGHT = 56;
const MAX_POINTS_PER_MS = 0.7;

type EdgeScrollInput = {
  /** The top of the dragged row, relative to the viewport. */
  rowViewportY: number;
  translationY: number;
  viewportHeight: number;
  scrollY: number;
  maxScrollY: number;
  frameDurationMs: number;
};

/**
 * Returns the next frame's scroll offset. The speed rises with the row's depth in an edge zone.
 * Only the edge in the direction of the drag counts, so lifting a row near an edge does not scroll.
 */
export function getEdgeScrollY(input: EdgeScrollInput): number {
  'worklet';
  const { rowViewportY, translationY, viewportHeight, scrollY, maxScrollY } = input;
  const isUpward = translationY < 0;
  const edgeDistance = isUpward ? rowViewportY : viewportHeight - rowViewportY - ROW_HEIGHT;
  const depth = Math.min(EDGE_HEIGHT - edgeDistance, Math.abs(translationY), EDGE_HEIGHT);
  if (depth <= 0) return scrollY;

  const distance = (depth / EDGE_HEIGHT) * MAX_POINTS_PER_MS * input.frameDurationMs;
  if (isUpward) return Math.max(0, scrollY - distance);
  // scrollY exceeds maxScrollY when the content below the board is in view.
  return Math.min(scrollY + distance, Math.max(scrollY, maxScrollY));
}
