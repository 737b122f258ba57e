import type { ReactElement } from 'react';
import { View } from 'react-native';

import { formatDuration } from '@/lib';

import { AppText, Numeral, Pill, Scoreboard, type IconName } from '../ui';
import type { PlanDescription } from './plan-description';

type Verdict = { label: string; icon: IconName };

function getVerdict({ fairness, minSec, maxSec }: PlanDescription): Verdict {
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
  const { tone, minSec, maxSec, resultText, scheduleText } = description;
  const verdict = getVerdict(description);
  const isRange = minSec !== maxSec;
  const maxText = formatDuration(maxSec);

  return (
    <Scoreboard className="rounded-card">
      <View
        accessible
        aria-label={`${resultText}. ${verdict.label}. ${scheduleText}`}
        className="px-[18px] pb-2 pt-3"
      >
        <View className="flex-row items-center justify-between gap-3">
          <AppText variant="caption" color="on-scoreboard-secondary" className="shrink">
            {isRange ? 'Players get' : 'Everyone plays'}
          </AppText>
          <Pill {...verdict} tone={tone} />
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
