import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

/** Each folder of src/ imports only from those after it. */
const LAYERS = [
  'navigation',
  'screens',
  'components',
  'hooks',
  'store',
  'services',
  'firebase',
  'storage',
  'i18n',
  'styles',
  'types',
];
const inSrc = (folder) => `./src/${folder}`;
const APP = ['./App.tsx', './index.ts', './src'];

const zones = [
  ...LAYERS.slice(1).map((layer, above) => ({ target: inSrc(layer), from: LAYERS.slice(0, above + 1).map(inSrc) })),
  { target: inSrc('components'), from: ['hooks', 'store', 'services', 'firebase', 'storage'].map(inSrc) },
  { target: [...APP, './domain', './functions/src'], from: ['./dev', './test', './bench', './scripts'] },
  { target: [...APP, './domain'], from: './functions' },
  { target: ['./domain', './functions/src'], from: './src' },
];

const FIREBASE = ['firebase', 'firebase/*', '!../**/firebase', '!../**/firebase/*'];
const DEVICE = [
  'expo-file-system',
  'expo-location',
  'expo-media-library',
  'expo-notifications',
  '@react-native-community/netinfo',
  '@react-native-async-storage/*',
];
const notInHermes = (property, object) => ({ object, property, message: 'Hermes does not have it.' });

export default defineConfig(
  globalIgnores(['**/.expo', '**/.cache', '**/dist', 'functions/lib', 'test-results']),
  expo,
  // The import rules would otherwise parse every library, which is most of the time that lint takes.
  { settings: { 'import/ignore': ['node_modules', '\\.(json|css)$'] } },
  // fast-check and typescript-eslint document their default exports.
  { files: ['test/**', '*.mjs'], rules: { 'import/no-named-as-default-member': 'off' } },
  {
    files: ['**/*.{ts,tsx}'],
    rules: Object.assign({}, ...typescript.configs.strict.map((config) => config.rules), {
      '@typescript-eslint/no-require-imports': ['error', { allow: ['\\.(png|wasm)$'] }],
    }),
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['test/**'],
    rules: { '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }] },
  },
  {
    files: ['App.tsx', 'index.ts', 'src/**', 'domain/**', 'functions/src/**'],
    ignores: ['**/*.json'],
    rules: {
      'import/no-restricted-paths': ['error', { zones }],
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'no-restricted-properties': [
        'error',
        ...['Segmenter', 'PluralRules', 'RelativeTimeFormat'].map((name) => notInHermes(name, 'Intl')),
        notInHermes('toSorted'),
        { property: 'localeCompare', message: 'It is very slow in Hermes: reuse one Intl.Collator.' },
      ],
      'no-restricted-syntax': ['error', { selector: 'Literal[regex.flags=/v/]', message: 'Hermes has no v flag.' }],
    },
  },
  {
    files: ['src/{navigation,screens,components,hooks,store}/**/*.{ts,tsx}'],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ group: [...FIREBASE, ...DEVICE], message: 'Go through src/services.' }] },
      ],
    },
  },
  {
    files: ['domain/**/*.ts'],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ group: ['react*', 'expo*', 'firebase*', 'node:*'], message: 'domain/ is pure TypeScript.' }] },
      ],
    },
  },
);
