import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Rotation, RotationPair } from '@/game-state';

import { AppText } from '../ui';
import { SideLabel, SIDES, STYLE_BY_SIDE } from './SideLabel';

type Props = { pairs: readonly RotationPair[]; status: Rotation['status'] };

function getNameStyle(status: Rotation['status']): {
  color: 'primary' | 'secondary';
  className: string;
} {
  return {
    color: status === 'planned' ? 'primary' : 'secondary',
    className: status === 'skipped' ? 'line-through' : 'no-underline',
  };
}

/** Two lines, with each incoming player below the player they replace. */
export function PairColumns({ pairs, status }: Props): ReactElement {
  return (
    <View className="flex-1 flex-row gap-2">
      <View>
        {SIDES.map((side) => (
          <SideLabel key={side} side={side} className="grow" />
        ))}
      </View>
      {pairs.map((pair) => (
        <View key={pair.off.id} className="flex-1">
          {SIDES.map((side) => (
            <AppText key={side} variant="label" numberOfLines={1} {...getNameStyle(status)}>
              {pair[side].name}
            </AppText>
          ))}
        </View>
      ))}
    </View>
  );
}

/** One line for each pair, with the incoming player beside the player they replace. */
export function PairLines({ pairs, status }: Props): ReactElement {
  return (
    <View className="flex-1 flex-row gap-2 py-1">
      {SIDES.map((side) => (
        <View key={side} className="flex-1 gap-px">
          <SideLabel side={side} className="-ml-0.5" />
          {pairs.map((pair) => (
            <AppText key={pair.off.id} variant="label" numberOfLines={1} {...getNameStyle(status)}>
              {pair[side].name}
            </AppText>
          ))}
        </View>
      ))}
    </View>
  );
}

/** Like PairLines at full width, with rules that keep a pair together when its names wrap. */
export function PairTable({ pairs, status }: Props): ReactElement {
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
              <AppText variant="captionStrong" numberOfLines={3} {...getNameStyle(status)}>
                {pair[side].name}
              </AppText>
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}
