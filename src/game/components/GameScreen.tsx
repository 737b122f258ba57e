import { type ReactElement, useEffect } from 'react';
import { View } from 'react-native';

import { Screen } from '@/components/ui';
import { endRehearsal, getMissingPlayerCount, isPlayOver } from '@/game-state';
import type { ScreenProps } from '@/navigation';

import { getDisplayedRotation } from '../displayed-rotation';
import { updateGame } from '../game-store';
import { getIdleStatus } from '../idle-status';
import { useGameController } from '../use-game-controller';
import { type LiveGame, useLiveGame } from '../use-live-game';
import { DoubleTapGuard } from './DoubleTapGuard';
import { GameFooter } from './GameFooter';
import { GameHeader } from './GameHeader';
import { GameNotices } from './GameNotices';
import { NextRotationCard } from './NextRotationCard';
import { PlayerGrid } from './PlayerGrid';
import { PlayingShortBanner } from './PlayingShortBanner';
import { OpenSheet } from './sheets/OpenSheet';
import { StatusCard } from './StatusCard';

function GameView(liveGame: LiveGame): ReactElement {
  const controller = useGameController(liveGame);
  const { game, nowMs, sheet } = controller;
  const displayed = getDisplayedRotation(game, nowMs);
  const idleStatus = getIdleStatus(game, nowMs);
  const isPlayingShort = getMissingPlayerCount(game) > 0 && !isPlayOver(game);

  return (
    <>
      <Screen
        headerSurface="scoreboard"
        header={<GameHeader controller={controller} />}
        footer={<GameFooter controller={controller} />}
        sheet={sheet && <OpenSheet controller={controller} sheet={sheet} />}
      >
        <View className="gap-2.5 pt-2">
          {isPlayingShort && <PlayingShortBanner game={game} />}
          {idleStatus && <StatusCard {...idleStatus} />}
          {displayed && <NextRotationCard controller={controller} displayed={displayed} />}
          <GameNotices controller={controller} />
        </View>
        <PlayerGrid controller={controller} />
      </Screen>
      <DoubleTapGuard controller={controller} />
    </>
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
