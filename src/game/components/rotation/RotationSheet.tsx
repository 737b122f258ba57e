import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { type Side, SIDES } from '@/components/plan';
import { AppText, Button, Icon, Sheet, Shirt } from '@/components/ui';
import { type GamePlayer, getNextRotation, getRotationPairs } from '@/game-state';

import { RotationSide } from './RotationSide';
import { skipNextRotation } from '../../game-commands';
import { getReplacementCandidates } from '../../replacement-candidates';
import type { GameController } from '../../use-game-controller';

type PlayerButtonProps = {
  player: GamePlayer;
  side: Side;
  disabled: boolean;
  onPress: () => void;
};

function PlayerButton({ player, side, disabled, onPress }: PlayerButtonProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={`Change ${player.name}, ${side === 'off' ? 'coming off' : 'going on'}`}
      disabled={disabled}
      onPress={onPress}
      className="-mx-1 mt-1.5 min-h-12 flex-row items-center gap-1.5 rounded-[10px] bg-card px-2 active:opacity-70"
    >
      <Shirt player={player} variant={side === 'off' ? 'field' : 'bench'} size={28} />
      <AppText variant="label" numberOfLines={1} className="flex-1">
        {player.name}
      </AppText>
      {!disabled && <Icon name="chevron-forward" size={16} color="secondary" />}
    </Pressable>
  );
}

type Props = { controller: GameController };

export function RotationSheet({ controller }: Props): ReactElement | null {
  const { game, nowMs, openSheet, closeSheet } = controller;
  const next = getNextRotation(game, nowMs);
  if (!next) return null;

  const { rotation } = next;
  const pairs = getRotationPairs(game, rotation);
  return (
    <Sheet
      title="Change the next subs"
      subtitle="Tap a player to choose someone else."
      onClose={closeSheet}
      footer={
        game.state !== 'ready' && (
          <Button
            label="Skip this rotation"
            icon="play-skip-forward"
            variant="secondary"
            onPress={() => skipNextRotation(controller, next)}
          />
        )
      }
    >
      <View className="flex-row gap-2">
        {SIDES.map((side) => (
          <RotationSide key={side} side={side}>
            {pairs.map(({ [side]: player }) => (
              <PlayerButton
                key={player.id}
                player={player}
                side={side}
                disabled={getReplacementCandidates(game, rotation, player.id).length === 0}
                onPress={() =>
                  openSheet({ type: 'replacement', rotationId: rotation.id, playerId: player.id })
                }
              />
            ))}
          </RotationSide>
        ))}
      </View>
    </Sheet>
  );
}
