// This module and roster/ use relative imports only, so that they load in plain Node.
import { createErrorEntry } from './roster/errors';
import { isUnmappedHeader, parseNextHeader, type TableHeader } from './roster/header';
import { readHeaderlessRow } from './roster/headerless-row';
import { isHeading } from './roster/headings';
import { readLines, splitLines } from './roster/lines';
import { parseHeaderlessRow } from './roster/parse-headerless-row';
import { parseTableRow } from './roster/parse-table-row';
import { findListTitle, removeTableTitle } from './roster/titles';
import type {
  AmbiguousRowMode,
  Entry,
  ParsedRoster,
  RosterError,
  RosterLine,
} from './roster/types';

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
  ambiguousRowMode: AmbiguousRowMode = 'report',
): ParsedRoster {
  const sizeError = findSizeError(text);
  if (sizeError) return { players: [], errors: [sizeError] };

  const allLines = removeTableTitle(readLines(splitLines(text)));
  const lines = allLines.filter((line) => !isHeading(line.text) && !isUnmappedHeader(line.text));
  const listTitle = findListTitle(allLines);
  const headerlessRows = lines.map((line) => readHeaderlessRow(line.text));

  function parseLine(line: RosterLine, header: TableHeader | undefined): Entry[] {
    if (line === listTitle) return [createErrorEntry('notPlayer', line.text)];
    if (header && header.columnCount > 1) return [parseTableRow(line.text, header)];
    return parseHeaderlessRow(readHeaderlessRow(line.text), headerlessRows, ambiguousRowMode);
  }

  const roster: ParsedRoster = { players: [], errors: [] };
  let currentHeader: TableHeader | undefined;
  for (const line of lines) {
    const header = parseNextHeader(line.text, currentHeader);
    currentHeader = header ?? currentHeader;
    if (header) continue;

    for (const entry of parseLine(line, currentHeader)) {
      if (entry.type === 'player') roster.players.push(entry.player);
      else roster.errors.push({ lineNumber: line.lineNumber, message: entry.message });
    }
  }
  return roster;
}
