export { getMaxClockSec, getPeriodOptions } from './clock-entry';
export { describePlan } from './plan-description';
export { PlanView } from './PlanView';
export { hasPeriodInTime } from './rotation-text';
export { type Side, SideLabel, SIDES, STYLE_BY_SIDE } from './SideLabel';
