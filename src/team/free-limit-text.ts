import { FREE_PLAYER_LIMIT } from '@/subscription';

export function formatFreePlayerCount(playerCount: number): string {
  return `${playerCount} of ${FREE_PLAYER_LIMIT} free players`;
}
