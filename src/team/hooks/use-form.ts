import { useState } from 'react';
import type { ZodType } from 'zod';
import { shallow } from 'zustand/shallow';

export type Form<Values, Output> = {
  values: Values;
  isDirty: boolean;
  getError: (field: keyof Values) => string | undefined;
  updateValues: (changes: Partial<Values>) => void;
  /** Returns undefined if a value is invalid, and makes every error visible. */
  parseValues: () => Output | undefined;
  resetValues: () => void;
};

export function useForm<Values extends object, Output>(
  schema: ZodType<Output, Values>,
  initialValues: NoInfer<Values>,
): Form<Values, Output> {
  const [values, setValues] = useState(initialValues);
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const result = schema.safeParse(values);

  function getError(field: keyof Values): string | undefined {
    // An empty field is not an error while the user is still filling in the form.
    if (values[field] === '' && !wasSubmitted) return undefined;
    return result.error?.issues.find((issue) => issue.path[0] === field)?.message;
  }

  function updateValues(changes: Partial<Values>): void {
    setValues((currentValues) => ({ ...currentValues, ...changes }));
  }

  function parseValues(): Output | undefined {
    setWasSubmitted(true);
    return result.data;
  }

  function resetValues(): void {
    setValues(initialValues);
    setWasSubmitted(false);
  }

  const isDirty = !shallow(values, initialValues);
  return { values, isDirty, getError, updateValues, parseValues, resetValues };
}
