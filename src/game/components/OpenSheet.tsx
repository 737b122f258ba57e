import type { ReactElement } from 'react';

import type { GameSheet } from '../game-sheet';
import type { GameController } from '../use-game-controller';
import { HalfTimeKeeperSheet } from './keeper/HalfTimeKeeperSheet';
import { NewKeeperSheet } from './keeper/NewKeeperSheet';
import { CancelGameSheet } from './menu/CancelGameSheet';
import { ConfirmClockSheet } from './menu/ConfirmClockSheet';
import { EndGameSheet } from './menu/EndGameSheet';
import { EndPeriodSheet } from './menu/EndPeriodSheet';
import { GameMenuSheet } from './menu/GameMenuSheet';
import { SetClockSheet } from './menu/SetClockSheet';
import { ArrivalSheet } from './player/ArrivalSheet';
import { PlayerSheet } from './player/PlayerSheet';
import { SubstituteSheet } from './player/SubstituteSheet';
import { CatchUpSheet } from './rotation/CatchUpSheet';
import { ReplacementSheet } from './rotation/ReplacementSheet';
import { RotationSheet } from './rotation/RotationSheet';

type Props = { controller: GameController; sheet: GameSheet };

export function OpenSheet({ controller, sheet }: Props): ReactElement {
  switch (sheet.type) {
    case 'menu':
      return <GameMenuSheet controller={controller} />;
    case 'player':
      return <PlayerSheet controller={controller} playerId={sheet.playerId} />;
    case 'substitute':
      return (
        <SubstituteSheet controller={controller} playerId={sheet.playerId} side={sheet.side} />
      );
    case 'arrival':
      return <ArrivalSheet controller={controller} />;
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
