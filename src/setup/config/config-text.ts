import { getPeriodCount, type GameConfig } from '@/game-state';
import { formatDuration, SEC_PER_MINUTE } from '@/lib';
import type { GameFormat } from '@/team';

const PERIODS_BY_BREAKS: Record<GameConfig['breaks'], string> = {
  none: '1 period',
  half: '2 halves',
  quarters: '4 quarters',
};

function getPeriodLengthSec(format: GameFormat): number {
  return format.lengthSec / getPeriodCount(format);
}

/** Returns, for example, "2 halves of 20:00". */
export function formatPeriods(config: GameConfig): string {
  return `${PERIODS_BY_BREAKS[config.breaks]} of ${formatDuration(getPeriodLengthSec(config))}`;
}

/** Names format by what distinguishes it from the sport's other formats. */
export function getFormatLabel(format: GameFormat, formats: readonly GameFormat[]): string {
  const sideText = `${format.onFieldCount} a side`;
  const periodsText = `${getPeriodCount(format)} × ${getPeriodLengthSec(format) / SEC_PER_MINUTE} min`;
  if (formats.length === 1) return `${sideText}, ${periodsText}`;

  const sameSizeFormats = formats.filter(
    ({ onFieldCount }) => onFieldCount === format.onFieldCount,
  );
  return sameSizeFormats.length === 1 ? sideText : periodsText;
}
