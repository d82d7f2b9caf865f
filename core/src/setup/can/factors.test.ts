import { wiredTo } from '@rtd/dev/emulator/sources/wired';
import { clientOf } from '@rtd/dev/emulator/testing/client';
import { expect, test } from 'vitest';
import { unconfirmedIn } from '../review.ts';
import { mappingSection } from '../sections/can.ts';
import { snapshotCollection } from '../steps/archive.ts';
import { fromLaptop, inTheGarage, mappingsWrite, writesTo } from '../testing/garage.ts';
import { BLANK_MAPPING } from './mapping.ts';

const LAMBDA = { ...BLANK_MAPPING, nm: 'Lambda', prec: 2, len: 2, mult: 0.0000152588 };
const GEAR = { ...BLANK_MAPPING, nm: 'Gear', offset: 2 };
const LOAD = { ...BLANK_MAPPING, nm: 'Load', offset: 3, mult: 0.00390625 };
/** 55,706 × 0.0000152588 is 0.85, and × 0.00002 is 1.11. */
const senses = { batteryVolts: 13, canFrames: [{ bus: 0, id: 0x100, data: [0x9a, 0xd9, 3, 0] }] };

async function withGearEdited() {
  const garage = await inTheGarage({ source: wiredTo({ sense: () => senses }) });
  fromLaptop(garage.emulator, ...mappingsWrite(LAMBDA, GEAR, LOAD));
  await garage.setup.readAgain();
  garage.setup.set(mappingSection, [['chans', 1, 'sr'], 25]);
  async function lambda() {
    await garage.clock.advance(3000);
    return (await clientOf(garage.emulator, 'ble').poll()).Lambda;
  }
  garage.emulator.requests.length = 0;
  return { ...garage, lambda };
}

test('only a mapping that could move by over 0.5% is named, and nothing is sent until it is settled', async () => {
  const { setup, opened, emulator } = await withGearEdited();
  expect(opened().review[0].problems).toMatchObject([{ subject: 'Lambda', message: expect.stringContaining('33.3%') }]);
  await expect(setup.write()).rejects.toThrow(/Lambda .* 0.00002 may be rounded/);
  expect(writesTo(emulator)).toEqual([]);
});

test.each([
  ['typed in full', (setup) => setup.set(mappingSection, [['chans', 0, 'mult'], 0.0000152588])],
  [
    "taken from the owner's file",
    (setup) => setup.recoverFactors({ canChanCfg: { chans: [{ ...LAMBDA, nm: 'O2' }] } }),
  ],
  ["loaded with the owner's file", (setup) => setup.load({ canChanCfg: { chans: [LAMBDA, GEAR, LOAD] } })],
])('a factor that was %s stays exact through later edits and an older backup', async (_, settle) => {
  const first = await withGearEdited();
  const rounded = (await first.documents.of(snapshotCollection).all()).at(-1);
  await settle(first.setup);
  await first.setup.write();
  expect(await first.lambda()).toBe(0.85);

  const { setup, opened } = await first.restartApp();
  setup.setEntries(mappingSection, (entries) => entries.toReversed());
  await setup.write();
  await setup.loadSnapshot(rounded.id);
  await setup.write();
  expect(opened().held.canChanCfg.chans[1].sr).toBe(10);
  expect(await first.lambda()).toBe(0.85);
  expect(await setup.toRcp()).toContain('0.0000152588');
});

test('a factor that was confirmed, or that we wrote, is not asked about again', async () => {
  const first = await withGearEdited();
  first.setup.confirmFactors(...unconfirmedIn(first.opened().review));
  first.setup.addEntries(mappingSection, [{ ...BLANK_MAPPING, nm: 'Ride', id: 7, mult: 0.0001 }]);
  await first.setup.write();
  expect(await first.lambda()).toBe(1.11);

  const { setup, opened } = await first.restartApp();
  setup.set(mappingSection, [['chans', 1, 'sr'], 5]);
  expect(opened().review).toMatchObject([{ problems: [] }]);
});

test('a file that was read from the logger proves nothing', async () => {
  const { setup, opened } = await withGearEdited();
  expect(() => setup.recoverFactors(opened().held)).toThrow(/none of these factors/);
});

test("a file's factor that changes nothing is still remembered, and one that is typed is written", async () => {
  const first = await inTheGarage();
  fromLaptop(first.emulator, ...mappingsWrite(GEAR, LOAD));
  await first.setup.load({ canChanCfg: { chans: [GEAR, LOAD] } });
  expect(first.opened().review).toEqual([]);

  const { setup, emulator } = await first.restartApp();
  const lastSent = () => writesTo(emulator).findLast(({ line }) => line.includes('Load')).line;
  setup.set(mappingSection, [['chans', 0, 'sr'], 25]);
  await setup.write();
  expect(lastSent()).toContain('"mult":0.00390625,');
  setup.set(mappingSection, [['chans', 1, 'mult'], 0.003908]);
  await setup.write();
  expect(lastSent()).toContain('"mult":0.003908,');
});
