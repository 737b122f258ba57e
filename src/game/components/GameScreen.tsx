import { type ReactElement, useEffect } from 'react';
import { View } from 'react-native';

import { Screen } from '@/components/ui';
import { endRehearsal } from '@/game-state';
import type { ScreenProps } from '@/navigation';

import { updateGame } from '../game-store';
import { useGameController } from '../use-game-controller';
import { type LiveGame, useLiveGame } from '../use-live-game';
import { DoubleTapGuard } from './DoubleTapGuard';
import { GameContent } from './GameContent';
import { GameFooter } from './GameFooter';
import { GameHeader } from './header/GameHeader';
import { OpenSheet } from './OpenSheet';

function GameView(liveGame: LiveGame): ReactElement {
  const controller = useGameController(liveGame);
  const { sheet, openSheet } = controller;
  // The header has no guard, because repeated taps on −10s and +10s are deliberate.
  const guard = <DoubleTapGuard controller={controller} />;
  return (
    <Screen
      headerSurface="scoreboard"
      header={<GameHeader {...liveGame} openSheet={openSheet} />}
      scrollable={false}
      footer={
        <>
          <GameFooter controller={controller} />
          {guard}
        </>
      }
      sheet={sheet && <OpenSheet controller={controller} sheet={sheet} />}
    >
      <GameContent controller={controller} />
      {guard}
    </Screen>
  );
}

export function GameScreen({ navigation }: ScreenProps<'Game'>): ReactElement {
  const liveGame = useLiveGame();

  useEffect(
    () => navigation.addListener('beforeRemove', () => updateGame(endRehearsal)),
    [navigation],
  );

  // A cancelled game is gone while the screen slides away.
  return liveGame ? <GameView {...liveGame} /> : <View className="flex-1 bg-background" />;
}
