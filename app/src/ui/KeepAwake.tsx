import { useKeepAwake } from 'expo-keep-awake';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

/** A browser drops the lock whenever its page is hidden, so a new one is taken on each return. */
export function KeepAwake() {
  const [returns, setReturns] = useState(0);
  useEffect(() => {
    const watch = AppState.addEventListener(
      'change',
      (state) => state === 'active' && setReturns((count) => count + 1),
    );
    return () => watch.remove();
  }, []);
  useKeepAwake(`screen ${returns}`, { suppressDeactivateWarnings: true });
  return null;
}
