import AsyncStorage from '@react-native-async-storage/async-storage';

import { decodeEnvelope } from './envelope';
import { recordReads } from './storage-status';
import type { ReadFault, StoredValue } from './types';

type ReadResult<Value> = { value?: Value; fault?: ReadFault };

async function moveToBackupKey(key: string, text: string): Promise<void> {
  await AsyncStorage.setItem(`corrupt:${key}:${Date.now()}`, text);
  await AsyncStorage.removeItem(key);
}

async function readKey<Value>({
  key,
  label,
  schema,
}: StoredValue<Value>): Promise<ReadResult<Value>> {
  try {
    const text = await AsyncStorage.getItem(key);
    if (text === null) return {};

    const result = decodeEnvelope(text, schema);
    if (result.type === 'valid') return { value: result.value };

    if (result.type === 'corrupt') await moveToBackupKey(key, text);
    return { fault: { key, label, type: result.type } };
  } catch {
    return { fault: { key, label, type: 'readFailed' } };
  }
}

/** Returns the values that exist and are valid. Faults are recorded in useStorageStatus. */
export async function readStoredValues<Value>(
  storedValues: readonly StoredValue<Value>[],
): Promise<Value[]> {
  const results = await Promise.all(storedValues.map(readKey));
  recordReads(
    storedValues.map(({ key }) => key),
    results.flatMap(({ fault }) => fault ?? []),
  );
  return results.flatMap(({ value }) => (value === undefined ? [] : [value]));
}

export async function listStoredKeys(prefix: string): Promise<string[]> {
  const keys = await AsyncStorage.getAllKeys();
  return keys.filter((key) => key.startsWith(prefix));
}
