import * as fc from 'fast-check';
import assert from 'node:assert/strict';

import { sum } from '@/lib';
import {
  gameScenarioArbitrary,
  PROPERTY_PARAMETERS,
  runScenario,
  type ScenarioStep,
} from '@tests/support/game-arbitraries';

import {
  endGame,
  type Game,
  gameSchema,
  gameSummarySchema,
  getElapsedSec,
  getGameLengthSec,
  getGameSummary,
  getLineup,
  getLineupBeforeRotation,
  getPeriodEndSec,
  getPeriodStartSec,
  getPlannedRotations,
  getPlayerStats,
  hasKickedOff,
  type LineupPlayer,
  resolveGame,
} from '..';

function isAscending(values: number[]) {
  return values.every((value, index) => value >= (values[index - 1] ?? value));
}

function areRotatingPlayers(playerIds: string[], players: LineupPlayer[]) {
  const rotatingIds = players.filter((player) => !player.nonRotating).map(({ id }) => id);
  return playerIds.every((id) => rotatingIds.includes(id));
}

function integrateFieldCount(game: Game, endSec: number) {
  const startTimesSec = [...new Set([0, ...game.events.map(({ atSec }) => atSec)])];
  const fieldTimesSec = startTimesSec.map((startSec, index) => {
    const events = game.events.filter(({ atSec }) => atSec <= startSec);
    const durationSec = (startTimesSec[index + 1] ?? endSec) - startSec;
    return getLineup({ ...game, events }).field.length * durationSec;
  });
  return sum(fieldTimesSec);
}

/** The checks use node:assert, because expect is too slow for millions of calls. */
const INVARIANTS: Record<string, (step: ScenarioStep) => void> = {
  'each player has exactly one position': ({ game }) => {
    const lineupIds = Object.values(getLineup(game)).flatMap((list) => list.map(({ id }) => id));
    assert.deepEqual(lineupIds.sort(), game.players.map(({ id }) => id).sort());
  },

  'the field is full unless the bench is empty': ({ game }) => {
    const { field, bench } = getLineup(game);
    assert.equal(field.length, Math.min(game.config.onFieldCount, field.length + bench.length));
  },

  'a planned row swaps rotating field players for as many rotating bench players': ({ game }) => {
    for (const { id, offIds, onIds } of getPlannedRotations(game)) {
      const { field, bench } = getLineupBeforeRotation(game, id);
      assert.ok(offIds.length > 0 && offIds.length === onIds.length, `pair count of row ${id}`);
      assert.ok(areRotatingPlayers(offIds, field), `offIds of row ${id}`);
      assert.ok(areRotatingPlayers(onIds, bench), `onIds of row ${id}`);
    }
  },

  'planned rows follow the done and skipped ones': ({ game }) => {
    const plannedFlags = game.rotations.map(({ status }) => Number(status === 'planned'));
    assert.ok(isAscending(plannedFlags), 'order of status');
  },

  'planned rows are due at increasing times between kick-off and full time': ({ game }) => {
    let previousDueSec = 0;
    for (const { id, dueSec } of getPlannedRotations(game)) {
      assert.ok(dueSec > previousDueSec && dueSec < getGameLengthSec(game), `dueSec of row ${id}`);
      previousDueSec = dueSec;
    }
  },

  'rotation ids are unique': ({ game }) => {
    assert.equal(new Set(game.rotations.map(({ id }) => id)).size, game.rotations.length);
  },

  'the clock is inside the current period': ({ game, nowMs }) => {
    const startSec = getPeriodStartSec(game, game.periodIndex);
    const endSec = getPeriodEndSec(game, game.periodIndex);
    assert.ok(isAscending([startSec, getElapsedSec(game, nowMs), endSec]), 'range of elapsedSec');
  },

  'lineup events are in order and not in the future': ({ game, nowMs }) => {
    const eventTimesSec = game.events.map(({ atSec }) => atSec);
    assert.ok(isAscending([...eventTimesSec, getElapsedSec(game, nowMs)]), 'order of atSec');
  },

  'playedSec is between 0 and elapsedSec': ({ game, nowMs }) => {
    for (const { player, playedSec } of getPlayerStats(game, nowMs)) {
      assert.ok(isAscending([0, playedSec, getElapsedSec(game, nowMs)]), `player ${player.id}`);
    }
  },

  'the sum of playedSec equals the field count integrated over time': ({ game, nowMs }) => {
    const totalSec = sum(getPlayerStats(game, nowMs).map(({ playedSec }) => playedSec));
    assert.equal(totalSec, integrateFieldCount(game, Math.floor(getElapsedSec(game, nowMs))));
  },

  'saving and loading reproduces the game': ({ game }) => {
    const savedGame: unknown = JSON.parse(JSON.stringify(game));
    assert.deepEqual(gameSchema.parse(savedGame), savedGame);
  },

  'the game needs no further resolving at the same instant': ({ game, nowMs }) => {
    assert.equal(resolveGame(game, nowMs), game);
  },

  'undo does not move the clock': ({ before, action, game, nowMs }) => {
    if (action.type !== 'undoLastAction') return;
    assert.equal(getElapsedSec(game, nowMs), getElapsedSec(before, nowMs));
    assert.deepEqual([game.state, game.periodIndex], [before.state, before.periodIndex]);
  },

  'ending the game gives a valid summary': ({ game, nowMs }) => {
    if (!hasKickedOff(game)) return;
    assert.ifError(gameSummarySchema.safeParse(getGameSummary(endGame(game, nowMs))).error);
  },
};

function assertInvariants(step: ScenarioStep) {
  for (const [title, assertInvariant] of Object.entries(INVARIANTS)) {
    try {
      assertInvariant(step);
    } catch (cause) {
      throw new Error(`Invariant "${title}" failed after ${step.action.type}`, { cause });
    }
  }
}

// One property checks them all, because planning the scenarios takes most of the time.
test('every invariant holds after each action of a random sequence', () => {
  const property = fc.property(gameScenarioArbitrary, (scenario) => {
    runScenario(scenario).forEach(assertInvariants);
  });

  fc.assert(property, PROPERTY_PARAMETERS);
});
