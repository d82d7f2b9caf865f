import 'react-native-gesture-handler/jestSetup';
import { NativeModules } from 'react-native';

// The native halves that a build has, so that the libraries' own JavaScript loads as it does on a phone.
for (const name of ['RNBackgroundActions', 'TcpSockets']) {
  NativeModules[name] = { addListener() {}, removeListeners() {} };
}
NativeModules.ReactNativeBlobUtil = {
  ...NativeModules.TcpSockets,
  getConstants: () => ({}),
  fetchBlob() {},
  fetchBlobForm() {},
};

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
