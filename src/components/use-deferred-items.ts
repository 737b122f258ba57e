import { useDeferredValue } from 'react';

/**
 * Returns the first initialCount items on mount, and all items from a background render that
 * follows. A screen then opens without waiting for the items that are out of view.
 */
export function useDeferredItems<Item>(
  items: readonly Item[],
  initialCount: number,
): readonly Item[] {
  const isComplete = useDeferredValue(true, items.length <= initialCount);
  return isComplete ? items : items.slice(0, initialCount);
}
