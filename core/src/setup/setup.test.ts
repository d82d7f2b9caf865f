import { range } from 'es-toolkit';
import { describe, expect, test } from 'vitest';
import { fillUp } from '../../../test/support/fillUp.ts';
import { BLANK_MAPPING } from './can/mapping.ts';
import { mappingSection, obd2Section } from './sections/can.ts';
import { gpsSection } from './sections/gps.ts';
import { analogSection } from './sections/inputs.ts';
import { lapSection } from './sections/laps.ts';
import { scriptSection } from './sections/script.ts';
import { connectionsSection, wifiSection } from './sections/wireless.ts';
import { silentMappings } from './status/preRace.ts';
import { SNAPSHOTS_KEPT, snapshotCollection } from './steps/archive.ts';
import { afterPowerCycle, inTheGarage, parkedLogger, settingsOf, writesTo } from './testing/garage.ts';

const dirtyTitles = (opened) => opened().review.map(({ title }) => title);
const THREE = ['Analog inputs', 'CAN mappings', 'Lua script'];

function editThreeSections(setup) {
  setup.set(analogSection, [['0', 'sr'], 50], [['1', 'nm'], 'OilTemp']);
  setup.setEntries(mappingSection, () => ['Gear', 'TPS'].map((nm) => ({ ...BLANK_MAPPING, nm })));
  setup.set(scriptSection, [['data'], '-- fan\n'.repeat(50)]);
}

test('a refused section is named, the edits stay dirty, and a retry after a power cycle writes them all', async () => {
  const { setup, opened, emulator, reconnect } = await inTheGarage();
  editThreeSections(setup);
  const relent = emulator.refuse('canChanCfg');
  await expect(setup.write()).rejects.toThrow(/Could not write CAN mappings\..*Applied but not saved: Analog inputs\./);
  await setup.readAgain();
  expect(dirtyTitles(opened)).toEqual(THREE);

  relent();
  emulator.powerCycle();
  await reconnect();
  const { draft } = opened();
  await setup.write();
  expect(opened()).toMatchObject({ review: [], unfinished: null });
  expect(await afterPowerCycle(emulator)).toEqual(draft);
});

describe('with a small receive buffer, and the link cut at each message in turn', () => {
  // Each section is two messages and a read-back. Then come the flash and a last reading of all three.
  test.each(range(13))(
    'at message %i it says what was applied, and Restore brings back the snapshot',
    async (cutAt) => {
      const { setup, opened, emulator, reconnect } = await inTheGarage({ receiveBufferBytes: 400 });
      const before = await settingsOf(emulator);
      editThreeSections(setup);
      let count = 0;
      emulator.onRequest(() => writesTo(emulator).length > 0 && count++ === cutAt && emulator.dropLinks());
      await expect(setup.write()).rejects.toThrow(/not connected/);
      const sectionsDone = Math.floor(cutAt / 3);
      expect(opened().unfinished.applied).toEqual(THREE.slice(0, sectionsDone));
      expect(opened().unfinished.section).toBe(THREE[sectionsDone]);

      await reconnect();
      await setup.restore();
      expect(opened().unfinished).toBeNull();
      expect(dirtyTitles(opened)).toEqual(THREE);
      expect(await settingsOf(emulator)).toEqual(before);
      expect(await afterPowerCycle(emulator)).toEqual(before);
    },
  );
});

test('a write whose flash failed is still dirty after an app restart, and a retry flashes it', async () => {
  const first = await inTheGarage();
  first.setup.set(gpsSection, [['sr'], 25]);
  const relent = first.emulator.refuse('flashCfg', -99);
  await expect(first.setup.write()).rejects.toThrow(/Could not save to flash.*Applied but not saved: GPS/);
  relent();

  const { setup, opened, emulator } = await first.restartApp();
  expect(opened().review[0].changes).toMatchObject([{ was: '10 Hz', now: '25 Hz' }]);
  await setup.write();
  expect((await afterPowerCycle(emulator)).gpsCfg.sr).toBe(25);
});

