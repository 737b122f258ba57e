import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';

import { useThemeColors, type ColorToken } from '@/theme';

export type IconName = keyof typeof Ionicons.glyphMap;

type Props = { name: IconName; size?: number; color?: ColorToken };

/** Decorative: the surrounding control or text carries the accessible label. */
export function Icon({ name, size = 20, color = 'primary' }: Props): ReactElement {
  const colors = useThemeColors();
  return <Ionicons aria-hidden name={name} size={size} color={colors[color]} />;
}
