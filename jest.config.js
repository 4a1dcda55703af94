const project = (platform) => {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/**/*.test.{ts,tsx}'],
    modulePathIgnorePatterns: ['<rootDir>/dist', '<rootDir>/dev/dist'],
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/jest.setup.ts'],
    transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) =>
      pattern.replace('(?!(', '(?!(uuid|standard-navigation|'),
    ),
    moduleNameMapper: {
      '^@/(.*)$': '<rootDir>/$1',
      // Metro takes these from source, which is what turns their callbacks into worklets.
      '^react-native-draggable-flatlist$': 'react-native-draggable-flatlist/src',
      '^react-native-gesture-handler/ReanimatedSwipeable$':
        'react-native-gesture-handler/src/components/ReanimatedSwipeable',
    },
  };
};

module.exports = {
  projects: [project('ios'), project('android')],
  // With a cold cache, the first test of a file also transforms much of React Native.
  testTimeout: 240_000,
};
