import { isRecord, type HeaderlessRow } from './headerless-row';

/** "Ava 4, Noah 7" and "Ava, Noah and Mia" are lists whatever the other rows contain. */
function isEvidentList({ nameCells }: HeaderlessRow): boolean {
  return (
    nameCells.every((cell) => /\d/.test(cell)) || /(?:^| )(?:and|&) /i.test(nameCells.at(-1) ?? '')
  );
}

/** "Ava, 4, Noah, 7, Mia, 9". With two names, the numbers may be one player's shirt and age. */
function hasNumberCellPerName({ nameCells, numberCells }: HeaderlessRow): boolean {
  return nameCells.length > 2 && numberCells.length === nameCells.length;
}

function hasOnlyFullNames({ nameCells }: HeaderlessRow): boolean {
  return nameCells.every((cell) => cell.includes(' '));
}

/**
 * Whether the name cells of row may be columns of one player instead of separate players.
 * "Ava, Noah" alone is a list. Among more rows of the same shape it may be "Smith, Ava".
 */
export function isAmbiguousRow(row: HeaderlessRow, allRows: readonly HeaderlessRow[]): boolean {
  const nameCount = row.nameCells.length;
  if (nameCount < 2 || hasNumberCellPerName(row)) return false;

  const recordCount = allRows.filter(isRecord).length;
  if (isRecord(row) || recordCount > allRows.length / 2) return true;
  if (isEvidentList(row)) return false;

  const sameShapeRows = allRows.filter((other) => other.nameCells.length === nameCount);
  if (sameShapeRows.length < 2) return false;

  // A person types a space after a comma, and a spreadsheet does not.
  const isTyped = /[,;] /.test(row.text);
  if (!isTyped) return true;

  const hasLongerList = allRows.some((other) => other.nameCells.length > 2);
  return !hasLongerList && !sameShapeRows.every(hasOnlyFullNames);
}
