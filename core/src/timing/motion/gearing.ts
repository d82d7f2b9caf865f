import type { Steps } from '../../base/steps.ts';
import { findLeadMs, fitSum, middleOf, misfitOf, sortedOf, spreadOf } from './fitting.ts';
import type { Moments } from './moments.ts';
import type { SensorLog } from './sensorLog.ts';

/** Of the logarithm of a ratio. A poor receiver blurs the gears of slow corners, so they get a second, wider look. */
const PEAK_WIDTHS = [0.04, 0.14];
const PEAK_OVER_SIDE = 2;
const CLOSEST_GEARS = 0.06;
const MOST_GEARS = 8;
/** Of the moments, how many make a gear. */
const LEAST_IN_GEAR = { count: 5, share: 0.01 };
/** A shaft that is in no gear for more of the drive slips, as a converter or a CVT does, or has nothing to do with speed. */
const LEAST_IN_ANY_GEAR = 0.6;
/** A ratio that changes by this much in a second counts as half a misfit, and by more as hardly more. */
const UNSTEADY = 0.02;
/** A channel that keeps closer than this to GPS speed is that speed under another name. */
const COPY_WITHIN_MPS = 0.01;
const LEAST_SPREAD_MPS = 0.1;
/** Where acceleration changes more, so does slip. */
const STEADY_WITHIN_MPS = 0.8;

export interface Gear {
  /** For each unit of the shaft's channel. */
  mps: number;
  /** One standard deviation of its difference from GPS speed. */
  spreadMps: number;
}

/** How an engine or a wheel turns with the road. A wheel has one gear, which takes in its true size. */
export interface Gearing {
  shaft: number;
  gears: Gear[];
  leadMs: number;
  /** It reads high by the acceleration times `earlyS`, which is below zero where it lags GPS, plus `slipS2pm` times the speed. */
  earlyS: number;
  slipS2pm: number;
  spreadMps: number;
}

/** The peaks among the logarithms of shaft speed over road speed. Each stands well above both of its sides. */
export function peaksIn(ratios: Float64Array, most = MOST_GEARS) {
  const sorted = sortedOf(ratios);
  const least = Math.max(LEAST_IN_GEAR.count, LEAST_IN_GEAR.share * ratios.length);
  const peaks: { ratio: number; width: number }[] = [];
  for (const width of PEAK_WIDTHS) {
    const countNear = (ratio: number) => sorted.filter((other) => Math.abs(other - ratio) < width / 2).length;
    const apart = Math.max(CLOSEST_GEARS, 1.25 * width);
    let left = sorted.filter((ratio) => peaks.every((peak) => Math.abs(ratio - peak.ratio) > apart));
    while (peaks.length < most) {
      const { count, ratio } = densest(left, width);
      if (count < least) break;
      const side = Math.max(countNear(ratio - width), countNear(ratio + width));
      if (count > PEAK_OVER_SIDE * side + 2) peaks.push({ ratio, width });
      left = left.filter((other) => Math.abs(other - ratio) > apart);
    }
    if (peaks.length === 0 && most > 1) break;
  }
  return peaks;
}

function densest(sorted: Float64Array, width: number) {
  let [count, ratio] = [0, NaN];
  for (let first = 0, end = 0; end < sorted.length; end++) {
    while (sorted[end] - sorted[first] > width) first++;
    if (end - first < count) continue;
    count = end - first + 1;
    ratio = sorted[(first + end) >> 1];
  }
  return { count, ratio };
}

function unsteadiness(column: readonly number[], { read, mps }: Moments, leadMs: number) {
  const [before, after] = [read(column, 'before', leadMs), read(column, 'after', leadMs)];
  return misfitOf(
    after.map((turns, at) => (turns * mps.before[at]) / (before[at] * mps.after[at]) - 1),
    UNSTEADY,
  );
}

