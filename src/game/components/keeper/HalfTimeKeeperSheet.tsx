import { type ReactElement, useState } from 'react';

import { Button, Sheet } from '@/components/ui';
import {
  getKeeperId,
  getPendingKeeperSwap,
  getPlayer,
  getPlayerStats,
  keepKeeper,
} from '@/game-state';
import { formatDuration } from '@/lib';

import { KeeperPicker } from './KeeperPicker';
import { changeKeeper } from '../../game-commands';
import { applyChangeWithoutUndo } from '../../lineup-change';
import type { GameController } from '../../use-game-controller';

type Props = { controller: GameController };

export function HalfTimeKeeperSheet({ controller }: Props): ReactElement | null {
  const { game, nowMs, closeSheet } = controller;
  const [selectedId, setSelectedId] = useState(getPendingKeeperSwap(game)?.incomingId);
  const keeperId = getKeeperId(game);
  const keeperStat = getPlayerStats(game, nowMs).find(({ player }) => player.id === keeperId);
  if (!keeperStat) return null;

  const { player: keeper, positionSec } = keeperStat;
  const swapLabel =
    selectedId === undefined
      ? 'Choose a new keeper'
      : `Put ${getPlayer(game, selectedId).name} in goal`;

  function confirmSwap(): void {
    if (selectedId !== undefined) changeKeeper(controller, keeper.id, selectedId);
  }

  function declineSwap(): void {
    closeSheet();
    applyChangeWithoutUndo(keepKeeper, `${keeper.name} stays in goal`);
  }

  return (
    <Sheet
      title="Swap the keeper?"
      subtitle={`${keeper.name} has been in goal for ${formatDuration(positionSec)}.`}
      onClose={closeSheet}
      footer={
        <>
          <Button
            label={swapLabel}
            icon="hand-left"
            disabled={selectedId === undefined}
            onPress={confirmSwap}
          />
          <Button label={`Keep ${keeper.name} in goal`} variant="secondary" onPress={declineSwap} />
        </>
      }
    >
      <KeeperPicker game={game} nowMs={nowMs} selectedId={selectedId} onSelect={setSelectedId} />
    </Sheet>
  );
}
