const IGNORED_PATHS = ['/node_modules/', '<rootDir>/(server|e2e|build|dev)/'];

function createPhoneProject(platform) {
  return {
    preset: `jest-expo/${platform}`,
    testMatch: ['**/__tests__/*.test.js'],
    testPathIgnorePatterns: IGNORED_PATHS,
    setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/mockNativeModules.js'],
    setupFilesAfterEnv: ['<rootDir>/test/configureTests.js'],
  };
}

module.exports = {
  // The first test of a run also transforms React Native, which is slow with an empty cache.
  testTimeout: 180_000,
  workerIdleMemoryLimit: '1.5GB',
  projects: [
    createPhoneProject('ios'),
    createPhoneProject('android'),
    { displayName: 'fake-api', roots: ['<rootDir>/dev/fake-api'] },
  ],
};
