import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText, Card, Chip } from '@/components/ui';

import type { AmbiguousRowMode } from '../../roster/types';

const OPTIONS: readonly { mode: AmbiguousRowMode; label: string }[] = [
  { mode: 'join', label: 'First and last name' },
  { mode: 'split', label: 'Separate players' },
  { mode: 'firstCell', label: 'Only the first is the player' },
];

type Props = { value: AmbiguousRowMode; onChange: (mode: AmbiguousRowMode) => void };

export function AmbiguousRowQuestion({ value, onChange }: Props): ReactElement {
  return (
    <Card className="mt-1 gap-3 p-4">
      <View>
        <AppText role="heading" variant="heading">
          Some lines have several names
        </AppText>
        <AppText variant="caption" color="secondary">
          How should they be read?
        </AppText>
      </View>
      <View role="radiogroup" className="flex-row flex-wrap gap-2">
        {OPTIONS.map(({ mode, label }) => (
          <Chip
            key={mode}
            label={label}
            isSelected={mode === value}
            onPress={() => onChange(mode)}
          />
        ))}
      </View>
    </Card>
  );
}
