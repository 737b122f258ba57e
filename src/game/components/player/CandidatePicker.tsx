import type { ReactElement } from 'react';

import type { Side } from '@/components/plan';
import { type PlayerOption, PlayerPicker } from '@/components/ui';
import { getPlayerStats, type LineupPlayer } from '@/game-state';
import { formatDuration } from '@/lib';

import type { LiveGame } from '../../use-live-game';

type Props = LiveGame & {
  candidates: readonly LineupPlayer[];
  /** The move that the chosen player makes. */
  side: Side;
  onSelect: (playerId: string) => void;
};

/** Lists the fairest choice first: the most played to come off, or the least played to go on. */
export function CandidatePicker({ game, nowMs, candidates, side, onSelect }: Props): ReactElement {
  const candidateIds = new Set(candidates.map(({ id }) => id));
  const stats = getPlayerStats(game, nowMs).filter(({ player }) => candidateIds.has(player.id));
  stats.sort((a, b) => (side === 'on' ? a.playedSec - b.playedSec : b.playedSec - a.playedSec));

  const options = stats.map(({ player, playedSec }): PlayerOption => ({
    player,
    detail: `Played ${formatDuration(playedSec)}`,
    shirtVariant: side === 'on' ? 'bench' : 'field',
  }));
  return <PlayerPicker options={options} onSelect={onSelect} />;
}
