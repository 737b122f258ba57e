import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ListCard, Notice, SectionHeader } from '@/components/ui';
import { formatCount } from '@/lib';

import { SelectableRow } from './SelectableRow';
import type { AmbiguousRowMode, RosterError } from '../../roster/types';

const OPTIONS: readonly { mode: AmbiguousRowMode; label: string; example: string }[] = [
  { mode: 'join', label: 'First and last name', example: '“Ava, Smith” is Ava Smith' },
  { mode: 'joinReversed', label: 'Last name first', example: '“Smith, Ava” is Ava Smith' },
  { mode: 'split', label: 'Separate players', example: '“Ava, Noah” is two players' },
  {
    mode: 'firstCell',
    label: 'Only the first is the player',
    example: '“Ava, Jo” is Ava and her parent',
  },
];

type Props = {
  errors: readonly RosterError[];
  value: AmbiguousRowMode;
  onChange: (mode: AmbiguousRowMode) => void;
};

export function AmbiguousRowQuestion({ errors, value, onChange }: Props): ReactElement {
  return (
    <View className="pt-1">
      <Notice
        tone={value === 'report' ? 'warning' : 'info'}
        icon="help-circle"
        title={`${formatCount(errors.length, 'line')} with several names`}
        message={errors[0]?.message}
      />
      <SectionHeader title="Read as" />
      <View role="radiogroup" aria-label="Read as">
        <ListCard>
          {OPTIONS.map(({ mode, label, example }) => (
            <SelectableRow
              key={mode}
              role="radio"
              accessibilityLabel={label}
              title={label}
              subtitle={example}
              isSelected={mode === value}
              onPress={() => onChange(mode)}
            />
          ))}
        </ListCard>
      </View>
    </View>
  );
}
