import 'react-native-gesture-handler/jestSetup';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { format } from 'node:util';
import { resetAllStores } from 'zustand';

import { installAppStateMock } from './app-state';
import { restoreStorage } from './storage-faults';
import { START_TIME_MS } from './stored-data';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('react-native-reanimated', () => ({
  ...jest.requireActual('react-native-reanimated/mock'),
  useFrameCallback: () => ({ setActive: () => {} }),
  useReducedMotion: jest.fn(() => false),
  // The library's mock creates a new value on every render.
  useSharedValue: (initialValue) => {
    const { useSharedValue: createSharedValue } = jest.requireActual(
      'react-native-reanimated/mock',
    );
    return jest.requireActual('react').useState(() => createSharedValue(initialValue))[0];
  },
}));

let consoleMessages = [];

beforeEach(async () => {
  jest.useFakeTimers({ now: START_TIME_MS });
  installAppStateMock();
  restoreStorage();
  resetAllStores();
  await AsyncStorage.clear();
  jest.clearAllMocks();

  consoleMessages = [];
  for (const level of ['warn', 'error']) {
    jest
      .spyOn(console, level)
      .mockImplementation((...args) => consoleMessages.push(format(...args)));
  }
});

afterEach(() => {
  if (consoleMessages.length > 0) {
    throw new Error(`Unexpected console output:\n${consoleMessages.join('\n')}`);
  }
});
