import type { ReactElement } from 'react';

import { useKeeperText } from '@/components/keeper-text';
import { Sheet } from '@/components/ui';
import { getPlayer, type OutReason } from '@/game-state';

import { KeeperPicker } from './KeeperPicker';
import { changeKeeper, recordExit } from '../../game-commands';
import { formatExitTitle } from '../../text/player-text';
import type { GameController } from '../../use-game-controller';

type Props = { controller: GameController; keeperId: string; outReason?: OutReason };

export function NewKeeperSheet({ controller, keeperId, outReason }: Props): ReactElement {
  const { game, nowMs, closeSheet } = controller;
  const { chooseQuestion, chooseInstruction } = useKeeperText();
  const { name } = getPlayer(game, keeperId);
  const reasonText = outReason ? formatExitTitle(name, outReason) : `${name} joins the rotation`;

  function selectKeeper(newKeeperId: string): void {
    if (outReason) recordExit(controller, { playerId: keeperId, reason: outReason, newKeeperId });
    else changeKeeper(controller, keeperId, newKeeperId);
  }

  return (
    <Sheet
      title={chooseQuestion}
      subtitle={`${reasonText}. ${chooseInstruction}`}
      onClose={closeSheet}
    >
      <KeeperPicker game={game} nowMs={nowMs} onSelect={selectKeeper} />
    </Sheet>
  );
}
