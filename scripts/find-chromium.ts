import which from 'which';

/** Returns the path in CHROMIUM_PATH, or that of `chromium` on PATH. Throws if it is missing. */
export function findChromium(): string {
  return which.sync(process.env.CHROMIUM_PATH ?? 'chromium');
}