test('cancelling stops at the next message and flashes nothing', async () => {
  const { setup, emulator, opened } = await inTheGarage();
  editThreeSections(setup);
  emulator.onRequest(({ name }) => name === 'setCanChanCfg' && setup.cancelWrite());
  await expect(setup.write()).rejects.toThrow(/Cancelled\. .*Analog inputs\. Part of CAN mappings may/);
  expect(writesTo(emulator)).toHaveLength(3);
  setup.revert();
  expect(opened()).toMatchObject({ review: [], unfinished: { applied: ['Analog inputs'] } });
});

test('edits survive a restart with no logger about, and can be reverted and brought back', async () => {
  const first = await inTheGarage();
  first.setup.set(lapSection, [['sector', 'sr'], 5]);
  first.setup.set(analogSection, [['0', 'max'], NaN]);
  first.emulator.stop();
  const { setup, opened } = await first.restartApp();
  expect(opened().draft.lapCfg).toMatchObject({ lapCount: { sr: 5 }, dist: { sr: 5 } });
  expect(opened().review[0].problems).toMatchObject([{ message: 'Maximum must be a number.' }]);
  await expect(setup.write()).rejects.toThrow(/not connected/);

  const undo = setup.revert();
  expect(dirtyTitles(opened)).toEqual([]);
  undo();
  expect(dirtyTitles(opened)).toEqual(['Analog inputs', 'Lap timing']);
});

test('edits go to another logger only when asked', async () => {
  const { setup, opened, loggers, clock, connection, reconnect } = await inTheGarage();
  const { unitId } = opened().logger;
  setup.set(gpsSection, [['sr'], 25]);
  loggers.spare = parkedLogger(clock, { serial: 'SPARE' });
  connection.connect({ link: 'classic', address: 'spare', name: 'Spare' });
  await reconnect();
  expect(opened()).toMatchObject({ review: [], draft: { gpsCfg: { sr: 10 } } });

  await setup.takeOverEdits(unitId);
  await setup.write();
  expect((await afterPowerCycle(loggers.spare)).gpsCfg.sr).toBe(25);
  expect(writesTo(loggers.ours)).toEqual([]);
});

test('what another device changed meanwhile survives, and a clash is shown before anything is sent', async () => {
  const { setup, opened, connection, emulator } = await inTheGarage();
  setup.set(analogSection, [['0', 'sr'], 50]);
  await connection.request('setAnalogCfg', { 0: { ut: 'bar', sr: 5 } });
  await expect(setup.write()).rejects.toThrow(/changed on the logger/);
  expect(opened().review[0].changes).toMatchObject([{ was: '5 Hz', now: '50 Hz' }]);
  await setup.write();
  expect((await afterPowerCycle(emulator)).analogCfg[0]).toMatchObject({ ut: 'bar', sr: 50 });
});

describe('when the same logger returns with newer firmware and factory settings', () => {
  async function updated() {
    const garage = await inTheGarage();
    garage.setup.set(analogSection, [['0', 'nm'], 'OilPress'], [['0', 'cal'], 1.25]);
    garage.setup.set(connectionsSection, [['telCfg', 'deviceId'], 'KEY42']);
    await garage.setup.write();
    const before = await settingsOf(garage.emulator);
    garage.emulator.updateFirmware('2.20.0');
    return { ...(await garage.restartApp({ keepsKeychain: true })), before };
  }

  test('its last snapshot is offered, with the differences', async () => {
    const { setup, opened, emulator, before } = await updated();
    expect(opened()).toMatchObject({ lostSetup: { firmware: '2.19.0' }, review: [] });
    await setup.loadSnapshot(opened().lostSetup.id);
    expect(opened().review[0].changes[0]).toMatchObject({ label: 'Name', was: 'Analog1', now: 'OilPress' });
    await setup.write();
    expect(await afterPowerCycle(emulator)).toEqual(before);
  });

  test('the offer stands until it is declined', async () => {
    const second = await (await updated()).restartApp();
    expect(second.opened().lostSetup).not.toBeNull();
    await second.setup.declineLostSetup();
    expect((await second.restartApp()).opened().lostSetup).toBeNull();
  });
});

