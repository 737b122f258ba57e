/** Returns "1 player" or "3 players". Pass plural for an irregular noun. */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count} ${count === 1 ? singular : plural}`;
}

/** Returns "Ava", "Ava and Leo" or "Ava, Leo and Zoe". Hermes has no Intl.ListFormat. */
export function formatList(items: readonly string[]): string {
  if (items.length <= 1) return items.join('');
  return `${items.slice(0, -1).join(', ')} and ${items[items.length - 1]}`;
}

/** Returns the first code point of name in upper case. */
export function getInitial(name: string): string {
  const [firstCodePoint = ''] = name.trim();
  return firstCodePoint.toUpperCase();
}
