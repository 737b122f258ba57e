import type { ComponentProps, ReactElement } from 'react';
import { Pressable } from 'react-native';

import { Icon, ListRow } from '@/components/ui';

type Props = Pick<ComponentProps<typeof ListRow>, 'title' | 'subtitle' | 'color' | 'leading'> & {
  role: 'checkbox' | 'radio';
  accessibilityLabel: string;
  isSelected: boolean;
  onPress: () => void;
};

const SELECTED_ICON_BY_ROLE = { checkbox: 'checkmark-circle', radio: 'radio-button-on' } as const;

export function SelectableRow({
  role,
  accessibilityLabel,
  isSelected,
  onPress,
  ...rowProps
}: Props): ReactElement {
  return (
    <Pressable
      role={role}
      aria-checked={isSelected}
      aria-label={accessibilityLabel}
      onPress={() => onPress()}
      className="active:bg-muted"
    >
      <ListRow
        {...rowProps}
        trailing={
          <Icon
            name={isSelected ? SELECTED_ICON_BY_ROLE[role] : 'ellipse-outline'}
            size={28}
            color={isSelected ? 'brand' : 'secondary'}
          />
        }
      />
    </Pressable>
  );
}
