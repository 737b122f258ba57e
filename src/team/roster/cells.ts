/** In order of precedence: a comma is ordinary text in a row that has any of the others. */
const DELIMITERS = ['\t', '|', ';', ','];

const QUOTED_TEXT = /"(?:[^"]|"")*"/g;

export function detectDelimiter(text: string, preferredDelimiter = '\t'): string {
  const unquotedText = text.replace(QUOTED_TEXT, '');
  const delimiters = [preferredDelimiter, ...DELIMITERS];
  return delimiters.find((delimiter) => unquotedText.includes(delimiter)) ?? ',';
}

/** Splits a row into trimmed cells. A cell in double quotes may contain the delimiter. */
export function splitCells(text: string, delimiter = detectDelimiter(text)): string[] {
  const cellPattern = new RegExp(
    ` *(?:=?"((?:[^"]|"")*)" *|([^${delimiter}]*))[${delimiter}]`,
    'g',
  );

  const cells: string[] = [];
  for (const [, quotedCell, plainCell = ''] of `${text}${delimiter}`.matchAll(cellPattern)) {
    cells.push((quotedCell?.replaceAll('""', '"') ?? plainCell).trim());
  }
  return cells;
}
