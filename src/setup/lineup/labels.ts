import type { ShirtVariant } from '@/components/ui';

import {
  listAvailablePlayers,
  type DraftPlayer,
  type Position,
  type StartingLineup,
} from './lineup';

export const TITLE_BY_POSITION: Record<Position, string> = {
  field: 'Field',
  bench: 'Bench',
  unavailable: 'Unavailable',
};

export const MOVE_LABEL_BY_POSITION: Record<Position, string> = {
  field: 'Move to field',
  bench: 'Move to bench',
  unavailable: 'Not here today',
};

export function getShirtVariant(player: DraftPlayer, position: Position): ShirtVariant {
  if (position !== 'field') return 'bench';
  return player.nonRotating ? 'keeper' : 'field';
}

/** Returns, for example, "8 of 9 here". */
export function formatAttendance(lineup: StartingLineup): string {
  const availableCount = listAvailablePlayers(lineup).length;
  return `${availableCount} of ${availableCount + lineup.unavailable.length} here`;
}
