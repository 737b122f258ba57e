/** Word copies its bullets as "o" or as private-use characters of the Symbol font. */
const BULLET =
  /^ *(?:[-*+>](?= )|-(?=\D)|o(?=\t)|[–—•·‣⁃∙・→■-◿☀-➿\uF0A7\uF0B7]|\p{Extended_Pictographic}) */u;
const NUMBERING = /^ *(\d{1,3})(?:\.[)-]?|\))(?!\d) */;
const CHECKBOX = /^ *\[[ x]?\] */i;
const LETTERING = /^ *[a-z]\) +/;

/** A numbered list may skip a number where someone deleted a line. */
const MAX_NUMBERING_STEP = 2;

function removeBullet(text: string): string {
  return text.replace(BULLET, '').replace(CHECKBOX, '').replace(LETTERING, '');
}

export function removeListMarker(text: string): string {
  return removeBullet(text).replace(NUMBERING, '');
}

export function getListMarker(text: string): string {
  return text.slice(0, text.length - removeListMarker(text).length).trim();
}

/** Adds the full stop that was omitted from "2 Noah" below "1. Ava". */
export function completeNumbering(texts: readonly string[]): string[] {
  const completedTexts: string[] = [];
  for (const text of texts) {
    const previousNumber = NUMBERING.exec(completedTexts.at(-1) ?? '')?.[1];
    const isNextItem =
      previousNumber !== undefined && text.startsWith(`${Number(previousNumber) + 1} `);
    completedTexts.push(isNextItem ? text.replace(' ', '. ') : text);
  }
  return completedTexts;
}

/** Rewrites "7. Ava" as "#7 Ava". */
export function convertNumberingToShirtNumber(text: string): string {
  return removeBullet(text).replace(NUMBERING, '#$1 ');
}

/** "4. Ava, 10. Leo, 7. Noah" does not count the lines, so those are shirt numbers. */
export function isNumberingSequential(texts: readonly string[]): boolean {
  const numbers = texts
    .flatMap((text) => NUMBERING.exec(removeBullet(text))?.[1] ?? [])
    .map(Number);
  const [firstNumber = 0, ...laterNumbers] = numbers;

  let previousNumber = firstNumber;
  let jumpCount = 0;
  for (const number of laterNumbers) {
    const step = number - previousNumber;
    const isRestart = number === 1 && firstNumber === 1;
    if (!isRestart && (step < 0 || step > MAX_NUMBERING_STEP)) jumpCount += 1;
    previousNumber = number;
  }
  const maxJumpCount = firstNumber === 1 ? 1 : 0;
  return jumpCount <= maxJumpCount;
}
