module.exports = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver',
  setupFiles: ['react-native-gesture-handler/jestSetup', './test/setup.js'],
  fakeTimers: {enableGlobally: true},
  // The first render of a file also compiles React Native's lazy modules.
  testTimeout: 120_000,
  transformIgnorePatterns: [
    'node_modules/(?!(@?react-native|@react-navigation|@gorhom|@notifee|gifted-charts-core|@reduxjs|immer|react-redux|redux|reselect|react-error-boundary))',
  ],
};
