import type { Game, GamePlayer, OutReason, PlayerStatus } from '../schema';

type LineupSource = Pick<Game, 'players' | 'events'>;

/** A player with their current position and nonRotating flag. */
export type LineupPlayer = GamePlayer & {
  /** An unavailable player without outReason has not arrived. */
  outReason?: OutReason;
};

/** Each list is in lineup order, with non-rotating players last. */
export type Lineup = Record<GamePlayer['position'], LineupPlayer[]>;

const POSITION_BY_STATUS: Record<PlayerStatus, GamePlayer['position']> = {
  field: 'field',
  goal: 'field',
  bench: 'bench',
  reserve: 'bench',
  absent: 'unavailable',
  injured: 'unavailable',
  left: 'unavailable',
};

export function isOnField(status: PlayerStatus): boolean {
  return POSITION_BY_STATUS[status] === 'field';
}

export function isAvailable(status: PlayerStatus): boolean {
  return POSITION_BY_STATUS[status] !== 'unavailable';
}

export function isRotating(status: PlayerStatus | undefined): status is 'field' | 'bench' {
  return status === 'field' || status === 'bench';
}

export function getOutReason(status: PlayerStatus): OutReason | undefined {
  return status === 'injured' || status === 'left' ? status : undefined;
}

export function getStartingStatus({ position, nonRotating }: GamePlayer): PlayerStatus {
  if (position === 'unavailable') return 'absent';
  if (!nonRotating) return position;
  return position === 'field' ? 'goal' : 'reserve';
}

/** Returns each player's status after all events, in lineup order. */
export function getStatuses({ players, events }: LineupSource): Map<string, PlayerStatus> {
  const statuses = new Map(players.map((player) => [player.id, getStartingStatus(player)]));
  for (const { playerId, status } of events) statuses.set(playerId, status);
  return statuses;
}

/** Returns the id of the first non-rotating player on the field. */
export function getKeeperId(game: LineupSource): string | undefined {
  const statuses = getStatuses(game);
  return game.players.find(({ id }) => statuses.get(id) === 'goal')?.id;
}

/** Returns the snapshot of the player. Throws a RangeError if playerId is not in the game. */
export function getPlayer({ players }: Pick<Game, 'players'>, playerId: string): GamePlayer {
  const player = players.find(({ id }) => id === playerId);
  if (!player) throw new RangeError(`playerId must be in game.players, received ${playerId}`);
  return player;
}

export function createLineupPlayer(player: GamePlayer, status: PlayerStatus): LineupPlayer {
  return {
    ...player,
    position: POSITION_BY_STATUS[status],
    nonRotating: status === 'goal' || status === 'reserve',
    outReason: getOutReason(status),
  };
}

export function getLineup(game: LineupSource): Lineup {
  const players = [...getStatuses(game)].map(([playerId, status]) =>
    createLineupPlayer(getPlayer(game, playerId), status),
  );
  const rotatingPlayers = players.filter((player) => !player.nonRotating);
  const nonRotatingPlayers = players.filter((player) => player.nonRotating);

  const lineup: Lineup = { field: [], bench: [], unavailable: [] };
  for (const player of [...rotatingPlayers, ...nonRotatingPlayers]) {
    lineup[player.position].push(player);
  }
  return lineup;
}

/** Returns how many players the field lacks. Above 0, the team is playing short. */
export function getMissingPlayerCount(game: Game): number {
  const fieldCount = [...getStatuses(game).values()].filter(isOnField).length;
  return Math.max(0, game.config.onFieldCount - fieldCount);
}
