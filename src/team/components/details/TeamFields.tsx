import type { ReactElement } from 'react';
import { View } from 'react-native';

import { TextField } from '@/components/ui';

import { SportPicker } from './SportPicker';
import type { Form } from '../../hooks/use-form';
import type { TeamDetails } from '../../input-rules';

type Props = { form: Form<TeamDetails, TeamDetails>; hasNameField?: boolean };

export function TeamFields({ form, hasNameField = true }: Props): ReactElement {
  return (
    <View className="gap-4">
      {hasNameField && (
        <TextField
          label="Team name"
          placeholder="e.g. Harbour Hawks"
          value={form.values.name}
          error={form.getError('name')}
          onChangeText={(name) => form.updateValues({ name })}
          autoCapitalize="words"
          autoCorrect={false}
          autoFocus={form.values.name === ''}
          returnKeyType="done"
        />
      )}
      <SportPicker
        value={form.values.sport}
        error={form.getError('sport')}
        onChange={(sport) => form.updateValues({ sport })}
      />
    </View>
  );
}
