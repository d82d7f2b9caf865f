import { useMemo, type ReactNode } from 'react';
import { mix } from '../../ui/colour';
import { ThemeContext, useTheme } from '../../ui/theme';

/** Turns the tiles inside it solid green. */
export function Lit({ isLit, children }: { isLit: boolean; children: ReactNode }) {
  const theme = useTheme();
  const lit = useMemo(() => {
    const { bg, good } = theme;
    return { ...theme, surface: good, line: mix(good, bg, 0.22), text: bg, muted: bg, accent: bg, good: bg, warn: bg };
  }, [theme]);
  return <ThemeContext value={isLit ? lit : theme}>{children}</ThemeContext>;
}
