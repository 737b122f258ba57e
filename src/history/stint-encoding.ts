import type { Stint } from '@/game-state';

// A game is divided into segments at every time that a stint starts or ends. A player's state in
// a segment is one base-3 digit, and three such digits are stored as one base-27 character.
const STATE_DIGITS = { off: '0', field: '1', goal: '2' };
const STATE_RADIX = 3;
const STATES_PER_CHARACTER = 3;
const CHARACTER_RADIX = STATE_RADIX ** STATES_PER_CHARACTER;

/** Returns the distinct start and end times of stints, in ascending order. */
export function getBoundariesSec(stints: readonly Stint[]): number[] {
  const timesSec = stints.flatMap(({ startSec, endSec }) => [startSec, endSec]);
  return [...new Set(timesSec)].sort((a, b) => a - b);
}

/** boundariesSec must contain every start and end time of stints, which must be in order. */
export function encodeStints(stints: readonly Stint[], boundariesSec: readonly number[]): string {
  let states = '';
  for (const { startSec, endSec, inGoal } of stints) {
    states = states
      .padEnd(boundariesSec.indexOf(startSec), STATE_DIGITS.off)
      .padEnd(boundariesSec.indexOf(endSec), inGoal ? STATE_DIGITS.goal : STATE_DIGITS.field);
  }

  let encodedStints = '';
  for (let index = 0; index < states.length; index += STATES_PER_CHARACTER) {
    const digits = states
      .slice(index, index + STATES_PER_CHARACTER)
      .padEnd(STATES_PER_CHARACTER, STATE_DIGITS.off);
    encodedStints += parseInt(digits, STATE_RADIX).toString(CHARACTER_RADIX);
  }
  return encodedStints;
}

export function decodeStints(encodedStints: string, boundariesSec: readonly number[]): Stint[] {
  let states = '';
  for (const character of encodedStints) {
    states += parseInt(character, CHARACTER_RADIX)
      .toString(STATE_RADIX)
      .padStart(STATES_PER_CHARACTER, STATE_DIGITS.off);
  }

  const stints: Stint[] = [];
  let state = STATE_DIGITS.off;
  let startSec = 0;
  boundariesSec.forEach((boundarySec, index) => {
    const nextState = states[index] ?? STATE_DIGITS.off;
    if (nextState === state) return;
    if (state !== STATE_DIGITS.off) {
      stints.push({ startSec, endSec: boundarySec, inGoal: state === STATE_DIGITS.goal });
    }
    state = nextState;
    startSec = boundarySec;
  });
  return stints;
}
