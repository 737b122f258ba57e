import { type ReactElement, useEffect, useRef } from 'react';
import { ScrollView, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { CONTENT_COLUMN_CLASS } from '@/components/ui';
import { getMissingPlayerCount, isPlayOver } from '@/game-state';

import { NotificationHint } from '../alerts';
import { getDisplayedRotation } from '../displayed-rotation';
import { getIdleStatus } from '../idle-status';
import type { GameController } from '../use-game-controller';
import { GameNotices } from './GameNotices';
import { PlayerGrid } from './player/PlayerGrid';
import { PlayingShortBanner } from './PlayingShortBanner';
import { NextRotationCard } from './rotation/NextRotationCard';
import { StatusCard } from './StatusCard';

type Props = { controller: GameController };

/** The scrolling part of the Game screen: what happens next, then the players. */
export function GameContent({ controller }: Props): ReactElement {
  const { game, nowMs, openSheet } = controller;
  const scrollViewRef = useRef<ScrollView>(null);
  const isMotionReduced = useReducedMotion();
  const displayed = getDisplayedRotation(game, nowMs);
  const idleStatus = getIdleStatus(game, nowMs);
  const isPlayingShort = getMissingPlayerCount(game) > 0 && !isPlayOver(game);
  const needsAttention =
    isPlayingShort || (displayed !== undefined && displayed.phase !== 'upcoming');

  // The coach may have scrolled down to the bench, which hides the cards at the top.
  useEffect(() => {
    if (needsAttention) scrollViewRef.current?.scrollTo({ y: 0, animated: !isMotionReduced });
  }, [needsAttention, isMotionReduced]);

  return (
    <ScrollView ref={scrollViewRef} alwaysBounceVertical={false}>
      <View className={`${CONTENT_COLUMN_CLASS} pb-4 pt-3`}>
        <View className="gap-2.5">
          {isPlayingShort && <PlayingShortBanner game={game} />}
          {idleStatus && <StatusCard {...idleStatus} />}
          {displayed && <NextRotationCard controller={controller} displayed={displayed} />}
          <GameNotices controller={controller} />
        </View>
        <NotificationHint />
        <PlayerGrid game={game} nowMs={nowMs} openSheet={openSheet} />
      </View>
    </ScrollView>
  );
}
