import { createListeners } from '../base/listeners.ts';
import { memoizeLast } from '../base/memoizeLast.ts';
import { createTurns } from '../base/turns.ts';
import type { Channel } from '../channels/channel.ts';
import { STALE_AFTER_MS } from '../channels/readings.ts';
import { asSent, type Sample, type Span } from '../channels/sample.ts';
import type { Entry } from '../database/entry.ts';
import type { Settings } from '../database/preferences.ts';
import { mathChannelsPreference, type MathChannel } from '../math/mathChannel.ts';
import { planMath, recordedInputsOf } from '../math/plan.ts';
import type { Recorder } from '../recording/recorder.ts';
import type { Storage } from '../storage/storage.ts';
import { readLapFixes } from '../timing/fixes/fixReader.ts';
import { sessionLaps, sessionTrack } from '../timing/laps/stored.ts';
import type { LatLon } from '../tracks/geo.ts';
import { coursesOf } from '../tracks/timedTrack.ts';
import { createGrounds, type Whereabouts } from './grounds.ts';
import { filterEntries, filterItems } from './itemFilter.ts';
import { tellsPosition } from './positionChannels.ts';
import { wasRaced } from './racedLap.ts';
import { createSampleFilter } from './sampleFilter.ts';
import { filterStored, type Wanted } from './storedFilter.ts';

const LOAD_AGAIN_AFTER_MS = 5000;

/** As sent by its source, less any position that must stay on the phone. */
export type OutgoingSample = Sample & { lacksPosition: boolean };

/** The one rule: position leaves the phone only at a track. Whatever sends samples, results or entries asks it first. */
export function createPositionRule(storage: Storage, recorder?: Pick<Recorder, 'state'>) {
  const { clock, faults, documents, preferences, sessions } = storage;
  const grounds = createGrounds(storage);
  const inTurn = createTurns();
  const changes = createListeners();
  const examinedLaps = new Set<string>();
  const sessionsAtTracks = new Set<string>();
  let [failedMs, awayMs] = [-Infinity, -Infinity];

  /** It cannot wait, so a place is unknown until the tracks around it have been read. */
  function whereIsNow(place: LatLon) {
    if (!grounds.isAskedFor(place) && clock.monotonicMs() - failedMs > LOAD_AGAIN_AFTER_MS) {
      grounds.load([place]).catch((error) => {
        failedMs = clock.monotonicMs();
        faults.in('finding whether the car is at a track')(error);
      });
    }
    return grounds.whereIs(place);
  }
  const ruleNow = createSampleFilter(whereIsNow);

  async function areAtTrack(places: readonly LatLon[]) {
    await grounds.load(places);
    return grounds.hold(places);
  }

  /** A lap that was raced makes a track of its own path. Its session's outline will not do, as any lap can give one. */
  async function learnFromLaps(sessionId: string) {
    const [timedTrack = null] = await documents.of(sessionTrack, sessionId).all();
    const outlines = coursesOf(timedTrack).map(({ outline }) => outline);
    if (outlines.every(({ length }) => length > 1) && (await areAtTrack(outlines.flat()))) return;
    for (const lap of await documents.of(sessionLaps, sessionId).all()) {
      const key = `${sessionId} ${lap.startMs} ${lap.endMs}`;
      if (examinedLaps.has(key) || lap.hasGap) continue;
      const fixes = await readLapFixes(sessions, sessionId, lap);
      if (wasRaced(fixes) && !(await areAtTrack(fixes))) await grounds.addRacedPath(fixes);
      examinedLaps.add(key);
    }
  }

  grounds.onChange(changes.emit);
  const stopLearning = documents.onChange(({ collection, sessionId }) => {
    if (collection !== sessionLaps.name || sessionId !== recorder?.state.get().session?.id) return;
    learnFrom(sessionId).catch(faults.in('finding whether a lap was raced'));
  });

  const learnFrom = (sessionId: string) => inTurn(() => learnFromLaps(sessionId));

  async function* forStored(sessionId: string, span: Required<Span>, wanted: Wanted = 'everything') {
    await learnFrom(sessionId);
    yield* filterStored({ sessions, grounds }, sessionId, span, wanted);
  }

  /** A session's track is detected from a kilometre away, and would tell where the car is before it gets there. */
  async function forResults<T>(sessionId: string, items: readonly T[]) {
    const hasArrived = sessionsAtTracks.has(sessionId) || Boolean((await sessions.get(sessionId))?.lapCount);
    return filterItems(items, hasArrived ? grounds : { ...grounds, hold: (places) => places.length === 0 });
  }

  function noteWhereabouts(car: Whereabouts) {
    if (car !== 'unknown') awayMs = car === 'away' ? clock.monotonicMs() : -Infinity;
    const session = recorder?.state.get().session;
    if (car !== 'atTrack' || !session || sessionsAtTracks.has(session.id)) return;
    sessionsAtTracks.add(session.id);
    changes.emit();
  }

  const tellingNames = memoizeLast((channels: readonly Channel[], formulas: readonly MathChannel[]) => {
    const derived = planMath(formulas, channels).filter((step) => recordedInputsOf([step]).some(tellsPosition));
    return [...channels.filter(tellsPosition), ...derived.map(({ channel }) => channel)].map(({ name }) => name);
  });

  return {
    /** Takes every sample of the feed. */
    forLive(sample: Sample): OutgoingSample {
      const { car, heldBack } = ruleNow(sample.apart ?? sample);
      noteWhereabouts(car);
      const { tMs, channels, values: sent } = asSent(sample);
      const values = heldBack.length > 0 ? sent.slice() : sent;
      for (const column of heldBack) values[column] = NaN;
      return { tMs, channels, values, lacksPosition: heldBack.length > 0 };
    },
    /** For whatever sends a stored session's results before its samples. */
    learnFrom,
    forStored,
    forResults,
    forEntries: (entries: readonly Entry[]) => filterEntries(entries, grounds),
    isHoldingBack: () => clock.monotonicMs() - awayMs <= STALE_AFTER_MS,
    isAtTrack: (place: LatLon) => whereIsNow(place) === 'atTrack',
    /** Those of these channels that tell of position, and that car's math channels that read one. */
    tellingNames: (channels: readonly Channel[], car: Settings = preferences) =>
      tellingNames(channels, car.get(mathChannelsPreference)),
    /** Something that was held back may now be free to leave. */
    onChange: changes.subscribe,
    /** The same, of sessions that have ended. */
    onGroundsChange: grounds.onChange,
    stop: () => [stopLearning, grounds.stop].forEach((stop) => stop()),
  };
}

export type PositionRule = ReturnType<typeof createPositionRule>;
