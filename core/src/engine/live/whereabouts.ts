import type { Clock } from '../../base/clock.ts';
import type { Faults } from '../../base/faults.ts';
import { memoizeLast } from '../../base/memoizeLast.ts';
import type { Watched } from '../../base/watched.ts';
import type { Sample } from '../../channels/sample.ts';
import type { Recorder } from '../../recording/recorder.ts';
import type { Feed } from '../../sources/feed.ts';
import { createFixReader } from '../../timing/fixes/fixReader.ts';
import { DETECTED_WITHIN_M } from '../../timing/survey/survey.ts';
import type { TimingState } from '../../timing/timingState.ts';
import { stepM, type LatLon } from '../../tracks/geo.ts';
import { isAtVenue } from '../../tracks/library.ts';
import type { Engine } from '../engine.ts';
import type { TrackFinder } from './trackFinder.ts';

const LOCATE_EVERY_MS = 30_000;

/** Where the phone is. Null unless the user has allowed it; it never asks. */
export type Locate = () => Promise<LatLon | null>;

interface Needs {
  clock: Clock;
  faults: Faults;
  feed: Pick<Feed, 'state'>;
  recorder: Pick<Recorder, 'state'>;
  locate?: Locate;
  finder: TrackFinder;
  state: Watched<TimingState>;
  onOtherTrack(): void;
}

/** Tells the finder where the car is or, between sessions and without the logger's GPS, where the phone is. */
export function followWhereabouts({ clock, faults, feed, recorder, locate, finder, state, onOtherTrack }: Needs) {
  const onFault = faults.in('finding the track');
  const needsPhone = () => feed.state.get().gps === 'none' && !recorder.state.get().session;

  /** A chosen track may be far away and never driven: only one that was driven or detected can be left. */
  function isAtOtherTrack(place: LatLon) {
    const { sessionId, track, trackSource, laps } = state.get();
    const wasThere = sessionId && track && (laps.length > 0 || trackSource !== 'chosen');
    if (!wasThere || isAtVenue(track, place)) return false;
    return finder.options.get().candidates.some((other) => stepM(other.startFinish, place) <= DETECTED_WITHIN_M);
  }

  function moveTo(place: LatLon) {
    finder.moveTo(place)?.then(() => moveTo(finder.place()!), onFault);
    if (isAtOtherTrack(place)) onOtherTrack();
  }

  function askPhone() {
    if (needsPhone()) locate?.().then((place) => place && needsPhone() && moveTo(place), onFault);
  }

  const betweenSessions = createFixReader(moveTo);
  const moveToFix = memoizeLast((fix?: LatLon) => fix && moveTo(fix));

  /** In a session, its engine has read the sample's fix already. */
  function take(sample: Sample, engine?: Engine) {
    if (engine) moveToFix(engine.latestFix());
    else betweenSessions.take(sample);
  }

  askPhone();
  return { take, stop: clock.every(LOCATE_EVERY_MS, askPhone) };
}
