import type { ReactElement } from 'react';
import { Pressable, StyleSheet, Switch, View } from 'react-native';

import { useThemeColors } from '@/theme';

import type { IconName } from '../display/Icon';
import { ListRow } from '../layout/ListRow';

type Props = {
  title: string;
  subtitle?: string;
  icon?: IconName;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
};

/** The whole row is the control, for touch and for screen readers. The Switch only shows value. */
export function SwitchRow({ value, onChange, disabled, ...rowProps }: Props): ReactElement {
  const colors = useThemeColors();
  return (
    <Pressable
      role="switch"
      aria-label={rowProps.title}
      aria-checked={value}
      accessibilityHint={rowProps.subtitle}
      disabled={disabled}
      onPress={() => onChange(!value)}
      className="active:bg-muted"
    >
      <ListRow
        {...rowProps}
        trailing={
          <View aria-hidden style={styles.indicator}>
            <Switch
              disabled={disabled}
              thumbColor={colors['on-brand']}
              trackColor={{ false: colors.outline, true: colors['brand-fill'] }}
              value={value}
            />
          </View>
        }
      />
    </Pressable>
  );
}

const styles = StyleSheet.create({ indicator: { pointerEvents: 'none' } });
