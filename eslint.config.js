const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const typescriptEslint = require('typescript-eslint');

const TEST_FILES = ['**/*.test.{ts,tsx}', '**/*.spec.ts'];
const MOBILE_SOURCE = './apps/mobile/src';

/** The app's layers, outermost first. A directory imports only from its own and later layers. */
const MOBILE_LAYERS = [
  ['screens'],
  ['components', 'hooks'],
  ['store', 'services'],
  ['db', 'platform'],
];

const layerZones = MOBILE_LAYERS.slice(1).map((directories, index) => ({
  target: directories.map((directory) => `${MOBILE_SOURCE}/${directory}`),
  from: MOBILE_LAYERS.slice(0, index + 1)
    .flat()
    .map((directory) => `${MOBILE_SOURCE}/${directory}`),
  message: 'Imports run screens > components, hooks > store, services > db, platform.',
}));

module.exports = defineConfig([
  globalIgnores([
    '**/dist',
    '**/.expo',
    '**/.cache',
    'apps/mobile/ios',
    'apps/mobile/android',
    'test-results',
  ]),
  expoConfig,
  {
    settings: { react: { version: '19.2' } },
    rules: {
      // tsc and the bundlers report these, and the rules parse every imported package.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/export': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    plugins: { typescript: typescriptEslint.plugin },
    rules: {
      'typescript/no-explicit-any': 'error',
      'typescript/ban-ts-comment': 'error',
      'typescript/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      'typescript/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: ['apps/**/*.{ts,tsx}', 'packages/**/*.ts'],
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': [
        'error',
        {
          basePath: __dirname,
          zones: [
            { target: ['./apps', './packages'], from: './dev', message: 'dev/ does not ship.' },
            { target: './packages', from: './apps' },
            { target: './apps/mobile', from: ['./apps/api', './apps/admin'] },
            {
              target: [
                `${MOBILE_SOURCE}/*.{ts,tsx}`,
                `${MOBILE_SOURCE}/!(platform)/**`,
                `${MOBILE_SOURCE}/platform/*.ts`,
              ],
              from: `${MOBILE_SOURCE}/platform/native`,
              message: 'Only the production entry imports native adapters.',
            },
            ...layerZones,
          ],
        },
      ],
    },
  },
  {
    files: ['packages/domain/**/*.ts'],
    ignores: TEST_FILES,
    rules: { 'import/no-nodejs-modules': 'error' },
  },
]);
