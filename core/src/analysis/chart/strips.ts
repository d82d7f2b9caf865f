import { clamp, compact } from 'es-toolkit';
import type { Channel } from '../../channels/channel.ts';
import { displayOf, type UnitChoice } from '../../channels/display.ts';
import { channelLabel } from '../../channels/labels.ts';
import { meaningOf } from '../../channels/meanings.ts';
import { formatDelta } from '../../channels/numbers.ts';
import { padded, roundStep, sizeOf, type Range } from '../../channels/scale.ts';
import { converter } from '../../channels/units.ts';
import { byDistance, deltaOf, elapsedAt, lengthOf, type AlignedLap } from '../alignment.ts';
import type { Comparison, Overlay } from '../comparison.ts';
import type { Corner } from '../debrief/corners.ts';
import { POINT_KINDS, type PointKind } from '../debrief/points.ts';
import { valueAt, type Series } from '../series.ts';
import { shownLike } from '../stretch.ts';
import { extentWithin, pyramidOf, type Pyramid } from './thinning.ts';

type AxisKind = 'distance' | 'time';

/** What the strips are drawn against: from 0 to `length`, in metres or milliseconds. */
export interface Axis {
  kind: AxisKind;
  length: number;
  /** Between the time into the chosen lap and a place on the axis. */
  placeOf(elapsedMs: number): number;
  elapsedOf(place: number): number;
}

/** One channel of every lap compared, or their delta. */
export interface Plotted {
  /** Absent for the delta. */
  channel?: Channel;
  label: string;
  units: string;
  /** The same, spelled for `converter`. */
  exactUnits: string;
  /** The points of an opened corner that belong on its lines. */
  marks: PointKind[];
  /** Its share of any spare height. */
  weight: number;
  /** The scale never covers less than this, or noise would fill the strip. */
  smallestRange: number;
  format(shown: number): string;
  /** One for each lap compared, in the units shown. Null where a lap has none. */
  lines: (Pyramid | null)[];
  /** The chosen lap's, against time. */
  timed: Series | null;
}

/** Channels that share a scale. Either end of it may be set, and otherwise follows the data. */
export interface StripPlan {
  channels: Channel[];
  scale?: { from: number | null; to: number | null; units: string };
}

export interface Strip {
  plotted: Plotted[];
  /** In the units shown. */
  setScale: Partial<Range>;
}

/** Without laps or GPS there is no distance, and the axis is time. */
export function axisOf({ stretches, aligned: [chosen] }: Comparison, wanted: AxisKind): Axis {
  if (!chosen || wanted === 'time') {
    const length = Math.max(...stretches.map(({ timeMs }) => timeMs));
    const within = (ms: number) => clamp(ms, 0, length);
    return { kind: 'time', length, placeOf: within, elapsedOf: within };
  }
  return {
    kind: 'distance',
    length: lengthOf(chosen),
    placeOf: (elapsedMs) => valueAt(chosen.distance, clamp(elapsedMs, 0, chosen.lap.timeMs)),
    elapsedOf: (alongM) => elapsedAt(chosen, Math.max(0, alongM)),
  };
}

export function cornerOnAxis({ startM, endM }: Corner, { aligned: [chosen] }: Comparison, { placeOf }: Axis): Range {
  return { from: placeOf(elapsedAt(chosen, startM)), to: placeOf(elapsedAt(chosen, endM)) };
}

/** How far into one of the laps compared a place on the axis lies. */
export const elapsedOn = ({ aligned }: Comparison, { kind }: Pick<Axis, 'kind'>, slot: number, place: number) =>
  kind === 'time' ? place : elapsedAt(aligned[slot], Math.max(0, place));

export const shownSeriesOf = ({ channel, signals }: Overlay, choice: UnitChoice) =>
  signals.map((signal) => signal && shownLike(channel, signal, choice));

