import { splitCells } from './cells';
import { removeContactDetails, removeDecorations } from './entry';
import type { RosterLine } from './types';
import {
  MESSAGE_TEXT,
  NAME_OR_PROSE_TEXT,
  NON_PLAYER_TEXT,
  SECTION_HEADING,
  TITLE_TEXT,
} from './vocabulary';

const TRAILING_COLON = /:[^\p{L}\d:]*$/u;

/** A capitalized word and a later one in lower case, as in "Hawks v Tigers". */
const SENTENCE_CASE = /^[A-Z].* [a-z]/;

export function hasTrailingColon(text: string): boolean {
  return TRAILING_COLON.test(text);
}

function readLabel(text: string): string {
  return removeDecorations(splitCells(text).join(' '));
}

/** Whether text certainly names no player, such as "Subs" or "Team for Saturday:". */
export function isHeading(text: string): boolean {
  const label = readLabel(text);
  if (!hasTrailingColon(text)) return SECTION_HEADING.test(label);
  return SECTION_HEADING.test(`${label}:`) || isProse(label);
}

/** Whether text has a word of a title or a message. A name can have one too, so it is reported. */
export function isProse(text: string): boolean {
  const words = removeDecorations(removeContactDetails(text));
  if (NAME_OR_PROSE_TEXT.test(words) && SENTENCE_CASE.test(words)) return true;
  return [TITLE_TEXT, MESSAGE_TEXT, NON_PLAYER_TEXT].some((pattern) => pattern.test(words));
}

/** Removes each heading line and sets it on the lines of its section, which a blank line ends. */
export function assignHeadings(lines: readonly RosterLine[]): RosterLine[] {
  const sectionLines: RosterLine[] = [];
  let pendingHeading: string | undefined;
  for (const line of lines) {
    if (isHeading(line.text)) {
      pendingHeading = readLabel(line.text);
      continue;
    }
    const continuedHeading = line.followsBlankLine ? undefined : sectionLines.at(-1)?.heading;
    sectionLines.push({ ...line, heading: pendingHeading ?? continuedHeading });
    pendingHeading = undefined;
  }
  return sectionLines;
}
