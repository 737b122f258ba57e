import { formatDuration, SEC_PER_MINUTE } from '@/lib';

export function formatMinutes(durationSec: number): string {
  return `${Math.round(durationSec / SEC_PER_MINUTE)} min`;
}

/** Returns "4:00 behind", "0:10 ahead" or "on target". */
export function formatSeasonDeviation(deviationSec: number): string {
  if (deviationSec === 0) return 'on target';
  return `${formatDuration(deviationSec)} ${deviationSec < 0 ? 'behind' : 'ahead'}`;
}
