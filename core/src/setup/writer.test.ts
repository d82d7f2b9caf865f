import { range } from 'es-toolkit';
import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { LinkError } from '../links/problems.ts';
import { BLANK_MAPPING } from './can/mapping.ts';
import { BLANK_PID } from './can/pids.ts';
import { formatRcp } from './files/rcp.ts';
import { openConfigLink } from './reader.ts';
import { describeChange, effectsOf, reviewEdits } from './review.ts';
import { afterPowerCycle, edited, MODELS, onTheBench, writesTo } from './testing/garage.ts';
import { randomConfig } from './testing/randomConfig.ts';
import { carryOut, planWrite } from './writer.ts';

const analog = (entry) => ({ analogCfg: { 0: entry } });
const mappings = (...entries) => ({
  canChanCfg: { en: 1, chans: entries.map((entry) => ({ ...BLANK_MAPPING, ...entry })) },
});
const namesSent = (emulator) => writesTo(emulator).map(({ name }) => name);

test.each(MODELS)(
  'on a %s, a random file that differs in every section reads back equal after a power cycle',
  async (model) => {
    const property = fc.asyncProperty(fc.gen(), async (draw) => {
      const { emulator, logger, held, write } = await onTheBench({ model });
      const wanted = randomConfig(draw, held, logger.capabilities);
      for (const key of Object.keys(held)) expect(wanted[key]).not.toEqual(held[key]);
      await write(JSON.parse(formatRcp({ ...wanted, ...logger.replies }, { withSecrets: true })).rcpCfg);
      expect(await afterPowerCycle(emulator)).toEqual(wanted);
    });
    await fc.assert(property, { numRuns: fc.readConfigureGlobal().numRuns > 100 ? 200 : 3, endOnFailure: true });
  },
);

describe('a value that the logger would silently change is named, and nothing is sent', () => {
  test.each([
    [
      analog({ sr: 20 }),
      /Analog inputs, Analog1 \(analogCfg\.0\.sr\): Sample rate must be 0 \(Off\), 1 Hz, 5 Hz, .* or 1000 Hz/,
    ],
    [analog({ sr: '10' }), /Sample rate must be/],
    [analog({ nm: 'TwelveLetter' }), /Name must be at most 11 characters/],
    [analog({ nm: '' }), /Name must not be blank/],
    [analog({ ut: '°°°°' }), /Units must be at most 7 bytes/],
    [analog({ ut: 'a\u0001' }), /Units must hold only printable/],
    [analog({ ut: '\ud800' }), /Units must hold only printable/],
    [analog({ scalMod: 9 }), /Scaling must be 0 \(Volts\), 1 \(Linear\) or 2 \(Table\)/],
    [analog({ min: 10, max: 5 }), /Maximum must not be below the minimum, 10/],
    [analog({ alpha: 0 }), /Smoothing must be a number from 0.001 to 1/],
    [analog({ map: { scal: [0, 1.25, 2.501, 3.75, 5] } }), /Table point 3 must have at most 2 decimals/],
    [analog({ map: { raw: [0, 2, 1, 3, 4] } }), /Table voltages must rise/],
    [analog({ map: { raw: [0, 1, 2, 3] } }), /Table must have 5 voltages/],
    [{ gpsCfg: { sr: 100 } }, /GPS \(gpsCfg\.sr\): Sample rate must be 1 Hz, 5 Hz, 10 Hz, 25 Hz or 50 Hz/],
    [{ gpsCfg: { pos: 'on' } }, /Position must be 0 \(off\) or 1 \(on\)/],
    [{ gpsCfg: { units: { speed: 'km/h' } } }, /Speed units must be "kph" \(km\/h\) or mph/],
    [{ sdLogCtrlCfg: { en: 'on' } }, /must be false \(off\) or true \(on\)/],
    [{ sdLogCtrlCfg: { channel: 'stop' } }, /Channel watched must not be "stop"/],
    [{ lapCfg: { lapCount: { sr: 25 }, sector: { sr: 5 } } }, /Sector .* must be 25 Hz, since all lap channels/],
    [{ trackCfg: { rad: 15 } }, /Trigger radius must be a number from 1.11 m to 110.57 m/],
    [{ trackCfg: { track: { sf: [95, 0] } } }, /latitudes from -90 to 90/],
    [{ trackCfg: { track: { sec: range(20).map(() => [1, 1]) } } }, /at most 19 sector points/],
    [{ canCfg: { baud: [333_000] } }, /CAN 1 bit rate must be 100000 \(100 kbit\/s\)/],
    [mappings({ nm: 'offset' }), /Name must not be "offset"/],
    [mappings({ nm: 'last' }), /Name must not be "last"/],
    [mappings({ mult: 0 }), /Multiplier must not be 0/],
    [mappings({ subId: 128 }), /from -1 to 127/],
    [mappings({ bus: 2 }), /Bus must be 0 \(CAN 1\) or 1 \(CAN 2\)/],
    [mappings({ offset: 7, len: 2 }), /Length must be at most 1 at this offset/],
    [mappings({ type: 2 }), /Float only for a field of 32 bits/],
    [mappings({ bigEndian: 'yes' }), /Byte order must be false/],
    [mappings(...range(101).map(() => ({}))), /at most 100 mappings/],
    [{ obd2Cfg: { pids: [{ ...BLANK_PID, pid: 256 }] } }, /PID must be a whole number from 0x0 to 0xFF/],
    [{ connCfg: { btCfg: { pass: '12345' } } }, /New PIN must be 4 digits\. Nothing/],
    [{ wifiCfg: { ap: { channel: 13 } } }, /Radio channel must be a whole number from 1 to 11/],
    [{ wifiCfg: { client: { password: 'password' } } }, /Network password must not be "••••••"/],
    [{ scriptCfg: { data: 'a\n\fb' } }, /printable characters: see line 2/],
    [{ scriptCfg: { data: '-'.repeat(16_128) } }, /at most 16127 bytes/],
  ])('%#', async (file, message) => {
    const { emulator, write } = await onTheBench();
    await expect(write({ imuCfg: { 0: { sr: 50 } }, ...file })).rejects.toThrow(message);
    expect(writesTo(emulator)).toEqual([]);
  });

  test("a rate above the model's own limit", async () => {
    const { write, logger } = await onTheBench({ model: 'track' });
    await expect(write({ ...logger.replies, ...analog({ sr: 100 }) })).rejects.toThrow(/25 Hz or 50 Hz/);
  });

  test('a multiplier that reads back as 0 is not flattened by an edit to its neighbour', async () => {
    const { client, link, logger } = await onTheBench();
    await client.request('setCanChanCfg', {
      index: 0,
      ...mappings({ nm: 'Fine', mult: 1e-7 }, {}).canChanCfg,
      last: true,
    });
    const held = await link.read();
    const wanted = edited(held, ({ canChanCfg }) => (canChanCfg.chans[1].sr = 50));
    expect(() => planWrite(logger, held, wanted)).toThrow(/Fine .* Multiplier must not be 0/);
  });
});

