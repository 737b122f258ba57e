/** Returns the query parameter name of url, or undefined if absent. Throws unless it is in options. */
export function parseQueryOption<Option extends string>(
  url: string,
  name: string,
  options: readonly Option[],
): Option | undefined {
  const value = new URL(url).searchParams.get(name);
  if (value === null) return undefined;

  const option = options.find((candidate) => candidate === value);
  if (option) return option;
  throw new Error(`${name} must be one of ${options.join(', ')}, received "${value}"`);
}
