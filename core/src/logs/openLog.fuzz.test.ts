import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { UserError } from '../base/errors.ts';
import { channelSchema } from '../channels/channel.ts';
import { readAll } from './testing/logs.ts';
import { SAMPLES } from './testing/samples.ts';

const TROUBLE = [...',;\t \n\r"|.-+#<>$*:\0', 'E+99', '1e999', '9'.repeat(25), '[data]', '__proto__', ''];
const edits = fc.array(fc.tuple(fc.nat(), fc.nat(12), fc.oneof(fc.constantFrom(...TROUBLE), fc.string())), {
  maxLength: 6,
});

function edited(text, [at, removed, added]) {
  const from = at % (text.length + 1);
  return text.slice(0, from) + added + text.slice(from + removed);
}

/** Gives whether it was read. */
async function expectSoundOrRefused(content, pieceBytes) {
  const outcomeOf = (bytes?) =>
    readAll(content, bytes).catch((error) => (error instanceof UserError ? error.message : Promise.reject(error)));
  const outcome = await outcomeOf();
  expect(await outcomeOf(pieceBytes)).toEqual(outcome);
  if (typeof outcome === 'string') return false;
  const { tMs, channels } = outcome;
  expect(tMs[0]).toBe(0);
  expect(tMs.every((atMs, row) => Number.isSafeInteger(atMs) && atMs >= (tMs[row - 1] ?? 0))).toBe(true);
  expect(
    new Set(
      channelSchema
        .array()
        .parse(channels)
        .map(({ name }) => name),
    ).size,
  ).toBe(channels.length);
  return true;
}

const pieceSizes = fc.integer({ min: 7, max: 200 });

test.for(Object.keys(SAMPLES))('a damaged %s file reads soundly or is refused, however it is cut', async (id) => {
  const outcomes = { read: 0, refused: 0 };
  await fc.assert(
    fc.asyncProperty(edits, pieceSizes, async (changes, bytes) => {
      const wasRead = await expectSoundOrRefused(changes.reduce(edited, SAMPLES[id]), bytes);
      outcomes[wasRead ? 'read' : 'refused']++;
    }),
  );
  // Half of a sample is its header, where damage may be fatal. Elsewhere it costs only a row.
  expect(outcomes.read).toBeGreaterThan(outcomes.refused / 2);
});

test('damaged UTF-16 reads soundly or is refused, however it is cut', () =>
  fc.assert(
    fc.asyncProperty(edits, pieceSizes, fc.nat(5), async (changes, bytes, cut) => {
      const whole = Buffer.from(`\ufeff${changes.reduce(edited, SAMPLES.csv)}`, 'utf16le');
      await expectSoundOrRefused(whole.subarray(0, whole.length - cut), bytes);
    }),
    { numRuns: 40 },
  ));

test.for([
  'Lap,Time (s),Latitude,Longitude,Speed',
  'Time,LapTime,Latitude,Longitude,Speed (mph)',
  'Time,GPS_Update,GPS_Delay,Latitude,Longitude',
  'a,b,c,d,e',
])('any numbers under %s read soundly or are refused', (header) => {
  const cell = fc.oneof(
    fc.nat(3),
    fc.nat(3000).map((tenths) => tenths / 10),
    fc.constantFrom('', '∞', '1e13', '-5', '0:01'),
  );
  const rows = fc.array(fc.array(cell, { minLength: 5, maxLength: 5 }), { maxLength: 30, size: 'max' });
  return fc.assert(
    fc.asyncProperty(rows, pieceSizes, async (cells, bytes) => {
      await expectSoundOrRefused(`${header}\n${cells.join('\n')}\n`, bytes);
    }),
    { numRuns: 40 },
  );
});

test('random bytes read soundly or are refused', () =>
  fc.assert(
    fc.asyncProperty(
      fc.oneof(fc.uint8Array({ maxLength: 300 }), fc.string({ unit: fc.constantFrom(...TROUBLE, 'Time', '1') })),
      pieceSizes,
      async (content, bytes) => void (await expectSoundOrRefused(content, bytes)),
    ),
  ));

test('every spelling of a number reads as JavaScript reads it', () =>
  fc.assert(
    fc.asyncProperty(
      fc.array(fc.stringMatching(/^[+-]?\d{1,18}(\.\d{1,18})?([eE][+-]\d\d)?$/), { minLength: 1 }),
      async (cells) => {
        // Twice, since the first cell of a finer precision takes another path than the rest.
        const twice = [...cells, ...cells];
        const { values } = await readAll(`Time (s),Value\n${twice.map((cell, row) => `${row},${cell}\n`).join('')}`);
        expect(values.Value).toEqual(twice.map((cell) => Number(cell) + 0));
      },
    ),
  ));
