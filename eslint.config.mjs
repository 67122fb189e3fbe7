import reactNative from '@react-native/eslint-config/flat';
import { createNodeResolver, importX } from 'eslint-plugin-import-x';

const app = folder => `./mobile/src/${folder}`;

/** From the top down. A layer may import only those after it. */
const layers = [
  ['App.tsx'],
  ['navigation'],
  ['screens'],
  ['components', 'hooks'],
  ['client.ts'],
  ['services'],
  ['stores', 'api'],
  ['device'],
  ['theme', 'i18n', 'utils', 'types'],
];

const upward = layers.slice(1).map((layer, index) => ({
  target: layer.map(app),
  from: layers
    .slice(0, index + 1)
    .flat()
    .map(app),
  message: 'A layer calls upward only through a callback that it was handed.',
}));

const zones = [
  ...upward,
  {
    target: [...layers.flat().map(app), './web', './dev/src', './bench'],
    from: app('native'),
    message: 'Only a phone entry hands in the native adapters.',
  },
  {
    target: ['./contract', './server', './mobile', './web'],
    from: ['./dev', './test', './bench'],
    message: 'The product imports no stand-in.',
  },
  { target: ['./contract', './server'], from: ['./mobile', './web'] },
  { target: ['./contract', './mobile', './web'], from: './server' },
  { target: './mobile', from: './web' },
];

const needsThePhone = [
  '@bam.tech/*',
  '@notifee/*',
  '@react-native-async-storage/*',
  '@react-native-clipboard/*',
  '@react-native-community/*',
  '@react-native-documents/*',
  'react-native-blob-util',
  'react-native-get-random-values',
  'react-native-image-picker',
  'react-native-keychain',
  'react-native-maps',
  'react-native-nitro-*',
  'react-native-permissions',
  'react-native-vision-camera*',
];

export default [
  {
    ignores: [
      '**/dist',
      '**/.data',
      '**/test-results',
      'mobile/android',
      'mobile/ios',
    ],
  },
  // Nothing here is written in Flow.
  ...reactNative.filter(config => !config.plugins?.['ft-flow']),
  {
    plugins: { 'import-x': importX },
    settings: {
      'import-x/resolver-next': [
        createNodeResolver({ extensions: ['.ts', '.tsx', '.js', '.json'] }),
      ],
    },
    rules: {
      'import-x/no-restricted-paths': [
        'error',
        { basePath: import.meta.dirname, zones },
      ],
      // `void` marks a promise that is intentionally not awaited.
      'no-void': 'off',
    },
  },
  {
    files: ['{contract,server,mobile,web}/src/**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/ban-ts-comment': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      'import-x/no-extraneous-dependencies': [
        'error',
        { devDependencies: false },
      ],
      'no-console': 'error',
      'no-restricted-globals': ['error', '__DEV__'],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ['mobile/src/**', 'web/src/**'],
    ignores: ['mobile/src/native/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              group: needsThePhone,
              message: 'Reach it through an interface in device/.',
            },
          ],
        },
      ],
    },
  },
  {
    files: ['server/src/**/*.tables.ts'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '^\\.(?!.*\\.tables$|\\./database/)',
              allowTypeImports: true,
              message: 'Table files are leaves.',
            },
          ],
        },
      ],
    },
  },
];
