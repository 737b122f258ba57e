import { createPlayer } from '@tests/support/game-builders';

import { shortenNames } from '../short-name';

function getShortName(name, otherName = 'Leo') {
  return shortenNames([createPlayer(name), createPlayer(otherName)])[0].name;
}

test('shortens a name to its unique first name', () => {
  expect(getShortName('Ava Thompson', 'Leo Thompson')).toBe('Ava');
});

test('adds the last initial when a teammate has the same first name', () => {
  expect(getShortName('Ava Thompson', 'ava Brown')).toBe('Ava T');
});

test('keeps the full name when a teammate also has the same last initial', () => {
  expect(getShortName('Ava Thompson', 'Ava Taylor')).toBe('Ava Thompson');
});

test('keeps a name of at most 9 characters', () => {
  expect(getShortName('Mary Jane')).toBe('Mary Jane');
});

test('keeps a name that starts with an initial', () => {
  expect(getShortName('A. Thompson')).toBe('A. Thompson');
});

test('does not abbreviate a number', () => {
  expect(getShortName('Substitute 20', 'Substitute 3')).toBe('Substitute 20');
});
