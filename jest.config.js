// These packages resolve to ES modules or to untranspiled source.
const TRANSFORMED_PACKAGE_PREFIXES = [
  '@?react-native',
  '@?expo',
  '@react-navigation',
  'standard-navigation',
  '@firebase/firestore',
  '@reduxjs',
  'react-redux',
  'immer',
];

const ISOLATED_PROJECT_SETUP = '<rootDir>/test/support/setup/isolatedProject.ts';
const SHARED_PROJECT_SETUP = '<rootDir>/test/support/setup/sharedProject.ts';

function createNodeProject(directory, setupFilesAfterEnv = []) {
  const caller = { name: 'jest', platform: 'web', isServer: true };
  return {
    displayName: directory,
    roots: [`<rootDir>/test/${directory}`],
    transform: { '\\.ts$': ['babel-jest', { caller }] },
    setupFilesAfterEnv,
  };
}

function createAppProject(directory, platform, projectSetupFile) {
  return {
    displayName: `${directory}-${platform}`,
    preset: `jest-expo/${platform}`,
    roots: [`<rootDir>/test/${directory}`],
    testEnvironment: '<rootDir>/test/support/setup/AppEnvironment.js',
    resolver: '<rootDir>/test/support/setup/appResolver.js',
    transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED_PACKAGE_PREFIXES.join('|')})`],
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: [
      '<rootDir>/test/support/setup/nativeModules.ts',
      projectSetupFile,
      '<rootDir>/test/support/setup/testingLibrary.ts',
    ],
  };
}

module.exports = {
  globalSetup: '<rootDir>/test/support/setup/globalSetup.ts',
  testTimeout: 120_000,
  workerIdleMemoryLimit: '2GB',
  projects: [
    createNodeProject('domain'),
    createNodeProject('rules'),
    createNodeProject('functions', [ISOLATED_PROJECT_SETUP]),
    createNodeProject('tournament', [ISOLATED_PROJECT_SETUP]),
    createAppProject('screens', 'ios', ISOLATED_PROJECT_SETUP),
    createAppProject('screens', 'android', ISOLATED_PROJECT_SETUP),
    createAppProject('acceptance', 'ios', SHARED_PROJECT_SETUP),
  ],
};
