import { checkAddPlayers, checkAddTeam, checkEditTeam, checkPlanGame } from '../limits';

const DEMO_TEAM = { id: 'demo', isDemo: true, createdAt: '2020-01-01T00:00:00.000Z' };
const OLDEST_TEAM = { id: 'oldest', isDemo: false, createdAt: '2026-03-01T00:00:00.000Z' };
const NEWER_TEAM = { id: 'newer', isDemo: false, createdAt: '2026-09-01T00:00:00.000Z' };

const FREE = { isPro: false, teams: [DEMO_TEAM, NEWER_TEAM, OLDEST_TEAM] };
const PRO = { ...FREE, isPro: true };

describe('checkAddTeam', () => {
  test('allows the first team on the free tier', () => {
    expect(checkAddTeam({ isPro: false, teams: [] })).toBeUndefined();
  });

  test('does not count the demo team', () => {
    expect(checkAddTeam({ isPro: false, teams: [DEMO_TEAM] })).toBeUndefined();
  });

  test('blocks a second team on the free tier', () => {
    expect(checkAddTeam({ isPro: false, teams: [OLDEST_TEAM] })).toBe('teamLimit');
  });

  test('allows a third team with Pro', () => {
    expect(checkAddTeam(PRO)).toBeUndefined();
  });
});

describe('checkEditTeam', () => {
  test('allows the oldest team on the free tier, whatever its index', () => {
    expect(checkEditTeam(FREE, OLDEST_TEAM)).toBeUndefined();
  });

  test('blocks a newer team on the free tier', () => {
    expect(checkEditTeam(FREE, NEWER_TEAM)).toBe('readOnlyTeam');
  });

  test('allows the next team once the oldest is deleted', () => {
    expect(checkEditTeam({ isPro: false, teams: [NEWER_TEAM] }, NEWER_TEAM)).toBeUndefined();
  });

  test('blocks the later of two teams with the same createdAt', () => {
    const laterTeam = { ...OLDEST_TEAM, id: 'later' };

    const result = checkEditTeam({ isPro: false, teams: [OLDEST_TEAM, laterTeam] }, laterTeam);

    expect(result).toBe('readOnlyTeam');
  });

  test('allows the demo team on the free tier', () => {
    expect(checkEditTeam(FREE, DEMO_TEAM)).toBeUndefined();
  });

  test('allows a newer team with Pro', () => {
    expect(checkEditTeam(PRO, NEWER_TEAM)).toBeUndefined();
  });
});

describe.each([
  { name: 'checkAddPlayers', checkLimit: checkAddPlayers, trigger: 'playerLimit' },
  { name: 'checkPlanGame', checkLimit: checkPlanGame, trigger: 'gameSizeLimit' },
])('$name', ({ checkLimit, trigger }) => {
  test('allows 6 players on the free tier', () => {
    expect(checkLimit(FREE, OLDEST_TEAM, 6)).toBeUndefined();
  });

  test('blocks 7 players on the free tier', () => {
    expect(checkLimit(FREE, OLDEST_TEAM, 7)).toBe(trigger);
  });

  test.each([3, 7])('reports a read-only team with %i players as read-only', (playerCount) => {
    expect(checkLimit(FREE, NEWER_TEAM, playerCount)).toBe('readOnlyTeam');
  });

  test('allows 30 players in the demo team', () => {
    expect(checkLimit(FREE, DEMO_TEAM, 30)).toBeUndefined();
  });

  test('allows 60 players with Pro', () => {
    expect(checkLimit(PRO, NEWER_TEAM, 60)).toBeUndefined();
  });
});
