import type { GamePlayer } from '@/game-state';

export type Position = GamePlayer['position'];

/** nonRotating is the flag for this game, which may differ from the roster's. */
export type DraftPlayer = Omit<GamePlayer, 'position'>;

export type StartingLineup = Record<Position, readonly DraftPlayer[]> & {
  onFieldCount: number;
  plannedKeeperId?: string;
};

/** As the target of a move, index is the player's index afterwards, clamped to the list. */
export type LineupSlot = { position: Position; index: number };

export const POSITIONS = ['field', 'bench', 'unavailable'] as const;

export function isRotating(player: DraftPlayer): boolean {
  return !player.nonRotating;
}

/** Returns every player with their position, in lineup order. */
export function listPlayers(lineup: StartingLineup): GamePlayer[] {
  return POSITIONS.flatMap((position) =>
    lineup[position].map((player) => ({ ...player, position })),
  );
}

export function listAvailablePlayers(lineup: StartingLineup): DraftPlayer[] {
  return [...lineup.field, ...lineup.bench];
}

/** Throws a RangeError if playerId is not in the lineup. */
export function getSlot(lineup: StartingLineup, playerId: string): LineupSlot {
  for (const position of POSITIONS) {
    const index = lineup[position].findIndex(({ id }) => id === playerId);
    if (index >= 0) return { position, index };
  }
  throw new RangeError(`playerId must be in the lineup, received ${playerId}`);
}

/** Moves only this player, so the field may exceed onFieldCount. */
export function insertPlayer(
  lineup: StartingLineup,
  player: DraftPlayer,
  { position, index }: LineupSlot,
): StartingLineup {
  const isOtherPlayer = ({ id }: DraftPlayer): boolean => id !== player.id;
  const lists = {
    field: lineup.field.filter(isOtherPlayer),
    bench: lineup.bench.filter(isOtherPlayer),
    unavailable: lineup.unavailable.filter(isOtherPlayer),
  };
  lists[position].splice(index, 0, player);
  return { ...lineup, ...lists };
}

/** Moves the first count rotating bench players to the end of the field. */
function promoteBenchPlayers(lineup: StartingLineup, count: number): StartingLineup {
  const promotedPlayers = lineup.bench.filter(isRotating).slice(0, count);
  return {
    ...lineup,
    field: [...lineup.field, ...promotedPlayers],
    bench: lineup.bench.filter((player) => !promotedPlayers.includes(player)),
  };
}

/** Fills the field from the bench, or reduces it to onFieldCount, rotating players first. */
export function fitField(lineup: StartingLineup): StartingLineup {
  const vacancyCount = lineup.onFieldCount - lineup.field.length;
  if (vacancyCount >= 0) return promoteBenchPlayers(lineup, vacancyCount);

  const excessPlayers = sortNonRotatingFirst(lineup.field).slice(lineup.onFieldCount);
  return {
    ...lineup,
    field: lineup.field.filter((player) => !excessPlayers.includes(player)),
    bench: [...excessPlayers, ...lineup.bench],
  };
}

function sortNonRotatingFirst(players: readonly DraftPlayer[]): DraftPlayer[] {
  return [...players.filter((player) => player.nonRotating), ...players.filter(isRotating)];
}

/** Starts the non-rotating players, then the others in the order of players. */
export function proposeLineup(
  players: readonly DraftPlayer[],
  onFieldCount: number,
): StartingLineup {
  return fitField({
    field: sortNonRotatingFirst(players),
    bench: [],
    unavailable: [],
    onFieldCount,
  });
}

/**
 * A move onto a full field displaces its last rotating player, and is refused if it has none.
 * The first rotating bench player replaces a field player who becomes unavailable.
 */
export function movePlayer(
  lineup: StartingLineup,
  player: DraftPlayer,
  target: LineupSlot,
): StartingLineup {
  const moved = insertPlayer(lineup, player, target);

  if (moved.field.length > lineup.onFieldCount) {
    const displacedPlayer = lineup.field.findLast(isRotating);
    if (!displacedPlayer) return lineup;
    return insertPlayer(moved, displacedPlayer, { position: 'bench', index: 0 });
  }

  const needsReplacement =
    target.position === 'unavailable' && moved.field.length < lineup.field.length;
  return needsReplacement ? promoteBenchPlayers(moved, 1) : moved;
}

/** Returns the end of the list at position. A non-rotating player heads the field instead. */
export function getDefaultSlot(player: DraftPlayer, position: Position): LineupSlot {
  return { position, index: position === 'field' && player.nonRotating ? 0 : Infinity };
}

export function moveToPosition(
  lineup: StartingLineup,
  player: DraftPlayer,
  position: Position,
): StartingLineup {
  return movePlayer(lineup, player, getDefaultSlot(player, position));
}

export function mapPlayers(
  lineup: StartingLineup,
  mapPlayer: (player: DraftPlayer) => DraftPlayer,
): StartingLineup {
  return {
    ...lineup,
    field: lineup.field.map(mapPlayer),
    bench: lineup.bench.map(mapPlayer),
    unavailable: lineup.unavailable.map(mapPlayer),
  };
}

export function swapPlayers(
  lineup: StartingLineup,
  first: DraftPlayer,
  second: DraftPlayer,
): StartingLineup {
  return mapPlayers(lineup, (player) => {
    if (player.id === first.id) return second;
    return player.id === second.id ? first : player;
  });
}
