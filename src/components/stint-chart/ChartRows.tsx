import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { formatDuration } from '@/lib';

import { AppText, Numeral, Pill } from '../ui';
import { StintBar } from './StintBar';
import type { ChartRow } from './types';

export type ColumnWidths = { name: number; total: number; badge: number };

type Props = { row: ChartRow; lengthSec: number; columnWidths: ColumnWidths };

function RowValues({ row, columnWidths }: Omit<Props, 'lengthSec'>): ReactElement {
  return (
    <>
      <Numeral size={19} className="text-right" style={{ minWidth: columnWidths.total }}>
        {formatDuration(row.totalSec)}
      </Numeral>
      <View
        className={row.badge ? 'items-end pl-1' : 'items-end'}
        style={{ minWidth: columnWidths.badge }}
      >
        {row.badge && <Pill {...row.badge} />}
      </View>
    </>
  );
}

function RowNote({ row, indent = 0 }: { row: ChartRow; indent?: number }): ReactElement | null {
  if (row.note === undefined) return null;
  return (
    <AppText variant="footnote" color="secondary" style={{ paddingLeft: indent }}>
      {row.note}
    </AppText>
  );
}

/** The name, the bar and the values on one line. */
export const InlineChartRow = memo(function InlineChartRow({
  row,
  lengthSec,
  columnWidths,
}: Props): ReactElement {
  return (
    <View accessible aria-label={row.accessibilityLabel} className="py-[5px]">
      <View className="min-h-[25px] flex-row items-center">
        <AppText variant="captionStrong" numberOfLines={1} style={{ width: columnWidths.name }}>
          {row.name}
        </AppText>
        <View className="flex-1">
          <StintBar stints={row.stints} lengthSec={lengthSec} />
        </View>
        <RowValues row={row} columnWidths={columnWidths} />
      </View>
      <RowNote row={row} indent={columnWidths.name} />
    </View>
  );
});

/** The name and the values above a bar of full width. */
export const StackedChartRow = memo(function StackedChartRow({
  row,
  lengthSec,
  columnWidths,
}: Props): ReactElement {
  return (
    <View accessible aria-label={row.accessibilityLabel} className="gap-1 pb-2 pt-1">
      <View className="flex-row items-center">
        <AppText variant="captionStrong" numberOfLines={2} className="flex-1">
          {row.name}
        </AppText>
        <RowValues row={row} columnWidths={columnWidths} />
      </View>
      <StintBar stints={row.stints} lengthSec={lengthSec} trackClassName="h-3 bg-muted" />
      <RowNote row={row} />
    </View>
  );
});
