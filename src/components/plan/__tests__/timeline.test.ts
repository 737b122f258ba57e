import { createPausedGame, createReadyGame } from '@tests/support/game-builders';

import { collapseEarlierRotations, createTimeline } from '../timeline/timeline';

function getEntries(items) {
  return items.map((item) => item.label ?? item.atSec ?? `${item.rotationCount} collapsed`);
}

test('puts each break between the rotations around it', () => {
  const game = createReadyGame({ playerCount: 12, onFieldCount: 8, breaks: 'quarters' });

  expect(getEntries(createTimeline(game))).toEqual([
    'End of Q1',
    800,
    'Half time',
    1600,
    'End of Q3',
  ]);
});

test('a break with a rotation has no row of its own', () => {
  expect(getEntries(createTimeline(createReadyGame({ playerCount: 10 })))).toEqual([1200]);
});

test('a planned keeper change comes before the half-time rotation', () => {
  const game = createReadyGame({ hasKeeper: true, plannedKeeperId: 'ava', planMode: 'breaksOnly' });

  expect(createTimeline(game)).toMatchObject([
    { type: 'break', keeperChange: { incomingName: 'Ava', outgoingName: 'Sam' } },
    { type: 'rotation', atSec: 1200 },
  ]);
});

test('collapses all but the latest done rotations', () => {
  const timeline = createTimeline(createPausedGame({ elapsedSec: 1600, followsPlan: true }));

  expect(getEntries(collapseEarlierRotations(timeline, 2))).toEqual([
    '3 collapsed',
    1200,
    1500,
    1800,
    2100,
  ]);
});
