import { use, useEffect, useEffectEvent, type ReactNode, type RefObject } from 'react';
import { AccessibilityInfo, BackHandler, Keyboard, StyleSheet, View, type HostInstance } from 'react-native';
import { IsTopSheetContext, SheetsContext } from './layers';

export interface SheetLayerProps {
  title: string;
  headingRef: RefObject<HostInstance | null>;
  onClose(): void;
  children: ReactNode;
}

function readFrom(view?: HostInstance | null) {
  if (view?.isConnected) AccessibilityInfo.sendAccessibilityEvent(view, 'focus');
}

/** Takes the keyboard, Back and the screen reader from whatever lies under a sheet. */
export function SheetLayer({ headingRef, onClose, children }: SheetLayerProps) {
  const isTop = use(IsTopSheetContext);
  const { lastPressed } = use(SheetsContext)!;

  useEffect(() => {
    const opener = lastPressed();
    Keyboard.dismiss();
    readFrom(headingRef.current);
    // By the next frame the opener is no longer hidden from a screen reader.
    return () => void requestAnimationFrame(() => readFrom(opener));
  }, [headingRef, lastPressed]);

  const onBack = useEffectEvent(() => {
    onClose();
    return true;
  });
  useEffect(() => {
    if (!isTop) return;
    const watch = BackHandler.addEventListener('hardwareBackPress', () => onBack());
    return () => watch.remove();
  }, [isTop]);

  return (
    <View
      role="dialog"
      aria-modal={isTop}
      aria-hidden={!isTop}
      collapsable={false}
      onAccessibilityEscape={onClose}
      style={StyleSheet.absoluteFill}
    >
      {children}
    </View>
  );
}
