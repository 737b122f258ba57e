export { StintBar } from './StintBar';
export { StintChart } from './StintChart';
export type { ChartRow, ChartStint } from './types';
