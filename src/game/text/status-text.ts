import { BREAK_END_TITLE } from '@/alert';
import {
  type Game,
  getBreakRemainingSec,
  getCurrentPeriodLabel,
  getNextRotation,
  isFastForwarding,
  isRehearsal,
} from '@/game-state';
import { formatDuration } from '@/lib';

function getClockStateLabel(game: Game, nowMs: number): string | undefined {
  if (isRehearsal(game)) return 'Rehearsal';
  if (isFastForwarding(game)) return 'Fast-forward';
  if (game.state === 'paused') return 'Paused';

  const breakRemainingSec = getBreakRemainingSec(game, nowMs);
  if (breakRemainingSec === undefined) return undefined;
  return breakRemainingSec > 0 ? `${formatDuration(breakRemainingSec)} left` : BREAK_END_TITLE;
}

/** Returns text such as "1st half", "Q2 · Paused" or "Half time · 4:12 left". */
export function formatGameStatus(game: Game, nowMs: number): string {
  if (game.state === 'ready') return 'Ready to start';
  return [getCurrentPeriodLabel(game), getClockStateLabel(game, nowMs)].filter(Boolean).join(' · ');
}

/** Returns one line on what happens next, such as "Next subs in 2:40". */
export function formatNextStep(game: Game, nowMs: number): string {
  if (game.state === 'finished') return 'The summary is ready';
  if (game.state === 'fullTime') return 'Ready for the summary';

  const next = getNextRotation(game, nowMs);
  if (!next) return 'No more subs';
  if (next.phase === 'due') return 'Subs are due now';

  const duration = formatDuration(next.dueInSec);
  return next.phase === 'overdue' ? `Subs are ${duration} overdue` : `Next subs in ${duration}`;
}
