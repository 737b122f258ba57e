import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';

import { createPersistedStore, retryPendingWrites, useStorageStatus } from '@/storage';
import { failStorage, readAllStoredTexts, restoreStorage } from '@tests/support/storage-faults';

const VALID_TEXT = '{"version":1,"data":{"count":7}}';
const NEWER_TEXT = '{"version":2,"data":{"count":7}}';

const useCounter = createPersistedStore(
  { key: 'counter', label: 'the counter', schema: z.object({ count: z.number() }) },
  { count: 0 },
);

async function loadFromText(text) {
  await AsyncStorage.multiSet([['counter', text]]);
  await useCounter.load();
}

async function setCount(count) {
  useCounter.setState({ count });
  await jest.advanceTimersByTimeAsync(0);
}

async function retryAfterRecovery() {
  restoreStorage();
  retryPendingWrites();
  await jest.advanceTimersByTimeAsync(0);
}

function getFaultTypes() {
  return useStorageStatus.getState().readFaults.map((fault) => fault.type);
}

test('loads the stored state', async () => {
  await loadFromText(VALID_TEXT);

  expect(useCounter.getState()).toEqual({ count: 7 });
});

test('does not write back the state that it loaded', async () => {
  await loadFromText(VALID_TEXT);

  expect(AsyncStorage.setItem).not.toHaveBeenCalled();
});

test('saves each change with the format version', async () => {
  await useCounter.load();

  await setCount(7);

  expect(await readAllStoredTexts()).toEqual({ counter: VALID_TEXT });
});

test('does not write a key before it has been read', async () => {
  await setCount(1);

  expect(await readAllStoredTexts()).toEqual({});
});

describe.each([
  ['truncated', '{"version":1,"data":{"cou'],
  ['of the wrong shape', '{"version":1,"data":{"count":"seven"}}'],
  ['without a version', '{"count":7}'],
  ['null', 'null'],
])('a value that is %s', (_description, text) => {
  test('is reported as corrupt', async () => {
    await loadFromText(text);

    expect(getFaultTypes()).toEqual(['corrupt']);
  });

  test('stays under a backup key while new changes are saved', async () => {
    await loadFromText(text);

    await setCount(7);

    expect(await readAllStoredTexts()).toEqual({
      counter: VALID_TEXT,
      [`corrupt:counter:${Date.now()}`]: text,
    });
  });
});

test('does not overwrite a corrupt value whose backup failed', async () => {
  failStorage('setItem', 'corrupt:');
  await loadFromText('{');

  await setCount(1);

  expect(await readAllStoredTexts()).toEqual({ counter: '{' });
});

test('does not overwrite a value from a newer version', async () => {
  await loadFromText(NEWER_TEXT);

  await setCount(1);

  expect(await readAllStoredTexts()).toEqual({ counter: NEWER_TEXT });
});

test('does not overwrite a value whose read failed', async () => {
  failStorage('getItem');
  await loadFromText(VALID_TEXT);

  await setCount(1);

  expect(await readAllStoredTexts()).toEqual({ counter: VALID_TEXT });
});

test('clears a read fault when a later read succeeds', async () => {
  failStorage('getItem');
  await loadFromText(VALID_TEXT);

  restoreStorage();
  await useCounter.load();

  expect(getFaultTypes()).toEqual([]);
});

test('stops reporting a blocked write when a later read succeeds', async () => {
  failStorage('getItem');
  await loadFromText(VALID_TEXT);
  await setCount(1);

  restoreStorage();
  await useCounter.load();

  expect(useStorageStatus.getState().blockedWrite).toBeUndefined();
});

test('retries a failed write with the latest state', async () => {
  await useCounter.load();
  failStorage('setItem');
  await setCount(1);
  await setCount(7);

  await retryAfterRecovery();

  expect(await readAllStoredTexts()).toEqual({ counter: VALID_TEXT });
});

test('does not retry a failed write that a later write replaced', async () => {
  await useCounter.load();
  failStorage('setItem');
  await setCount(1);
  restoreStorage();
  await setCount(7);

  await retryAfterRecovery();

  expect(await readAllStoredTexts()).toEqual({ counter: VALID_TEXT });
});
