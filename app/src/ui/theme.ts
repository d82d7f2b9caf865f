import { byField, definePreference } from '@rtd/core/database/preferences';
import { memoize } from 'es-toolkit';
import { use } from 'react';
import { StyleSheet, type ImageStyle, type TextStyle, type ViewStyle } from 'react-native';
import { z } from 'zod';
import { carriedContext } from '../state/carried';
import { coloursOf, type Colours, type ThemeName } from './tokens';

const lookSchema = z.object({ theme: z.enum(['dark', 'daylight', 'night']), colourBlind: z.boolean() });

export const lookPreference = byField(definePreference('look', lookSchema, { theme: 'dark', colourBlind: false }));

export type Theme = Colours & { name: ThemeName };

export const themeOf = memoize(
  ({ theme, colourBlind }: z.infer<typeof lookSchema>): Theme => ({ ...coloursOf(theme, colourBlind), name: theme }),
  { getCacheKey: JSON.stringify },
);

export const ThemeContext = carriedContext(themeOf(lookPreference.initial));

export const useTheme = () => use(ThemeContext);

/** `const useStyles = themedStyles((theme) => ({ … }))`, worked out once for each theme. */
export function themedStyles<T extends Record<string, ViewStyle | TextStyle | ImageStyle>>(build: (theme: Theme) => T) {
  const stylesOf = memoize((theme: Theme) => StyleSheet.create(build(theme)) as T);
  return function useStyles() {
    return stylesOf(useTheme());
  };
}
