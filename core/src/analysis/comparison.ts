import { isEqual, minBy, range } from 'es-toolkit';
import type { Job } from '../base/errors.ts';
import { awaitFreshTurn, inSteps, type Pacing } from '../base/giveWay.ts';
import { mapInSteps } from '../base/steps.ts';
import { isCalled, type Channel } from '../channels/channel.ts';
import { findChannel } from '../channels/findChannel.ts';
import { quantityOf } from '../channels/meanings.ts';
import type { Range } from '../channels/scale.ts';
import { rivalLaps } from '../sessions/rivals.ts';
import type { SampleReader } from '../sessions/session.ts';
import { createDoubtList } from '../timing/fixes/doubt.ts';
import type { Fix } from '../timing/fixes/fix.ts';
import { createFixReader, gpsBlocks } from '../timing/fixes/fixReader.ts';
import { courseOf, isClean, scoredMs, type Lap } from '../timing/laps/lap.ts';
import { createMotionReader } from '../timing/motion/motionReader.ts';
import { motionBlocks } from '../timing/motion/sensedFixes.ts';
import { circuitCornersOn, type CircuitCorner } from '../tracks/circuitCorners.ts';
import { routeOf } from '../tracks/route.ts';
import { alignLap, readDrivenLap, type AlignedLap, type DrivenLap } from './alignment.ts';
import { alignBySpeed } from './bySpeed.ts';
import { drivenLineOf, lineThrough, type DrivenLine } from './chart/drivenLine.ts';
import { cornersOn, cornerMapOf, type Corner, type CornerMap } from './debrief/corners.ts';
import { isLong, outlining, readReduced, sampling, type Reduction } from './longStretch.ts';
import { spliced } from './series.ts';
import { elapsedIn, isSameStretch, readSignals, type SessionLap, type Signal, type Stretch } from './stretch.ts';

export const MOST_COMPARED = 10;
const MOST_MAPPED_FIXES = 100_000;
/** A longer session would take too long to open with the car's sensors, so only its gaps are marked. */
const LONGEST_SENSED_MS = 2 * 3_600_000;

/** Laps side by side, or a whole session alone. Each list runs: the chosen lap, its reference, any others. */
export interface Comparison {
  stretches: Stretch[];
  /** Empty without laps, or with nothing to line them up by. */
  aligned: AlignedLap[];
  /** Empty without laps and GPS. */
  corners: Corner[];
  cornerMap?: CornerMap;
  circuitCorners?: CircuitCorner[];
  /** Empty without GPS. */
  lines: DrivenLine[];
  /** Of a whole session: the times into it in which GPS had strayed or was out. Aligned laps have their own. */
  doubtfulMs?: Range[];
}

/** One channel of every stretch compared. */
export interface Overlay {
  channel: Channel;
  signals: (Signal | null)[];
}

/** The lap to hold this one against: the best of its driver's others, or failing a clean one, the fastest that finished. */
export function usualReference<T extends Lap>(lap: Lap, laps: readonly T[]): T | undefined {
  const others = rivalLaps(lap, laps).filter((other) => other.number !== lap.number);
  const finished = others.filter(({ valid, didNotFinish }) => valid && !didNotFinish);
  return minBy(finished.filter(isClean), scoredMs) ?? minBy(finished, scoredMs);
}

/** `laps` are those of the open session, whose best gives the corners their places unless they are `known`. */
export async function compareLaps(
  reader: SampleReader,
  picks: SessionLap[],
  laps: readonly SessionLap[],
  known?: readonly CornerMap[],
  pacing?: Pacing,
): Promise<Comparison> {
  const driven = await Promise.all(picks.map((lap) => readDrivenLap(reader, lap, pacing)));
  const slot = Math.min(1, driven.length - 1);
  const withoutGps = driven.filter(({ fixes }) => fixes.length === 0);
  if (withoutGps.length > 0) {
    const bySpeed = withoutGps.length === driven.length ? await alignBySpeed(reader, picks, slot) : [];
    return { stretches: picks, aligned: bySpeed, corners: [], lines: [] };
  }
  const alongReference = (lap: DrivenLap) => alignLap(lap, driven[slot]);
  const aligned = await inSteps(mapInSteps(driven, alongReference), pacing);
  const { cornerMap, circuitCorners } = await layoutOf(
    await shapingLap(reader, driven[slot], driven, laps, pacing),
    known,
    pacing,
  );
  const corners = cornersOn(aligned[slot], cornerMap, circuitCorners);
  return { stretches: picks, aligned, corners, cornerMap, circuitCorners, lines: driven.map(lineOfLap) };
}

export const lineOfLap = ({ fixes }: DrivenLap) => drivenLineOf(fixes, ({ trueMs }) => trueMs - fixes[0].trueMs);

