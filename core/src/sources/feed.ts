import type { Clock } from '../base/clock.ts';
import type { Faults } from '../base/faults.ts';
import { createListeners, type Subscribe } from '../base/listeners.ts';
import { watched, type Watched } from '../base/watched.ts';
import { sourceFieldFor, type Channel } from '../channels/channel.ts';
import { createChooser } from '../channels/choice/chooser.ts';
import { createGpsWatch, type GpsQuality } from '../channels/gps.ts';
import { createLiveCorrections, heardChannelsPreference } from '../channels/liveCorrections.ts';
import { STALE_AFTER_MS, type Readings } from '../channels/readings.ts';
import type { Sample } from '../channels/sample.ts';
import { sourceNumbered, type SourceKind } from '../channels/sourceKinds.ts';
import type { Preferences } from '../database/preferences.ts';
import type { Gap, GuessedSpell } from '../sessions/gaps.ts';
import type { Session } from '../sessions/session.ts';
import { createClockReader } from './clockChannels.ts';
import { createLags } from './lags.ts';
import { createLiveMerge } from './liveMerge.ts';
import type { Source } from './source.ts';
import { createTimekeeper, type LeftOff } from './timekeeper.ts';
import type { Habits } from './waiting.ts';

export const MOVING_ABOVE_MPS = 15 / 3.6;
export const PARKED_BELOW_MPS = 5 / 3.6;
const PARKED_AFTER_MS = 2000;
const TICK_MS = 200;

export interface FeedState {
  /** A sample came in the last three seconds. */
  isFresh: boolean;
  isMoving: boolean;
  /** A source says that it is logging. */
  isLogging: boolean;
  gps: GpsQuality;
  /** Whose position is in use. */
  gpsSource: SourceKind | null;
  /** It gives a fix a second, as a phone does. */
  isGpsSlow: boolean;
  satellites: number | null;
}

/** The sources' frames as samples on the session clock. */
export interface Feed {
  state: Watched<FeedState>;
  /** Every sample, corrected and with one position. `readings` and `state` already hold it, and it may be kept. */
  onSample: Subscribe<Sample>;
  /** A frame that came after later samples had been handed on, as sent. It is only for the record. */
  onLateSample: Subscribe<Sample>;
  /** No such frame is expected up to this moment. */
  settledMs(): number;
  /** Just before the sample that ends the gap. */
  onGap: Subscribe<Gap>;
  /** Gives `nowMs` five times a second, whether or not any source is alive. */
  onTick: Subscribe<number>;
  /** The present on the session clock. After a restart or a sleep it goes by the date, until a source knows better. */
  nowMs(): number;
  /** It goes by the date, and a source may soon be heard that puts it earlier. */
  mayStepBack(): boolean;
  /** The present, for something that is stored with it. The clock will not step back from there. */
  markMs(): number;
  /** The spells that only the phone's date has timed. One is withdrawn when a source accounts for it. */
  guessed: Watched<readonly GuessedSpell[]>;
  /** For each source, the frames left out because the others had gone past their time. */
  framesTooLate: readonly number[];
  /** How far a source was found to trail the best receiver, beyond what it states. That is taken out. */
  measuredLagMs(sourceId: string): number | undefined;
  /** Between sessions: lists only these sources' channels, and gives each name to the best source that has it. */
  nameAfresh(sourceIds: readonly string[]): void;
  /** Before a change of car: hands on what is waiting, and lists no source's channels until it speaks again. */
  forgetChannels(): void;
  /** Hands on the samples that were waiting for another source, and ends the ticks. */
  stop(): void;
}

interface Needs {
  clock: Clock;
  faults: Faults;
  preferences: Preferences;
  readings: Readings;
  /** All that could speak, the best first. One that the car lacks is silent, and costs nothing. */
  sources: readonly Source[];
}

/** Where a session stood that the app is taking up again. */
export interface Resumed {
  session: Pick<Session, 'endMs' | 'updatedUtcMs'>;
  channels: readonly Channel[];
  /** As sent. */
  lastSamples: readonly Sample[];
  guessed: readonly GuessedSpell[];
}

function leftOffAt({ session, lastSamples, guessed }: Resumed, sources: readonly Source[]): LeftOff {
  const frames = sources.map(({ id }) => {
    const clocksOf = createClockReader(sourceFieldFor(id));
    return lastSamples
      .map((sample) => ({ ...clocksOf(sample), ageMs: session.endMs - sample.tMs }))
      .findLast(({ clockMs, gpsMs }) => (clockMs ?? gpsMs) !== undefined);
  });
  return { utcMs: session.updatedUtcMs, frames, guessed };
}

const SILENT = { isFresh: false, isMoving: false, gps: 'none', gpsSource: null, satellites: null } as const;

