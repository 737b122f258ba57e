import { z } from 'zod';

import { clamp, sum } from '@/lib';
import { getSpreadSec } from '@/rotation';

import { getCurrentSec } from './clock/clock';
import { getOutReason, isAvailable } from './lineup/lineup';
import { isComparedPlayer } from './lineup/planned-keeper';
import { getPlanningSec, getPlayerTimes, type PlayerTime } from './lineup/played-time';
import { getIndividualTargetSec } from './lineup/player-stats';
import { type Game, gameSecSchema, outReasonSchema } from './schema';

/** A game that ends within this of config.lengthSec is not marked endedEarly. */
const FULL_LENGTH_TOLERANCE_SEC = 60;

const playerSummarySchema = z.object({
  id: z.string(),
  name: z.string(),
  number: z.int().optional(),
  playedSec: gameSecSchema,
  /** Covers only the time that the player was available. The deviation is playedSec − targetSec. */
  targetSec: gameSecSchema,
  stints: z.array(
    z.object({ startSec: gameSecSchema, endSec: gameSecSchema, inGoal: z.boolean() }),
  ),
  /** Listed apart under "In goal", with targetSec equal to playedSec. */
  isKeeper: z.boolean(),
  /** Set if the player was out at the end. They are then not part of spreadSec. */
  outReason: outReasonSchema.optional(),
  arrivedLate: z.boolean(),
});

export const gameSummarySchema = z.object({
  id: z.string(),
  teamId: z.string(),
  teamName: z.string(),
  startedAt: z.iso.datetime(),
  /** The time that was played. */
  lengthSec: gameSecSchema,
  /** The scheduled number of periods: 1, 2 or 4. */
  periodCount: z.int().min(1),
  /** One entry for each period that started. The last one equals lengthSec. */
  periodEndTimesSec: z.array(gameSecSchema),
  endedEarly: z.boolean(),
  doneRotationCount: z.int().min(0),
  rotationCount: z.int().min(0),
  /** The target of a rotating player who was available throughout. */
  targetSec: gameSecSchema,
  /** The largest minus the smallest deviation, without keepers and players who were out. */
  spreadSec: gameSecSchema,
  /** In lineup order, without those who were never available. */
  players: z.array(playerSummarySchema),
});

export type GameSummary = z.infer<typeof gameSummarySchema>;
export type PlayerSummary = z.infer<typeof playerSummarySchema>;

export function getDeviationSec(player: PlayerSummary): number {
  return player.playedSec - player.targetSec;
}

function getComparedTargetSec(time: PlayerTime, teamTargetSec: number): number {
  return Math.round(clamp(teamTargetSec - time.creditSec, 0, time.availableSec));
}

function hasArrivedLate(game: Game, { player }: PlayerTime): boolean {
  const arrivalSec = game.events.find(({ playerId }) => playerId === player.id)?.atSec ?? 0;
  return player.position === 'unavailable' && arrivalSec > 0;
}

function createPlayerSummary(game: Game, time: PlayerTime, teamTargetSec: number): PlayerSummary {
  const { player, status, playedSec, availableSec, stints } = time;
  const isCompared = isComparedPlayer(game, time);
  const wasOnlyInGoal = playedSec === availableSec && stints.every(({ inGoal }) => inGoal);
  return {
    id: player.id,
    name: player.name,
    number: player.number,
    playedSec,
    targetSec: isCompared
      ? getComparedTargetSec(time, teamTargetSec)
      : getIndividualTargetSec(time),
    stints,
    isKeeper: !isCompared && (isAvailable(status) || wasOnlyInGoal),
    outReason: getOutReason(status),
    arrivedLate: hasArrivedLate(game, time),
  };
}

/** Returns the record of a game after endGame. Throws a RangeError if it has not kicked off. */
export function getGameSummary(game: Game): GameSummary {
  if (game.startedAt === undefined) {
    throw new RangeError(`game.startedAt must be set, received a game in state ${game.state}`);
  }

  const lengthSec = getCurrentSec(game);
  const times = getPlayerTimes(game, lengthSec).filter(
    ({ status, availableSec }) => isAvailable(status) || availableSec > 0,
  );
  const comparedTimes = times.filter((time) => isComparedPlayer(game, time));
  const targetSec = sum(comparedTimes.map(getPlanningSec)) / Math.max(1, comparedTimes.length);
  const deviationsSec = comparedTimes.map(
    (time) => time.playedSec - getComparedTargetSec(time, targetSec),
  );

  return {
    id: game.id,
    teamId: game.teamId,
    teamName: game.teamName,
    startedAt: game.startedAt,
    lengthSec,
    periodCount: game.periodEndTimesSec.length,
    periodEndTimesSec: [...game.periodEndTimesSec.slice(0, game.periodIndex), lengthSec],
    endedEarly: game.config.lengthSec - lengthSec > FULL_LENGTH_TOLERANCE_SEC,
    doneRotationCount: game.rotations.filter(({ status }) => status === 'done').length,
    rotationCount: game.rotations.length,
    targetSec: Math.round(targetSec),
    spreadSec: getSpreadSec(deviationsSec),
    players: times.map((time) => createPlayerSummary(game, time, targetSec)),
  };
}
