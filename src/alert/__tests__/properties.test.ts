import * as fc from 'fast-check';

import { getNextRotation, resolveGame } from '@/game-state';
import {
  gameScenarioArbitrary,
  PROPERTY_PARAMETERS,
  runScenario,
} from '@tests/support/game-arbitraries';

import { findCue, getScheduledAlerts } from '..';

function assertAfterEveryAction(checkStep) {
  const property = fc.property(gameScenarioArbitrary, (scenario) => {
    for (const step of runScenario(scenario)) {
      const alerts = getScheduledAlerts(step.game, { sound: true, haptics: true }, step.nowMs);
      checkStep({ ...step, alerts });
    }
  });
  fc.assert(property, PROPERTY_PARAMETERS);
}

function createSnapshot(game, nowMs) {
  return { game: resolveGame(game, nowMs), nowMs };
}

test('no rotation alert is scheduled unless the clock is running', () => {
  assertAfterEveryAction(({ game, alerts }) => {
    if (game.state === 'running') return;
    expect(alerts.filter(({ id }) => id.startsWith('rotation'))).toEqual([]);
  });
});

test('alert ids are unique', () => {
  assertAfterEveryAction(({ alerts }) => {
    expect(new Set(alerts.map(({ id }) => id)).size).toBe(alerts.length);
  });
});

test('each alert is later than both nowMs and the alert before it', () => {
  assertAfterEveryAction(({ alerts, nowMs }) => {
    const earlyAlerts = alerts.filter(
      ({ atEpochMs }, index) => atEpochMs <= (alerts[index - 1]?.atEpochMs ?? nowMs),
    );
    expect(earlyAlerts).toEqual([]);
  });
});

test('the foreground gets a cue with the same title at the time of each alert', () => {
  assertAfterEveryAction(({ game, alerts }) => {
    let current = { game };
    for (const { atEpochMs, content } of alerts) {
      const previous = createSnapshot(current.game, atEpochMs - 1);
      current = createSnapshot(previous.game, atEpochMs);
      expect(findCue(previous, current)?.title).toBe(content.title.split(' · ')[0]);
    }
  });
});

test('an action that cues "Prepare subs" also highlights the rotation card', () => {
  assertAfterEveryAction(({ before, game, nowMs }) => {
    if (findCue({ game: before, nowMs }, { game, nowMs })?.title !== 'Prepare subs') return;
    expect(getNextRotation(game, nowMs)?.phase).not.toBe('upcoming');
  });
});
