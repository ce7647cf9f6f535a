const UNCOMPILED_PACKAGES = [
  'react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@shopify/flash-list',
  '@notifee',
  '@sentry',
];

const NOT_SOURCE = ['<rootDir>/(android|ios|web/dist|vendor)/'];

const appProject = (platform) => ({
  displayName: platform,
  preset: '@react-native/jest-preset',
  haste: {defaultPlatform: platform, platforms: [platform, 'native']},
  resolver: 'react-native-reanimated/jest/resolver',
  setupFilesAfterEnv: ['<rootDir>/jest/setup.js'],
  transformIgnorePatterns: [
    `node_modules/(?!(${UNCOMPILED_PACKAGES.join('|')})/)`,
  ],
  moduleNameMapper: {
    'assets/bible(/index)?$': '<rootDir>/jest/madeUpBible.js',
    'server/startServer$': '<rootDir>/jest/realServer.js',
  },
  modulePathIgnorePatterns: NOT_SOURCE,
  testMatch: [
    '<rootDir>/__tests__/*.test.js',
    '<rootDir>/__tests__/{components,data,device,logic,navigation,pages,styles}/**/*.test.js',
  ],
});

module.exports = {
  // With an empty cache, the first test to load the app waits while Babel
  // compiles React Native, which can take a minute on two cores.
  testTimeout: 180000,
  projects: [
    {
      displayName: 'server',
      testEnvironment: 'node',
      transform: {},
      modulePathIgnorePatterns: NOT_SOURCE,
      testMatch: [
        '<rootDir>/__tests__/{server,contract,scripts,native}/**/*.test.js',
      ],
    },
    appProject('ios'),
    appProject('android'),
  ],
};
