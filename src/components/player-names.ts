type NamedPlayer = { name: string; number?: number };

/** CJK characters and emoji, which start at this code point, are about one em wide. */
const MIN_WIDE_CODE_POINT = 0x2e80;
const AVERAGE_CHARACTER_WIDTH_EM = 0.6;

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

function estimateWidthEm(text: string): number {
  let widthEm = 0;
  for (const character of text) {
    widthEm += character.charCodeAt(0) < MIN_WIDE_CODE_POINT ? AVERAGE_CHARACTER_WIDTH_EM : 1;
  }
  return widthEm;
}

/** Estimates the width of the longest name in points, to choose a layout before it is measured. */
export function estimateMaxNameWidth(players: readonly NamedPlayer[], fontSize: number): number {
  return fontSize * Math.max(0, ...players.map(({ name }) => estimateWidthEm(name)));
}
