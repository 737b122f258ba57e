import type { GameSummary } from '@/game-state';

/** startedAt is that of the section's first game. */
type MonthSection = { key: string; startedAt: string; data: GameSummary[] };

/** Groups games by local calendar month and keeps their order. */
export function groupGamesByMonth(games: readonly GameSummary[]): MonthSection[] {
  const sectionsByKey = new Map<string, MonthSection>();
  for (const game of games) {
    const date = new Date(game.startedAt);
    const key = `${date.getFullYear()}-${date.getMonth()}`;
    const section = sectionsByKey.get(key) ?? { key, startedAt: game.startedAt, data: [] };
    section.data.push(game);
    sectionsByKey.set(key, section);
  }
  return [...sectionsByKey.values()];
}
