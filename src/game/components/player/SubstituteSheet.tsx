import type { ReactElement } from 'react';

import { formatPlayerName } from '@/alert';
import type { Side } from '@/components/plan';
import { Sheet } from '@/components/ui';
import { getLineup, substitutePlayer } from '@/game-state';

import { CandidatePicker } from './CandidatePicker';
import type { GameController } from '../../use-game-controller';

type Props = { controller: GameController; playerId: string; side: Side };

/** An unplanned sub of playerId with a player from the other list. */
export function SubstituteSheet({ controller, playerId, side }: Props): ReactElement {
  const { game, nowMs, closeSheet, applyChangeAfterCatchUp } = controller;
  const name = formatPlayerName(game, playerId);
  const { field, bench } = getLineup(game);
  const isOnField = side === 'off';

  function selectPartner(partnerId: string): void {
    const substitution = isOnField
      ? { offId: playerId, onId: partnerId }
      : { offId: partnerId, onId: playerId };
    applyChangeAfterCatchUp(
      (current, currentMs) => substitutePlayer(current, substitution, currentMs),
      'Sub made',
    );
  }

  return (
    <Sheet
      title={isOnField ? `Who goes on for ${name}?` : `Who comes off for ${name}?`}
      subtitle="They swap now, and the plan is updated."
      onClose={closeSheet}
    >
      <CandidatePicker
        game={game}
        nowMs={nowMs}
        candidates={isOnField ? bench : field.filter(({ nonRotating }) => !nonRotating)}
        side={isOnField ? 'on' : 'off'}
        onSelect={selectPartner}
      />
    </Sheet>
  );
}
