import { splitCells } from './cells';
import { parseEntry } from './entry';
import { isUnmappedHeader, parseHeader } from './header';
import { isRecord, readHeaderlessRow } from './headerless-row';
import { isHeading, isProse } from './headings';
import type { RosterLine } from './types';

/** Several words, with no digit and no comma. */
const PLAIN_PHRASE = /^[^\s\d,]+(?: [^\s\d,]+)+$/;

/** "Players" is a section heading as often as a header, and may have names above it. */
function isHeaderLine({ text }: RosterLine): boolean {
  return isUnmappedHeader(text) || (parseHeader(text) !== undefined && !isHeading(text));
}

function isLikelyPlayer(line: RosterLine, isOnlyLine: boolean): boolean {
  const { nameCells, numberCells } = readHeaderlessRow(line.text);
  const entry = parseEntry(nameCells[0] ?? '', numberCells);
  if (entry.type === 'error' || isProse(line.text)) return false;
  if (numberCells.length > 0) return true;

  const { name, number } = entry.player;
  return !isOnlyLine && (number !== undefined || !name.includes(' '));
}

/** Removes the lines above the first header, except those that are more likely to be players. */
export function removeTableTitle(lines: readonly RosterLine[]): RosterLine[] {
  const headerIndex = lines.findIndex(isHeaderLine);
  return lines.filter(
    (line, index) => index >= headerIndex || isLikelyPlayer(line, headerIndex === 1),
  );
}

function isListItem(line: RosterLine): boolean {
  return line.hasListMarker || isRecord(readHeaderlessRow(line.text));
}

/** Returns a first line such as "Harbour Hawks" above "Players", or above bullets or columns. */
export function findListTitle(lines: readonly RosterLine[]): RosterLine | undefined {
  const [firstLine, ...laterLines] = lines;
  if (!firstLine || firstLine.hasListMarker) return undefined;

  // With empty cells after it, the line is a player without a number, unless a blank line follows.
  const precedesBlankLine = laterLines[0]?.lineNumber !== firstLine.lineNumber + 1;
  const cells = splitCells(firstLine.text).filter((cell) => cell !== '' || !precedesBlankLine);
  if (!PLAIN_PHRASE.test(cells.join())) return undefined;
  if (parseHeader(laterLines[0]?.text ?? '')) return firstLine;

  const playerLines = laterLines.filter(({ text }) => !isProse(text) && !isHeading(text));
  return playerLines.length > 1 && playerLines.every(isListItem) ? firstLine : undefined;
}
