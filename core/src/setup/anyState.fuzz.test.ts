import { wiredTo } from '@rtd/dev/emulator/sources/wired';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { fileOf } from '../logs/testing/logs.ts';
import { BLANK_MAPPING } from './can/mapping.ts';
import { readRcp } from './files/rcp.ts';
import { leavesOf, withValue } from './json.ts';
import { unconfirmedIn } from './review.ts';
import { mappingSection } from './sections/can.ts';
import { sectionOf } from './sections/index.ts';
import { snapshotCollection } from './steps/archive.ts';
import { anyRequests } from './testing/anyState.ts';
import {
  afterPowerCycle,
  fromLaptop,
  inTheGarage,
  mappingsWrite,
  MODELS,
  onTheBench,
  settingsOf,
} from './testing/garage.ts';

const numRuns = fc.readConfigureGlobal().numRuns > 100 ? 300 : 6;

/** Edits that are sound whatever else the logger holds, by the key that they change. */
const EDITS = {
  ...Object.fromEntries(
    ['autoDetect', 'btEn', 'cellEn', 'bgStream', 'tempEn', 'hrEn'].map((key) => [key, (on) => Number(!on)]),
  ),
  ...Object.fromEntries(['bigEndian', 'gt', 'active'].map((key) => [key, (on) => !on])),
  nm: () => 'Renamed',
  alpha: (alpha) => (alpha === 0.5 ? 1 : 0.5),
  alt: (alt) => (typeof alt === 'string' ? { m: 'ft', ft: 'm' }[alt] : undefined),
  term: (on) => Number(!on),
  baud: (baud) => (baud === 250_000 ? 500_000 : 250_000),
  data: () => 'function onTick() print(1) end',
};

/** The track list cannot be emptied, so a track of zeros counts as none. */
function withoutBlankTracks({ trackDb, ...config }) {
  const isBlank = (track) => leavesOf(track).every(({ value }) => value === 0);
  return JSON.parse(JSON.stringify({ ...config, tracks: trackDb?.tracks.filter((track) => !isBlank(track)) }));
}

const expectSame = (config, expected) => expect(withoutBlankTracks(config)).toEqual(withoutBlankTracks(expected));

test.each(MODELS)('whatever a %s holds is read, edited in one field, backed up and restored', async (model) => {
  const property = fc.asyncProperty(fc.noBias(fc.gen()), async (draw) => {
    const { setup, opened, emulator, documents, reconnect, stop } = await inTheGarage({ model });
    fromLaptop(emulator, ...anyRequests(draw, opened().held), { flashCfg: null });
    const original = await settingsOf(emulator);
    async function write() {
      setup.confirmFactors(...unconfirmedIn(opened().review));
      await setup.write();
      return settingsOf(emulator);
    }

    const file = await setup.toRcp({ withSecrets: true });
    const backup = (await documents.of(snapshotCollection).all()).at(-1);
    expect(opened().review).toEqual([]);

    let expected = original;
    for (const [key, section] of Object.entries(original)) {
      const edits = leavesOf(section).flatMap(({ path, value }) => {
        const to = (EDITS[path.at(-1)] ?? EDITS[path[0]])?.(value);
        return to === undefined ? [] : { path, to };
      });
      if (key === 'trackDb')
        edits.push({
          path: ['tracks', section.tracks.length],
          to: { id: 77, type: 0, sf: [1, 2], sec: Array(19).fill([0, 0]) },
        });
      if (edits.length === 0) continue;
      const { path, to } = edits[draw(fc.nat, edits.length - 1)];
      setup.set(sectionOf(key), [path, to]);
      expected = withValue(expected, [key, ...path], to);
      expectSame(await write(), expected);
    }

    await setup.loadSnapshot(backup.id);
    expectSame(await write(), original);

    fromLaptop(emulator, { facReset: null });
    await reconnect();
    await setup.load(await readRcp(fileOf(file)));
    await write();
    expectSame(await afterPowerCycle(emulator), original);
    await stop();
  });
  await fc.assert(property, { numRuns, endOnFailure: true });
});

test("whatever one logger holds goes, as the vendor's app would save it, onto any other", async () => {
  const models = fc.constantFrom(...MODELS);
  const property = fc.asyncProperty(fc.noBias(fc.gen()), models, models, async (draw, from, to) => {
    const [theirs, ours] = [await onTheBench({ model: from, serial: 'OTHER' }), await onTheBench({ model: to })];
    fromLaptop(theirs.emulator, ...anyRequests(draw, theirs.held));
    const saved = await settingsOf(theirs.emulator);
    await ours.write({ ...saved, ...theirs.logger.replies });
    expect((await afterPowerCycle(ours.emulator)).sdLogCtrlCfg.start.gt).toBe(saved.sdLogCtrlCfg.start.gt);
  });
  await fc.assert(property, { numRuns: 5 * numRuns, endOnFailure: true });
});

test('an edit and a restore move no factor that is known, and by at most 0.5% one that is not asked about', async () => {
  const factor = fc
    .tuple(fc.integer({ min: 1, max: 999 }), fc.constantFrom(2 ** 10, 2 ** 16, 2 ** 26, -1e5))
    .map(([steps, per]) => steps / per);
  // A divider that prints as 0 cannot be told from none.
  const div = factor.filter((value) => Math.abs(value) > 0.00001);
  const mappings = fc.array(fc.record({ mult: factor, div, offset: fc.nat(1) }), { minLength: 1 });
  const property = fc.asyncProperty(fc.noBias(mappings), fc.boolean(), async (drawn, hasOwnFile) => {
    const chans = drawn.map((entry, at) => ({ ...BLANK_MAPPING, ...entry, nm: `Signal${at}` }));
    const { attach } = wiredTo({ sense: () => ({ batteryVolts: 13 }) });
    let firmware;
    const first = await inTheGarage({ source: { attach: (logger) => attach((firmware = logger)) } });
    const inMemory = () =>
      firmware.settings.canChan.slots.slice(0, chans.length).flatMap(({ mult, div }) => [mult, div]);
    fromLaptop(first.emulator, ...mappingsWrite(...chans));
    const original = inMemory();
    await first.setup.readAgain();
    const backup = (await first.documents.of(snapshotCollection).all()).at(-1);
    if (hasOwnFile) {
      await first.setup.load({ canChanCfg: { chans } });
      first.setup.confirmFactors(...unconfirmedIn(first.opened().review));
      await first.setup.write();
    }

    const { setup, opened, stop } = await first.restartApp();
    setup.set(mappingSection, [['chans', 0, 'sr'], 25]);
    const asked = opened().review[0].problems.map(
      ({ partPath, fieldPath }) => 2 * partPath[1] + (fieldPath[0] === 'div'),
    );
    setup.confirmFactors(...unconfirmedIn(opened().review));
    for (const step of [setup.write, () => setup.loadSnapshot(backup.id).then(setup.write)]) {
      await step();
      const shifts = inMemory().map((now, at) => (asked.includes(at) ? 0 : Math.abs(now / original[at] - 1)));
      if (hasOwnFile) expect(inMemory()).toEqual(original);
      else expect(Math.max(...shifts)).toBeLessThan(0.00503);
    }
    await stop();
  });
  await fc.assert(property, { numRuns: 4 * numRuns, endOnFailure: true });
});
