import { memo, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { formatGameDate, isEvenGame } from '@/components/summary';
import { AppText, Icon, IconButton, Numeral } from '@/components/ui';
import type { GameSummary } from '@/game-state';
import { formatCount, formatDuration } from '@/lib';
import { useAppNavigation } from '@/navigation';

import { formatMinutes } from '../season-text';

type Props = { game: GameSummary; onDeletePress: (game: GameSummary) => void };

export const HistoryRow = memo(function HistoryRow({ game, onDeletePress }: Props): ReactElement {
  const navigation = useAppNavigation();
  const timeText = formatGameDate(game, 'time');
  const dateText = `${formatGameDate(game, 'date')}, ${timeText}`;
  const isEven = isEvenGame(game);
  const resultText = isEven ? 'Even game' : `Uneven by ${formatDuration(game.spreadSec)}`;
  const playersText = formatCount(game.players.length, 'player');
  const lengthText = game.endedEarly ? 'ended early' : formatMinutes(game.lengthSec);

  return (
    <View className="flex-row items-center pr-3">
      <Pressable
        role="button"
        aria-label={`${resultText}, ${playersText}, ${lengthText}, ${dateText}`}
        onPress={() => navigation.navigate('SavedGame', { teamId: game.teamId, gameId: game.id })}
        className="flex-1 flex-row items-center gap-3 py-3 pl-3.5 pr-1 active:opacity-60"
      >
        <View className="min-h-[52px] min-w-[52px] items-center justify-center rounded-tile bg-muted px-1 pt-1">
          <AppText variant="overline" color="secondary">
            {formatGameDate(game, 'weekday')}
          </AppText>
          <Numeral size={24} color="brand" className="-mt-0.5">
            {new Date(game.startedAt).getDate()}
          </Numeral>
        </View>
        <View className="flex-1 gap-0.5">
          <View className="flex-row items-center gap-1.5">
            <Icon
              name={isEven ? 'checkmark-circle' : 'alert-circle'}
              size={17}
              color={isEven ? 'success' : 'warning'}
            />
            <AppText variant="strong" className="shrink">
              {resultText}
            </AppText>
          </View>
          <View className="flex-row flex-wrap gap-x-1">
            {[`${timeText} ·`, `${playersText} ·`, lengthText].map((text) => (
              <AppText key={text} variant="caption" color="secondary">
                {text}
              </AppText>
            ))}
          </View>
        </View>
      </Pressable>
      <IconButton
        icon="trash-outline"
        label={`Delete the game of ${dateText}`}
        onPress={() => onDeletePress(game)}
      />
    </View>
  );
});
