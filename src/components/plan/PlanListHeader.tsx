import type { ReactElement } from 'react';
import { View } from 'react-native';

import { getPlannedRotations, getPlanOutline, hasManualRotations, type Game } from '@/game-state';
import { formatCount } from '@/lib';

import { Notice, SectionHeader, SegmentedControl } from '../ui';
import { getBalanceNotice } from './balance-notice';
import { NoRotationsCard } from './NoRotationsCard';
import { describePlan } from './plan-description';
import { PlanHeadline } from './PlanHeadline';

const TAB_OPTIONS = [
  { value: 'rotations', label: 'Rotations' },
  { value: 'minutes', label: 'Minutes' },
] as const;

export type PlanTab = (typeof TAB_OPTIONS)[number]['value'];

type Props = {
  game: Game;
  nowMs: number;
  /** Undefined if the timeline is short enough to need no tabs. */
  tab?: PlanTab;
  onTabChange: (tab: PlanTab) => void;
  onReset: () => void;
};

function TimelineHeader({ game, onReset }: Pick<Props, 'game' | 'onReset'>): ReactElement {
  if (game.rotations.length === 0) return <NoRotationsCard game={game} />;

  const title = formatCount(getPlanOutline(game).rotationCount, 'rotation');
  if (hasManualRotations(game)) {
    return (
      <SectionHeader title={title} action={{ label: 'Reset to automatic', onPress: onReset }} />
    );
  }
  if (getPlannedRotations(game).length === 0) {
    return <SectionHeader title={title} detail="None left" />;
  }
  const detail = game.config.countDown ? 'Time left · Tap to edit' : 'Tap to edit';
  return <SectionHeader title={title} detail={detail} />;
}

export function PlanListHeader({ game, nowMs, tab, onTabChange, onReset }: Props): ReactElement {
  const description = describePlan(game, nowMs);
  const notice = getBalanceNotice(game, description);
  return (
    <>
      <View className="gap-2.5">
        <PlanHeadline description={description} />
        {notice && <Notice {...notice} />}
        {tab && (
          <SegmentedControl
            label="Plan view"
            optionRole="tab"
            options={TAB_OPTIONS}
            value={tab}
            onChange={onTabChange}
          />
        )}
      </View>
      {tab !== 'minutes' && <TimelineHeader game={game} onReset={onReset} />}
    </>
  );
}
