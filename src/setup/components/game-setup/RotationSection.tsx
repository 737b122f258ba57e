import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';

import type { PlanDescription } from '@/components/plan';
import { ListCard, SectionHeader } from '@/components/ui';
import { formatCount } from '@/lib';

import { ConfigStepper, type SetupForm } from './ConfigStepper';
import { PlanModeTile } from './PlanModeTile';
import { PlanPreviewNotice } from './PlanPreviewNotice';
import {
  clampSubsPerRotation,
  getPeriodError,
  getSubsPerRotationError,
  isMissingBreaks,
} from '../../config/config-errors';
import { PLAN_MODES, type PlanModeType } from '../../config/plan-modes';
import { usePlanPreviews } from '../../config/use-plan-previews';
import { createGameInput } from '../../game-input';
import { findLineupError } from '../../lineup/issues';
import { formatAttendance } from '../../lineup/labels';
import type { StartingLineup } from '../../lineup/lineup';

const PERIOD_STEP_SEC = 30;
const WARNING_STEP_SEC = 5;

type Props = { form: SetupForm; lineup: StartingLineup };

function formatSquadText(lineup: StartingLineup): string {
  const { field, bench, unavailable } = lineup;
  const squadText =
    unavailable.length > 0
      ? formatAttendance(lineup)
      : formatCount(field.length + bench.length, 'player');
  return `${squadText}, ${bench.length} on the bench`;
}

export function RotationSection({ form, lineup }: Props): ReactElement {
  const { team, config, updateConfig } = form.draft;
  const lineupError = findLineupError(lineup);
  const gameInput = useMemo(() => createGameInput(team, config, lineup), [team, config, lineup]);
  const previews = usePlanPreviews(lineupError ? undefined : gameInput);
  const isCustom = config.planMode === 'custom';

  function getDescription(planMode: PlanModeType): PlanDescription | undefined {
    return isMissingBreaks({ ...config, planMode }) ? undefined : previews[planMode]?.description;
  }

  function selectMode(planMode: PlanModeType): void {
    // The planner clamps subsPerRotation too, so the tile has shown the result of this value.
    const subsPerRotation = clampSubsPerRotation(config.subsPerRotation, lineup);
    updateConfig(planMode === 'custom' ? { planMode, subsPerRotation } : { planMode });
  }

  return (
    <>
      <SectionHeader title="Rotations" detail={formatSquadText(lineup)} />
      <ListCard>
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
        {isCustom && (
          <ConfigStepper
            form={form}
            fieldName="periodSec"
            title="Subs every"
            subtitle="Rotation period"
            unit="duration"
            step={PERIOD_STEP_SEC}
            error={getPeriodError(config)}
          />
        )}
        {isCustom && (
          <ConfigStepper
            form={form}
            fieldName="subsPerRotation"
            title="Subs at a time"
            subtitle="In each rotation"
            unit="count"
            error={getSubsPerRotationError(config.subsPerRotation, lineup)}
          />
        )}
        <ConfigStepper
          form={form}
          fieldName="warnLeadSec"
          title="Warning"
          subtitle={config.warnLeadSec === 0 ? 'When subs are due' : 'Before each rotation'}
          unit="duration"
          step={WARNING_STEP_SEC}
        />
      </ListCard>
    </>
  );
}
