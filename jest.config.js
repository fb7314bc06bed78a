const { transformIgnorePatterns } = require('jest-expo/ios/jest-preset');

const sharedOptions = {
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  modulePathIgnorePatterns: ['<rootDir>/build/', '<rootDir>/ios/', '<rootDir>/dev/dist/'],
  testPathIgnorePatterns: ['/node_modules/', '<rootDir>/test/ios-project/'],
};

/** `*.test.ts` files run in plain Node; `*.test.tsx` files run in the iOS React Native environment. */
module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      ...sharedOptions,
      displayName: 'node',
      testMatch: ['<rootDir>/**/*.test.ts'],
      transform: { '\\.[jt]sx?$': ['babel-jest', { caller: { name: 'metro', isServer: true } }] },
    },
    {
      ...sharedOptions,
      displayName: 'ios',
      preset: 'jest-expo/ios',
      resolver: 'react-native-worklets/jest/resolver',
      testMatch: ['<rootDir>/**/*.test.tsx'],
      // The bottom sheet's worklets must pass through Babel, as they do in Metro.
      // yoga-layout is published only as ES modules.
      transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
        pattern.replace('(?!(', '(?!(@gorhom|yoga-layout|'),
      ),
      setupFilesAfterEnv: ['<rootDir>/test/setupReactNative.ts'],
    },
  ],
};
