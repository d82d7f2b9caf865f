import { rulesPreference } from '@rtd/core/alarms/rule';
import { addCar } from '@rtd/core/cockpit/addCar';
import { screensPreference } from '@rtd/core/dash/screens';
import { pairingsPreference } from '@rtd/core/devices/linked/pairings';
import { openLink } from '@rtd/core/links/openLink';
import { nmeaSentence } from '@rtd/core/logs/testing/samples';
import { carSourcesPreference } from '@rtd/core/sources/kinds';
import { dongleStandIn, GOOD_DONGLE, SLOW_CLONE } from '@rtd/dev/standIns/dongle';
import { nmeaStandIn } from '@rtd/dev/standIns/nmeaReceiver';
import { raceBoxStandIn } from '@rtd/dev/standIns/raceBox';
import { createWorld } from '@rtd/dev/standIns/world';
import { keyBy } from 'es-toolkit';
import { expect, test } from 'vitest';
import { testClock } from './support/testClock.ts';
import { paddockOf, phoneIn } from './support/testPaddock.ts';

const dongle = (model) => (world) => dongleStandIn(world, model);

/** The real cockpit and adapters, with each of these devices just picked. */
async function carWith(makers, link = 'ble') {
  const clock = testClock();
  const world = createWorld({ clock });
  const standIns = keyBy(
    makers.map((make) => make(world)),
    ({ kind }) => kind,
  );
  const paddock = paddockOf(standIns);
  const phone = await phoneIn(paddock, { clock });
  await phone.preferences.set(carSourcesPreference, Object.keys(standIns));
  for (const { kind, name } of Object.values(standIns)) {
    phone.devices[kind].connect({ link, address: link === 'wifi' ? `${kind}.test` : kind, name });
  }
  const status = (wanted) => phone.sources.state.get().find(({ kind }) => kind === wanted);
  return { ...phone, clock, world, standIns, paddock, status };
}

/** For each of the dongle's channels, its rate and its longest wait. */
async function watchDongle({ clock, devices }, seconds) {
  const heard = {};
  const stop = devices.elm327.onFrame(({ channels, values }) =>
    channels.forEach(({ name }, at) => Number.isNaN(values[at]) || (heard[name] ??= []).push(clock.monotonicMs())),
  );
  await clock.advance(seconds * 1000);
  stop();
  const longestWaitMs = Math.max(...Object.values(heard).flatMap((ms) => ms.slice(1).map((each, at) => each - ms[at])));
  return { names: Object.keys(heard), hzOf: (name) => heard[name].length / seconds, longestWaitMs };
}

test('a RaceBox and a dongle together time a lap, and record the engine beside it', async () => {
  const car = await carWith([raceBoxStandIn, dongle(SLOW_CLONE)]);
  const laps = [];
  car.timing.onLap(({ lap }) => laps.push(lap));
  while (laps.length === 0 && car.clock.monotonicMs() < 400_000) await car.clock.advance(5000);

  const [fromMs, toMs] = car.world.car.truth.crossingsMs;
  expect(Math.abs(laps[0].timeMs - (toMs - fromMs))).toBeLessThan(40);
  expect(car.status('racebox')).toMatchObject({
    phase: 'connected',
    rateHz: 25,
    battery: { percent: 89 },
    passedOver: 0,
  });
  await car.recorder.flush();
  const [rpm, latitude] = await car.sessions.traces(car.recorder.state.get().session.id, ['RPM', 'Latitude']);
  expect([rpm.channel.source, latitude.channel.source]).toEqual(['elm327', 'racebox']);
  expect(Math.max(...rpm.values)).toBeGreaterThan(6500);
  expect(car.faults.recent.get()).toEqual([]);
}, 30_000);

