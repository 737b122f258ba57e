import AsyncStorage from '@react-native-async-storage/async-storage';
import { render } from '@testing-library/react-native';
import { Profiler } from 'react';

import { App } from '@/App';
import { buildRotationPlan } from '@/rotation';
import { advanceTime, flushEffects, pressButton } from '@tests/support/app-driver';
import { createFakeServices } from '@tests/support/fake-services';
import { createPausedGame, createRunningGame } from '@tests/support/game-builders';
import { chooseMenuItem, choosePlayerAction } from '@tests/support/game-driver';
import { encodeStoredData } from '@tests/support/stored-data';

jest.mock('@/rotation', () => {
  const rotation = jest.requireActual('@/rotation');
  return { ...rotation, buildRotationPlan: jest.fn(rotation.buildRotationPlan) };
});

const onRender = jest.fn();

async function launchProfiledApp(createGame) {
  const game = createGame({ elapsedSec: 60, nowMs: Date.now() });
  await AsyncStorage.multiSet(encodeStoredData({ activeGame: { game } }));
  render(
    <Profiler id="app" onRender={onRender}>
      <App services={createFakeServices()} />
    </Profiler>,
  );
  await flushEffects();
  await flushEffects();
}

/** Lets the last event settle, then counts. Steps are short because one act() renders only once. */
async function countCallsDuring(durationSec, mockFunction) {
  await advanceTime(2);
  mockFunction.mockClear();
  for (let step = 0; step < durationSec * 10; step += 1) await advanceTime(0.1);
  return mockFunction.mock.calls.length;
}

test('a running clock writes nothing to storage', async () => {
  await launchProfiledApp(createRunningGame);

  expect(await countCallsDuring(10, AsyncStorage.setItem)).toBe(0);
});

test('a running clock does not plan', async () => {
  await launchProfiledApp(createRunningGame);

  expect(await countCallsDuring(10, buildRotationPlan)).toBe(0);
});

test('an injury plans once', async () => {
  await launchProfiledApp(createRunningGame);
  buildRotationPlan.mockClear();

  await choosePlayerAction('Ava', 'Injured');

  expect(buildRotationPlan).toHaveBeenCalledTimes(1);
});

test('a running clock renders the app once a second', async () => {
  await launchProfiledApp(createRunningGame);

  expect(await countCallsDuring(10, onRender)).toBe(10);
});

test('the bench display renders the app once a second', async () => {
  await launchProfiledApp(createRunningGame);
  await chooseMenuItem('Bench display');

  expect(await countCallsDuring(10, onRender)).toBe(10);
});

test('a paused clock renders nothing', async () => {
  await launchProfiledApp(createPausedGame);

  expect(await countCallsDuring(10, onRender)).toBe(0);
});

test('an unfocused screen does not tick', async () => {
  await launchProfiledApp(createRunningGame);
  await pressButton('Back');
  await pressButton('Settings');

  expect(await countCallsDuring(10, onRender)).toBe(0);
});
