import { WARNING_TITLE } from '@/alert';
import {
  formatGameTime,
  type Game,
  getBreakLabelAt,
  type NextRotation,
  type RotationPhase,
} from '@/game-state';
import { formatDuration } from '@/lib';

const TITLE_BY_PHASE: Record<RotationPhase, string> = {
  upcoming: 'Next subs',
  warning: WARNING_TITLE,
  due: 'Make the subs',
  overdue: 'Subs overdue',
};

export function formatRotationTitle(game: Game, { phase }: NextRotation): string {
  if (game.state === 'ready') return 'First subs';
  if (game.state !== 'break' || phase !== 'due') return TITLE_BY_PHASE[phase];
  return game.config.breaks === 'half' ? 'Half-time subs' : 'Subs at this break';
}

/** Returns "2:40" before the due time, then "Now", then "+1:20". */
export function formatCountdown({ phase, dueInSec }: NextRotation): string {
  if (phase === 'due') return 'Now';
  return phase === 'overdue' ? `+${formatDuration(dueInSec)}` : formatDuration(dueInSec);
}

/** Returns "Rotation 3 of 7 · at 15:00" or "Rotation 4 of 7 · Half time". */
export function formatRotationPosition(game: Game, next: NextRotation): string {
  const { dueSec } = next.rotation;
  const time = getBreakLabelAt(game, dueSec) ?? `at ${formatGameTime(game, dueSec)}`;
  return `Rotation ${next.rotationNumber} of ${next.rotationCount} · ${time}`;
}

/** Returns "at 15:00", "at half time" or "at end of Q1". */
export function formatTimePhrase(game: Game, gameSec: number): string {
  const breakLabel = getBreakLabelAt(game, gameSec);
  if (breakLabel === undefined) return `at ${formatGameTime(game, gameSec)}`;
  return `at ${breakLabel.charAt(0).toLowerCase()}${breakLabel.slice(1)}`;
}
