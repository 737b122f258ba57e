import type { ReactElement } from 'react';
import { View } from 'react-native';

import { getShirtVariant } from '@/components/shirt-variant';
import { ListCard, ListRow, PlayerPicker, SectionHeader, Sheet, Shirt } from '@/components/ui';

import {
  getSlot,
  isRotating,
  swapPlayers,
  type DraftPlayer,
  type Position,
  type StartingLineup,
} from '../../lineup/lineup';
import { getPlayerActions } from '../../lineup/player-actions';

const STATUS_BY_POSITION: Record<Position, string> = {
  field: 'Starts on the field',
  bench: 'Starts on the bench',
  unavailable: 'Away today. Can still join during the game',
};

type Props = {
  player: DraftPlayer;
  lineup: StartingLineup;
  hasKeeper: boolean;
  /** Why the season puts this player early in the starting order. */
  startingReason: string | undefined;
  onSubmit: (lineup: StartingLineup) => void;
  onClose: () => void;
};

/** The tap alternative to dragging. */
export function LineupPlayerSheet({
  player,
  lineup,
  hasKeeper,
  startingReason,
  onSubmit,
  onClose,
}: Props): ReactElement {
  const { position } = getSlot(lineup, player.id);
  const otherPosition = position === 'field' ? 'bench' : 'field';
  const canSwap = position !== 'unavailable' && isRotating(player);
  const swapCandidates = canSwap ? lineup[otherPosition].filter(isRotating) : [];

  function swapWithPlayer(playerId: string): void {
    const otherPlayer = swapCandidates.find(({ id }) => id === playerId);
    if (otherPlayer) onSubmit(swapPlayers(lineup, player, otherPlayer));
  }

  return (
    <Sheet
      title={player.name}
      subtitle={[STATUS_BY_POSITION[position], startingReason].filter(Boolean).join(' · ')}
      leading={
        <Shirt player={player} variant={getShirtVariant({ ...player, position })} size={48} />
      }
      onClose={onClose}
    >
      <ListCard>
        {getPlayerActions(lineup, player, hasKeeper).map(({ result, ...row }) => (
          <ListRow key={row.title} {...row} showChevron={false} onPress={() => onSubmit(result)} />
        ))}
      </ListCard>
      {swapCandidates.length > 0 && (
        <View className="-mt-2">
          <SectionHeader title="Swap with" />
          <PlayerPicker
            options={swapCandidates.map((candidate) => ({
              player: candidate,
              shirtVariant: otherPosition,
            }))}
            onSelect={swapWithPlayer}
          />
        </View>
      )}
    </Sheet>
  );
}
