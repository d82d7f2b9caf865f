import * as fc from 'fast-check';
import { strToU8, zipSync } from 'fflate';
import { expect, test } from 'vitest';
import { UserError } from '../../base/errors.ts';
import { fileInMemory } from '../../base/files.ts';
import { gather } from './gather.ts';

const texts = ['Time,RPM\n0,900\n1,950\n'.repeat(20), 'Time,Oil\n0,90\n'];
const zip = zipSync({ 'a.csv': strToU8(texts[0]), 'in/b.csv': [strToU8(texts[1]), { level: 0 }] });
const change = fc.tuple(
  fc.nat(zip.length - 1),
  fc.constantFrom([0], [1], [8], [0x80], [255, 255], [255, 255, 255, 255], [0, 0, 0, 0]),
);

const orRefusal = (work) => work.catch((error) => void expect(error).toBeInstanceOf(UserError));

test('a zip with any bytes changed or cut off gives a member’s true content or a clear refusal', async () => {
  const keptBytes = fc.oneof(fc.constant(zip.length), fc.nat(zip.length));
  const property = fc.asyncProperty(fc.array(change, { maxLength: 4 }), keptBytes, async (changes, kept) => {
    const bytes = zip.slice();
    for (const [at, values] of changes) bytes.set(values.slice(0, bytes.length - at), at);
    const { files, isBundle } = await gather([fileInMemory('day.zip', bytes.subarray(0, kept))]);
    for (const file of isBundle ? files : []) {
      await orRefusal(file.readAt(3, 100));
      const pieces = await orRefusal(Array.fromAsync(file.read()));
      if (pieces) expect(['', ...texts]).toContain(Buffer.concat(pieces).toString());
    }
  });
  await fc.assert(property, { seed: 24, numRuns: 3000 });
});
