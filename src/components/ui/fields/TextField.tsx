import type { ReactElement, Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';

import { FONT_FAMILIES, useThemeColors } from '@/theme';

import { FieldError } from './FieldError';
import { AppText, MAX_FONT_SCALE } from '../display/AppText';

type Props = TextInputProps & {
  label: string;
  error?: string;
  /** Shown below the field while there is no error. */
  hint?: string;
  /** Applies to the container, for placement only. */
  className?: string;
  ref?: Ref<TextInput>;
};

export function TextField({
  label,
  error,
  hint,
  className = '',
  style,
  ...inputProps
}: Props): ReactElement {
  const colors = useThemeColors();
  const borderClass = error
    ? 'border-danger focus:border-danger'
    : 'border-border focus:border-brand';
  return (
    <View className={`gap-1.5 ${className}`}>
      <AppText aria-hidden variant="captionStrong" color="secondary">
        {label}
      </AppText>
      <TextInput
        aria-label={label}
        cursorColor={colors.brand}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        placeholderTextColor={colors.secondary}
        selectionHandleColor={colors.brand}
        className={`min-h-[52px] rounded-control border-2 bg-card px-3.5 py-3 text-primary ${borderClass}`}
        style={[{ fontFamily: FONT_FAMILIES.regular, fontSize: 16 }, style]}
        {...inputProps}
      />
      {error !== undefined && <FieldError message={error} />}
      {error === undefined && hint !== undefined && (
        <AppText variant="caption" color="secondary">
          {hint}
        </AppText>
      )}
    </View>
  );
}
