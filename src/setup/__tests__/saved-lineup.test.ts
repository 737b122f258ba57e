import { AVA, createLineup, ISLA, KAI, NOAH, SAM } from './lineup-builders';
import { setKeeper } from '../lineup/keepers';
import { restoreLineup, serializeLineup } from '../lineup/saved-lineup';

const ROSTER = [AVA, NOAH, KAI];
const LINEUP = createLineup({ field: [KAI, AVA], bench: [NOAH] });
const SAVED_LINEUP = serializeLineup(LINEUP, ROSTER);

test('restores the order and the keeper for this game', () => {
  const lineup = { ...setKeeper(LINEUP, AVA), plannedKeeperId: 'noah' };

  expect(restoreLineup(serializeLineup(lineup, ROSTER), ROSTER, 2)).toEqual(lineup);
});

test('keeps a vacancy while the roster and onFieldCount are unchanged', () => {
  const lineup = createLineup({ field: [KAI], bench: [AVA, NOAH], onFieldCount: 2 });

  expect(restoreLineup(serializeLineup(lineup, ROSTER), ROSTER, 2).field).toEqual([KAI]);
});

test('adds a new roster player to the end of the bench', () => {
  expect(restoreLineup(SAVED_LINEUP, [ISLA, ...ROSTER], 2).bench).toEqual([NOAH, ISLA]);
});

test('starts a new non-rotating roster player', () => {
  expect(restoreLineup(SAVED_LINEUP, [...ROSTER, SAM], 2).field).toEqual([SAM, KAI]);
});

test('replaces a deleted field player from the bench', () => {
  expect(restoreLineup(SAVED_LINEUP, [AVA, NOAH], 2).field).toEqual([AVA, NOAH]);
});

test('takes an edited name and flag from the roster', () => {
  const editedKai = { ...KAI, name: 'Kai B', nonRotating: true };

  expect(restoreLineup(SAVED_LINEUP, [AVA, NOAH, editedKai], 2).field).toEqual([editedKai, AVA]);
});

test('fills the field when onFieldCount rises', () => {
  expect(restoreLineup(SAVED_LINEUP, ROSTER, 3).field).toEqual([KAI, AVA, NOAH]);
});

test('reduces the field when onFieldCount falls', () => {
  expect(restoreLineup(SAVED_LINEUP, ROSTER, 1).field).toEqual([KAI]);
});
