import { detectDelimiter, splitCells } from './cells';
import { isNumberCell, removeDecorations } from './entry';
import { LABEL_BY_COLUMN_TYPE, NAME_OR_LABEL_TEXT, ROLE_TEXT, YES_OR_NO_TEXT } from './vocabulary';

export type TableHeader = {
  delimiter: string;
  columnCount: number;
  /** The columns that form the name, with the given name first. */
  nameIndexes: number[];
  numberIndex?: number;
};

/** Turns "Shirt_No. (optional):" into "Shirt No". */
function normalizeLabel(cell: string): string {
  return removeDecorations(cell.replace(/\([^()]*\)|[._-]/g, ' '));
}

function isLabel(cell: string): boolean {
  const label = normalizeLabel(cell);
  return Object.values(LABEL_BY_COLUMN_TYPE).some((pattern) => pattern.test(label));
}

/** "Given" may be a name, and the "Player" of "Ava, Player" a role. */
function canBeValue(labels: readonly string[], index: number): boolean {
  const label = labels[index] ?? '';
  const isFirstLabel = index === labels.findIndex(Boolean);
  return NAME_OR_LABEL_TEXT.test(label) || (!isFirstLabel && ROLE_TEXT.test(label));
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
  const hasOtherLabel = numberIndex !== undefined || findColumn('other') !== undefined;
  const isPlayerRow = !hasOtherLabel && nameIndexes.every((index) => canBeValue(labels, index));
  if (isPlayerRow) return undefined;

  return { delimiter: detectDelimiter(text), columnCount: cells.length, nameIndexes, numberIndex };
}

/** Inside a table, a row is a header only if the current name column holds a label. */
export function parseNextHeader(
  text: string,
  currentHeader: TableHeader | undefined,
): TableHeader | undefined {
  const header = parseHeader(text);
  if (!header || !currentHeader) return header;

  const cells = splitCells(text);
  const hasLabelInNameColumn = currentHeader.nameIndexes.some((index) =>
    isLabel(cells[index] ?? ''),
  );
  return hasLabelInNameColumn ? header : undefined;
}

/** Whether text is a header without a usable name column, such as "No. Name" or "Who, Shirt". */
export function isUnmappedHeader(text: string): boolean {
  const cells = splitCells(text);
  if (cells.length === 1) {
    const words = normalizeLabel(text).split(' ');
    return words.length > 1 && words.every(isLabel);
  }

  // The "No" of "Ava, No" is an answer.
  const labels = cells.filter((cell) => !YES_OR_NO_TEXT.test(cell)).map(normalizeLabel);
  const { shirtNumber, number } = LABEL_BY_COLUMN_TYPE;
  const hasNumberLabel = labels.some((label) => shirtNumber.test(label) || number.test(label));
  return hasNumberLabel && !cells.some(isNumberCell) && !parseHeader(text);
}