test('no key, password, PIN or serial reaches the database, or a saved file unless asked', async () => {
  const { setup, database, restartApp } = await inTheGarage({ serial: 'HUSH-serial' });
  setup.set(connectionsSection, [['telCfg', 'deviceId'], 'HUSH-key'], [['cellCfg', 'apnPass'], 'HUSH-apn']);
  await setup.write();
  setup.set(connectionsSection, [['btCfg', 'pass'], '9137']);
  setup.set(wifiSection, [['ap', 'password'], 'HUSH-wifi'], [['ap', 'channel'], 6]);

  await setup.stop();
  const stored = (await database.all('SELECT id, json FROM documents')).map(({ id, json }) => id + json).join();
  expect(stored).toContain('telemetry.podium.live');
  expect(stored + (await setup.toRcp())).not.toMatch(/HUSH|"9137"/);
  expect((await setup.toRcp({ withSecrets: true })).match(/HUSH|"9137"/g)).toHaveLength(5);

  const { opened } = await restartApp();
  expect(opened().draft.wifiCfg.ap).toMatchObject({ channel: 6, password: '' });
  expect(opened().notes).toEqual([expect.stringContaining('Type it again')]);
});

test('each logger keeps its latest snapshots, with no repeats', async () => {
  const { setup, documents } = await inTheGarage({ model: 'track' });
  const maxima = async () => (await documents.of(snapshotCollection).all()).map((each) => each.setup.analogCfg[0].max);
  await setup.readAgain();
  expect(await maxima()).toEqual([20]);
  for (const max of range(100, 100 + SNAPSHOTS_KEPT)) {
    setup.set(analogSection, [['0', 'max'], max]);
    await setup.write();
  }
  expect(await maxima()).toEqual(range(100, 100 + SNAPSHOTS_KEPT));
});

test('what a file holds beyond this logger is kept when it is saved again', async () => {
  const { setup } = await inTheGarage();
  await setup.load({ gpsCfg: { sr: 25, galileo: 1 }, shiftCfg: { rpm: [6000] } });
  expect(JSON.parse(await setup.toRcp()).rcpCfg).toMatchObject({
    gpsCfg: { sr: 25, galileo: 1 },
    shiftCfg: { rpm: [6000] },
  });
});

test('a PID that the car never answers is pointed out, and can be turned off', async () => {
  const { setup, opened, emulator, clock } = await inTheGarage({ source: undefined, factorySettings: false });
  const [first, second] = opened().held.obd2Cfg.pids;
  emulator.leavePidUnanswered(second.pid);
  emulator.powerCycle();
  await clock.advance(20_000);
  await setup.open();
  const silent = silentMappings(opened().held, setup.state.get().silent).filter(
    ({ section }) => section === obd2Section,
  );
  expect(silent.map(({ entry }) => entry.nm)).toEqual([second.nm]);

  setup.set(obd2Section, [[...silent[0].path, 'sr'], 0]);
  await setup.write();
  expect((await afterPowerCycle(emulator)).obd2Cfg.pids.slice(0, 2)).toEqual([first, { ...second, sr: 0 }]);
});

test('an edit that cannot be stored is kept in memory, and says so', async () => {
  const { setup, opened, sql } = await inTheGarage();
  await fillUp(sql);
  setup.set(gpsSection, [['sr'], 25]);
  await setup.stop();
  expect(dirtyTitles(opened)).toEqual(['GPS']);
  expect(setup.state.get().storeError).toMatch(/Storage is full/);
});
