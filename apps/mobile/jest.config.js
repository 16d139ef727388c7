const { transformIgnorePatterns } = require('jest-expo/jest-preset');

function createProject(platform) {
  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    testMatch: ['<rootDir>/**/*.test.{ts,tsx}'],
    setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/libraryMocks.ts'],
    setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
    // FlashList ships ES modules only.
    transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
      pattern.replace('(?!(', '(?!(@shopify/flash-list|'),
    ),
  };
}

// The first test that starts the whole app also compiles it when the transform cache is empty.
module.exports = { projects: ['ios', 'android'].map(createProject), testTimeout: 180_000 };