export async function layoutOf(driven: DrivenLap, known?: readonly CornerMap[], pacing?: Pacing) {
  if (pacing) await awaitFreshTurn(pacing);
  const cornerMap = cornerMapOf(driven, known);
  if (pacing) await awaitFreshTurn(pacing);
  const circuitCorners = await circuitCornersOn(driven.lap.trackId, routeOf(driven.fixes));
  if (pacing) await awaitFreshTurn(pacing);
  return { cornerMap, circuitCorners };
}

/** The lap whose shape gives the corners. */
export async function shapingLap(
  reader: SampleReader,
  reference: DrivenLap,
  read: DrivenLap[],
  laps: readonly SessionLap[],
  pacing?: Pacing,
) {
  const own = read.find(({ lap }) => lap.sessionId === laps[0]?.sessionId);
  const best = own && laps.find((lap) => lap.isBest && courseOf(lap) === courseOf(own.lap));
  if (!best) return reference;
  const model = read.find(({ lap }) => isSameStretch(lap, best)) ?? (await readDrivenLap(reader, best, pacing));
  return model.fixes.length ? model : reference;
}

export async function wholeSession(reader: SampleReader, whole: Stretch, job?: Job): Promise<Comparison> {
  const stepMs = whole.timeMs / MOST_MAPPED_FIXES;
  const [tMs, lat, lon] = range(3).map(() => new Float64Array(MOST_MAPPED_FIXES + 1));
  let count = 0;
  const doubts = createDoubtList();
  function onFix(fix: Fix) {
    doubts.take(fix);
    const elapsedMs = elapsedIn(whole, fix.tMs);
    if (elapsedMs - tMs[count - 1] < stepMs) return;
    [tMs[count], lat[count], lon[count]] = [elapsedMs, fix.lat, fix.lon];
    count++;
  }
  const [{ add }, blocks] =
    whole.timeMs > LONGEST_SENSED_MS
      ? [createFixReader(onFix), gpsBlocks]
      : [createMotionReader({ onFix }), motionBlocks];
  for await (const block of blocks(reader, whole.sessionId, { fromMs: whole.startMs, toMs: whole.endMs }, job))
    add(block);
  const lines = count > 1 ? [lineThrough(tMs.subarray(0, count), { lat, lon })] : [];
  const doubtfulMs = doubts.stretches.map(({ from, to }) => ({
    from: elapsedIn(whole, from),
    to: elapsedIn(whole, to),
  }));
  return { stretches: [whole], aligned: [], corners: [], lines, doubtfulMs };
}

const overlayOf = (signal: Signal): Overlay => ({ channel: signal.channel, signals: [signal] });

/** Another source's `GPS_Speed` stands for `Speed`. Its `LatAcc` stands for `AccelY` only on the user's word. */
export function counterpartOf(channel: Channel, among: readonly Channel[], beside: readonly Channel[]) {
  const found = findChannel(among, channel, beside)?.channel;
  const mayPointElsewhere = quantityOf(channel) === 'acceleration' && !channel.meaning && !found?.meaning;
  return found && (!mayPointElsewhere || isCalled(found, channel.name)) ? found : undefined;
}

/** `wanted` are channels of the first stretch. A long session is sampled: draw it from `readOutlines`. */
export async function readOverlays(
  reader: SampleReader,
  stretches: Stretch[],
  wanted: Channel[],
  signal?: AbortSignal,
): Promise<Overlay[]> {
  if (wanted.length > 0 && isLong(stretches[0], wanted)) {
    return (await readReduced(reader, stretches[0], wanted, { reducer: sampling, signal })).map(overlayOf);
  }
  const lists = await Promise.all(stretches.map(({ sessionId }) => reader.channels(sessionId)));
  const read = await Promise.all(
    stretches.map((stretch, slot) => {
      const names = wanted.map((channel) => counterpartOf(channel, lists[slot], lists[0])?.name);
      return readSignals(reader, stretch, names);
    }),
  );
  return wanted.map((channel, index) => ({ channel, signals: read.map((signals) => signals[index]) }));
}

/** A long session, or a part of it, with every spike and gap but no more points than can be drawn. */
export async function readOutlines(
  reader: SampleReader,
  whole: Stretch,
  wanted: Channel[],
  options?: Omit<Reduction, 'reducer'>,
) {
  return (await readReduced(reader, whole, wanted, { ...options, reducer: outlining })).map(overlayOf);
}

export function withDetail(outlines: Overlay[], details: Overlay[]): Overlay[] {
  return outlines.map((outline) => {
    const { channel } = outline;
    const detail = details.find((each) => isEqual(each.channel, channel))?.signals[0];
    return detail ? overlayOf({ channel, ...spliced(outline.signals[0]!, detail) }) : outline;
  });
}
