const moduleNameMapper = {
  '^@/(.*)$': '<rootDir>/src/$1',
  '^@tests/(.*)$': '<rootDir>/tests/$1',
};

const PURE_DIRECTORIES = ['src/rotation', 'src/game-state', 'src/lib'];

function createPlatformProject(platform, testMatch) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch,
    testPathIgnorePatterns: ['/node_modules/', ...PURE_DIRECTORIES.map((path) => `/${path}/`)],
    moduleNameMapper,
    setupFilesAfterEnv: ['<rootDir>/tests/support/setup.ts'],
  };
}

module.exports = {
  // With an empty cache, the first test of a file also transforms React Native's lazy modules.
  testTimeout: 120_000,
  // Every whole-app test file loads its own copy of React Native.
  workerIdleMemoryLimit: '1GB',
  projects: [
    {
      displayName: 'node',
      testMatch: PURE_DIRECTORIES.map((path) => `<rootDir>/${path}/**/*.test.ts`),
      moduleNameMapper,
    },
    createPlatformProject('ios', [
      '<rootDir>/{src,dev,plugins,tests}/**/*.test.{ts,tsx}',
      '!**/android-*.test.tsx',
    ]),
    createPlatformProject('android', [
      '<rootDir>/tests/{acceptance,platform}/**/*.test.tsx',
      '<rootDir>/src/device/**/*.test.ts',
    ]),
  ],
};
