import type { PlanContext } from '../context';
import type { PlanPlayer } from '../types';

/** A player's state within one candidate plan. Each candidate mutates its own copies. */
export type PoolPlayer = {
  readonly id: string;
  /** The index in PlanInput.players. The outgoing keeper takes over that of the incoming one. */
  readonly lineupIndex: number;
  readonly tieBreakRank: number;
  readonly lockedUntilSec: number;
  readonly targetSec: number;
  /** The time at which the player leaves the pool. */
  readonly exitSec: number;
  playedSec: number;
  positionSinceSec: number;
};

export type Lineup = { field: readonly PoolPlayer[]; bench: readonly PoolPlayer[] };

export type Pair = { off: PoolPlayer; on: PoolPlayer };

function createPoolPlayer(
  context: PlanContext,
  player: Omit<PlanPlayer, 'position'>,
  lineupIndex: number,
): PoolPlayer {
  const { keeperChange, lengthSec, targetsSec } = context;
  const isIncomingKeeper = player.id === keeperChange?.incomingId;
  return {
    id: player.id,
    lineupIndex,
    tieBreakRank: player.tieBreakRank ?? 0,
    lockedUntilSec: player.lockedUntilSec ?? 0,
    targetSec: targetsSec.get(player.id) ?? 0,
    exitSec: isIncomingKeeper ? keeperChange.atSec : lengthSec,
    playedSec: player.playedSec + (isIncomingKeeper ? keeperChange.incomingCreditSec : 0),
    positionSinceSec: player.positionSinceSec ?? 0,
  };
}

export function createLineup(context: PlanContext): Lineup {
  const lineup: { field: PoolPlayer[]; bench: PoolPlayer[] } = { field: [], bench: [] };
  context.players.forEach((player, index) => {
    lineup[player.position].push(createPoolPlayer(context, player, index));
  });
  return lineup;
}

/** Replaces the incoming keeper with the outgoing one if the change is due at timeSec. */
export function applyKeeperChange(context: PlanContext, lineup: Lineup, timeSec: number): Lineup {
  if (context.keeperChange?.atSec !== timeSec) return lineup;
  const { incomingId, outgoingId, outgoingPlayedSec, outgoingTieBreakRank } = context.keeperChange;
  const outgoing = {
    id: outgoingId,
    playedSec: outgoingPlayedSec,
    positionSinceSec: timeSec,
    tieBreakRank: outgoingTieBreakRank,
  };

  function replaceKeeper(player: PoolPlayer): PoolPlayer {
    if (player.id !== incomingId) return player;
    return createPoolPlayer(context, outgoing, player.lineupIndex);
  }

  return { field: lineup.field.map(replaceKeeper), bench: lineup.bench.map(replaceKeeper) };
}

/** Appends the swapped players, which leaves both lists nearly sorted for the next rotation. */
export function applyPairs(lineup: Lineup, pairs: readonly Pair[]): Lineup {
  const field = lineup.field.slice();
  const bench = lineup.bench.slice();
  for (const { off, on } of pairs) {
    field.splice(field.indexOf(off), 1);
    bench.splice(bench.indexOf(on), 1);
    field.push(on);
    bench.push(off);
  }
  return { field, bench };
}
