import type { ReactElement } from 'react';

import { type PlayerOption, PlayerPicker, Sheet } from '@/components/ui';
import { getLineup } from '@/game-state';

import { recordArrival } from '../../game-commands';
import { formatPlayerPosition } from '../../text/player-text';
import type { GameController } from '../../use-game-controller';

type Props = { controller: GameController };

export function ArrivalSheet({ controller }: Props): ReactElement {
  const { unavailable } = getLineup(controller.game);
  const options = unavailable.map((player): PlayerOption => ({
    player,
    detail: formatPlayerPosition(player),
    shirtVariant: 'bench',
  }));

  function selectPlayer(playerId: string): void {
    const player = unavailable.find(({ id }) => id === playerId);
    if (player) recordArrival(controller, player);
  }

  return (
    <Sheet
      title="Who’s ready to play?"
      subtitle="They join now, and the plan is updated."
      onClose={controller.closeSheet}
    >
      <PlayerPicker options={options} onSelect={selectPlayer} />
    </Sheet>
  );
}
