import * as fc from 'fast-check';

import { playerDetailsSchema } from '../input-rules';
import { parseRoster } from '../parse-roster';

test.each([
  ['Ava 100', 'needs a shirt number from 0 to 99'],
  ['Ava,-1', 'needs a shirt number from 0 to 99'],
  ['Ava,7.5', 'needs a shirt number from 0 to 99'],
  ['Ava7', 'has a number in the name'],
  ['4 Ava 7', 'has more than one number'],
  ['1\tAva\t7', 'has more than one number'],
  ['7', 'has no name'],
  ['12.', 'has no name'],
  ['Wilhelmina Featherstonehaugh-Li', 'is too long'],
  ['Ava / Noah', 'has more than a name'],
  ['Ava - Noah', 'has more than a name'],
  ['~Ava~', 'has more than a name'],
  ['Ava & Noah, 7', 'whose number is whose'],
  ['Jos\uFFFD', 'didn’t copy properly'],
  ['U9 Hawks', 'a heading or a message'],
  ['Sunday, 10 January', 'a heading or a message'],
  ['Hawks v Tigers', 'a heading or a message'],
  ['Thanks, Jo', 'a heading or a message'],
  ['Away on Saturday: Mia, Leo', 'a heading or a message'],
])('reports that %j %s', (text, expectedText) => {
  expect(parseRoster(text)).toEqual({
    players: [],
    errors: [{ lineNumber: 1, message: expect.stringContaining(expectedText) }],
  });
});

test.each([
  [',9', 'has no name'],
  ['Ava,four', 'needs a shirt number from 0 to 99'],
  ['Smith, Ava,4', 'has more columns than the header'],
  ['Total,20', 'a heading or a message'],
])('reports that the table row %j %s', (row, expectedText) => {
  expect(parseRoster(`Name,Number\n${row}`)).toEqual({
    players: [],
    errors: [{ lineNumber: 2, message: expect.stringContaining(expectedText) }],
  });
});

test('quotes the row and counts blank lines in lineNumber', () => {
  expect(parseRoster('\r\nAva\r\n\r\nLeo 100').errors).toEqual([
    { lineNumber: 4, message: '“Leo 100” needs a shirt number from 0 to 99, or none.' },
  ]);
});

test('keeps the valid players of a line with an invalid one', () => {
  expect(parseRoster('Ava, Leo 100, Mia').players).toEqual([{ name: 'Ava' }, { name: 'Mia' }]);
});

test('reports each "Last, First" of a line of email recipients', () => {
  expect(parseRoster('Smith, Ava; Lee, Noah').errors).toHaveLength(2);
});

test('reports the names below a staff heading, up to the next blank line', () => {
  expect(parseRoster('Coaches:\nJo\n\nAva')).toEqual({
    players: [{ name: 'Ava' }],
    errors: [{ lineNumber: 2, message: expect.stringContaining('listed with the coaches') }],
  });
});

test('reads the lines after an unclosed quote separately', () => {
  expect(parseRoster('"Ava\nNoah').players).toContainEqual({ name: 'Noah' });
});

test('reads 200 lines', () => {
  expect(parseRoster('Ava\n'.repeat(200)).players).toHaveLength(200);
});

test('refuses 201 lines', () => {
  expect(parseRoster('Ava\n'.repeat(201))).toEqual({
    players: [],
    errors: [{ lineNumber: 201, message: 'The list is over 200 lines. Paste only the players.' }],
  });
});

test('reads 20,000 characters', () => {
  expect(parseRoster('Ava'.padEnd(20_000)).players).toEqual([{ name: 'Ava' }]);
});

test('refuses 20,001 characters', () => {
  expect(parseRoster('Ava'.padEnd(20_001))).toEqual({
    players: [],
    errors: [{ lineNumber: 1, message: expect.stringContaining('over 20,000 characters') }],
  });
});

test('returns only players that the store accepts, for any text', () => {
  const fragment = fc.oneof(
    fc.constantFrom('Ava', 'Name', 'No', '7', '100', ' ', ',', '\t', '\n', '"', '#', '(', '1.'),
    fc.string({ unit: 'grapheme', maxLength: 2 }),
  );
  const property = fc.property(fc.array(fragment, { size: 'medium' }), (fragments) => {
    for (const player of parseRoster(fragments.join('')).players) {
      expect(playerDetailsSchema.parse({ ...player, nonRotating: false })).toMatchObject(player);
    }
  });

  fc.assert(property, { seed: 1, numRuns: 300 });
});
