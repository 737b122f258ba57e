import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText, Button, Numeral } from '@/components/ui';
import { formatClock } from '@/game-state';
import { useAppNavigation } from '@/navigation';

import { getGameRouteName } from '../game-route';
import { formatNextStep } from '../text/status-text';
import { useLiveGame } from '../use-live-game';
import { GameStatus } from './GameStatus';

/** The active game or its unsaved summary, for a scoreboard surface. Empty without a game. */
export function LiveGameCard(): ReactElement | null {
  const navigation = useAppNavigation();
  const liveGame = useLiveGame();
  if (!liveGame) return null;

  const { game, nowMs } = liveGame;
  const isFinished = game.state === 'finished';
  return (
    <View className="gap-3 rounded-card border border-scoreboard-border bg-scoreboard-control p-4">
      <View accessible className="flex-row items-center gap-3">
        <View className="flex-1">
          <GameStatus game={game} nowMs={nowMs} />
          <AppText variant="heading" color="on-scoreboard" numberOfLines={1}>
            {game.teamName}
          </AppText>
          <AppText variant="caption" color="on-scoreboard-secondary">
            {formatNextStep(game, nowMs)}
          </AppText>
        </View>
        <Numeral size={54} color="on-scoreboard">
          {formatClock(game, nowMs)}
        </Numeral>
      </View>
      <Button
        label={isFinished ? 'Open the summary' : 'Back to the game'}
        variant="accent"
        size="small"
        onPress={() => navigation.navigate(getGameRouteName(game))}
      />
    </View>
  );
}
