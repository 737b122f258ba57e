import { z } from 'zod';

import { gameSummarySchema, type GameSummary, type PlayerSummary } from '@/game-state';
import { getTotalSec } from '@/lib';

import { decodeStints, encodeStints, getBoundariesSec } from './stint-encoding';

const playerTagSchema = z.enum(['keeper', 'late', 'injured', 'left']);

/** [id, name, number, targetSec, encodedStints, ...tags] */
const packedPlayerSchema = z.tuple(
  [z.string(), z.string(), z.number().nullable(), z.number(), z.string()],
  playerTagSchema,
);

const packedGameSchema = gameSummarySchema.extend({
  boundariesSec: z.array(z.number()),
  players: z.array(packedPlayerSchema),
});

type PackedPlayer = z.infer<typeof packedPlayerSchema>;
type PackedGame = z.infer<typeof packedGameSchema>;

function packPlayer(player: PlayerSummary, boundariesSec: readonly number[]): PackedPlayer {
  const tags: z.infer<typeof playerTagSchema>[] = [];
  if (player.isKeeper) tags.push('keeper');
  if (player.arrivedLate) tags.push('late');
  if (player.outReason) tags.push(player.outReason);

  const encodedStints = encodeStints(player.stints, boundariesSec);
  return [player.id, player.name, player.number ?? null, player.targetSec, encodedStints, ...tags];
}

function unpackPlayer(packedPlayer: PackedPlayer, boundariesSec: readonly number[]): PlayerSummary {
  const [id, name, number, targetSec, encodedStints, ...tags] = packedPlayer;
  const stints = decodeStints(encodedStints, boundariesSec);
  return {
    id,
    name,
    number: number ?? undefined,
    playedSec: getTotalSec(stints),
    targetSec,
    stints,
    isKeeper: tags.includes('keeper'),
    outReason: tags.find((tag) => tag === 'injured' || tag === 'left'),
    arrivedLate: tags.includes('late'),
  };
}

/** A game is packed because Android limits the app's storage to 6 MB. */
export function packGame(game: GameSummary): PackedGame {
  const boundariesSec = getBoundariesSec(game.players.flatMap((player) => player.stints));
  const players = game.players.map((player) => packPlayer(player, boundariesSec));
  return { ...game, boundariesSec, players };
}

function unpackGame({ boundariesSec, players, ...game }: PackedGame): GameSummary {
  return { ...game, players: players.map((player) => unpackPlayer(player, boundariesSec)) };
}

/** Parses the result of packGame. */
export const savedGameSchema = packedGameSchema.transform(unpackGame);
