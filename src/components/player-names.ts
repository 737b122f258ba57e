import { sum } from '@/lib';

type NamedPlayer = { name: string; number?: number };

/** CJK characters and emoji, which start at this code point, are about one em wide. */
const MIN_FULL_WIDTH_CODE_POINT = 0x2e80;
const WIDE_LETTERS = 'mwMW';
const NARROW_CHARACTERS = "fijlrtIJ .'’-";

/** Approximate advance widths in Open Sans Bold. */
const CHARACTER_WIDTH_EM = { narrow: 0.37, average: 0.63, wideLetter: 0.94, fullWidth: 1 };

/** Returns players with the shirt number appended to each name that occurs more than once. */
export function disambiguateNames<Player extends NamedPlayer>(
  players: readonly Player[],
): Player[] {
  return players.map((player) => {
    const isDuplicate = players.some(
      (other) => other !== player && other.name.toLowerCase() === player.name.toLowerCase(),
    );
    if (!isDuplicate || player.number === undefined) return player;
    return { ...player, name: `${player.name} #${player.number}` };
  });
}

export function formatPair({ off, on }: Record<'off' | 'on', NamedPlayer>): string {
  return `${on.name} on for ${off.name}`;
}

function getCharacterWidthEm(character: string): number {
  if (character.charCodeAt(0) >= MIN_FULL_WIDTH_CODE_POINT) return CHARACTER_WIDTH_EM.fullWidth;
  if (WIDE_LETTERS.includes(character)) return CHARACTER_WIDTH_EM.wideLetter;
  if (NARROW_CHARACTERS.includes(character)) return CHARACTER_WIDTH_EM.narrow;
  return CHARACTER_WIDTH_EM.average;
}

function estimateWidthEm(text: string): number {
  return sum([...text].map(getCharacterWidthEm));
}

/** Estimates the width of the longest name in points, to choose a layout before it is measured. */
export function estimateMaxNameWidth(players: readonly NamedPlayer[], fontSize: number): number {
  return fontSize * Math.max(0, ...players.map(({ name }) => estimateWidthEm(name)));
}
