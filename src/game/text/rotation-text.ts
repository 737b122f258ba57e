import { formatPair, disambiguateNames } from '@/components/player-names';
import {
  formatGameTime,
  type Game,
  getBreakLabelAt,
  getRotationPairs,
  type NextRotation,
  type Rotation,
  type RotationPhase,
} from '@/game-state';
import { formatDuration } from '@/lib';

const TITLE_BY_PHASE: Record<RotationPhase, string> = {
  upcoming: 'Next subs',
  warning: 'Prepare subs',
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

/** Returns "Kai on for Ava, Isla on for Noah". */
export function formatPairs(game: Game, rotation: Rotation): string {
  const players = disambiguateNames(game.players);
  return getRotationPairs({ ...game, players }, rotation)
    .map(formatPair)
    .join(', ');
}
