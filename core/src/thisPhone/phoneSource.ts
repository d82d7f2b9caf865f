import { createListeners, type Stop, type Subscribe } from '../base/listeners.ts';
import { watched, type Watched } from '../base/watched.ts';
import type { Locate } from '../engine/live/whereabouts.ts';
import { createGrounds } from '../privacy/grounds.ts';
import type { Recorder, SessionEvent } from '../recording/recorder.ts';
import { restMinutesPreference } from '../recording/rest.ts';
import { MOVING_ABOVE_MPS, PARKED_BELOW_MPS, type Feed } from '../sources/feed.ts';
import { carSourcesPreference } from '../sources/kinds.ts';
import type { CarSource, Frame } from '../sources/source.ts';
import type { Storage } from '../storage/storage.ts';
import type { TimingState } from '../timing/timingState.ts';
import { distanceM, isPlace } from '../tracks/geo.ts';
import { createFixFramer, motionFrame, withSpeed } from './frames.ts';
import { createGpsSwitch } from './gpsSwitch.ts';
import { createManners, type Standing } from './manners.ts';
import { phoneStateOf, type Doing, type PhoneState } from './phoneState.ts';
import type { PhoneFix, PhoneMotion, PhoneSensors } from './sensors.ts';

/** A rougher fix is from masts or Wi-Fi, and can only tell that there is no track about. */
const ROUGHEST_M = { toTime: 50, toRuleOut: 1500 };
const FIX_LOST_AFTER_MS = 15_000;
/** Motion is given only between fixes, as it has to wait for the next. */
const MOTION_AFTER_FIX_MS = 3000;
/** Fixes come up to a second late, and later with the screen off. */
const FIX_AWAITED_MS = 2500;
const CHECK_EVERY_MS = 1000;
const TRY_AGAIN_MS = 5000;
const GLANCE_EVERY_MS = 30_000;
const WAKES_AT = { g: 0.15, metres: 150 };

interface Needs {
  sensors: PhoneSensors;
  locate?: Locate;
  /** The parts that follow the sources, and so are made after this one. Not called before `start`. */
  car(): {
    feed: Pick<Feed, 'state'>;
    recorder: Pick<Recorder, 'state' | 'onSession'>;
    timing: { state: Watched<TimingState>; onLap: Subscribe<unknown> };
  };
}

export interface PhoneSource extends CarSource {
  state: Watched<PhoneState>;
  /** Lets it record where no track is known, until a lap has shown the track or the session ends. */
  recordHere(): Promise<void>;
  wake(): Promise<void>;
  askForLocation(): Promise<void>;
}

