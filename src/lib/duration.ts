import { SEC_PER_MINUTE } from './time-units';

/** Formats the magnitude of durationSec as m:ss, rounded to the nearest second. */
export function formatDuration(durationSec: number): string {
  const totalSec = Math.round(Math.abs(durationSec));
  const minutes = Math.floor(totalSec / SEC_PER_MINUTE);
  const seconds = totalSec % SEC_PER_MINUTE;
  return `${minutes}:${String(seconds).padStart(2, '0')}`;
}

/** Formats deviationSec as +m:ss, −m:ss or ±0:00. */
export function formatDeviation(deviationSec: number): string {
  const magnitude = formatDuration(deviationSec);
  if (magnitude === '0:00') return `±${magnitude}`;
  return `${deviationSec > 0 ? '+' : '−'}${magnitude}`;
}
