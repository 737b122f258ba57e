import { removeInvisibleCharacters } from '../input-rules';
import {
  completeNumbering,
  convertNumberingToShirtNumber,
  getListMarker,
  isNumberingSequential,
  removeListMarker,
} from './list-markers';
import type { RosterLine } from './types';

const LINE_BREAK = /\r\n|[\n\v\f\r\u0085\u2028\u2029]/;
const FULL_WIDTH_ASCII = /[\uFF01-\uFF5E]/g;
const NON_ASCII_SPACE = /[\u00A0\u2000-\u200A\u202F\u205F\u3000]/g;
const KEYCAP_NUMBER = /(?:\d\uFE0F?\u20E3)+/g;
const CIRCLED_NUMBER = /[①-⑳]/g;

/** WhatsApp adds "[9/1/27, 10:02] Jo: " when messages are copied, or "9/1/27, 10:02 - Jo: ". */
const CHAT_PREFIX = /^(?:\[[^\]]*\d[:.]\d\d[^\]]*\]|[\d/.-]+,? \d+:\d\d(?: ?[ap]m)? -) [^:]+: ?/i;

/** "1. Ava 2. Noah", and the gap before each of its later numbers. */
const INLINE_NUMBERING = /^1([.)]) [^(]* 2\1 /;
const INLINE_NUMBERING_GAP = /,? (?=\d+[.)] \D)/g;
const COMMA_BEFORE_SUFFIX = /, (?=[JS]r\b)/g;
const COMMA_IN_BRACKETS = /\(([^(),]*), ?([^(),]*)\)/g;

const UNCLOSED_QUOTED_CELL = /(?:^|[\t,;])"(?:[^"]|"")*$/;
const QUOTED_CELL_END = /^(?:[^"]|"")*"(?:[\t,;]|$)/;

/** A blank line, a horizontal rule, a code fence, a row of empty cells or Excel's "sep=;" directive. */
const LINE_WITHOUT_CONTENT = /^(?:sep=|```\w*)?[\s,;|":=_*–—-]*$/;

export function splitLines(text: string): string[] {
  return text.trimEnd().split(LINE_BREAK);
}

function normalizeLine(text: string): string {
  return removeInvisibleCharacters(text)
    .normalize('NFC')
    .replace(FULL_WIDTH_ASCII, (character) => character.normalize('NFKC'))
    .replace(NON_ASCII_SPACE, ' ')
    .replace(/^(\d+)、/, '$1.')
    .replace(/[、،]/g, ',')
    .replace(/؛/g, ';')
    .replace(KEYCAP_NUMBER, (keycaps) => `${keycaps.replace(/\D/g, '')}.`)
    .replace(CIRCLED_NUMBER, (character) => `${character.normalize('NFKC')}.`)
    .replace(/ +/g, ' ')
    .replace(CHAT_PREFIX, '');
}

/** Leaves commas only where they separate players or columns. */
function normalizeCommas(text: string): string {
  const separatedText = INLINE_NUMBERING.test(text)
    ? text.replace(INLINE_NUMBERING_GAP, ', ')
    : text;
  if (text.includes('"')) return separatedText;
  return separatedText.replace(COMMA_BEFORE_SUFFIX, ' ').replace(COMMA_IN_BRACKETS, '($1) ($2)');
}

/** A spreadsheet quotes a cell that contains a line break, so one row can span several lines. */
function findRowEndIndex(texts: readonly string[], startIndex: number): number {
  const firstText = texts[startIndex] ?? '';
  const quoteCount = firstText.split('"').length - 1;
  if (quoteCount % 2 === 0 || !UNCLOSED_QUOTED_CELL.test(firstText)) return startIndex;

  const endIndex = texts.findIndex(
    (text, index) => index > startIndex && QUOTED_CELL_END.test(text),
  );
  return Math.max(startIndex, endIndex);
}

/** Returns the lines that have content. */
export function readLines(rawTexts: readonly string[]): RosterLine[] {
  const texts = completeNumbering(rawTexts.map(normalizeLine).map(normalizeCommas));
  const replaceMarker = isNumberingSequential(texts)
    ? removeListMarker
    : convertNumberingToShirtNumber;

  const lines: RosterLine[] = [];
  let startIndex = 0;
  while (startIndex < texts.length) {
    const endIndex = findRowEndIndex(texts, startIndex);
    const rowText = texts.slice(startIndex, endIndex + 1).join(' ');
    if (!LINE_WITHOUT_CONTENT.test(rowText)) {
      // A marker without a name is kept, so that the error can quote it.
      const text = replaceMarker(rowText) || rowText;
      lines.push({
        lineNumber: startIndex + 1,
        text,
        listMarker: getListMarker(rowText),
        followsBlankLine: LINE_WITHOUT_CONTENT.test(texts[startIndex - 1] ?? ''),
      });
    }
    startIndex = endIndex + 1;
  }
  return lines;
}
