import { parseRoster } from '../parse-roster';

const AVA_AND_NOAH = { players: [{ name: 'Ava' }, { name: 'Noah' }], errors: [] };
const AVA_WITH_NUMBER = { players: [{ name: 'Ava', number: 7 }], errors: [] };

test.each([
  ['one player a line', 'Ava\nNoah'],
  ['CRLF line ends', 'Ava\r\nNoah\r\n'],
  ['CR line ends', 'Ava\rNoah'],
  ['blank lines', '\nAva\n \n\nNoah\n'],
  ['commas', 'Ava, Noah'],
  ['semicolons', 'Ava; Noah'],
  ['ideographic commas', 'Ava、Noah'],
  ['full-width commas', 'Ava，Noah'],
  ['"and"', 'Ava and Noah.'],
  ['"and" after a comma', 'Ava, and Noah'],
  ['an ampersand', 'Ava & Noah'],
  ['a comma at each line end', 'Ava,\nNoah,'],
  ['bullets', '- Ava\n• Noah'],
  ['the tabbed bullets of a word processor', '•\tAva\n•\tNoah'],
  ['the symbol bullets of Word', '\uF0B7\tAva\no\tNoah'],
  ['checkboxes', '- [ ] Ava\n- [x] Noah'],
  ['emoji', '⚽️ Ava ✅\n👍🏽 Noah 🇳🇿'],
  ['list numbering', '1. Ava\n2) Noah'],
  ['list numbering that continues an earlier message', '5. Ava\n6. Noah'],
  ['list numbering with an omitted full stop', '1. Ava\n2 Noah'],
  ['list numbering on one line', '1. Ava 2. Noah'],
  ['keycap numbering', '1️⃣ Ava\n2️⃣ Noah'],
  ['lettering', 'a) Ava\nb) Noah'],
  ['chat formatting and mentions', '*Ava*\n@Noah'],
  ['quotes', '"Ava", “Noah”'],
  ['a byte order mark and no-break spaces', '\uFEFFAva\u00A0\n\u00A0Noah'],
  ['zero-width and bidi marks', '\u200EA\u200Bva\u200D\n\u2068Noah\u2069'],
  ['copied WhatsApp messages', '[9/1/27, 10:02:11] Jo: Ava\n[10:03, 09/01/2027] Jo: Noah'],
  ['an exported WhatsApp chat', '09/01/2027, 10:02 - Jo: Ava, Noah'],
  ['email recipients', 'Ava <ava@example.com>, Noah <noah@example.com>'],
  ['phone numbers', 'Ava - 0491 570 156\nNoah (202) 555-0143'],
  ['positions', 'Ava (GK)\nNoah - defender'],
  ['an introduction on its own line', 'Here’s the team for Saturday:\nAva\nNoah'],
  ['an introduction on the same line', 'Team for Saturday: Ava, Noah'],
  ['a weekday as the introduction', 'Sunday: Ava, Noah'],
  ['section headings', 'Starters\nAva\n\nSubs:\nNoah'],
  ['section labels', 'Keeper: Ava\nSubs: Noah'],
])('reads a list with %s', (_, text) => {
  expect(parseRoster(text)).toStrictEqual(AVA_AND_NOAH);
});

test.each([
  'Ava 7',
  '7 Ava',
  'Ava #7',
  '#7 Ava',
  'Ava#7',
  'Ava (7)',
  '(7) Ava',
  'Ava [#7]',
  'Ava - 7',
  '7 – Ava',
  'Ava: 7',
  'No. 7 Ava',
  'Ava 07',
  'Ava, 7',
  '7;Ava',
  'Ava\t7',
  'Ava（７）',
  'Ava ٧',
  '1. Ava 7',
  '1. #7 Ava',
  'Ava 7 GK',
  'Ava (7, GK)',
  'Ava 7 +61 491 570 156',
])('reads the shirt number of %j', (text) => {
  expect(parseRoster(text)).toStrictEqual(AVA_WITH_NUMBER);
});

test.each([0, 99])('accepts shirt number %i', (number) => {
  expect(parseRoster(`Ava ${number}`).players).toEqual([{ name: 'Ava', number }]);
});

test('reads numbering that does not count the lines as shirt numbers', () => {
  expect(parseRoster('4. Ava\n10. Leo').players).toEqual([
    { name: 'Ava', number: 4 },
    { name: 'Leo', number: 10 },
  ]);
});

test('reads a shirt number for each name of a comma-separated line', () => {
  expect(parseRoster('Ava 4, Leo (10)').players).toEqual([
    { name: 'Ava', number: 4 },
    { name: 'Leo', number: 10 },
  ]);
});

test('keeps the "no" that ends a name before its shirt number', () => {
  expect(parseRoster('Bruno 6').players).toEqual([{ name: 'Bruno', number: 6 }]);
});

test.each([
  'Mary-Jane O’Neil',
  'Ava V.',
  'J.J.',
  'A. Smith',
  'Leo Díaz Jr.',
  'Robert "Bobby" Lee',
  'Jack (tall)',
  'Alexandra Anderson',
  'Wing',
  'Sunday',
  'Friday Eze',
  'You Chen',
  'Are Hansen',
  'Ava V Smith',
  'Given',
  'Nguyễn Thị Hiền',
  '山田 太郎',
  'Иван',
  'علی\u200Cرضا',
  'प्रिया',
])('keeps the name %j as written', (name) => {
  expect(parseRoster(name)).toStrictEqual({ players: [{ name }], errors: [] });
});

test('reads a shirt number that is attached to a Japanese name', () => {
  expect(parseRoster('田中7').players).toEqual([{ name: '田中', number: 7 }]);
});

test('keeps "Jr." after a comma in the name', () => {
  expect(parseRoster('Leo Díaz, Jr.').players).toEqual([{ name: 'Leo Díaz Jr.' }]);
});

test.each(['Wing', 'No'])('reads %j among several names as a name', (name) => {
  expect(parseRoster(`Ava, ${name}, Noah`).players[1]).toEqual({ name });
});

test('reads typed pairs of full names as separate players', () => {
  expect(parseRoster('Ava Smith, Noah Lee\nMia Chen, Leo Díaz').players).toHaveLength(4);
});

test('pairs three alternating names and numbers', () => {
  expect(parseRoster('Ava, 4, Noah, 7, Mia, 9').players[2]).toEqual({ name: 'Mia', number: 9 });
});

test('composes decomposed accents', () => {
  expect(parseRoster('Zoe\u0308').players).toEqual([{ name: 'Zo\u00EB' }]);
});

test('keeps a repeated name', () => {
  expect(parseRoster('Ava\nAva').players).toHaveLength(2);
});

test('reads several typed lines of names as separate players', () => {
  expect(parseRoster('Ava, Noah, Mia\nLeo, Zoe, Kai\nIsla, Finn').players).toHaveLength(8);
});

test('keeps a name above a section heading', () => {
  expect(parseRoster('Ava\nPlayers:\nNoah')).toStrictEqual(AVA_AND_NOAH);
});

test('returns nothing for blank text', () => {
  expect(parseRoster(' \n')).toStrictEqual({ players: [], errors: [] });
});