test.each(['ble', 'classic', 'wifi'])(
  'a receiver and a dongle share %s, and each comes back by itself',
  async (link) => {
    const car = await carWith([nmeaStandIn, dongle(SLOW_CLONE)], link);
    const phases = () => car.sources.state.get().map(({ phase }) => phase);
    await car.clock.advance(10_000);
    expect(car.status('nmea')).toMatchObject({ phase: 'connected', rateHz: 10, advice: null });
    car.standIns.nmea.stop();
    await car.clock.advance(4000);
    expect([phases(), car.readings.value('RPM') > 900]).toEqual([['searching', 'connected'], true]);
    car.standIns.nmea.start();
    car.standIns.elm327.stop();
    await car.clock.advance(6000);
    expect([phases(), car.readings.value('RPM')]).toEqual([['connected', 'searching'], NaN]);
    car.standIns.elm327.start();
    await car.clock.advance(12_000);
    expect(car.readings.value('RPM')).toBeGreaterThan(900);
  },
);

test('a device is joined only once picked, is then its car’s after a restart, and is no other car’s', async () => {
  const car = await carWith([raceBoxStandIn]);
  await car.clock.advance(1000);
  await car.stop();
  const again = await phoneIn(car.paddock, car);
  const phaseSoon = () => car.clock.advance(300).then(() => again.devices.racebox.state.get().phase);
  expect(await phaseSoon()).toBe('connected');

  const [first, second] = [again.preferences.carId.get(), await addCar(again, 'Kart')];
  await (await again.preferences.ofCar(second)).set(carSourcesPreference, ['racebox']);
  await again.carChoice.choose(second);
  expect(await phaseSoon()).toBe('disconnected');
  await again.carChoice.choose(first);
  expect(await phaseSoon()).toBe('connected');
  await again.devices.racebox.forget();
  expect([await phaseSoon(), again.preferences.get(pairingsPreference)]).toEqual(['disconnected', []]);
});

test('a device of another kind is tried once, and not remembered', async () => {
  const car = await carWith([nmeaStandIn]);
  await car.preferences.set(carSourcesPreference, ['racebox']);
  await car.clock.advance(100);
  car.paddock.tries.length = 0;
  car.devices.racebox.connect({ link: 'ble', address: 'nmea', name: 'BonoGPS-0001' });
  await car.clock.advance(20_000);
  expect(car.status('racebox')).toMatchObject({ phase: 'disconnected', problem: 'unrecognised' });
  expect([car.paddock.tries, car.preferences.get(pairingsPreference)]).toEqual([['nmea'], []]);
});

test('a link that falls silent without closing is opened again', async () => {
  const car = await carWith([nmeaStandIn], 'classic');
  await car.clock.advance(1000);
  car.world.time.setSpeed(0);
  await car.clock.advance(3600);
  expect(car.status('nmea')).toMatchObject({ phase: 'searching', problem: 'silent' });
  car.world.time.setSpeed(1);
  await car.clock.advance(1000);
  expect([car.status('nmea').phase, car.paddock.tries]).toEqual(['connected', ['nmea', 'nmea']]);
});

test('a serial port’s speed is found, and remembered', async () => {
  const car = await carWith([]);
  car.transports.serial = {
    open: (_address, listener, signal, { serial }) =>
      openLink(listener, signal, async ({ onBytes, defer }) => {
        const heard = serial.baudRate === 38_400 ? nmeaSentence('GPRMC,,V,,,,,,,,,,N') : '\xf8\x80x';
        defer(car.clock.every(200, () => onBytes(Buffer.from(heard, 'latin1'))));
        return {};
      }),
  };
  await car.preferences.set(carSourcesPreference, ['nmea']);
  car.devices.nmea.connect({ link: 'serial', address: 'USB port 1', name: 'USB device' });
  await car.clock.advance(11_000);
  expect(car.status('nmea')).toMatchObject({ phase: 'connected', advice: expect.stringMatching('satellites') });
  expect(car.preferences.get(pairingsPreference)).toMatchObject([{ baudRate: 38_400 }]);
});

