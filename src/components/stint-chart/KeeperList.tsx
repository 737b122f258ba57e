import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { OutReason, Stint } from '@/game-state';
import { formatDuration, getTotalSec } from '@/lib';

import { ListCard, ListRow, Numeral, Pill, SectionHeader, Shirt } from '../ui';
import { BADGE_BY_OUT_REASON } from './chart-data';
import { useKeeperText } from '../keeper-text';

type Keeper = {
  id: string;
  name: string;
  number?: number;
  stints: readonly Stint[];
  outReason?: OutReason;
};

function formatTotal(stints: readonly Stint[]): string {
  return formatDuration(getTotalSec(stints));
}

function formatGoalTime(stints: readonly Stint[], positionPhrase: string): string | undefined {
  const goalStints = stints.filter((stint) => stint.inGoal);
  if (goalStints.length === 0) return `No time ${positionPhrase}`;
  if (goalStints.length === stints.length) return undefined;
  return `${formatTotal(goalStints)} of it ${positionPhrase}`;
}

function KeeperRow({ keeper }: { keeper: Keeper }): ReactElement {
  const { positionPhrase } = useKeeperText();
  const totalText = formatTotal(keeper.stints);
  const goalText = formatTotal(keeper.stints.filter((stint) => stint.inGoal));
  return (
    <View
      accessible
      aria-label={`${keeper.name}, ${totalText} in total, ${goalText} ${positionPhrase}`}
    >
      <ListRow
        leading={<Shirt player={keeper} variant="keeper" />}
        title={keeper.name}
        subtitle={formatGoalTime(keeper.stints, positionPhrase)}
        trailing={
          <>
            <Numeral size={22}>{totalText}</Numeral>
            {keeper.outReason && <Pill {...BADGE_BY_OUT_REASON[keeper.outReason]} />}
          </>
        }
      />
    </View>
  );
}

type Props = { keepers: readonly Keeper[] };

/** Lists the non-rotating players, in goal or on the bench, who are outside the fairness figures. */
export function KeeperList({ keepers }: Props): ReactElement | null {
  const { positionLabel } = useKeeperText();
  if (keepers.length === 0) return null;
  const hasReserve = keepers.some(({ stints }) => stints.length === 0);
  return (
    <>
      <SectionHeader title={hasReserve ? 'Not rotating' : positionLabel} />
      <ListCard>
        {keepers.map((keeper) => (
          <KeeperRow key={keeper.id} keeper={keeper} />
        ))}
      </ListCard>
    </>
  );
}
