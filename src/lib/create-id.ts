/** Returns 8 random base-36 characters. An id needs to be unique on one device only. */
export function createId(): string {
  return Math.random().toString(36).slice(2, 10).padEnd(8, '0');
}
