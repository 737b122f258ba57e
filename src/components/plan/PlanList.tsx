import { memo, useMemo, useState, type ReactElement } from 'react';
import { FlatList } from 'react-native';

import { getNextRotation, getOverdueRotations, type Game, type Rotation } from '@/game-state';

import { CardSegment, CONTENT_COLUMN_CLASS, ListRow } from '../ui';
import { PlanChart } from './PlanChart';
import { PlanListHeader, type PlanTab } from './PlanListHeader';
import { BreakRow } from './timeline/BreakRow';
import type { RotationTiming } from './timeline/rotation-status';
import { RotationRow } from './timeline/RotationRow';
import {
  collapseEarlierRotations,
  createTimeline,
  type CollapsedItem,
  type TimelineItem,
} from './timeline/timeline';
import { getMaxPairCount, usePairLayout, type PairLayout } from './timeline/use-pair-layout';

/** About one screen of rows. A longer timeline gets a tab that leads straight to the chart. */
const ROWS_PER_SCREEN: Record<PairLayout, number> = { columns: 10, lines: 6, table: 3 };

const PAIR_LINES_PER_SCREEN = 20;

function estimateVisibleRowCount(game: Game, layout: PairLayout): number {
  const linesPerRow = layout === 'columns' ? 1 : Math.max(1, getMaxPairCount(game));
  return Math.min(ROWS_PER_SCREEN[layout], Math.ceil(PAIR_LINES_PER_SCREEN / linesPerRow));
}

function getRotationTiming(game: Game, rotation: Rotation, nowMs: number): RotationTiming {
  if (game.state === 'ready') return 'later';
  if (getOverdueRotations(game, nowMs).includes(rotation)) return 'overdue';
  return getNextRotation(game, nowMs)?.rotation === rotation ? 'next' : 'later';
}

type Props = {
  game: Game;
  nowMs: number;
  onEdit: (rotation: Rotation) => void;
  onReset: () => void;
};

/** The headline, the virtualized timeline and the chart, scrolling as one list. */
export const PlanList = memo(function PlanList({
  game,
  nowMs,
  onEdit,
  onReset,
}: Props): ReactElement {
  const [selectedTab, setSelectedTab] = useState<PlanTab>('rotations');
  const [isExpanded, setIsExpanded] = useState(false);
  const [hasReachedEnd, setHasReachedEnd] = useState(false);
  const layout = usePairLayout(game);
  const visibleRowCount = estimateVisibleRowCount(game, layout);
  const tab = game.rotations.length > ROWS_PER_SCREEN[layout] ? selectedTab : undefined;
  // The chart has a view for every stint, so below a long timeline it waits until it is near.
  const isChartPending = tab === 'rotations' && !hasReachedEnd;

  const items = useMemo(() => {
    if (tab === 'minutes' || game.rotations.length === 0) return [];
    const timeline = createTimeline(game);
    const maxClosedCount = Math.floor(ROWS_PER_SCREEN[layout] / 3);
    return isExpanded ? timeline : collapseEarlierRotations(timeline, maxClosedCount);
  }, [game, isExpanded, layout, tab]);

  function renderRow(item: TimelineItem | CollapsedItem): ReactElement {
    switch (item.type) {
      case 'collapsed':
        return (
          <ListRow
            icon="chevron-expand"
            color="brand"
            title={`Show ${item.rotationCount} earlier`}
            showChevron={false}
            onPress={() => setIsExpanded(true)}
          />
        );
      case 'break':
        return <BreakRow item={item} />;
      case 'rotation':
        return (
          <RotationRow
            game={game}
            rotation={item.rotation}
            timing={getRotationTiming(game, item.rotation, nowMs)}
            layout={layout}
            onEdit={onEdit}
          />
        );
    }
  }

  return (
    <FlatList
      data={items}
      renderItem={({ item, index }) => (
        <CardSegment index={index} count={items.length}>
          {renderRow(item)}
        </CardSegment>
      )}
      ListHeaderComponent={
        <PlanListHeader
          game={game}
          nowMs={nowMs}
          tab={tab}
          onTabChange={setSelectedTab}
          onReset={onReset}
        />
      }
      ListFooterComponent={isChartPending ? null : <PlanChart game={game} nowMs={nowMs} />}
      onEndReached={() => setHasReachedEnd(true)}
      onEndReachedThreshold={0.5}
      contentContainerClassName={`${CONTENT_COLUMN_CLASS} pb-5 pt-1`}
      initialNumToRender={visibleRowCount}
      maxToRenderPerBatch={visibleRowCount}
      windowSize={5}
    />
  );
});
