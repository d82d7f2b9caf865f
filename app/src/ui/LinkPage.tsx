import { useEffect, type ReactNode } from 'react';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useServices } from '../state/contexts';
import { useHasOpenSheet } from './layers';
import { Toasts } from './Toasts';

/** Around whatever a link opens in a browser, in place of the app. */
export function LinkPage({ children }: { children: ReactNode }) {
  const hasOpenSheet = useHasOpenSheet();
  const { restart } = useServices();
  useEffect(() => {
    // A new link differs only after the #, so pasting it into this tab loads nothing by itself.
    window.addEventListener('hashchange', restart);
    return () => window.removeEventListener('hashchange', restart);
  }, [restart]);
  return (
    <SafeAreaView style={{ flex: 1 }}>
      {children}
      {!hasOpenSheet && <Toasts edge="bottom" />}
    </SafeAreaView>
  );
}
