import { placeOnGrid } from '@rtd/core/dash/grid';
import { COLUMNS, type Gauge } from '@rtd/core/dash/screens';
import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import { space } from '../../ui/tokens';
import { useSize } from '../../ui/useSize';

/** Where each gauge goes in the view that is given `onLayout`: four columns, or two when upright. */
export function useBoxes(gauges: readonly Gauge[]) {
  const [size, onLayout] = useSize();
  const { width, height } = useWindowDimensions();
  const columns = width > height ? COLUMNS : COLUMNS / 2;
  const boxes = useMemo(
    () => (size ? placeOnGrid(gauges, { ...size, columns, gap: space.s }) : []),
    [gauges, size, columns],
  );
  return [boxes, onLayout] as const;
}
