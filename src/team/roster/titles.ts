import { parseEntry } from './entry';
import { isRecord, readFreeRow } from './free-row';
import { isHeading, isProse } from './headings';
import { isUnmappedHeader, parseHeader } from './table';
import type { RosterLine } from './types';

/** Several words, with no digit and no delimiter. */
const PLAIN_PHRASE = /^ ?[^\s\d,;]+(?: [^\s\d,;]+)+ ?$/;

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

function isListItem(line: RosterLine): boolean {
  return line.hasListMarker || isRecord(readFreeRow(line.text));
}

/** Returns a first line such as "Harbour Hawks" above "Players", or above bullets or columns. */
export function findListTitle(lines: readonly RosterLine[]): RosterLine | undefined {
  const [firstLine, ...laterLines] = lines;
  if (!firstLine || firstLine.hasListMarker) return undefined;
  if (!PLAIN_PHRASE.test(firstLine.text)) return undefined;
  if (parseHeader(laterLines[0]?.text ?? '')) return firstLine;

  const playerLines = laterLines.filter(({ text }) => !isProse(text) && !isHeading(text));
  return playerLines.length > 1 && playerLines.every(isListItem) ? firstLine : undefined;
}
