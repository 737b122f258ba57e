import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native';

import { AppText, SegmentedControl } from '@/components/ui';

/** With large text the control wraps below its label. */
export function SegmentedRow<Value extends string>(
  props: ComponentProps<typeof SegmentedControl<Value>>,
): ReactElement {
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-2 px-3.5 py-2">
      <AppText variant="label">{props.label}</AppText>
      <SegmentedControl {...props} />
    </View>
  );
}
