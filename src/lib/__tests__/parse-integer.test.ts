import { parseInteger } from '@/lib';

test.each(['12', ' 012 ', '١٢', '１２'])('parses "%s" as 12', (text) => {
  expect(parseInteger(text)).toBe(12);
});

test.each(['', '1.5', '-3', '1e3', '1 2'])('rejects "%s"', (text) => {
  expect(parseInteger(text)).toBeUndefined();
});
