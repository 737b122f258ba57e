import { getPeriodCount, type GameConfig } from '@/game-state';
import { formatDuration } from '@/lib';

const PERIODS_BY_BREAKS: Record<GameConfig['breaks'], string> = {
  none: '1 period',
  half: '2 halves',
  quarters: '4 quarters',
};

/** Returns, for example, "2 halves of 20:00". */
export function formatPeriods(config: GameConfig): string {
  const periodLengthSec = config.lengthSec / getPeriodCount(config);
  return `${PERIODS_BY_BREAKS[config.breaks]} of ${formatDuration(periodLengthSec)}`;
}
