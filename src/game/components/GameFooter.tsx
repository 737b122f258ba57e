import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui';

import { type GameActionId, getGameControls, isActionDue } from '../game-controls';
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
  const hasSquareClockButton = actionIds.includes('pause');
  const canFitIcons = actionIds.length === 2 || hasSquareClockButton;
  const primaryActionId = isActionDue(mainActionId, game, nowMs) ? mainActionId : undefined;

  return (
    <View className="flex-row gap-2">
      {actionIds.map((actionId) => {
        const { icon, ...action } = actions[actionId];
        const width = getButtonWidth(actionId, mainActionId);
        return (
          <Button
            key={actionId}
            {...action}
            icon={width === 'square' || canFitIcons ? icon : undefined}
            size={width === 'square' ? 'square' : 'regular'}
            variant={actionId === primaryActionId ? 'primary' : 'secondary'}
            className={width === 'flexible' ? 'shrink grow' : ''}
          />
        );
      })}
    </View>
  );
}
