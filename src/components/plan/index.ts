export { getMaxClockSec, getPeriodOptions } from './clock-entry';
export { describePlan, type PlanDescription } from './plan-description';
export { PlanView } from './PlanView';
export { formatPeriods } from './period-text';
export { type Side, SideLabel, SIDES, STYLE_BY_SIDE } from './SideLabel';
