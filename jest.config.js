function createPhoneProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/test/phone'],
    testMatch: ['**/*.test.{ts,tsx}'],
    fakeTimers: { enableGlobally: true },
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/phone/nativeMocks.js'],
    // Metro also resolves these to their sources, from which Babel extracts the worklets.
    moduleNameMapper: {
      '^react-native-gesture-handler$': 'react-native-gesture-handler/src',
      '^react-native-gesture-handler/ReanimatedSwipeable$':
        'react-native-gesture-handler/src/components/ReanimatedSwipeable',
    },
    transformIgnorePatterns: [
      '/node_modules/(?!(react-native|@react-native|expo|@expo|@react-navigation|@shopify|standard-navigation))',
    ],
  };
}

module.exports = {
  // Jest kills a worker that takes over 500 ms to exit, and freeing a phone project's heap can take
  // longer. `npm run test:unit` runs two Jest processes instead.
  maxWorkers: 1,
  testTimeout: 120_000,
  projects: [
    {
      displayName: 'core',
      testEnvironment: 'node',
      // Global lookups are slow inside Jest's sandbox, and synthesis and composing call Math heavily.
      sandboxInjectedGlobals: ['Math'],
      // Node needs no down-levelling, and re-exports as getters would dominate the property tests.
      transform: {
        '\\.ts$': [
          'babel-jest',
          {
            configFile: false,
            presets: ['@babel/preset-typescript'],
            plugins: ['@babel/plugin-transform-modules-commonjs'],
            assumptions: { constantReexports: true },
          },
        ],
      },
      roots: ['<rootDir>/test'],
      testMatch: ['**/*.test.ts'],
      testPathIgnorePatterns: ['<rootDir>/test/phone'],
    },
    createPhoneProject('ios'),
    createPhoneProject('android'),
  ],
};
