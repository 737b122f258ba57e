import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { AppText } from '../display/AppText';
import { Icon } from '../display/Icon';
import { Shirt, type ShirtVariant } from '../display/Shirt';

export type PlayerOption = {
  player: { id: string; name: string; number?: number };
  detail?: string;
  shirtVariant?: ShirtVariant;
};

type Props = {
  options: readonly PlayerOption[];
  selectedId?: string;
  onSelect: (playerId: string) => void;
};

/** A two-column grid for choosing one player. */
export function PlayerPicker({ options, selectedId, onSelect }: Props): ReactElement {
  return (
    <View className="-m-1 flex-row flex-wrap">
      {options.map(({ player, detail, shirtVariant }) => {
        const isSelected = player.id === selectedId;
        const stateClass = isSelected ? 'border-accent bg-warning-tint' : 'border-border bg-card';
        return (
          <View key={player.id} className="w-1/2 p-1">
            <Pressable
              role="button"
              aria-label={detail ? `${player.name}, ${detail}` : player.name}
              aria-selected={isSelected}
              onPress={() => onSelect(player.id)}
              className={`min-h-14 grow flex-row items-center gap-2 rounded-tile border-[1.5px] px-2.5 py-1.5 active:opacity-70 ${stateClass}`}
            >
              <Shirt player={player} variant={shirtVariant} />
              <View className="flex-1">
                <View className="flex-row items-center">
                  <AppText variant="label" numberOfLines={1} className="flex-1">
                    {player.name}
                  </AppText>
                  {isSelected && <Icon name="checkmark-circle" size={16} color="warning" />}
                </View>
                {detail !== undefined && (
                  <AppText variant="caption" color="secondary">
                    {detail}
                  </AppText>
                )}
              </View>
            </Pressable>
          </View>
        );
      })}
    </View>
  );
}
