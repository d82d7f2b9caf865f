import { compact, groupBy, mapValues, median } from 'es-toolkit';
import { z } from 'zod';
import { inPieces } from '../analysis/longStretch.ts';
import { brokenAtGaps, seriesOf, valueAt, type Series } from '../analysis/series.ts';
import { giveWay, type Pacing } from '../base/giveWay.ts';
import type { Channel } from '../channels/channel.ts';
import { findChannel } from '../channels/findChannel.ts';
import { channelThatMeans, type Meaning } from '../channels/meanings.ts';
import { defineCache } from '../database/documents.ts';
import type { Session } from '../sessions/session.ts';
import type { Storage } from '../storage/storage.ts';

const measureSchema = z.object({ value: z.number(), atMs: z.number() });
export type Measure = z.infer<typeof measureSchema>;

const profileSchema = z.object({
  /** Of all that it was worked out from. */
  basis: z.string(),
  /** The median oil pressure, in its sensor's own units, at each speed and temperature of the engine. */
  oil: z.record(z.string(), measureSchema.extend({ count: z.number(), rpm: z.number(), celsius: z.number() })),
  /** The share of its full pressure which was left in the worst moments of cornering and braking. */
  starvation: measureSchema.optional(),
  /** In °C, at speed. */
  coolant: measureSchema.optional(),
  airC: z.number().optional(),
  /** In volts, well above idle. */
  charging: measureSchema.optional(),
  revs: measureSchema.optional(),
});

/** How a car ran in one session, in terms that can be held against its others. */
export type Profile = z.infer<typeof profileSchema>;

const profiles = defineCache('healthProfile', profileSchema, () => 'profile');

/** Raised whenever the same samples would give another profile. */
const VERSION = 1;

/** Oil pressure is only ever held against itself, so its units need not be known. */
const READ_IN = {
  rpm: 'rpm',
  oilPressure: undefined,
  oilTemp: '°C',
  coolant: '°C',
  ambientTemp: '°C',
  battery: 'V',
  speed: 'km/h',
  lateralG: 'g',
  longitudinalG: 'g',
} satisfies Partial<Record<Meaning, string | undefined>>;

export type Sensed = keyof typeof READ_IN;

export const sensorsAmong = (channels: readonly Channel[]) =>
  mapValues(READ_IN, (units, meaning) => {
    const channel = channelThatMeans(channels, meaning);
    return channel && findChannel([channel], { name: channel.name, units });
  });

export type Sensors = ReturnType<typeof sensorsAmong>;

const RUNNING_RPM = 500;
const WORKING_RPM = 2000;
const AT_SPEED_KPH = 60;
const LOADED_G = 0.5;
const CELL = { rpm: 250, celsius: 5, fewest: 5 };
/** Pressure lags the revs, so it is not read in a gear change. */
const STEADY = { overMs: 500, within: 0.12 };
/** Without an oil thermometer, the oil is taken to be warm once the coolant has been for this long. */
const WARM = { coolantC: 70, forMs: 240_000 };
/** Of the readings at one speed and temperature, the share that lie below the engine's full pressure. */
const FULL_PRESSURE = 0.8;
const FEWEST_READINGS = 60;
const SHORTEST_STEP_MS = 190;
const NO_SERIES = seriesOf([], []);

type Pieces = Record<Sensed, Series>;
type OilReading = Measure & { rpm: number; celsius: number; isLoaded: boolean };

/** A few readings a second are plenty, and keep a day's race small. */
function forSome({ x, y }: Series, visit: (reading: Measure) => void) {
  let lastMs = -Infinity;
  x.forEach((atMs, index) => {
    if (atMs - lastMs < SHORTEST_STEP_MS || Number.isNaN(y[index])) return;
    lastMs = atMs;
    visit({ value: y[index], atMs });
  });
}

/** The one that this share of them lie below, but never among the two furthest out, which may be spikes. */
function readingAt(share: number, readings: readonly Measure[]): Measure | undefined {
  if (readings.length < FEWEST_READINGS) return undefined;
  const values = Float64Array.from(readings, ({ value }) => value).sort();
  // A sensor that never moved was not connected.
  if (values[0] === values.at(-1) && values[0] <= 0) return undefined;
  const value = values[Math.max(2, Math.min(values.length - 3, Math.floor(share * values.length)))];
  return { value, atMs: readings.find((each) => each.value === value)!.atMs };
}

const cellOf = ({ rpm, celsius }: OilReading) => `${Math.round(rpm / CELL.rpm)} ${Math.round(celsius / CELL.celsius)}`;

