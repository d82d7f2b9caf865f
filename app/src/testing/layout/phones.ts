import { Platform } from 'react-native';

const insets = (given) => ({ top: 0, right: 0, bottom: 0, left: 0, ...given });

/** An iPhone mini with its notch, and a small Android with three buttons. Large text ends each one's usual slider. */
const { short, long, scale, largeText, upright, onItsSide } = Platform.select({
  ios: {
    ...{ short: 375, long: 812, scale: 3, largeText: 1.353 },
    upright: { top: 50, bottom: 34 },
    onItsSide: { left: 50, right: 50, bottom: 21 },
  },
  android: {
    ...{ short: 360, long: 640, scale: 2, largeText: 1.3 },
    upright: { top: 24, bottom: 48 },
    onItsSide: { top: 24, right: 48 },
  },
});

export const WINDOWS = [
  { name: 'upright', width: short, height: long, scale, insets: insets(upright) },
  { name: 'on its side', width: long, height: short, scale, insets: insets(onItsSide) },
].flatMap((window) => [
  { ...window, fontScale: 1 },
  { ...window, name: `${window.name}, large text`, fontScale: largeText },
]);