test('only the changed inputs are sent, one to a message and without an untouched table, then flashed once', async () => {
  const { emulator, write } = await onTheBench();
  const notes = await write({ analogCfg: { 3: { sr: 1, colour: { r: 1 } }, 4: { sr: 5 } }, gpsCfg: { sr: 10 } });
  expect(namesSent(emulator)).toEqual(['setAnalogCfg', 'setAnalogCfg', 'flashCfg']);
  expect(writesTo(emulator)[0].line).not.toMatch(/map|colour/);
  expect(notes).toEqual([expect.stringContaining('analogCfg.3.colour')]);
});

test.each([0, 1, 255, 256, 257, 512, 16_127])('a script of %i bytes replaces a longer one exactly', async (bytes) => {
  const { emulator, write } = await onTheBench();
  const data = '"\\\n'.repeat(bytes).slice(0, bytes);
  await write({ scriptCfg: { data: 'x'.repeat(900) } });
  await write({ scriptCfg: { data } });
  expect((await afterPowerCycle(emulator)).scriptCfg.data).toBe(data);
});

test('a script page may end inside a character', async () => {
  const { emulator, write } = await onTheBench();
  const data = `${'-'.repeat(255)}°C, λ and 🏁`;
  await write({ scriptCfg: { data } });
  expect((await afterPowerCycle(emulator)).scriptCfg.data).toBe(data);
});

test('lists can be emptied', async () => {
  const { emulator, write } = await onTheBench();
  await write({ ...mappings({}, {}), trackDb: { tracks: [{ id: 7, type: 0, sf: [45.101349, -122.3], sec: [] }] } });
  await write({ ...mappings(), trackDb: { tracks: [] } });
  expect(await afterPowerCycle(emulator)).toMatchObject({
    canChanCfg: { chans: [] },
    trackDb: { tracks: [{ id: 0, sf: [0, 0] }] },
  });
});

