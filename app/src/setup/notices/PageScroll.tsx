import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { space } from '../../ui/tokens';
import { Notices } from './Notices';

export const FORM_SCROLLING = {
  tabIndex: 0,
  automaticallyAdjustKeyboardInsets: true,
  keyboardShouldPersistTaps: 'handled',
} as const;

export function PageScroll({ children }: { children: ReactNode }) {
  return (
    <ScrollView {...FORM_SCROLLING} contentContainerStyle={{ gap: space.s, flexGrow: 1 }}>
      <Notices />
      {children}
    </ScrollView>
  );
}
