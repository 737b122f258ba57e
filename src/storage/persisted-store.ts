import { create, type StoreApi, type UseBoundStore } from 'zustand';

import { readStoredValues } from './read';
import { useStorageStatus } from './storage-status';
import type { StoredValue } from './types';
import { writeStoredValue } from './write';

type PersistedStore<State> = UseBoundStore<StoreApi<State>> & {
  /** Reads the stored state. Does nothing once a read has succeeded. */
  load: () => Promise<void>;
};

/**
 * Creates a zustand store whose state, which holds data only, is saved on every change.
 * zustand's persist middleware is not used because it overwrites a value that it cannot read.
 */
export function createPersistedStore<State extends object>(
  storedValue: StoredValue<State>,
  initialState: NoInfer<State>,
): PersistedStore<State> {
  const useStore = create<State>()(() => initialState);
  let loadedState: State | undefined;

  useStore.subscribe((state) => {
    if (state !== loadedState) void writeStoredValue(storedValue, state);
  });

  async function load(): Promise<void> {
    if (useStorageStatus.getState().writableKeys.has(storedValue.key)) return;
    [loadedState] = await readStoredValues([storedValue]);
    if (loadedState) useStore.setState(loadedState, true);
  }

  return Object.assign(useStore, { load });
}
