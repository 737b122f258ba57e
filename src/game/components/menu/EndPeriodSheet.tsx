import type { ReactElement } from 'react';

import { ConfirmSheet } from '@/components/ui';
import {
  endPeriod,
  getCurrentPeriodLabel,
  getPeriodEndSec,
  getWholeElapsedSec,
} from '@/game-state';
import { formatDuration } from '@/lib';

import { applyChangeWithoutUndo } from '../../lineup-change';
import type { GameController } from '../../use-game-controller';

type Props = { controller: GameController };

export function EndPeriodSheet({ controller: { game, nowMs, closeSheet } }: Props): ReactElement {
  const periodLabel = getCurrentPeriodLabel(game);
  const remainingSec = getPeriodEndSec(game, game.periodIndex) - getWholeElapsedSec(game, nowMs);

  function finishPeriod(): void {
    closeSheet();
    applyChangeWithoutUndo(endPeriod, `${periodLabel} ended early`);
  }

  return (
    <ConfirmSheet
      title={`End ${periodLabel} now?`}
      message={`Nobody is credited with the ${formatDuration(remainingSec)} that’s left, and the plan is updated. If it was a mistake, −10s reopens the period.`}
      confirmLabel={`End ${periodLabel}`}
      confirmVariant="primary"
      cancelLabel="Keep playing"
      onConfirm={finishPeriod}
      onClose={closeSheet}
    />
  );
}
