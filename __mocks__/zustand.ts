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

/**
 * Discards all in-memory state, as the end of the process does. The storage status is created
 * before any persisted store, so it is reset first and the other resets are not written.
 */
export function resetAllStores() {
  stores.forEach((store) => store.setState(store.getInitialState(), true));
}
