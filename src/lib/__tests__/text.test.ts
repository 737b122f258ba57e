import { formatCount, formatList, getInitial } from '@/lib';

test.each([
  [0, '0 players'],
  [1, '1 player'],
  [2, '2 players'],
])('formatCount formats %d as "%s"', (count, expected) => {
  expect(formatCount(count, 'player')).toBe(expected);
});

test.each([
  [['Ava'], 'Ava'],
  [['Ava', 'Leo'], 'Ava and Leo'],
  [['Ava', 'Leo', 'Zoe'], 'Ava, Leo and Zoe'],
])('formatList formats %j as "%s"', (items, expected) => {
  expect(formatList(items)).toBe(expected);
});

test('getInitial does not split a surrogate pair', () => {
  expect(getInitial('𠮷田')).toBe('𠮷');
});
