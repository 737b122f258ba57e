import type { ComponentProps, ReactElement } from 'react';

import { StepperRow } from '@/components/ui';
import { GAME_CONFIG_RANGES } from '@/game-state';

import type { NumberFieldName, SetFieldValidity } from '../../config/use-field-validity';
import type { GameDraft } from '../../use-game-draft';

export type SetupForm = { draft: GameDraft; setFieldValidity: SetFieldValidity };

type Props = Pick<
  ComponentProps<typeof StepperRow>,
  'title' | 'subtitle' | 'unit' | 'step' | 'error'
> & {
  form: SetupForm;
  fieldName: NumberFieldName;
};

/** A StepperRow that is bound to one field of the config. */
export function ConfigStepper({ form, fieldName, ...rowProps }: Props): ReactElement {
  return (
    <StepperRow
      {...rowProps}
      {...GAME_CONFIG_RANGES[fieldName]}
      value={form.draft.config[fieldName]}
      onChange={(value) => form.draft.updateConfig({ [fieldName]: value })}
      onValidityChange={(isValid) => form.setFieldValidity(fieldName, isValid)}
    />
  );
}
