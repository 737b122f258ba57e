import type { IconName } from '@/components/ui';

import { getKeeper, setKeeper, setNonRotating } from './keepers';
import { describeSideEffect, MOVE_LABEL_BY_POSITION } from './labels';
import {
  getSlot,
  moveToPosition,
  POSITIONS,
  type DraftPlayer,
  type Position,
  type StartingLineup,
} from './lineup';

const ICON_BY_POSITION: Record<Position, IconName> = {
  field: 'arrow-up-circle-outline',
  bench: 'arrow-down-circle-outline',
  unavailable: 'person-remove-outline',
};

type PlayerAction = { title: string; subtitle?: string; icon: IconName; result: StartingLineup };

function createMoveAction(
  lineup: StartingLineup,
  player: DraftPlayer,
  position: Position,
): PlayerAction {
  const result = moveToPosition(lineup, player, position);

  return {
    title: MOVE_LABEL_BY_POSITION[position],
    subtitle: describeSideEffect(lineup, result, player),
    icon: ICON_BY_POSITION[position],
    result,
  };
}

function createRoleAction(
  lineup: StartingLineup,
  player: DraftPlayer,
  hasKeeper: boolean,
): PlayerAction | undefined {
  const { position } = getSlot(lineup, player.id);
  const subtitle = 'For this game only';
  if (player.nonRotating) {
    const result = setNonRotating(lineup, player.id, false);
    return { title: 'Rotate with the others', subtitle, icon: 'lock-open-outline', result };
  }
  if (hasKeeper && position !== 'unavailable') {
    const keeper = getKeeper(lineup);
    return {
      title: 'Put in goal',
      subtitle: keeper ? `${keeper.name} rotates for this game` : subtitle,
      icon: 'hand-left-outline',
      result: setKeeper(lineup, player),
    };
  }
  if (position !== 'field') return undefined;
  const result = setNonRotating(lineup, player.id, true);
  return { title: 'Stay on all game', subtitle, icon: 'lock-closed-outline', result };
}

/** Returns the choices of the player's sheet, each with the lineup that it produces. */
export function getPlayerActions(
  lineup: StartingLineup,
  player: DraftPlayer,
  hasKeeper: boolean,
): PlayerAction[] {
  const currentPosition = getSlot(lineup, player.id).position;
  const otherPositions = POSITIONS.filter((position) => position !== currentPosition);
  const moveActions = otherPositions.map((position) => createMoveAction(lineup, player, position));
  const possibleActions = moveActions.filter(({ result }) => result !== lineup);
  const roleAction = createRoleAction(lineup, player, hasKeeper);
  return roleAction ? [...possibleActions, roleAction] : possibleActions;
}
