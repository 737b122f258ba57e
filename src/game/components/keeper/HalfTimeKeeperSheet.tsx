import { type ReactElement, useState } from 'react';

import { useKeeperText } from '@/components/keeper-text';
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
  const { positionPhrase, swapLabel, chooseLabel, formatAssignLabel } = useKeeperText();
  const [selectedId, setSelectedId] = useState(getPendingKeeperSwap(game)?.incomingId);
  const keeperId = getKeeperId(game);
  const keeperStat = getPlayerStats(game, nowMs).find(({ player }) => player.id === keeperId);
  if (!keeperStat) return null;

  const { player: keeper, positionSec } = keeperStat;
  const confirmLabel =
    selectedId === undefined ? chooseLabel : formatAssignLabel(getPlayer(game, selectedId).name);

  function confirmSwap(): void {
    if (selectedId !== undefined) changeKeeper(controller, keeper.id, selectedId);
  }

  function declineSwap(): void {
    closeSheet();
    applyChangeWithoutUndo(keepKeeper, `${keeper.name} stays ${positionPhrase}`);
  }

  return (
    <Sheet
      title={`${swapLabel}?`}
      subtitle={`${keeper.name} has been ${positionPhrase} for ${formatDuration(positionSec)}.`}
      onClose={closeSheet}
      footer={
        <>
          <Button
            label={confirmLabel}
            icon="hand-left"
            disabled={selectedId === undefined}
            onPress={confirmSwap}
          />
          <Button
            label={`Keep ${keeper.name} ${positionPhrase}`}
            variant="secondary"
            onPress={declineSwap}
          />
        </>
      }
    >
      <KeeperPicker game={game} nowMs={nowMs} selectedId={selectedId} onSelect={setSelectedId} />
    </Sheet>
  );
}
