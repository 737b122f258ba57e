/**
 * Resolves to undefined if a device call rejects. A failure of one output, such as audio during a
 * phone call, must affect neither the other outputs nor the game.
 */
export function ignoreRejection<Value>(promise: Promise<Value>): Promise<Value | undefined> {
  return promise.catch(() => undefined);
}
