import { createListeners } from '@rtd/core/base/listeners';
import { memorySecrets } from '@rtd/core/base/memorySecrets';
import { watched } from '@rtd/core/base/watched';
import { identityOf } from '@rtd/core/logger/identity';
import { UNKNOWN_HEALTH } from '@rtd/core/phone/health';
import { onTestFinished, vi } from 'vitest';
import { channel, testCar } from '../../support/testCar.ts';

export const CHANNELS = [
  channel('Interval', 'ms', 0),
  channel('Utc', 'ms', 0),
  channel('Speed', 'kph', 1),
  channel('OilPress', 'psi', 1),
];

/** Waits in real time for sockets and the database. The test's own clock stands still. */
export const until = (check) => vi.waitUntil(check, { timeout: 60_000, interval: 2 });

export const loggerWith = (...flags) =>
  identityOf({ ver: { name: 'RCP_MK3', major: 2, minor: 19, bugfix: 0, serial: 'SN1' }, capabilities: { flags } });

/** A test car on a network that the test plays. */
export async function networkedCar({
  sql,
  clock,
  secrets = memorySecrets(),
  openSocket,
  openPodium,
  phoneSensors,
} = {}) {
  const [network, phoneHealth] = [createListeners(), watched(UNKNOWN_HEALTH)];
  const ports = {
    secrets,
    fetch,
    openSocket,
    openPodium,
    phoneSensors,
    phoneHealth,
    onNetworkChange: network.subscribe,
  };
  const car = await testCar({ sql, clock }, ports);

  function kill() {
    car.feed.stop();
    car.uplinks.stop();
  }
  onTestFinished(kill);

  /** The oil pressure counts tenths of a second, so that every sample differs from its neighbours. */
  function sendFrame({ speed = 100, oil } = {}) {
    const nowMs = car.clock.monotonicMs();
    car.send(CHANNELS, [nowMs, 0, speed, oil ?? (nowMs / 100) % 1000]);
  }

  return {
    ...car,
    phoneHealth,
    kill,
    sendFrame,
    announceNetwork: network.emit,
    /** At 10 Hz. */
    async drive(ms, values) {
      for (let goneMs = 0; goneMs < ms; goneMs += 100) {
        await car.clock.advance(100);
        sendFrame(values);
      }
    },
  };
}
