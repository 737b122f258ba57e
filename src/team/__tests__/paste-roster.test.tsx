import { fireEvent, screen } from '@testing-library/react-native';

import { enterText, flushEffects, pressButton, pressControl } from '@tests/support/app-driver';
import { subscribeOnPaywall } from '@tests/support/subscription-driver';
import { launchToTeam } from '@tests/support/team-driver';

const FIVE_NAMES = 'Ruby, Theo, Aria, Jack, Lily';

/** The team has Ava and Noah, and room for four more free players. */
async function previewText(text, teamOptions = {}) {
  await launchToTeam({ playerCount: 2, ...teamOptions });
  await pressButton('Paste a list');
  await enterText('Players', text);
  await pressButton('Check the list');
}

test('adds the ticked players with their numbers', async () => {
  await previewText('Ruby 3\nTheo 6');
  await pressControl('checkbox', 'Theo, number 6');
  await pressButton('Add 1 player');

  expect(screen.getByRole('button', { name: 'Ruby, number 3' })).toBeOnTheScreen();
  expect(screen.queryByText('Theo')).toBeNull();
});

test('adds the players once on a double tap', async () => {
  await previewText('Ruby');
  const addButton = screen.getByRole('button', { name: 'Add 1 player' });
  fireEvent.press(addButton);
  fireEvent.press(addButton);
  await flushEffects();

  expect(screen.getByText('Soccer · 3 players')).toBeOnTheScreen();
});

test('unticks a player who is already in the squad', async () => {
  await previewText('Ava\nRuby');

  expect(screen.getByRole('checkbox', { name: 'Ava, Already in the squad' })).not.toBeChecked();
});

test('keeps a player unticked after the text is edited', async () => {
  await previewText('Ruby\nTheo');
  await pressControl('checkbox', 'Theo');
  await pressButton('Edit list');
  await enterText('Players', 'Aria\nRuby\nTheo');
  await pressButton('Check the list');

  expect(screen.getByRole('checkbox', { name: 'Theo' })).not.toBeChecked();
});

test('adds a listed keeper as non-rotating', async () => {
  await previewText('Ruby (GK)');
  await pressButton('Add 1 player');

  expect(screen.getByRole('button', { name: 'Ruby, stays on' })).toBeOnTheScreen();
});

test.each([
  ['the squad has a keeper', { hasKeeper: true }],
  ['the sport rotates every position', { sport: 'Netball' }],
])('leaves a listed keeper rotating when %s', async (_, teamOptions) => {
  await previewText('Ruby (GK)', teamOptions);

  expect(screen.queryByText('Keeper, stays on')).toBeNull();
});

test('cannot add when nobody is ticked', async () => {
  await previewText('Ruby\nTheo');
  await pressButton('Untick all');

  expect(screen.getByRole('button', { name: 'Add players' })).toBeDisabled();
});

test('shows an unusable row with its line', async () => {
  await previewText('Ruby\nTheo 600');

  expect(screen.getByText('Line 2')).toBeOnTheScreen();
  expect(screen.getByText(/“Theo 600” needs a shirt number/)).toBeOnTheScreen();
});

test('shows further unusable rows on request', async () => {
  await previewText('Ruby 300\nTheo 600\nAria 120');
  await pressButton('Show 1 more');

  expect(screen.getByText('Line 3')).toBeOnTheScreen();
});

test('reads ambiguous rows in the way that the user chooses', async () => {
  await previewText('Ruby\tChen\t3\nTheo\tWalker\t6');
  await pressControl('radio', 'First and last name');

  expect(screen.getByRole('checkbox', { name: 'Ruby Chen, number 3' })).toBeChecked();
});

test('cannot add before the ambiguous rows are resolved', async () => {
  await previewText('Ruby\tChen\t3\nTheo\t6');

  expect(screen.getByRole('button', { name: 'Add 1 player' })).toBeDisabled();
});

test('asks for a name when the text is blank', async () => {
  await previewText(' ');

  expect(screen.getByRole('alert', { name: 'Paste or type at least one name.' })).toBeOnTheScreen();
});

test('says when the text has no players', async () => {
  await previewText('Name,Number');

  expect(screen.getByRole('heading', { name: 'No players found' })).toBeOnTheScreen();
});

test('returns from the preview to the text on Back', async () => {
  await previewText('Ruby');
  await pressButton('Back');

  expect(screen.getByLabelText('Players')).toHaveDisplayValue('Ruby');
});

test('asks before the text is discarded', async () => {
  await previewText('Ruby');
  await pressButton('Edit list');
  await pressButton('Back');

  expect(screen.getByRole('heading', { name: 'Discard this list?' })).toBeOnTheScreen();
});

describe('a list over the free limit', () => {
  beforeEach(() => previewText(FIVE_NAMES));

  test('says how many to untick', () => {
    expect(screen.getByText('Untick 1, or add everyone with Pro.')).toBeOnTheScreen();
  });

  test('keeps its text when the Paywall is closed', async () => {
    await pressButton('Add 5 players');
    await pressButton('Close');
    await pressButton('Edit list');

    expect(screen.getByLabelText('Players')).toHaveDisplayValue(FIVE_NAMES);
  });

  test('is added after a purchase', async () => {
    await pressButton('Add 5 players');
    await subscribeOnPaywall();

    expect(screen.getByText('Soccer · 7 players')).toBeOnTheScreen();
  });
});
