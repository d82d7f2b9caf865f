import type { ReactNode } from 'react';
import { View } from 'react-native';
import { usePreference } from '../state/preferences';
import { lookPreference, ThemeContext, themeOf } from '../ui/theme';
import { UnderSheets } from '../ui/UnderSheets';
import { SystemColours } from './SystemColours';

export function Themed({ children }: { children: ReactNode }) {
  const theme = themeOf(usePreference(lookPreference)[0]);
  return (
    <ThemeContext value={theme}>
      <SystemColours />
      <View style={{ flex: 1, backgroundColor: theme.bg }}>
        <UnderSheets>{children}</UnderSheets>
      </View>
    </ThemeContext>
  );
}
