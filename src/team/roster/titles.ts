import { splitCells } from './cells';
import { parseEntry } from './entry';
import { isUnmappedHeader, parseHeader } from './header';
import { isRecord, readHeaderlessRow } from './headerless-row';
import { hasTrailingColon, isHeading, isProse } from './headings';
import type { RosterLine } from './types';
import { TEAM_NAME_TEXT } from './vocabulary';

/** More lines than this that read as names are a list of players, even above a header. */
const MAX_TITLE_NAME_COUNT = 2;

/** A shirt number, a second cell, or a role as in "Ava (GK)" and "Keeper: Ava". */
const PLAYER_DETAIL = /[\d,(]|: \w/;
const FIRST_ITEM_MARKER = /^1[.)]/;
const SEVERAL_WORDS = /\p{L} \p{L}{2}/u;

/** "Players" is a section heading as often as a header, and may have names above it. */
function isHeaderLine({ text }: RosterLine): boolean {
  return isUnmappedHeader(text) || (parseHeader(text) !== undefined && !isHeading(text));
}

function canBePlayer({ text }: RosterLine): boolean {
  const { nameCells, numberCells } = readHeaderlessRow(text);
  return parseEntry(nameCells[0] ?? '', numberCells).type === 'player' && !isProse(text);
}

/** Removes the lines above the first header, except those that are more likely to be players. */
export function removeTableTitle(lines: readonly RosterLine[]): readonly RosterLine[] {
  const headerIndex = lines.findIndex(isHeaderLine);
  if (headerIndex < 1) return lines;

  const nameLines = lines.slice(0, headerIndex).filter(canBePlayer);
  if (nameLines.length > MAX_TITLE_NAME_COUNT) return lines;

  const playerLines = nameLines.filter(({ text }) => {
    const { nameCells, numberCells } = readHeaderlessRow(text);
    if (numberCells.length > 0 || nameCells.length > MAX_TITLE_NAME_COUNT) return true;
    if (nameLines.length === 1 || TEAM_NAME_TEXT.test(text)) return false;
    return /\d/.test(text) || !SEVERAL_WORDS.test(text);
  });
  return [...playerLines, ...lines.slice(headerIndex)];
}

/** Whether the lines of players share a format that firstText lacks. */
function differsFromList(firstText: string, playerLines: readonly RosterLine[]): boolean {
  const [firstPlayerLine, ...laterPlayerLines] = playerLines;
  if (!firstPlayerLine || laterPlayerLines.length === 0) return false;
  if (FIRST_ITEM_MARKER.test(firstPlayerLine.listMarker)) return true;
  if (!SEVERAL_WORDS.test(firstText)) return false;
  if (playerLines.every((line) => line.listMarker !== '')) return true;

  const isSeparateBlock =
    firstPlayerLine.followsBlankLine && !laterPlayerLines.some((line) => line.followsBlankLine);
  const hasOnlyFirstNames = !playerLines.some(({ text }) => SEVERAL_WORDS.test(text));
  const hasDetailsOnEveryLine = playerLines.every(
    ({ text }) => /\d/.test(text) || isRecord(readHeaderlessRow(text)),
  );
  // A player's line can differ from the others in any one of these ways.
  return [isSeparateBlock, hasOnlyFirstNames, hasDetailsOnEveryLine].filter(Boolean).length > 1;
}

/** Returns the first line of a list without a header if it is a title, such as "Harbour Hawks". */
export function findListTitle(lines: readonly RosterLine[]): RosterLine | undefined {
  const [firstLine, ...laterLines] = lines;
  const [secondLine] = laterLines;
  if (!firstLine || !secondLine || firstLine.listMarker !== '') return undefined;

  // With empty cells after it, the line is a player without a number, unless a blank line follows.
  const cells = splitCells(firstLine.text);
  const text = (secondLine.followsBlankLine ? cells.filter(Boolean) : cells).join();
  if (PLAYER_DETAIL.test(text)) return undefined;

  const playerLines = laterLines.filter((line) => !isProse(line.text) && !isHeading(line.text));
  const isTitle =
    TEAM_NAME_TEXT.test(text) ||
    hasTrailingColon(text) ||
    (SEVERAL_WORDS.test(text) && parseHeader(secondLine.text) !== undefined) ||
    differsFromList(text, playerLines);
  return isTitle ? firstLine : undefined;
}
