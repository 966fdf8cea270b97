const TRANSFORMED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@reduxjs/toolkit',
  'immer',
  'react-redux',
  '@gorhom',
  'nanoid',
  '@shopify',
  '@litertjs/[^/]+/dist',
  'd3-',
  'internmap',
];

const PHONE_DIRECTORIES = ['acceptance', 'components', 'screens', 'services'];
const LOGIC_DIRECTORIES = ['db', 'lib', 'store'];

function matchTestFiles(directories) {
  return directories.map((directory) => `<rootDir>/test/${directory}/**/*.test.{js,jsx}`);
}

function createExpoProject(displayName, platform, directories) {
  return {
    displayName,
    preset: `jest-expo/${platform}`,
    testMatch: matchTestFiles(directories),
    setupFilesAfterEnv: ['<rootDir>/test/support/setup.js'],
    // d3 packages ship .mjs files, which the preset's transform does not match.
    transform: { '\\.mjs$': 'babel-jest' },
    transformIgnorePatterns: [
      `/node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')}))`,
      '/node_modules/react-native-reanimated/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
  };
}

module.exports = {
  testTimeout: 120000,
  // The default leaves one core idle, which is half of a two-core machine.
  maxWorkers: '100%',
  projects: [
    createExpoProject('ios', 'ios', PHONE_DIRECTORIES),
    createExpoProject('android', 'android', PHONE_DIRECTORIES),
    createExpoProject('logic', 'ios', LOGIC_DIRECTORIES),
    { displayName: 'domain', testMatch: matchTestFiles(['domain', 'scripts']) },
  ],
};
