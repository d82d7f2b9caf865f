import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { UserError } from '../../base/errors.ts';
import { fileOf } from '../../logs/testing/logs.ts';
import { BLANK_MAPPING } from '../can/mapping.ts';
import { BLANK_PID } from '../can/pids.ts';
import { WriteError } from '../failure.ts';
import { leavesOf, withValue } from '../json.ts';
import { readPreset, withEntries, withSensor } from '../presets/presets.ts';
import { sectionOf } from '../sections/index.ts';
import { onTheBench, writesTo } from '../testing/garage.ts';
import { readRcp } from './rcp.ts';

const { held, logger, write, emulator } = await onTheBench();
const VALID = {
  ...held,
  ...logger.replies,
  canChanCfg: { en: 1, chans: [BLANK_MAPPING] },
  obd2Cfg: { en: 1, pids: [BLANK_PID] },
  trackDb: { tracks: [{ id: 1, type: 1, st: [1, 2], fin: [3, 4], sec: [[5, 6]] }] },
};

const leaves = leavesOf(VALID).map(({ path }) => path);
const anyValue = fc.oneof(
  fc.jsonValue({ maxDepth: 2 }),
  fc.integer({ min: -2, max: 70 }),
  fc.integer(),
  fc.integer({ min: -1e8, max: 1e8 }).map((value) => value / 1000),
  fc.string({ unit: 'binary', maxLength: 6 }),
  fc.string(),
  fc.constantFrom(...new Set(leaves.flat())),
);
const mutation = fc.tuple(fc.constantFrom(...leaves), fc.constantFrom(0, 0, 0, 1, 2), anyValue);

const refusedPlainly = (error) => expect(error).toBeInstanceOf(UserError);

test('any bytes are a setup or a preset, or are refused plainly', async () => {
  await fc.assert(
    fc.asyncProperty(fc.oneof(fc.uint8Array(), fc.json()), async (content) => {
      await readRcp(fileOf(content)).catch(refusedPlainly);
      await readPreset(fileOf(content)).catch(refusedPlainly);
    }),
  );
});

test('a damaged setup is either refused with nothing sent, or kept by the logger as it stands', async () => {
  await fc.assert(
    fc.asyncProperty(mutation, async ([leaf, up, value]) => {
      const {
        ver,
        capabilities,
        gpsCfg,
        [leaf[0]]: section,
      } = withValue(VALID, leaf.slice(0, Math.max(1, leaf.length - up)), value);
      emulator.requests.length = 0;
      await write({ ver, capabilities, gpsCfg, [leaf[0]]: section }).catch((error) => {
        if (error instanceof WriteError || !(error instanceof UserError)) throw error;
        expect(writesTo(emulator)).toEqual([]);
      });
    }),
  );
});

test('a preset with any values applies, or is refused plainly', async () => {
  const entry = fc.dictionary(fc.constantFrom(...Object.keys(BLANK_PID), 'map', '__proto__'), anyValue);
  await fc.assert(
    fc.asyncProperty(
      fc.constantFrom('analogCfg', 'obd2Cfg', 'canChanCfg'),
      fc.array(entry, { maxLength: 3 }),
      async (section, entries) => {
        await readPreset(fileOf(JSON.stringify({ loggerPreset: { id: 'a', name: 'A', section, entries } })))
          .then((preset) =>
            section === 'analogCfg'
              ? withSensor(held.analogCfg, '0', preset.entries[0])
              : withEntries(sectionOf(section), [], preset.entries),
          )
          .catch(refusedPlainly);
      },
    ),
  );
});
