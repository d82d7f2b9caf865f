import { tcpTransport } from '@rtd/cli/tcpTransport';
import { podiumOnPreference, podiumRatePreference } from '@rtd/core/podium/podium';
import { startPodiumStandIn } from '@rtd/dev/podium/standIn';
import { range } from 'es-toolkit';
import { expect, onTestFinished, test } from 'vitest';
import { channel } from './support/testCar.ts';
import { CHANNELS, loggerWith, networkedCar, until } from './wall/testing/networkedCar.ts';

const MINUTE_MS = 60_000;

async function streamTo(openPodium, key = 'KEY', phone = {}) {
  const car = await networkedCar({ ...phone, openPodium });
  let refusals = 0;
  car.podium.onKeyRefused(() => refusals++);
  car.connection.state.patch({ logger: loggerWith() });
  await car.podium.setKey(key);
  return {
    ...car,
    phase: () => car.podium.state.get().phase,
    refusals: () => refusals,
    switchOn: () => car.preferences.set(podiumOnPreference, true),
  };
}

/** Podium as its protocol is described, on the car's clock. */
async function scriptedPodium(script = {}, phone = {}) {
  const podium = { lines: [], dialledMs: [], isReachable: true, losesLines: false, lastT: 0, beats: true, ...script };
  let listener;
  podium.say = (message) => listener?.onBytes(Buffer.from(`${JSON.stringify(message)}\n`));
  podium.hangUp = () => listener.onClosed('lost');
  podium.frames = () => podium.lines.filter(({ s }) => s?.d).map(({ s }) => s);
  podium.onAuth ??= () => podium.say({ status: 'ok', utc: 1, lt: podium.lastT });

  async function open(given) {
    podium.dialledMs.push(car.clock.monotonicMs());
    if (!podium.isReachable) throw new Error('No route');
    listener = given;
    async function write(bytes) {
      for (const line of podium.losesLines ? [] : Buffer.from(bytes).toString('ascii').trimEnd().split('\n')) {
        const message = JSON.parse(line);
        podium.lines.push(message);
        podium.lastT = message.s?.t ?? podium.lastT;
        if (message.cmd) podium.onAuth(message.cmd, podium);
      }
    }
    return { write, close: async () => (listener = undefined) };
  }

  const car = await streamTo(open, 'KEY', phone);
  car.clock.every(5000, () => podium.beats && podium.say({ hb: { lt: podium.lastT } }));
  podium.setOnline = (isOnline) => car.announceNetwork((podium.isReachable = isOnline));
  return { car, podium };
}

test('nothing is dialled until Podium is switched on', async () => {
  const { car, podium } = await scriptedPodium();
  await car.drive(5000);
  expect([car.phase(), podium.dialledMs]).toEqual(['off', []]);
});

test('the key, the channel list and sparse frames go in that order, with a real date before the first fix', async () => {
  const { car, podium } = await scriptedPodium();
  await car.switchOn();
  await car.drive(100, { speed: 61.54, oil: 40 });
  await car.drive(100, { speed: NaN, oil: 41 });
  const noon = Date.UTC(2027, 4, 1, 12);
  const listed = (nm, ut, prec) => ({ nm, ut, min: 0, max: 0, prec, sr: 10 });
  expect(podium.lines).toEqual([
    {
      cmd: {
        auth: {
          deviceId: 'KEY',
          apiVer: 1.1,
          device: 'Race Telemetry Dashboard (RCP_MK3)',
          ver: '1.0.0 (2.19.0)',
          sn: 'SN1',
        },
      },
    },
    {
      s: {
        meta: [
          listed('Interval', 'ms', 0),
          listed('Utc', 'ms', 0),
          listed('Speed', 'kph', 1),
          listed('OilPress', 'psi', 1),
        ],
      },
    },
    { s: { t: 0, d: [100, noon + 100, 61.5, 40, 0b1111] } },
    { s: { t: 1, d: [200, noon + 200, 41, 0b1011] } },
  ]);
});

test('a new channel list is listed before its frames, with the top mask bit unsigned', async () => {
  const { car, podium } = await scriptedPodium();
  await car.switchOn();
  await car.drive(100);
  car.send([...CHANNELS, ...range(29).map((index) => channel(`T${index}`, '°C'))], [200, 5, ...range(31)]);
  await car.clock.advance(200);
  const [list, frame] = podium.lines.slice(-2);
  expect(list.s.meta.at(-1)).toMatchObject({ nm: 'T28', ut: '°C' });
  expect(frame.s.d).toEqual([200, 5, ...range(31), 2 ** 32 - 1, 1]);
});

test.each([1, 3, 10])('at %i Hz, that many frames a second are sent', async (rateHz) => {
  const { car, podium } = await scriptedPodium();
  await car.preferences.set(podiumRatePreference, rateHz);
  await car.switchOn();
  await car.drive(11_000);
  expect(podium.frames().filter(({ d }) => d[0] > 1000)).toHaveLength(10 * rateHz);
});

test('acceptance 10: two minutes offline show Buffering, then Live, and the buffered frames are sent', async () => {
  const { car, podium } = await scriptedPodium();
  await car.switchOn();
  await car.drive(2000);
  expect(car.phase()).toBe('live');
  podium.setOnline(false);
  await car.drive(2 * MINUTE_MS);
  expect([car.phase(), podium.frames().length]).toEqual(['buffering', 20]);
  podium.setOnline(true);
  await car.drive(8000);
  expect(car.phase()).toBe('live');
  expect(podium.frames().map(({ t, d }) => [t, d[0]])).toEqual(range(1300).map((t) => [t, 100 * (t + 1)]));
});

