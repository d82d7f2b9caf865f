// eslint-disable-next-line no-restricted-imports -- the host gives these to screens and sheets alike
import { createContext, use, type ReactNode } from 'react';
import type { HostInstance } from 'react-native';
import { carriedContext } from '../state/carried';

/** Alarms must show over everything, so whichever layer is on top draws the banners. */
export const BannersContext = carriedContext<ReactNode>(null);

/** Keeps a screen from being left, until the function that it gives is called. `onTry` gets a way to leave after all. */
export type HoldScreen = (onTry: (leave: () => void) => void) => () => void;

/** Null on a tab, which keeps its sheets when it is left. */
export const HoldScreenContext = carriedContext<HoldScreen | null>(null);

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
