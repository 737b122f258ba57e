import { useCallback, useEffect, useMemo, useState } from 'react';
import { useFrameCallback, useSharedValue, type FrameInfo } from 'react-native-reanimated';

import { useHapticFeedback } from '@/preferences';

import { getRowCounts } from './board-layout';
import {
  isSameSlot,
  scrollAtEdge,
  type BoardViewport,
  type DragContext,
  type DragMove,
  type DragSession,
} from './drag-gesture';
import { movePlayer, type StartingLineup } from '../lineup/lineup';

type LineupDrag = {
  dragContext: DragContext;
  /** Changes only when the row reaches another slot, so a drag does not render every frame. */
  move: DragMove | undefined;
};

function useEdgeScroll(dragContext: DragContext, isDragging: boolean): void {
  const handleFrame = useCallback(
    (frame: FrameInfo) => {
      'worklet';
      scrollAtEdge(dragContext, frame.timeSincePreviousFrame ?? 0);
    },
    [dragContext],
  );
  const frameCallback = useFrameCallback(handleFrame, false);
  useEffect(() => frameCallback.setActive(isDragging), [frameCallback, isDragging]);
}

export function useLineupDrag(
  lineup: StartingLineup,
  onChange: (lineup: StartingLineup) => void,
  viewport: BoardViewport,
): LineupDrag {
  const playFeedback = useHapticFeedback();
  const [move, setMove] = useState<DragMove>();
  const session = useSharedValue<DragSession | null>(null);
  const liftedTop = useSharedValue(0);

  const dragContext = useMemo<DragContext>(
    () => ({
      viewport,
      rowCounts: getRowCounts(lineup),
      session,
      liftedTop,
      onLift: (nextMove) => {
        playFeedback('impact');
        setMove(nextMove);
      },
      onTargetChange: (nextMove) => {
        playFeedback('selection');
        setMove(nextMove);
      },
      onRelease: ({ source, target }) => {
        setMove(undefined);
        const player = lineup[source.position][source.index];
        if (player && !isSameSlot(source, target)) onChange(movePlayer(lineup, player, target));
      },
    }),
    [liftedTop, lineup, onChange, playFeedback, session, viewport],
  );

  useEdgeScroll(dragContext, move !== undefined);
  return { dragContext, move };
}
