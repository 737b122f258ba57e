import {
  type Game,
  getNextRotation,
  isCatchUpNeeded,
  isFastForwarding,
  isPlayOver,
  isRehearsal,
} from '@/game-state';

export type GameActionId =
  | 'start'
  | 'pause'
  | 'resume'
  | 'normalSpeed'
  | 'startPeriod'
  | 'rehearse'
  | 'fastForward'
  | 'endRehearsal'
  | 'complete'
  | 'catchUp'
  | 'undo'
  | 'endGame';

type GameControls = {
  /** Left to right: the clock, the tick-off, then ×10 or Undo. The order holds in every state. */
  actionIds: GameActionId[];
  /** The action that the coach most likely needs next. */
  mainActionId: GameActionId;
};

function getRunningControls(game: Game, tickOffIds: GameActionId[]): GameControls {
  const isSynchronizing = isFastForwarding(game) && !isRehearsal(game);
  const middleIds: GameActionId[] = isSynchronizing ? ['normalSpeed'] : tickOffIds;
  return { actionIds: ['pause', ...middleIds, 'undo'], mainActionId: middleIds[0] ?? 'pause' };
}

export function getGameControls(game: Game, nowMs: number): GameControls {
  if (game.state === 'ready') return { actionIds: ['start', 'rehearse'], mainActionId: 'start' };
  if (isPlayOver(game)) {
    const endId = isRehearsal(game) ? 'endRehearsal' : 'endGame';
    return { actionIds: [endId, 'undo'], mainActionId: endId };
  }

  const next = getNextRotation(game, nowMs);
  const tickOffId = isCatchUpNeeded(game, nowMs) ? 'catchUp' : 'complete';
  const isDue = next !== undefined && next.dueInSec <= 0;
  const canTickOff = game.state === 'break' ? isDue : next !== undefined;
  const tickOffIds: GameActionId[] = canTickOff ? [tickOffId] : [];
  if (game.state === 'running') return getRunningControls(game, tickOffIds);

  if (isRehearsal(game)) {
    const mainActionId = isDue ? tickOffId : 'fastForward';
    return { actionIds: ['endRehearsal', ...tickOffIds, 'fastForward'], mainActionId };
  }
  if (game.state === 'break') {
    const mainActionId = isDue ? tickOffId : 'startPeriod';
    return { actionIds: ['startPeriod', ...tickOffIds, 'undo'], mainActionId };
  }
  return { actionIds: ['resume', ...tickOffIds, 'fastForward'], mainActionId: 'resume' };
}

/** Returns false while play needs nothing from the coach, so that no button is highlighted. */
export function isActionDue(actionId: GameActionId, game: Game, nowMs: number): boolean {
  if (actionId === 'complete') return getNextRotation(game, nowMs)?.phase !== 'upcoming';
  return actionId !== 'pause';
}
