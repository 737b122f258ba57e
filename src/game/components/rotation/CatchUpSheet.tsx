import type { ReactElement } from 'react';

import { Button, ListCard, Sheet } from '@/components/ui';
import { catchUpRotations, getOverdueRotations } from '@/game-state';
import { formatCount } from '@/lib';

import { OverdueRotationRow } from './OverdueRotationRow';
import type { GameController } from '../../use-game-controller';

function formatOutcome(doneCount: number, overdueCount: number): string {
  const skippedCount = overdueCount - doneCount;
  if (doneCount === 0) return `${formatCount(skippedCount, 'rotation')} skipped`;

  const doneText = `${formatCount(doneCount, 'rotation')} done on time`;
  return skippedCount === 0 ? doneText : `${doneText}, ${skippedCount} skipped`;
}

type Props = { controller: GameController; onAnswered?: () => void };

export function CatchUpSheet({ controller, onAnswered }: Props): ReactElement {
  const { game, nowMs, applyChange, closeSheet } = controller;
  const rotations = getOverdueRotations(game, nowMs);
  const isSingle = rotations.length === 1;

  function submitAnswer(doneCount: number): void {
    applyChange(
      (current, currentMs) => catchUpRotations(current, doneCount, currentMs),
      formatOutcome(doneCount, rotations.length),
    );
    onAnswered?.();
  }

  return (
    <Sheet
      title="Did these subs happen?"
      subtitle={`${formatCount(rotations.length, 'rotation wasn’t', 'rotations weren’t')} ticked off.`}
      onClose={closeSheet}
      footer={
        <>
          <Button
            label={isSingle ? 'It happened on time' : 'All happened on time'}
            icon="checkmark-done"
            onPress={() => submitAnswer(rotations.length)}
          />
          <Button
            label={isSingle ? 'It didn’t happen' : 'None happened'}
            variant="secondary"
            onPress={() => submitAnswer(0)}
          />
        </>
      }
    >
      <ListCard>
        {rotations.map((rotation, index) => (
          <OverdueRotationRow
            key={rotation.id}
            game={game}
            rotation={rotation}
            onSelect={index < rotations.length - 1 ? () => submitAnswer(index + 1) : undefined}
          />
        ))}
      </ListCard>
    </Sheet>
  );
}
