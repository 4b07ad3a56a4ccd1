// Packages that ship Flow, JSX or ES modules, by the start of their names.
const UNCOMPILED = [
  '@notifee',
  '@react-native',
  '@react-navigation',
  '@reduxjs',
  '@sentry',
  'csv-stringify',
  'gifted-charts-core',
  'immer',
  'react-native',
  'react-redux',
  'standard-navigation',
  'uuid',
];

const project = (platform, testMatch) => ({
  displayName: platform,
  preset: '@react-native/jest-preset',
  haste: { defaultPlatform: platform, platforms: ['android', 'ios', 'native'] },
  roots: ['<rootDir>/src', '<rootDir>/test'],
  testMatch: testMatch.map(pattern => `<rootDir>/test/${pattern}`),
  setupFilesAfterEnv: ['<rootDir>/test/device/setup.js'],
  transformIgnorePatterns: [`node_modules/(?!${UNCOMPILED.join('|')})`],
  moduleNameMapper: {
    // As in metro.config.js.
    '^(@react-native-vector-icons/material-design-icons)$': '$1/static',
  },
});

module.exports = {
  // React Native loads its parts as they are used, and a first run then compiles them.
  testTimeout: 120_000,
  projects: [
    project('ios', ['**/*.test.js']),
    // Only what can differ between the phones runs twice.
    project('android', ['app/*.test.js', 'services/{calendar,location,notifications}.test.js']),
  ],
};
