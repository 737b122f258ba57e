import {
  type Game,
  type GamePlayer,
  getRotationPairs,
  type Rotation,
  type RotationPair,
} from '@/game-state';
import { getInitial } from '@/lib';

/** A name up to this length fits as typed, and may be one given name, such as "Mary Jane". */
const MAX_UNSHORTENED_LENGTH = 9;

function getFirstName(name: string): string {
  return name.split(/\s/)[0] ?? name;
}

function abbreviateLastName(name: string): string {
  const lastName = name.split(/\s/).slice(1).pop();
  const isAbbreviable = lastName !== undefined && /^\p{L}/u.test(lastName);
  return isAbbreviable ? `${getFirstName(name)} ${getInitial(lastName)}` : name;
}

/** Returns the first of "Charlotte", "Charlotte W" and "Charlotte Wilson" that is unique in players. */
function getShortName({ id, name }: GamePlayer, players: readonly GamePlayer[]): string {
  const startsWithInitial = /^.$|\.$/.test(getFirstName(name));
  if (name.length <= MAX_UNSHORTENED_LENGTH || startsWithInitial) return name;

  for (const shortenName of [getFirstName, abbreviateLastName]) {
    const shortName = shortenName(name);
    const isAmbiguous = players.some(
      (other) =>
        other.id !== id && shortenName(other.name).toLowerCase() === shortName.toLowerCase(),
    );
    if (!isAmbiguous) return shortName;
  }
  return name;
}

export function shortenNames(players: readonly GamePlayer[]): GamePlayer[] {
  return players.map((player) => ({ ...player, name: getShortName(player, players) }));
}

export function getShortNamePairs(game: Game, rotation: Rotation): RotationPair[] {
  return getRotationPairs(game, rotation).map(({ off, on }) => ({
    off: { ...off, name: getShortName(off, game.players) },
    on: { ...on, name: getShortName(on, game.players) },
  }));
}
