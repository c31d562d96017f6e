const ES_MODULE_PACKAGES = [
  '@?react-native.*',
  '@dr.pogodin',
  '@react-navigation',
  '@shopify/flash-list',
  'lucide-react-native',
  'mobx.*',
  'node-diff3',
  'standard-navigation',
  'uuid',
];

const commonOptions = {
  transform: {'\\.(m?js|tsx?)$': 'babel-jest'},
  transformIgnorePatterns: [
    `node_modules/(?!(${ES_MODULE_PACKAGES.join('|')})/)`,
  ],
  modulePathIgnorePatterns: ['<rootDir>/build/'],
};

function createPlatformProject(platform) {
  return {
    ...commonOptions,
    displayName: platform,
    preset: '@react-native/jest-preset',
    haste: {defaultPlatform: platform, platforms: [platform, 'native']},
    resolver: 'react-native-reanimated/jest/resolver',
    setupFilesAfterEnv: ['<rootDir>/test/support/platform_setup.js'],
    testMatch: [
      '<rootDir>/test/{acceptance,components,screens,services}/**/*.test.js',
    ],
  };
}

module.exports = {
  // WatermelonDB keeps a 1.5 s diagnostic timer after a queued transaction.
  openHandlesTimeout: 3000,
  testTimeout: 60000,
  // A worker with a larger heap needs more than Jest's 500 ms to exit.
  workerIdleMemoryLimit: '400MB',
  projects: [
    {
      ...commonOptions,
      displayName: 'logic',
      testMatch: [
        '<rootDir>/test/{api,contract,database,markdown,native,stores,sync,theme,utils}/**/*.test.js',
      ],
    },
    createPlatformProject('ios'),
    createPlatformProject('android'),
    {
      ...commonOptions,
      displayName: 'browser',
      testMatch: ['<rootDir>/test/browser/**/*.test.js'],
    },
  ],
};
