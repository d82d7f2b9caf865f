import { describe, expect, test } from 'vitest';
import { fileOf } from '../logs/testing/logs.ts';
import { BLANK_MAPPING } from './can/mapping.ts';
import { STANDARD_PIDS } from './can/pids.ts';
import { describeFailure } from './failure.ts';
import { stillBlank } from './files/passwords.ts';
import { readRcp } from './files/rcp.ts';
import { describeChange } from './review.ts';
import { mappingSection, obd2Section } from './sections/can.ts';
import { gpsSection } from './sections/gps.ts';
import { analogSection } from './sections/inputs.ts';
import { lapSection } from './sections/laps.ts';
import { scriptSection } from './sections/script.ts';
import { connectionsSection, wifiSection } from './sections/wireless.ts';
import { snapshotCollection } from './steps/archive.ts';
import { afterPowerCycle, fromLaptop, inTheGarage, mappingsWrite } from './testing/garage.ts';

const changesOn = (opened) => opened().review.flatMap(({ changes }) => changes.map(describeChange));
const mapping = (nm, id, more = {}) => ({ ...BLANK_MAPPING, nm, id, ...more });

describe('the notice of a write that was cut short comes from a fresh read', () => {
  async function cutAt(command, cut, { afterFlash = false } = {}) {
    const garage = await inTheGarage();
    const { setup, emulator, opened, reconnect } = garage;
    fromLaptop(emulator, { setAnalogCfg: { 5: { nm: 'NotFlashed' } } });
    setup.set(analogSection, [['0', 'sr'], 50]);
    setup.set(gpsSection, [['sr'], 25]);
    setup.set(scriptSection, [['data'], '-- fan']);
    const isFlashed = () => emulator.requests.some(({ name }) => name === 'flashCfg');
    const stop = emulator.onRequest(({ name }) => name === command && (!afterFlash || isFlashed()) && emulator[cut]());
    const error = await setup.write().catch((thrown) => thrown.message);
    stop();
    await reconnect();
    return { ...garage, error, notice: () => Object.values(describeFailure(opened().unfinished)).join(' ') };
  }

  test('after a power cut the logger has none of it', async () => {
    const { notice, opened, error, setup } = await cutAt('setGpsCfg', 'powerCycle');
    expect(error).toContain('Sent, and forgotten if the logger lost power: Analog inputs.');
    expect(notice()).toBe(
      'Could not write Analog inputs. The link dropped, and the logger has restarted. The logger has none of the changes.',
    );
    expect(changesOn(opened)).toHaveLength(3);
    expect(opened().held.analogCfg[5].nm).toBe('Analog6');
    await setup.write();
    expect(opened()).toMatchObject({ review: [], unfinished: null });
  });

  test('after a dropped link it has some, until it is switched off', async () => {
    const { notice, emulator, reconnect } = await cutAt('setGpsCfg', 'dropLinks');
    expect(notice()).toBe('Could not write GPS. The link dropped. Applied but not saved: Analog inputs.');
    emulator.powerCycle();
    await reconnect();
    expect(notice()).toMatch(/The logger has none of the changes\.$/);
  });

  test('a script outlives a power cut before the flash', async () => {
    const { notice, opened } = await cutAt('flashCfg', 'powerCycle');
    expect(notice()).toMatch(/^Could not write Analog inputs\. .* restarted\. Applied and saved: Lua script\.$/);
    expect(changesOn(opened)).toHaveLength(2);
  });

  test('a flash that was never answered is in doubt, and a retry settles it', async () => {
    const { notice, setup, emulator } = await cutAt('flashCfg', 'dropLinks');
    expect(notice()).toMatch(
      /^The logger did not confirm saving.* Applied, and perhaps saved: Analog inputs and GPS\./,
    );
    await setup.write();
    expect((await afterPowerCycle(emulator)).gpsCfg.sr).toBe(25);
  });

  test('just after the flash it has all of it, and nothing is unsaved', async () => {
    const { notice, opened, setup } = await cutAt('getAnalogCfg', 'dropLinks', { afterFlash: true });
    expect(notice()).toBe(
      'The logger saved the whole write. The link dropped. Applied and saved: Analog inputs, GPS and Lua script.',
    );
    setup.acceptWrite();
    expect(opened()).toMatchObject({ review: [], unfinished: null });
  });
});

