import { formatDeviation, formatDuration } from '@/lib';

describe('formatDuration', () => {
  test('pads seconds to two digits', () => {
    expect(formatDuration(305)).toBe('5:05');
  });

  test('does not convert minutes to hours', () => {
    expect(formatDuration(14_400)).toBe('240:00');
  });

  test('carries a rounded second into the minutes', () => {
    expect(formatDuration(59.6)).toBe('1:00');
  });
});

test.each([
  [65, '+1:05'],
  [-65, '−1:05'],
  [-0.4, '±0:00'],
])('formatDeviation formats %d s as %s', (deviationSec, expected) => {
  expect(formatDeviation(deviationSec)).toBe(expected);
});
