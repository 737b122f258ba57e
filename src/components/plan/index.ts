export { describePlan } from './plan-description';
export { PlanView } from './PlanView';
