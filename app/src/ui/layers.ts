// eslint-disable-next-line no-restricted-imports -- the host gives these to screens and sheets alike
import { createContext, use, type ReactNode } from 'react';
import type { HostInstance } from 'react-native';
import { carriedContext } from '../state/carried';

/** Alarms must show over everything, so whichever layer is on top draws the banners. */
export const BannersContext = carriedContext<ReactNode>(null);

export interface Sheets {
  /** A new id opens on top of the others. */
  show(id: string, sheet: ReactNode): void;
  close(id: string): void;
  notePress(control: HostInstance): void;
  /** A screen reader goes back to it from the sheet that it opened. */
  lastPressed(): HostInstance | null;
}

export const SheetsContext = createContext<Sheets | null>(null);
export const HasOpenSheetContext = createContext(false);
export const IsTopSheetContext = createContext(false);

export const useHasOpenSheet = () => use(HasOpenSheetContext);
