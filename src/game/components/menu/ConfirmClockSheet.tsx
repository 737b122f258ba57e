import type { ReactElement } from 'react';

import { ConfirmSheet } from '@/components/ui';
import { type ClockReading, getSubsMovedByClock } from '@/game-state';
import { formatDuration, formatList } from '@/lib';

import { setGameClock } from '../../game-commands';
import type { GameController } from '../../use-game-controller';

type Props = { controller: GameController; reading: ClockReading; gameSec: number };

export function ConfirmClockSheet({ controller, reading, gameSec }: Props): ReactElement {
  const movedPlayers = getSubsMovedByClock(controller.game, gameSec)?.players ?? [];
  const names = formatList(movedPlayers.map(({ name }) => name));
  const time = formatDuration(reading.clockSec);
  return (
    <ConfirmSheet
      title="Move the subs back too?"
      message={`You’ve made subs since ${time}. They stay done, but move back to ${time}, which changes the minutes of ${names}.`}
      confirmLabel={`Set clock to ${time}`}
      confirmVariant="primary"
      cancelLabel="Change the time"
      onConfirm={() => setGameClock(controller, reading, gameSec)}
      onClose={() => controller.openSheet({ type: 'setClock', reading })}
    />
  );
}
