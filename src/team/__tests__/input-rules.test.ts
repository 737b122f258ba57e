import { playerNameSchema, shirtNumberTextSchema, teamDetailsSchema } from '../input-rules';

test.each([
  [40, true],
  [41, false],
  [0, false],
])('a team name of %i characters is valid: %s', (length, expected) => {
  const result = teamDetailsSchema.safeParse({ name: 'a'.repeat(length), sport: '' });

  expect(result.success).toBe(expected);
});

test.each([
  [30, true],
  [31, false],
  [0, false],
])('a player name of %i characters is valid: %s', (length, expected) => {
  expect(playerNameSchema.safeParse(` ${'a'.repeat(length)} `).success).toBe(expected);
});

test('a surrogate pair counts as one character', () => {
  expect(playerNameSchema.safeParse('𠮷'.repeat(30)).success).toBe(true);
});

test('a name of invisible characters is empty', () => {
  expect(playerNameSchema.safeParse('\u200B\u00A0\u200D').success).toBe(false);
});

test('a name is trimmed and its spaces are collapsed', () => {
  expect(playerNameSchema.parse(' Ava \u00A0Smith\n')).toBe('Ava Smith');
});

test.each([
  ['0', 0],
  [' 99 ', 99],
  ['#7', 7],
  ['７', 7],
  ['', undefined],
])('the shirt number text %j is %s', (text, expected) => {
  expect(shirtNumberTextSchema.parse(text)).toBe(expected);
});

test.each(['100', '-1', '7.5', 'seven'])('the shirt number text %j names the range', (text) => {
  expect(shirtNumberTextSchema.safeParse(text).error.issues[0].message).toBe('Use 0–99.');
});
