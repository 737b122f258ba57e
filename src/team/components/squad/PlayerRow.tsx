import type { ReactElement } from 'react';

import { ListRow, Pill, Shirt } from '@/components/ui';

import { findDuplicate, formatDuplicate } from '../../duplicates';
import { formatPlayerLabel } from '../../player-label';
import type { Player } from '../../team';

type Props = { player: Player; squad: readonly Player[]; onPress?: () => void };

export function PlayerRow({ player, squad, onPress }: Props): ReactElement {
  const otherPlayers = squad.filter((other) => other !== player);
  const duplicate = findDuplicate(player, otherPlayers);
  const note = duplicate && formatDuplicate(duplicate);
  return (
    <ListRow
      title={player.name}
      subtitle={note}
      leading={<Shirt player={player} variant={player.nonRotating ? 'keeper' : 'field'} />}
      trailing={player.nonRotating && <Pill label="Stays on" tone="warning" icon="lock-closed" />}
      onPress={onPress}
      accessibilityLabel={formatPlayerLabel(player, note)}
    />
  );
}
