import * as fc from 'fast-check';
import { Platform } from 'react-native';

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// Jest's React Native calls itself 1000.0, which Modalize takes for older than 0.65.
Platform.constants.reactNativeVersion.minor = 86;

fc.configureGlobal({ seed: 20270108 });
