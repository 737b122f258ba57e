import type { ReactElement } from 'react';

import { Sheet, Shirt } from '@/components/ui';
import { getPlayerStats, isPlayOver } from '@/game-state';

import { PlayerActions } from './PlayerActions';
import { PlayerFigures } from './PlayerFigures';
import { formatPlayerPosition, getShirtVariant } from '../../text/player-text';
import type { GameController } from '../../use-game-controller';

type Props = { controller: GameController; playerId: string };

export function PlayerSheet({ controller, playerId }: Props): ReactElement | null {
  const { game, nowMs, closeSheet } = controller;
  const stat = getPlayerStats(game, nowMs).find(({ player }) => player.id === playerId);
  if (!stat) return null;

  const { player } = stat;
  return (
    <Sheet
      title={player.name}
      subtitle={formatPlayerPosition(player)}
      leading={<Shirt player={player} variant={getShirtVariant(player)} size={48} />}
      onClose={closeSheet}
      footer={!isPlayOver(game) && <PlayerActions controller={controller} player={player} />}
    >
      <PlayerFigures game={game} nowMs={nowMs} stat={stat} />
    </Sheet>
  );
}
