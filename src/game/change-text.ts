import {
  formatGameTime,
  type Game,
  type GameChange,
  getGameChange,
  isPlayOver,
} from '@/game-state';
import { formatDuration, formatList } from '@/lib';

/** A longer list would not be read in a toast, and the Field and Bench lists show it anyway. */
const MAX_NAMED_PLAYER_COUNT = 3;

function formatMoves({ onPlayers, offPlayers }: GameChange): string | undefined {
  if (onPlayers.length === 0 || onPlayers.length > MAX_NAMED_PLAYER_COUNT) return undefined;

  const onNames = formatList(onPlayers.map(({ name }) => name));
  const offNames = formatList(offPlayers.map(({ name }) => name));
  return offPlayers.length === 0 ? `${onNames} on.` : `${onNames} on for ${offNames}.`;
}

function formatNextSubs(game: Game, { nextDueSec }: GameChange): string | undefined {
  if (isPlayOver(game)) return undefined;
  if (nextDueSec === undefined) return 'No more subs.';
  return `Next subs at ${formatGameTime(game, nextDueSec)}.`;
}

/** Returns text such as "Kai on for Ava. New target 27:09. Next subs at 13:20." */
export function formatGameChange(before: Game, after: Game): string | undefined {
  const change = getGameChange(before, after);
  const { newKeeper, newTargetSec, isPlayingShort } = change;
  const sentences = [
    newKeeper && `${newKeeper.name} in goal.`,
    formatMoves(change),
    newTargetSec !== undefined && `New target ${formatDuration(newTargetSec)}.`,
    isPlayingShort ? 'You’re playing short.' : formatNextSubs(after, change),
  ];
  return sentences.filter(Boolean).join(' ') || undefined;
}
