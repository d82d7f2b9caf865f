import { isSounding, type LiveAlarms } from '../alarms/liveAlarms.ts';
import type { Clock } from '../base/clock.ts';
import type { Faults } from '../base/faults.ts';
import { memoizeLast } from '../base/memoizeLast.ts';
import type { Speech } from '../base/ports.ts';
import { watched, type Watched } from '../base/watched.ts';
import type { Readings } from '../channels/readings.ts';
import type { Preferences } from '../database/preferences.ts';
import type { LiveEngine } from '../engine/live/liveEngine.ts';
import type { LiveSession } from '../engine/live/liveSession.ts';
import { flagSpellAt, type Flag } from '../race/flags.ts';
import { OFFICIAL_CHANNELS as CHANNELS, valueOfFlag } from '../race/officialChannels.ts';
import type { SessionEvent } from '../recording/recorder.ts';
import type { Feed } from '../sources/feed.ts';
import { hideTimesPreference } from '../timing/preferences.ts';
import { createOfficialCalls } from './calls.ts';
import { FLAG_STALE_MS } from './follower.ts';
import { createStepWatch } from './inStep.ts';
import { changesToKeep, type Heard } from './keeping.ts';
import { historyAfter, NO_HISTORY, type Word } from './word.ts';

/** Positions and gaps change once a lap, so they are still shown through a dead spot, with their age. */
const PLACE_STALE_MS = 180_000;
/** How often the car makes sure that the crew could have changed its flag. */
export const CREW_CHECK_MS = 2000;
const SHOW_EVERY_MS = 200;

interface Needs {
  clock: Clock;
  faults: Faults;
  preferences: Preferences;
  readings: Readings;
  speech?: Speech;
  feed: Pick<Feed, 'nowMs' | 'mayStepBack'>;
  engine: Pick<LiveEngine, 'running' | 'onDash' | 'raceFacts'>;
  alarms: Pick<LiveAlarms, 'state'>;
}

/** The numbers of the cars to which the gaps are. */
export interface Neighbours {
  ahead: string | null;
  behind: string | null;
}

/** Shows, speaks and keeps what the pit wall's server tells the car of official timing, and the crew's own flag. */
export function createOfficialInCar({ clock, faults, preferences, readings, speech, feed, engine, alarms }: Needs) {
  const state = watched<Neighbours>({ ahead: null, behind: null });
  const callsFor = createOfficialCalls(preferences);
  const doubtedFrom = createStepWatch();
  let history = NO_HISTORY;
  /** `beatMs`, like the server's moments, is on the monotonic clock. */
  let last: (Heard & Pick<Word, 'flag' | 'place'> & { beatMs: number }) | undefined;
  let server = { firstMs: -Infinity, lastMs: -Infinity };
  let ended: { id: string; endMs: number } | undefined;
  let shownMs = -Infinity;

  const since = (thenMs = -Infinity) => clock.monotonicMs() - thenMs;
  const onDash = () => engine.running() ?? (ended && engine.onDash(ended.id));
  const isFeedHeard = () => since(last?.beatMs) <= FLAG_STALE_MS;
  // A link that is just back has yet to bring what the crew said meanwhile.
  const isCrewHeard = () => since(server.lastMs) <= FLAG_STALE_MS && server.lastMs - server.firstMs >= CREW_CHECK_MS;

  function flagNow(): Flag {
    if (isFeedHeard() && last!.flag !== 'none') return last!.flag;
    const spell = flagSpellAt(engine.raceFacts.get().drive?.events.flags ?? [], feed.nowMs());
    return spell?.by === 'crew' && isCrewHeard() ? spell.flag : 'none';
  }

  const keep = memoizeLast((live: LiveSession, isFeedHeard: boolean, isCrewHeard: boolean, ..._changing: unknown[]) => {
    const endMs = ended?.endMs ?? feed.nowMs();
    const situation = { startMs: live.session.startMs, endMs, heard: last, isFeedHeard, isCrewHeard };
    const changes = changesToKeep(live.engine().record().entries, situation);
    if (changes.length > 0) live.correct(() => changes).catch(faults.in('keeping official timing'));
  });

  function show() {
    shownMs = clock.monotonicMs();
    const live = onDash();
    if (live && !feed.mayStepBack()) {
      const { flagChanges } = live.engine().record().entries;
      const changing = [history.flags, history.laps, last?.number, last?.doubtedFromMs, flagChanges];
      keep(live, isFeedHeard(), isCrewHeard(), ...changing);
    }

    const [flag, ageMs] = [flagNow(), last ? since(last.beatMs) : NaN];
    const place = ageMs <= PLACE_STALE_MS && !preferences.get(hideTimesPreference) ? last!.place : null;
    readings.publish(CHANNELS.flag, valueOfFlag(flag));
    readings.publish(CHANNELS.classPosition, place?.classPosition ?? NaN);
    readings.publish(CHANNELS.position, place?.position ?? NaN);
    readings.publish(CHANNELS.age, Math.floor(ageMs / 1000));
    for (const side of ['ahead', 'behind'] as const) {
      const other = place?.[side];
      readings.publish(CHANNELS[side], other ? other.gapMs / 1000 : NaN);
      readings.publish(
        CHANNELS[`${side}Age`],
        other ? Math.floor(Math.max(0, ageMs + last!.atMs - other.atMs) / 1000) : NaN,
      );
    }
    state.patch({ ahead: place?.ahead?.number ?? null, behind: place?.behind?.number ?? null });
    if (!engine.running() || alarms.state.get().raised.some(isSounding)) return;
    for (const words of callsFor(flag, isFeedHeard() ? place : null)) speech?.say(words);
  }

  preferences.carId.subscribe(() => (last = undefined));
  show();

  // Samples drive it as well as ticks, since a phone may stop timers in the background.
  const tick = () => void (since(shownMs) >= SHOW_EVERY_MS && show());
  return {
    state: state as Watched<Neighbours>,
    take: tick,
    tick,
    onSession({ type, session }: SessionEvent) {
      ended = type === 'ended' ? { id: session.id, endMs: feed.nowMs() } : undefined;
    },

    /** Its age counts from `askedMs`, so that no delay on the way can make it seem younger than it is. */
    takeWord(word: Word, askedMs: number) {
      history = historyAfter(history, word);
      const beatMs = askedMs - (word.ageMs ?? NaN);
      const [{ flag, place, number, atMs }, sessionMs] = [word, feed.nowMs() - since(beatMs)];
      last =
        word.ageMs === null
          ? undefined
          : { flag, place, number, atMs, history, beatMs, sessionMs, doubtedFromMs: doubtedFrom(atMs, sessionMs) };
      show();
    },
    /** The server has answered something that was asked at this moment. */
    noteServer(askedMs: number) {
      server = { firstMs: askedMs - server.lastMs > FLAG_STALE_MS ? askedMs : server.firstMs, lastMs: askedMs };
    },
    heedsCrew: () =>
      onDash()
        ?.engine()
        .record()
        .entries.flagChanges.some(({ by }) => by === 'crew') ?? false,
  };
}

export type OfficialInCar = ReturnType<typeof createOfficialInCar>;
