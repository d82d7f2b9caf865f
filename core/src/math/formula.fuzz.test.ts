import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { channel } from '../../../test/support/testCar.ts';
import { UserError } from '../base/errors.ts';
import { createEvaluator } from './evaluator.ts';
import { createPlanner } from './plan.ts';

const channels = [channel('RPM'), channel('Oil Temp')];
const VALID = 'if(RPM > 3000 and "Oil Temp" < 90, smooth(derivative(RPM), 0.5), -integral(RPM)^2 / 1e3)';
const PIECES = [...'()[]+-*/^%!?:,.;"\'=<> 019e', 'RPM', 'Out', 'this', 'pi', 'smooth(', 'integral(', ' or ', '1e999'];

const soup = fc.array(fc.constantFrom(...PIECES), { maxLength: 12 }).map((pieces) => pieces.join(''));
const mutated = fc
  .tuple(fc.nat(VALID.length), fc.nat(8), soup)
  .map(([at, cut, added]) => VALID.slice(0, at) + added.slice(0, 3) + VALID.slice(at + cut));

test('any text is a formula that gives a number or a gap, or is refused with a place inside it', async () => {
  await fc.assert(
    fc.property(fc.oneof(fc.string({ unit: 'binary' }), soup, mutated), (formula) => {
      const definition = { id: 'out', name: 'Out', formula, inputUnits: [], units: '', precision: 1 };
      let step;
      try {
        step = createPlanner([definition], channels)(definition);
      } catch (error) {
        expect(error).toBeInstanceOf(UserError);
        expect(error.at ?? 0).toBeGreaterThanOrEqual(0);
        expect(error.at ?? 0).toBeLessThanOrEqual(formula.length);
        return;
      }
      const { take, results } = createEvaluator([step]);
      for (const tMs of [0, 100, 100, 200]) take({ tMs, channels, values: Float64Array.of(tMs * 40, 80) });
      expect(Math.abs(results[0].value)).not.toBe(Infinity);
    }),
  );
});
