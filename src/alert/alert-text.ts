import { type Game, type GamePlayer, getRotationPairs, type Rotation } from '@/game-state';

export const WARNING_TITLE = 'Prepare subs';
export const DUE_TITLE = 'Subs now';
export const BREAK_END_TITLE = 'Break over';

/** Adds the shirt number if another player has the same name. */
export function formatPlayerName(game: Game, { id, name, number }: GamePlayer): string {
  const isAmbiguous = game.players.some(
    (other) => other.id !== id && other.name.toLowerCase() === name.toLowerCase(),
  );
  return isAmbiguous && number !== undefined ? `${name} (${number})` : name;
}

/** Returns text such as "Kai on for Ava. Isla on for Noah." */
export function formatPairs(game: Game, rotation: Rotation): string {
  const sentences = getRotationPairs(game, rotation).map(
    ({ on, off }) => `${formatPlayerName(game, on)} on for ${formatPlayerName(game, off)}.`,
  );
  return sentences.join(' ');
}
