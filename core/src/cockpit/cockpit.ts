import { createLiveAlarms } from '../alarms/liveAlarms.ts';
import type { Secrets, Speech } from '../base/ports.ts';
import { createReadings } from '../channels/readings.ts';
import { createLiveDash } from '../dash/liveDash.ts';
import { createConnection, type ConnectionPorts } from '../logger/connection.ts';
import { loggerSource } from '../logger/loggerSource.ts';
import { createLiveMath } from '../math/liveMath.ts';
import type { ServerPorts } from '../ourServer/address.ts';
import { createEndurance } from '../race/endurance.ts';
import { findInterrupted } from '../recording/interrupted.ts';
import { createRecorder } from '../recording/recorder.ts';
import { createSetup } from '../setup/setup.ts';
import { createFeed } from '../sources/feed.ts';
import type { Storage } from '../storage/storage.ts';
import { createLiveTiming, type TimingPorts } from '../timing/liveTiming.ts';
import { createStreaming, type StreamingPorts } from './streaming.ts';

export type CockpitPorts = ServerPorts &
  ConnectionPorts &
  TimingPorts &
  StreamingPorts & { secrets: Secrets; speech?: Speech };

/**
 * Everything that runs in the car, with no screen. Each part takes what it needs from those before it, and samples
 * reach the parts in this order.
 */
export async function startCockpit(storage: Storage, ports: CockpitPorts) {
  const interrupted = await findInterrupted(storage);
  const base = { ...ports, ...storage, readings: createReadings(storage.clock) };

  const connection = await createConnection(base);
  const feed = createFeed({ ...base, sources: [loggerSource(connection)] }, interrupted);
  const recorder = createRecorder({ ...base, feed }, interrupted?.session);
  feed.onSample(recorder.take);
  feed.onGap(recorder.markGap);
  feed.onTick(recorder.tick);
  const car = { ...base, connection, feed, recorder };
  const math = await createLiveMath(car);
  const timing = await createLiveTiming(car);
  const timed = { ...car, timing };
  const endurance = await createEndurance(timed);
  const race = { ...timed, endurance };
  const alarms = await createLiveAlarms(race);
  const setup = await createSetup(race);
  const whole = { ...race, alarms, setup };
  const dash = createLiveDash(whole);
  const streaming = await createStreaming(whole);

  const parts = { connection, feed, recorder, math, timing, endurance, alarms, setup, streaming };
  connection.start();

  async function stop() {
    for (const part of Object.values<{ state: unknown; stop?(): unknown }>(parts)) await part.stop?.();
  }
  return { ...base, ...parts, dash, parts, stop };
}

export type Cockpit = Awaited<ReturnType<typeof startCockpit>>;
