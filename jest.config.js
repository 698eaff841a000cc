// Jest 29 loads CommonJS only, so these ES module packages are transformed too.
const ES_MODULE_PACKAGES = [
  'cheap-ruler',
  'flatbush',
  'flatqueue',
  'stream-json',
  'stream-chain',
  'content-disposition',
  'cookie',
  'fastify-type-provider-zod',
  'd3-[a-z-]+',
  'internmap',
  'p-queue',
  'p-timeout',
];
const REACT_NATIVE_PACKAGES = [
  '(jest-)?react-native[a-z-]*',
  '@react-native[a-z-]*',
  '@react-navigation',
  'expo[a-z-]*',
  '@expo[a-z-]*',
  '@kingstinct',
  'standard-navigation',
];

function createIgnorePattern(transformedPackages) {
  return `/node_modules/(?!(.*/node_modules/)?(${transformedPackages.join('|')})/)`;
}

module.exports = {
  testTimeout: 120_000,
  projects: [
    {
      displayName: 'node',
      roots: ['<rootDir>/packages', '<rootDir>/apps/api', '<rootDir>/dev'],
      testMatch: ['**/*.test.ts'],
      transform: { '\\.m?[jt]s$': ['@swc/jest', { jsc: { target: 'es2022' } }] },
      transformIgnorePatterns: [createIgnorePattern(ES_MODULE_PACKAGES)],
    },
    {
      displayName: 'mobile',
      rootDir: 'apps/mobile',
      preset: 'jest-expo',
      transform: { '\\.mjs$': 'babel-jest' },
      setupFiles: [`${__dirname}/dev/testing/mobile/setUpJest.js`],
      setupFilesAfterEnv: [`${__dirname}/dev/testing/mobile/configureTestingLibrary.js`],
      testMatch: ['**/*.test.ts?(x)'],
      transformIgnorePatterns: [
        createIgnorePattern([...ES_MODULE_PACKAGES, ...REACT_NATIVE_PACKAGES]),
      ],
    },
  ],
};
