import { useCallback, type ReactElement } from 'react';
import { AccessibilityInfo, View } from 'react-native';

import { LineupRow } from './LineupRow';
import { LineupSection } from './LineupSection';
import { getBoardLayout, getRowCounts, getSlotTop } from '../../drag/board-layout';
import type { BoardViewport } from '../../drag/drag-gesture';
import { getDragPreview } from '../../drag/drag-preview';
import { useLineupDrag } from '../../drag/use-lineup-drag';
import { useRenderWindow } from '../../drag/use-render-window';
import { getPlannedKeeper } from '../../lineup/keepers';
import { describeMove } from '../../lineup/labels';
import {
  getSlot,
  movePlayer,
  POSITIONS,
  type DraftPlayer,
  type LineupSlot,
  type Position,
  type StartingLineup,
} from '../../lineup/lineup';

type Props = {
  lineup: StartingLineup;
  viewport: BoardViewport;
  onChange: (lineup: StartingLineup) => void;
  onSelectPlayer: (player: DraftPlayer) => void;
};

/** Field, Bench and Unavailable. Their rows are siblings, so a row keeps its view when it moves. */
export function LineupBoard({ lineup, viewport, onChange, onSelectPlayer }: Props): ReactElement {
  const { dragContext, move } = useLineupDrag(lineup, onChange, viewport);
  const { minTop, maxTop } = useRenderWindow(viewport.scrollY);
  const { liftedId, displayedLineup, resultingLineup } = getDragPreview(lineup, move);
  const layout = getBoardLayout(getRowCounts(displayedLineup));
  const plannedKeeperId = getPlannedKeeper(resultingLineup)?.id;
  // Content that shrinks during a drag would scroll under the finger.
  const height = Math.max(layout.height, getBoardLayout(dragContext.rowCounts).height);

  const moveAndAnnounce = useCallback(
    (player: DraftPlayer, target: LineupSlot) => {
      const result = movePlayer(lineup, player, target);
      onChange(result);
      AccessibilityInfo.announceForAccessibility(describeMove(lineup, result, player));
    },
    [lineup, onChange],
  );

  function renderSection(position: Position): ReactElement[] {
    const playerCount = resultingLineup[position].length;
    const section = (
      <LineupSection
        key={`section-${position}`}
        position={position}
        countText={
          position === 'field' ? `${playerCount} of ${lineup.onFieldCount}` : `${playerCount}`
        }
        top={layout[position].top}
        height={layout[position].height}
        isEmpty={displayedLineup[position].length === 0}
        isDropTarget={move?.target.position === position}
      />
    );
    const rows = lineup[position].flatMap((player, index) => {
      const displayedSlot = getSlot(displayedLineup, player.id);
      const top = getSlotTop(layout, displayedSlot);
      const isLifted = player.id === liftedId;
      if (!isLifted && (top < minTop || top > maxTop)) return [];

      return (
        <LineupRow
          key={player.id}
          player={player}
          position={position}
          index={index}
          resultingPosition={getSlot(resultingLineup, player.id).position}
          top={top}
          hasDivider={displayedSlot.index > 0}
          isLifted={isLifted}
          isPlannedKeeper={player.id === plannedKeeperId}
          dragContext={dragContext}
          onMove={moveAndAnnounce}
          onPress={onSelectPlayer}
        />
      );
    });
    return [section, ...rows];
  }

  return <View style={{ height, zIndex: 1 }}>{POSITIONS.flatMap(renderSection)}</View>;
}
