/**
 * The pure game model. A transition is `(game, ...arguments, nowMs) => Game` and returns the same
 * reference if it does not apply. A selector never plans, and expects a game from resolveGame.
 * Times named `…Sec` are game time: seconds of play since kick-off, whatever the clock's direction.
 */

// Data
export {
  DEFAULT_GAME_CONFIG,
  GAME_CONFIG_RANGES,
  type GameConfig,
  gameConfigSchema,
} from './config';
export { createGame, type GameInput } from './create-game';
export { type Game, type GamePlayer, gameSchema, type OutReason, type Rotation } from './schema';

// Changes that time alone causes
export { getNextResolveMs, resolveGame } from './resolve';

// Clock transitions
export {
  adjustClock,
  canAdjustClock,
  CLOCK_STEP_SEC,
  getSubsMovedByClock,
  setClock,
} from './clock/clock-adjustment';
export {
  endGame,
  endPeriod,
  endRehearsal,
  hasKickedOff,
  pauseClock,
  startClock,
  startFastForward,
  stopFastForward,
} from './clock/clock-transitions';

// Lineup transitions
export { keepKeeper, swapKeeper } from './lineup/keeper';
export {
  markPlayerAvailable,
  markPlayerOut,
  type PlayerExit,
  substitutePlayer,
} from './lineup/player-transitions';
export {
  backdateRotation,
  canBackdateRotation,
  catchUpRotations,
  completeRotation,
  completeRotationOnTime,
  setAutoComplete,
  skipRotation,
} from './rotations/rotation-transitions';
export { getUndoDescription, undoLastAction } from './undo/undo';

// Plan editing, before and during the game
export { formatEditError } from './plan/edit-error-text';
export { editRotation, replaceRotationPlayer, resetPlan } from './plan/plan-edit';
export { getLineupBeforeRotation } from './plan/projection';

// Clock selectors
export {
  getBreakEndMs,
  getBreakRemainingSec,
  getElapsedSec,
  getEpochMs,
  getRemainingSec,
  getWholeElapsedSec,
  isFastForwarding,
  isRehearsal,
} from './clock/clock';
export {
  type ClockReading,
  formatClock,
  formatGameTime,
  getBreakLabelAt,
  getClockReading,
  getCurrentPeriodLabel,
  getPeriodEndLabel,
  getPeriodLabel,
  hasPeriodInTime,
  parseClockReading,
} from './clock/clock-display';
export {
  getBreakTimesSec,
  getGameLengthSec,
  getPeriodCount,
  getPeriodEndSec,
  getPeriodStartSec,
  isLastPeriod,
  isPeriodInProgress,
  isPlayOver,
} from './clock/periods';

// Lineup and plan selectors
export { type GameChange, getGameChange } from './game-change';
export { getKeeperCandidates, isKeeperChoiceDue } from './lineup/keeper';
export {
  getKeeperId,
  getLineup,
  getMissingPlayerCount,
  getPlayer,
  type LineupPlayer,
} from './lineup/lineup';
export { getPlanBalance, getPlanOutline, type PlanBalance } from './plan/plan-balance';
export { getPendingKeeperSwap } from './lineup/planned-keeper';
export type { Stint } from './lineup/played-time';
export { getPlayerStats, type PlayerGameStat } from './lineup/player-stats';
export {
  getNextRotation,
  getOverdueRotations,
  getPlannedRotations,
  getRotationNumber,
  getRotationPairs,
  hasManualRotations,
  isCatchUpNeeded,
  isRotationLate,
  type NextRotation,
  type RotationPair,
  type RotationPhase,
} from './rotations/rotations';
export { getTeamTargetSec } from './plan/targets';

// Summary
export {
  type GameSummary,
  gameSummarySchema,
  getDeviationSec,
  getGameSummary,
  type PlayerSummary,
} from './summary';
