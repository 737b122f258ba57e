import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { OutReason, Stint } from '@/game-state';
import { formatDuration, sum } from '@/lib';

import { ListCard, ListRow, Numeral, Pill, SectionHeader, Shirt } from '../ui';
import { BADGE_BY_OUT_REASON } from './chart-data';

type Keeper = {
  id: string;
  name: string;
  number?: number;
  stints: readonly Stint[];
  outReason?: OutReason;
};

function formatTotal(stints: readonly Stint[]): string {
  return formatDuration(sum(stints.map(({ startSec, endSec }) => endSec - startSec)));
}

function KeeperRow({ keeper }: { keeper: Keeper }): ReactElement {
  const totalText = formatTotal(keeper.stints);
  const goalText = formatTotal(keeper.stints.filter((stint) => stint.inGoal));
  return (
    <View accessible aria-label={`${keeper.name}, ${totalText} in total, ${goalText} in goal`}>
      <ListRow
        leading={<Shirt player={keeper} variant="keeper" />}
        title={keeper.name}
        subtitle={goalText === totalText ? undefined : `${goalText} of it in goal`}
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

/** Lists the players who finish in goal and are therefore outside the fairness figures. */
export function KeeperList({ keepers }: Props): ReactElement | null {
  if (keepers.length === 0) return null;
  return (
    <>
      <SectionHeader title="In goal" />
      <ListCard>
        {keepers.map((keeper) => (
          <KeeperRow key={keeper.id} keeper={keeper} />
        ))}
      </ListCard>
    </>
  );
}
