import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { UserError } from '../../base/errors.ts';
import { reviewEdits } from '../review.ts';
import { onTheBench } from '../testing/garage.ts';
import { readDbcInSteps } from './dbc.ts';
import { parseBytes } from './mapping.ts';

const VALID = `BO_ 513 Engine: 8 ECU
 SG_ Page M : 0|8@1+ (1,0) [0|0] "" X
 SG_ CoolantTemperature m1 : 15|12@0- (0.00390625,-40) [-40|215] "°C" X
 SG_ offset : 32|32@1+ (1,0) [0|2] "min" X
CM_ SG_ 513 Page "Two
lines";
SIG_VALTYPE_ 513 offset : 1;`;

const { held, logger } = await onTheBench();
const piece = fc.oneof(
  fc.string({ unit: 'binary', maxLength: 3 }),
  fc.constantFrom(...'019-.|@"\n :m', 'e30', 'e-30', 'e999', '99999'),
);
const mutated = fc
  .array(fc.tuple(fc.nat(VALID.length), fc.nat(3), piece), { maxLength: 4 })
  .map((edits) => edits.reduce((text, [at, cut, added]) => text.slice(0, at) + added + text.slice(at + cut), VALID));

test('any text gives mappings that the logger can hold, reasons, or a plain refusal', () => {
  return fc.assert(
    fc.property(fc.oneof(fc.string({ unit: 'binary' }), mutated, mutated), (text) => {
      let signals;
      try {
        signals = [...readDbcInSteps(text)].flat();
      } catch (error) {
        return void expect(error).toBeInstanceOf(UserError);
      }
      const canChanCfg = { en: 1, chans: signals.flatMap(({ mapping }) => mapping ?? []) };
      expect(reviewEdits(held, { ...held, canChanCfg }, logger.capabilities)[0].problems).toEqual([]);
      expect(signals.every(({ mapping, reason }) => mapping || reason)).toBe(true);
    }),
  );
});

test('any typing is at most eight bytes, or none', () => {
  return fc.assert(
    fc.property(fc.string({ unit: fc.constantFrom(...'0x9aFg ,-') }), (typed) => {
      const bytes = parseBytes(typed) ?? [];
      expect(bytes.length <= 8 && bytes.every((byte) => byte >= 0 && byte < 256)).toBe(true);
    }),
  );
});
