/** Code points of zero on localized keypads: ASCII, Arabic, Persian, Devanagari, full-width. */
const ZERO_CODE_POINTS = [0x30, 0x660, 0x6f0, 0x966, 0xff10];

function parseDigit(character: string): number | undefined {
  const offsets = ZERO_CODE_POINTS.map((zeroCodePoint) => character.charCodeAt(0) - zeroCodePoint);
  return offsets.find((offset) => offset >= 0 && offset <= 9);
}

/** Parses a non-negative integer. Returns undefined unless the trimmed text is only digits. */
export function parseInteger(text: string): number | undefined {
  let value: number | undefined;
  for (const character of text.trim()) {
    const digit = parseDigit(character);
    if (digit === undefined) return undefined;
    value = (value ?? 0) * 10 + digit;
  }
  return value;
}
