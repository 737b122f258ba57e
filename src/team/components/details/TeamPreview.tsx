import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText, Icon, Scoreboard } from '@/components/ui';
import { formatList } from '@/lib';

import type { TeamDetails } from '../../input-rules';
import { getSport } from '../../sports';

function formatPresets(sportLabel: string): string {
  if (sportLabel === '') return 'Pick a sport for ready-made game formats';

  const onFieldCounts = new Set(
    getSport(sportLabel).formats.map((format) => String(format.onFieldCount)),
  );
  if (onFieldCounts.size === 0) return 'Any game length, any team size';
  return `Formats for ${formatList([...onFieldCounts])} a side, or set your own`;
}

export function TeamPreview({ name, sport }: TeamDetails): ReactElement {
  return (
    <Scoreboard className="flex-row items-center gap-3.5 rounded-card p-4">
      <View className="h-16 w-16 items-center justify-center rounded-tile bg-accent">
        <Icon name={getSport(sport).icon} size={36} color="on-accent" />
      </View>
      <View className="flex-1">
        <AppText variant="title" color="on-scoreboard" numberOfLines={1}>
          {name.trim() || 'Your team'}
        </AppText>
        <AppText variant="caption" color="on-scoreboard-secondary">
          {formatPresets(sport)}
        </AppText>
      </View>
    </Scoreboard>
  );
}
