import { useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';
import { useHasOpenSheet } from '../../ui/layers';

const STEPS: Record<string, 1 | -1 | undefined> = { ArrowLeft: -1, ArrowUp: -1, ArrowRight: 1, ArrowDown: 1 };

/** In a browser, wherever the focus is, unless a sheet is open. React Native hands a phone's keys to no view. */
export function useArrowKeys(onStep: (by: 1 | -1) => void) {
  const step = useEffectEvent(onStep);
  const hasOpenSheet = useHasOpenSheet();
  useEffect(() => {
    if (Platform.OS !== 'web' || hasOpenSheet) return;
    function onKey({ key, altKey, metaKey }: KeyboardEvent) {
      const by = STEPS[key];
      if (by && !altKey && !metaKey) step(by);
    }
    window.addEventListener('keydown', onKey);
    return () => window.removeEventListener('keydown', onKey);
  }, [hasOpenSheet]);
}
