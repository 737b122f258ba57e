import {
  formatGameTime,
  type Game,
  getBreakEndMs,
  getBreakLabelAt,
  getEpochMs,
  getPendingKeeperSwap,
  getPeriodEndLabel,
  getPeriodEndSec,
  getPeriodLabel,
  getPlannedRotations,
  isFastForwarding,
  isLastPeriod,
  isRehearsal,
} from '@/game-state';
import { MS_PER_SEC } from '@/lib';
import type { Preferences } from '@/preferences';
import type { AlertContent } from '@/services';

import {
  BREAK_END_TITLE,
  DUE_TITLE,
  formatPairs,
  formatPlayerName,
  WARNING_TITLE,
} from './alert-text';
import { getWarnings } from './warnings';

/** iOS keeps 64 pending notifications. With the period end this makes 60, and 61 with a break. */
const MAX_ROTATION_ALERT_COUNT = 59;

export type ScheduledAlert = {
  id: string;
  atEpochMs: number;
  sound: boolean;
  content: AlertContent;
};

type AlertMessage = { id: string; atEpochMs: number; title: string; body: string };

function getRotationMessages(game: Game, nowMs: number): AlertMessage[] {
  const messages: AlertMessage[] = [];
  for (const { rotation, warnSec } of getWarnings(game)) {
    const atEpochMs = getEpochMs(game, warnSec);
    if (atEpochMs === undefined || atEpochMs <= nowMs) continue;
    // The period-end alert fires in the same second and names the same players.
    if (warnSec === getPeriodEndSec(game, game.periodIndex)) continue;

    const { id, dueSec } = rotation;
    const dueLabel = getBreakLabelAt(game, dueSec) ?? formatGameTime(game, dueSec);
    const title = `${warnSec < dueSec ? WARNING_TITLE : DUE_TITLE} · ${dueLabel}`;
    messages.push({ id: `rotation-${id}`, atEpochMs, title, body: formatPairs(game, rotation) });
    if (messages.length === MAX_ROTATION_ALERT_COUNT) break;
  }
  return messages;
}

function formatBreakChanges(game: Game, breakTimeSec: number): string {
  const sentences: string[] = [];
  const keeperSwap = getPendingKeeperSwap(game);
  if (keeperSwap?.atSec === breakTimeSec) {
    sentences.push(`${formatPlayerName(game, keeperSwap.incomingId)} in goal.`);
  }
  const rotation = getPlannedRotations(game).find(({ dueSec }) => dueSec === breakTimeSec);
  if (rotation) sentences.push(formatPairs(game, rotation));
  return sentences.length > 0 ? sentences.join(' ') : 'No subs at this break.';
}

function createPeriodEndMessage(game: Game, atEpochMs: number): AlertMessage {
  const title = getPeriodEndLabel(game.config, game.periodIndex);
  const body = isLastPeriod(game)
    ? 'Tap to finish the game and see everyone’s minutes.'
    : formatBreakChanges(game, getPeriodEndSec(game, game.periodIndex));
  return { id: 'period-end', atEpochMs, title, body };
}

function createBreakEndMessage(game: Game, atEpochMs: number): AlertMessage {
  const nextPeriodLabel = getPeriodLabel(game.config, game.periodIndex + 1);
  const body = `${nextPeriodLabel} is next. Start the clock when play does.`;
  return { id: 'break-end', atEpochMs, title: BREAK_END_TITLE, body };
}

function getPeriodMessages(game: Game): AlertMessage[] {
  const breakEndMs = getBreakEndMs(game);
  if (breakEndMs !== undefined) return [createBreakEndMessage(game, breakEndMs)];

  const periodEndMs = getEpochMs(game, getPeriodEndSec(game, game.periodIndex));
  if (periodEndMs === undefined) return [];

  const messages = [createPeriodEndMessage(game, periodEndMs)];
  const { breakSec } = game.config;
  if (!isLastPeriod(game) && breakSec > 0) {
    messages.push(createBreakEndMessage(game, periodEndMs + breakSec * MS_PER_SEC));
  }
  return messages;
}

/** Returns the notifications that should be pending at nowMs for a resolved game, earliest first. */
export function getScheduledAlerts(
  game: Game,
  { sound, haptics }: Pick<Preferences, 'sound' | 'haptics'>,
  nowMs: number,
): ScheduledAlert[] {
  // Both stop when the app leaves the foreground.
  if (isRehearsal(game) || isFastForwarding(game)) return [];

  const messages = [...getRotationMessages(game, nowMs), ...getPeriodMessages(game)];
  const futureMessages = messages.filter(({ atEpochMs }) => atEpochMs > nowMs);
  return futureMessages.map(({ id, atEpochMs, title, body }) => ({
    id,
    atEpochMs,
    sound,
    content: { title, body, vibration: haptics },
  }));
}
