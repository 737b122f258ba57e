import { memo, type ReactElement, useCallback, useMemo } from 'react';
import { View } from 'react-native';
import Animated, { LinearTransition } from 'react-native-reanimated';

import type { Side } from '@/components/plan';
import { SectionHeader } from '@/components/ui';
import { useDeferredItems } from '@/components/use-deferred-items';
import {
  getNextRotation,
  getPlayer,
  getPlayerStats,
  getTeamTargetSec,
  type PlayerGameStat,
  type Rotation,
} from '@/game-state';
import { formatDuration } from '@/lib';

import { PlayerTile } from './PlayerTile';
import { getTileLayout } from './tile-layout';
import { type SizeClass, useLayoutMetrics } from '../../layout-metrics';
import { shortenNames } from '../../text/short-name';
import type { GameController } from '../../use-game-controller';

/** Reanimated skips it when the system asks for reduced motion. */
const MOVE_TRANSITION = LinearTransition.duration(320);

/** The most headers and tiles that are in view below the next rotation. */
const INITIAL_CELL_COUNT: Record<SizeClass, number> = { compact: 8, regular: 12, large: 24 };

const SECTIONS = [
  { position: 'field', title: 'Field' },
  { position: 'bench', title: 'Bench' },
  { position: 'unavailable', title: 'Not playing' },
] as const;

function getSide(rotation: Rotation | undefined, playerId: string): Side | undefined {
  if (rotation?.offIds.includes(playerId)) return 'off';
  return rotation?.onIds.includes(playerId) ? 'on' : undefined;
}

type Props = Pick<GameController, 'game' | 'nowMs' | 'openSheet'>;

export const PlayerGrid = memo(function PlayerGrid({
  game,
  nowMs,
  openSheet,
}: Props): ReactElement {
  const layoutMetrics = useLayoutMetrics();
  const players = useMemo(() => shortenNames(game.players), [game.players]);
  const nextRotation = getNextRotation(game, nowMs)?.rotation;
  const stats = getPlayerStats(game, nowMs);
  stats.sort((a, b) => Number(a.player.nonRotating) - Number(b.player.nonRotating));

  const { size, columnCount } = getTileLayout(players, game.config.lengthSec, layoutMetrics);
  // Rounded down, because three widths of 33.333…% can add up to more than one row.
  const tileWidthPercent = Math.floor(1000 / columnCount) / 10;

  const openPlayerSheet = useCallback(
    (playerId: string) => openSheet({ type: 'player', playerId }),
    [openSheet],
  );

  function renderTile({ player, playedSec, targetSec }: PlayerGameStat): ReactElement {
    const playerId = player.id;
    return (
      <Animated.View
        key={playerId}
        layout={MOVE_TRANSITION}
        style={{ width: `${tileWidthPercent}%`, padding: 4 }}
      >
        <PlayerTile
          {...player}
          playedSec={playedSec}
          targetSec={targetSec}
          displayedPlayer={getPlayer({ players }, playerId)}
          size={size}
          side={getSide(nextRotation, playerId)}
          onPress={openPlayerSheet}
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

  const cells = useDeferredItems(
    SECTIONS.flatMap(renderSection),
    INITIAL_CELL_COUNT[layoutMetrics.sizeClass],
  );

  // One parent for all sections keeps a tile mounted, and so animated, when it changes section.
  return <View className="-mx-1 flex-row flex-wrap">{cells}</View>;
});
