import type { Level } from '@rtd/core/alarms/rule';
import { memoize } from 'es-toolkit';
import { mix } from '../ui/colour';
import type { Theme } from '../ui/theme';
import { drivingColoursOf, THEMES, type ThemeName } from '../ui/tokens';

export const drivingThemeOf = memoize(
  ({ theme, colourBlind }: { theme: ThemeName; colourBlind: boolean }): Theme => ({
    ...drivingColoursOf(theme, colourBlind),
    name: theme,
  }),
  { getCacheKey: JSON.stringify },
);

/** Everything in one ink, so that a gauge's face needs no rules of its own for warnings and alarms. */
function inked(theme: Theme, surface: string, ink: string): Theme {
  const inks = { text: ink, muted: ink, accent: ink, good: ink, warn: ink, bad: ink, best: ink, outline: ink };
  return { ...theme, ...inks, surface, raised: surface, line: mix(surface, ink, 0.22) };
}

/** The colours inside a tile. Its ground is `surface`. */
export const tileThemesOf = memoize((theme: Theme): Record<Level | 'bare', Theme> => ({
  bare: { ...theme, surface: theme.bg },
  warn:
    theme.name === 'daylight'
      ? inked(theme, THEMES.dark.warn, theme.text)
      : inked(theme, mix(theme.surface, theme.warn, 0.08), theme.warn),
  alarm: inked(theme, theme.alarm, theme.onAlarm),
}));
