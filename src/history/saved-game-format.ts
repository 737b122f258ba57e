import { z } from 'zod';

import { gameSummarySchema, type GameSummary, type PlayerSummary, type Stint } from '@/game-state';
import { sum } from '@/lib';

/** Run-length encoding of stints: seconds off, seconds on, seconds off, and so on from kick-off. */
const runLengthsSchema = z.array(z.number());

const playerTagSchema = z.enum(['keeper', 'late', 'injured', 'left']);

/** [id, name, number, targetSec, outfield run lengths, goal run lengths, tags] */
const packedPlayerSchema = z.tuple([
  z.string(),
  z.string(),
  z.number().nullable(),
  z.number(),
  runLengthsSchema,
  runLengthsSchema,
  z.array(playerTagSchema),
]);

type PackedPlayer = z.infer<typeof packedPlayerSchema>;

function packStints(stints: readonly Stint[]): number[] {
  return stints.flatMap(({ startSec, endSec }, index) => {
    const previousEndSec = stints[index - 1]?.endSec ?? 0;
    return [startSec - previousEndSec, endSec - startSec];
  });
}

function unpackStints(runLengthsSec: readonly number[], inGoal: boolean): Stint[] {
  const stints: Stint[] = [];
  let startSec = 0;
  let isOnField = false;
  for (const lengthSec of runLengthsSec) {
    if (isOnField) stints.push({ startSec, endSec: startSec + lengthSec, inGoal });
    startSec += lengthSec;
    isOnField = !isOnField;
  }
  return stints;
}

function packPlayer(player: PlayerSummary): PackedPlayer {
  const tags: z.infer<typeof playerTagSchema>[] = [];
  if (player.isKeeper) tags.push('keeper');
  if (player.arrivedLate) tags.push('late');
  if (player.outReason) tags.push(player.outReason);

  return [
    player.id,
    player.name,
    player.number ?? null,
    player.targetSec,
    packStints(player.stints.filter((stint) => !stint.inGoal)),
    packStints(player.stints.filter((stint) => stint.inGoal)),
    tags,
  ];
}

function unpackPlayer(packedPlayer: PackedPlayer): PlayerSummary {
  const [id, name, number, targetSec, outfieldRunLengths, goalRunLengths, tags] = packedPlayer;
  const stints = unpackStints(outfieldRunLengths, false)
    .concat(unpackStints(goalRunLengths, true))
    .sort((a, b) => a.startSec - b.startSec);

  return {
    id,
    name,
    number: number ?? undefined,
    playedSec: sum(stints.map(({ startSec, endSec }) => endSec - startSec)),
    targetSec,
    stints,
    isKeeper: tags.includes('keeper'),
    outReason: tags.find((tag) => tag === 'injured' || tag === 'left'),
    arrivedLate: tags.includes('late'),
  };
}

/** Parses the result of packGame. Players are packed because Android limits storage to 6 MB. */
export const savedGameSchema = gameSummarySchema.extend({
  players: z.array(packedPlayerSchema.transform(unpackPlayer)),
});

export function packGame(game: GameSummary): z.input<typeof savedGameSchema> {
  return { ...game, players: game.players.map(packPlayer) };
}
