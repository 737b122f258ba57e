import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { AppText } from '../display/AppText';

type Props<Value> = {
  /** Names the group for screen readers. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  optionRole?: 'radio' | 'tab';
};

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  optionRole = 'radio',
}: Props<Value>): ReactElement {
  const isTabList = optionRole === 'tab';
  return (
    <View
      role={isTabList ? 'tablist' : 'radiogroup'}
      aria-label={label}
      className="flex-row rounded-control bg-muted px-[3px]"
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.value}
            role={optionRole}
            aria-checked={isTabList ? undefined : isSelected}
            aria-selected={isTabList ? isSelected : undefined}
            onPress={() => onChange(option.value)}
            className="min-h-11 min-w-11 shrink grow py-[3px] active:opacity-70"
          >
            <View
              className={`grow justify-center rounded-[10px] px-2.5 ${isSelected ? 'bg-brand-fill' : 'bg-muted'}`}
            >
              <AppText
                variant="captionStrong"
                color={isSelected ? 'on-brand' : 'secondary'}
                className="text-center"
              >
                {option.label}
              </AppText>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}
