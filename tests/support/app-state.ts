import { AppState } from 'react-native';

const listeners = new Set();

export function installAppStateMock() {
  listeners.clear();
  AppState.currentState = 'active';
  AppState.addEventListener = (type, listener) => {
    if (type === 'change') listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  };
}

export function emitAppState(state) {
  AppState.currentState = state;
  [...listeners].forEach((listener) => listener(state));
}
