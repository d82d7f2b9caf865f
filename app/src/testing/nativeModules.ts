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

jest.mock('react-native-safe-area-context', () => {
  const library = jest.requireActual('react-native-safe-area-context/jest/mock').default;
  const { useWindowDimensions } = jest.requireActual('react-native');
  /** A test gives the insets with its window. */
  function SafeAreaProvider({ children }) {
    return library.SafeAreaProvider({ children, initialMetrics: { insets: useWindowDimensions().insets } });
  }
  return { ...library, SafeAreaProvider };
});
jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
// The one sensor that Expo's preset leaves out.
jest.mock('expo-sensors/build/ExpoLightSensor', () => ({}));
