import { AVA, createLineup, ISLA, KAI, NOAH, SAM } from './lineup-builders';
import { applyAttendance } from '../lineup/attendance';

test('an absent field player is not replaced by an absent bench player', () => {
  const lineup = createLineup({ field: [AVA, NOAH], bench: [KAI, ISLA] });

  const result = applyAttendance(lineup, ['ava', 'kai']);

  expect(result).toMatchObject({ field: [NOAH, ISLA], bench: [], unavailable: [AVA, KAI] });
});

test('a returning player joins the end of the bench', () => {
  const lineup = createLineup({ field: [AVA], bench: [KAI], unavailable: [ISLA] });

  expect(applyAttendance(lineup, []).bench).toEqual([KAI, ISLA]);
});

test('a returning player fills a vacancy on the field', () => {
  const lineup = createLineup({ field: [AVA], unavailable: [ISLA], onFieldCount: 2 });

  expect(applyAttendance(lineup, []).field).toEqual([AVA, ISLA]);
});

test('a returning keeper goes back in goal', () => {
  const lineup = createLineup({ field: [AVA, NOAH], unavailable: [SAM] });

  expect(applyAttendance(lineup, [])).toMatchObject({ field: [SAM, AVA], bench: [NOAH] });
});
