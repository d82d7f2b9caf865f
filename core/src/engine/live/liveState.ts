import { isEqual } from 'es-toolkit';
import { memoizeLast } from '../../base/memoizeLast.ts';
import { watched, type Watched } from '../../base/watched.ts';
import type { Preferences } from '../../database/preferences.ts';
import { seatedDriver, type Driver } from '../../garage/drivers.ts';
import type { RaceFacts } from '../../race/assess.ts';
import { raceEventsOf } from '../../race/events.ts';
import { PLAN_SETTINGS, planSettingsOf, type PlanSettings } from '../../race/plan/wishes.ts';
import { rulesAt, todaysRules } from '../../race/sessionRules.ts';
import type { SessionStart } from '../../sessions/session.ts';
import type { TimedSession } from '../../timing/laps/stored.ts';
import type { History } from '../../timing/reference/history.ts';
import { surveyAt, type TrackOptions } from '../../timing/survey/survey.ts';
import { timingStateOf, type TimingState } from '../../timing/timingState.ts';
import type { SessionRecord } from '../results.ts';
import { NO_RESULTS } from '../storedRecord.ts';
import type { LiveSession } from './liveSession.ts';
import type { TrackFinder } from './trackFinder.ts';

interface Needs {
  preferences: Preferences;
  history: History;
  finder: TrackFinder;
}

const kept = <T>(before: T, after: T) => (isEqual(before, after) ? before : after);

/** What the dash is told: of the running session, or between sessions of the last one or the track that is expected. */
export function createLiveState({ preferences, history, finder }: Needs) {
  const timing = watched(timingStateOf({ ...NO_RESULTS, driver: null }));
  const planOf = memoizeLast((..._settings: unknown[]) => planSettingsOf(preferences));
  const planNow = () => planOf(...PLAN_SETTINGS.map((setting) => preferences.get(setting)));
  const raceFacts = watched<RaceFacts>({ rules: todaysRules(preferences), plan: planNow(), driver: null });

  const showTiming = memoizeLast((next: TimingState) => {
    const { currentLap, reference } = timing.get();
    timing.patch({
      ...next,
      currentLap: kept(currentLap, next.currentLap),
      reference: kept(reference, next.reference),
    });
  });

  const factsOf = memoizeLast((session: SessionStart, record: SessionRecord, plan: PlanSettings): RaceFacts => ({
    plan,
    rules: rulesAt(record.entries.rules),
    driver: record.results.changes.at(-1)?.driver ?? null,
    drive: { session, laps: record.results.laps, events: raceEventsOf(record) },
  }));

  const expectedAt = memoizeLast((around: TrackOptions) => ({
    ...NO_RESULTS,
    timedTrack: surveyAt(finder.place(), around),
  }));

  const atRest = memoizeLast(
    (session: SessionStart | undefined, timed: TimedSession, driver: Driver | null, _historyVersion: number) =>
      timingStateOf({ ...timed, session, driver }, history),
  );

  /** Cheap where nothing has changed. */
  function show(live: LiveSession | undefined) {
    if (live?.isRunning()) {
      showTiming(live.engine().timing());
      raceFacts.set(factsOf(live.session, live.engine().record(), planNow()));
    } else {
      const driver = seatedDriver(preferences);
      const timed = live?.engine().record().results ?? expectedAt(finder.options.get());
      showTiming(atRest(live?.session, timed, driver, history.version.get()));
      raceFacts.set(kept(raceFacts.get(), { rules: todaysRules(preferences), plan: planNow(), driver }));
    }
  }

  return { timing: timing as Watched<TimingState>, raceFacts: raceFacts as Watched<RaceFacts>, show };
}
