import { createLiveAlarms } from '@rtd/core/alarms/liveAlarms';
import { createListeners } from '@rtd/core/base/listeners';
import { memorySecrets } from '@rtd/core/base/memorySecrets';
import { watched } from '@rtd/core/base/watched';
import { createStreaming } from '@rtd/core/cockpit/streaming';
import { identityOf } from '@rtd/core/logger/identity';
import { UNKNOWN_HEALTH } from '@rtd/core/phone/health';
import { createEndurance } from '@rtd/core/race/endurance';
import { createLiveTiming } from '@rtd/core/timing/liveTiming';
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

/** The cockpit's parts as far as streaming, on a logger and a network that the test plays. */
export async function streamingCar({ sql, clock, secrets = memorySecrets(), ...ports } = {}) {
  const car = await testCar({ sql, clock });
  const [pushes, network] = [createListeners(), createListeners()];
  const toLogger = [];
  const connection = Object.assign(car.connection, {
    status: watched(null),
    onPush: pushes.subscribe,
    send: async (name, body) => void toLogger.push({ [name]: body }),
    request: async () => ({}),
    holdQuickRetries: () => () => {},
  });
  const base = { ...car, connection, secrets, fetch, phoneHealth: watched(UNKNOWN_HEALTH), ...ports };
  const timing = await createLiveTiming(base);
  const endurance = await createEndurance({ ...base, timing });
  const whole = { ...base, timing, endurance, alarms: createLiveAlarms(base), onNetworkChange: network.subscribe };
  const streaming = await createStreaming(whole);

  function kill() {
    streaming.stop();
    car.feed.stop();
  }
  onTestFinished(kill);

  /** The oil pressure counts tenths of a second, so that every sample differs from its neighbours. */
  function sendFrame({ speed = 100, oil } = {}) {
    const nowMs = car.clock.monotonicMs();
    car.send(CHANNELS, [nowMs, 0, speed, oil ?? (nowMs / 100) % 1000]);
  }

  return {
    ...whole,
    streaming,
    toLogger,
    kill,
    sendFrame,
    pushFromLogger: pushes.emit,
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
