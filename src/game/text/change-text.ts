import { disambiguateNames, formatPair } from '@/components/player-names';
import { type Game, type GameChange, getElapsedSec, getGameChange, isPlayOver } from '@/game-state';
import { formatDuration } from '@/lib';

import { formatTimePhrase } from './rotation-text';
import { formatNextStep } from './status-text';

function formatMoves({ onPlayers, offPlayers, newKeeper }: GameChange): string | undefined {
  // A list of names would not be read in a toast, and the Field and Bench lists show it anyway.
  if (onPlayers.length > 1) return `${onPlayers.length} on, ${offPlayers.length} off.`;

  const [on] = onPlayers;
  const [off] = offPlayers;
  if (!on) return undefined;
  if (on.id === newKeeper?.id) return off && `${off.name} comes off.`;
  // With a new keeper, the player who goes on does not take the position of the one who comes off.
  return off && !newKeeper ? `${formatPair({ on, off })}.` : `${on.name} goes on.`;
}

function formatNextSubs(game: Game, { nextDueSec }: GameChange, nowMs: number): string | undefined {
  if (isPlayOver(game)) return undefined;

  const isUpcoming = nextDueSec !== undefined && nextDueSec > getElapsedSec(game, nowMs);
  if (!isUpcoming) return `${formatNextStep(game, nowMs)}.`;
  return `Next subs ${formatTimePhrase(game, nextDueSec)}.`;
}

/** Returns text such as "Kai on for Ava. New target 27:09. Next subs at 13:20." */
export function formatGameChange(before: Game, after: Game, nowMs: number): string | undefined {
  const players = disambiguateNames(after.players);
  const change = getGameChange({ ...before, players }, { ...after, players });
  const { newKeeper, newTargetSec, isPlayingShort } = change;
  const sentences = [
    newKeeper && `${newKeeper.name} in goal.`,
    formatMoves(change),
    newTargetSec !== undefined && `New target ${formatDuration(newTargetSec)}.`,
    isPlayingShort ? 'You’re playing short.' : formatNextSubs(after, change, nowMs),
  ];
  return sentences.filter(Boolean).join(' ') || undefined;
}