function fitGears(
  column: readonly number[],
  { each, read, mps, gainsMps, seconds }: Moments,
  leadMs: number,
  most: number,
) {
  const turns = read(column, 'at', leadMs);
  const ratios = each((moment) => (turns[moment] > 0 ? Math.log(turns[moment] / mps.at[moment]) : NaN));
  const peaks = peaksIn(ratios, most);
  if (peaks.length === 0) return undefined;

  const gearAt = ratios.map((ratio) => peaks.findIndex((peak) => Math.abs(ratio - peak.ratio) < 1.5 * peak.width));
  if (gearAt.filter((gear) => gear >= 0).length < LEAST_IN_ANY_GEAR * sortedOf(ratios).length) return undefined;
  const inGear = (values: Float64Array, gear: number) => values.filter((_, moment) => gearAt[moment] === gear);
  const accelerations = each((moment) => gainsMps[moment] / seconds[moment]);
  const sizes = peaks.map(({ ratio }) => Math.exp(-ratio));
  const highsMps = each((moment) => turns[moment] * sizes[gearAt[moment]] - mps.at[moment]);
  const slipping = fitSum([mps.at, accelerations, each((at) => accelerations[at] * mps.at[at])], highsMps, 3);
  // No tyre slips against its load, so a fit that says so has mistaken a lag for slip.
  const { weights, misses } = slipping.weights[2] >= 0 ? slipping : fitSum([mps.at, accelerations], highsMps, 3);
  const [allHigh, earlyS, slipS2pm = 0] = weights;
  const shares = misses.map((miss, moment) => miss / mps.at[moment]);
  const highs = peaks.map((_, gear) => middleOf(inGear(shares, gear)));
  const left = misses.map((miss, moment) => miss - highs[gearAt[moment]] * mps.at[moment]);
  const spreadMps = spreadOf(left);
  const gears = sizes.map((size, gear) => ({
    mps: size / (1 + allHigh + highs[gear]),
    spreadMps: Math.hypot(LEAST_SPREAD_MPS, Math.max(spreadMps, spreadOf(inGear(left, gear)))),
  }));
  return { gears, leadMs, earlyS, slipS2pm, spreadMps, gearAt };
}

/** Top and bottom gears that were not used this time. */
function gearsBeyond(found: readonly Gear[], known: readonly Gear[] = []) {
  const isBeyond = (gear: Gear, side: number) =>
    found.every(({ mps }) => side * Math.log(gear.mps / mps) > 2 * CLOSEST_GEARS);
  return known.filter((gear) => isBeyond(gear, 1) || isBeyond(gear, -1));
}

/** With it comes what each steady moment's gain of speed by GPS had over the shaft's. */
export function* learnGearing(
  log: SensorLog,
  moments: Moments,
  shaft: number,
  known?: Gearing,
): Steps<{ gearing: Gearing; missesMps: Float64Array } | undefined> {
  const column = log.shafts[shaft];
  const most = log.sensors.shafts[shaft] === log.sensors.engine ? MOST_GEARS : 1;
  const roughMs = yield* findLeadMs((leadMs) => unsteadiness(column, moments, leadMs), known?.leadMs);
  yield;
  const rough = fitGears(column, moments, roughMs, most);
  yield;
  // Slip passes for a lead until the gears are known.
  const fitted = rough && fitGears(column, moments, Math.max(0, roughMs + 1000 * rough.earlyS), most);
  if (!fitted || !(fitted.spreadMps > COPY_WITHIN_MPS)) return undefined;

  const { gearAt, gears, ...rest } = fitted;
  const [before, after] = [moments.read(column, 'before', rest.leadMs), moments.read(column, 'after', rest.leadMs)];
  const { mps } = moments;
  const isSteady = (at: number) => Math.abs(mps.before[at] - 2 * mps.at[at] + mps.after[at]) < STEADY_WITHIN_MPS;
  return {
    gearing: { ...rest, shaft, gears: [...gears, ...gearsBeyond(gears, known?.gears)].slice(0, most) },
    missesMps: moments.gainsMps.map((gain, at) =>
      isSteady(at) ? gain - (after[at] - before[at]) * gears[gearAt[at]]?.mps : NaN,
    ),
  };
}