describe('when another client has changed the logger', () => {
  test('Load compares with, and Save writes, what it holds now', async () => {
    const { setup, opened, emulator } = await inTheGarage();
    const file = await readRcp(fileOf(await setup.toRcp()));
    fromLaptop(emulator, { setAnalogCfg: { 0: { nm: 'Boost' } } });
    expect(await setup.toRcp()).toContain('Boost');
    fromLaptop(emulator, { setAnalogCfg: { 0: { nm: 'Fuel' } } });
    await setup.load(file);
    expect(changesOn(opened)).toEqual(['Analog1, Name: Fuel to Analog1']);
  });

  test('neither goes ahead on a logger that will not be read', async () => {
    const { setup, emulator } = await inTheGarage();
    emulator.refuse('getGpsCfg', -99);
    await expect(setup.toRcp()).rejects.toThrow(/Could not read the logger first/);
  });

  test('its new mapping and its edit stay beside ours, also after the app restarts', async () => {
    const first = await inTheGarage();
    const [gear, tps, brake] = [mapping('Gear', 1), mapping('TPS', 2), mapping('Brake', 3)];
    fromLaptop(first.emulator, ...mappingsWrite(gear, tps, brake));
    await first.setup.readAgain();
    first.setup.setEntries(mappingSection, () => [{ ...gear, sr: 25 }, tps, mapping('Ours', 4)]);
    fromLaptop(first.emulator, ...mappingsWrite(mapping('Theirs', 5), { ...gear, nm: 'Cog' }, brake));

    const { setup, opened, emulator } = await first.restartApp();
    expect(changesOn(opened)).toEqual([
      'Cog, Sample rate: 10 Hz to 25 Hz',
      'Ours, CAN 1 0x4: Added',
      'Brake, CAN 1 0x3: Removed',
    ]);
    await setup.write();
    expect((await afterPowerCycle(emulator)).canChanCfg.chans.map(({ nm }) => nm)).toEqual(['Theirs', 'Cog', 'Ours']);
  });
});

test.each([
  [undefined, ['Analog1, Sample rate: Off to 50 Hz', 'Sample rate: 25 Hz to 10 Hz']],
  ['discard', ['Sample rate: 25 Hz to 10 Hz']],
])('unwritten edits outlive a restore unless it is told to %s them', async (fate, changes) => {
  const { setup, opened, documents } = await inTheGarage();
  const [backup] = await documents.of(snapshotCollection).all();
  setup.set(gpsSection, [['sr'], 25]);
  await setup.write();
  setup.set(analogSection, [['0', 'sr'], 50]);
  await setup.loadSnapshot(backup.id, fate);
  expect(changesOn(opened)).toEqual(changes);
});

test.each(['file', 'backup'])(
  'after a reset, the passwords that a %s lacks are listed until they are typed',
  async (kind) => {
    const first = await inTheGarage();
    first.setup.set(connectionsSection, [['telCfg', 'deviceId'], 'KEY42']);
    first.setup.set(wifiSection, [['client', 'password'], 'pit-lane']);
    await first.setup.write();
    const file = await readRcp(fileOf(await first.setup.toRcp()));
    const backup = (await first.documents.of(snapshotCollection).all()).at(-1);
    fromLaptop(first.emulator, { facReset: null });

    const second = await first.restartApp();
    await (kind === 'file' ? second.setup.load(file) : second.setup.loadSnapshot(backup.id));
    const { setup, opened } = await second.restartApp();
    const labels = () => stillBlank(opened().missingPasswords, opened().draft).map(({ label }) => label);
    expect(labels()).toEqual(['Network password', 'Streaming key']);
    setup.set(wifiSection, [['client', 'password'], 'pit-lane']);
    expect(labels()).toEqual(['Streaming key']);
  },
);

