import { sum } from './math';

export function getTotalSec(intervals: readonly { startSec: number; endSec: number }[]): number {
  return sum(intervals.map(({ startSec, endSec }) => endSec - startSec));
}
