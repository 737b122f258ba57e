import { normalizeText, playerNameSchema, shirtNumberTextSchema } from '../input-rules';
import { createErrorEntry } from './errors';
import type { Entry } from './types';
import { KEEPER_LABEL, ROLE_ANNOTATION } from './vocabulary';

/** The digits that parseInteger reads. Full-width digits are ASCII by this stage. */
const DIGIT = '[0-9٠-٩۰-۹०-९]';
const NUMBER_PREFIX = "(?:#|№|'|(?:no|nr|n°|nº|number|shirt|jersey)[.:]?) ?";

/** Matches "7", "#7", "No. 7", "(7)", "[#7]" and the "7.0" of a spreadsheet. Captures the digits. */
const NUMBER = `[(\\[]? ?(?:${NUMBER_PREFIX})?(${DIGIT}+)(?:[.,]00?)?[番号번]? ?[)\\]]?`;
const SEPARATOR = '(?: ?[:=] ?| [-–—] |[-–—] ?| )';
/** Chinese, Japanese and Korean put no space between a name and a number. */
const CJK_LETTER = '[\u3040-\u9FFF\uAC00-\uD7AF]';

const NUMBER_ONLY = new RegExp(`^${NUMBER}$`, 'i');
const LEADING_NUMBER = new RegExp(`^${NUMBER}(?:${SEPARATOR}|(?<=[)\\]])|(?=${CJK_LETTER}))`, 'i');
const TRAILING_NUMBER = new RegExp(
  `(?<! )(?:${SEPARATOR}|(?=[#(\\[])|(?<=${CJK_LETTER}))${NUMBER}$`,
  'i',
);
const ANY_DIGIT = new RegExp(DIGIT);

const EMOJI = /[\p{Extended_Pictographic}\u{1F1E6}-\u{1F1FF}\u{1F3FB}-\u{1F3FF}☀-➿\uFE0F]/gu;
const EMAIL_ADDRESS = /(?<![^ (<])[(<]?[^ @(<]+@[^ @]+\.[^ @]+/g;
const PHONE_NUMBER = /(?:\(?\+\d|\(\d\d\) |\(?\b(?:0\d|\d{3}))[\d ().-]{5,}\d\)?/g;
const EDGE_PUNCTUATION = /^[ *_@:–—-]+|(?<![ *_!。:–—-])[ *_!。:–—-]+$/g;
const SURROUNDING_QUOTES = /^["“‘'«]([^"“”]*)["”’'»]$/;
/** An initial and "Jr." keep their full stop. */
const SENTENCE_FULL_STOP = /(?<!(?:^|[ .])(?:[^ \d]|jr|sr))\.$/i;

const LETTER = /\p{L}/u;
const NON_NAME_SYMBOL = / - |[^\p{L}\p{M} .,'’‘`´"“”()·・‐‑\u200C\u200D-]/u;

export function hasLetter(text: string): boolean {
  return LETTER.test(text);
}

export function isNumberCell(cell: string): boolean {
  return NUMBER_ONLY.test(cell);
}

export function removeContactDetails(text: string): string {
  return text.replace(EMAIL_ADDRESS, ' ').replace(PHONE_NUMBER, ' ').trim();
}

/** Removes emoji, chat formatting, quotes and sentence punctuation. */
export function removeDecorations(text: string): string {
  return normalizeText(text.replace(EMOJI, ' '))
    .replace(EDGE_PUNCTUATION, '')
    .replace(SENTENCE_FULL_STOP, '')
    .replace(SURROUNDING_QUOTES, '$1');
}

/** Separates "Ava" from the "(GK)" or "- defender" beside it. */
export function splitRoleAnnotation(text: string): { name: string; isKeeper: boolean } {
  const annotations = text.match(ROLE_ANNOTATION) ?? [];
  return {
    name: removeDecorations(text.replace(ROLE_ANNOTATION, ' ')),
    isKeeper: annotations.some((annotation) => KEEPER_LABEL.test(annotation)),
  };
}

/** Applies the rules of the player form. numberCell is empty for a player without a number. */
export function createPlayerEntry(name: string, numberCell: string, isKeeper: boolean): Entry {
  const sourceText = `${name} ${numberCell}`;
  if (name.includes('\uFFFD')) return createErrorEntry('unreadableCharacter', name);
  if (!hasLetter(name)) return createErrorEntry('missingName', sourceText);

  const parsedName = playerNameSchema.safeParse(name);
  if (!parsedName.success) return createErrorEntry('nameTooLong', name);

  const parsedNumber = shirtNumberTextSchema.safeParse(numberCell.replace(NUMBER_ONLY, '$1'));
  if (!parsedNumber.success) return createErrorEntry('invalidNumber', sourceText);

  const numberField = parsedNumber.data === undefined ? {} : { number: parsedNumber.data };
  return { type: 'player', player: { name: parsedName.data, ...numberField }, isKeeper };
}

/** Parses one player from free text. numberCells are the number columns of the same row. */
export function parseEntry(text: string, numberCells: readonly string[] = []): Entry {
  const plainText = removeDecorations(removeContactDetails(text).replaceAll('*', ''));
  const annotatedName = splitRoleAnnotation(plainText);
  let { name } = annotatedName;
  if (!hasLetter(name) || isNumberCell(name)) return createErrorEntry('missingName', text);

  const numbers = [...numberCells];
  for (const pattern of [LEADING_NUMBER, TRAILING_NUMBER]) {
    const digits = pattern.exec(name)?.[1];
    if (digits !== undefined) numbers.push(digits);
    name = name.replace(pattern, '').trim();
  }

  if (numbers.length > 1)
    return createErrorEntry('severalNumbers', [text, ...numberCells].join(' '));
  if (ANY_DIGIT.test(name)) return createErrorEntry('attachedNumber', text);
  if (NON_NAME_SYMBOL.test(name.replaceAll('\uFFFD', '')))
    return createErrorEntry('unexpectedSymbol', text);
  return createPlayerEntry(removeDecorations(name), numbers[0] ?? '', annotatedName.isKeeper);
}
