import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui';
import { getNextRotation } from '@/game-state';

import { type GameActionId, getGameControls } from '../game-controls';
import { useGameActions } from '../use-game-actions';
import type { GameController } from '../use-game-controller';

type ButtonWidth = 'square' | 'content' | 'flexible';

function getButtonWidth(actionId: GameActionId, mainActionId: GameActionId): ButtonWidth {
  if (actionId === 'undo' || (actionId === 'pause' && mainActionId !== 'pause')) return 'square';
  return actionId === 'fastForward' || actionId === 'rehearse' ? 'content' : 'flexible';
}

type Props = { controller: GameController };

export function GameFooter({ controller }: Props): ReactElement {
  const { game, nowMs } = controller;
  const actions = useGameActions(controller);
  const { actionIds, mainActionId } = getGameControls(game, nowMs);
  const widths = actionIds.map((actionId) => getButtonWidth(actionId, mainActionId));
  const hasRoomForIcons =
    widths.filter((width) => width !== 'square').length < 2 || actionIds.length < 3;

  // While play needs nothing from the coach, no button draws the eye.
  const isEarlyTickOff =
    mainActionId === 'complete' && getNextRotation(game, nowMs)?.phase === 'upcoming';
  const primaryActionId = isEarlyTickOff || mainActionId === 'pause' ? undefined : mainActionId;

  return (
    <View className="flex-row gap-2.5">
      {actionIds.map((actionId, index) => {
        const { icon, ...action } = actions[actionId];
        const width = widths[index];
        return (
          <Button
            key={actionId}
            {...action}
            icon={width === 'square' || hasRoomForIcons ? icon : undefined}
            size={width === 'square' ? 'square' : 'regular'}
            variant={actionId === primaryActionId ? 'primary' : 'secondary'}
            className={width === 'flexible' ? 'shrink grow' : ''}
          />
        );
      })}
    </View>
  );
}
