import type { ReactElement } from 'react';
import { Switch } from 'react-native';

import { useThemeColors } from '@/theme';

import type { IconName } from './Icon';
import { ListRow } from './ListRow';

type Props = {
  title: string;
  subtitle?: string;
  icon?: IconName;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
};

export function SwitchRow({ value, onChange, disabled, ...rowProps }: Props): ReactElement {
  const colors = useThemeColors();
  return (
    <ListRow
      {...rowProps}
      trailing={
        <Switch
          aria-label={rowProps.title}
          disabled={disabled}
          hitSlop={12}
          onValueChange={onChange}
          thumbColor={colors['on-brand']}
          trackColor={{ false: colors.outline, true: colors['brand-fill'] }}
          value={value}
        />
      }
    />
  );
}
