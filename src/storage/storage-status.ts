import { create } from 'zustand';

import type { ReadFault } from './types';

type StorageStatus = {
  /** Keys whose stored content has been read or backed up, so that a write loses nothing. */
  writableKeys: ReadonlySet<string>;
  readFaults: readonly ReadFault[];
  /** The latest text of each key that storage has not confirmed. null is a removal. */
  pendingWrites: ReadonlyMap<string, string | null>;
  hasFailedWrite: boolean;
  /** The last value that changed while its key was not writable, until that key becomes writable. */
  blockedWrite?: { key: string; label: string };
};

export const useStorageStatus = create<StorageStatus>()(() => ({
  writableKeys: new Set(),
  readFaults: [],
  pendingWrites: new Map(),
  hasFailedWrite: false,
}));

export function recordReads(keys: readonly string[], faults: readonly ReadFault[]): void {
  const status = useStorageStatus.getState();
  const writableKeys = new Set([...status.writableKeys, ...keys]);
  for (const fault of faults) {
    if (fault.type !== 'corrupt') writableKeys.delete(fault.key);
  }

  // A corrupt value has left its key, so a repeated read cannot report it again.
  const remainingFaults = status.readFaults.filter(
    (fault) => fault.type === 'corrupt' || !keys.includes(fault.key),
  );
  const isUnblocked = status.blockedWrite && writableKeys.has(status.blockedWrite.key);
  useStorageStatus.setState({
    writableKeys,
    readFaults: [...remainingFaults, ...faults],
    blockedWrite: isUnblocked ? undefined : status.blockedWrite,
  });
}

export function dismissReadFaults(): void {
  useStorageStatus.setState({ readFaults: [] });
}
