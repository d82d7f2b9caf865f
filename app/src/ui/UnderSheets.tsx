import { useState, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { useHasOpenSheet } from './layers';
import { HeldWindowContext } from './useWindowClass';

/** A screen keeps its arrangement until its sheets close. Another would drop them, and all that was typed in them. */
export function UnderSheets({ children }: { children: ReactNode }) {
  const present = useWindowDimensions();
  const [held, hold] = useState(present);
  if (!useHasOpenSheet() && held !== present) hold(present);
  return <HeldWindowContext value={held}>{children}</HeldWindowContext>;
}
