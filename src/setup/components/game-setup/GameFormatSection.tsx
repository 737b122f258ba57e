import { useState, type ReactElement } from 'react';

import { formatPeriods } from '@/components/plan';
import { ListCard } from '@/components/ui';
import { getPeriodCount } from '@/game-state';
import { SEC_PER_MINUTE } from '@/lib';
import { DemoSquadSizeRow, type GameFormat, getSport } from '@/team';

import { ConfigStepper, type SetupForm } from './ConfigStepper';
import { FormatChips } from './FormatChips';
import { SegmentedRow } from './SegmentedRow';

const BREAK_OPTIONS = [
  { value: 'none', label: 'None' },
  { value: 'half', label: 'Half' },
  { value: 'quarters', label: 'Quarters' },
] as const;

const CLOCK_OPTIONS = [
  { value: 'up', label: 'Count up' },
  { value: 'down', label: 'Count down' },
] as const;

type Props = { form: SetupForm };

export function GameFormatSection({ form }: Props): ReactElement {
  const { team, roster, config, updateConfig } = form.draft;
  const { formats, hasKeeper } = getSport(team.sport);
  // A preset remounts the rows, so that no open text field shows a value that it replaced.
  const [rowsKey, setRowsKey] = useState(0);

  function applyFormat(format: GameFormat): void {
    updateConfig(format);
    setRowsKey(rowsKey + 1);
  }

  return (
    <>
      {formats.length > 0 && (
        <FormatChips formats={formats} value={config} onChange={applyFormat} />
      )}
      <ListCard key={rowsKey}>
        <ConfigStepper
          form={form}
          fieldName="lengthSec"
          title="Total length"
          subtitle={formatPeriods(config)}
          unit="duration"
          step={getPeriodCount(config) * SEC_PER_MINUTE}
        />
        {team.isDemo && (
          <DemoSquadSizeRow
            squadSize={roster.length}
            onValidityChange={(isValid) => form.setFieldValidity('squadSize', isValid)}
          />
        )}
        <ConfigStepper
          form={form}
          fieldName="onFieldCount"
          title="On the field"
          subtitle={hasKeeper ? 'Including keeper' : 'Players at once'}
          unit="count"
        />
        <SegmentedRow
          label="Breaks"
          options={BREAK_OPTIONS}
          value={config.breaks}
          onChange={(breaks) => updateConfig({ breaks })}
        />
        {config.breaks !== 'none' && (
          <ConfigStepper
            form={form}
            fieldName="breakSec"
            title="Break length"
            unit="duration"
            step={SEC_PER_MINUTE}
          />
        )}
        <SegmentedRow
          label="Clock"
          options={CLOCK_OPTIONS}
          value={config.countDown ? 'down' : 'up'}
          onChange={(direction) => updateConfig({ countDown: direction === 'down' })}
        />
      </ListCard>
    </>
  );
}
