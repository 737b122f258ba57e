import { splitCells } from './cells';
import { removeContactDetails, removeDecorations } from './entry';
import { MESSAGE_TEXT, NON_PLAYER_TEXT, SECTION_HEADING, TITLE_TEXT } from './vocabulary';

const TRAILING_COLON = /:[^\p{L}\d:]*$/u;

/** Whether text certainly names no player, such as "Subs" or "Team for Saturday:". */
export function isHeading(text: string): boolean {
  const label = removeDecorations(splitCells(text).join(' '));
  if (!TRAILING_COLON.test(text)) return SECTION_HEADING.test(label);
  return SECTION_HEADING.test(`${label}:`) || isProse(label);
}

/** Whether text has a word of a title or a message. A name can have one too, so it is reported. */
export function isProse(text: string): boolean {
  const words = removeDecorations(removeContactDetails(text));
  return [TITLE_TEXT, MESSAGE_TEXT, NON_PLAYER_TEXT].some((pattern) => pattern.test(words));
}
