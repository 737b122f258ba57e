import { MOVE_LABEL_BY_POSITION } from './labels';
import { getDefaultSlot, POSITIONS, type DraftPlayer, type LineupSlot } from './lineup';

type MoveAction = { name: string; label: string; target: LineupSlot };

/** Returns the moves that a screen reader offers in place of dragging the player from slot. */
export function getMoveActions(
  player: DraftPlayer,
  { position, index }: LineupSlot,
  listLength: number,
): MoveAction[] {
  const otherPositions = POSITIONS.filter((otherPosition) => otherPosition !== position);
  const actions: MoveAction[] = otherPositions.map((otherPosition) => ({
    name: otherPosition,
    label: MOVE_LABEL_BY_POSITION[otherPosition],
    target: getDefaultSlot(player, otherPosition),
  }));
  if (index > 0) {
    actions.push({ name: 'up', label: 'Move up', target: { position, index: index - 1 } });
  }
  if (index < listLength - 1) {
    actions.push({ name: 'down', label: 'Move down', target: { position, index: index + 1 } });
  }
  return actions;
}
