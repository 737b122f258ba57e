import { gameConfigSchema, type GameConfig } from '@/game-state';

export type PlanModeType = GameConfig['planMode'];

export const PLAN_MODES = gameConfigSchema.shape.planMode.options;

export const LABEL_BY_PLAN_MODE: Record<PlanModeType, string> = {
  equal: 'Equal time',
  custom: 'Custom',
  fewestRotations: 'Fewest rotations',
  breaksOnly: 'Breaks only',
};
