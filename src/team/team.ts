import { z } from 'zod';

import { gameConfigSchema } from '@/game-state';
import { formatCount } from '@/lib';

const playerSchema = z.object({
  id: z.string(),
  name: z.string(),
  number: z.int().optional(),
  nonRotating: z.boolean(),
  /** false after deletion, which keeps the player's season totals. */
  active: z.boolean(),
});

/** Checks the shape only, so that a stricter input rule cannot make stored teams unreadable. */
export const teamSchema = z.object({
  id: z.string(),
  name: z.string(),
  sport: z.string(),
  isDemo: z.boolean(),
  createdAt: z.iso.datetime(),
  players: z.array(playerSchema),
  /** The last game setup. Absent until the user has completed Game setup once. */
  config: gameConfigSchema.optional(),
});

export type Player = z.infer<typeof playerSchema>;
export type Team = z.infer<typeof teamSchema>;

export function getActivePlayers(team: Pick<Team, 'players'>): Player[] {
  return team.players.filter((player) => player.active);
}

/** Returns, for example, "Soccer · 9 players". */
export function formatTeamSubtitle(team: Team): string {
  const playerCount = getActivePlayers(team).length;
  const playerText = playerCount === 0 ? 'No players yet' : formatCount(playerCount, 'player');
  if (team.sport === '') return playerText;

  // No-break spaces make a narrow card wrap after the sport.
  return `${team.sport} · ${playerText.replaceAll(' ', '\u00A0')}`;
}