describe('a logger that misbehaves', () => {
  async function writeGpsRate(meddle) {
    const { client, logger, held, emulator } = await onTheBench();
    const link = openConfigLink({ request: (...asked) => meddle(client.request, ...asked) }, logger);
    const plan = planWrite(
      logger,
      held,
      edited(held, ({ gpsCfg }) => (gpsCfg.sr = 25)),
    );
    return { emulator, outcome: await carryOut(plan, link).catch((error) => error.message) };
  }

  test('by accepting a value and keeping another is caught before anything is flashed', async () => {
    const { outcome, emulator } = await writeGpsRate((request, name, body) =>
      request(name, body && { ...body, sr: 5 }),
    );
    expect(outcome).toMatch(/^Could not write GPS\. Sample rate reads back as 5 Hz, not 25 Hz\./);
    expect(namesSent(emulator)).not.toContain('flashCfg');
  });

  test('by forgetting a section just before the flash is caught after it', async () => {
    const { outcome } = await writeGpsRate(async (request, name, body) => {
      if (name === 'flashCfg') await request('setGpsCfg', { ...(await request('getGpsCfg')), sr: 10 });
      return request(name, body);
    });
    expect(outcome).toMatch(/^Could not write GPS\. Sample rate reads back as 10 Hz/);
  });

  test('by failing to tell one section gives no setup with a hole in it', async () => {
    const { emulator, link } = await onTheBench();
    emulator.refuse('getLapCfg', -99);
    await expect(link.read()).rejects.toThrow(/The logger refused/);
  });

  test('by meeting getCfg with silence is read section by section', async () => {
    const { outcome } = await writeGpsRate((request, name, body) =>
      name === 'getCfg' ? Promise.reject(new LinkError('silent')) : request(name, body),
    );
    expect(outcome.gpsCfg.sr).toBe(25);
  });
});

test('fields that newer firmware adds go back unchanged and in place', async () => {
  const { logger, held: factory } = await onTheBench();
  const held = { ...factory, gpsCfg: { constellations: ['gps', 'galileo'], ...factory.gpsCfg } };
  const { steps } = planWrite(
    logger,
    held,
    edited(held, ({ gpsCfg }) => (gpsCfg.sr = 25)),
  );
  expect(JSON.stringify(steps[0].bodies)).toMatch(
    /^\[\{"constellations":\["gps","galileo"\],"sr":25,"pos":1,.*"units":\{.*\}\}\]$/,
  );
});

test('firmware before 2.19.0 is read but never written', async () => {
  const { write, emulator, held } = await onTheBench({ firmware: '2.18.5' });
  expect(held.gpsCfg.sr).toBe(10);
  await expect(write({ gpsCfg: { sr: 25 } })).rejects.toThrow(/read-only on firmware 2\.18\.5/);
  expect(writesTo(emulator)).toEqual([]);
});

describe('the review', () => {
  async function reviewOf(edit) {
    const { held: factory, logger } = await onTheBench();
    const held = { ...factory, ...mappings({ nm: 'Gear' }, { nm: 'TPS' }, { nm: 'Brake' }) };
    const review = reviewEdits(held, edited(held, edit), logger.capabilities);
    return {
      changes: review.flatMap(({ changes }) => changes.map(describeChange)),
      cautions: [...review.flatMap(({ warnings }) => warnings), ...effectsOf(review)]
        .map(({ title }) => title)
        .join(' '),
    };
  }

  test.each([
    [(config) => config.canChanCfg.chans.shift(), ['Gear, CAN 1 0x100: Removed'], /stall/],
    [(config) => config.canChanCfg.chans.reverse(), ['Order: Changed'], /lap count/],
    [
      (config) => (config.canChanCfg.chans[1].nm = 'Speed'),
      ['Speed, Name: TPS to Speed'],
      /More than one channel is named Speed/,
    ],
    [
      (config) => (config.canCfg.baud[0] = 250_000),
      ['CAN 1 bit rate: 500 kbit/s to 250 kbit/s'],
      /^3 channels use CAN 1, including Gear\.$/,
    ],
    [(config) => (config.gpsCfg.sr = 25), ['Sample rate: 10 Hz to 25 Hz'], /restart is needed/],
    [(config) => (config.gpsCfg.speed = 0), ['Speed: On to Off'], /Logging watches Speed/],
    [(config) => (config.gpsCfg.units.speed = 'kph'), ['Speed units: mph to km/h'], /thresholds are not converted/],
    [(config) => (config.trackCfg.autoDetect = 0), ['Find the track automatically: On to Off'], /best lap are cleared/],
    [(config) => (config.analogCfg[0].map.scal[2] = 60), ['Analog1, Table: 2.5 V = 2.5 to 2.5 V = 60'], /lap count/],
    [(config) => (config.wifiCfg.ap.encryption = 'wpa2'), ['Security: Open to WPA2'], /at least 8 characters/],
    [(config) => (config.connCfg.telCfg.deviceId = 'KEY'), ['Streaming key: None to ••••••'], /lap count/],
  ])('says old beside new, and what else follows: %#', async (edit, changes, cautions) => {
    expect(await reviewOf(edit)).toEqual({ changes, cautions: expect.stringMatching(cautions) });
  });
});
