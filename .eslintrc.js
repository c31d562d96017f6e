// Each directory of src/ with the directories that it may import.
const ALLOWED_IMPORTS = {
  screens: ['components', 'stores', 'theme', 'markdown', 'utils'],
  components: ['stores', 'theme', 'markdown', 'utils'],
  stores: ['sync', 'api', 'database', 'markdown', 'utils'],
  sync: ['api', 'database', 'markdown', 'utils'],
  api: ['markdown', 'utils'],
  database: ['markdown', 'utils'],
  markdown: ['utils'],
  services: ['utils'],
  theme: [],
  utils: [],
};

const layerZones = Object.entries(ALLOWED_IMPORTS).map(([layer, imports]) => ({
  target: `./src/${layer}`,
  from: './src',
  except: [layer, ...imports].map(directory => `./${directory}`),
}));

const HERMES_MESSAGE = 'Hermes or React Native does not provide this API.';

const MISSING_GLOBALS = [
  'TextDecoder',
  'structuredClone',
  'Buffer',
  'document',
  'window',
  'localStorage',
];

const MISSING_PROPERTIES = [
  {property: 'toSorted'},
  {object: 'Object', property: 'groupBy'},
  {object: 'Map', property: 'groupBy'},
  {object: 'Intl', property: 'Segmenter'},
  {object: 'Intl', property: 'PluralRules'},
  {object: 'AbortSignal', property: 'timeout'},
  {object: 'AbortSignal', property: 'any'},
];

module.exports = {
  root: true,
  extends: ['eslint:recommended', '@react-native'],
  plugins: ['import'],
  env: {es2022: true},
  ignorePatterns: [
    'build/',
    'coverage/',
    'vendor/',
    'ios/',
    'android/',
    '!.*.js',
  ],
  settings: {'import/ignore': ['node_modules']},
  rules: {
    curly: 'error',
    'import/named': 'error',
    'import/no-cycle': ['error', {ignoreExternal: true}],
    'import/no-extraneous-dependencies': 'error',
    'import/no-restricted-paths': [
      'error',
      {
        zones: [
          ...layerZones,
          {
            target: ['./src', './index.js'],
            from: ['./dev', './test', './bench'],
          },
          {target: './dev', from: ['./src/services', './test']},
        ],
      },
    ],
    'import/order': [
      'error',
      {alphabetize: {order: 'asc', caseInsensitive: true}},
    ],
    'no-nested-ternary': 'error',
    'prefer-const': 'error',
  },
  overrides: [
    {
      files: ['./index.js', 'src/**'],
      rules: {
        'import/no-extraneous-dependencies': [
          'error',
          {devDependencies: false},
        ],
        // Note text must never reach the system log.
        'no-console': 'error',
        'no-restricted-globals': [
          'error',
          ...MISSING_GLOBALS.map(name => ({name, message: HERMES_MESSAGE})),
          {name: 'btoa', message: 'btoa accepts Latin-1 only. Use js-base64.'},
        ],
        'no-restricted-properties': [
          'error',
          ...MISSING_PROPERTIES.map(entry => ({
            ...entry,
            message: HERMES_MESSAGE,
          })),
        ],
      },
    },
    {
      files: ['src/{sync,api,database,markdown,utils}/**'],
      rules: {
        'no-restricted-imports': [
          'error',
          {
            patterns: [
              {
                group: ['react', 'react-native*', '@react-*', 'mobx*'],
                message: 'This layer must run in Node without React or MobX.',
              },
            ],
          },
        ],
      },
    },
    {
      files: ['bench/**', 'dev/**', 'scripts/**', 'test/**', '*.config.js'],
      env: {node: true, 'shared-node-browser': true},
    },
    {
      files: ['dev/preview/**', 'dev/screenshots/**', 'test/browser/**'],
      env: {browser: true},
    },
    {
      files: ['test/**'],
      env: {jest: true},
      rules: {
        'jest/expect-expect': [
          'error',
          {assertFunctionNames: ['expect*', 'fc.assert']},
        ],
      },
    },
  ],
};
