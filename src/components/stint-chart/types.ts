import type { ReactNode } from 'react';

export type ChartStint = {
  startSec: number;
  endSec: number;
  /** projected is drawn lighter, for the remainder of a game in progress. */
  type: 'field' | 'goal' | 'projected';
};

export type ChartRow = {
  id: string;
  name: string;
  /** Shown below the name, for example "Injured". */
  note?: string;
  stints: readonly ChartStint[];
  totalSec: number;
  /** Shown after the total, for example a Pill. */
  trailing?: ReactNode;
  /** Replaces the default label, which is the name and the total. */
  accessibilityLabel?: string;
};
