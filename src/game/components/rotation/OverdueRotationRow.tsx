import type { ReactElement } from 'react';
import { View } from 'react-native';

import { formatPairs } from '@/alert';
import { SideLabel, SIDES } from '@/components/plan';
import { disambiguateNames } from '@/components/player-names';
import { AppText, Button, Numeral } from '@/components/ui';
import { formatGameTime, type Game, getRotationPairs, type Rotation } from '@/game-state';

type Props = {
  game: Game;
  rotation: Rotation;
  /** Adds a button that marks rotation as the last one that happened. */
  onSelect?: () => void;
};

export function OverdueRotationRow({ game, rotation, onSelect }: Props): ReactElement {
  const time = formatGameTime(game, rotation.dueSec);
  const pairs = getRotationPairs({ ...game, players: disambiguateNames(game.players) }, rotation);
  return (
    <View className="flex-row items-center gap-3 px-3.5 pb-2.5 pt-2">
      <View accessible aria-label={`${time}, ${formatPairs(game, rotation)}`} className="flex-1">
        <Numeral size={22}>{time}</Numeral>
        {SIDES.map((side) => (
          <View key={side} className="flex-row items-start">
            <SideLabel side={side} className="min-w-11 pr-1" />
            <AppText variant="caption" className="flex-1">
              {pairs.map((pair) => pair[side].name).join(', ')}
            </AppText>
          </View>
        ))}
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
