import AsyncStorage from '@react-native-async-storage/async-storage';

import { createSummary } from '@tests/support/history-builders';
import { failStorage, restoreStorage } from '@tests/support/storage-faults';

import {
  purgeDeletedTeams,
  readTeamGames,
  removeTeamGames,
  writeGame,
} from '../saved-game-storage';

describe('readTeamGames', () => {
  test('ignores a team whose id starts with the same characters', async () => {
    await writeGame(createSummary({ teamId: 'team-10' }));

    expect(await readTeamGames('team-1')).toEqual({ games: [], unreadableCount: 0 });
  });

  test('returns the games of every batch', async () => {
    const game = createSummary();
    for (let index = 0; index < 101; index += 1) await writeGame({ ...game, id: `game-${index}` });

    expect((await readTeamGames('team-1')).games).toHaveLength(101);
  });
});

describe('removeTeamGames', () => {
  beforeEach(async () => {
    await writeGame(createSummary());
    await writeGame(createSummary({ teamId: 'team-2' }));
  });

  test('leaves only the keys of other teams', async () => {
    await removeTeamGames('team-1');

    expect(await AsyncStorage.getAllKeys()).toEqual(['savedGame:team-2:week-0']);
  });

  test('works while storage is too full for a write', async () => {
    failStorage('setItem');

    await removeTeamGames('team-1');

    expect(await AsyncStorage.getAllKeys()).toEqual(['savedGame:team-2:week-0']);
  });

  test('is completed by purgeDeletedTeams after getAllKeys failed', async () => {
    AsyncStorage.getAllKeys.mockRejectedValueOnce(new Error('getAllKeys failed'));
    await removeTeamGames('team-1');

    await purgeDeletedTeams();

    expect(await AsyncStorage.getAllKeys()).toEqual(['savedGame:team-2:week-0']);
  });

  test('is completed by purgeDeletedTeams after removeItem failed', async () => {
    failStorage('removeItem', 'savedGame:');
    await removeTeamGames('team-1');
    restoreStorage();

    await purgeDeletedTeams();

    expect(await AsyncStorage.getAllKeys()).toEqual(['savedGame:team-2:week-0']);
  });
});
