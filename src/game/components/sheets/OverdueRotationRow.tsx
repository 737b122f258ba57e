import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText, Button, Icon, Numeral } from '@/components/ui';
import { formatGameTime, type Game, getRotationPairs, type Rotation } from '@/game-state';

import { formatPairs } from '../../rotation-text';
import { DIRECTIONS, STYLE_BY_DIRECTION } from '../direction-styles';

type Props = {
  game: Game;
  rotation: Rotation;
  /** Adds a button that marks rotation as the last one that happened. */
  onSelect?: () => void;
};

export function OverdueRotationRow({ game, rotation, onSelect }: Props): ReactElement {
  const time = formatGameTime(game, rotation.dueSec);
  const pairs = getRotationPairs(game, rotation);
  return (
    <View className="flex-row items-center gap-3 px-3.5 pb-2.5 pt-2">
      <View accessible aria-label={`${time}, ${formatPairs(game, rotation)}`} className="flex-1">
        <Numeral size={22}>{time}</Numeral>
        {DIRECTIONS.map((direction) => {
          const { label, icon, color } = STYLE_BY_DIRECTION[direction];
          return (
            <View key={direction} className="flex-row items-start">
              <View className="min-w-11 flex-row items-center gap-0.5 pr-1">
                <Icon name={icon} size={13} color={color} />
                <AppText variant="captionStrong" color={color}>
                  {label}
                </AppText>
              </View>
              <AppText variant="caption" className="flex-1">
                {pairs.map((pair) => pair[direction].name).join(', ')}
              </AppText>
            </View>
          );
        })}
      </View>
      {onSelect && (
        <Button
          label="Up to here"
          accessibilityLabel={`Up to here, ${time}`}
          variant="secondary"
          size="small"
          onPress={onSelect}
        />
      )}
    </View>
  );
}
