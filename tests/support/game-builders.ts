import {
  createGame,
  DEFAULT_GAME_CONFIG,
  endGame,
  type Game,
  type GameConfig,
  gameConfigSchema,
  type GamePlayer,
  getBreakTimesSec,
  pauseClock,
  resolveGame,
  startClock,
} from '@/game-state';
import { MS_PER_SEC } from '@/lib';

/** Saturday 9 January 2027, 10:00 UTC. A built game shows its elapsedSec at this instant. */
export const NOW_MS = Date.UTC(2027, 0, 9, 10);

export const SEC_PER_WEEK = 7 * 24 * 60 * 60;

/** The pairs of the first rotation of the default game. */
export const FIRST_PAIRS_TEXT = 'Kai on for Ava. Isla on for Noah. Finn on for Mia.';

const SHIRT_NUMBER_BY_NAME: Record<string, number> = {
  Ava: 4,
  Noah: 7,
  Mia: 9,
  Leo: 10,
  Zoe: 11,
  Kai: 2,
  Isla: 5,
  Finn: 8,
  Ruby: 3,
  Theo: 6,
  Aria: 12,
  Jack: 14,
  Lily: 15,
  Omar: 16,
  Nina: 17,
  Hugo: 18,
  Tess: 19,
  Eli: 20,
};

export type GameOptions = Partial<GameConfig> & {
  /** Available rotating players. Defaults to 8, or to the names that are not unavailable. */
  playerCount?: number;
  /** Replaces the default names, in lineup order. A player's id is the name in lower case. */
  names?: string[];
  /** Further players who have not arrived: Ruby, then Theo, with the default playerCount. */
  unavailableCount?: number;
  /** Adds Sam (id 'sam') in goal. onFieldCount includes Sam and then defaults to 6. */
  hasKeeper?: boolean;
  /** Replaces the generated players. */
  players?: GamePlayer[];
  plannedKeeperId?: string;
  autoComplete?: boolean;
  id?: string;
  teamId?: string;
  teamName?: string;
};

export type PlayedGameOptions = GameOptions & {
  elapsedSec?: number;
  /** If true, the rows due before elapsedSec were done on time. By default they are overdue. */
  followsPlan?: boolean;
  /** The instant at which the clock shows elapsedSec. Defaults to NOW_MS. */
  nowMs?: number;
};

/** Returns the instant offsetSec after NOW_MS. */
export function getMsAfter(offsetSec: number): number {
  return NOW_MS + offsetSec * MS_PER_SEC;
}

function createConfig(options: GameOptions): GameConfig {
  const onFieldCount = DEFAULT_GAME_CONFIG.onFieldCount + (options.hasKeeper ? 1 : 0);
  return gameConfigSchema.parse({ ...DEFAULT_GAME_CONFIG, onFieldCount, ...options });
}

export function createPlayer(name: string, overrides: Partial<GamePlayer> = {}): GamePlayer {
  const id = name.toLowerCase();
  const number = SHIRT_NUMBER_BY_NAME[name];
  return { id, name, number, nonRotating: false, position: 'bench', ...overrides };
}

/** By default Ava, Noah, Mia, Leo and Zoe are on the field, and Kai, Isla and Finn on the bench. */
export function createPlayers(options: GameOptions = {}): GamePlayer[] {
  const {
    names = Object.keys(SHIRT_NUMBER_BY_NAME),
    unavailableCount = 0,
    hasKeeper = false,
  } = options;
  const { playerCount = options.names ? names.length - unavailableCount : 8 } = options;
  const fieldCount = createConfig(options).onFieldCount - (hasKeeper ? 1 : 0);

  const players = Array.from({ length: playerCount + unavailableCount }, (_, index) => {
    const name = names[index] ?? `Player${index + 1}`;
    if (index >= playerCount) return createPlayer(name, { position: 'unavailable' });
    return createPlayer(name, { position: index < fieldCount ? 'field' : 'bench' });
  });
  const keeper = createPlayer('Sam', { number: 1, nonRotating: true, position: 'field' });
  return hasKeeper ? [...players, keeper] : players;
}

/** Defaults to Harbour Hawks, 8 players with 5 on the field, 2×20 minutes: 3 subs every 5:00. */
export function createReadyGame(options: GameOptions = {}): Game {
  return createGame({
    id: options.id ?? 'game-1',
    teamId: options.teamId ?? 'team-1',
    teamName: options.teamName ?? 'Harbour Hawks',
    config: createConfig(options),
    players: options.players ?? createPlayers(options),
    plannedKeeperId: options.plannedKeeperId,
    autoComplete: options.autoComplete,
  });
}

/** If elapsedSec is the end of a period, the game is in that break or at full time. */
export function createRunningGame(options: PlayedGameOptions = {}): Game {
  const { elapsedSec = 0, followsPlan = false, autoComplete = false, nowMs = NOW_MS } = options;
  const kickOffMs = nowMs - elapsedSec * MS_PER_SEC;
  const readyGame = createReadyGame({ ...options, autoComplete: followsPlan || autoComplete });

  let game = startClock(readyGame, kickOffMs);
  for (const breakTimeSec of getBreakTimesSec(game)) {
    if (breakTimeSec < elapsedSec) game = startClock(game, kickOffMs + breakTimeSec * MS_PER_SEC);
  }
  // Stopping 1 ms short leaves a row that is due exactly at elapsedSec planned.
  game = resolveGame(game, nowMs - 1);
  return resolveGame({ ...game, autoComplete, undoStack: [] }, nowMs);
}

export function createPausedGame(options: PlayedGameOptions = {}): Game {
  return pauseClock(createRunningGame(options), options.nowMs ?? NOW_MS);
}

/** The first-half rows are done, and a row at half time is still planned. */
export function createHalfTimeGame(options: PlayedGameOptions = {}): Game {
  const elapsedSec = Math.round(createConfig(options).lengthSec / 2);
  return createRunningGame({ elapsedSec, followsPlan: true, ...options });
}

/** Every row is done and the Game screen shows "Full time". */
export function createFullTimeGame(options: PlayedGameOptions = {}): Game {
  const elapsedSec = createConfig(options).lengthSec;
  return createRunningGame({ elapsedSec, followsPlan: true, ...options });
}

/** Ready for getGameSummary. Pass elapsedSec for a game that ended early. */
export function createFinishedGame(options: PlayedGameOptions = {}): Game {
  return endGame(createFullTimeGame(options), options.nowMs ?? NOW_MS);
}
