import { getStartingStatus, isAvailable, isOnField, isRotating } from './lineup';
import type { Game, GamePlayer, PlayerStatus } from '../schema';

export type Stint = { startSec: number; endSec: number; inGoal: boolean };

export type PlayerTime = {
  player: GamePlayer;
  status: PlayerStatus;
  statusSinceSec: number;
  /** Undefined until the player's first event. */
  previousStatus?: PlayerStatus;
  playedSec: number;
  availableSec: number;
  /** An equal share of the time spent in the rotating pool, plus the time in goal. */
  shareSec: number;
  /**
   * Added to playedSec for planning: the pool's average while the player was unavailable or a
   * reserve. Time in goal that does not count is replaced by that average, so it can be negative.
   */
  creditSec: number;
  stints: Stint[];
};

export function getPlanningSec(time: PlayerTime): number {
  return time.playedSec + time.creditSec;
}

/** Returns the fraction of the rotating pool that is on the field: F / N. */
export function getFieldRatio(times: readonly PlayerTime[]): number {
  const pool = times.filter(({ status }) => isRotating(status));
  const fieldCount = pool.filter(({ status }) => status === 'field').length;
  return pool.length === 0 ? 0 : fieldCount / pool.length;
}

function addStint(stints: Stint[], stint: Stint): void {
  const lastStint = stints[stints.length - 1];
  if (lastStint?.endSec === stint.startSec && lastStint.inGoal === stint.inGoal) {
    lastStint.endSec = stint.endSec;
  } else {
    stints.push(stint);
  }
}

/** Updates times in place for an interval in which no status changes. */
function addInterval(game: Game, times: PlayerTime[], startSec: number, endSec: number): void {
  const durationSec = endSec - startSec;
  if (durationSec <= 0) return;

  const averageSec = durationSec * getFieldRatio(times);
  for (const time of times) {
    const { status } = time;
    if (isAvailable(status)) time.availableSec += durationSec;
    if (isOnField(status)) {
      time.playedSec += durationSec;
      addStint(time.stints, { startSec, endSec, inGoal: status === 'goal' });
    }

    if (isRotating(status)) {
      time.shareSec += averageSec;
    } else if (status === 'goal') {
      time.shareSec += durationSec;
      if (!game.config.countsGoalTime) time.creditSec += averageSec - durationSec;
    } else {
      time.creditSec += averageSec;
    }
  }
}

function createPlayerTime(player: GamePlayer): PlayerTime {
  return {
    player,
    status: getStartingStatus(player),
    statusSinceSec: 0,
    playedSec: 0,
    availableSec: 0,
    shareSec: 0,
    creditSec: 0,
    stints: [],
  };
}

/** Replays game.events and returns the totals at endSec, which must not precede the last event. */
export function getPlayerTimes(game: Game, endSec: number): PlayerTime[] {
  const times = game.players.map(createPlayerTime);
  const timesById = new Map(times.map((time) => [time.player.id, time]));

  let startSec = 0;
  for (const { atSec, playerId, status } of game.events) {
    addInterval(game, times, startSec, atSec);
    startSec = atSec;

    const time = timesById.get(playerId);
    if (!time) continue;
    time.previousStatus = time.status;
    time.status = status;
    time.statusSinceSec = atSec;
  }
  addInterval(game, times, startSec, endSec);
  return times;
}
