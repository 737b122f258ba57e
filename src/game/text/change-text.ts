import { disambiguateNames } from '@/components/player-names';
import {
  formatGameTime,
  type Game,
  type GameChange,
  getGameChange,
  isPlayOver,
} from '@/game-state';
import { formatDuration } from '@/lib';

function formatMoves({ onPlayers, offPlayers }: GameChange): string | undefined {
  // A list of names would not be read in a toast, and the Field and Bench lists show it anyway.
  if (onPlayers.length > 1) return `${onPlayers.length} on, ${offPlayers.length} off.`;

  const [onPlayer] = onPlayers;
  const [offPlayer] = offPlayers;
  if (!onPlayer) return undefined;
  return offPlayer ? `${onPlayer.name} on for ${offPlayer.name}.` : `${onPlayer.name} goes on.`;
}

function formatNextSubs(game: Game, { nextDueSec }: GameChange): string | undefined {
  if (isPlayOver(game)) return undefined;
  if (nextDueSec === undefined) return 'No more subs.';
  return `Next subs at ${formatGameTime(game, nextDueSec)}.`;
}

/** Returns text such as "Kai on for Ava. New target 27:09. Next subs at 13:20." */
export function formatGameChange(before: Game, after: Game): string | undefined {
  const players = disambiguateNames(after.players);
  const change = getGameChange({ ...before, players }, { ...after, players });
  const { newKeeper, newTargetSec, isPlayingShort } = change;
  const sentences = [
    newKeeper && `${newKeeper.name} in goal.`,
    formatMoves(change),
    newTargetSec !== undefined && `New target ${formatDuration(newTargetSec)}.`,
    isPlayingShort ? 'You’re playing short.' : formatNextSubs(after, change),
  ];
  return sentences.filter(Boolean).join(' ') || undefined;
}
