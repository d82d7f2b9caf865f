import type { ReactNode } from 'react';
import { View } from 'react-native';
import { usePreference } from '../state/preferences';
import { SheetHost } from '../ui/SheetHost';
import { lookPreference, ThemeContext, themeOf } from '../ui/theme';
import { SystemColours } from './SystemColours';

export function Themed({ children }: { children: ReactNode }) {
  const theme = themeOf(usePreference(lookPreference)[0]);
  return (
    <ThemeContext value={theme}>
      <SystemColours />
      <View style={{ flex: 1, backgroundColor: theme.bg }}>
        <SheetHost>{children}</SheetHost>
      </View>
    </ThemeContext>
  );
}