test.each([
  { model: GOOD_DONGLE, leastHz: 25, channels: 11 },
  { model: SLOW_CLONE, leastHz: 1.2, channels: 7 },
  { model: { ...SLOW_CLONE, name: 'OBDII that hides headers', refuses: ['H1', 'ST19'] }, leastHz: 0.8, channels: 6 },
])('$model.name gives RPM and throttle most often, and nothing stale', async ({ model, leastHz, channels }) => {
  const car = await carWith([dongle(model)]);
  await car.clock.advance(10_000);
  const { names, hzOf, longestWaitMs } = await watchDongle(car, 30);
  expect(names).toEqual(expect.arrayContaining(['WheelSpeed', 'Coolant', 'OilTemp', 'FuelLevel']));
  expect(names.length).toBeGreaterThanOrEqual(channels);
  const others = names.filter((name) => name !== 'RPM' && name !== 'TPS');
  expect(Math.min(hzOf('RPM'), hzOf('TPS'))).toBeGreaterThanOrEqual(Math.max(leastHz, ...others.map(hzOf)));
  expect(longestWaitMs).toBeLessThan(3000);
  expect(car.standIns.elm327.car.requests.filter((request) => !request.startsWith('01'))).toEqual([]);
});

test('of two controllers that give a speed, the engine’s is taken', async () => {
  const car = await carWith([dongle(GOOD_DONGLE)]);
  const top = { true: 0, shown: 0 };
  car.world.onMoment(({ driver }) => (top.true = Math.max(top.true, driver.speedMps * 3.6)));
  car.feed.onSample(() => (top.shown = Math.max(top.shown, car.readings.value('WheelSpeed') || 0)));
  await car.clock.advance(10_000);
  expect([Math.round(top.true), top.shown]).toEqual([35, 36]);
});

test.each([GOOD_DONGLE, SLOW_CLONE])(
  '$name leaves a parked car asleep, and is back soon after it starts',
  async (model) => {
    const car = await carWith([dongle(model)]);
    const { car: engine } = car.standIns.elm327;
    await car.clock.advance(10_000);
    const channels = car.readings.measured.get();
    engine.isIgnitionOn = false;
    await car.clock.advance(4000);
    expect(car.status('elm327')).toMatchObject({
      phase: 'connected',
      advice: expect.stringMatching('Turn the ignition on'),
    });
    expect(car.readings.value('RPM')).toBeNaN();

    await car.clock.advance(70_000);
    engine.requests.length = 0;
    await car.clock.advance(110_000);
    expect(engine.requests).toEqual(['0100', '0100', '0100']);
    engine.isIgnitionOn = true;
    await car.clock.advance(8000);
    expect([car.status('elm327').advice, car.readings.value('RPM') > 900]).toEqual([null, true]);
    expect([car.readings.measured.get() === channels, car.paddock.tries]).toEqual([true, ['elm327']]);
  },
);

test('a ready-made screen follows the sources as they join and leave, until somebody changes it', async () => {
  const car = await carWith([raceBoxStandIn, nmeaStandIn, dongle(SLOW_CLONE)]);
  const { preferences, dash } = car;
  const shown = (screen = 0) => preferences.get(screensPreference)[screen].gauges.map(({ channel }) => channel);
  expect(dash.readyMade('tyres').screens).toEqual([]);
  await dash.add(dash.readyMade('race'));
  expect([shown().includes('RPM'), shown().includes('OilPress')]).toEqual([true, false]);

  await car.clock.advance(1000);
  const withGpsAlone = shown();
  expect([withGpsAlone[0], withGpsAlone.includes('RPM'), dash.readyMade('engine').screens]).toEqual([
    'Speed',
    false,
    [],
  ]);
  const [edited] = dash.readyMade('race').screens;
  await dash.add({ screens: [{ ...edited, gauges: edited.gauges.slice(1) }], rules: [] });

  await car.clock.advance(9000);
  expect(shown()).toEqual(expect.arrayContaining(['RPM', 'Coolant', 'OilTemp']));
  expect(shown(1)).toEqual(withGpsAlone.slice(1));
  expect(preferences.get(rulesPreference).map(({ channel }) => channel)).toContain('Coolant');

  await car.stop();
  car.standIns.elm327.stop();
  const nextDay = await phoneIn(car.paddock, car);
  const shownThen = () => nextDay.preferences.get(screensPreference)[0].gauges.map(({ channel }) => channel);
  await car.clock.advance(2000);
  expect(shownThen()).toContain('RPM');
  await nextDay.preferences.set(carSourcesPreference, ['racebox', 'nmea']);
  expect(shownThen()).toEqual(withGpsAlone);
});
