const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

const SCREEN_FEATURES = [
  'nearby',
  'arrow',
  'site-detail',
  'map',
  'explore',
  'favourites',
  'site-editor',
  'settings',
  'onboarding',
];

/** Imports run app → features → domain ← data. Only `navigation` imports a screen feature. */
const importZones = [
  { target: ['./index.tsx', './app', './src'], from: ['./dev', './scripts', './tests'] },
  { target: './app', from: ['./src/data', './src/domain'] },
  { target: './src/domain', from: ['./src/data', './src/features', './app'] },
  { target: './src/data', from: ['./src/features', './app'] },
  { target: './src/features', from: ['./src/data', './app'] },
  ...['common', ...SCREEN_FEATURES].map((feature) => ({
    target: `./src/features/${feature}`,
    from: './src/features',
    // `AppDependencies` declares the props of the injected tile map.
    except: [...new Set([`./${feature}`, './common', './map/map-renderer-props.ts'])],
    message: 'A feature imports only features/common, and reaches other screens by route.',
  })),
];

const apisMissingFromHermes = [
  { property: 'toSorted' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Array', property: 'fromAsync' },
  { object: 'Intl', property: 'PluralRules' },
  { object: 'Intl', property: 'RelativeTimeFormat' },
  { object: 'Intl', property: 'ListFormat' },
  { object: 'Intl', property: 'Segmenter' },
  { object: 'Intl', property: 'DisplayNames' },
  { object: 'Intl', property: 'Locale' },
].map((api) => ({ ...api, message: 'Hermes does not implement this API.' }));

module.exports = defineConfig([
  globalIgnores(['**/.expo', '**/dist', 'android', 'ios', 'coverage']),
  expoConfig,
  {
    settings: { 'import/internal-regex': '^@/' },
    rules: {
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      'import/no-restricted-paths': ['error', { zones: importZones }],
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling']],
          'newlines-between': 'always',
          alphabetize: { order: 'asc' },
        },
      ],
    },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    ignores: ['tests/**'],
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['index.tsx', 'app/**', 'src/**'],
    rules: {
      'no-restricted-globals': [
        'error',
        '__DEV__',
        'window',
        'document',
        'localStorage',
        'crypto',
        'Buffer',
      ],
      'no-restricted-properties': [
        'error',
        ...apisMissingFromHermes,
        { property: 'localeCompare', message: 'It is slow on Hermes: sort by precomputed keys.' },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: "BinaryExpression[left.property.name='OS'][right.value='web']",
          message: 'Production code has no browser branch: the dev entry point injects fakes.',
        },
        {
          selector:
            "MemberExpression[object.callee.property.name=/^(keys|values|entries|matchAll)$/][object.callee.object.name!='Object'][property.name!='next']",
          message: 'Hermes has no iterator helpers: spread the iterator into an array first.',
        },
      ],
    },
  },
  {
    files: ['src/domain/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ regex: '^@?(react|expo)', message: 'The domain is pure TypeScript.' }] },
      ],
    },
  },
  { files: ['**/*.js', 'tests/**'], languageOptions: { globals: globals.node } },
  { files: ['tests/**'], languageOptions: { globals: globals.jest } },
]);
