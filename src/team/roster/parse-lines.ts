import { splitCells } from './cells';
import { createErrorEntry } from './errors';
import { isUnmappedHeader, parseNextHeader, type TableHeader } from './header';
import { readHeaderlessRow, type HeaderlessRow } from './headerless-row';
import { assignHeadings } from './headings';
import { parseHeaderlessRow } from './parse-headerless-row';
import { parseTableRow } from './parse-table-row';
import { findListTitle, removeTableTitle } from './titles';
import type { AmbiguousRowMode, Entry, RosterLine } from './types';
import { KEEPER_LABEL, STAFF_HEADING } from './vocabulary';

type LineEntry = Entry & { lineNumber: number };

/** Marks the only player of line as a keeper if its heading or one of its cells says so. */
function applyKeeperLabel(line: RosterLine, entries: Entry[]): Entry[] {
  const [entry] = entries;
  if (entry?.type !== 'player' || entries.length > 1) return entries;

  const labels = [line.heading ?? '', ...splitCells(line.text)];
  return labels.some((label) => KEEPER_LABEL.test(label))
    ? [{ ...entry, isKeeper: true }]
    : entries;
}

export function parseLines(
  allLines: readonly RosterLine[],
  ambiguousRowMode: AmbiguousRowMode,
): LineEntry[] {
  const bodyLines = removeTableTitle(allLines);
  const titleLineNumber = findListTitle(bodyLines)?.lineNumber;
  const rows = assignHeadings(bodyLines)
    .filter((line) => !isUnmappedHeader(line.text))
    .map((line) => ({ ...line, ...readHeaderlessRow(line.text) }));

  function parseRow(row: RosterLine & HeaderlessRow, header: TableHeader | undefined): Entry[] {
    const { text, lineNumber, heading = '' } = row;
    if (lineNumber === titleLineNumber) return [createErrorEntry('notPlayer', text)];
    if (STAFF_HEADING.test(heading)) return [createErrorEntry('staffSection', text)];

    const isTableRow = header && header.columnCount > 1 && splitCells(text).length > 1;
    if (isTableRow) return [parseTableRow(text, header)];
    return parseHeaderlessRow(row, rows, ambiguousRowMode);
  }

  const lineEntries: LineEntry[] = [];
  let currentHeader: TableHeader | undefined;
  for (const row of rows) {
    const header = parseNextHeader(row.text, currentHeader);
    currentHeader = header ?? currentHeader;
    if (header) continue;

    for (const entry of applyKeeperLabel(row, parseRow(row, currentHeader))) {
      lineEntries.push({ ...entry, lineNumber: row.lineNumber });
    }
  }
  return lineEntries;
}
