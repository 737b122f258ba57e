import { isAmbiguousRow } from './ambiguity';
import { parseEntry } from './entry';
import { createErrorEntry } from './errors';
import type { HeaderlessRow } from './headerless-row';
import { isProse } from './headings';
import type { AmbiguousRowMode, Entry } from './types';
import { DATE_TEXT } from './vocabulary';

const CONJUNCTION = /(?:^| )(?:and|\+) |&/i;

/** Number cells pair with the names in order, as in "Ava, 4, Noah, 7". */
function parseSeparatePlayers({ text, nameCells, numberCells }: HeaderlessRow): Entry[] {
  const names = nameCells
    .flatMap((cell) => cell.split(CONJUNCTION))
    .filter((name) => name.trim() !== '');
  if (names.length === 1) return names.map((name) => parseEntry(name, numberCells));

  const canPairNumbers = numberCells.length === 0 || numberCells.length === names.length;
  if (!canPairNumbers) return [createErrorEntry('unpairedNumber', text)];

  return names.map((name, index) => {
    if (isProse(name)) return createErrorEntry('notPlayer', name);
    const hasUnquotedComma = name.includes(',') && !text.includes(`"${name}"`);
    if (hasUnquotedComma) return createErrorEntry('mixedDelimiters', name);
    return parseEntry(name, numberCells.slice(index, index + 1));
  });
}

/** allRows are the rows that share a list with row. Their shapes show whether it is a table. */
export function parseHeaderlessRow(
  row: HeaderlessRow,
  allRows: readonly HeaderlessRow[],
  ambiguousRowMode: AmbiguousRowMode,
): Entry[] {
  const { text, nameCells, numberCells } = row;
  const [firstNameCell] = nameCells;
  if (firstNameCell === undefined) return [createErrorEntry('missingName', text)];
  // The whole row is reported, because the "Jo" of "Thanks, Jo" is no player either.
  if (isProse(firstNameCell) || DATE_TEXT.test(text)) return [createErrorEntry('notPlayer', text)];
  if (!isAmbiguousRow(row, allRows)) return parseSeparatePlayers(row);

  switch (ambiguousRowMode) {
    case 'report':
      return [createErrorEntry('ambiguousRow', text)];
    case 'join':
      return [parseEntry(nameCells.slice(0, 2).join(' '), numberCells)];
    case 'joinReversed':
      return [parseEntry(nameCells.slice(0, 2).reverse().join(' '), numberCells)];
    case 'firstCell':
      return [parseEntry(firstNameCell, numberCells)];
    case 'split':
      return parseSeparatePlayers(row);
  }
}
