/** The system time at the start of every test: Saturday 9 January 2027, 10:00 local time. */
export const START_TIME_MS = new Date(2027, 0, 9, 10).getTime();

/** Converts { key: data } to the [key, text] pairs that storage holds. */
export function encodeStoredData(storedData) {
  return Object.entries(storedData).map(([key, data]) => [
    key,
    JSON.stringify({ version: 1, data }),
  ]);
}
