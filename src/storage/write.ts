import AsyncStorage from '@react-native-async-storage/async-storage';

import { encodeEnvelope } from './envelope';
import { useStorageStatus } from './storage-status';
import type { StoredValue } from './types';

function confirmWrite(key: string, text: string | null): void {
  useStorageStatus.setState((status) => {
    const pendingWrites = new Map(status.pendingWrites);
    if (pendingWrites.get(key) === text) pendingWrites.delete(key);
    return { pendingWrites, hasFailedWrite: status.hasFailedWrite && pendingWrites.size > 0 };
  });
}

/** AsyncStorage executes calls in order, so the last call for a key decides its content. */
async function writeText(key: string, text: string | null): Promise<boolean> {
  useStorageStatus.setState(({ pendingWrites }) => ({
    pendingWrites: new Map(pendingWrites).set(key, text),
  }));
  try {
    await (text === null ? AsyncStorage.removeItem(key) : AsyncStorage.setItem(key, text));
    confirmWrite(key, text);
    return true;
  } catch {
    useStorageStatus.setState({ hasFailedWrite: true });
    return false;
  }
}

/**
 * Resolves to whether the value is stored. A key that has not been read is never written.
 * A failed write stays pending for retryPendingWrites.
 */
export async function writeStoredValue<Value>(
  { key, label }: StoredValue<Value>,
  value: Value,
): Promise<boolean> {
  if (!useStorageStatus.getState().writableKeys.has(key)) {
    useStorageStatus.setState({ blockedWrite: { key, label } });
    return false;
  }
  return writeText(key, encodeEnvelope(value));
}

export function removeStoredKey(key: string): Promise<boolean> {
  return writeText(key, null);
}

export function retryPendingWrites(): void {
  for (const [key, text] of useStorageStatus.getState().pendingWrites) {
    void writeText(key, text);
  }
}
