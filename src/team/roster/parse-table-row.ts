import { detectDelimiter, splitCells } from './cells';
import {
  createPlayerEntry,
  parseEntry,
  removeContactDetails,
  removeDecorations,
  splitRoleAnnotation,
} from './entry';
import { createErrorEntry } from './errors';
import type { TableHeader } from './header';
import { isProse } from './headings';
import type { Entry } from './types';
import { PLACEHOLDER_TEXT } from './vocabulary';

const TOTAL_LABEL = /^(?:grand |sub)?totals?\b/i;

export function parseTableRow(text: string, header: TableHeader): Entry {
  const delimiter = detectDelimiter(text, header.delimiter);
  const cells = splitCells(text, delimiter).map((cell) =>
    PLACEHOLDER_TEXT.test(cell) ? '' : cell,
  );
  if (cells.slice(header.columnCount).some(Boolean)) return createErrorEntry('extraColumns', text);

  const nameText = header.nameIndexes
    .map((index) => removeDecorations(cells[index] ?? ''))
    .join(' ');
  const { name, isKeeper } = splitRoleAnnotation(nameText);
  const isNote = cells.filter(Boolean).length === 1 && isProse(cells.join(' '));
  if (isNote || TOTAL_LABEL.test(name)) return createErrorEntry('notPlayer', text);
  if (name === '') return createErrorEntry('missingName', text);

  const numberCell = header.numberIndex === undefined ? undefined : cells[header.numberIndex];
  // A "Number" column may hold phone numbers.
  const numberText = removeContactDetails(numberCell ?? '');
  return numberText ? createPlayerEntry(name, numberText, isKeeper) : parseEntry(nameText);
}
