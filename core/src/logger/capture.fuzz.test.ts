import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { UserError } from '../base/errors.ts';
import { parseAddress, tidyAddress } from '../links/address.ts';
import { LOGGER_ON_WIFI, readBeacon } from './address.ts';
import { identityOf } from './identity.ts';
import { pushOf, saysLogging } from './status.ts';
import { line, listOf, numbered, readCapture, sparse } from './testing/wire.ts';

const value = fc.option(fc.integer({ min: -1e6, max: 1e6 }).map((hundredths) => hundredths / 100));
const drive = fc
  .integer({ min: 1, max: 100 })
  .chain((count) => fc.array(fc.array(value, { minLength: count, maxLength: count }), { minLength: 1, maxLength: 4 }));
const captureOf = (rows) =>
  Buffer.from(line({ meta: listOf(numbered(rows[0].length)) }) + rows.map((row) => line(sparse(row))).join(''));

function expectOnlyNumbers({ frames }) {
  expect(frames.flatMap(Object.values).filter((shown) => !Number.isFinite(shown))).toEqual([]);
}

function resultOrUserError(work) {
  try {
    return work();
  } catch (error) {
    expect(error).toBeInstanceOf(UserError);
  }
}

test('any drive reads back exactly, behind any noise and cut anywhere', async () => {
  await fc.assert(
    fc.property(drive, fc.uint8Array(), fc.nat(), (rows, noise, cut) => {
      const bytes = captureOf(rows);
      const at = cut % bytes.length;
      expect(readCapture(noise, '\n', bytes.subarray(0, at), bytes.subarray(at)).frames).toEqual(
        rows.map((row) =>
          Object.fromEntries(row.flatMap((each, index) => (each === null ? [] : [[`C${index}`, each]]))),
        ),
      );
    }),
  );
});

test('damaged bytes never give a value that is not a number', async () => {
  const byte = fc.oneof(fc.nat(255), fc.constantFrom(...Buffer.from('e-,."[]{}\n9')));
  await fc.assert(
    fc.property(drive, fc.array(fc.tuple(fc.nat(), byte), { maxLength: 5 }), (rows, changes) => {
      const bytes = captureOf(rows);
      for (const [at, changed] of changes) bytes[at % bytes.length] = changed;
      expectOnlyNumbers(readCapture(bytes));
    }),
  );
});

test('messages of any shape are read or ignored', async () => {
  const anything = fc.jsonValue({ maxDepth: 3 });
  const keys = ['t', 'meta', 'd', 'nm', 'prec', 'name', 'major', 'flags', 'channels', 'logging', 'id', 'message'];
  const fields = fc.dictionary(fc.constantFrom(...keys), anything);
  const names = fc.constantFrom('s', 'meta', 'status', 'button', 'alertmessage', 'setGpsCfg');
  await fc.assert(
    fc.property(names, fc.oneof(anything, fields, fc.array(fields)), (name, body) => {
      expectOnlyNumbers(readCapture(captureOf([[1, 2]]), line({ [name]: body }), line(sparse([1, 2]))));
      expect([undefined, name]).toContain(pushOf({ name, body })?.name);
      expect([undefined, true, false]).toContain(saysLogging({ name, body }));
      resultOrUserError(() => identityOf({ ver: body, capabilities: body }));
    }),
  );
});

test('any typed address is refused plainly, or keeps its meaning when tidied', async () => {
  const { usualAddress } = LOGGER_ON_WIFI;
  const typed = fc.oneof(fc.string(), fc.ipV4(), fc.stringMatching(/^[\d.:a[\]/ ]{1,20}$/));
  await fc.assert(
    fc.property(typed, (text) => {
      const tidy = resultOrUserError(() => tidyAddress(text, LOGGER_ON_WIFI.usualAddress));
      if (tidy) expect(parseAddress(tidy, usualAddress)).toEqual(parseAddress(text, usualAddress));
    }),
  );
});

test('a stray datagram is no logger', async () => {
  await fc.assert(fc.property(fc.uint8Array(), (datagram) => readBeacon(datagram, '127.0.0.1') === undefined));
});
