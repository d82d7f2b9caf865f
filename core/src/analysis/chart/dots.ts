import { valueAt, type Series } from '../series.ts';
import { leftOf, PATH_UNITS, pathPoint, topOf, type Frame } from './thinning.ts';

const DOT_PX = 2.5;

/** Path data, to be filled, of one channel against another at the same moments. No spot is drawn twice. */
export function dotsOf(across: Series, up: Series, frame: Frame): string {
  const moments = across.x.length < up.x.length ? across.x : up.x;
  const side = DOT_PX * PATH_UNITS;
  const square = `h${side}v${side}h${-side}Z`;
  const taken = new Set<number>();
  let path = '';
  for (const moment of moments) {
    const left = leftOf(valueAt(across, moment), frame);
    const top = topOf(valueAt(up, moment), frame);
    const spot = Math.round(top / DOT_PX) * Math.ceil(frame.width) + Math.round(left / DOT_PX);
    if (Number.isNaN(spot) || taken.has(spot)) continue;
    taken.add(spot);
    path += `M${pathPoint(left - DOT_PX / 2, top - DOT_PX / 2)}${square}`;
  }
  return path;
}
