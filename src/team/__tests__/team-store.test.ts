import { DEFAULT_GAME_CONFIG } from '@/game-state';
import { useEntitlementStore } from '@/subscription';
import { PRO_ENTITLEMENT } from '@tests/support/subscription-builders';
import { createSecondTeam, createStoredTeams, createTeam } from '@tests/support/team-builders';

import { addPlayers, deletePlayer, updatePlayer } from '../player-actions';
import { getActivePlayers } from '../team';
import {
  addTeam,
  checkNewGame,
  deleteTeam,
  saveTeamConfig,
  setDemoKeeper,
  setDemoSquadSize,
  updateTeamDetails,
} from '../team-actions';
import { findTeam, useTeamStore } from '../team-store';

const OWLS = { name: 'Owls', sport: 'Netball' };
const PRIYA = { name: 'Priya', nonRotating: false };

function setTeams(...teams) {
  useTeamStore.setState(createStoredTeams(teams).teams);
}

function getSquad(teamId) {
  return getActivePlayers(findTeam(teamId));
}

describe('on the free tier', () => {
  test('the demo team does not count toward the team limit', () => {
    addTeam('owls', OWLS);

    expect(findTeam('owls')).toMatchObject(OWLS);
  });

  test('a second team is refused', () => {
    setTeams(createTeam());

    expect(addTeam('owls', OWLS)).toBe('teamLimit');
    expect(findTeam('owls')).toBeUndefined();
  });

  test('a list that includes a seventh player adds nobody', () => {
    setTeams(createTeam({ playerCount: 5 }));

    expect(addPlayers('team-1', [PRIYA, PRIYA])).toBe('playerLimit');
    expect(getSquad('team-1')).toHaveLength(5);
  });

  test('a deleted player does not count toward the limit', () => {
    setTeams(createTeam({ playerCount: 6 }));
    deletePlayer('team-1', 'ava');

    expect(addPlayers('team-1', [PRIYA])).toBeUndefined();
  });

  test('a game with 7 available players is refused', () => {
    setTeams(createTeam());

    expect(checkNewGame('team-1', 7)).toBe('gameSizeLimit');
  });

  test.each([
    ['updateTeamDetails', () => updateTeamDetails('team-2', OWLS)],
    ['saveTeamConfig', () => saveTeamConfig('team-2', DEFAULT_GAME_CONFIG)],
    ['addPlayers', () => addPlayers('team-2', [PRIYA])],
    ['updatePlayer', () => updatePlayer('team-2', 'ava', PRIYA)],
    ['deletePlayer', () => deletePlayer('team-2', 'ava')],
  ])('%s leaves a read-only team unchanged', (_, runAction) => {
    setTeams(createTeam(), createSecondTeam());

    expect(runAction()).toBe('readOnlyTeam');
    expect(findTeam('team-2')).toEqual(createSecondTeam());
  });

  test('deleting the oldest team makes the next one editable', () => {
    setTeams(createTeam(), createSecondTeam());
    deleteTeam('team-1');

    updateTeamDetails('team-2', OWLS);

    expect(findTeam('team-2').name).toBe('Owls');
  });
});

describe('with Pro', () => {
  beforeEach(() => {
    useEntitlementStore.setState(PRO_ENTITLEMENT);
    setTeams(createTeam());
  });

  test('a ninth player is added', () => {
    addPlayers('team-1', [PRIYA]);

    expect(getSquad('team-1')).toHaveLength(9);
  });

  test('a repeated addTeam adds one team', () => {
    addTeam('owls', OWLS);
    addTeam('owls', OWLS);

    expect(useTeamStore.getState().teams.map(({ id }) => id)).toEqual(['demo', 'team-1', 'owls']);
  });

  test('deletePlayer keeps the player as inactive', () => {
    deletePlayer('team-1', 'ava');

    expect(findTeam('team-1').players[0]).toMatchObject({ name: 'Ava', active: false });
  });

  test('updatePlayer without a number clears the number', () => {
    updatePlayer('team-1', 'ava', PRIYA);

    expect(getSquad('team-1')[0].number).toBeUndefined();
  });

  test.each([
    ['addTeam', () => addTeam('owls', { ...OWLS, name: ' ' }), 'Enter a team name.'],
    ['addPlayers', () => addPlayers('team-1', [{ ...PRIYA, number: 100 }]), 'Use 0–99.'],
    ['updatePlayer', () => updatePlayer('team-1', 'ava', { ...PRIYA, name: '' }), 'Enter a name.'],
  ])('%s throws on invalid input', (_, runAction, expectedMessage) => {
    expect(runAction).toThrow(expectedMessage);
  });
});

describe('the demo team', () => {
  test('starts with 8 players', () => {
    expect(getSquad('demo')).toHaveLength(8);
  });

  test('has 30 different shirt numbers at its largest size', () => {
    setDemoSquadSize(30);

    expect(new Set(getSquad('demo').map(({ number }) => number)).size).toBe(30);
  });

  test.each([1, 31])('refuses a squad size of %i', (squadSize) => {
    expect(() => setDemoSquadSize(squadSize)).toThrow();
  });

  test('keeps its keeper at the smallest size', () => {
    setDemoKeeper(true);
    setDemoSquadSize(2);

    expect(getSquad('demo').map(({ nonRotating }) => nonRotating)).toEqual([true, false]);
  });

  test('may plan a game of any size for free', () => {
    expect(checkNewGame('demo', 30)).toBeUndefined();
  });

  test('changes its sport but not its name', () => {
    updateTeamDetails('demo', OWLS);

    expect(findTeam('demo')).toMatchObject({ name: 'Demo team', sport: 'Netball' });
  });

  test.each([
    ['updatePlayer', () => updatePlayer('demo', 'ava', PRIYA)],
    ['addPlayers', () => addPlayers('demo', [PRIYA])],
    ['deleteTeam', () => deleteTeam('demo')],
  ])('refuses %s', (_, runAction) => {
    expect(runAction).toThrow('teamId must identify a team of the user');
  });
});
