import type { PlannedRotation } from '@/rotation';

import { getStatuses } from './lineup';
import type { Game, LineupEvent } from '../schema';

export type KeeperSwap = { outgoingId: string; incomingId: string };

export function appendEvents(game: Game, events: readonly LineupEvent[]): Game {
  return { ...game, events: [...game.events, ...events] };
}

/** An event that is recorded for an earlier time must not precede this one. */
export function getLastEventSec(game: Game): number {
  return game.events[game.events.length - 1]?.atSec ?? 0;
}

export function createRotationEvents(rotation: PlannedRotation, atSec: number): LineupEvent[] {
  return [
    ...rotation.offIds.map((playerId): LineupEvent => ({ atSec, playerId, status: 'bench' })),
    ...rotation.onIds.map((playerId): LineupEvent => ({ atSec, playerId, status: 'field' })),
  ];
}

/** The outgoing keeper joins the rotating pool in the position that the incoming one leaves. */
export function appendKeeperSwap(game: Game, swap: KeeperSwap, atSec: number): Game {
  const isIncomingOnField = getStatuses(game).get(swap.incomingId) === 'field';
  return appendEvents(game, [
    { atSec, playerId: swap.incomingId, status: 'goal' },
    { atSec, playerId: swap.outgoingId, status: isIncomingOnField ? 'field' : 'bench' },
  ]);
}
