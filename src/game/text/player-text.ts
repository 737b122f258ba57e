import { KEEPER_TEXT } from '@/components/keeper-text';
import {
  type Game,
  getWholeElapsedSec,
  type LineupPlayer,
  type OutReason,
  type PlayerGameStat,
} from '@/game-state';
import { formatDuration } from '@/lib';

import { formatTimePhrase } from './rotation-text';

export function formatPlayerPosition(
  { position, nonRotating, outReason }: LineupPlayer,
  keeperText = KEEPER_TEXT,
): string {
  if (position === 'field') return nonRotating ? keeperText.positionLabel : 'On the field';
  if (position === 'bench') return 'On the bench';
  if (outReason === undefined) return 'Not here';
  return outReason === 'injured' ? 'Injured' : 'Left early';
}

export function formatExitTitle(name: string, reason: OutReason): string {
  return reason === 'injured' ? `${name} is injured` : `${name} has left`;
}

export function formatArrivalTitle(name: string, outReason: OutReason | undefined): string {
  return outReason ? `${name} is back` : `${name} has arrived`;
}

/** Returns when an available player is next on or off, such as "Off at 15:00, in 2:40". */
export function formatNextChange(game: Game, stat: PlayerGameStat, nowMs: number): string {
  const { player, nextChange } = stat;
  if (!nextChange) return player.position === 'field' ? 'On until the end' : 'Not planned to go on';

  const direction = nextChange.direction === 'on' ? 'On' : 'Off';
  const waitSec = nextChange.atSec - getWholeElapsedSec(game, nowMs);
  if (waitSec <= 0) return `Due ${nextChange.direction} now`;
  return `${direction} ${formatTimePhrase(game, nextChange.atSec)}, in ${formatDuration(waitSec)}`;
}