describe('an edit', () => {
  test('to Convert brings the units and the range along, there and back', async () => {
    const { setup, opened } = await inTheGarage();
    setup.addEntries(mappingSection, [
      mapping('Coolant', 1, { ut: 'C', max: 130 }),
      mapping('Oil', 2, { ut: '°F', max: 300 }),
    ]);
    const convert = (index, filtId) => {
      setup.set(mappingSection, [['chans', index, 'filtId'], filtId]);
      return opened().draft.canChanCfg.chans[index];
    };
    expect(convert(0, 1)).toMatchObject({ ut: 'F', min: 32, max: 266 });
    expect(convert(0, 0)).toMatchObject({ ut: 'C', min: 0, max: 130 });
    expect(convert(1, 1)).toMatchObject({ ut: '°F', min: 0, max: 300 });
  });

  test('that calibrates an input which is off gets a hint', async () => {
    const { setup, opened } = await inTheGarage();
    setup.set(analogSection, [['1', 'scaling'], 25]);
    expect(opened().review[0].warnings).toMatchObject([{ title: 'Analog2 is calibrated, but Off.' }]);
    setup.set(analogSection, [['1', 'sr'], 10]);
    expect(opened().review[0].warnings).toEqual([]);
  });

  test('is checked even where it leaves an odd value odd', async () => {
    const { setup, opened, emulator } = await inTheGarage();
    fromLaptop(emulator, ...mappingsWrite(mapping('Odd', 1, { offset: 7, len: 4, min: 9, max: 1 })));
    await setup.readAgain();
    setup.set(mappingSection, [['chans', 0, 'offset'], 6]);
    expect(opened().review[0].problems).toMatchObject([
      { message: expect.stringMatching(/^Length must be at most 2/) },
    ]);
  });

  test('adds no signal that is mapped already, however its bits are counted', async () => {
    const { setup, opened } = await inTheGarage();
    setup.addEntries(mappingSection, [mapping('Gear', 1, { offset: 2 })]);
    const inBits = { bm: true, bigEndian: true, offset: 16, len: 8 };
    const offered = [mapping('GearPos', 1, inBits), mapping('Gear', 1, { ...inBits, bus: 1 })];
    expect(setup.addEntries(mappingSection, offered)).toEqual(['Gear']);
    expect(opened().draft.canChanCfg.chans).toMatchObject([{ nm: 'Gear' }, { nm: 'Gear2', bus: 1 }]);
  });

  test('adds no PID that the car is asked for already, whatever ID its answers have', async () => {
    const { setup } = await inTheGarage();
    const [{ metric: rpm }] = STANDARD_PIDS;
    setup.addEntries(obd2Section, [{ ...rpm, nm: 'Revs', id: 0x18daf110 }]);
    expect(setup.addEntries(obd2Section, [rpm])).toEqual(['Revs']);
  });

  test('that puts a mapping on a bus with no bit rate gets a hint', async () => {
    const { setup, opened, emulator } = await inTheGarage();
    fromLaptop(emulator, { setCanCfg: { baud: [500_000, 0] } });
    await setup.readAgain();
    setup.addEntries(mappingSection, [mapping('Gear', 1)]);
    expect(opened().review[0].warnings).toEqual([]);
    setup.addEntries(mappingSection, [mapping('TPressLF', 2, { bus: 1 })]);
    expect(opened().review[0].warnings).toMatchObject([{ title: 'CAN 2 has no bit rate.' }]);
  });

  test('to the lap rate takes along the lap channels of newer firmware', async () => {
    const { setup, emulator } = await inTheGarage({ model: 'pro-mk2-2.23' });
    setup.set(lapSection, [['lapTime', 'sr'], 5]);
    await setup.write();
    expect((await afterPowerCycle(emulator)).lapCfg).toMatchObject({ dist: { sr: 5 }, bestLap: { sr: 5 } });
  });
});
