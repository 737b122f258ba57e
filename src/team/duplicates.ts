type PlayerIdentity = { name: string; number?: number };

export type Duplicate = { field: 'name' | 'number'; otherPlayer: PlayerIdentity };

/** Names are compared without case. A shared name is reported before a shared number. */
export function findDuplicate(
  player: PlayerIdentity,
  otherPlayers: readonly PlayerIdentity[],
): Duplicate | undefined {
  const name = player.name.toLowerCase();
  const nameMatch = otherPlayers.find((other) => other.name.toLowerCase() === name);
  if (nameMatch) return { field: 'name', otherPlayer: nameMatch };

  if (player.number === undefined) return undefined;
  const numberMatch = otherPlayers.find((other) => other.number === player.number);
  return numberMatch && { field: 'number', otherPlayer: numberMatch };
}

export function formatDuplicate({ field, otherPlayer }: Duplicate): string {
  return field === 'name' ? 'Same name as another player' : `Same number as ${otherPlayer.name}`;
}
