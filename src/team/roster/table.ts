import { detectDelimiter, splitCells } from './cells';
import { createPlayerEntry, isNumberCell, parseEntry, removeDecorations } from './entry';
import { createErrorEntry } from './errors';
import { isProse } from './headings';
import type { Entry } from './types';
import {
  LABEL_BY_COLUMN_TYPE,
  PLACEHOLDER_TEXT,
  ROLE_ANNOTATION,
  YES_OR_NO_TEXT,
} from './vocabulary';

export type TableHeader = {
  delimiter: string;
  columnCount: number;
  /** The columns that form the name, with the given name first. */
  nameIndexes: number[];
  numberIndex?: number;
};

const TOTAL_LABEL = /^(?:grand |sub)?totals?\b/i;

/** Turns "Shirt_No. (optional):" into "Shirt No". */
function normalizeLabel(cell: string): string {
  return removeDecorations(cell.replace(/\([^()]*\)|[._-]/g, ' '));
}

/** Returns undefined unless text is a header row with a name column. */
export function parseHeader(text: string): TableHeader | undefined {
  const cells = splitCells(text);
  const labels = cells.map(normalizeLabel);

  function findColumn(type: keyof typeof LABEL_BY_COLUMN_TYPE): number | undefined {
    const index = labels.findIndex((label) => LABEL_BY_COLUMN_TYPE[type].test(label));
    return index === -1 ? undefined : index;
  }

  // "Name" is the given name beside "Surname", and the family name beside "First name".
  const nameIndex = findColumn('name');
  const nameColumns = new Set([
    findColumn('firstName') ?? nameIndex,
    findColumn('lastName') ?? nameIndex,
  ]);
  const nameIndexes = [...nameColumns].filter((index) => index !== undefined);
  if (nameIndexes.length === 0 || cells.some(isNumberCell)) return undefined;

  // Beside a "Shirt" column, a "#" column counts the rows.
  const numberIndex = findColumn('shirtNumber') ?? findColumn('number');
  return { delimiter: detectDelimiter(text), columnCount: cells.length, nameIndexes, numberIndex };
}

/** Whether text is a header without a usable name column, such as "No. Name" or "Who, Shirt". */
export function isUnmappedHeader(text: string): boolean {
  const cells = splitCells(text);
  if (cells.length === 1) {
    const patterns = Object.values(LABEL_BY_COLUMN_TYPE);
    const words = normalizeLabel(text).split(' ');
    return (
      words.length > 1 && words.every((word) => patterns.some((pattern) => pattern.test(word)))
    );
  }

  // The "No" of "Ava, No" is an answer.
  const labels = cells.filter((cell) => !YES_OR_NO_TEXT.test(cell)).map(normalizeLabel);
  const { shirtNumber, number } = LABEL_BY_COLUMN_TYPE;
  const hasNumberLabel = labels.some((label) => shirtNumber.test(label) || number.test(label));
  return hasNumberLabel && !cells.some(isNumberCell) && !parseHeader(text);
}

export function parseTableRow(text: string, header: TableHeader): Entry {
  const delimiter = detectDelimiter(text, header.delimiter);
  const cells = splitCells(text, delimiter).map((cell) =>
    PLACEHOLDER_TEXT.test(cell) ? '' : cell,
  );
  if (cells.slice(header.columnCount).some(Boolean)) return createErrorEntry('extraColumns', text);

  const nameText = header.nameIndexes
    .map((index) => removeDecorations(cells[index] ?? ''))
    .join(' ');
  const name = removeDecorations(nameText.replace(ROLE_ANNOTATION, ' '));
  const isNote = cells.filter(Boolean).length === 1 && isProse(cells.join(' '));
  if (isNote || TOTAL_LABEL.test(name)) return createErrorEntry('notPlayer', text);
  if (name === '') return createErrorEntry('missingName', text);

  const numberCell = header.numberIndex === undefined ? undefined : cells[header.numberIndex];
  return numberCell ? createPlayerEntry(name, numberCell) : parseEntry(name);
}
