import * as Haptics from 'expo-haptics';

import { createHapticsService } from '../haptics';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(async () => {}),
  notificationAsync: jest.fn(async () => {}),
  selectionAsync: jest.fn(async () => {}),
}));

test.each([
  ['selection', 'selectionAsync', []],
  ['impact', 'impactAsync', ['medium']],
  ['success', 'notificationAsync', ['success']],
])('plays %s feedback through %s', (type, functionName, expectedArguments) => {
  createHapticsService().playFeedback(type);

  expect(Haptics[functionName].mock.calls).toEqual([expectedArguments]);
});
