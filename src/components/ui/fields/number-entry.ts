import { formatDuration, parseInteger, SEC_PER_MINUTE } from '@/lib';

/** A duration is a number of seconds, entered as minutes and seconds. */
export type NumberRange = { unit: 'count' | 'duration'; min: number; max: number };

/** major holds the count or the minutes. */
export type NumberTexts = { major: string; seconds: string };

type ParsedNumber = { value: number; error?: undefined } | { error: string };

export function formatNumber(value: number, unit: NumberRange['unit']): string {
  return unit === 'duration' ? formatDuration(value) : String(value);
}

export function splitNumber(value: number, unit: NumberRange['unit']): NumberTexts {
  const [major = '', seconds = ''] = formatNumber(value, unit).split(':');
  return { major, seconds };
}

export function parseNumberTexts(
  texts: NumberTexts,
  { unit, min, max }: NumberRange,
): ParsedNumber {
  const noun = unit === 'duration' ? 'a time' : 'a number';
  const rangeError = `Enter ${noun} from ${formatNumber(min, unit)} to ${formatNumber(max, unit)}.`;
  const majorText = texts.major.trim();
  const secondsText = texts.seconds.trim();
  if (majorText === '' && secondsText === '') return { error: rangeError };

  const major = parseInteger(majorText || '0');
  const seconds = parseInteger(secondsText || '0');
  if (major === undefined || seconds === undefined) return { error: 'Use whole numbers only.' };
  if (seconds >= SEC_PER_MINUTE) return { error: 'Seconds go up to 59.' };

  const value = unit === 'duration' ? major * SEC_PER_MINUTE + seconds : major;
  return value < min || value > max ? { error: rangeError } : { value };
}
