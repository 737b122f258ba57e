import type { ReactElement } from 'react';

import { getPlayerStats, getTeamTargetSec, type Game, type PlayerGameStat } from '@/game-state';
import { formatDuration } from '@/lib';

import { KeeperList, StintChart } from '../stint-chart';
import { SectionHeader } from '../ui';
import { createPlanChartRows } from './plan-chart-rows';

function isListedAsKeeper({ isCompared, player }: PlayerGameStat): boolean {
  return !isCompared && player.position !== 'unavailable';
}

type Props = { game: Game; nowMs: number };

export function PlanChart({ game, nowMs }: Props): ReactElement {
  const stats = getPlayerStats(game, nowMs);
  const keepers = stats
    .filter(isListedAsKeeper)
    .map((stat) => ({ ...stat.player, stints: [...stat.stints, ...stat.projectedStints] }));

  return (
    <>
      <SectionHeader
        title="Projected minutes"
        detail={`Target ${formatDuration(getTeamTargetSec(game))}`}
      />
      <StintChart
        rows={createPlanChartRows(game, stats)}
        periodEndTimesSec={game.periodEndTimesSec}
        periodCount={game.periodEndTimesSec.length}
      />
      <KeeperList keepers={keepers} />
    </>
  );
}
