import { assignDemoKeeper, INITIAL_DEMO_TEAM, resizeDemoSquad } from '@/team/demo-team';
import type { Team } from '@/team/team';

import { createPlayers, type GameOptions } from './game-builders';

type TeamOptions = Partial<Team> & Pick<GameOptions, 'playerCount' | 'names' | 'hasKeeper'>;

/**
 * Defaults to Harbour Hawks ('team-1') with the 8 players of createReadyGame, which is more than
 * the free limit. hasKeeper adds Sam to playerCount.
 */
export function createTeam({
  playerCount,
  names,
  hasKeeper,
  ...overrides
}: TeamOptions = {}): Team {
  const players = createPlayers({ playerCount, names, hasKeeper }).map(
    ({ id, name, number, nonRotating }) => ({ id, name, number, nonRotating, active: true }),
  );
  return {
    id: 'team-1',
    name: 'Harbour Hawks',
    sport: 'Soccer',
    isDemo: false,
    createdAt: '2026-09-01T09:00:00.000Z',
    players,
    ...overrides,
  };
}

/** Tuesday Social ('team-2') is newer than createTeam's team, so it is read-only without Pro. */
export function createSecondTeam(options: TeamOptions = {}): Team {
  return createTeam({
    id: 'team-2',
    name: 'Tuesday Social',
    sport: 'Basketball',
    createdAt: '2026-10-01T09:00:00.000Z',
    ...options,
  });
}

/** hasKeeper puts Ava in goal. */
export function createDemoTeam({ squadSize = 8, hasKeeper = false, ...overrides } = {}): Team {
  const players = resizeDemoSquad(INITIAL_DEMO_TEAM.players, squadSize);
  return { ...INITIAL_DEMO_TEAM, players: assignDemoKeeper(players, hasKeeper), ...overrides };
}

/** Returns the storedData entry for teams, with the initial demo team unless teams has one. */
export function createStoredTeams(teams: Team[] = [createTeam()]) {
  const hasDemoTeam = teams.some((team) => team.isDemo);
  return { teams: { teams: hasDemoTeam ? teams : [INITIAL_DEMO_TEAM, ...teams] } };
}
