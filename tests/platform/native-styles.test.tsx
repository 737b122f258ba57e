// Every other test renders without styles. These render with NativeWind's runtime, as a phone does.
import { act, fireEvent, screen } from '@testing-library/react-native';
import { execFileSync } from 'node:child_process';
import { Platform, StyleSheet } from 'react-native';
import {
  getStyle,
  getWarnings,
  registerCSS,
  setupAllComponents,
} from 'react-native-css-interop/test';

import { updatePreferences } from '@/preferences';
import { launchApp, pressButton, suspendApp } from '@tests/support/app-driver';
import { createFinishedGame, createRunningGame } from '@tests/support/game-builders';
import { chooseMenuItem, launchGame, openPlayerSheet } from '@tests/support/game-driver';
import { launchToLineup } from '@tests/support/setup-driver';
import { createStoredTeams } from '@tests/support/team-builders';

let css;

beforeAll(() => {
  const args = [require.resolve('tailwindcss/lib/cli'), '--input=global.css', '--no-autoprefixer'];
  const env = { ...process.env, NATIVEWIND_OS: Platform.OS };
  css = execFileSync(process.execPath, args, { encoding: 'utf8', env, stdio: 'pipe' });
  setupAllComponents();
});

beforeEach(() => {
  registerCSS(css, { inlineRem: 16 });
  // NativeWind reports a remount caused by a class change through console.log.
  jest.spyOn(console, 'log').mockImplementation(console.error);
});

function getClassNames(element) {
  const { className = '', contentContainerClassName = '' } = element.props;
  return `${className} ${contentContainerClassName}`.split(/\s+/).filter(Boolean);
}

function findStyleFaults(element) {
  const classNames = getClassNames(element);
  if (typeof element.type !== 'string') {
    return classNames.filter((name) => !getStyle(name)).map((name) => `${name} has no style`);
  }

  const styleEntries = Object.entries(StyleSheet.flatten(element.props.style) ?? {});
  const unresolvedColors = styleEntries.filter(([key, value]) => /color$/i.test(key) && !value);
  return [
    ...classNames.map((name) => `${name} is ignored by ${element.type}`),
    ...unresolvedColors.map(([key]) => `${key} is unresolved on ${element.type}`),
  ];
}

/** Screens lower in the stack stay mounted, so each flow covers them too. */
const FLOWS = {
  'Settings and the Paywall': async () => {
    await launchApp({ storedData: createStoredTeams() });
    await pressButton('Settings');
    await pressButton(/Pro/);
  },
  'the team editor': async () => {
    await launchApp({ storedData: createStoredTeams() });
    await pressButton('Open Harbour Hawks');
    await pressButton('Ava, number 4');
  },
  'Game setup and Lineup': () => launchToLineup(),
  'a warning and a player’s sheet': async () => {
    await launchGame(createRunningGame);
    await suspendApp(280);
    await openPlayerSheet('Ava');
  },
  'the plan': async () => {
    await launchGame(createRunningGame, { elapsedSec: 420, followsPlan: true });
    await chooseMenuItem('View plan');
  },
  Summary: () => launchGame(createFinishedGame),
};

test.each(Object.entries(FLOWS))('every class takes effect in %s', async (_name, runFlow) => {
  await runFlow();

  const faults = screen.UNSAFE_root.findAll(() => true).flatMap(findStyleFaults);
  const unsupportedClassNames = [...getWarnings().keys()];
  expect([...faults, ...unsupportedClassNames]).toEqual([]);
});

test('a colour class follows the appearance setting', async () => {
  await launchApp();
  await pressButton('Create your first team');

  act(() => updatePreferences({ appearance: 'dark' }));

  expect(screen.getByLabelText('Team name')).toHaveStyle({ backgroundColor: '#161A33' });
});

test('a focused field has the brand border', async () => {
  await launchApp();
  await pressButton('Create your first team');

  fireEvent(screen.getByLabelText('Team name'), 'focus');

  expect(screen.getByLabelText('Team name')).toHaveStyle({ borderColor: '#2B34A8' });
});
