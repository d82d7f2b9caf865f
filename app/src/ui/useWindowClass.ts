import { useWindowDimensions } from 'react-native';

export interface WindowClass {
  size: 'compact' | 'medium' | 'wide';
  /** A phone on its side: one-line bars and a full-width dash, whatever the size. */
  isShort: boolean;
}

export function useWindowClass(): WindowClass {
  const { width, height } = useWindowDimensions();
  return { size: width < 600 ? 'compact' : width < 1024 ? 'medium' : 'wide', isShort: width > height && height < 500 };
}
