import type { GamePlayer } from '@/game-state';

function getFirstWord(name: string): string {
  return name.split(/\s/)[0] ?? name;
}

/** Returns player with only their first name, unless another of players has the same one. */
export function shortenName(player: GamePlayer, players: readonly GamePlayer[]): GamePlayer {
  const firstName = getFirstWord(player.name);
  const isAmbiguous = players.some(
    ({ id, name }) => id !== player.id && getFirstWord(name) === firstName,
  );
  const isInitial = firstName.length === 1 || firstName.endsWith('.');
  return isAmbiguous || isInitial ? player : { ...player, name: firstName };
}
