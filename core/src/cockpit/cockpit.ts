import { createLiveAlarms } from '../alarms/liveAlarms.ts';
import { storedLapValues } from '../analysis/lapValues.ts';
import { awaitFreshTurn } from '../base/giveWay.ts';
import type { Stop } from '../base/listeners.ts';
import type { Speech } from '../base/ports.ts';
import { voiceOf } from '../base/voice.ts';
import { watched, type Watched } from '../base/watched.ts';
import { createReadings } from '../channels/readings.ts';
import { createLiveCues } from '../coach/liveCues.ts';
import { createLiveDash } from '../dash/liveDash.ts';
import { createDevices } from '../devices/devices.ts';
import { createEditor } from '../engine/editing/editor.ts';
import { bringUpToDate, findOlderSessions } from '../engine/editing/olderSessions.ts';
import { noteRecordings } from '../engine/editing/timedWith.ts';
import { createCrew } from '../engine/live/crew.ts';
import { followRace } from '../engine/live/followRace.ts';
import { createLiveEngine } from '../engine/live/liveEngine.ts';
import type { Locate } from '../engine/live/whereabouts.ts';
import { carWithId } from '../garage/cars.ts';
import { createConnection, type Connection, type ConnectionPorts } from '../logger/connection.ts';
import { loggerSource } from '../logger/loggerSource.ts';
import { handOverTrack } from '../logger/trackHandover.ts';
import { createLiveMath } from '../math/liveMath.ts';
import { createInbox } from '../messages/inbox.ts';
import { createOfficialInCar } from '../official/inCar.ts';
import { UNKNOWN_HEALTH } from '../phone/health.ts';
import { createRaceBoard } from '../race/raceBoard.ts';
import type { RaceState } from '../race/raceStatus.ts';
import { nameChannelsBetweenSessions } from '../recording/channelNames.ts';
import { findInterrupted } from '../recording/interrupted.ts';
import { createRecorder } from '../recording/recorder.ts';
import { createSetup } from '../setup/setup.ts';
import { keepSetupSheets } from '../setupSheet/keeping.ts';
import { createCarSources } from '../sources/carSources.ts';
import { createFeed } from '../sources/feed.ts';
import type { Storage } from '../storage/storage.ts';
import { keepingOffTrack } from '../thisPhone/offTrack.ts';
import { createPhoneSource, type PhoneSource } from '../thisPhone/phoneSource.ts';
import { phoneStateOf } from '../thisPhone/phoneState.ts';
import type { PhoneSensors } from '../thisPhone/sensors.ts';
import { sessionLaps } from '../timing/laps/stored.ts';
import { createTimingBoard } from '../timing/timingBoard.ts';
import { createPhoneRelay } from '../wall/relay/phoneRelay.ts';
import { createCarChoice } from './carChoice.ts';
import { followInOrder } from './sampleOrder.ts';
import { startUplinks, type UplinkPorts } from './uplinks.ts';

export interface CockpitPorts extends ConnectionPorts, UplinkPorts {
  speech?: Speech;
  locate?: Locate;
  phoneSensors?: PhoneSensors;
}

