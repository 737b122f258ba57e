import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';

import { describePlan, type PlanDescription } from '@/components/plan';
import { createGame, DEFAULT_GAME_CONFIG, type GameInput } from '@/game-state';

import { PLAN_MODES, type PlanModeType } from './plan-modes';

const PLANNING_INTERVAL_MS = 50;

type PlanPreviews = Partial<
  Record<PlanModeType, { inputKey: string; description: PlanDescription }>
>;

/** Resets the fields that planMode does not read, so that editing them causes no planning. */
function getModeInput(input: GameInput, planMode: PlanModeType): GameInput {
  const { periodSec, subsPerRotation } = planMode === 'custom' ? input.config : DEFAULT_GAME_CONFIG;
  const { breakSec } = DEFAULT_GAME_CONFIG;
  return { ...input, config: { ...input.config, planMode, periodSec, subsPerRotation, breakSec } };
}

/**
 * Describes the latest plan of each mode for input, which must be memoized. Planning happens outside
 * rendering, one mode per timer and the selected mode first, so that taps are handled in between.
 */
export function usePlanPreviews(input: GameInput | undefined): PlanPreviews {
  const isFocused = useIsFocused();
  const [previews, setPreviews] = useState<PlanPreviews>({});

  const updatePreview = useEffectEvent((modeInput: GameInput) => {
    const { planMode } = modeInput.config;
    const inputKey = JSON.stringify(modeInput);
    if (previews[planMode]?.inputKey === inputKey) return;
    const description = describePlan(createGame(modeInput));
    setPreviews((current) => ({ ...current, [planMode]: { inputKey, description } }));
  });

  useEffect(() => {
    if (!isFocused || !input) return;
    const pendingModes = [...new Set([input.config.planMode, ...PLAN_MODES])];
    const intervalId = setInterval(() => {
      const planMode = pendingModes.shift();
      if (planMode) updatePreview(getModeInput(input, planMode));
      else clearInterval(intervalId);
    }, PLANNING_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [input, isFocused]);

  return input ? previews : {};
}
