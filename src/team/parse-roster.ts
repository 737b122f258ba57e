// This module and roster/ use relative imports only, so that they load in plain Node.
import { readLines, splitLines } from './roster/lines';
import { parseLines } from './roster/parse-lines';
import type { AmbiguousRowMode, ParsedRoster, RosterError } from './roster/types';

type RosterOptions = {
  ambiguousRowMode?: AmbiguousRowMode;
  /** Sets nonRotating on the first player whom the text calls a keeper. */
  markKeeper?: boolean;
};

const MAX_LINE_COUNT = 200;
const MAX_TEXT_LENGTH = 20_000;

function findSizeError(text: string): RosterError | undefined {
  if (text.length > MAX_TEXT_LENGTH) {
    return {
      lineNumber: splitLines(text.slice(0, MAX_TEXT_LENGTH + 1)).length,
      message: `The list is over ${MAX_TEXT_LENGTH.toLocaleString('en')} characters. Paste only the players.`,
    };
  }
  if (splitLines(text).length > MAX_LINE_COUNT) {
    return {
      lineNumber: MAX_LINE_COUNT + 1,
      message: `The list is over ${MAX_LINE_COUNT} lines. Paste only the players.`,
    };
  }
  return undefined;
}

/**
 * Reads players from text that was copied from a chat, an email or a spreadsheet. Every line gives
 * players or errors, except a blank line, a header row, the title above it and a section heading.
 */
export function parseRoster(
  text: string,
  { ambiguousRowMode = 'report', markKeeper = false }: RosterOptions = {},
): ParsedRoster {
  const sizeError = findSizeError(text);
  if (sizeError) return { players: [], errors: [sizeError] };

  const entries = parseLines(readLines(splitLines(text)), ambiguousRowMode);
  const keeperEntry = entries.find((entry) => entry.type === 'player' && entry.isKeeper);

  const roster: ParsedRoster = { players: [], errors: [] };
  for (const entry of entries) {
    if (entry.type === 'error') {
      roster.errors.push({ lineNumber: entry.lineNumber, message: entry.message });
    } else if (markKeeper && entry === keeperEntry) {
      roster.players.push({ ...entry.player, nonRotating: true });
    } else {
      roster.players.push(entry.player);
    }
  }
  return roster;
}
