import { nodeSqlite } from '@rtd/cli/nodeSqlite';
import { tcpTransport } from '@rtd/cli/tcpTransport';
import { memorySecrets } from '@rtd/core/base/memorySecrets';
import { startCockpit } from '@rtd/core/cockpit/cockpit';
import { searchLinkPreference } from '@rtd/core/logger/devices';
import { podiumOnPreference } from '@rtd/core/podium/podium';
import { openStorage } from '@rtd/core/storage/storage';
import { createEmulator } from '@rtd/dev/emulator/emulator';
import { startPodiumStandIn } from '@rtd/dev/podium/standIn';
import { expect, onTestFinished, test } from 'vitest';
import { simulatedTransports } from '../../dev/app/radios/simulatedTransports.ts';
import { testClock } from '../support/testClock.ts';
import { paddockOf } from '../support/testPaddock.ts';
import { JOIN_CODE } from '../support/testServer.ts';
import { until } from './testing/networkedCar.ts';
import { serverFor, wallOf } from './testing/team.ts';

test('with the logger switched on 20 minutes after the app, recording, the pit wall and Podium begin with no touch', async () => {
  const [clock, sql, server, frames] = [testClock(), nodeSqlite(), await serverFor(), []];
  const podium = await startPodiumStandIn({ onLine: ({ s }) => s.d && frames.push(s) });
  onTestFinished(podium.stop);
  const emulator = createEmulator({ clock, switchedOff: true });
  const ports = {
    fetch,
    secrets: memorySecrets(),
    transports: simulatedTransports(paddockOf({ emulator }), clock),
    openSocket: (url) => new WebSocket(url),
    openPodium: (listener, signal) => tcpTransport.open(`127.0.0.1:${podium.tcpPort}`, listener, signal),
  };
  const openApp = async () => startCockpit(await openStorage(sql, clock), ports);

  const yesterday = await openApp();
  await yesterday.preferences.set(searchLinkPreference, 'ble');
  await yesterday.podium.setKey('KEY');
  await yesterday.preferences.set(podiumOnPreference, true);
  await yesterday.wall.join(server.url, {
    joinCode: JOIN_CODE,
    carNumber: '42',
    team: { name: 'Late Apex' },
  });
  const wall = await wallOf(yesterday);
  await yesterday.stop();

  const today = await openApp();
  onTestFinished(today.stop);
  await clock.advance(20 * 60_000);
  emulator.start();
  await until(async () => {
    await clock.advance(200);
    return frames.length > 0 && wall.car.state.get().sessionId && wall.car.readings.value('OilPress') > 0;
  });
  expect(today.recorder.state.get().session).not.toBeNull();
});
