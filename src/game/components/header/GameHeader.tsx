import { memo, type ReactElement } from 'react';

import { IconButton, ScreenHeader } from '@/components/ui';

import { GameClock } from './GameClock';
import { GameProgress } from './GameProgress';
import type { GameController } from '../../use-game-controller';
import { GameStatus } from '../GameStatus';

type Props = Pick<GameController, 'game' | 'nowMs' | 'openSheet'>;

export const GameHeader = memo(function GameHeader({
  game,
  nowMs,
  openSheet,
}: Props): ReactElement {
  return (
    <>
      <ScreenHeader
        title={game.teamName}
        subtitle={<GameStatus game={game} nowMs={nowMs} />}
        trailing={
          <IconButton
            icon="ellipsis-horizontal"
            label="Game menu"
            onPress={() => openSheet({ type: 'menu' })}
          />
        }
      />
      <GameClock game={game} nowMs={nowMs} />
      <GameProgress game={game} nowMs={nowMs} />
    </>
  );
});
