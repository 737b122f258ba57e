type LabelledPlayer = { name: string; number?: number; nonRotating?: boolean };

/** Returns a row's screen-reader label, for example "Sam, number 1, stays on". */
export function formatPlayerLabel(player: LabelledPlayer, note?: string): string {
  const parts = [player.name];
  if (player.number !== undefined) parts.push(`number ${player.number}`);
  if (player.nonRotating) parts.push('stays on');
  if (note !== undefined) parts.push(note);
  return parts.join(', ');
}
