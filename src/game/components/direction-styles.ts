import type { IconName } from '@/components/ui';
import type { ColorToken } from '@/theme';

export const DIRECTIONS = ['off', 'on'] as const;

export type Direction = (typeof DIRECTIONS)[number];

type DirectionStyle = { label: string; icon: IconName; color: ColorToken; backgroundClass: string };

export const STYLE_BY_DIRECTION: Record<Direction, DirectionStyle> = {
  off: { label: 'Off', icon: 'arrow-down', color: 'danger', backgroundClass: 'bg-danger-tint' },
  on: { label: 'On', icon: 'arrow-up', color: 'success', backgroundClass: 'bg-success-tint' },
};