/** A device's lesser sensors are merged as one more source of the same name. */
const withExtras = (devices: readonly Source[]): (Source & Habits)[] => [
  ...devices,
  ...devices.flatMap(({ id, state, onExtraFrame: onFrame }) => (onFrame ? { id, state, onFrame, isExtra: true } : [])),
];

export function createFeed(needs: Needs, resumed?: Resumed): Feed {
  const { clock, faults, preferences, readings } = needs;
  const sources = withExtras(needs.sources);
  const sourceIds = sources.map(({ id }) => id);
  const state = watched<FeedState>({ ...SILENT, isGpsSlow: false, isLogging: false });
  const samples = createListeners<Sample>(faults.in('handling a sample'));
  const lateSamples = createListeners<Sample>(faults.in('handling a sample'));
  const gaps = createListeners<Gap>(faults.in('handling a gap'));
  const ticks = createListeners<number>(faults.in('keeping time'));
  const correct = createLiveCorrections({ preferences, faults });
  const watchGps = createGpsWatch();
  let chooser = createChooser();
  let lags = createLags(needs, sourceIds);
  const merge = createLiveMerge({
    sourceIds,
    habits: sources,
    spareUntilMs: (rank) => chooser.spareUntilMs(sourceIds[rank]),
    earlierChannels: resumed?.channels,
    originMs: resumed?.session.endMs ?? 0,
    startedMs: clock.monotonicMs(),
    onSample: handOn,
    onEarly: preview,
    onLate: lateSamples.emit,
    onGap: gaps.emit,
  });
  const keeper = createTimekeeper(clock, merge, resumed && leftOffAt(resumed, sources));
  const { nowMs, mayStepBack, markMs, guessed } = keeper;
  let lastMs = -Infinity;
  let rollingMs = -Infinity;

  function note(sample: Sample) {
    const { tMs } = sample;
    lastMs = Math.max(lastMs, tMs);
    readings.take(sample);
    const gps = watchGps(sample);
    const was = state.get();
    if (gps.speedMps > (was.isMoving ? PARKED_BELOW_MPS : MOVING_ABOVE_MPS)) rollingMs = tMs;
    const isMoving = tMs - rollingMs < PARKED_AFTER_MS;
    const satellites = Number.isNaN(gps.satellites) ? null : gps.satellites;
    const gpsSource = gps.quality === 'none' ? null : (sourceNumbered(gps.source) ?? null);
    const isSameGps = was.gps === gps.quality && was.gpsSource === gpsSource && was.satellites === satellites;
    if (was.isFresh && was.isMoving === isMoving && isSameGps && was.isGpsSlow === gps.isSlow) return;
    state.set({ ...was, isFresh: true, isMoving, gps: gps.quality, gpsSource, isGpsSlow: gps.isSlow, satellites });
  }

  function preview(sent: Sample) {
    lastMs = Math.max(lastMs, sent.tMs);
    try {
      readings.preview(chooser.preview(correct(sent)));
    } catch (error) {
      faults.in('handling a sample')(error);
    }
  }

  function handOn(sent: Sample) {
    let sample = sent;
    try {
      sample = chooser.sample(correct(sent));
      note(sample);
    } catch (error) {
      faults.in('handling a sample')(error);
    }
    samples.emit(sample);
  }

  const noteLogging = () => state.patch({ isLogging: sources.some((source) => source.state.get().isLogging) });
  noteLogging();
  sources.forEach((source, rank) => {
    source.onFrame((frame) => {
      if (!frame.values.every(Number.isNaN)) keeper.take(rank, source.isExtra ? frame : lags.take(rank, frame));
    });
    source.state.subscribe(({ phase }) => {
      if (phase !== 'connected') keeper.linkDropped(rank);
      noteLogging();
    });
  });

  const stopTicks = clock.every(TICK_MS, () => {
    keeper.tick();
    const atMs = nowMs();
    if (atMs - lastMs > STALE_AFTER_MS) state.patch(SILENT);
    ticks.emit(atMs);
  });

  return {
    state,
    onSample: samples.subscribe,
    onLateSample: lateSamples.subscribe,
    settledMs: merge.settledMs,
    onGap: gaps.subscribe,
    onTick: ticks.subscribe,
    ...{ nowMs, mayStepBack, markMs, guessed },
    framesTooLate: merge.framesTooLate,
    measuredLagMs: (id) => lags.measuredMs(id),
    nameAfresh: (ids) => merge.nameAfresh(ids, preferences.get(heardChannelsPreference)),
    forgetChannels() {
      merge.flush();
      merge.nameAfresh([], []);
      readings.forget();
      [chooser, lags] = [createChooser(), createLags(needs, sourceIds)];
    },
    stop() {
      stopTicks();
      merge.flush();
    },
  };
}
