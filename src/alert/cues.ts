import {
  endRehearsal,
  type Game,
  getBreakEndMs,
  getElapsedSec,
  getPeriodEndLabel,
  getPeriodEndSec,
  isRehearsal,
  type Rotation,
} from '@/game-state';
import type { CueType } from '@/services';

import { BREAK_END_TITLE, DUE_TITLE, formatPairs, WARNING_TITLE } from './alert-text';
import { getWarnings, type Warning } from './warnings';

/** Exceeds the +10 s step. A due time that "Set clock" leaves further behind gets no cue. */
const MAX_DUE_DELAY_SEC = 15;

/** pairsText says who replaces whom. It is present the first time that those pairs are cued. */
export type Cue = { type: CueType; title: string; pairsText?: string };

/** A resolved game and the instant at which it was observed. */
type Snapshot = { game: Game; nowMs: number };

function getSnapshotSec({ game, nowMs }: Snapshot): number {
  return getElapsedSec(game, nowMs);
}

function isSameSwap(a: Rotation, b: Rotation): boolean {
  return (
    a.dueSec === b.dueSec &&
    a.offIds.length === b.offIds.length &&
    a.offIds.every((offId, index) => a.onIds[index] === b.onIds[b.offIds.indexOf(offId)])
  );
}

function getReachedWarnings(snapshot: Snapshot): Warning[] {
  const elapsedSec = getSnapshotSec(snapshot);
  return getWarnings(snapshot.game).filter(({ warnSec }) => warnSec <= elapsedSec);
}

function wasAnnounced(previous: Snapshot, rotation: Rotation): boolean {
  return getReachedWarnings(previous).some((warning) => isSameSwap(warning.rotation, rotation));
}

/** Returns true for a rotation that an undo has brought back, if its warning had been given. */
function wasDoneAfterWarning({ game }: Snapshot, { rotation, warnSec }: Warning): boolean {
  return game.rotations.some(
    (row) => row.doneAtSec !== undefined && row.doneAtSec >= warnSec && isSameSwap(row, rotation),
  );
}

/** Returns the last rotation that has fallen due. An automatic tick-off has already closed it. */
function findDueRotation(previous: Snapshot, current: Snapshot): Rotation | undefined {
  const toSec = getSnapshotSec(current);
  const fromSec = Math.max(getSnapshotSec(previous), toSec - MAX_DUE_DELAY_SEC);
  return current.game.rotations.findLast(
    ({ status, dueSec, doneAtSec }) =>
      fromSec < dueSec && dueSec <= toSec && (status === 'planned' || doneAtSec === dueSec),
  );
}

function findBreakEndCue(previous: Snapshot, current: Snapshot): Cue | undefined {
  const breakEndMs = getBreakEndMs(current.game);
  if (breakEndMs === undefined || previous.game.state !== 'break') return undefined;

  const isCrossed = previous.nowMs < breakEndMs && breakEndMs <= current.nowMs;
  return isCrossed ? { type: 'breakEnd', title: BREAK_END_TITLE } : undefined;
}

/** A period that the user ends early stops short of its previous end, and so gets no cue. */
function findPeriodEndCue(previous: Snapshot, current: Snapshot): Cue | undefined {
  const { game } = current;
  const endSec = getPeriodEndSec(previous.game, game.periodIndex);
  const isCrossed = getSnapshotSec(previous) < endSec && getSnapshotSec(current) === endSec;
  if (!isCrossed) return undefined;

  const cue: Cue = { type: 'periodEnd', title: getPeriodEndLabel(game.config, game.periodIndex) };
  const rotation = findDueRotation(previous, current);
  if (!rotation || wasAnnounced(previous, rotation)) return cue;
  return { ...cue, pairsText: formatPairs(game, rotation) };
}

function findWarningCue(previous: Snapshot, current: Snapshot): Cue | undefined {
  const warning = getReachedWarnings(current).at(-1);
  if (!warning || warning.rotation.dueSec <= getSnapshotSec(current)) return undefined;

  const { rotation } = warning;
  if (wasAnnounced(previous, rotation) || wasDoneAfterWarning(previous, warning)) return undefined;
  return { type: 'warning', title: WARNING_TITLE, pairsText: formatPairs(current.game, rotation) };
}

function findDueCue(previous: Snapshot, current: Snapshot): Cue | undefined {
  const rotation = findDueRotation(previous, current);
  if (!rotation) return undefined;
  if (wasAnnounced(previous, rotation)) return { type: 'due', title: DUE_TITLE };

  // Without a lead time this is the rotation's only cue, so it is a full warning.
  return { type: 'warning', title: DUE_TITLE, pairsText: formatPairs(current.game, rotation) };
}

/**
 * Returns the cue for what happened between two consecutive snapshots, whether time or an action
 * caused it. If several thresholds were crossed, only the last one is cued.
 */
export function findCue(previous: Snapshot, current: Snapshot): Cue | undefined {
  if (previous.game.id !== current.game.id) return undefined;

  // Kick-off discards a rehearsal, including the warnings that it gave.
  const isRehearsalOver = isRehearsal(previous.game) && !isRehearsal(current.game);
  const baseline = isRehearsalOver
    ? { ...previous, game: endRehearsal(previous.game, previous.nowMs) }
    : previous;
  return (
    findBreakEndCue(baseline, current) ??
    findPeriodEndCue(baseline, current) ??
    findWarningCue(baseline, current) ??
    findDueCue(baseline, current)
  );
}
