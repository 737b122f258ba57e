import type { Tone } from '../ui';

export type ChartStint = {
  startSec: number;
  endSec: number;
  type: 'field' | 'goal';
  /** Drawn lighter, for the remainder of a game in progress. */
  isProjected?: boolean;
};

export type ChartBadge = { label: string; tone: Tone };

export type ChartRow = {
  id: string;
  name: string;
  /** Shown below the bar, for example "Arrived late". */
  note?: string;
  stints: readonly ChartStint[];
  totalSec: number;
  /** Shown after the total. */
  badge?: ChartBadge;
  accessibilityLabel: string;
};
