import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { BreakItem } from './timeline';
import { AppText, Icon } from '../../ui';

type Props = { item: BreakItem };

export function BreakRow({ item: { label, keeperChange } }: Props): ReactElement {
  if (!keeperChange) {
    return (
      <View className="flex-row items-center justify-center gap-1.5 bg-warning-tint px-3.5 py-1.5">
        <Icon name="pause" size={13} color="warning" />
        <AppText variant="badge" color="warning">
          {label}
        </AppText>
      </View>
    );
  }

  return (
    <View accessible className="flex-row items-center gap-3 bg-warning-tint px-3.5 py-2.5">
      <View className="h-9 w-9 items-center justify-center rounded-full bg-accent">
        <Icon name="hand-left" size={18} color="on-accent" />
      </View>
      <View className="flex-1">
        <AppText variant="label">{keeperChange.incomingName} goes in goal</AppText>
        <AppText variant="caption" color="warning">
          {label} · swaps with {keeperChange.outgoingName}
        </AppText>
      </View>
    </View>
  );
}
