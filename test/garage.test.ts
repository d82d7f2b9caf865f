import { blankRule, rulesPreference } from '@rtd/core/alarms/rule';
import { correctionsPreference } from '@rtd/core/channels/corrections';
import { heardChannelsPreference } from '@rtd/core/channels/liveCorrections';
import { addCar } from '@rtd/core/cockpit/addCar';
import { screensPreference } from '@rtd/core/dash/screens';
import { unplacedLoggerPreference } from '@rtd/core/garage/loggers';
import { fingerprintOf } from '@rtd/core/logger/devices';
import { mathChannelsPreference } from '@rtd/core/math/mathChannel';
import { racePreference } from '@rtd/core/race/rules';
import { carSourcesPreference } from '@rtd/core/sources/kinds';
import { createEmulator } from '@rtd/dev/emulator/emulator';
import { scripted } from '@rtd/dev/emulator/sources/scripted';
import { expect, test } from 'vitest';
import { channel } from './support/testCar.ts';
import { testClock } from './support/testClock.ts';
import { paddockOf, phoneIn } from './support/testPaddock.ts';

const hot = (name, alarm) => ({ ...blankRule(channel(name, 'C')), high: { warn: null, alarm } });
const formula = (text) => ({ id: 'f', name: 'Made', formula: text, inputUnits: [], units: '', precision: 0 });

/** A phone in the Miata, whose logger calls its second channel otherwise than the BMW's does. Both read 110 °C. */
async function paddock({ addsBmw = true } = {}) {
  const clock = testClock();
  const road = { kph: 0 };
  const loggerWith = (serial, name) =>
    createEmulator({
      ...{ clock, serial },
      source: scripted([
        { name: 'Speed', units: 'kph', value: () => road.kph },
        { name, units: 'C', value: () => 110 },
      ]),
    });
  const loggers = { miata: loggerWith('MIATA', 'Front'), bmw: loggerWith('BMW', 'Rear') };
  const radios = paddockOf(loggers);
  loggers.bmw.stop();
  const phone = await phoneIn(radios, { clock });
  await clock.advance(5000);
  loggers.bmw.start();
  await phone.garage.rename(phone.garage.state.get().car, 'Miata');
  const ids = { miata: phone.garage.carId(), bmw: addsBmw && (await addCar(phone, 'BMW')) };

  async function connect(address) {
    phone.connection.connect({ link: 'ble', address, name: 'RaceCapture' });
    await clock.advance(3000);
  }
  async function go(kph) {
    road.kph = kph;
    await clock.advance(3000);
  }
  const asked = () => phone.preferences.get(unplacedLoggerPreference);
  const answer = (carId) => Promise.all([phone.carChoice.placeLogger(asked().fingerprint, carId), clock.advance(1000)]);
  return {
    ...{ ...phone, ids, connect, go, asked, answer, radios },
    get: phone.preferences.get,
    current: () => phone.garage.state.get().car.name,
    choose: (carId) => Promise.all([phone.carChoice.choose(carId), clock.advance(3000)]),
    /** Each session's car and its second channels, oldest first. */
    recorded: async () =>
      Array.fromAsync((await phone.sessions.list()).reverse(), async ({ id, carId }) => [
        phone.garage.state.get().all.find((car) => car.id === carId).name,
        ...(await phone.sessions.channels(id)).map(({ name }) => name).filter((name) => /Front|Rear/.test(name)),
      ]),
  };
}

async function withBothLoggersKnown() {
  const phone = await paddock();
  await phone.connect('bmw');
  await phone.answer(phone.ids.bmw);
  await phone.connect('miata');
  return phone;
}

test('someone with one car is asked nothing, whichever logger they connect', async () => {
  const phone = await paddock({ addsBmw: false });
  await phone.go(60);
  await phone.connect('bmw');
  expect([phone.asked(), await phone.sessions.list()]).toMatchObject([null, { length: 1 }]);
});

test('connecting a logger picks its car, with its alarms, math, screens and tank, and ends the other’s session', async () => {
  const phone = await withBothLoggersKnown();
  const bmw = await phone.preferences.ofCar(phone.ids.bmw);
  await phone.dash.add(phone.dash.readyMade('timer'));
  await phone.preferences.set(rulesPreference, [hot('Front', 100)]);
  await phone.preferences.set(mathChannelsPreference, [formula('Front + 1')]);
  await bmw.set(rulesPreference, [hot('Front', 100), hot('Rear', 120)]);
  await bmw.set(mathChannelsPreference, [formula('Rear * 2')]);
  await bmw.set(racePreference, { ...racePreference.initial, tankL: 62 });
  const shown = () => [
    phone.current(),
    phone.alarms.state.get().raised.length,
    phone.readings.value('Made'),
    phone.get(screensPreference).length,
    phone.get(racePreference).tankL,
  ];
  await phone.go(60);
  await phone.go(0);
  expect(shown()).toEqual(['Miata', 1, 111, 1, null]);

  await phone.connect('bmw');
  await phone.go(60);
  expect(shown()).toEqual(['BMW', 0, 220, 0, 62]);
  expect(await phone.recorded()).toEqual([
    ['Miata', 'Front'],
    ['BMW', 'Rear'],
  ]);
  const made = async ({ id }) => (await phone.math.reader.traces(id, ['Made']))[0].values[0];
  expect(await Array.fromAsync(await phone.sessions.list(), made)).toEqual([220, 111]);
  const miata = await phone.preferences.ofCar(phone.ids.miata);
  expect([miata, bmw].flatMap(({ get }) => get(correctionsPreference))).toEqual([]);
  expect(phone.faults.recent.get()).toEqual([]);
});

