import type { ReactElement } from 'react';
import { Pressable } from 'react-native';

import type { ColorToken } from '@/theme';

import { AppText, type TextVariant } from '../display/AppText';

export type Action = { label: string; onPress: () => void; accessibilityLabel?: string };

type Props = Action & {
  color?: ColorToken;
  variant?: TextVariant;
  disabled?: boolean;
  /** Pass false to keep the press when a parent's gesture claims the touch. */
  cancelable?: boolean;
};

export function TextButton({
  label,
  onPress,
  accessibilityLabel = label,
  color = 'brand',
  variant = 'strong',
  disabled = false,
  cancelable,
}: Props): ReactElement {
  const stateClass = disabled ? 'opacity-40' : '';
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      cancelable={cancelable}
      disabled={disabled}
      onPress={() => onPress()}
      className={`min-h-11 min-w-11 items-center justify-center active:opacity-60 ${stateClass}`}
    >
      <AppText variant={variant} color={color} className="text-center">
        {label}
      </AppText>
    </Pressable>
  );
}
