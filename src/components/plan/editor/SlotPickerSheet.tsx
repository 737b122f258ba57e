import type { ReactElement } from 'react';

import {
  getPlayer,
  getPlayerStats,
  type Game,
  type GamePlayer,
  type PlayerGameStat,
} from '@/game-state';
import { clamp, formatDuration, sum } from '@/lib';

import { PlayerPicker, Sheet, type PlayerOption } from '../../ui';
import type { Side } from '../SideLabel';
import { getCandidates, type PairSlot, type RotationDraft } from './rotation-draft';

function getPlayedSecAt({ stints, projectedStints }: PlayerGameStat, gameSec: number): number {
  const durationsSec = [...stints, ...projectedStints].map(
    ({ startSec, endSec }) => clamp(gameSec, startSec, endSec) - startSec,
  );
  return sum(durationsSec);
}

function getOptions(game: Game, rotationId: string, side: Side, nowMs: number): PlayerOption[] {
  const rotation = game.rotations.find(({ id }) => id === rotationId);
  const candidateIds = getCandidates(game, rotationId)[side].map(({ id }) => id);
  const stats = getPlayerStats(game, nowMs).filter(({ player }) =>
    candidateIds.includes(player.id),
  );

  return stats.map((stat) => {
    const playedSec = rotation ? getPlayedSecAt(stat, rotation.dueSec) : stat.playedSec;
    return {
      player: stat.player,
      detail: `Played ${formatDuration(playedSec)}`,
      shirtVariant: side === 'off' ? 'field' : 'bench',
    };
  });
}

type Props = {
  game: Game;
  nowMs: number;
  draft: RotationDraft;
  slot: PairSlot;
  onSelect: (player: GamePlayer) => void;
  onClose: () => void;
};

export function SlotPickerSheet({
  game,
  nowMs,
  draft,
  slot,
  onSelect,
  onClose,
}: Props): ReactElement {
  return (
    <Sheet
      title={slot.side === 'off' ? 'Who comes off?' : 'Who goes on?'}
      subtitle="With the time played by this rotation"
      onClose={onClose}
    >
      <PlayerPicker
        options={getOptions(game, draft.id, slot.side, nowMs)}
        selectedId={draft.pairs[slot.pairIndex]?.[slot.side].id}
        onSelect={(playerId) => onSelect(getPlayer(game, playerId))}
      />
    </Sheet>
  );
}
