// The reset pattern from zustand's testing guide. Jest applies this file automatically.
const zustand = jest.requireActual('zustand');

const stores = new Set();

function createRegisteredStore(stateCreator) {
  const store = zustand.create(stateCreator);
  stores.add(store);
  return store;
}

export function create(stateCreator) {
  return stateCreator ? createRegisteredStore(stateCreator) : createRegisteredStore;
}

function resetStore(store) {
  store.setState(store.getInitialState(), true);
}

/**
 * Discards all in-memory state, as the end of the process does. The storage status is created
 * before any persisted store, so the first pass blocks the writes that their resets cause. The
 * second pass clears the record of those blocked writes.
 */
export function resetAllStores() {
  stores.forEach(resetStore);
  stores.forEach(resetStore);
}
