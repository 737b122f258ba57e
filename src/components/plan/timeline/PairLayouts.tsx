import type { ReactElement } from 'react';
import { View } from 'react-native';

import { getRotationPairs, type Game, type GamePlayer, type Rotation } from '@/game-state';

import { AppText } from '../../ui';
import { SideLabel, SIDES, STYLE_BY_SIDE } from '../SideLabel';
import { getMaxPairCount } from './use-pair-layout';

type PlayerNameProps = { player: GamePlayer; status: Rotation['status']; canWrap?: boolean };

function PlayerName({ player, status, canWrap = false }: PlayerNameProps): ReactElement {
  return (
    <AppText
      variant={canWrap ? 'captionStrong' : 'label'}
      color={status === 'planned' ? 'primary' : 'secondary'}
      numberOfLines={canWrap ? undefined : 1}
      style={{ textDecorationLine: status === 'skipped' ? 'line-through' : 'none' }}
    >
      {player.name}
    </AppText>
  );
}

type Props = { game: Game; rotation: Rotation };

/** Two lines, with each incoming player below the player they replace. */
export function PairColumns({ game, rotation }: Props): ReactElement {
  const widthPercent = 100 / getMaxPairCount(game);
  return (
    <View className="flex-1 flex-row">
      <View>
        {SIDES.map((side) => (
          <SideLabel key={side} side={side} className="grow" />
        ))}
      </View>
      <View className="flex-1 flex-row">
        {getRotationPairs(game, rotation).map((pair) => (
          <View key={pair.off.id} className="pl-2" style={{ width: `${widthPercent}%` }}>
            <PlayerName player={pair.off} status={rotation.status} />
            <PlayerName player={pair.on} status={rotation.status} />
          </View>
        ))}
      </View>
    </View>
  );
}

/** One line for each pair, with the incoming player beside the player they replace. */
export function PairLines({ game, rotation }: Props): ReactElement {
  const pairs = getRotationPairs(game, rotation);
  return (
    <View className="flex-1 flex-row gap-2 py-1">
      {SIDES.map((side) => (
        <View key={side} className="flex-1 gap-px">
          <SideLabel side={side} className="-ml-0.5" />
          {pairs.map((pair) => (
            <PlayerName key={pair.off.id} player={pair[side]} status={rotation.status} />
          ))}
        </View>
      ))}
    </View>
  );
}

/** Like PairLines at full width, with rules that keep a pair together when its names wrap. */
export function PairTable({ game, rotation }: Props): ReactElement {
  const pairs = getRotationPairs(game, rotation);
  return (
    <View className="gap-px overflow-hidden rounded-tile border border-border bg-border">
      <View className="flex-row gap-px">
        {SIDES.map((side) => (
          <SideLabel
            key={side}
            side={side}
            className={`flex-1 px-2.5 py-1 ${STYLE_BY_SIDE[side].backgroundClass}`}
          />
        ))}
      </View>
      {pairs.map((pair) => (
        <View key={pair.off.id} className="flex-row gap-px">
          {SIDES.map((side) => (
            <View key={side} className="flex-1 justify-center bg-card px-2.5 py-1.5">
              <PlayerName player={pair[side]} status={rotation.status} canWrap />
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}