/** Everything that runs in the car, with no screen. */
export async function startCockpit(
  storage: Storage,
  ports: CockpitPorts,
  connection = createConnection({ ...storage, transports: ports.transports }),
) {
  const { clock, faults, documents, preferences, sessions } = storage;
  const { secrets, locate, phoneSensors: sensors } = ports;
  const interrupted = await findInterrupted(storage);
  // Its session is taken up in its own car, even if the choice of that was never stored.
  const interruptedCar = interrupted && carWithId(storage.garage.state.get().all, interrupted.session.carId);
  if (interruptedCar) storage.garage.turnTo(interruptedCar);
  const older = await findOlderSessions(storage);

  const readings = createReadings(clock);
  const devices = createDevices({ clock, faults, preferences, transports: ports.transports });
  const thisPhone: PhoneSource | undefined =
    sensors && createPhoneSource(storage, { sensors, locate, car: () => ({ feed, recorder, timing }) });
  const sources = createCarSources(storage, [loggerSource(connection), ...Object.values(devices), thisPhone]);
  const feed = createFeed({ clock, faults, preferences, readings, sources: sources.all }, interrupted);
  const speech = ports.speech && voiceOf(ports.speech, feed.nowMs);
  const recorder = createRecorder({ clock, faults, documents, preferences, sessions, feed }, interrupted?.session);
  const engine = await createLiveEngine({ storage, feed, recorder, locate });
  const { timing } = engine;
  const lapValues = storedLapValues(sessions, (sessionId) => documents.of(sessionLaps, sessionId).all(), { clock });
  const math = createLiveMath({ ...storage, readings, feed, recorder, timing, lapValues });
  const timingBoard = createTimingBoard({ readings, feed, timing });
  const raceBoard = createRaceBoard({ faults, sessions, readings, feed, speech, facts: engine.raceFacts });
  const crew = createCrew({ preferences, motion: feed.state.get, begin: recorder.begin, running: engine.running });
  const race = { state: raceBoard.state, ...crew };
  followRace({ faults, recorder, engine }, race.state);
  const alarms = createLiveAlarms({ faults, documents, preferences, sessions, readings, feed, recorder, speech });
  const official = createOfficialInCar({ clock, faults, preferences, readings, speech, feed, engine, alarms });
  const relay = createPhoneRelay({ ...ports, clock, faults, preferences });
  const dash = createLiveDash({
    ...{ faults, documents, preferences, readings, connection, recorder, timing, alarms, speech },
    reader: math.reader,
  });
  const setup = createSetup({ clock, faults, documents, secrets, connection });
  const inbox = createInbox({ clock, speech });
  const cues = createLiveCues({
    ...{ clock, preferences, timing, race, alarms, inbox, voice: speech },
    latestFix: () => engine.running()?.engine().latestFix(),
  });
  const editor = createEditor(storage, engine.onDash);
  await awaitFreshTurn({ clock });
  const uplinks = await startUplinks(storage, ports, {
    connection,
    inbox,
    readings,
    feed,
    recorder,
    timing,
    race,
    official,
    alarms,
    editor,
  });

  const onTrack = keepingOffTrack(thisPhone, sources, recorder);
  // Each reads what those before it have made of the same sample: an alarm may watch a math channel or the fuel range,
  // and the pit wall is told of the delta and the alarms.
  const followers = [
    onTrack(engine),
    math,
    timingBoard,
    raceBoard,
    official,
    alarms,
    cues,
    dash.peaks,
    dash.grip,
    setup,
    onTrack(uplinks),
    noteRecordings(storage),
  ];
  const stopFollowing = followInOrder({ faults, feed, recorder: onTrack(recorder) }, followers);

  handOverTrack({ clock, faults, readings, connection, timing });
  for (const link of [connection, ...Object.values(devices)]) retryQuicklyThroughStops(link, race.state);
  nameChannelsBetweenSessions({ preferences, feed, recorder });
  sources.start();
  const carChoice = createCarChoice(storage, { connection, feed, recorder, editor });
  editor.finishMerges().catch(faults.in('finishing a merge'));
  const stopUpdating = bringUpToDate(older, { faults, sessions, editor, recorder });
  const stopKeepingSheets = keepSetupSheets(storage, recorder);

  async function stop() {
    stopKeepingSheets();
    stopUpdating();
    carChoice.stop();
    relay.stop();
    await sources.stop();
    stopFollowing();
    await Promise.all(
      [feed, uplinks, recorder, math, engine, timingBoard, raceBoard, setup].map((part) => part.stop()),
    );
  }

  /** Each has a `state` that screens can show. */
  const parts = {
    ...{ connection, sources, feed, recorder, timing, race, alarms, setup },
    carChoice,
    official,
    relay,
    podium: uplinks.podium,
    wall: uplinks.wall,
    teamLibrary: uplinks.teamLibrary,
    message: inbox,
    phoneGps: { state: thisPhone?.state ?? watched(phoneStateOf('off')) },
    phoneHealth: { state: ports.phoneHealth ?? watched(UNKNOWN_HEALTH) },
  };
  return {
    ...ports,
    ...storage,
    ...parts,
    parts,
    devices,
    thisPhone,
    readings,
    math,
    dash,
    uplinks,
    editor,
    stop,
  };
}

export type Cockpit = Awaited<ReturnType<typeof startCockpit>>;

/** The kill switch is off through a pit stop, and the dash must be back as soon as the car is. */
function retryQuicklyThroughStops(link: Pick<Connection, 'holdQuickRetries'>, race: Watched<RaceState>) {
  let release: Stop | undefined;
  function follow({ stop }: RaceState) {
    if (!stop) release?.();
    release = stop ? (release ?? link.holdQuickRetries()) : undefined;
  }
  follow(race.get());
  race.subscribe(follow);
}
