import { resolveGame, startFastForward } from '@/game-state';
import {
  createFullTimeGame,
  createHalfTimeGame,
  createPausedGame,
  createReadyGame,
  createRunningGame,
  getMsAfter,
  NOW_MS,
} from '@tests/support/game-builders';

import { getGameControls } from '../game-controls';

function createRehearsal(durationSec, options = {}) {
  return resolveGame(startFastForward(createReadyGame(options), getMsAfter(-durationSec)), NOW_MS);
}

test.each([
  ['before kick-off', createReadyGame(), ['start', 'rehearse'], 'start'],
  ['while running', createRunningGame(), ['pause', 'complete', 'undo'], 'complete'],
  ['without a bench', createRunningGame({ playerCount: 5 }), ['pause', 'undo'], 'pause'],
  [
    'with two overdue rows',
    createRunningGame({ elapsedSec: 660 }),
    ['pause', 'catchUp', 'undo'],
    'catchUp',
  ],
  ['while paused', createPausedGame(), ['resume', 'complete', 'fastForward'], 'resume'],
  [
    'during a fast-forward',
    startFastForward(createPausedGame(), NOW_MS),
    ['pause', 'normalSpeed', 'undo'],
    'normalSpeed',
  ],
  ['during a rehearsal', createRehearsal(5), ['pause', 'complete', 'undo'], 'complete'],
  [
    'when a rehearsal stops at a due row',
    createRehearsal(30),
    ['endRehearsal', 'complete', 'fastForward'],
    'complete',
  ],
  [
    'at the end of a rehearsal',
    createRehearsal(240, { playerCount: 5, breaks: 'none' }),
    ['endRehearsal', 'undo'],
    'endRehearsal',
  ],
  [
    'in a break with a due row',
    createHalfTimeGame(),
    ['startPeriod', 'complete', 'undo'],
    'complete',
  ],
  [
    'in a break without a due row',
    createHalfTimeGame({ playerCount: 5 }),
    ['startPeriod', 'undo'],
    'startPeriod',
  ],
  ['at full time', createFullTimeGame(), ['endGame', 'undo'], 'endGame'],
])('selects the controls %s', (_, game, actionIds, mainActionId) => {
  expect(getGameControls(game, NOW_MS)).toEqual({ actionIds, mainActionId });
});
