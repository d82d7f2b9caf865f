import type { Range } from '../../channels/scale.ts';
import { countBelow, valueAt, type Series } from '../series.ts';

/** Each level of the pyramid holds the extremes of every four entries of the one below. */
const GROUP_BITS = 2;
const IN_GROUP = (1 << GROUP_BITS) - 1;

interface Level {
  lows: Float64Array;
  highs: Float64Array;
}

/** A series that can be drawn in a time that depends on the chart's width, not on its own length. */
export interface Pyramid extends Series {
  levels: Level[];
}

export interface Frame {
  across: Range;
  up: Range;
  width: number;
  height: number;
}

/** SVG path data: a band is filled, anything else stroked. */
export interface Outline {
  path: string;
  isBand: boolean;
}

const emptyLevel = (length: number): Level => ({
  lows: new Float64Array(length).fill(Infinity),
  highs: new Float64Array(length).fill(-Infinity),
});

export function pyramidOf({ x, y }: Series): Pyramid {
  const levels: Level[] = [{ lows: y, highs: y }];
  for (let below = levels[0]; below.lows.length > IN_GROUP; below = levels[levels.length - 1]) {
    const { lows, highs } = emptyLevel((below.lows.length + IN_GROUP) >> GROUP_BITS);
    for (let index = 0; index < below.lows.length; index++) {
      // NaN fails both comparisons, so a gap adds nothing.
      if (below.lows[index] < lows[index >> GROUP_BITS]) lows[index >> GROUP_BITS] = below.lows[index];
      if (below.highs[index] > highs[index >> GROUP_BITS]) highs[index >> GROUP_BITS] = below.highs[index];
    }
    levels.push({ lows, highs });
  }
  return { x, y, levels };
}

/** The lowest and highest that the line gets within each column of pixels, its edges included. */
function columnsOf(pyramid: Pyramid, across: Range, count: number): Level {
  const columns = emptyLevel(count);
  let next = countBelow(pyramid.x, across.from);
  let entering = valueAt(pyramid, across.from, next);
  for (let column = 0; column < count; column++) {
    const edge = across.from + ((across.to - across.from) * (column + 1)) / count;
    let from = next;
    let reach = 16;
    while (pyramid.x[from + reach] < edge) reach *= 4;
    let to = (next = countBelow(pyramid.x, edge, from, Math.min(from + reach, pyramid.x.length)));
    const leaving = valueAt(pyramid, edge, next);
    let low = Number.isNaN(entering) ? Infinity : entering;
    let high = Number.isNaN(entering) ? -Infinity : entering;
    if (leaving < low) low = leaving;
    if (leaving > high) high = leaving;
    for (let depth = 0; from < to; depth++, from >>= GROUP_BITS, to >>= GROUP_BITS) {
      const { lows, highs } = pyramid.levels[depth];
      while (from < to && (from | to) & IN_GROUP) {
        const index = from & IN_GROUP ? from++ : --to;
        if (lows[index] < low) low = lows[index];
        if (highs[index] > high) high = highs[index];
      }
    }
    columns.lows[column] = low;
    columns.highs[column] = high;
    entering = leaving;
  }
  return columns;
}

/** The lowest and highest that any of the lines gets within the range. */
export function extentWithin(lines: readonly Pyramid[], across: Range): Range {
  const columns = lines.map((line) => columnsOf(line, across, 1));
  return {
    from: Math.min(...columns.map(({ lows }) => lows[0])),
    to: Math.max(...columns.map(({ highs }) => highs[0])),
  };
}

/** Path data is in tenths of a pixel, since whole numbers are written and parsed several times faster. */
export const PATH_UNITS = 10;

export const pathPoint = (x: number, y: number) => `${Math.round(x * PATH_UNITS)} ${Math.round(y * PATH_UNITS)} `;

/** Every point where there is room for them, else a band that holds them all. `weight` is in pixels. */
export function outlineOf(pyramid: Pyramid, frame: Frame, weight: 1 | 2): Outline {
  const first = Math.max(0, countBelow(pyramid.x, frame.across.from) - 1);
  const end = countBelow(pyramid.x, frame.across.to) + 1;
  if (end - first > frame.width) return { path: bandOf([pyramid], frame, weight), isBand: true };
  return {
    path: lineOf({ x: pyramid.x.subarray(first, end), y: pyramid.y.subarray(first, end) }, frame),
    isBand: false,
  };
}

export const leftOf = (value: number, { across, width }: Pick<Frame, 'across' | 'width'>) =>
  ((value - across.from) / (across.to - across.from)) * width;

export const topOf = (value: number, { up, height }: Pick<Frame, 'up' | 'height'>) =>
  ((up.to - value) / (up.to - up.from)) * height;

export function lineOf({ x, y }: Series, frame: Frame): string {
  let path = '';
  for (let index = 0; index < x.length; index++) {
    if (Number.isNaN(y[index])) continue;
    const point = pathPoint(leftOf(x[index], frame), topOf(y[index], frame));
    // A run's first point is written twice, so that a lone one shows as a dot.
    path += index === 0 || Number.isNaN(y[index - 1]) ? `M${point}L${point}` : point;
  }
  return path;
}

/**
 * Path data, to be filled, that holds all of the lines. For one line, filling is far cheaper than stroking a zigzag, and
 * a band of columns as wide as its weight looks just like a stroke.
 */
export function bandOf(lines: readonly Pyramid[], frame: Frame, weight: number): string {
  const count = Math.round(frame.width / weight);
  const [{ lows, highs } = emptyLevel(count), ...others] = lines.map((line) => columnsOf(line, frame.across, count));
  for (const other of others) {
    for (let column = 0; column < count; column++) {
      lows[column] = Math.min(lows[column], other.lows[column]);
      highs[column] = Math.max(highs[column], other.highs[column]);
    }
  }
  let path = '';
  let upper = '';
  let lower = '';
  for (let column = 0; column <= count; column++) {
    if (column < count && lows[column] <= highs[column]) {
      const left = ((column + 0.5) * frame.width) / count;
      const top = topOf(highs[column], frame);
      const bottom = topOf(lows[column], frame);
      const padding = (Math.sqrt((bottom - top) ** 2 + weight ** 2) - (bottom - top)) / 2;
      upper += pathPoint(left, top - padding);
      lower = pathPoint(left, bottom + padding) + lower;
    } else if (upper) {
      // The sideways step gives a run of one column a width.
      path += `M${upper}h${PATH_UNITS}L${lower}h${-PATH_UNITS}Z`;
      upper = lower = '';
    }
  }
  return path;
}

const AREA_STEP_PX = 3;

/** Path data, to be filled, between a smooth series and zero: above it for side 1, below for −1. */
export function areaOf(series: Series, frame: Frame, side: 1 | -1): string {
  const { across, width } = frame;
  const steps = Math.ceil(width / AREA_STEP_PX);
  let path = `M${pathPoint(0, topOf(0, frame))}`;
  for (let step = 0; step <= steps; step++) {
    const value = valueAt(series, Math.min(across.to, across.from + ((across.to - across.from) * step) / steps));
    path += pathPoint((width * step) / steps, topOf(value * side > 0 ? value : 0, frame));
  }
  return `${path}${pathPoint(width, topOf(0, frame))}Z`;
}
