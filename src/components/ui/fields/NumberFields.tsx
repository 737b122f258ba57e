import {
  useEffect,
  useEffectEvent,
  useLayoutEffect,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import { View, type TextInput } from 'react-native';

import { FieldError } from './FieldError';
import { parseNumberTexts, splitNumber, type NumberRange, type NumberTexts } from './number-entry';
import { TextField } from './TextField';
import { Button } from '../controls/Button';

type Props = NumberRange & {
  label: string;
  initialValue: number;
  /** Called on every keystroke that leaves a valid value. */
  onChange: (value: number) => void;
  /** Lets a form block its main action while the typed text is invalid. */
  onValidityChange?: (isValid: boolean) => void;
  /** Adds a Done button beside the fields, since the iOS number pad has no return key. */
  onDone?: () => void;
};

/** Typed entry of a count, or of a duration in minutes and seconds. Invalid text is kept. */
export function NumberFields({
  label,
  initialValue,
  onChange,
  onValidityChange,
  onDone,
  ...range
}: Props): ReactElement {
  const [texts, setTexts] = useState(() => splitNumber(initialValue, range.unit));
  const { error } = parseNumberTexts(texts, range);
  const isValid = error === undefined;
  const isDuration = range.unit === 'duration';

  // iOS applies selectTextOnFocus only after focus(). autoFocus is for Android, which can run
  // focus() before the field is attached and then shows no keyboard.
  const majorInputRef = useRef<TextInput>(null);
  useLayoutEffect(() => {
    majorInputRef.current?.focus();
  }, []);

  const reportValidity = useEffectEvent((value: boolean) => onValidityChange?.(value));
  useEffect(() => {
    if (isValid) return;
    reportValidity(false);
    return () => reportValidity(true);
  }, [isValid]);

  function updateTexts(changes: Partial<NumberTexts>): void {
    const nextTexts = { ...texts, ...changes };
    setTexts(nextTexts);
    const parsed = parseNumberTexts(nextTexts, range);
    if (parsed.error === undefined) onChange(parsed.value);
  }

  function submitTexts(): void {
    if (isValid) onDone?.();
  }

  return (
    <View className="gap-2">
      <View className="flex-row items-end gap-2.5">
        <TextField
          ref={majorInputRef}
          label={isDuration ? 'Minutes' : 'Number'}
          aria-label={isDuration ? `${label}, minutes` : `${label}, number`}
          value={texts.major}
          onChangeText={(major) => updateTexts({ major })}
          onSubmitEditing={submitTexts}
          autoFocus
          inputMode="numeric"
          selectTextOnFocus
          className="flex-1"
        />
        {isDuration && (
          <TextField
            label="Seconds"
            aria-label={`${label}, seconds`}
            value={texts.seconds}
            onChangeText={(seconds) => updateTexts({ seconds })}
            onSubmitEditing={submitTexts}
            inputMode="numeric"
            selectTextOnFocus
            className="flex-1"
          />
        )}
        {onDone && (
          <Button
            label="Done"
            size="small"
            disabled={!isValid}
            onPress={onDone}
            className="h-[52px]"
          />
        )}
      </View>
      {error !== undefined && <FieldError message={error} />}
    </View>
  );
}
