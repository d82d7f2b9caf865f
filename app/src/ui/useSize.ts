import { useCallback, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

export interface Size {
  width: number;
  height: number;
}

/** A view's size, null until it is laid out. A hidden screen keeps its last size. */
export function useSize() {
  const [size, setSize] = useState<Size | null>(null);
  const onLayout = useCallback(({ nativeEvent: { layout } }: LayoutChangeEvent) => {
    const { width, height } = layout;
    if (width > 0) setSize((was) => (was?.width === width && was.height === height ? was : { width, height }));
  }, []);
  return [size, onLayout] as const;
}
