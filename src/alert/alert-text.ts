import { disambiguateNames, formatPair } from '@/components/player-names';
import { type Game, getPlayer, getRotationPairs, type Rotation } from '@/game-state';

export const WARNING_TITLE = 'Prepare subs';
export const DUE_TITLE = 'Subs now';
export const BREAK_END_TITLE = 'Break over';

/** Returns the player's name, with the shirt number if a teammate has the same name. */
export function formatPlayerName(game: Game, playerId: string): string {
  return getPlayer({ players: disambiguateNames(game.players) }, playerId).name;
}

/** Returns text such as "Kai on for Ava. Isla on for Noah." */
export function formatPairs(game: Game, rotation: Rotation): string {
  const pairs = getRotationPairs({ ...game, players: disambiguateNames(game.players) }, rotation);
  return pairs.map((pair) => `${formatPair(pair)}.`).join(' ');
}
