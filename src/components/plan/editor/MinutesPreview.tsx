import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { getPlayerStats, getTeamTargetSec, type Game } from '@/game-state';
import { formatDeviation, formatDuration } from '@/lib';

import { AppText, Numeral, SectionHeader } from '../../ui';
import { useDeferredItems } from '../../use-deferred-items';

/** Enough to fill the sheet, so that the remaining tiles do not change its height. */
const INITIAL_TILE_COUNT = 18;

type TileProps = { name: string; projectedSec: number; previousSec: number };

const MinutesTile = memo(function MinutesTile({
  name,
  projectedSec,
  previousSec,
}: TileProps): ReactElement {
  const changeSec = projectedSec - previousSec;
  const changeText = changeSec === 0 ? 'no change' : `was ${formatDuration(previousSec)}`;
  return (
    <View
      accessible
      aria-label={`${name} would play ${formatDuration(projectedSec)}, ${changeText}`}
      className="w-[33.3%] p-[3px]"
    >
      <View className="grow justify-between rounded-control bg-muted px-2.5 py-1.5">
        <AppText variant="captionStrong" numberOfLines={2}>
          {name}
        </AppText>
        <View className="flex-row flex-wrap items-center justify-between">
          <Numeral size={19}>{formatDuration(projectedSec)}</Numeral>
          {changeSec !== 0 && (
            <AppText variant="badge" color={changeSec < 0 ? 'warning' : 'brand'}>
              {formatDeviation(changeSec)}
            </AppText>
          )}
        </View>
      </View>
    </View>
  );
});

type Props = { title: string; game: Game; editedGame: Game; nowMs: number };

/** Shows the projected minutes of editedGame and how they differ from those of game. */
export const MinutesPreview = memo(function MinutesPreview({
  title,
  game,
  editedGame,
  nowMs,
}: Props): ReactElement {
  const previousSecByPlayerId = new Map(
    getPlayerStats(game, nowMs).map((stat) => [stat.player.id, stat.projectedSec]),
  );
  const stats = getPlayerStats(editedGame, nowMs).filter((stat) => stat.isCompared);
  const mountedStats = useDeferredItems(stats, INITIAL_TILE_COUNT);

  return (
    <View className="-mt-3">
      <SectionHeader
        title={title}
        detail={`Target ${formatDuration(getTeamTargetSec(editedGame))}`}
      />
      <View className="-m-[3px] flex-row flex-wrap">
        {mountedStats.map((stat) => (
          <MinutesTile
            key={stat.player.id}
            name={stat.player.name}
            projectedSec={stat.projectedSec}
            previousSec={previousSecByPlayerId.get(stat.player.id) ?? 0}
          />
        ))}
      </View>
    </View>
  );
});
