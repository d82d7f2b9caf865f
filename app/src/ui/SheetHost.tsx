import { useMemo, useRef, useState, type ReactNode } from 'react';
import { KeyboardAvoidingView, Platform, StyleSheet, useWindowDimensions, type HostInstance } from 'react-native';
import { HasOpenSheetContext, IsTopSheetContext, SheetsContext, useHasOpenSheet, type Sheets } from './layers';
import { HeldWindowContext } from './useWindowClass';

/**
 * Draws every open sheet over the app, in the app's own window. iOS presents one Modal at a time from each screen,
 * and React Native takes one that was refused for shown.
 */
export function SheetHost({ children }: { children: ReactNode }) {
  const [open, setOpen] = useState<ReadonlyMap<string, ReactNode>>(new Map());
  const pressedRef = useRef<HostInstance>(null);
  const sheets = useMemo(
    (): Sheets => ({
      show: (id, sheet) => setOpen((before) => new Map(before).set(id, sheet)),
      close: (id) => setOpen((before) => new Map([...before].filter(([other]) => other !== id))),
      notePress: (control) => (pressedRef.current = control),
      lastPressed: () => pressedRef.current,
    }),
    [],
  );
  return (
    <SheetsContext value={sheets}>
      <HasOpenSheetContext value={open.size > 0}>
        <UnderSheets>{children}</UnderSheets>
        {[...open].map(([id, sheet], index) => (
          <IsTopSheetContext key={id} value={index === open.size - 1}>
            {sheet}
          </IsTopSheetContext>
        ))}
      </HasOpenSheetContext>
    </SheetsContext>
  );
}

/** A screen keeps its arrangement until its sheets close. Another would drop them, and all that was typed in them. */
function UnderSheets({ children }: { children: ReactNode }) {
  const isCovered = useHasOpenSheet();
  const present = useWindowDimensions();
  const [held, hold] = useState(present);
  if (!isCovered && held !== present) hold(present);
  return (
    <KeyboardAvoidingView
      // Edge to edge, Android leaves the window whole under the keyboard. On iOS each ScrollView makes room itself.
      behavior={Platform.OS === 'android' && !isCovered ? 'padding' : undefined}
      collapsable={false}
      accessibilityElementsHidden={isCovered}
      importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
      style={styles.app}
    >
      <HeldWindowContext value={held}>{children}</HeldWindowContext>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({ app: { flex: 1 } });
