import type { ReactElement } from 'react';
import { ActivityIndicator, Pressable } from 'react-native';

import { useThemeColors, type ColorToken } from '@/theme';

import { AppText } from '../display/AppText';
import { Icon, type IconName } from '../display/Icon';

type Variant = 'primary' | 'accent' | 'secondary' | 'danger' | 'scoreboard';
type Size = 'regular' | 'small' | 'square';

const CLASS_BY_VARIANT: Record<Variant, string> = {
  primary: 'bg-brand-fill',
  accent: 'bg-accent',
  secondary: 'border border-border bg-card',
  danger: 'bg-danger-tint',
  scoreboard: 'bg-scoreboard-control',
};

const COLOR_BY_VARIANT: Record<Variant, ColorToken> = {
  primary: 'on-brand',
  accent: 'on-accent',
  secondary: 'primary',
  danger: 'danger',
  scoreboard: 'on-scoreboard',
};

const CLASS_BY_SIZE: Record<Size, string> = {
  regular: 'min-h-14 px-4 py-1',
  small: 'min-h-11 px-4 py-1',
  square: 'min-h-14 w-14',
};

type Props = {
  /** A square button shows only its icon and gives the label to screen readers. */
  label: string;
  onPress: () => void;
  variant?: Variant;
  size?: Size;
  icon?: IconName;
  disabled?: boolean;
  loading?: boolean;
  accessibilityLabel?: string;
  /** For placement only, such as flex-1 or a margin. */
  className?: string;
};

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  disabled = false,
  loading = false,
  accessibilityLabel = label,
  className = '',
}: Props): ReactElement {
  const colors = useThemeColors();
  const color = COLOR_BY_VARIANT[variant];
  const stateClass = disabled ? 'opacity-40' : '';
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      aria-busy={loading}
      disabled={disabled || loading}
      onPress={() => onPress()}
      className={`flex-row items-center justify-center gap-2 rounded-control active:opacity-70 ${CLASS_BY_SIZE[size]} ${CLASS_BY_VARIANT[variant]} ${stateClass} ${className}`}
    >
      {loading && <ActivityIndicator color={colors[color]} />}
      {icon && !loading && <Icon name={icon} size={size === 'small' ? 16 : 20} color={color} />}
      {size !== 'square' && (
        <AppText variant="strong" color={color} numberOfLines={2} className="shrink text-center">
          {label}
        </AppText>
      )}
    </Pressable>
  );
}
