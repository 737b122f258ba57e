import { parseRoster } from '../parse-roster';

function listKeeperNames(text) {
  const { players } = parseRoster(text, { markKeeper: true });
  return players.filter((player) => player.nonRotating).map((player) => player.name);
}

test.each([
  'Ava\nSam (GK)',
  'Ava, Sam (goalie), Noah',
  'GK Sam\nAva',
  'Keeper: Sam\nAva',
  'Ava\nSam in goal',
  'Goalkeeper\nSam\nDefenders\nAva',
  'Ava,4,Defender\nSam,1,Goalkeeper',
  'Name,Position\nAva,DF\nSam,GK',
  'Name,Number\nAva,4\nSam (GK),1',
])('marks the keeper of %j', (text) => {
  expect(listKeeperNames(text)).toEqual(['Sam']);
});

test('marks only the first of two keepers', () => {
  expect(listKeeperNames('Sam (GK)\nAva (GK)')).toEqual(['Sam']);
});

test.each(['Tom Keeper', 'Ava (captain)', 'Ava (goal attack)'])('marks no keeper in %j', (text) => {
  expect(listKeeperNames(text)).toEqual([]);
});
