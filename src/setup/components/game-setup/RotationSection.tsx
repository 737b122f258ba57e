import type { ReactElement } from 'react';

import { ListCard, SectionHeader } from '@/components/ui';
import { formatCount } from '@/lib';

import { ConfigStepper, type SetupForm } from './ConfigStepper';
import { PlanModePicker } from './PlanModePicker';
import { getPeriodError, getSubsPerRotationError } from '../../config/config-errors';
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
  const { config } = form.draft;
  const isCustom = config.planMode === 'custom';

  return (
    <>
      <SectionHeader title="Rotations" detail={formatSquadText(lineup)} />
      <ListCard>
        <PlanModePicker draft={form.draft} lineup={lineup} />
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
