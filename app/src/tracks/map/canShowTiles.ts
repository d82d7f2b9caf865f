import Constants from 'expo-constants';
import { Platform } from 'react-native';

/** Android's map view ends the app if the build has no Google Maps key. */
export const canShowTiles = Platform.OS !== 'android' || Constants.expoConfig?.extra?.hasGoogleMapsKey === true;
