import { AVA, createLineup, ISLA, KAI, MIA, NOAH, SAM } from './lineup-builders';
import { fitField, movePlayer, proposeLineup, swapPlayers } from '../lineup/lineup';

describe('proposeLineup', () => {
  test('starts the first onFieldCount players', () => {
    const lineup = proposeLineup([AVA, NOAH, MIA], 2);

    expect(lineup).toMatchObject({ field: [AVA, NOAH], bench: [MIA] });
  });

  test('starts a non-rotating player who is last in the order', () => {
    const lineup = proposeLineup([AVA, NOAH, SAM], 2);

    expect(lineup).toMatchObject({ field: [SAM, AVA], bench: [NOAH] });
  });
});

describe('movePlayer', () => {
  test('reorders a list', () => {
    const lineup = createLineup({ field: [AVA, NOAH, MIA] });

    const result = movePlayer(lineup, AVA, { position: 'field', index: 1 });

    expect(result.field).toEqual([NOAH, AVA, MIA]);
  });

  test('displaces the last player of a full field to the start of the bench', () => {
    const lineup = createLineup({ field: [AVA, NOAH], bench: [KAI, ISLA] });

    const result = movePlayer(lineup, ISLA, { position: 'field', index: 0 });

    expect(result).toMatchObject({ field: [ISLA, AVA], bench: [NOAH, KAI] });
  });

  test('does not displace the player who was dropped at the end of a full field', () => {
    const lineup = createLineup({ field: [AVA, NOAH], bench: [KAI] });

    const result = movePlayer(lineup, KAI, { position: 'field', index: 2 });

    expect(result).toMatchObject({ field: [AVA, KAI], bench: [NOAH] });
  });

  test('never displaces the keeper', () => {
    const lineup = createLineup({ field: [AVA, SAM], bench: [KAI] });

    const result = movePlayer(lineup, KAI, { position: 'field', index: 0 });

    expect(result).toMatchObject({ field: [KAI, SAM], bench: [AVA] });
  });

  test('refuses a move onto a full field of non-rotating players', () => {
    const lineup = createLineup({ field: [SAM], bench: [KAI] });

    expect(movePlayer(lineup, KAI, { position: 'field', index: 0 })).toBe(lineup);
  });

  test('displaces nobody from a field with a vacancy', () => {
    const lineup = createLineup({ field: [AVA], bench: [KAI], onFieldCount: 2 });

    const result = movePlayer(lineup, KAI, { position: 'field', index: 1 });

    expect(result).toMatchObject({ field: [AVA, KAI], bench: [] });
  });

  test('leaves a vacancy when a field player moves to the bench', () => {
    const lineup = createLineup({ field: [AVA, NOAH], bench: [KAI] });

    const result = movePlayer(lineup, AVA, { position: 'bench', index: 1 });

    expect(result).toMatchObject({ field: [NOAH], bench: [KAI, AVA] });
  });

  test('replaces an unavailable field player with the first rotating bench player', () => {
    const lineup = createLineup({ field: [AVA, NOAH], bench: [SAM, KAI, ISLA] });

    const result = movePlayer(lineup, AVA, { position: 'unavailable', index: 0 });

    expect(result).toMatchObject({ field: [NOAH, KAI], bench: [SAM, ISLA], unavailable: [AVA] });
  });
});

describe('fitField', () => {
  test('fills every vacancy from the start of the bench', () => {
    const lineup = createLineup({ field: [AVA], bench: [KAI, ISLA, MIA], onFieldCount: 3 });

    expect(fitField(lineup)).toMatchObject({ field: [AVA, KAI, ISLA], bench: [MIA] });
  });

  test('moves the last rotating players beyond onFieldCount to the bench', () => {
    const lineup = createLineup({ field: [AVA, NOAH, MIA, SAM], onFieldCount: 2 });

    expect(fitField(lineup)).toMatchObject({ field: [AVA, SAM], bench: [NOAH, MIA] });
  });
});

test('swapPlayers exchanges two slots', () => {
  const lineup = createLineup({ field: [AVA, NOAH], bench: [KAI, ISLA] });

  expect(swapPlayers(lineup, AVA, ISLA)).toMatchObject({ field: [ISLA, NOAH], bench: [KAI, AVA] });
});
