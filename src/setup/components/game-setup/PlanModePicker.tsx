import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';

import type { PlanDescription } from '@/components/plan';

import { PlanModeTile } from './PlanModeTile';
import { PlanPreviewNotice } from './PlanPreviewNotice';
import { clampSubsPerRotation, isMissingBreaks } from '../../config/config-errors';
import { PLAN_MODES, type PlanModeType } from '../../config/plan-modes';
import { usePlanPreviews } from '../../config/use-plan-previews';
import { createGameInput } from '../../game-input';
import { findLineupError } from '../../lineup/issues';
import type { StartingLineup } from '../../lineup/lineup';
import type { GameDraft } from '../../use-game-draft';

type Props = { draft: GameDraft; lineup: StartingLineup };

export function PlanModePicker({ draft, lineup }: Props): ReactElement {
  const { team, config, updateConfig } = draft;
  const lineupError = findLineupError(lineup);
  const gameInput = useMemo(() => createGameInput(team, config, lineup), [team, config, lineup]);
  const previews = usePlanPreviews(lineupError ? undefined : gameInput);

  function getDescription(planMode: PlanModeType): PlanDescription | undefined {
    return isMissingBreaks({ ...config, planMode }) ? undefined : previews[planMode]?.description;
  }

  function selectMode(planMode: PlanModeType): void {
    // The planner clamps subsPerRotation too, so the tile has shown the result of this value.
    const subsPerRotation = clampSubsPerRotation(config.subsPerRotation, lineup);
    updateConfig(planMode === 'custom' ? { planMode, subsPerRotation } : { planMode });
  }

  return (
    <View className="gap-2 p-3.5">
      <PlanPreviewNotice
        config={config}
        lineupError={lineupError}
        description={getDescription(config.planMode)}
      />
      <View role="radiogroup" aria-label="Plan mode" className="-m-1 flex-row flex-wrap">
        {PLAN_MODES.map((planMode) => (
          <PlanModeTile
            key={planMode}
            planMode={planMode}
            description={getDescription(planMode)}
            isSelected={planMode === config.planMode}
            onPress={() => selectMode(planMode)}
          />
        ))}
      </View>
    </View>
  );
}
