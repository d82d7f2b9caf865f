import { UserError } from '../base/errors.ts';
import type { Stop } from '../base/listeners.ts';
import type { Editor } from '../engine/editing/editor.ts';
import { relabelSession } from '../engine/editing/relabel.ts';
import { carWithId, type ListedCar } from '../garage/cars.ts';
import { carOfLogger, placeLogger, unplacedLoggerPreference } from '../garage/loggers.ts';
import type { Connection } from '../logger/connection.ts';
import { fingerprintOf, knownLoggersPreference, NO_SERIAL } from '../logger/devices.ts';
import type { LoggerIdentity } from '../logger/identity.ts';
import type { Recorder } from '../recording/recorder.ts';
import { keptOpenPreference } from '../recording/rest.ts';
import { setTodaysConditions } from '../sessions/conditions.ts';
import type { Conditions } from '../sessions/details.ts';
import type { Feed } from '../sources/feed.ts';
import { carSourcesPreference, setInCar } from '../sources/kinds.ts';
import type { Storage } from '../storage/storage.ts';

interface Needs {
  connection: Pick<Connection, 'state' | 'onMet' | 'start' | 'stop'>;
  feed: Pick<Feed, 'state' | 'nowMs' | 'forgetChannels'>;
  recorder: Pick<Recorder, 'state' | 'onSession' | 'end'>;
  editor: Editor;
}

/** Decides when the current car changes. No session ever holds two cars: one that is running ends first. */
export function createCarChoice(storage: Storage, { connection, feed, recorder, editor }: Needs) {
  const { faults, garage, preferences, sessions } = storage;
  const onFault = faults.in('choosing the car');
  const unplaced = () => preferences.get(unplacedLoggerPreference);
  const carOf = (fingerprint: number) => carOfLogger(preferences, garage.state.get().all, fingerprint);

  function offered(carId: string) {
    const car = carWithId(garage.state.get().cars, carId);
    if (!car) throw new UserError('That car is no longer in the garage.');
    return car;
  }

  /** Takes effect at once, and resolves when the session that it ended is stored. */
  async function turnTo(car: ListedCar) {
    if (car.id === garage.carId()) return;
    feed.forgetChannels();
    const ended = recorder.end('otherCar');
    garage.turnTo(car);
    await ended;
  }

  /** Without the logger among its sources, the car would hang up on it. */
  function turnWithLogger(car: ListedCar) {
    setInCar(garage.settingsOf(car), 'logger', true).catch(onFault);
    return turnTo(car);
  }

  function isRacing() {
    const kept = preferences.get(keptOpenPreference);
    return kept !== null && kept.sessionId === recorder.state.get().session?.id && feed.nowMs() < kept.untilMs;
  }

  /** Before its first frame. */
  function onMet(logger: LoggerIdentity) {
    const fingerprint = fingerprintOf(logger);
    const isAsking = unplaced()?.fingerprint === fingerprint;
    // A logger that is fitted in mid-race is a spare, or borrowed.
    if (fingerprint === NO_SERIAL || isRacing()) return;
    const car = carOf(fingerprint);
    if (car && (!car.isRemoved || car.id === garage.carId())) {
      turnWithLogger(car).catch(onFault);
      stopAsking().catch(onFault);
    } else if (garage.state.get().cars.length === 1) {
      placeLogger(preferences, fingerprint, garage.carId(), 'suggest').catch(onFault);
    } else if (!isAsking) {
      // Whatever the answer, each session then belongs to one car.
      recorder.end('otherCar').catch(onFault);
      preferences.set(unplacedLoggerPreference, { fingerprint, model: logger.model, sessionIds: [] }).catch(onFault);
    }
  }

  const stopAsking = () => preferences.set(unplacedLoggerPreference, null);

  function refuseWhileMoving() {
    if (feed.state.get().isMoving) throw new UserError('The car cannot be changed while it is moving.');
  }

  async function choose(carId: string) {
    const car = offered(carId);
    if (car.id === garage.carId()) return;
    refuseWhileMoving();
    await connection.stop();
    const turned = turnTo(car);
    if (preferences.get(carSourcesPreference).includes('logger')) connection.start();
    await turned;
  }

  /** With one car there is nothing to ask, and its loggers are known to be its own when a second comes. */
  function followGarage() {
    const { car, cars } = garage.state.get();
    const next = car.isRemoved && !recorder.state.get().session && cars.find(({ isRemoved }) => !isRemoved);
    if (next && !feed.state.get().isFresh) choose(next.id).catch(onFault);
    if (cars.length > 1) return;
    if (unplaced()) stopAsking().catch(onFault);
    for (const { fingerprint } of preferences.get(knownLoggersPreference)) {
      if (fingerprint !== NO_SERIAL && !carOf(fingerprint))
        placeLogger(preferences, fingerprint, car.id, 'suggest').catch(onFault);
    }
  }

  followGarage();
  const subscriptions: Stop[] = [
    connection.onMet(onMet),
    garage.state.subscribe(followGarage),
    recorder.onSession(({ type, session }) => {
      const [asked, { logger }] = [unplaced(), connection.state.get()];
      if (type !== 'started' || !asked || (!logger && connection.state.get().phase !== 'connecting')) return;
      const sessionIds = [...asked.sessionIds, session.id];
      preferences.set(unplacedLoggerPreference, { ...asked, sessionIds }).catch(onFault);
    }),
  ];

  return {
    state: garage.state,
    /** Lets go of the logger, ends the session, and looks for the other car's logger. */
    choose,

    /** Says which car a logger is in. If it is connected the dash follows, and so does what it recorded while unplaced. */
    async placeLogger(fingerprint: number, carId: string) {
      const [car, { logger }] = [offered(carId), connection.state.get()];
      const asked = unplaced()?.fingerprint === fingerprint ? unplaced() : null;
      const turns = car.id !== garage.carId() && Boolean(asked || (logger && fingerprintOf(logger) === fingerprint));
      if (turns) refuseWhileMoving();
      if (turns && isRacing()) throw new UserError('That would cut the race in two. Say so after the flag.');
      await Promise.all([turns && turnWithLogger(car), placeLogger(preferences, fingerprint, car.id, 'set')]);
      if (!asked) return;
      // The question stays until the last has moved, so that a failure can be answered again.
      for (const id of asked.sessionIds) {
        if (await sessions.get(id)) await relabelSession({ ...storage, editor }, id, { carId: car.id });
      }
      await stopAsking();
    },

    /** For the rest of the day, and for the running session unless that is to end as it was. */
    async setConditions(conditions: Conditions, reach: 'wholeSession' | 'fromNow' = 'wholeSession') {
      const { session } = recorder.state.get();
      await Promise.all([
        setTodaysConditions(storage, conditions),
        session &&
          (reach === 'fromNow' ? recorder.end('otherConditions') : sessions.update(session.id, { conditions })),
      ]);
    },

    stop: () => subscriptions.forEach((unsubscribe) => unsubscribe()),
  };
}
