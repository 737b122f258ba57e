import { useState } from 'react';

import type { GAME_CONFIG_RANGES } from '@/game-state';

export type NumberFieldName = keyof typeof GAME_CONFIG_RANGES;

export type SetFieldValidity = (fieldName: NumberFieldName | 'squadSize', isValid: boolean) => void;

type FieldValidity = { hasInvalidField: boolean; setFieldValidity: SetFieldValidity };

/** Tracks the fields whose typed text is invalid, and therefore not yet in the config. */
export function useFieldValidity(): FieldValidity {
  const [validityByField, setValidityByField] = useState<Record<string, boolean>>({});
  return {
    hasInvalidField: Object.values(validityByField).includes(false),
    setFieldValidity: (fieldName, isValid) =>
      setValidityByField((current) => ({ ...current, [fieldName]: isValid })),
  };
}