test('an unknown logger records at once, and what it recorded goes to the car that is named later', async () => {
  const phone = await paddock();
  await phone.go(60);
  await phone.connect('bmw');
  expect(await phone.recorded()).toEqual([
    ['Miata', 'Front'],
    ['Miata', 'Rear'],
  ]);
  await phone.connect('bmw');
  await expect(phone.carChoice.placeLogger(phone.asked().fingerprint, phone.ids.bmw)).rejects.toThrow('moving');

  await phone.go(0);
  await phone.answer(phone.ids.bmw);
  expect([phone.current(), phone.asked(), phone.state().phase]).toEqual(['BMW', null, 'connected']);
  // The logger is still logging, so the answer ends one session and the next begins.
  expect(await phone.recorded()).toEqual([
    ['Miata', 'Front'],
    ['BMW', 'Rear'],
    ['BMW', 'Rear'],
  ]);
  const lastHeard = async (id) => (await phone.preferences.ofCar(id)).get(heardChannelsPreference).at(-1).name;
  expect([await lastHeard(phone.ids.miata), await lastHeard(phone.ids.bmw)]).toEqual(['Front', 'Rear']);
});

test('a logger borrowed from the other car in mid-race leaves the race whole', async () => {
  const phone = await withBothLoggersKnown();
  await phone.race.setRaceClock({ startMs: phone.feed.nowMs(), endMs: phone.feed.nowMs() + 3_600_000 });
  await phone.connect('bmw');
  expect([phone.current(), await phone.sessions.list()]).toMatchObject(['Miata', [{ status: 'recording' }]]);
  await expect(phone.carChoice.placeLogger(fingerprintOf({ serial: 'BMW' }), phone.ids.bmw)).rejects.toThrow('race');
});

test('choosing a car waits for a standstill, looks only for that car’s logger, and outlasts a restart', async () => {
  const phone = await withBothLoggersKnown();
  await phone.go(60);
  await expect(phone.carChoice.choose(phone.ids.bmw)).rejects.toThrow('moving');
  await phone.go(0);
  await phone.choose(await addCar(phone, 'Kart'));
  expect([phone.state().phase, phone.readings.measured.get()]).toEqual(['disconnected', []]);
  await phone.choose(phone.ids.bmw);
  expect(phone.state()).toMatchObject({ phase: 'connected', device: { address: 'bmw' } });

  await Promise.all([phone.stop(), phone.clock.advance(1000)]);
  const later = await phoneIn(phone.radios, phone);
  await phone.clock.advance(3000);
  expect([later.garage.state.get().car.name, later.state().device.address]).toEqual(['BMW', 'bmw']);
});

test('a copy takes the alarms and tank but no devices, and then goes its own way', async () => {
  const phone = await paddock();
  await phone.preferences.set(rulesPreference, [hot('Front', 100)]);
  await phone.preferences.set(racePreference, { ...racePreference.initial, tankL: 45 });
  await phone.preferences.set(carSourcesPreference, ['logger', 'nmea']);
  const { get } = await phone.preferences.ofCar(await addCar(phone, 'Spare', phone.ids.miata));
  await phone.preferences.set(rulesPreference, []);
  expect([get(rulesPreference).length, get(racePreference).tankL, get(carSourcesPreference)]).toEqual([
    1,
    45,
    ['logger'],
  ]);
  await expect(addCar(phone, ' spare ')).rejects.toThrow('Another car has that name.');
});

test('a removed car is offered no more, but its sessions are still read with its math', async () => {
  const phone = await paddock();
  await phone.preferences.set(mathChannelsPreference, [formula('Front + 1')]);
  await phone.go(60);
  await phone.go(0);
  const { car: miata } = phone.garage.state.get();
  await expect(phone.garage.remove(miata)).rejects.toThrow('another car first');
  await phone.choose(phone.ids.bmw);
  await phone.garage.remove(miata);
  const [{ id }] = await phone.sessions.list();
  expect(phone.garage.state.get().cars).toMatchObject([{ name: 'BMW' }]);
  expect((await phone.math.reader.traces(id, ['Made']))[0].values[0]).toBe(111);
});

test('two cars’ loggers at one Wi-Fi address are each joined only for their own car', async () => {
  const clock = testClock();
  const [miata, bmw] = ['MIATA', 'BMW'].map((serial) =>
    createEmulator({ clock, serial, source: scripted([{ name: 'RPM', units: '', value: () => 900 }]) }),
  );
  const loggers = { nearest: miata };
  const phone = await phoneIn(paddockOf(loggers, 'wifi'), { clock, link: 'wifi' });
  await clock.advance(5000);
  const [miataId, bmwId] = [phone.garage.carId(), await addCar(phone, 'BMW')];
  loggers.nearest = bmw;
  phone.connection.connect(phone.state().device);
  await clock.advance(1000);
  await phone.carChoice.placeLogger(phone.preferences.get(unplacedLoggerPreference).fingerprint, bmwId);

  await Promise.all([phone.carChoice.choose(miataId), clock.advance(1000)]);
  expect([phone.garage.carId(), phone.state().problem]).toEqual([miataId, 'otherLogger']);
  loggers.nearest = miata;
  await clock.advance(6000);
  expect(phone.state().logger.serial).toBe('MIATA');
});
