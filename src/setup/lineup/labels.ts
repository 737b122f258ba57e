import {
  getSlot,
  listAvailablePlayers,
  listPlayers,
  type DraftPlayer,
  type Position,
  type StartingLineup,
} from './lineup';

export const TITLE_BY_POSITION: Record<Position, string> = {
  field: 'Field',
  bench: 'Bench',
  unavailable: 'Unavailable',
};

export const FULL_SHARE_MESSAGE = 'A half in goal is already a full share.';

export const MOVE_LABEL_BY_POSITION: Record<Position, string> = {
  field: 'Move to field',
  bench: 'Move to bench',
  unavailable: 'Not here today',
};

/** Returns, for example, "8 of 9 here". */
export function formatAttendance(lineup: StartingLineup): string {
  const availableCount = listAvailablePlayers(lineup).length;
  return `${availableCount} of ${availableCount + lineup.unavailable.length} here`;
}

/** Names the other player, if any, who changes list because of the move of movedPlayer. */
export function describeSideEffect(
  before: StartingLineup,
  after: StartingLineup,
  movedPlayer: DraftPlayer,
): string | undefined {
  const otherPlayer = listPlayers(after).find(
    ({ id, position }) => id !== movedPlayer.id && position !== getSlot(before, id).position,
  );
  return otherPlayer && `${otherPlayer.name} moves to the ${otherPlayer.position}`;
}

/** Returns, for example, "Kai: Field, 5 of 5. Zoe moves to the bench". */
export function describeMove(
  before: StartingLineup,
  after: StartingLineup,
  movedPlayer: DraftPlayer,
): string {
  const { position, index } = getSlot(after, movedPlayer.id);
  const slotText = `${TITLE_BY_POSITION[position]}, ${index + 1} of ${after[position].length}`;
  const sideEffectText = describeSideEffect(before, after, movedPlayer);
  return [`${movedPlayer.name}: ${slotText}`, sideEffectText].filter(Boolean).join('. ');
}
