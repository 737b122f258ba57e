import type { Side } from '@/components/plan';
import {
  type ClockReading,
  type Game,
  getBreakEndMs,
  getLineup,
  getNextRotation,
  getOverdueRotations,
  isCatchUpNeeded,
  isKeeperChoiceDue,
  isPeriodInProgress,
  isPlayOver,
  type OutReason,
} from '@/game-state';

export type GameSheet =
  | { type: 'menu' }
  | { type: 'player'; playerId: string }
  /** side is the move that playerId makes. */
  | { type: 'substitute'; playerId: string; side: Side }
  | { type: 'arrival' }
  | { type: 'halfTimeKeeper' }
  /** With outReason, the keeper also leaves the game. */
  | { type: 'newKeeper'; keeperId: string; outReason?: OutReason }
  | { type: 'rotation'; rotationId: string }
  | { type: 'replacement'; rotationId: string; playerId: string }
  /** onAnswered continues the action that the question interrupted. */
  | { type: 'catchUp'; onAnswered?: () => void }
  | { type: 'setClock'; reading?: ClockReading }
  | { type: 'confirmClock'; reading: ClockReading; gameSec: number }
  | { type: 'endPeriod' }
  | { type: 'endGame' }
  | { type: 'cancelGame' };

/** A sheet that opens unprompted. Once dismissed, it opens again only under another key. */
type GamePrompt = { key: string; sheet: GameSheet };

export function getGamePrompt(game: Game, nowMs: number): GamePrompt | undefined {
  if (isCatchUpNeeded(game, nowMs)) {
    const rotationIds = getOverdueRotations(game, nowMs).map(({ id }) => id);
    return { key: `catchUp:${rotationIds.join()}`, sheet: { type: 'catchUp' } };
  }
  if (isKeeperChoiceDue(game)) {
    return { key: `keeper:${getBreakEndMs(game)}`, sheet: { type: 'halfTimeKeeper' } };
  }
  return undefined;
}

/** Returns false once the clock has moved the game past what an open sheet asks about. */
export function isSheetApplicable(sheet: GameSheet, game: Game, nowMs: number): boolean {
  switch (sheet.type) {
    case 'rotation':
    case 'replacement':
      return (
        getNextRotation(game, nowMs)?.rotation.id === sheet.rotationId &&
        !isCatchUpNeeded(game, nowMs)
      );
    case 'substitute': {
      // A catch-up or an automatic tick-off can make the move, which the sheet would then reverse.
      const players = getLineup(game)[sheet.side === 'off' ? 'field' : 'bench'];
      return !isPlayOver(game) && players.some(({ id }) => id === sheet.playerId);
    }
    case 'arrival':
    case 'newKeeper':
      return !isPlayOver(game);
    case 'endPeriod':
      return isPeriodInProgress(game);
    default:
      return true;
  }
}
