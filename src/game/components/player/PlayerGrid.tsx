import { type ReactElement, useMemo } from 'react';
import { View } from 'react-native';
import Animated, { LinearTransition } from 'react-native-reanimated';

import type { Side } from '@/components/plan';
import { estimateMaxNameWidth } from '@/components/player-names';
import { SectionHeader } from '@/components/ui';
import {
  getNextRotation,
  getPlayer,
  getPlayerStats,
  getTeamTargetSec,
  type PlayerGameStat,
  type Rotation,
} from '@/game-state';
import { clamp, formatDuration } from '@/lib';

import { PlayerTile } from './PlayerTile';
import { useLayoutMetrics } from '../../layout-metrics';
import { shortenNames } from '../../text/short-name';
import type { GameController } from '../../use-game-controller';

/** Reanimated skips it when the system asks for reduced motion. */
const MOVE_TRANSITION = LinearTransition.duration(320);
const NAME_FONT_SIZE = 13;
const TIME_CHARACTER_WIDTH = 9;
/** The shirt, the paddings and the gap between tiles. */
const TILE_INSET = 58;
const LARGE_TILE_SCALE = 1.55;
/** More players would not fit on a tablet as large tiles. */
const MAX_LARGE_TILE_COUNT = 12;

const SECTIONS = [
  { position: 'field', title: 'Field' },
  { position: 'bench', title: 'Bench' },
  { position: 'unavailable', title: 'Not playing' },
] as const;

function getSide(rotation: Rotation | undefined, playerId: string): Side | undefined {
  if (rotation?.offIds.includes(playerId)) return 'off';
  return rotation?.onIds.includes(playerId) ? 'on' : undefined;
}

type Props = { controller: GameController };

export function PlayerGrid({ controller: { game, nowMs, openSheet } }: Props): ReactElement {
  const { contentWidth, fontScale, sizeClass } = useLayoutMetrics();
  const players = useMemo(() => shortenNames(game.players), [game.players]);
  const nextRotation = getNextRotation(game, nowMs)?.rotation;
  const stats = getPlayerStats(game, nowMs);
  stats.sort((a, b) => Number(a.player.nonRotating) - Number(b.player.nonRotating));

  const isLarge = sizeClass === 'large' && players.length <= MAX_LARGE_TILE_COUNT;
  const nameWidth = estimateMaxNameWidth(players, NAME_FONT_SIZE);
  const timeWidth = formatDuration(game.config.lengthSec).length * TIME_CHARACTER_WIDTH;
  const textWidth = Math.max(nameWidth, timeWidth) * fontScale;
  const minTileWidth = (TILE_INSET + textWidth) * (isLarge ? LARGE_TILE_SCALE : 1);
  const columnCount = clamp(Math.floor(contentWidth / minTileWidth), 2, 4);
  // Rounded down, because three widths of 33.333…% can add up to more than one row.
  const tileWidthPercent = Math.floor(1000 / columnCount) / 10;

  function renderTile(stat: PlayerGameStat): ReactElement {
    const playerId = stat.player.id;
    return (
      <Animated.View
        key={playerId}
        layout={MOVE_TRANSITION}
        style={{ width: `${tileWidthPercent}%`, padding: 4 }}
      >
        <PlayerTile
          stat={stat}
          displayedPlayer={getPlayer({ players }, playerId)}
          size={isLarge ? 'large' : 'regular'}
          side={getSide(nextRotation, playerId)}
          onPress={() => openSheet({ type: 'player', playerId })}
        />
      </Animated.View>
    );
  }

  function renderSection({ position, title }: (typeof SECTIONS)[number]): ReactElement[] {
    const sectionStats = stats.filter(({ player }) => player.position === position);
    if (sectionStats.length === 0) return [];

    const target = `Target ${formatDuration(getTeamTargetSec(game))}`;
    const header = (
      <Animated.View key={`header:${position}`} layout={MOVE_TRANSITION} style={{ width: '100%' }}>
        <View className="-my-1 px-1">
          <SectionHeader
            title={`${title} · ${sectionStats.length}`}
            detail={position === 'field' ? target : undefined}
          />
        </View>
      </Animated.View>
    );
    return [header, ...sectionStats.map(renderTile)];
  }

  // One parent for all sections keeps a tile mounted, and so animated, when it changes section.
  return <View className="-mx-1 flex-row flex-wrap">{SECTIONS.flatMap(renderSection)}</View>;
}