/** The time delta first, where there is a reference, then each channel. The delta counts from `zeroM`. */
export function plottedOf(
  comparison: Comparison,
  overlays: Overlay[],
  kind: AxisKind,
  choice: UnitChoice,
  zeroM = 0,
): Plotted[] {
  const { aligned } = comparison;
  const isByDistance = axisOf(comparison, kind).kind === 'distance';
  const linesOf = (all: (Series | null)[]) =>
    all.map((series, slot) => series && pyramidOf(isByDistance ? byDistance(aligned[slot], series) : series));

  const channels = overlays.map((overlay): Plotted => {
    const { units, exactUnits, precision, format, fromShown } = displayOf(overlay.channel, choice);
    const shown = shownSeriesOf(overlay, choice);
    return {
      channel: overlay.channel,
      label: channelLabel(overlay.channel),
      units,
      exactUnits,
      marks: POINT_KINDS.filter((point) => [point, 'speed'].includes(meaningOf(overlay.channel) ?? '')),
      weight: meaningOf(overlay.channel) === 'speed' ? 2.5 : 1,
      smallestRange: 4 * 10 ** -precision,
      lines: linesOf(shown),
      timed: shown[0],
      format: (value) => format(fromShown(value)),
    };
  });
  const reference = aligned[1];
  if (!reference) return channels;

  function secondsBehind(lap: AlignedLap) {
    const { x, y } = deltaOf(lap, reference);
    const zeroMs = elapsedAt(lap, zeroM) - elapsedAt(reference, zeroM);
    return { x, y: y.map((ms) => (ms - zeroMs) / 1000) };
  }
  const deltas = aligned.map((lap) => (lap === reference ? null : secondsBehind(lap)));
  return [
    {
      label: 'Delta',
      units: zeroM ? 's, from entry' : 's',
      marks: [],
      exactUnits: 's',
      weight: 1,
      smallestRange: 0.3,
      lines: linesOf(deltas),
      timed: deltas[0],
      format: (s) => formatDelta(s * 1000),
    },
    ...channels,
  ];
}

/** A set scale in other units. One that cannot be put in them is left to the data. */
export function setScaleIn({ scale }: Pick<StripPlan, 'scale'>, units: string): Partial<Range> {
  const toShown = scale && converter(scale.units, units);
  if (!toShown) return {};
  const [from, to] = [scale.from, scale.to].map((end) => (end === null ? undefined : toShown(end)));
  return { from, to };
}

/** The delta, if it is wanted and there, then each plan of which some channel has been read. */
export function stripsOf(all: readonly Plotted[], plans: readonly StripPlan[], showsDelta: boolean): Strip[] {
  const planned = plans.flatMap((plan) => {
    const plotted = plan.channels.flatMap(({ name }) => all.find(({ channel }) => channel?.name === name) ?? []);
    return plotted.length > 0 ? { plotted, setScale: setScaleIn(plan, plotted[0].exactUnits) } : [];
  });
  const delta = showsDelta && all.find(({ channel }) => !channel);
  return delta ? [{ plotted: [delta], setScale: {} }, ...planned] : planned;
}

export const isDelta = ({ plotted }: Strip) => !plotted[0].channel;

export const extentOfStrip = ({ plotted }: Strip, across: Range) =>
  extentWithin(compact(plotted.flatMap(({ lines }) => lines)), across);

/** A scale for the part in view. Where it follows the data it moves in steps, so that it mostly holds still. */
export function scaleOf(strip: Strip, across: Range): Range {
  const exact = padded(extentOfStrip(strip, across), strip.plotted[0].smallestRange);
  const step = roundStep(sizeOf(exact) / 30);
  const { from = Math.floor(exact.from / step) * step, to = Math.ceil(exact.to / step) * step } = strip.setScale;
  if (from < to) return { from, to };
  // All of the data lies beyond the end that is set.
  return strip.setScale.from === undefined ? { from: to - sizeOf(exact), to } : { from, to: from + sizeOf(exact) };
}
