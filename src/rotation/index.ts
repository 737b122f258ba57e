export { buildRotationPlan } from './build-plan';
export {
  getMaxSubsPerRotation,
  MAX_EVEN_SPREAD_SEC,
  MIN_CUSTOM_PERIOD_SEC,
  MIN_INTERVAL_SEC,
} from './limits';
export { getSpreadSec } from './projection';
export { getTargetsSec } from './targets';
export type {
  FixedRotation,
  KeeperChange,
  PlanError,
  PlanInput,
  PlanMode,
  PlannedRotation,
  PlanPlayer,
} from './types';
export { validateRotations } from './validation';