/** The device's own GPS and motion sensors. They run only where and while they are of use. */
export function createPhoneSource(storage: Storage, { sensors, locate, car }: Needs): PhoneSource {
  const { clock, faults, preferences } = storage;
  const onFault = faults.in('following the phone’s GPS');
  const [fixFrames, motionFrames] = [createListeners<Frame>(onFault), createListeners<Frame>(onFault)];
  const state = watched(phoneStateOf('off'));
  const grounds = createGrounds(storage);
  const manners = createManners({ faults, preferences, grounds });
  const gps = createGpsSwitch(sensors, faults, takeFix);
  let frameOf = createFixFramer(clock);
  let mode: 'off' | 'awake' | 'resting' | 'elsewhere' = 'off';
  let here: Standing | undefined;
  let latest: PhoneFix | undefined;
  let restingG: PhoneMotion['accelG'] | undefined;
  let stopMotion: Stop | undefined;
  const subscriptions: Stop[] = [];
  /** On the monotonic clock. */
  const last = { active: 0, fix: -Infinity, roughFix: -Infinity, glance: 0, try: 0 };

  const since = (event: keyof typeof last) => clock.monotonicMs() - last[event];
  const note = (event: keyof typeof last) => void (last[event] = clock.monotonicMs());
  const isAsleep = () => mode === 'resting' || mode === 'elsewhere';
  const isRecording = () => car().recorder.state.get().session !== null;
  const isWelcome = () => manners.isAsked() || here === 'welcome';

  function doing(): Doing {
    const power = gps.power.get();
    if (mode === 'off') return 'off';
    if (power !== 'on' && power !== 'off') return power;
    if (here && !isWelcome()) return 'away';
    if (mode === 'resting') return 'resting';
    if (since('fix') <= FIX_LOST_AFTER_MS) return 'giving';
    return last.roughFix > last.fix ? 'tooRough' : 'searching';
  }

  function show() {
    const needsMotion = mode === 'resting' ? sensors.isInView.get() : doing() === 'giving';
    if (!needsMotion) stopMotion?.();
    stopMotion = needsMotion ? (stopMotion ?? sensors.watchMotion?.(takeMotion)) : undefined;
    state.patch(phoneStateOf(doing(), gps.power.get() === 'on', sensors.advice));
  }

  /** Also notices a change in what is allowed, which the quick settings or a browser make without a word. */
  function turnOn() {
    note('try');
    return gps.turnOn();
  }

  function wake() {
    if (mode !== 'awake') frameOf = createFixFramer(clock);
    mode = 'awake';
    note('active');
    show();
    return turnOn();
  }

  const wakeUnlessOff = async () => (mode === 'off' ? undefined : wake());

  function sleep(as: Exclude<typeof mode, 'awake'>) {
    [mode, restingG] = [as, undefined];
    last.fix = last.roughFix = -Infinity;
    note('glance');
    show();
    return gps.turnOff();
  }

  /** A fix that the phone had kept may be from the other end of the journey, so that one turns nothing off. */
  function judge(fix: PhoneFix, isNew: boolean) {
    const timed = isRecording() ? car().timing.state.get().track : null;
    const standing = manners.standingAt(fix, (fix.speedMps ?? 0) < PARKED_BELOW_MPS, timed);
    here = standing ?? here;
    if (standing === 'elsewhere' && isNew) void sleep('elsewhere');
    return standing;
  }

  function weigh(fix: PhoneFix, frame: Frame | undefined) {
    const [roughM, isNew] = [fix.accuracyM ?? 0, frame !== undefined];
    if (roughM > ROUGHEST_M.toTime) {
      note('roughFix');
      if (roughM <= ROUGHEST_M.toRuleOut && since('fix') > FIX_LOST_AFTER_MS && !grounds.isNear(fix)) judge(fix, isNew);
    } else if (judge(fix, isNew) === 'welcome' && frame) {
      note('fix');
      show();
      fixFrames.emit(frame);
      if (isRecording()) manners.tookPart();
    }
    keepUp();
  }

  function takeFix(given: PhoneFix) {
    if (mode !== 'awake' || !isPlace(given.lat, given.lon) || !Number.isFinite(given.stampMs)) return;
    const fix = (latest = withSpeed(given, latest));
    const frame = frameOf(fix);
    if ((fix.speedMps ?? 0) > MOVING_ABOVE_MPS) note('active');
    const mustWait = grounds.whereIs(fix) === 'unknown' && !manners.isAsked();
    const afterLoading = () => mustWait && fix === latest && mode === 'awake' && weigh(fix, frame);
    grounds.load([fix]).then(afterLoading).catch(onFault);
    if (!mustWait) weigh(fix, frame);
  }

  function takeMotion(motion: PhoneMotion) {
    if (mode === 'resting') {
      const fromG = (restingG ??= motion.accelG);
      if (Math.hypot(...motion.accelG.map((g, axis) => g - fromG[axis])) > WAKES_AT.g) void wake();
    } else if (since('fix') <= MOTION_AFTER_FIX_MS) motionFrames.emit(motionFrame(motion));
  }

  /** By masts and Wi-Fi, which costs little. */
  async function glance() {
    note('glance');
    const place = await locate?.();
    if (!place) return;
    await grounds.load([place]);
    const hasMoved = latest && distanceM(latest, place) > WAKES_AT.metres;
    if (isAsleep() && hasMoved && grounds.isNear(place)) await wake();
  }

  // Fixes drive this as well as a timer, since a phone may stop timers in the background.
  function keepUp() {
    const { isMoving } = car().feed.state.get();
    const hasRested = since('active') > preferences.get(restMinutesPreference) * 60_000;
    if (isMoving) note('active');
    if (mode === 'resting' && isMoving) void wake();
    else if (isAsleep()) {
      if ((isMoving || sensors.isInView.get()) && since('glance') >= GLANCE_EVERY_MS) glance().catch(onFault);
    } else if (gps.power.get() === 'on' && hasRested && !isMoving && !(isWelcome() && isRecording())) {
      manners.startAfresh();
      void sleep('resting');
    } else if (mode === 'awake' && sensors.isInView.get() && Math.min(since('fix'), since('try')) >= TRY_AGAIN_MS) {
      void turnOn();
    }
    show();
  }

  function recordHere() {
    manners.ask();
    return wakeUnlessOff();
  }

  function followSession(event: SessionEvent) {
    if (event.type === 'ended') manners.startAfresh();
    else if (event.isByHand) void recordHere();
  }

  const askForLocation = () => sensors.askForLocation().then(wakeUnlessOff);

  if (!preferences.get(carSourcesPreference).includes('phone')) void gps.turnOff();
  gps.power.subscribe(show);

  return {
    id: 'phone',
    state,
    onFrame: fixFrames.subscribe,
    onExtraFrame: motionFrames.subscribe,
    awaitedMs: FIX_AWAITED_MS,
    recordHere,
    wake: wakeUnlessOff,
    askForLocation,

    start() {
      const { recorder, timing } = car();
      if (!isRecording()) manners.startAfresh();
      subscriptions.push(
        recorder.onSession(followSession),
        timing.onLap(manners.lapEnded),
        sensors.isInView.subscribe((isInView) => void (isInView ? wake() : show())),
        clock.every(CHECK_EVERY_MS, keepUp),
      );
      const askIfNeeded = () => (doing() === 'unasked' && sensors.isInView.get() ? askForLocation() : undefined);
      wake().then(askIfNeeded).catch(onFault);
    },

    stop() {
      for (const unsubscribe of subscriptions.splice(0)) unsubscribe();
      here = undefined;
      return sleep('off');
    },
  };
}
