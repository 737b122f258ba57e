import type { OutReason, Stint } from '@/game-state';
import { formatDeviation } from '@/lib';
import { MAX_EVEN_SPREAD_SEC } from '@/rotation';

import type { ChartBadge, ChartStint } from './types';

/** Half the even spread, so that an uneven game always has a player outside it. */
export const TARGET_TOLERANCE_SEC = MAX_EVEN_SPREAD_SEC / 2;

export const BADGE_BY_OUT_REASON: Record<OutReason, ChartBadge> = {
  injured: { label: 'Injured', tone: 'danger' },
  left: { label: 'Left', tone: 'neutral' },
};

export function createDeviationBadge(deviationSec: number): ChartBadge {
  const label = formatDeviation(deviationSec);
  if (Math.abs(deviationSec) <= TARGET_TOLERANCE_SEC) return { label, tone: 'success' };
  return { label, tone: deviationSec < 0 ? 'warning' : 'info' };
}

export function createChartStint({ startSec, endSec, inGoal }: Stint): ChartStint {
  return { startSec, endSec, type: inGoal ? 'goal' : 'field' };
}
