const preset = require('@react-native/jest-preset');
const path = require('node:path');

/** These ship Flow, TypeScript or ES modules, so they must be transformed. */
const untranspiledPackages = [
  '@?react-native[^/]*',
  '@react-navigation',
  '@bam.tech',
  '@kayahr',
  '@shopify/flash-list',
  'geodesy',
  'kdbush',
  'standard-navigation',
  'supercluster',
  'uuid',
];

const createProject = platform => ({
  displayName: platform,
  preset: '@react-native/jest-preset',
  rootDir: path.resolve(__dirname, '../..'),
  roots: [__dirname],
  haste: { ...preset.haste, defaultPlatform: platform },
  testMatch: [`${__dirname}/*.test.ts?(x)`, `${__dirname}/${platform}/*`],
  testEnvironment: `${__dirname}/support/hermes-environment.cjs`,
  resolver: 'react-native-reanimated/jest/resolver',
  transform: {
    '^.+\\.(js|ts|tsx)$': `${__dirname}/support/transformer.cjs`,
  },
  transformIgnorePatterns: [
    `node_modules/(?!(${untranspiledPackages.join('|')})/)`,
  ],
  setupFiles: [
    'react-native-gesture-handler/jestSetup.js',
    '@shopify/flash-list/jestSetup.js',
  ],
  setupFilesAfterEnv: [`${__dirname}/support/setup.ts`],
});

module.exports = {
  projects: ['android', 'ios'].map(createProject),
  // Vitest uses the other cores meanwhile, and each worker would load the compilers again.
  maxWorkers: 1,
  testTimeout: 120_000,
};
