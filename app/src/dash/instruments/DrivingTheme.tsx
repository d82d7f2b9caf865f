import type { ReactNode } from 'react';
import { usePreference } from '../../shell/contexts';
import { lookPreference, ThemeContext } from '../../ui/theme';
import { drivingThemeOf } from './palettes';

/** The chosen theme, with the stronger colours that a driver's digits need. */
export function DrivingTheme({ children }: { children: ReactNode }) {
  return <ThemeContext value={drivingThemeOf(usePreference(lookPreference)[0])}>{children}</ThemeContext>;
}
