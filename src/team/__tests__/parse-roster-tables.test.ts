import { parseRoster } from '../parse-roster';

const AVA_SMITH = { players: [{ name: 'Ava Smith', number: 4 }], errors: [] };

test.each([
  ['tabs', 'Name\tNumber\nAva Smith\t4'],
  ['commas', 'Name,Number\nAva Smith,4'],
  ['semicolons', 'sep=;\nName;Number\nAva Smith;4'],
  ['Markdown pipes', '| Name | No. |\n|---|---|\n| Ava Smith | 4 |'],
  ['spaces', 'No.   Name\n4     Ava Smith'],
  ['the number first', '#,Player\n4,Ava Smith'],
  ['quoted cells', '"Name","Number"\n"Ava Smith","4"'],
  ['a decimal shirt number', 'Name;Number\nAva Smith;4,0'],
  ['labels in another language', 'Nombre;Dorsal\nAva Smith;4'],
  ['labels in snake case', 'player_name,shirt_no\nAva Smith,4'],
  ['an unknown name label', 'Who,Shirt\nAva Smith,4'],
  ['a title', 'Hawks\n\nName,Number\nAva Smith,4'],
  ['a padded title of two lines', 'Harbour Hawks,\nSpring 2027,\nName,Number\nAva Smith,4'],
  ['a title above a single column', 'Harbour Hawks\nName\nAva Smith 4'],
  ['empty rows', 'Name,Number\n,\nAva Smith,4\n,'],
  ['an empty first column', '\tName\tNumber\n\tAva Smith\t4'],
  ['a repeated header', 'Name,Number\nAva Smith,4\nName,Number'],
  ['first and last names', 'First name,Last name,Shirt #\nAva,Smith,4'],
  ['the surname first', 'Surname,Name,No\nSmith,Ava,4'],
  ['a row counter', '#,Player,Jersey\n1,Ava Smith,4'],
  ['other columns', 'Parent name,Name,Age,Phone number,Number\nJo,Ava Smith,9,0491 570 156,4'],
  ['a line break in a note', 'Name,Notes,Number\nAva Smith,"Left foot\nAsthma",4'],
  ['a semicolon in a note', 'Name,Number,Notes\nAva Smith,4,fast; left foot'],
  ['no header and other columns', 'Ava Smith\t4\tDefender\t0491 570 156\tjo@example.com\t1/3/2017'],
])('reads a table with %s', (_, text) => {
  expect(parseRoster(text)).toStrictEqual(AVA_SMITH);
});

test('keeps the comma of a quoted name', () => {
  expect(parseRoster('"Smith, Ava",4').players).toEqual([{ name: 'Smith, Ava', number: 4 }]);
});

test.each(['', '-', 'n/a', 'TBC'])('reads the number cell %j as no shirt number', (cell) => {
  expect(parseRoster(`Name,Number\nAva,${cell}`).players).toStrictEqual([{ name: 'Ava' }]);
});

test('does not read an age column as shirt numbers', () => {
  expect(parseRoster('Name,Age\nAva,9').players).toStrictEqual([{ name: 'Ava' }]);
});

test('does not read a phone number in the Number column as a shirt number', () => {
  expect(parseRoster('Name,Number\nAva,0491 570 156').players).toStrictEqual([{ name: 'Ava' }]);
});

test.each(['Ava,Player', 'Name,Role,Paid\nAva,Player,No'])(
  'does not take the role in %j for a header label',
  (text) => {
    expect(parseRoster(text)).toStrictEqual({ players: [{ name: 'Ava' }], errors: [] });
  },
);

test('follows a second header with another column order', () => {
  expect(parseRoster('Name,Number\nAva,4\nNumber,Name\n10,Leo').players[1]).toEqual({
    name: 'Leo',
    number: 10,
  });
});

test('reads "Player" beside another label as a header', () => {
  expect(parseRoster('Team,Player\nHawks,Ava')).toEqual({ players: [{ name: 'Ava' }], errors: [] });
});

test('reads a player who was typed below a table', () => {
  expect(parseRoster('Number,Name\n4,Ava\nLeo 10').players[1]).toEqual({ name: 'Leo', number: 10 });
});

describe('rows with several name cells and no header', () => {
  test.each([
    'Smith, Ava\nLee, Noah',
    'Ava\tSmith\nNoah\tLee',
    'Ava,Smith,4\nNoah,Lee,7',
    'Ava,Smith,Blue\nNoah,Lee,Gold',
  ])('%j is reported', (text) => {
    expect(parseRoster(text)).toEqual({
      players: [],
      errors: [
        { lineNumber: 1, message: expect.stringContaining('one player or several') },
        { lineNumber: 2, message: expect.stringContaining('one player or several') },
      ],
    });
  });

  test('a word in the number column is reported', () => {
    expect(parseRoster('Ava,four\nNoah,7\nMia,9').errors).toMatchObject([{ lineNumber: 1 }]);
  });

  test.each([
    ['join', ['Ava Smith', 'Noah Lee']],
    ['joinReversed', ['Smith Ava', 'Lee Noah']],
    ['split', ['Ava', 'Smith', 'Noah', 'Lee']],
    ['firstCell', ['Ava', 'Noah']],
  ])('ambiguousRowMode %s gives %j', (mode, expectedNames) => {
    const { players } = parseRoster('Ava\tSmith\nNoah\tLee', { ambiguousRowMode: mode });

    expect(players.map((player) => player.name)).toEqual(expectedNames);
  });

  test('ambiguousRowMode split pairs the numbers with the names in order', () => {
    expect(parseRoster('Ava, 4, Noah, 7', { ambiguousRowMode: 'split' }).players).toEqual([
      { name: 'Ava', number: 4 },
      { name: 'Noah', number: 7 },
    ]);
  });
});
