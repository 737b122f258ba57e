import { getPeriodCount } from '@/game-state';
import { SEC_PER_MINUTE } from '@/lib';
import type { GameFormat } from '@/team';

/** Names format by what distinguishes it from the sport's other formats. */
export function getFormatLabel(format: GameFormat, formats: readonly GameFormat[]): string {
  const sideText = `${format.onFieldCount} a side`;
  const periodCount = getPeriodCount(format);
  const periodsText = `${periodCount} × ${format.lengthSec / periodCount / SEC_PER_MINUTE} min`;
  if (formats.length === 1) return `${sideText}, ${periodsText}`;

  const sameSizeFormats = formats.filter(
    ({ onFieldCount }) => onFieldCount === format.onFieldCount,
  );
  return sameSizeFormats.length === 1 ? sideText : periodsText;
}
