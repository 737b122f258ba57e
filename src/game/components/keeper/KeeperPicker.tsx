import type { ReactElement } from 'react';

import { getShirtVariant } from '@/components/shirt-variant';
import { type PlayerOption, PlayerPicker } from '@/components/ui';
import { getKeeperCandidates } from '@/game-state';
import { formatDuration } from '@/lib';

import type { LiveGame } from '../../use-live-game';

type Props = LiveGame & { selectedId?: string; onSelect: (playerId: string) => void };

/** Everyone who can go in goal, least-played first, with the total that each would finish on. */
export function KeeperPicker({ game, nowMs, selectedId, onSelect }: Props): ReactElement {
  const options = getKeeperCandidates(game, nowMs).map(({ player, finalSec }): PlayerOption => ({
    player,
    detail: `Ends on ${formatDuration(finalSec)}`,
    shirtVariant: player.id === selectedId ? 'keeper' : getShirtVariant(player),
  }));
  return <PlayerPicker options={options} selectedId={selectedId} onSelect={onSelect} />;
}
