export { createPersistedStore } from './persisted-store';
export { listStoredKeys, readStoredValues } from './read';
export { dismissReadFaults, useStorageStatus } from './storage-status';
export type { ReadFault, StoredValue } from './types';
export { removeStoredKey, retryPendingWrites, writeStoredValue } from './write';
