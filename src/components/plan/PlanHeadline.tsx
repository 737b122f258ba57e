import type { ReactElement } from 'react';
import { View } from 'react-native';

import { formatDuration } from '@/lib';

import { AppText, Numeral, Pill, Scoreboard, type IconName } from '../ui';
import type { PlanDescription } from './plan-description';

type FairnessBadge = { label: string; icon: IconName };

function getFairnessBadge({ fairness, minSec, maxSec }: PlanDescription): FairnessBadge {
  switch (fairness) {
    case 'noBench':
      return { label: 'Timer only', icon: 'stopwatch' };
    case 'identical':
      return { label: 'Equal time', icon: 'checkmark-circle' };
    case 'even':
      return { label: `Within ${formatDuration(maxSec - minSec)}`, icon: 'checkmark-circle' };
    case 'proportional':
      return { label: 'Fair shares', icon: 'checkmark-circle' };
    case 'bestPossible':
      return { label: 'Fairest split', icon: 'ribbon' };
    case 'uneven':
      return { label: 'Uneven', icon: 'alert-circle' };
  }
}

type Props = { description: PlanDescription };

export function PlanHeadline({ description }: Props): ReactElement {
  const { tone, minSec, maxSec, rangeLabel, resultText, scheduleText } = description;
  const badge = getFairnessBadge(description);
  const isRange = minSec !== maxSec;
  const maxText = formatDuration(maxSec);

  return (
    <Scoreboard className="rounded-card">
      <View
        accessible
        aria-label={`${resultText}. ${badge.label}. ${scheduleText}`}
        className="px-[18px] pb-2 pt-3"
      >
        <View className="flex-row items-center justify-between gap-3">
          <AppText variant="caption" color="on-scoreboard-secondary" className="shrink">
            {rangeLabel}
          </AppText>
          <Pill {...badge} tone={tone} />
        </View>
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <Numeral size={isRange ? 35 : 44} color="accent">
            {isRange ? `${formatDuration(minSec)}–${maxText}` : maxText}
          </Numeral>
          <AppText variant="caption" color="on-scoreboard-secondary" className="py-1">
            {scheduleText}
          </AppText>
        </View>
      </View>
    </Scoreboard>
  );
}