test('past ten minutes offline, the oldest frames are dropped', async () => {
  const { car, podium } = await scriptedPodium({ isReachable: false });
  await car.switchOn();
  await car.drive(12 * MINUTE_MS);
  expect(podium.dialledMs.slice(0, 6)).toEqual([0, 15_000, 45_000, 105_000, 225_000, 345_000]);
  podium.setOnline(true);
  expect(podium.dialledMs.at(-1)).toBe(12 * MINUTE_MS);
  await car.clock.advance(30_000);
  expect(podium.frames().map(({ d }) => d[0])).toEqual(range(2 * MINUTE_MS + 100, 12 * MINUTE_MS + 1, 100));
});

test('frames that a stalled link swallowed are sent again, and an earlier run’s count confirms none', async () => {
  const { car, podium } = await scriptedPodium({ lastT: 9000 });
  await car.switchOn();
  await car.clock.advance(0);
  podium.losesLines = true;
  await car.drive(16_000);
  expect(car.phase()).toBe('buffering');
  podium.losesLines = false;
  await car.drive(24_000);
  expect(podium.frames().map(({ d }) => d[0])).toEqual(range(100, 40_001, 100));
});

test('the old form of auth is tried once, and works without heartbeats', async () => {
  const onAuth = ({ schemaVer }, { say }) => say({ status: schemaVer === 2 ? 'ok' : 'error' });
  const { car, podium } = await scriptedPodium({ onAuth, beats: false });
  await car.switchOn();
  await car.drive(MINUTE_MS);
  expect([car.phase(), podium.dialledMs.length, podium.frames().length]).toEqual(['live', 2, 600]);
});

test('hanging up is blamed on the key only when it repeats, and never on a key that has worked', async () => {
  const hangUp = (_auth, podium) => podium.hangUp();
  const bad = await scriptedPodium({ onAuth: hangUp });
  await bad.car.switchOn();
  await bad.car.drive(10_000);
  expect(bad.car.phase()).toBe('buffering');
  await bad.car.drive(10_000);
  expect([bad.car.phase(), bad.car.refusals()]).toEqual(['off', 1]);

  const good = await scriptedPodium();
  await good.car.switchOn();
  await good.car.drive(1000);
  Object.assign(good.podium, { onAuth: hangUp }).hangUp();
  await good.car.drive(5 * MINUTE_MS);
  expect([good.car.phase(), good.car.refusals()]).toEqual(['buffering', 0]);
});

test('the phone stands down while the logger’s own modem is on', async () => {
  const { car, podium } = await scriptedPodium();
  car.connection.request = async () => ({ cellCfg: { cellEn: 1 } });
  car.connection.state.patch({ logger: loggerWith('cell') });
  await car.switchOn();
  await car.drive(1000);
  expect([car.podium.state.get(), podium.lines]).toEqual([
    { phase: 'off', obstacle: 'modem', isPositionHeldBack: false },
    [],
  ]);

  car.connection.request = async () => ({ cellCfg: { cellEn: 0 } });
  car.connection.state.patch({ logger: loggerWith('cell') });
  await car.drive(1000);
  expect(car.phase()).toBe('live');
});

test('an alert is answered on the link that it came by, and no other command is passed on', async () => {
  const { car, podium } = await scriptedPodium();
  const answer = (word) => car.message.answer(car.message.state.get().id, word);
  await car.switchOn();
  await car.clock.advance(200);
  podium.say({ facReset: null });
  podium.say({ alertmessage: { id: 17, priority: 1, message: 'PIT NOW?' } });
  answer('YES');
  car.pushFromLogger({ name: 'alertmessage', body: { id: 3, priority: 0, message: 'PUSH' } });
  answer('OK');

  expect(car.spoken).toEqual(['PIT NOW?', 'PUSH']);
  expect(podium.lines.slice(1)).toEqual([
    { alertmsgAck: { id: 17 } },
    { alertmsgReply: { priority: 1, message: 'YES' } },
  ]);
  expect(car.toLogger).toEqual([{ alertmsgAck: { id: 3 } }, { alertmsgReply: { priority: 1, message: 'OK' } }]);
});

test('an alert that was up as the app died is shown again once Podium is back, and answered there', async () => {
  const first = await scriptedPodium();
  await first.car.switchOn();
  await first.car.clock.advance(200);
  first.podium.say({ alertmessage: { id: 17, priority: 1, message: 'PIT NOW?' } });
  await first.car.clock.advance(200);
  first.car.kill();

  const { car, podium } = await scriptedPodium({}, { sql: first.car.sql, clock: first.car.clock });
  await car.switchOn();
  await car.clock.advance(200);
  car.message.answer(car.message.state.get().id, 'NO');
  expect(podium.lines.slice(1)).toEqual([{ alertmsgReply: { priority: 1, message: 'NO' } }]);
});

test('over TCP, the stand-in takes any key but "bad", which turns Podium off', async () => {
  const lines = [];
  const standIn = await startPodiumStandIn({ onLine: (line, key) => lines.push({ ...line, key }) });
  onTestFinished(standIn.stop);
  const open = (listener, signal) => tcpTransport.open(`127.0.0.1:${standIn.tcpPort}`, listener, signal);
  const [good, bad] = [await streamTo(open, 'any'), await streamTo(open, 'bad')];
  for (const [car, phase] of [
    [good, 'live'],
    [bad, 'off'],
  ]) {
    await car.switchOn();
    await until(() => (car.podium.step(), car.phase() === phase));
    await car.drive(500);
  }
  await until(() => lines.length === 6);
  expect(lines.map(({ key }) => key)).toEqual(Array(6).fill('any'));
  expect([bad.refusals(), bad.preferences.get(podiumOnPreference)]).toEqual([1, false]);
});
