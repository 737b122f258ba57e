import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import { createKeepAwakeService } from '../keep-awake';

jest.mock('expo-keep-awake');

test('setKeepAwake(true) activates the game tag', async () => {
  await createKeepAwakeService().setKeepAwake(true);

  expect(activateKeepAwakeAsync.mock.calls).toEqual([['game']]);
});

test('setKeepAwake(false) releases the game tag', async () => {
  await createKeepAwakeService().setKeepAwake(false);

  expect(deactivateKeepAwake.mock.calls).toEqual([['game']]);
});
