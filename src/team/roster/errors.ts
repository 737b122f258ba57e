import { MAX_PLAYER_NAME_LENGTH, MAX_SHIRT_NUMBER } from '../input-rules';
import type { Entry, RosterError } from './types';

const MAX_EXCERPT_LENGTH = 40;

const EXPLANATION_BY_CAUSE = {
  ambiguousRow: 'could be one player or several. Choose how to read it.',
  attachedNumber: 'has a number in the name. Write one player like “Ava 7”.',
  extraColumns: 'has more columns than the header. Take out the extra comma or column.',
  invalidNumber: `needs a shirt number from 0 to ${MAX_SHIRT_NUMBER}, or none.`,
  missingName: 'has no name. Add the player’s name.',
  mixedDelimiters: 'could be one player or two. Take out the comma, or use a line for each.',
  nameTooLong: `is too long. Shorten it to ${MAX_PLAYER_NAME_LENGTH} characters.`,
  notPlayer: 'looks like a heading or a message. If it’s a player, use Add player.',
  severalNumbers:
    'has more than one number. Keep only the shirt number, or include the header row.',
  staffSection: 'is listed with the coaches or officials. If it’s a player, use Add player.',
  unexpectedSymbol: 'has more than a name in it. Keep only the name and the shirt number.',
  unpairedNumber: 'doesn’t say whose number is whose. Write each player like “Ava 7”.',
  unreadableCharacter: 'has a letter that didn’t copy properly. Type the name again.',
};

export function isAmbiguousRowError({ message }: RosterError): boolean {
  return message.endsWith(EXPLANATION_BY_CAUSE.ambiguousRow);
}

/** The message quotes text, so that the user can find it without counting lines. */
export function createErrorEntry(cause: keyof typeof EXPLANATION_BY_CAUSE, text: string): Entry {
  const codePoints = [...text.trim().replace(/\t+/g, ', ').replace(/\s+/g, ' ')];
  const ellipsis = codePoints.length > MAX_EXCERPT_LENGTH ? '…' : '';
  const excerpt = codePoints.slice(0, MAX_EXCERPT_LENGTH).join('') + ellipsis;
  return { type: 'error', message: `“${excerpt}” ${EXPLANATION_BY_CAUSE[cause]}` };
}
