import {
  editRotation,
  formatEditError,
  getClockReading,
  getLineupBeforeRotation,
  getRotationPairs,
  parseClockReading,
  type ClockReading,
  type Game,
  type GamePlayer,
  type Rotation,
  type RotationPair,
} from '@/game-state';

import type { Side } from '../SideLabel';

export type RotationDraft = { id: string; reading: ClockReading; pairs: readonly RotationPair[] };

/** One player's position in a draft. */
export type PairSlot = { pairIndex: number; side: Side };

/** The rotating players who can come off, and those who can go on. */
export type Candidates = Record<Side, GamePlayer[]>;

export type DraftResult = { ok: true; game: Game } | { ok: false; message: string };

export function createDraft(game: Game, rotation: Rotation): RotationDraft {
  return {
    id: rotation.id,
    reading: getClockReading(game, rotation.dueSec),
    pairs: getRotationPairs(game, rotation),
  };
}

function getPlayerIds({ pairs }: RotationDraft, side: Side): string[] {
  return pairs.map((pair) => pair[side].id);
}

export function isSameDraft(a: RotationDraft, b: RotationDraft): boolean {
  return (
    a.reading.periodIndex === b.reading.periodIndex &&
    a.reading.clockSec === b.reading.clockSec &&
    getPlayerIds(a, 'off').join() === getPlayerIds(b, 'off').join() &&
    getPlayerIds(a, 'on').join() === getPlayerIds(b, 'on').join()
  );
}

export function getCandidates(game: Game, rotationId: string): Candidates {
  const { field, bench } = getLineupBeforeRotation(game, rotationId);
  return {
    off: field.filter((player) => !player.nonRotating),
    on: bench.filter((player) => !player.nonRotating),
  };
}

/** Puts player in slot. A player who is already in another pair exchanges partners. */
export function assignSlot(
  pairs: readonly RotationPair[],
  { pairIndex, side }: PairSlot,
  player: GamePlayer,
): RotationPair[] {
  const replacedPlayer = pairs[pairIndex]?.[side];
  return pairs.map((pair, index) => {
    if (index === pairIndex) return { ...pair, [side]: player };
    return pair[side].id === player.id ? { ...pair, [side]: replacedPlayer } : pair;
  });
}

/** Returns undefined if every field player or every bench player is already in pairs. */
export function findUnusedPair(
  pairs: readonly RotationPair[],
  candidates: Candidates,
): RotationPair | undefined {
  const usedIds = new Set(pairs.flatMap((pair) => [pair.off.id, pair.on.id]));
  const off = candidates.off.find(({ id }) => !usedIds.has(id));
  const on = candidates.on.find(({ id }) => !usedIds.has(id));
  return off && on && { off, on };
}

export function applyDraft(game: Game, draft: RotationDraft, nowMs: number): DraftResult {
  const dueSec = parseClockReading(game, draft.reading);
  if (dueSec === undefined) {
    return { ok: false, message: 'The clock doesn’t reach that time in this game.' };
  }

  const offIds = getPlayerIds(draft, 'off');
  const onIds = getPlayerIds(draft, 'on');
  const result = editRotation(game, { id: draft.id, dueSec, offIds, onIds }, nowMs);
  return result.ok ? result : { ok: false, message: formatEditError(game, result.error) };
}
