import * as Haptics from 'expo-haptics';

import { createHapticsService } from '../haptics';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(async () => {}),
  notificationAsync: jest.fn(async () => {}),
  selectionAsync: jest.fn(async () => {}),
}));

test.each([
  ['selection', Haptics.selectionAsync, []],
  ['impact', Haptics.impactAsync, ['medium']],
  ['success', Haptics.notificationAsync, ['success']],
])('plays %s feedback', (type, nativeFunction, expectedArguments) => {
  createHapticsService().playFeedback(type);

  expect(nativeFunction.mock.calls).toEqual([expectedArguments]);
});
