import { nodeSqlite } from '@rtd/cli/nodeSqlite';
import { memorySecrets } from '@rtd/core/base/memorySecrets';
import { startCockpit } from '@rtd/core/cockpit/cockpit';
import { createLineReader } from '@rtd/core/logger/lines';
import { line } from '@rtd/core/logger/testing/wire';
import { podiumOnPreference } from '@rtd/core/podium/podium';
import { openStorage } from '@rtd/core/storage/storage';
import { createEmulator } from '@rtd/dev/emulator/emulator';
import { scripted } from '@rtd/dev/emulator/sources/scripted';
import { expect, test } from 'vitest';
import { simulatedTransports } from '../dev/app/radios/simulatedTransports.ts';
import { testClock } from './support/testClock.ts';
import { paddockOf } from './support/testPaddock.ts';

test('through ten minutes with every timer stopped, all that the logger sends is stored and streamed', async () => {
  const world = testClock();
  let timersRun = true;
  const clock = {
    ...world,
    after: (ms, action) => world.after(ms, () => timersRun && action()),
    every: (ms, action) => world.every(ms, () => timersRun && action()),
  };
  const source = scripted([{ name: 'Interval' }, { name: 'Speed', units: 'kph', value: 120 }]);
  const emulator = createEmulator({ clock: world, source, batchMs: 500 });

  let streamed = 0;
  async function openPodium({ onBytes }) {
    const lines = createLineReader(({ name, body }) => {
      if (name === 'cmd') onBytes(Buffer.from(line({ status: 'ok' })));
      if (body.d) streamed++;
    });
    return { write: async (bytes) => lines.take(bytes), close: async () => {} };
  }

  const transports = simulatedTransports(paddockOf({ emulator }), clock);
  const ports = { transports, openPodium, secrets: memorySecrets() };
  const { connection, podium, preferences, recorder, sessions } = await startCockpit(
    await openStorage(nodeSqlite(), clock),
    ports,
  );
  await podium.setKey('KEY');
  await preferences.set(podiumOnPreference, true);
  connection.connect({ link: 'ble', address: 'emulator', name: emulator.name });
  await world.advance(2000);

  timersRun = false;
  await world.advance(300_000);
  await connection.request('setGpsCfg', {});
  await world.advance(300_000);

  async function counts() {
    let stored = 0;
    for await (const { tMs } of sessions.blocks(recorder.state.get().session.id)) stored += tMs.length;
    return [stored, streamed];
  }
  const sent = emulator.framesSent;
  expect(sent).toBe(6020);
  // Only the last half-second may still be waiting.
  expect(Math.min(...(await counts()))).toBeGreaterThanOrEqual(sent - 5);

  emulator.stop();
  timersRun = true;
  await world.advance(1000);
  expect(await counts()).toEqual([sent, sent]);
});
