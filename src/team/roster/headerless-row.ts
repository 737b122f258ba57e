import { splitCells } from './cells';
import { hasLetter, isNumberCell, removeContactDetails, removeDecorations } from './entry';
import { removeListMarker } from './list-markers';
import {
  NAME_OR_LABEL_TEXT,
  NON_PLAYER_TEXT,
  PLACEHOLDER_TEXT,
  ROLE_TEXT,
  TITLE_TEXT,
  WEEKDAY_TEXT,
  YES_OR_NO_TEXT,
} from './vocabulary';

const DATE = /^\d{1,4}[/.-]\d{1,2}[/.-]\d{1,4}$/;
const INTRODUCTION = /^([^\t,;.:]*): (?=.*[^\d #])/;

/** A row without a header, reduced to the cells that may be names or shirt numbers. */
export type HeaderlessRow = {
  text: string;
  nameCells: string[];
  numberCells: string[];
  /** Whether the row also has a cell such as a position or a phone number. */
  hasDetailCells: boolean;
};

function isDetailCell(cell: string): boolean {
  const isContactDetail = removeContactDetails(cell) === '';
  return isContactDetail || [ROLE_TEXT, YES_OR_NO_TEXT, DATE].some((pattern) => pattern.test(cell));
}

function isTextCell(cell: string): boolean {
  return hasLetter(cell) && !isNumberCell(cell);
}

/** "Wing" is a position beside one name. It is a name on its own, and among several others. */
function removeDetailCells(cells: string[]): string[] {
  const nonDetailCells = cells.filter((cell) => !isDetailCell(cell));
  const nameCount = nonDetailCells.filter(isTextCell).length;
  if (nameCount === 0) return cells;
  if (nameCount === 1) return nonDetailCells;
  return cells.filter((cell) => !isDetailCell(cell) || NAME_OR_LABEL_TEXT.test(cell));
}

/** Turns "Team for Saturday: Ava, Noah" into "Ava, Noah". */
function removeIntroduction(text: string): string {
  const label = INTRODUCTION.exec(text)?.[1] ?? '';
  const isTitle = TITLE_TEXT.test(label) || WEEKDAY_TEXT.test(label);
  const introducesPlayers = isTitle && !NON_PLAYER_TEXT.test(label);
  return introducesPlayers ? text.replace(INTRODUCTION, '') : text;
}

export function readHeaderlessRow(text: string): HeaderlessRow {
  const allCells = splitCells(removeIntroduction(text.trim()));
  const cells = allCells.filter((cell) => !PLACEHOLDER_TEXT.test(removeDecorations(cell)));
  const playerCells = removeDetailCells(cells);
  return {
    text,
    nameCells: playerCells.filter(isTextCell).map(removeListMarker),
    numberCells: playerCells.filter((cell) => !isTextCell(cell)),
    hasDetailCells: playerCells.length < cells.length,
  };
}

/** Whether row has a column besides its names, as a spreadsheet's row for one player does. */
export function isRecord(row: HeaderlessRow): boolean {
  return row.numberCells.length > 0 || row.hasDetailCells;
}
