jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock.js'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@notifee/react-native', () =>
  require('@notifee/react-native/jest-mock'),
);
jest.mock('react-native-haptic-feedback', () => ({trigger: jest.fn()}));
jest.mock('react-native-config', () => ({API_URL: 'https://api.example.com'}));
jest.mock('react-native-keychain', () => {
  let saved = false;
  return {
    ACCESSIBLE: {},
    getGenericPassword: jest.fn(async () => saved),
    setGenericPassword: jest.fn(
      async (username, password) => (saved = {username, password}),
    ),
    resetGenericPassword: jest.fn(async () => (saved = false)),
  };
});
jest.mock('@react-native-community/geolocation', () => ({
  setRNConfiguration: jest.fn(),
  getCurrentPosition: jest.fn(),
}));
jest.mock('@react-native-documents/picker', () => ({}));
jest.mock('react-native-share', () => ({open: jest.fn()}));
jest.mock('react-native-maps', () => 'MapView');
jest.mock('react-native-vision-camera', () => ({
  Camera: 'Camera',
  useCameraDevice: () => ({}),
  useCodeScanner: scanner => scanner,
}));

// What the sheet and the stack say about their own internals would bury real warnings.
const LIBRARY_NOISE =
  /Dependencies should only be used on the web|scrollable node handle|InteractionManager has been deprecated/;
const warn = console.warn;
console.warn = (...parts) => LIBRARY_NOISE.test(parts[0]) || warn(...parts);
