import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import type { GamePlayer, RotationPair } from '@/game-state';

import { formatPair } from '../../player-names';
import { AppText, Button, Icon, IconButton } from '../../ui';
import { SideLabel, SIDES, STYLE_BY_SIDE, type Side } from '../SideLabel';
import { findUnusedPair, type Candidates, type PairSlot } from './rotation-draft';

const MAX_LARGE_NAME_LENGTH = 12;

type SlotButtonProps = { player: GamePlayer; side: Side; onPress: () => void };

function SlotButton({ player, side, onPress }: SlotButtonProps): ReactElement {
  const { color, backgroundClass } = STYLE_BY_SIDE[side];
  return (
    <Pressable
      role="button"
      aria-label={`${player.name} ${side}, change player`}
      onPress={onPress}
      className={`min-h-11 flex-1 flex-row items-center rounded-control py-1 pl-3 pr-2 active:opacity-70 ${backgroundClass}`}
    >
      <AppText
        variant={player.name.length > MAX_LARGE_NAME_LENGTH ? 'captionStrong' : 'label'}
        numberOfLines={3}
        className="flex-1"
      >
        {player.name}
      </AppText>
      <Icon name="chevron-down" size={16} color={color} />
    </Pressable>
  );
}

type Props = {
  pairs: readonly RotationPair[];
  candidates: Candidates;
  onChange: (pairs: readonly RotationPair[]) => void;
  onSlotPress: (slot: PairSlot) => void;
};

export function PairFields({ pairs, candidates, onChange, onSlotPress }: Props): ReactElement {
  const unusedPair = findUnusedPair(pairs, candidates);
  return (
    <View className="gap-1.5">
      <View aria-hidden className="flex-row gap-1.5 pr-[50px]">
        {SIDES.map((side) => (
          <SideLabel key={side} side={side} className="flex-1 px-2" />
        ))}
      </View>
      {pairs.map((pair, pairIndex) => (
        <View key={pair.off.id} className="flex-row gap-1.5">
          {SIDES.map((side) => (
            <SlotButton
              key={side}
              player={pair[side]}
              side={side}
              onPress={() => onSlotPress({ pairIndex, side })}
            />
          ))}
          <View className="justify-center">
            <IconButton
              icon="trash-outline"
              label={`Remove ${formatPair(pair)}`}
              onPress={() => onChange(pairs.filter((other) => other !== pair))}
            />
          </View>
        </View>
      ))}
      {unusedPair && (
        <Button
          label="Add a sub"
          icon="add"
          variant="secondary"
          size="small"
          onPress={() => onChange([...pairs, unusedPair])}
        />
      )}
    </View>
  );
}
