import type { ReactElement } from 'react';

import {
  getPlayer,
  getPlayerStats,
  type Game,
  type GamePlayer,
  type PlayerGameStat,
} from '@/game-state';
import { clamp, formatDuration, sum } from '@/lib';

import { PlayerPicker, type PlayerOption } from '../../ui';
import type { Side } from '../SideLabel';

function getPlayedSecAt({ stints, projectedStints }: PlayerGameStat, gameSec: number): number {
  const durationsSec = [...stints, ...projectedStints].map(
    ({ startSec, endSec }) => clamp(gameSec, startSec, endSec) - startSec,
  );
  return sum(durationsSec);
}

type Props = {
  game: Game;
  nowMs: number;
  /** The time of the rotation. Each option shows what the player will have played by then. */
  dueSec: number;
  side: Side;
  players: readonly GamePlayer[];
  selectedId?: string;
  onSelect: (player: GamePlayer) => void;
};

export function SlotPicker({
  game,
  nowMs,
  dueSec,
  side,
  players,
  selectedId,
  onSelect,
}: Props): ReactElement {
  const options = getPlayerStats(game, nowMs)
    .filter((stat) => players.some(({ id }) => id === stat.player.id))
    .map((stat): PlayerOption => ({
      player: stat.player,
      detail: `Played ${formatDuration(getPlayedSecAt(stat, dueSec))}`,
      shirtVariant: side === 'off' ? 'field' : 'bench',
    }));

  return (
    <PlayerPicker
      options={options}
      selectedId={selectedId}
      onSelect={(playerId) => onSelect(getPlayer(game, playerId))}
    />
  );
}
