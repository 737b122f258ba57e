import type { ColorToken } from '@/theme';

import type { IconName } from '../display/Icon';

export type Tone = 'neutral' | 'info' | 'success' | 'warning' | 'danger';

type ToneStyle = { backgroundClass: string; color: ColorToken; icon: IconName };

export const STYLE_BY_TONE: Record<Tone, ToneStyle> = {
  neutral: { backgroundClass: 'bg-muted', color: 'secondary', icon: 'information-circle' },
  info: { backgroundClass: 'bg-muted', color: 'brand', icon: 'information-circle' },
  success: { backgroundClass: 'bg-success-tint', color: 'success', icon: 'checkmark-circle' },
  warning: { backgroundClass: 'bg-warning-tint', color: 'warning', icon: 'alert-circle' },
  danger: { backgroundClass: 'bg-danger-tint', color: 'danger', icon: 'alert-circle' },
};
