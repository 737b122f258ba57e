import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Scoreboard } from '@/components/ui';

import { useGameController } from '../use-game-controller';
import { type LiveGame, useLiveGame } from '../use-live-game';
import { BenchBoard } from './bench/BenchBoard';
import { BenchControls } from './bench/BenchControls';
import { BenchHeader } from './bench/BenchHeader';
import { DoubleTapGuard } from './DoubleTapGuard';
import { OpenSheet } from './OpenSheet';

function BenchDisplay(liveGame: LiveGame): ReactElement {
  const insets = useSafeAreaInsets();
  const controller = useGameController(liveGame);
  const { sheet } = controller;
  return (
    <>
      <View
        aria-hidden={sheet !== undefined}
        collapsable={false}
        className="flex-1 gap-2 px-3"
        style={{ paddingTop: insets.top + 6, paddingBottom: insets.bottom + 8 }}
      >
        <BenchHeader controller={controller} />
        <BenchBoard {...liveGame} />
        <BenchControls controller={controller} />
      </View>
      {sheet && <OpenSheet controller={controller} sheet={sheet} />}
      <DoubleTapGuard controller={controller} />
    </>
  );
}

/** A full-screen scoreboard for a phone that is propped up on the bench. */
export function BenchDisplayScreen(): ReactElement {
  const liveGame = useLiveGame();
  return (
    <Scoreboard className="flex-1">
      <StatusBar style="light" />
      {liveGame && <BenchDisplay {...liveGame} />}
    </Scoreboard>
  );
}
