import type { ReactElement } from 'react';

import { formatPlayerName } from '@/alert';
import { Sheet } from '@/components/ui';
import { getNextRotation, replaceRotationPlayer } from '@/game-state';

import { getReplacementCandidates } from '../../replacement-candidates';
import { formatRotationPosition } from '../../text/rotation-text';
import type { GameController } from '../../use-game-controller';
import { CandidatePicker } from '../player/CandidatePicker';

type Props = { controller: GameController; playerId: string };

/** Names a different player for one side of one pair of the next rotation. */
export function ReplacementSheet({ controller, playerId }: Props): ReactElement | null {
  const { game, nowMs, closeSheet, applyChange } = controller;
  const next = getNextRotation(game, nowMs);
  if (!next) return null;

  const { rotation } = next;
  const name = formatPlayerName(game, playerId);
  const side = rotation.offIds.includes(playerId) ? 'off' : 'on';
  const verb = side === 'off' ? 'comes off' : 'goes on';

  function selectReplacement(replacementId: string): void {
    const replacementName = formatPlayerName(game, replacementId);
    const isInRotation = [...rotation.offIds, ...rotation.onIds].includes(replacementId);
    applyChange(
      (current, currentMs) =>
        replaceRotationPlayer(current, { playerId, replacementId }, currentMs),
      isInRotation
        ? `${replacementName} and ${name} swap partners`
        : `${replacementName} ${verb} instead of ${name}`,
    );
  }

  return (
    <Sheet
      title={`Who ${verb} instead of ${name}?`}
      subtitle={formatRotationPosition(game, next)}
      onClose={closeSheet}
    >
      <CandidatePicker
        game={game}
        nowMs={nowMs}
        candidates={getReplacementCandidates(game, rotation, playerId)}
        side={side}
        onSelect={selectReplacement}
      />
    </Sheet>
  );
}
