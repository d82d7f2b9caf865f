// eslint-disable-next-line no-restricted-imports -- a sheet leaves this behind
import { createContext, use } from 'react';
import { useWindowDimensions } from 'react-native';
import type { Size } from './useSize';

export interface WindowClass {
  size: 'compact' | 'medium' | 'wide';
  /** A phone on its side: one-line bars and a full-width dash, whatever the size. */
  isShort: boolean;
}

/** The window that screens are arranged for. Null in a sheet, which follows the real one. */
export const HeldWindowContext = createContext<Size | null>(null);

export function useWindowClass(): WindowClass {
  const present = useWindowDimensions();
  const { width, height } = use(HeldWindowContext) ?? present;
  return { size: width < 600 ? 'compact' : width < 1024 ? 'medium' : 'wide', isShort: width > height && height < 500 };
}
