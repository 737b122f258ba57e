import { useState, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { clamp } from '@/lib';

import { FieldError } from './FieldError';
import { formatNumber, type NumberRange } from './number-entry';
import { NumberFields } from './NumberFields';
import { IconButton } from '../controls/IconButton';
import { Numeral } from '../display/Numeral';
import { ListRow } from '../layout/ListRow';

type Props = NumberRange & {
  title: string;
  subtitle?: string;
  value: number;
  step?: number;
  onChange: (value: number) => void;
  /** Lets a form block its main action while the typed text is invalid. */
  onValidityChange?: (isValid: boolean) => void;
  /** A problem that the range cannot express, such as a conflict with another field. */
  error?: string;
};

/** A value with − and + buttons. Tapping the value opens fields below the row to type it. */
export function StepperRow({
  title,
  subtitle,
  value,
  step = 1,
  onChange,
  onValidityChange,
  error,
  ...range
}: Props): ReactElement {
  const [isEditing, setIsEditing] = useState(false);
  const valueText = formatNumber(value, range.unit);

  function applyStep(delta: number): void {
    setIsEditing(false);
    onChange(clamp(value + delta, range.min, range.max));
  }

  const controls = (
    <View className="flex-row items-center">
      <IconButton
        icon="remove"
        label={`Decrease ${title}`}
        disabled={value <= range.min}
        onPress={() => applyStep(-step)}
      />
      <Pressable
        role="button"
        aria-label={`${title}, ${valueText}`}
        accessibilityHint="Type a value"
        onPress={() => setIsEditing(true)}
        className="min-h-11 min-w-[72px] items-center justify-center px-1 active:opacity-60"
      >
        <Numeral size={25} color={isEditing ? 'brand' : 'primary'}>
          {valueText}
        </Numeral>
      </Pressable>
      <IconButton
        icon="add"
        label={`Increase ${title}`}
        disabled={value >= range.max}
        onPress={() => applyStep(step)}
      />
    </View>
  );

  return (
    <View>
      <ListRow title={title} subtitle={subtitle} trailing={controls} />
      {(isEditing || error !== undefined) && (
        <View className="gap-2 px-3.5 pb-3.5">
          {isEditing && (
            <NumberFields
              {...range}
              label={title}
              initialValue={value}
              onChange={onChange}
              onValidityChange={onValidityChange}
              onDone={() => setIsEditing(false)}
            />
          )}
          {error !== undefined && <FieldError message={error} />}
        </View>
      )}
    </View>
  );
}
