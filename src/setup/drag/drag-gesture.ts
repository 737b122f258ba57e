import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import type Animated from 'react-native-reanimated';
import { scrollTo, type AnimatedRef, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import {
  findDropSlot,
  getBoardLayout,
  getSlotTop,
  ROW_HEIGHT,
  type RowCounts,
} from './board-layout';
import { getEdgeScrollY } from './edge-scroll';
import type { LineupSlot } from '../lineup/lineup';

/** The scroll view's content extends at least this far below the board. */
export const BOARD_BOTTOM_MARGIN = 20;

/** The scroll view that contains the board. boardTop is relative to its content. */
export type BoardViewport = {
  scrollRef: AnimatedRef<Animated.ScrollView>;
  scrollY: SharedValue<number>;
  height: SharedValue<number>;
  boardTop: SharedValue<number>;
};

export type DragMove = { source: LineupSlot; target: LineupSlot };

export type DragSession = {
  /** Identifies the gesture that lifted the row. */
  handlerTag: number;
  move: DragMove;
  /** The top of the row, relative to the viewport, when it was lifted. */
  startViewportY: number;
  translationY: number;
};

/** What a drag uses on the UI thread. The callbacks run on the JavaScript thread. */
export type DragContext = {
  viewport: BoardViewport;
  rowCounts: RowCounts;
  session: SharedValue<DragSession | null>;
  /** The top of the lifted row, relative to the board. */
  liftedTop: SharedValue<number>;
  onLift: (move: DragMove) => void;
  onTargetChange: (move: DragMove) => void;
  /** After a cancelled drag, target equals source. */
  onRelease: (move: DragMove) => void;
};

// A worklet is not hoisted, so each one is declared before its callers.

export function isSameSlot(first: LineupSlot, second: LineupSlot): boolean {
  'worklet';
  return first.position === second.position && first.index === second.index;
}

function startDrag(context: DragContext, source: LineupSlot, handlerTag: number): void {
  'worklet';
  const { viewport } = context;
  const rowTop = getSlotTop(getBoardLayout(context.rowCounts), source);
  const startViewportY = rowTop + viewport.boardTop.get() - viewport.scrollY.get();
  const move = { source, target: source };
  context.liftedTop.set(rowTop);
  context.session.set({ handlerTag, move, startViewportY, translationY: 0 });
  scheduleOnRN(context.onLift, move);
}

/** Keeps the row under the finger and inside the viewport, and reports a new target. */
function updateDrag(context: DragContext, session: DragSession): void {
  'worklet';
  const { viewport } = context;
  const maxViewportY = viewport.height.get() - ROW_HEIGHT;
  const viewportY = Math.min(
    Math.max(session.startViewportY + session.translationY, 0),
    maxViewportY,
  );
  const rowTop = viewportY + viewport.scrollY.get() - viewport.boardTop.get();
  const { source } = session.move;
  const move = { source, target: findDropSlot(context.rowCounts, source, rowTop) };

  context.liftedTop.set(rowTop);
  context.session.set({ ...session, move });
  if (!isSameSlot(move.target, session.move.target)) scheduleOnRN(context.onTargetChange, move);
}

/** Call once a frame during a drag, because a finger that rests at an edge sends no events. */
export function scrollAtEdge(context: DragContext, frameDurationMs: number): void {
  'worklet';
  const { viewport } = context;
  const session = context.session.get();
  if (!session) return;

  const boardBottom = viewport.boardTop.get() + getBoardLayout(context.rowCounts).height;
  const scrollY = getEdgeScrollY({
    rowViewportY: session.startViewportY + session.translationY,
    translationY: session.translationY,
    viewportHeight: viewport.height.get(),
    scrollY: viewport.scrollY.get(),
    maxScrollY: boardBottom + BOARD_BOTTOM_MARGIN - viewport.height.get(),
    frameDurationMs,
  });
  if (scrollY !== viewport.scrollY.get()) {
    viewport.scrollY.set(scrollY);
    scrollTo(viewport.scrollRef, 0, scrollY, false);
  }
  updateDrag(context, session);
}

/** Returns undefined while another row is being dragged, so that a second finger is ignored. */
function getOwnSession(context: DragContext, handlerTag: number): DragSession | undefined {
  'worklet';
  const session = context.session.get();
  return session?.handlerTag === handlerTag ? session : undefined;
}

export function createDragGesture(context: DragContext, source: LineupSlot): PanGesture {
  return Gesture.Pan()
    .onStart(({ handlerTag }) => {
      if (!context.session.get()) startDrag(context, source, handlerTag);
    })
    .onUpdate(({ handlerTag, translationY }) => {
      const session = getOwnSession(context, handlerTag);
      if (session) updateDrag(context, { ...session, translationY });
    })
    .onEnd(({ handlerTag }, isCompleted) => {
      const session = getOwnSession(context, handlerTag);
      if (!session) return;
      context.session.set(null);
      scheduleOnRN(context.onRelease, isCompleted ? session.move : { source, target: source });
    });
}
