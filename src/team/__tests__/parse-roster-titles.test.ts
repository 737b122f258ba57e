import { parseRoster } from '../parse-roster';

test.each([
  ['above bullets', 'Purple Thunder\n- Ava\n- Noah'],
  ['above the first numbered item', 'Stingrays\n1. Ava\n2. Noah'],
  ['above columns', 'Purple Thunder\nAva,4\nNoah,7'],
  ['above an empty row', 'Purple Thunder,\n,\nAva,4\nNoah,7'],
  ['above a block of first names', 'Purple Thunder\n\nAva\nNoah\nMia'],
  ['above first names with numbers', 'Purple Thunder\nAva 4\nNoah 7\nMia 9'],
  ['with a colon', 'Stingrays:\nAva\nNoah'],
  ['with a common team word', 'Riverside Rovers\nAva Smith\nNoah Lee'],
])('reports a title %s', (_, text) => {
  expect(parseRoster(text).errors).toMatchObject([{ lineNumber: 1 }]);
});

test.each([
  ['with an empty number cell', 'Zoe Lee,\nAva,4\nNoah,7'],
  ['without a number', 'Zoe\nAva 4\nNoah 7\nMia 9'],
  ['without a number among full names', 'Zoe Lee\nAva Smith 4\nNoah Park 7\nMia Chen 9'],
  ['without a number cell among full names', 'Zoe Lee\nAva Smith\t4\nNoah Park\t7'],
  ['whose list number was not copied', 'Zoe\n2. Ava\n3. Noah'],
  ['of a list that repeats "1."', '1. Zoe\n1. Ava\n1. Noah'],
  ['above a blank line', 'Zoe\n\nAva\nNoah\nMia'],
  ['with an initial above a blank line', 'Zoe L\n\nAva\nNoah\nMia'],
  ['in goal above bullets', 'Zoe (GK)\n- Ava\n- Noah'],
])('keeps a first player %s', (_, text) => {
  expect(parseRoster(text).players[0].name).toMatch(/^Zoe/);
});

test.each([
  ['a table row', 'Ava,4', 2],
  ['a line of names', 'Ava, Noah, Mia', 4],
  ['a list of full names', 'Ava Smith\nNoah Lee\nMia Chen', 4],
])('keeps %s above a header', (_, text, expectedCount) => {
  expect(parseRoster(`${text}\nName,Number\nLeo,10`).players).toHaveLength(expectedCount);
});

test('does not take the name "Given" for a header below a title', () => {
  expect(parseRoster('Ava Smith\nGiven\nNoah Lee').players).toHaveLength(3);
});
