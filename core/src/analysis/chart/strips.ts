import { clamp, compact } from 'es-toolkit';
import { displayOf, type UnitChoice } from '../../channels/display.ts';
import { channelLabel } from '../../channels/labels.ts';
import { meaningOf } from '../../channels/meanings.ts';
import { formatDelta } from '../../channels/numbers.ts';
import { padded, roundStep, sizeOf, type Range } from '../../channels/scale.ts';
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

export interface Strip {
  label: string;
  units: string;
  isDelta: boolean;
  /** The points of an opened corner that belong on its lines. */
  marks: PointKind[];
  /** Its share of any spare height. */
  weight: number;
  /** The scale never covers less than this, or noise would fill the strip. */
  smallestRange: number;
  format(shown: number): string;
  /** One for each lap compared, in the units shown. Null where a lap has none. */
  lines: (Pyramid | null)[];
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

/** The time delta first, where there is a reference, then a strip for each channel. The delta counts from `zeroM`. */
export function stripsOf(
  comparison: Comparison,
  overlays: Overlay[],
  kind: AxisKind,
  choice: UnitChoice,
  zeroM = 0,
): Strip[] {
  const { aligned } = comparison;
  const isByDistance = axisOf(comparison, kind).kind === 'distance';
  const linesOf = (all: (Series | null)[]) =>
    all.map((series, slot) => series && pyramidOf(isByDistance ? byDistance(aligned[slot], series) : series));

  const strips = overlays.map((overlay): Strip => {
    const { units, precision, format, fromShown } = displayOf(overlay.channel, choice);
    const lines = linesOf(shownSeriesOf(overlay, choice));
    return {
      label: channelLabel(overlay.channel),
      units,
      isDelta: false,
      marks: POINT_KINDS.filter((point) => [point, 'speed'].includes(meaningOf(overlay.channel) ?? '')),
      weight: meaningOf(overlay.channel) === 'speed' ? 2.5 : 1,
      smallestRange: 4 * 10 ** -precision,
      lines,
      format: (shown) => format(fromShown(shown)),
    };
  });
  const reference = aligned[1];
  if (!reference) return strips;

  function secondsBehind(lap: AlignedLap) {
    const { x, y } = deltaOf(lap, reference);
    const zeroMs = elapsedAt(lap, zeroM) - elapsedAt(reference, zeroM);
    return { x, y: y.map((ms) => (ms - zeroMs) / 1000) };
  }
  const lines = linesOf(aligned.map((lap) => (lap === reference ? null : secondsBehind(lap))));
  return [
    {
      label: 'Delta',
      units: zeroM ? 's, from entry' : 's',
      marks: [],
      isDelta: true,
      weight: 1,
      smallestRange: 0.3,
      lines,
      format: (s) => formatDelta(s * 1000),
    },
    ...strips,
  ];
}

/** A scale for the part in view. It moves in steps, so that it mostly holds still while panning. */
export function scaleOf({ lines, smallestRange }: Strip, across: Range): Range {
  const exact = padded(extentWithin(compact(lines), across), smallestRange);
  const step = roundStep(sizeOf(exact) / 30);
  return { from: Math.floor(exact.from / step) * step, to: Math.ceil(exact.to / step) * step };
}
