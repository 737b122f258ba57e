export {
  BADGE_BY_OUT_REASON,
  createChartStint,
  createDeviationBadge,
  TARGET_TOLERANCE_SEC,
} from './chart-data';
export { KeeperList } from './KeeperList';
export { StintBar } from './StintBar';
export { StintChart } from './StintChart';
export type { ChartRow, ChartStint } from './types';
