import type { ReactElement } from 'react';
import { FlatList } from 'react-native';

import { CardSegment, CONTENT_COLUMN_CLASS } from '@/components/ui';

import { AddPlayerRow } from './AddPlayerRow';
import { PlayerRow } from './PlayerRow';
import { getActivePlayers, type Player, type Team } from '../../team';

type Props = {
  team: Team;
  header: ReactElement;
  emptyState?: ReactElement;
  /** Both handlers are absent when the players cannot be edited. */
  onPlayerPress?: (player: Player) => void;
  onAddPress?: () => void;
};

/** The active players, with the non-rotating ones first. */
export function PlayerList({
  team,
  header,
  emptyState,
  onPlayerPress,
  onAddPress,
}: Props): ReactElement {
  const players = getActivePlayers(team).sort(
    (a, b) => Number(b.nonRotating) - Number(a.nonRotating),
  );
  const hasAddRow = onAddPress !== undefined && players.length > 0;
  const rowCount = players.length + (hasAddRow ? 1 : 0);
  return (
    <FlatList
      data={players}
      initialNumToRender={12}
      windowSize={5}
      keyboardShouldPersistTaps="handled"
      contentContainerClassName={`${CONTENT_COLUMN_CLASS} grow pb-5`}
      ListHeaderComponent={header}
      ListEmptyComponent={emptyState}
      renderItem={({ item: player, index }) => (
        <CardSegment index={index} count={rowCount}>
          <PlayerRow
            player={player}
            squad={players}
            onPress={onPlayerPress && (() => onPlayerPress(player))}
          />
        </CardSegment>
      )}
      ListFooterComponent={
        hasAddRow ? (
          <CardSegment index={players.length} count={rowCount}>
            <AddPlayerRow onPress={onAddPress} />
          </CardSegment>
        ) : null
      }
    />
  );
}
