import type { ReactElement } from 'react';
import { View } from 'react-native';

import { getLineup, getPlanOutline, type Game } from '@/game-state';

import { getShirtVariant } from '../shirt-variant';
import { AppText, Card, Shirt } from '../ui';

function getExplanation(game: Game): string {
  if (getPlanOutline(game).benchCount === 0) {
    return 'With nobody to bring on, Evenbench just runs the clock. If someone turns up during the game, it plans the subs from there.';
  }
  if (game.state !== 'ready') return 'No more subs fit into this game’s plan.';
  return 'No subs fit into this setup, so the bench doesn’t get on. Go back to Game setup and change the breaks or the rotations.';
}

type Props = { game: Game };

export function NoRotationsCard({ game }: Props): ReactElement {
  return (
    <Card className="mt-3 items-center gap-1 p-5">
      <View className="flex-row flex-wrap justify-center gap-1.5 pb-2">
        {getLineup(game).field.map((player) => (
          <Shirt key={player.id} player={player} variant={getShirtVariant(player)} size={40} />
        ))}
      </View>
      <AppText role="heading" variant="heading">
        Nobody comes off
      </AppText>
      <AppText variant="caption" color="secondary" className="text-center">
        {getExplanation(game)}
      </AppText>
    </Card>
  );
}
