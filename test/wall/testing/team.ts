import { forEachSample } from '@rtd/core/channels/sample';
import { createPitWall } from '@rtd/core/wall/viewer/pitWall';
import { parseWallLink } from '@rtd/core/wall/wire/team';
import { expect, onTestFinished } from 'vitest';
import { testClock } from '../../support/testClock.ts';
import { JOIN_CODE, testServer } from '../../support/testServer.ts';
import { networkedCar, until } from './networkedCar.ts';
import { tappedSockets } from './tappedSockets.ts';

export async function serverFor(options) {
  const server = await testServer(options);
  onTestFinished(server.stop);
  return server;
}

/**
 * A car whose signal the test can cut. `silent` loses everything without telling either end, and
 * `stalled` holds back what the server says. `delayOf` may give a way to do that for one socket.
 */
export async function carWithSignal({ signal = 'good', delayOf = undefined, ...phone } = {}) {
  const [heldBack, tapped] = [[], tappedSockets()];
  function openSocket(url) {
    const ours = { send() {}, close() {} };
    if (signal !== 'good') return ours;
    const delay = delayOf?.() ?? ((deliver) => (signal === 'stalled' ? heldBack.push(deliver) : deliver()));
    const socket = Object.assign(tapped.openSocket(url), {
      onopen: () => ours.onopen?.(),
      onclose: (event) => ours.onclose?.(event),
      onmessage: (event) => delay(() => ours.onmessage?.(event)),
    });
    return Object.assign(ours, {
      send: (data) => signal !== 'silent' && socket.send(data),
      close: () => socket.close(),
    });
  }
  const car = await networkedCar({ ...phone, openSocket });
  const { wall } = car;
  const settle = () => until(() => (wall.step(), wall.isCaughtUp()));
  return {
    ...car,
    wall,
    settle,
    heldBack,
    traffic: tapped.traffic,
    setSignal(next) {
      signal = next;
      heldBack.splice(0).forEach((deliver) => deliver());
      if (next === 'good' || next === 'none') car.announceNetwork(next === 'good');
    },
    /** Waits for the server after each second. */
    async driveLive(ms, values) {
      for (let goneMs = 0; goneMs < ms; goneMs += 1000) {
        await car.drive(1000, values);
        await settle();
      }
    },
  };
}

export async function joinedCar({ url }, team = { name: 'Late Apex' }, carNumber = '42') {
  const car = await carWithSignal();
  await car.wall.join(url, { joinCode: JOIN_CODE, carNumber, team });
  await car.settle();
  return car;
}

export const passOf = async (car, role) => parseWallLink((await car.wall.linkFor(role)).url);

/** A pit wall on a clock of its own. */
export async function wallOn(pass) {
  const [clock, { openSocket, traffic }, fetched] = [testClock(), tappedSockets(), []];
  const countingFetch = (url, init) => (fetched.push(url), fetch(url, init));
  const wall = createPitWall({ clock, fetch: countingFetch, openSocket }, pass);
  onTestFinished(wall.connect());
  await until(() => wall.state.get().phase !== 'connecting');
  return { ...wall, clock, traffic, fetched, car: wall.state.get().team?.cars[0] };
}

export const wallOf = async (car, role = 'crew') => wallOn(await passOf(car, role));

/** The first car's race, as a wall that shows it has it. */
export async function raceOn({ car }) {
  const view = () => car.state.get().race;
  car.race.follow();
  await until(() => view().isLoaded);
  return { ...car.race, view, takenBy: (phone) => until(() => (phone.wall.step(), view().waiting === 0)) };
}

export async function rowsOf(reader, sessionId, span) {
  const rows = [];
  for await (const block of reader.blocks(sessionId, span)) {
    forEachSample(block, ({ tMs, channels, values }) => rows.push(`${tMs} ${channels.at(-1).name} ${values}`));
  }
  return rows;
}

/** Lets the last batch go, and gives the number of samples in each session. */
export async function expectServerToMatch(car) {
  await car.clock.advance(1000);
  await car.settle();
  await car.recorder.flush();
  const { archive } = await wallOf(car, 'viewer');
  const [onServer, onPhone] = await Promise.all([
    Promise.all((await archive.sessions()).map(({ id }) => rowsOf(archive.reader, id))),
    Promise.all((await car.sessions.list()).map(({ id }) => rowsOf(car.sessions, id))),
  ]);
  expect(onServer).toEqual(onPhone);
  expect(car.faults.recent.get()).toEqual([]);
  return onPhone.map((rows) => rows.length);
}
