import { range, sumBy } from 'es-toolkit';
import { channelThatMeans } from '../channels/meanings.ts';
import { converter } from '../channels/units.ts';
import type { SampleReader } from '../sessions/session.ts';
import { lengthOf, type AlignedLap } from './alignment.ts';
import { valueAt, type Series } from './series.ts';
import { readSignals, type SessionLap } from './stretch.ts';

/** Wheel slip and the line driven account for less. More is a pit lane, a spin or another layout. */
const MOST_LENGTH_APART = 0.03;
const SHORTEST_LAP_M = 50;
/** With no positions, laps of two sessions are known to be of one track only by being slow in the same places. */
const ALIKE = { places: 200, leastCorrelation: 0.8 };

/** Speeds and metres driven, against the milliseconds into a lap. */
interface Driven {
  lap: SessionLap;
  elapsedMs: Float64Array;
  speedsMps: Float64Array;
  odometerM: Float64Array;
}

/** The last sample may come this long before the line, in a file that was cut there. */
const LONGEST_UNSEEN_END_MS = 1000;

function withEndsHeld({ x, y }: Series) {
  const [values, last] = [y.slice(), y.length - 1];
  if (Number.isNaN(values[0]) && x[1] - x[0] <= LONGEST_UNSEEN_END_MS) values[0] = values[1];
  if (Number.isNaN(values[last]) && x[last] - x[last - 1] <= LONGEST_UNSEEN_END_MS) values[last] = values[last - 1];
  return values;
}

/** Undefined without a speed in known units all the way round. */
async function readDriven(reader: SampleReader, lap: SessionLap): Promise<Driven | undefined> {
  const channel = channelThatMeans(await reader.channels(lap.sessionId), 'speed');
  const toMps = channel && converter(channel.units, 'm/s');
  const [signal] = toMps ? await readSignals(reader, lap, [channel.name]) : [];
  if (!toMps || !signal) return undefined;
  const [elapsedMs, speedsMps] = [signal.x, withEndsHeld(signal).map((speed) => Math.abs(toMps(speed)))];
  const odometerM = new Float64Array(elapsedMs.length);
  for (let at = 1; at < odometerM.length; at++) {
    odometerM[at] =
      odometerM[at - 1] + ((speedsMps[at - 1] + speedsMps[at]) * (elapsedMs[at] - elapsedMs[at - 1])) / 2000;
  }
  return odometerM.at(-1)! >= SHORTEST_LAP_M ? { lap, elapsedMs, speedsMps, odometerM } : undefined;
}

/** Stretched to the reference's length, so that the last delta is the gap between the lap times. */
function placed({ lap, elapsedMs, speedsMps, odometerM }: Driven, lengthM: number): AlignedLap {
  const drivenM = odometerM.at(-1)!;
  const alongM = odometerM.map((metres) => (metres / drivenM) * lengthM);
  const along = (y: Float64Array) => ({ x: alongM, y });
  const unknown = along(alongM.map(() => NaN));
  return {
    ...{ lap, fixes: [], doubt: unknown, speedDoubt: unknown, doubtful: [] },
    distance: { x: elapsedMs, y: alongM },
    elapsed: along(elapsedMs),
    speed: along(speedsMps),
    odometer: along(odometerM),
  };
}

function speedSwingsOf(lap: AlignedLap) {
  const speeds = range(ALIKE.places).map((place) => valueAt(lap.speed, (lengthOf(lap) * place) / ALIKE.places));
  const mean = sumBy(speeds, Number) / speeds.length;
  return speeds.map((speed) => speed - mean);
}

function isSameTrack(lap: AlignedLap, reference: AlignedLap) {
  if (lap.lap.sessionId === reference.lap.sessionId) return true;
  const [own, other] = [speedSwingsOf(lap), speedSwingsOf(reference)];
  const shared = sumBy(own, (swing, place) => swing * other[place]);
  return shared / Math.hypot(...own) / Math.hypot(...other) >= ALIKE.leastCorrelation;
}

/** Lines up laps that have no GPS, such as a simulator's, by the distance that their speed adds up to. None, unless all fit. */
export async function alignBySpeed(
  reader: SampleReader,
  laps: SessionLap[],
  referenceSlot: number,
): Promise<AlignedLap[]> {
  const driven = await Promise.all(laps.map((lap) => readDriven(reader, lap)));
  const lengthM = driven[referenceSlot]?.odometerM.at(-1) ?? NaN;
  const fitting = driven.flatMap((each) =>
    each && Math.abs(each.odometerM.at(-1)! / lengthM - 1) <= MOST_LENGTH_APART ? placed(each, lengthM) : [],
  );
  const allFit = fitting.length === laps.length && fitting.every((lap) => isSameTrack(lap, fitting[referenceSlot]));
  return allFit ? fitting : [];
}
