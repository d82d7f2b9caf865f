import type { AlarmsState } from '../alarms/liveAlarms.ts';
import { cornerMapsPreference, type CornerMap } from '../analysis/debrief/corners.ts';
import type { Naming } from '../analysis/debrief/names.ts';
import type { Clock } from '../base/clock.ts';
import { memoizeLast } from '../base/memoizeLast.ts';
import type { Voice } from '../base/voice.ts';
import type { Watched } from '../base/watched.ts';
import type { Sample } from '../channels/sample.ts';
import type { Preferences } from '../database/preferences.ts';
import type { Inbox } from '../messages/inbox.ts';
import { isYellowNow } from '../race/flags.ts';
import type { RaceState } from '../race/raceStatus.ts';
import { todaysConditions } from '../sessions/conditions.ts';
import type { Fix } from '../timing/fixes/fix.ts';
import { drivenOver, gateOf, SURE_WITHIN_M } from '../timing/laps/gate.ts';
import { hideTimesPreference } from '../timing/preferences.ts';
import type { TimingState } from '../timing/timingState.ts';
import { isBareTrack, type Line } from '../tracks/track.ts';
import { createBrakingWatch } from './brakingWatch.ts';
import { cornerOf, cuesPreference, metresToSay, PRAISE, wordsOf, type Cue, type Lull } from './cue.ts';

/** A car that is slower than this is warming up, cooling down, in the wet or behind something. */
const ON_THE_PACE = 0.85;

interface Needs {
  clock: Clock;
  preferences: Preferences;
  voice?: Voice;
  latestFix(): Fix | undefined;
  timing: { state: Watched<TimingState> };
  race: { state: Watched<RaceState> };
  alarms: { state: Watched<AlarmsState> };
  inbox: Pick<Inbox, 'state'>;
}

/** Says the chosen tips before their corners, and a word after one that went better. Everything else comes first. */
export function createLiveCues({ clock, preferences, voice, latestFix, timing, race, alarms, inbox }: Needs) {
  const followersOf = memoizeLast((cues: readonly Cue[], cornerMaps: readonly CornerMap[]) =>
    cues.map((cue) => ({ cue, step: followCue(cue, cornerOf(cue, cornerMaps)) })),
  );
  const braking = createBrakingWatch();
  let previous: Fix | undefined;

  function isForNow(cue: Cue) {
    const { track, driverId } = timing.state.get();
    // An unlisted track has no lasting id, so there the cue's own lines must tell.
    const isHere = track?.id === cue.trackId || isBareTrack({ id: cue.trackId });
    return isHere && driverId === cue.driverId;
  }

  const mustBeQuiet = (cue: Cue, nowMs: number) =>
    preferences.get(hideTimesPreference) ||
    todaysConditions({ clock, preferences }) !== cue.conditions ||
    alarms.state.get().raised.some(({ level }) => level === 'alarm') ||
    inbox.state.get() !== null ||
    race.state.get().stop !== null ||
    isYellowNow(nowMs, race.state.get()) ||
    braking.isSlowing() ||
    (cue.hasBrakePedal && braking.isPedalDown());

  function take(sample: Sample) {
    const followers = followersOf(preferences.get(cuesPreference), preferences.get(cornerMapsPreference));
    if (!voice || followers.length === 0) return;
    braking.take(sample);
    const [from, to] = [previous, latestFix()];
    if (to?.tMs === from?.tMs) return;
    previous = to;
    if (!from || !to) return;
    braking.takeFix(to);
    for (const { cue, step } of followers) {
      if (!isForNow(cue)) continue;
      const words = step({
        from,
        to,
        nowMs: sample.tMs,
        maySpeak: () => !voice.isBusy() && !mustBeQuiet(cue, sample.tMs),
      });
      if (words) voice.say(words);
    }
  }

  return { take };
}

interface Step {
  from: Fix;
  to: Fix;
  nowMs: number;
  maySpeak(): boolean;
}

function watchLine(line: Line) {
  const gate = gateOf(line);
  return ({ from, to }: Step) => (to.follows === 'fix' ? drivenOver(gate, from, to, SURE_WITHIN_M) : undefined);
}

/** Tells, once for each pass, when words can start and still end within the lull. */
function watchLull({ line, lengthM, usualMps, topMps }: Lull) {
  const crossing = watchLine(line);
  let endsAtM = -Infinity;
  return (step: Step, words: string) => {
    const { to, nowMs } = step;
    const entered = crossing(step);
    if (entered && entered.speedMps >= ON_THE_PACE * usualMps) endsAtM = entered.odometerM + lengthM;
    const mps = Math.max(to.speedMps, topMps);
    const leftM = endsAtM - to.odometerM - (mps * (nowMs - to.tMs)) / 1000;
    const isInTime = to.follows === 'fix' && leftM <= lengthM && leftM >= metresToSay(words, mps);
    if (isInTime && !step.maySpeak()) return false;
    endsAtM = -Infinity;
    return isInTime;
  };
}

/** Gives whatever is to be said at each step. */
function followCue(cue: Cue, corner: Naming) {
  const { start, finish, betterUnderMs, usualM } = cue.test;
  const [starting, finishing] = [start, finish].map(watchLine);
  const [mayCall, mayPraise] = [watchLull(cue.before), cue.after && watchLull(cue.after)];
  let began: Fix | undefined;
  let wasBetter = false;

  return (step: Step) => {
    if (step.to.follows !== 'fix') began = undefined;
    began = starting(step) ?? began;
    const ended = finishing(step);
    if (ended) {
      // A receiver's error moves the lines, so the distance by speed must tell the same story.
      const shortByMs = began ? (1000 * (usualM - (ended.odometerM - began.odometerM))) / ended.speedMps : NaN;
      wasBetter = began !== undefined && ended.trueMs - began.trueMs + Math.max(0, shortByMs) < betterUnderMs;
      began = undefined;
    }
    if (mayPraise?.(step, PRAISE) && wasBetter) return PRAISE;
    const words = wordsOf(cue, corner, wasBetter);
    return mayCall(step, words) ? words : undefined;
  };
}
