import { parseEntry } from './entry';
import { readFreeRow } from './free-row';
import { isHeading, isProse } from './headings';
import { isUnmappedHeader, parseHeader } from './table';
import type { RosterLine } from './types';

/** "Players" is a section heading as often as a header, and may have names above it. */
function isHeaderLine({ text }: RosterLine): boolean {
  return isUnmappedHeader(text) || (parseHeader(text) !== undefined && !isHeading(text));
}

function isLikelyPlayer(line: RosterLine, isOnlyLine: boolean): boolean {
  const { nameCells, numberCells } = readFreeRow(line.text);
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

/** Returns a first line such as "Harbour Hawks" above "Players" or above a list with markers. */
export function findListTitle(lines: readonly RosterLine[]): RosterLine | undefined {
  const [firstLine, ...laterLines] = lines;
  const isPlainPhrase =
    firstLine && !firstLine.hasListMarker && /^[^\d,]+ [^\d,]+$/.test(firstLine.text.trim());
  if (!isPlainPhrase) return undefined;
  if (parseHeader(laterLines[0]?.text ?? '')) return firstLine;

  const listLines = laterLines.filter(({ text }) => !isProse(text) && !isHeading(text));
  const isMarkedList = listLines.length > 1 && listLines.every((line) => line.hasListMarker);
  return isMarkedList ? firstLine : undefined;
}
