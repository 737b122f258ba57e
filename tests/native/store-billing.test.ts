import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';

const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');
const MODULE_DIRECTORY = path.join(PROJECT_DIRECTORY, 'modules/store-billing');
const SWIFT_PATH = 'ios/AppStoreBillingModule.swift';
const KOTLIN_PATH = 'android/src/main/java/app/evenbench/storebilling/PlayBillingModule.kt';

/** Runs the command that CocoaPods and Gradle run during a native build. */
function resolveLinkedModule(platform) {
  const commandArguments = [
    require.resolve('expo/bin/autolinking'),
    'resolve',
    '--platform',
    platform,
    '--json',
  ];
  const output = execFileSync(process.execPath, commandArguments, { cwd: PROJECT_DIRECTORY });
  return JSON.parse(output).modules.find(({ packageName }) => packageName === 'store-billing');
}

function readModuleFile(relativePath) {
  return readFileSync(path.join(MODULE_DIRECTORY, relativePath), 'utf8');
}

function findNames(relativePath, pattern) {
  const names = [...readModuleFile(relativePath).matchAll(pattern)].map(([, name]) => name);
  if (names.length === 0) throw new Error(`${relativePath} has no match for ${pattern}`);
  return names.sort();
}

describe('autolinking', () => {
  test('resolves the pod and its Swift class on iOS', () => {
    expect(resolveLinkedModule('apple')).toMatchObject({
      pods: [{ podName: 'StoreBilling', podspecDir: path.join(MODULE_DIRECTORY, 'ios') }],
      modules: [{ class: 'AppStoreBillingModule' }],
    });
    expect(readModuleFile(SWIFT_PATH)).toContain('class AppStoreBillingModule: Module');
  });

  test('resolves the Gradle project and its Kotlin class on Android', () => {
    expect(resolveLinkedModule('android').projects).toMatchObject([
      {
        sourceDir: path.join(MODULE_DIRECTORY, 'android'),
        modules: [{ classifier: 'app.evenbench.storebilling.PlayBillingModule' }],
      },
    ]);
    expect(readModuleFile(KOTLIN_PATH)).toContain('package app.evenbench.storebilling\n');
    expect(readModuleFile(KOTLIN_PATH)).toContain('class PlayBillingModule : Module()');
  });
});

// No compiler compares these strings, so a mismatch would first appear on a phone.
describe.each([
  { typeScriptPath: 'app-store-module.ts', nativePath: SWIFT_PATH },
  { typeScriptPath: 'play-module.ts', nativePath: KOTLIN_PATH },
])('$typeScriptPath', ({ typeScriptPath, nativePath }) => {
  test.each([
    ['module name', /NativeModule<\w+>\('(\w+)'\)/g, /\bName\("(\w+)"\)/g],
    ['function names', /^ {2}(\w+)\(.*\): Promise</gm, /\bAsyncFunction\("(\w+)"\)/g],
    ['event names', /eventName: '(\w+)'/g, /\bEvents\("(\w+)"\)/g],
  ])('declares the native %s', (_description, typeScriptPattern, nativePattern) => {
    expect(findNames(typeScriptPath, typeScriptPattern)).toEqual(
      findNames(nativePath, nativePattern),
    );
  });
});
