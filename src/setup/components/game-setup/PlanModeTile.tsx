import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import type { PlanDescription } from '@/components/plan';
import { AppText, Icon } from '@/components/ui';
import { formatCount, formatDuration } from '@/lib';

import { LABEL_BY_PLAN_MODE, type PlanModeType } from '../../config/plan-modes';

/** Shown in place of the figures while a mode has no plan. */
const HINT_BY_PLAN_MODE: Record<PlanModeType, string[]> = {
  equal: ['Regular subs', 'Shared minutes'],
  custom: ['Your own timing', 'Your own numbers'],
  fewestRotations: ['Longer stints', 'Shared minutes'],
  breaksOnly: ['No rolling subs', 'Needs a break'],
};

function formatFigures({ rotationCount, minSec, maxSec }: PlanDescription): string[] {
  const rangeEndText = minSec === maxSec ? 'each' : `to ${formatDuration(maxSec)}`;
  return [formatCount(rotationCount, 'rotation'), `${formatDuration(minSec)} ${rangeEndText}`];
}

type Props = {
  planMode: PlanModeType;
  description: PlanDescription | undefined;
  isSelected: boolean;
  onPress: () => void;
};

export function PlanModeTile({ planMode, description, isSelected, onPress }: Props): ReactElement {
  const label = LABEL_BY_PLAN_MODE[planMode];
  const detailLines = description ? formatFigures(description) : HINT_BY_PLAN_MODE[planMode];
  const stateClass = isSelected ? 'border-brand-fill bg-brand-fill' : 'border-border bg-card';

  return (
    <View className="w-1/2 p-1">
      <Pressable
        role="radio"
        aria-label={[label, ...detailLines].join(', ')}
        aria-checked={isSelected}
        onPress={onPress}
        className={`grow justify-between rounded-tile border px-3 py-2 active:opacity-70 ${stateClass}`}
      >
        <AppText variant="label" color={isSelected ? 'on-brand' : 'primary'}>
          {label}
        </AppText>
        <View className="flex-row items-end">
          <AppText
            variant="footnote"
            color={isSelected ? 'on-brand' : 'secondary'}
            className="flex-1"
          >
            {detailLines.join('\n')}
          </AppText>
          {isSelected && <Icon name="checkmark" size={18} color="on-brand" />}
        </View>
      </Pressable>
    </View>
  );
}
