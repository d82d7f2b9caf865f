import { valueAt, type Series } from '../series.ts';
import { leftOf, PATH_UNITS, pathPoint, topOf, type Frame } from './thinning.ts';

const DOT_PX = 2.5;

/**
 * Path data, to be filled, of one channel against another at the same moments: one path for each shade, of which a
 * moment may have none. No spot is drawn twice.
 */
export function dotsOf(
  across: Series,
  up: Series,
  frame: Frame,
  shadeAt = (_moment: number) => 0,
): Map<number, string> {
  const moments = across.x.length < up.x.length ? across.x : up.x;
  const side = DOT_PX * PATH_UNITS;
  const square = `h${side}v${side}h${-side}Z`;
  const taken = new Set<number>();
  const paths = new Map<number, string>();
  for (const moment of moments) {
    const left = leftOf(valueAt(across, moment), frame);
    const top = topOf(valueAt(up, moment), frame);
    const spot = Math.round(top / DOT_PX) * Math.ceil(frame.width) + Math.round(left / DOT_PX);
    if (Number.isNaN(spot) || taken.has(spot)) continue;
    const shade = shadeAt(moment);
    if (Number.isNaN(shade)) continue;
    taken.add(spot);
    paths.set(shade, `${paths.get(shade) ?? ''}M${pathPoint(left - DOT_PX / 2, top - DOT_PX / 2)}${square}`);
  }
  return paths;
}
