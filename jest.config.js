const sharedOptions = {
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
  roots: ['<rootDir>/src', '<rootDir>/dev'],
};

/** Tests that need no emulator: `*.test.ts` runs in Node, `*.test.tsx` under React Native's preset. */
module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      ...sharedOptions,
      displayName: 'node',
      testEnvironment: 'node',
      testMatch: ['**/__tests__/**/*.test.ts'],
      transformIgnorePatterns: ['/node_modules/(?!@litertjs)'],
      transform: { '\\.[jt]sx?$': ['@swc/jest', { jsc: { target: 'es2022' } }] },
    },
    {
      ...sharedOptions,
      displayName: 'native',
      preset: 'jest-expo',
      resolver: 'react-native-worklets/jest/resolver',
      testMatch: ['**/__tests__/**/*.test.tsx'],
      setupFiles: ['react-native-gesture-handler/jestSetup'],
      moduleNameMapper: {
        ...sharedOptions.moduleNameMapper,
        // The sources that Metro resolves. The CommonJS build's gestures are not worklets.
        '^react-native-gesture-handler$': 'react-native-gesture-handler/src',
        '^react-native-gesture-handler/ReanimatedSwipeable$':
          'react-native-gesture-handler/src/components/ReanimatedSwipeable',
      },
      transform: { '\\.mjs$': 'babel-jest' },
      transformIgnorePatterns: [
        '/node_modules/(?!(react-native|@react-native|expo|@expo|standard-navigation|gifted-charts-core|lucide-react-native|@shopify|vision-camera-resize-plugin))',
        '/node_modules/react-native-reanimated/plugin/',
        '/node_modules/@react-native/babel-preset/',
      ],
    },
  ],
};
