import { z } from 'zod';

import { gameConfigSchema } from './config';

/** Whole seconds of play since kick-off. Breaks and unplayed time are not counted. */
export const gameSecSchema = z.int().min(0);

export const outReasonSchema = z.enum(['injured', 'left']);

const gamePlayerSchema = z.object({
  id: z.string(),
  name: z.string(),
  number: z.int().optional(),
  /** nonRotating and position are the values before kick-off. getLineup has the current ones. */
  nonRotating: z.boolean(),
  position: z.enum(['field', 'bench', 'unavailable']),
  /** A lower rank gets the longer share when the game cannot be split evenly. */
  tieBreakRank: z.number().optional(),
});

/**
 * 'field' and 'bench' form the rotating pool. A non-rotating player is in 'goal' on the field and
 * a 'reserve' on the bench. An 'absent' player has not arrived.
 */
const playerStatusSchema = z.enum([
  'field',
  'bench',
  'goal',
  'reserve',
  'absent',
  ...outReasonSchema.options,
]);

const lineupEventSchema = z.object({
  atSec: gameSecSchema,
  playerId: z.string(),
  status: playerStatusSchema,
});

const rotationSchema = z.object({
  id: z.string(),
  dueSec: gameSecSchema,
  /** offIds[i] is replaced by onIds[i]. */
  offIds: z.array(z.string()),
  onIds: z.array(z.string()),
  status: z.enum(['planned', 'done', 'skipped']),
  doneAtSec: gameSecSchema.optional(),
  manual: z.boolean(),
});

/** The targets of the latest calculation. They are stored so that they do not drift in between. */
const targetsSchema = z.object({
  calculatedAtSec: gameSecSchema,
  teamSec: gameSecSchema,
  secByPlayerId: z.record(z.string(), gameSecSchema),
});

const lineupActionSchema = z.discriminatedUnion('type', [
  z.object({ type: z.enum(['complete', 'skip', 'edit']), rotationNumber: z.int() }),
  z.object({ type: z.enum(['catchUp', 'reset']) }),
  z.object({
    type: z.enum(['injured', 'left', 'arrival', 'return', 'keeperSwap']),
    playerId: z.string(),
  }),
  z.object({ type: z.literal('substitution'), offId: z.string(), onId: z.string() }),
]);

/** An action with the parts of the game that it replaced. */
const undoEntrySchema = z.object({
  action: lineupActionSchema,
  atSec: gameSecSchema,
  atMs: z.number(),
  eventCount: z.int(),
  closedRotationCount: z.int(),
  plannedRotations: z.array(rotationSchema),
  targets: targetsSchema,
  periodEndTimesSec: z.array(gameSecSchema),
  hadPendingKeeperSwap: z.boolean(),
  didChooseKeeper: z.boolean(),
});

const kickOffStateSchema = z.object({
  /** Done and skipped rows, in the order they were closed, then planned rows by dueSec. */
  rotations: z.array(rotationSchema),
  /** In order of atSec. */
  events: z.array(lineupEventSchema),
  targets: targetsSchema,
});

export const gameSchema = z.object({
  id: z.string(),
  teamId: z.string(),
  teamName: z.string(),
  config: gameConfigSchema,
  /** In lineup order. */
  players: z.array(gamePlayerSchema),
  /** The second-half keeper that was chosen before kick-off. */
  plannedKeeperId: z.string().optional(),
  /** Whether the half-time keeper question is settled. */
  isKeeperChosen: z.boolean(),
  /** "Tick off automatically". */
  autoComplete: z.boolean(),

  state: z.enum(['ready', 'running', 'paused', 'break', 'fullTime', 'finished']),
  /** The clock at runningSince, or its current value while stopped. */
  elapsedSec: z.number().min(0),
  runningSince: z.number().optional(),
  /** Game seconds per real second. */
  clockRate: z.int().min(1),
  /** In a break, the period that has just ended. */
  periodIndex: z.int().min(0),
  periodEndTimesSec: z.array(gameSecSchema).min(1),
  breakStartMs: z.number().optional(),
  startedAt: z.iso.datetime().optional(),

  ...kickOffStateSchema.shape,
  /** Present during a rehearsal only. */
  kickOffState: kickOffStateSchema.optional(),
  undoStack: z.array(undoEntrySchema),
});

export type Game = z.infer<typeof gameSchema>;
export type GamePlayer = z.infer<typeof gamePlayerSchema>;
export type LineupAction = z.infer<typeof lineupActionSchema>;
export type LineupEvent = z.infer<typeof lineupEventSchema>;
export type OutReason = z.infer<typeof outReasonSchema>;
export type PlayerStatus = z.infer<typeof playerStatusSchema>;
export type Rotation = z.infer<typeof rotationSchema>;
export type Targets = z.infer<typeof targetsSchema>;
export type UndoEntry = z.infer<typeof undoEntrySchema>;