function oilFigures(readings: readonly OilReading[]): Pick<Profile, 'oil' | 'starvation'> {
  const isConnected = readings.some(({ value }) => value !== readings[0].value);
  const level = isConnected ? readings.filter(({ isLoaded }) => !isLoaded) : [];
  const cells = Object.entries(groupBy(level, cellOf)).filter(([, alike]) => alike.length >= CELL.fewest);
  const oil = mapValues(Object.fromEntries(cells), (alike) => ({
    value: median(alike.map(({ value }) => value)),
    atMs: alike[alike.length >> 1].atMs,
    count: alike.length,
    rpm: CELL.rpm * Math.round(alike[0].rpm / CELL.rpm),
    celsius: CELL.celsius * Math.round(alike[0].celsius / CELL.celsius),
  }));
  // A slow corner's revs may never be seen on a straight, so its dips are held against its own better moments.
  const shares = Object.values(groupBy(isConnected ? readings : [], cellOf)).flatMap((alike) => {
    const usual = Float64Array.from(alike, ({ value }) => value).sort()[Math.floor(FULL_PRESSURE * alike.length)];
    const loaded = usual > 0 && alike.length >= CELL.fewest ? alike.filter(({ isLoaded }) => isLoaded) : [];
    return loaded.map(({ value, atMs }) => ({ value: value / usual, atMs }));
  });
  return { oil, starvation: readingAt(0.01, shares) };
}

function createProfiler(sensors: Sensors) {
  const oil: OilReading[] = [];
  const [coolant, air, volts]: Measure[][] = [[], [], []];
  let revs: Measure | undefined;
  let [warmFromMs, runningMs] = [Infinity, -Infinity];

  function addOil(pieces: Pieces, { value, atMs }: Measure) {
    const at = (sensed: Sensed, beforeMs = 0) => valueAt(pieces[sensed], atMs - beforeMs);
    const [rpm, celsius] = [at('rpm'), at(sensors.oilTemp ? 'oilTemp' : 'coolant')];
    if (rpm > RUNNING_RPM) {
      const hasRested = atMs - runningMs > WARM.forMs;
      if (hasRested || celsius < WARM.coolantC || warmFromMs === Infinity) warmFromMs = atMs + WARM.forMs;
      runningMs = atMs;
    }
    const isSteady = Math.abs(at('rpm', STEADY.overMs) / rpm - 1) < STEADY.within;
    if (!(rpm >= WORKING_RPM && isSteady && celsius > 0) || (!sensors.oilTemp && atMs < warmFromMs)) return;
    // Whichever way the logger is mounted, the two together give the load.
    const isLoaded = Math.hypot(at('lateralG') || 0, at('longitudinalG') || 0) > LOADED_G;
    oil.push({ value, atMs, rpm, celsius, isLoaded });
  }

  function add(pieces: Pieces) {
    const isAtSpeed = ({ atMs }: Measure) => valueAt(pieces.speed, atMs) > AT_SPEED_KPH;
    forSome(pieces.oilPressure, (reading) => addOil(pieces, reading));
    forSome(pieces.coolant, (reading) => isAtSpeed(reading) && coolant.push(reading));
    forSome(pieces.ambientTemp, (reading) => isAtSpeed(reading) && air.push(reading));
    forSome(pieces.battery, (reading) => valueAt(pieces.rpm, reading.atMs) >= WORKING_RPM && volts.push(reading));
    const { x, y } = pieces.rpm;
    for (let index = 1; index < y.length; index++) {
      // A lone reading may be interference.
      const value = Math.min(y[index - 1], y[index]);
      if (value > (revs?.value ?? WORKING_RPM)) revs = { value, atMs: x[index] };
    }
  }

  const finish = () => ({
    ...oilFigures(oil),
    coolant: readingAt(0.95, coolant),
    airC: readingAt(0.5, air)?.value,
    charging: readingAt(0.5, volts),
    revs,
  });

  return { add, finish };
}

/** Goes through a session's samples only the first time, and again when they or their corrections have changed. */
export async function readProfile(
  { sessions, documents, faults }: Pick<Storage, 'sessions' | 'documents' | 'faults'>,
  { id, startMs, endMs }: Session,
  sensors: Sensors,
  pacing: Pacing,
): Promise<Profile> {
  const channels = Object.values(sensors).map((found) => found?.channel);
  const basis = JSON.stringify([
    VERSION,
    endMs,
    channels.map((each) => each && [each.name, each.units, each.isFlipped]),
  ]);
  const shelf = documents.of(profiles, id);
  const kept = await shelf.get('profile');
  if (kept?.basis === basis) return kept;

  const profiler = createProfiler(sensors);
  const names = compact(channels).map(({ name }) => name);
  for await (const traces of inPieces(sessions, id, names, { fromMs: startMs, toMs: endMs })) {
    await giveWay(pacing, ((traces.at(0)?.tMs.at(0) ?? startMs) - startMs) / (endMs - startMs || 1));
    profiler.add(
      mapValues(sensors, (found) => {
        const trace = traces.find(({ channel }) => channel.name === found?.channel.name);
        return trace ? brokenAtGaps({ tMs: trace.tMs, values: trace.values.map(found!.toWanted) }) : NO_SERIES;
      }),
    );
  }
  const profile = { basis, ...profiler.finish() };
  await shelf.put(profile).catch(faults.in('saving a health profile'));
  return profile;
}
