import * as fc from 'fast-check';

import { AVA, ISLA, KAI, MIA, NOAH, SAM } from './lineup-builders';
import { applyAttendance } from '../lineup/attendance';
import { clearKeeper, setKeeper, setNonRotating } from '../lineup/keepers';
import { listPlayers, movePlayer, POSITIONS, proposeLineup, swapPlayers } from '../lineup/lineup';

const ROSTER = [AVA, ISLA, KAI, MIA, NOAH, SAM];

const OPERATIONS = {
  move: (lineup, { player, target }) => movePlayer(lineup, player, target),
  swap: (lineup, { player, otherPlayer }) => swapPlayers(lineup, player, otherPlayer),
  attendance: (lineup, { absentIds }) => applyAttendance(lineup, absentIds),
  setKeeper: (lineup, { player }) => setKeeper(lineup, player),
  setNonRotating: (lineup, { player }) => setNonRotating(lineup, player.id, true),
  clearKeeper,
};

const stepArbitrary = fc.record({
  type: fc.constantFrom(...Object.keys(OPERATIONS)),
  playerIndex: fc.nat(ROSTER.length - 1),
  otherPlayerIndex: fc.nat(ROSTER.length - 1),
  target: fc.record({ position: fc.constantFrom(...POSITIONS), index: fc.nat(ROSTER.length) }),
  absentIds: fc.subarray(ROSTER.map(({ id }) => id)),
});

function applyStep(lineup, step) {
  const players = POSITIONS.flatMap((position) => lineup[position]);
  const player = players[step.playerIndex];
  const otherPlayer = players[step.otherPlayerIndex];
  return OPERATIONS[step.type](lineup, { ...step, player, otherPlayer });
}

const editedLineupArbitrary = fc
  .tuple(fc.integer({ min: 1, max: 7 }), fc.array(stepArbitrary))
  .map(([onFieldCount, steps]) => steps.reduce(applyStep, proposeLineup(ROSTER, onFieldCount)));

function assertForEditedLineups(assertLineup) {
  fc.assert(fc.property(editedLineupArbitrary, assertLineup), { seed: 1, numRuns: 500 });
}

test('each player has exactly one position after any edits', () => {
  assertForEditedLineups((lineup) => {
    const playerIds = listPlayers(lineup).map(({ id }) => id);
    expect(playerIds.sort()).toEqual(['ava', 'isla', 'kai', 'mia', 'noah', 'sam']);
  });
});

test('the field never exceeds onFieldCount after any edits', () => {
  assertForEditedLineups((lineup) => {
    expect(lineup.field.length).toBeLessThanOrEqual(lineup.onFieldCount);
  });
});
