import { z } from 'zod';

import { gameConfigSchema, type GameConfig } from '@/game-state';
import { deleteTeamHistory } from '@/history';
import { checkAddTeam, checkEditTeam, checkPlanGame, type LimitResult } from '@/subscription';

import {
  assignDemoKeeper,
  DEMO_SQUAD_SIZE_RANGE,
  DEMO_TEAM_ID,
  resizeDemoSquad,
} from './demo-team';
import { teamDetailsSchema, type TeamDetails } from './input-rules';
import type { Team } from './team';
import { findTeam, getLimitContext, updateTeam, useTeamStore } from './team-store';

const demoSquadSizeSchema = z.int().min(DEMO_SQUAD_SIZE_RANGE.min).max(DEMO_SQUAD_SIZE_RANGE.max);

export function assertUserTeam(teamId: string): void {
  if (teamId === DEMO_TEAM_ID) {
    throw new Error(`teamId must identify a team of the user, received "${teamId}"`);
  }
}

export function checkNewTeam(): LimitResult {
  return checkAddTeam(getLimitContext());
}

/** Returns the limit that blocks editing the team or setting up its game. */
export function checkTeamAccess(teamId: string): LimitResult {
  const team = findTeam(teamId);
  return team && checkEditTeam(getLimitContext(), team);
}

export function checkNewGame(teamId: string, availablePlayerCount: number): LimitResult {
  const team = findTeam(teamId);
  return team && checkPlanGame(getLimitContext(), team, availablePlayerCount);
}

/** The caller creates teamId, so that a repeated call adds one team. */
export function addTeam(teamId: string, details: TeamDetails): LimitResult {
  if (findTeam(teamId)) return undefined;

  const limit = checkNewTeam();
  if (limit) return limit;

  const team: Team = {
    id: teamId,
    ...teamDetailsSchema.parse(details),
    isDemo: false,
    createdAt: new Date().toISOString(),
    players: [],
  };
  useTeamStore.setState(({ teams }) => ({ teams: [...teams, team] }));
  return undefined;
}

/** The demo team keeps its name. */
export function updateTeamDetails(teamId: string, details: TeamDetails): LimitResult {
  const { name, sport } = teamDetailsSchema.parse(details);
  return updateTeam(teamId, (team) => (team.isDemo ? { sport } : { name, sport }));
}

export function saveTeamConfig(teamId: string, config: GameConfig): LimitResult {
  return updateTeam(teamId, () => ({ config: gameConfigSchema.parse(config) }));
}

/** Removes the team with its players and saved games. A read-only team can be deleted too. */
export function deleteTeam(teamId: string): void {
  assertUserTeam(teamId);
  useTeamStore.setState(({ teams }) => ({ teams: teams.filter((team) => team.id !== teamId) }));
  void deleteTeamHistory(teamId);
}

export function setDemoSquadSize(squadSize: number): void {
  const validSize = demoSquadSizeSchema.parse(squadSize);
  updateTeam(DEMO_TEAM_ID, ({ players }) => ({ players: resizeDemoSquad(players, validSize) }));
}

export function setDemoKeeper(hasKeeper: boolean): void {
  updateTeam(DEMO_TEAM_ID, ({ players }) => ({ players: assignDemoKeeper(players, hasKeeper) }));
}
