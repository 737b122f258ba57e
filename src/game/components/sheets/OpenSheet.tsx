import type { ReactElement } from 'react';

import { CancelGameSheet } from './CancelGameSheet';
import { CatchUpSheet } from './CatchUpSheet';
import { ConfirmClockSheet } from './ConfirmClockSheet';
import { EndGameSheet } from './EndGameSheet';
import { EndPeriodSheet } from './EndPeriodSheet';
import { GameMenuSheet } from './GameMenuSheet';
import { HalfTimeKeeperSheet } from './HalfTimeKeeperSheet';
import { NewKeeperSheet } from './NewKeeperSheet';
import { PlayerSheet } from './PlayerSheet';
import { ReplacementSheet } from './ReplacementSheet';
import { RotationSheet } from './RotationSheet';
import { SetClockSheet } from './SetClockSheet';
import { SubstituteSheet } from './SubstituteSheet';
import type { GameSheet } from '../../game-sheet';
import type { GameController } from '../../use-game-controller';

type Props = { controller: GameController; sheet: GameSheet };

export function OpenSheet({ controller, sheet }: Props): ReactElement {
  switch (sheet.type) {
    case 'menu':
      return <GameMenuSheet controller={controller} />;
    case 'player':
      return <PlayerSheet controller={controller} playerId={sheet.playerId} />;
    case 'substitute':
      return <SubstituteSheet controller={controller} playerId={sheet.playerId} />;
    case 'halfTimeKeeper':
      return <HalfTimeKeeperSheet controller={controller} />;
    case 'newKeeper':
      return (
        <NewKeeperSheet
          controller={controller}
          keeperId={sheet.keeperId}
          outReason={sheet.outReason}
        />
      );
    case 'rotation':
      return <RotationSheet controller={controller} />;
    case 'replacement':
      return <ReplacementSheet controller={controller} playerId={sheet.playerId} />;
    case 'catchUp':
      return <CatchUpSheet controller={controller} onAnswered={sheet.onAnswered} />;
    case 'setClock':
      return <SetClockSheet controller={controller} initialReading={sheet.reading} />;
    case 'confirmClock':
      return (
        <ConfirmClockSheet
          controller={controller}
          reading={sheet.reading}
          gameSec={sheet.gameSec}
        />
      );
    case 'endPeriod':
      return <EndPeriodSheet controller={controller} />;
    case 'endGame':
      return <EndGameSheet controller={controller} />;
    case 'cancelGame':
      return <CancelGameSheet controller={controller} />;
  }
}
