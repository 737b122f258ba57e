import type { ReactElement } from 'react';

import { useKeeperText } from '@/components/keeper-text';
import { getShirtVariant } from '@/components/shirt-variant';
import { Notice, Sheet, Shirt } from '@/components/ui';
import { getPlayer, getPlayerStats, isPlayOver } from '@/game-state';

import { PlayerActions } from './PlayerActions';
import { PlayerFigures } from './PlayerFigures';
import { formatPlayerPosition } from '../../text/player-text';
import type { GameController } from '../../use-game-controller';

type Props = { controller: GameController; playerId: string };

export function PlayerSheet({ controller, playerId }: Props): ReactElement | null {
  const { game, nowMs, closeSheet } = controller;
  const keeperText = useKeeperText();
  const stat = getPlayerStats(game, nowMs).find(({ player }) => player.id === playerId);
  if (!stat) return null;

  const { player } = stat;
  const hasArrived = player.position !== 'unavailable' || player.outReason !== undefined;
  const canJoinRotation =
    !hasArrived && !getPlayer(game, playerId).nonRotating && !isPlayOver(game);
  return (
    <Sheet
      title={player.name}
      subtitle={formatPlayerPosition(player, keeperText)}
      leading={<Shirt player={player} variant={getShirtVariant(player)} size={48} />}
      onClose={closeSheet}
      footer={!isPlayOver(game) && <PlayerActions controller={controller} player={player} />}
    >
      {hasArrived && <PlayerFigures game={game} nowMs={nowMs} stat={stat} />}
      {canJoinRotation && (
        <Notice
          icon="time"
          title="Running late?"
          message={`Once here, ${player.name} gets an equal share of the time that’s left.`}
        />
      )}
    </Sheet>
  );
}
