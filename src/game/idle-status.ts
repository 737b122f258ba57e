import type { IconName } from '@/components/ui';
import {
  type Game,
  getBreakRemainingSec,
  getPeriodLabel,
  getPlanOutline,
  getRemainingSec,
  isPlayOver,
  isRehearsal,
} from '@/game-state';
import { formatDuration } from '@/lib';

import { getDisplayedRotation } from './displayed-rotation';

export type IdleStatus = { icon: IconName; title: string; message: string; countdown?: string };

function getBreakStatus(game: Game, remainingSec: number): IdleStatus {
  const nextPeriodLabel = getPeriodLabel(game.config, game.periodIndex + 1);
  return {
    icon: 'water',
    title: remainingSec > 0 ? 'Break' : 'The break is over',
    message: `${nextPeriodLabel} is next`,
    countdown: formatDuration(remainingSec),
  };
}

/** Describes a game that has no rotation to count down to: a break, full time or an empty plan. */
export function getIdleStatus(game: Game, nowMs: number): IdleStatus | undefined {
  const displayed = getDisplayedRotation(game, nowMs);
  if (displayed && displayed.dueInSec <= 0) return undefined;

  const breakRemainingSec = getBreakRemainingSec(game, nowMs);
  if (breakRemainingSec !== undefined) return getBreakStatus(game, breakRemainingSec);
  if (displayed) return undefined;

  if (isPlayOver(game)) {
    const message = isRehearsal(game)
      ? 'End the rehearsal to get ready for the real thing.'
      : 'End the game to see everyone’s minutes.';
    return { icon: 'flag', title: 'That’s full time', message };
  }

  const remainingSec = getRemainingSec(game, nowMs);
  const countdown = formatDuration(remainingSec);
  return getPlanOutline(game).benchCount === 0
    ? { icon: 'people', title: 'No bench players', message: 'Everyone stays on until the end.' }
    : { icon: 'checkmark-done', title: 'No more subs', message: 'Time left to play', countdown };
}
