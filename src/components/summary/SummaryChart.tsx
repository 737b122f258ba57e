import { memo, type ReactElement } from 'react';

import type { GameSummary } from '@/game-state';

import { KeeperList, StintChart } from '../stint-chart';
import { SectionHeader } from '../ui';
import { createSummaryChartRows } from './summary-chart-rows';

type Props = { summary: GameSummary };

export const SummaryChart = memo(function SummaryChart({ summary }: Props): ReactElement {
  return (
    <>
      <SectionHeader title="Minutes played" detail="Against target" />
      <StintChart
        rows={createSummaryChartRows(summary)}
        periodEndTimesSec={summary.periodEndTimesSec}
        periodCount={summary.periodCount}
      />
      <KeeperList keepers={summary.players.filter((player) => player.isKeeper)} />
    </>
  );
});
