import { DEFAULT_GAME_CONFIG } from '@/game-state';

import { AVA, createLineup, KAI, NOAH, SAM } from './lineup-builders';
import {
  benchPlannedKeeper,
  clearKeeper,
  getPlannedKeeper,
  setKeeper,
  setPlannedKeeper,
} from '../lineup/keepers';

const ROTATING_SAM = { ...SAM, nonRotating: false };

describe('setKeeper', () => {
  test('returns the previous keeper to the rotation', () => {
    const lineup = createLineup({ field: [SAM, AVA] });

    expect(setKeeper(lineup, AVA).field).toEqual([{ ...AVA, nonRotating: true }, ROTATING_SAM]);
  });

  test('displaces the last field player for a keeper from the bench', () => {
    const lineup = createLineup({ field: [AVA, NOAH], bench: [KAI] });

    expect(setKeeper(lineup, KAI).bench).toEqual([NOAH]);
  });

  test('lets an unavailable keeper rotate if they arrive late', () => {
    const lineup = createLineup({ field: [AVA, NOAH], unavailable: [SAM] });

    expect(setKeeper(lineup, AVA).unavailable).toEqual([ROTATING_SAM]);
  });

  test('clears plannedKeeperId if that player starts in goal', () => {
    const lineup = createLineup({ field: [SAM, AVA], plannedKeeperId: 'ava' });

    expect(setKeeper(lineup, AVA).plannedKeeperId).toBeUndefined();
  });
});

test('clearKeeper leaves the keeper on the field as a rotating player', () => {
  const lineup = createLineup({ field: [SAM, AVA] });

  expect(clearKeeper(lineup).field).toEqual([ROTATING_SAM, AVA]);
});

describe('getPlannedKeeper', () => {
  test('returns a second roster keeper as a rotating player', () => {
    const secondKeeper = { ...KAI, nonRotating: true };
    const lineup = createLineup({ field: [SAM, AVA], bench: [secondKeeper] });

    expect(getPlannedKeeper(setPlannedKeeper(lineup, secondKeeper))).toEqual(KAI);
  });

  test('ignores an unavailable player', () => {
    const lineup = createLineup({ field: [SAM, AVA], unavailable: [KAI], plannedKeeperId: 'kai' });

    expect(getPlannedKeeper(lineup)).toBeUndefined();
  });

  test('ignores plannedKeeperId without a first-half keeper', () => {
    const lineup = createLineup({ field: [AVA, NOAH], plannedKeeperId: 'ava' });

    expect(getPlannedKeeper(lineup)).toBeUndefined();
  });
});

describe('benchPlannedKeeper', () => {
  const lineup = createLineup({ field: [SAM, AVA], bench: [KAI, NOAH], plannedKeeperId: 'ava' });

  test('replaces a second-half keeper whose half in goal is a full share', () => {
    expect(benchPlannedKeeper(lineup, DEFAULT_GAME_CONFIG).field).toEqual([SAM, KAI]);
  });

  test('changes nothing if the equal share exceeds a half', () => {
    const smallerLineup = { ...lineup, bench: [KAI] };

    expect(benchPlannedKeeper(smallerLineup, DEFAULT_GAME_CONFIG).field).toEqual([SAM, AVA]);
  });

  test('changes nothing if time in goal does not count', () => {
    const config = { ...DEFAULT_GAME_CONFIG, countsGoalTime: false };

    expect(benchPlannedKeeper(lineup, config).field).toEqual([SAM, AVA]);
  });
});
