const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

/** Directories of src/, highest layer first. A directory imports only from lower layers. */
const LAYERS = [
  ['device'],
  ['shell'],
  ['team-list', 'settings'],
  ['setup'],
  ['game', 'team'],
  ['alert', 'history', 'subscription'],
  ['preferences'],
  ['storage', 'components'],
  ['services'],
  ['game-state'],
  ['rotation'],
  ['lib', 'navigation', 'theme'],
];

const layerZones = LAYERS.flatMap((layer, layerIndex) =>
  layer.map((directory) => ({
    target: `./src/${directory}`,
    from: [
      './src/App.tsx',
      './src/RootStack.tsx',
      ...LAYERS.slice(0, layerIndex + 1)
        .flat()
        .filter((otherDirectory) => otherDirectory !== directory)
        .map((otherDirectory) => `./src/${otherDirectory}`),
    ],
    message: `src/${directory} may import only from lower layers.`,
  })),
);

const entryZones = [
  {
    target: ['./src', './modules', './index.ts'],
    from: ['./dev', './tests'],
    message: 'Production code must not import from dev/ or tests/.',
  },
  {
    target: ['./src/App.tsx', './src/RootStack.tsx'],
    from: './src/device',
    message: 'Only the entry points import src/device.',
  },
];

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'coverage', 'test-results']),
  expoConfig,
  {
    settings: {
      'import/ignore': ['node_modules'],
      'import/internal-regex': '^@(tests)?/',
      'import/resolver': { typescript: { project: 'tests/tsconfig.json' } },
    },
    rules: {
      'import/no-cycle': 'error',
      'import/order': [
        'error',
        {
          groups: [['builtin', 'external'], 'internal', ['parent', 'sibling', 'index']],
          alphabetize: { order: 'asc', caseInsensitive: true },
          'newlines-between': 'always',
        },
      ],
    },
  },
  {
    files: ['**/*.config.js', 'plugins/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['**/__tests__/**', '__mocks__/**', 'tests/**', 'e2e/**', 'benchmark/app/**'],
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      'import/no-restricted-paths': ['error', { zones: [...layerZones, ...entryZones] }],
    },
  },
  {
    files: ['src/{rotation,game-state}/**', 'src/team/parse-roster.ts'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '^(@?react|@?expo|nativewind|zustand)',
              message: 'This module must load in plain Node.',
            },
          ],
        },
      ],
    },
  },
]);
