import { watchedBy } from '@rtd/core/dash/gauge';
import { placeForFingers } from '@rtd/core/dash/grid';
import { COLUMNS, type Gauge } from '@rtd/core/dash/screens';
import { placeWhatFits } from '@rtd/core/dash/shedding';
import { use, useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import { RaisedContext } from '../../instruments/Instruments';
import { LOWEST_TILE, ZoomContext } from '../../instruments/Tile';
import { space, touch } from '../../ui/tokens';
import { useSize } from '../../ui/useSize';
import { GAUGE_KINDS } from '../gauges/catalogue';

/** The view that is given `onLayout`: four columns, or two when upright. */
function usePage() {
  const [size, onLayout] = useSize();
  const { width, height } = useWindowDimensions();
  const columns = width > height ? COLUMNS : COLUMNS / 2;
  return [useMemo(() => size && { ...size, columns, gap: space.s }, [size, columns]), onLayout] as const;
}

/** Where each gauge goes in the editor, which scrolls if they do not fit. */
export function useBoxes(gauges: readonly Gauge[]) {
  const [page, onLayout] = usePage();
  const boxes = useMemo(() => (page ? placeForFingers(gauges, page, touch.finger) : []), [gauges, page]);
  const height = Math.max(0, ...boxes.map((box) => box.top + box.height));
  return { boxes, height, scrolls: height > Math.ceil(page?.height ?? 0), onLayout };
}

/** The same for a driver, who is better served by fewer gauges than by smaller digits. */
export function useLegibleBoxes(gauges: readonly Gauge[]) {
  const [page, onLayout] = usePage();
  const [zoom, raised] = [use(ZoomContext), use(RaisedContext)];
  const boxes = useMemo(() => {
    if (!page || page.height < LOWEST_TILE.bare * zoom) return [];
    // An alarm's value is on its banner.
    const warnings = raised.filter(({ level }) => level === 'warn');
    const isWarned = (gauge: Gauge) => warnings.some(({ channel }) => watchedBy(gauge).includes(channel.name));
    const rankOf = (gauge: Gauge) => (GAUGE_KINDS.get(gauge.type)?.isPicture ? -1 : Number(isWarned(gauge)));
    return placeWhatFits(gauges, { ...page, lowestRow: LOWEST_TILE.tight * zoom }, rankOf);
  }, [gauges, page, zoom, raised]);
  return [boxes, onLayout] as const;
}
