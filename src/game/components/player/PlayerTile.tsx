import { memo, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { useKeeperText } from '@/components/keeper-text';
import { type Side, STYLE_BY_SIDE } from '@/components/plan';
import { getShirtVariant } from '@/components/shirt-variant';
import { AppText, Icon, type IconName, Numeral, Shirt } from '@/components/ui';
import type { GamePlayer, LineupPlayer } from '@/game-state';
import { formatDuration } from '@/lib';
import type { ColorToken } from '@/theme';

import type { TileSize } from './tile-layout';
import { formatPlayerPosition } from '../../text/player-text';

const METRICS_BY_SIZE = {
  regular: {
    paddingClass: 'px-2 pb-0.5 pt-1',
    gapClass: 'gap-1.5',
    shirtSize: 30,
    nameVariant: 'captionStrong',
    timeSize: 19,
  },
  large: {
    paddingClass: 'px-3.5 pb-1 pt-2',
    gapClass: 'gap-3',
    shirtSize: 44,
    nameVariant: 'heading',
    timeSize: 27,
  },
} as const;

type Marker = { icon: IconName; color: ColorToken };

function getMarker(nonRotating: boolean, side: Side | undefined): Marker | undefined {
  if (side) return STYLE_BY_SIDE[side];
  return nonRotating ? { icon: 'lock-closed', color: 'secondary' } : undefined;
}

/** Each prop is a primitive or has a stable identity, so only a tile that has changed renders. */
type Props = LineupPlayer & {
  /** Has the shortened name. */
  displayedPlayer: GamePlayer;
  playedSec: number;
  targetSec: number;
  size: TileSize;
  /** The player's part in the next rotation. */
  side: Side | undefined;
  onPress: (playerId: string) => void;
};

export const PlayerTile = memo(function PlayerTile({
  displayedPlayer,
  playedSec,
  targetSec,
  size,
  side,
  onPress,
  ...player
}: Props): ReactElement {
  const keeperText = useKeeperText();
  const { paddingClass, gapClass, shirtSize, nameVariant, timeSize } = METRICS_BY_SIZE[size];
  const shirtVariant = getShirtVariant(player);
  const marker = getMarker(player.nonRotating, side);
  const position = formatPlayerPosition(player, keeperText);
  const playedTime = formatDuration(playedSec);
  const playedPercent = Math.min(100, (100 * playedSec) / Math.max(1, targetSec));
  const label = `${player.name}, ${position.toLowerCase()}, played ${playedTime}`;

  return (
    <Pressable
      role="button"
      aria-label={side ? `${label}, ${side} next` : label}
      onPress={() => onPress(player.id)}
      className={`grow rounded-tile border border-border bg-card active:opacity-70 ${paddingClass}`}
    >
      <View className={`flex-row items-center ${gapClass}`}>
        <Shirt player={displayedPlayer} variant={shirtVariant} size={shirtSize} />
        <View className="flex-1">
          <AppText variant={nameVariant} numberOfLines={1}>
            {displayedPlayer.name}
          </AppText>
          <Numeral size={timeSize} numberOfLines={1} className="-mt-0.5">
            {playedTime}
          </Numeral>
        </View>
      </View>
      {player.position === 'unavailable' ? (
        <AppText
          variant="badge"
          color={player.outReason === 'injured' ? 'danger' : 'secondary'}
          className="pb-0.5"
        >
          {position}
        </AppText>
      ) : (
        <View className="h-4 flex-row items-center gap-1">
          <View className="h-1 flex-1 overflow-hidden rounded-full bg-muted">
            <View
              className={`h-full rounded-full ${shirtVariant === 'keeper' ? 'bg-accent' : 'bg-brand-fill'}`}
              style={{ width: `${playedPercent}%` }}
            />
          </View>
          <View className="w-3.5">
            {marker && <Icon name={marker.icon} size={14} color={marker.color} />}
          </View>
        </View>
      )}
    </Pressable>
  );
});
