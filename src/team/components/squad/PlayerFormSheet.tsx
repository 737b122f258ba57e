import type { ReactElement, ReactNode, Ref } from 'react';
import { View, type TextInput } from 'react-native';

import { Card, Notice, Shirt, SwitchRow, TextField, useAnnouncement } from '@/components/ui';

import { findDuplicate, formatDuplicate, type Duplicate } from '../../duplicates';
import type { Form } from '../../hooks/use-form';
import {
  normalizeText,
  shirtNumberTextSchema,
  type PlayerDetails,
  type PlayerFormValues,
} from '../../input-rules';
import type { Player } from '../../team';
import { FormSheet } from '../FormSheet';

const ADVICE_BY_DUPLICATE_FIELD: Record<Duplicate['field'], string | undefined> = {
  name: 'Add an initial to tell them apart.',
  number: undefined,
};

type Props = {
  title: string;
  subtitle?: string;
  discardTitle?: string;
  form: Form<PlayerFormValues, PlayerDetails>;
  otherPlayers: readonly Player[];
  nameInputRef?: Ref<TextInput>;
  footer: ReactNode;
  onSubmit: () => void;
  onClose: () => void;
};

export function PlayerFormSheet({
  form,
  otherPlayers,
  nameInputRef,
  onSubmit,
  ...sheetProps
}: Props): ReactElement {
  const { values, getError, updateValues } = form;
  const draftPlayer = {
    name: normalizeText(values.name),
    number: shirtNumberTextSchema.safeParse(values.number).data,
  };
  const duplicate = findDuplicate(draftPlayer, otherPlayers);
  useAnnouncement(duplicate && formatDuplicate(duplicate));

  return (
    <FormSheet
      {...sheetProps}
      isDirty={form.isDirty}
      leading={
        <Shirt player={draftPlayer} variant={values.nonRotating ? 'keeper' : 'field'} size={48} />
      }
    >
      <View className="flex-row gap-2.5">
        <TextField
          ref={nameInputRef}
          label="Name"
          value={values.name}
          error={getError('name')}
          onChangeText={(name) => updateValues({ name })}
          onSubmitEditing={onSubmit}
          autoCapitalize="words"
          autoComplete="off"
          autoCorrect={false}
          autoFocus={values.name === ''}
          returnKeyType="done"
          submitBehavior="submit"
          className="flex-1"
        />
        <TextField
          label="Number"
          placeholder="Optional"
          value={values.number}
          error={getError('number')}
          onChangeText={(number) => updateValues({ number })}
          onSubmitEditing={onSubmit}
          inputMode="numeric"
          submitBehavior="submit"
          className="w-[120px]"
        />
      </View>
      {duplicate && (
        <Notice
          tone="warning"
          title={formatDuplicate(duplicate)}
          message={ADVICE_BY_DUPLICATE_FIELD[duplicate.field]}
        />
      )}
      <Card>
        <SwitchRow
          icon="lock-closed-outline"
          title="Stays on"
          subtitle="Not rotated, like a goalkeeper"
          value={values.nonRotating}
          onChange={(nonRotating) => updateValues({ nonRotating })}
        />
      </Card>
    </FormSheet>
  );
}
