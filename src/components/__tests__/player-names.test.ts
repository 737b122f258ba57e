import { disambiguateNames, estimateMaxNameWidth } from '../player-names';

test('appends the shirt number to duplicate names only', () => {
  const players = [
    { name: 'Sam', number: 0 },
    { name: 'Sam', number: 7 },
    { name: 'Sam' },
    { name: 'Ava', number: 4 },
  ];

  const names = disambiguateNames(players).map(({ name }) => name);

  expect(names).toEqual(['Sam #0', 'Sam #7', 'Sam', 'Ava']);
});

test('treats names that differ only in case as duplicates', () => {
  const players = [
    { name: 'ava', number: 2 },
    { name: 'Ava', number: 4 },
  ];

  expect(disambiguateNames(players).map(({ name }) => name)).toEqual(['ava #2', 'Ava #4']);
});

test('estimates a CJK character at one em', () => {
  expect(estimateMaxNameWidth([{ name: 'Isla' }, { name: '佐藤芽衣' }], 10)).toBe(40);
});

test.each([
  ['Emma', 314],
  ['Lili', 174],
])('estimates %s from the width of each letter', (name, expectedWidth) => {
  expect(estimateMaxNameWidth([{ name }], 100)).toBeCloseTo(expectedWidth);
});
