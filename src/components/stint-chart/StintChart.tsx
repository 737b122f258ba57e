import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';

import { formatDuration } from '@/lib';

import { estimateMaxNameWidth } from '../player-names';
import { Card } from '../ui';
import { useContentDimensions } from '../use-content-dimensions';
import { useDeferredItems } from '../use-deferred-items';
import { ChartAxis } from './ChartAxis';
import { ChartLegend } from './ChartLegend';
import { InlineChartRow, StackedChartRow, type ColumnWidths } from './ChartRows';
import type { ChartRow } from './types';

const NAME_FONT_SIZE = 13;
const NAME_GAP = 16;
const TOTAL_CHARACTER_WIDTH = 10.5;
const BADGE_CHARACTER_WIDTH = 7;
const BADGE_PADDING = 24;
/** The screen margins and the card's padding. */
const HORIZONTAL_INSET = 70;
/** Below this bar width, every name moves to a line of its own. */
const MIN_INLINE_BAR_WIDTH = 120;
/** About one screen of inline rows. */
const INITIAL_ROW_COUNT = 14;

/** All rows share these widths, so that their bars line up with the axis. */
function getColumnWidths(rows: readonly ChartRow[], fontScale: number): ColumnWidths {
  const totalLength = Math.max(0, ...rows.map((row) => formatDuration(row.totalSec).length));
  const badgeLength = Math.max(0, ...rows.map((row) => row.badge?.label.length ?? 0));
  return {
    name: estimateMaxNameWidth(rows, NAME_FONT_SIZE * fontScale) + NAME_GAP,
    total: totalLength * TOTAL_CHARACTER_WIDTH * fontScale,
    badge: badgeLength === 0 ? 0 : badgeLength * BADGE_CHARACTER_WIDTH * fontScale + BADGE_PADDING,
  };
}

type Props = {
  rows: readonly ChartRow[];
  /** The end of each period that the bars span. */
  periodEndTimesSec: readonly number[];
  /** The scheduled number of periods, which a game that ended early did not reach. */
  periodCount: number;
};

/** One bar per player that shows when they are on the field. */
export function StintChart({ rows, periodEndTimesSec, periodCount }: Props): ReactElement {
  const { width, fontScale } = useContentDimensions();
  const mountedRows = useDeferredItems(rows, INITIAL_ROW_COUNT);
  const lengthSec = Math.max(...periodEndTimesSec);
  const columnWidths = useMemo(() => getColumnWidths(rows, fontScale), [rows, fontScale]);
  const valuesWidth = columnWidths.total + columnWidths.badge;
  const inlineBarWidth = width - HORIZONTAL_INSET - columnWidths.name - valuesWidth;
  const isInline = inlineBarWidth >= MIN_INLINE_BAR_WIDTH;
  const Row = isInline ? InlineChartRow : StackedChartRow;

  return (
    <Card className="px-3.5 pb-2.5 pt-3">
      <View style={isInline && { marginLeft: columnWidths.name, marginRight: valuesWidth }}>
        <ChartAxis periodEndTimesSec={periodEndTimesSec} periodCount={periodCount} />
      </View>
      {mountedRows.map((row) => (
        <Row key={row.id} row={row} lengthSec={lengthSec} columnWidths={columnWidths} />
      ))}
      <ChartLegend rows={rows} />
    </Card>
  );
}
