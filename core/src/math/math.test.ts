import { describe, expect, test } from 'vitest';
import { channel, testCar } from '../../../test/support/testCar.ts';
import { createEvaluator } from './evaluator.ts';
import { parseFormula } from './formula.ts';
import { mathChannelsPreference } from './mathChannel.ts';
import { createPlanner, planMath } from './plan.ts';

const math = (name, formula, more = {}) => ({
  id: name,
  name,
  formula,
  inputUnits: [],
  units: '',
  precision: 2,
  ...more,
});
const CHANNELS = [channel('A'), channel('Oil Temp')];

/** Rows are [tMs, A, Oil Temp]. Gives the result at each row that has one. */
function resultsOf(formula, rows) {
  const definition = math('Out', formula);
  const { take, results } = createEvaluator([createPlanner([definition], CHANNELS)(definition)]);
  return rows.flatMap(([tMs, a, oil = NaN]) => {
    take({ tMs, channels: CHANNELS, values: Float64Array.of(a, oil) });
    return results[0].isNew ? results[0].value : [];
  });
}

describe('formulas', () => {
  test.each([
    ['1 + 2 * A', 7],
    ['-A^2', -9],
    ['(-A)^2', 9],
    ['2^A^2', 512],
    ['"Oil Temp" / a', 40],
    ['“Oil Temp” − 20', 100],
    ['A > 2 and "Oil Temp" <= 120', 1],
    ['A = 4 or not(A)', 0],
    ['A > 5 ? 10 : 20', 20],
    ['IF(A = 3, hypot(A, 4), 1 / 0)', 5],
    ['min(A, 7) + max(-A, -7)', 0],
    ['30 < "Oil Temp" < 100', 0],
    ['30 < A < 100', 0],
    ['5 > A >= 3', 1],
    ['3 = A = 3', 1],
    ['(30 < A) < 100', 1],
    ['A < 4 = A < 5', 1],
    ['A > 2 AND A < 4 Or A = 9', 1],
    ['cos(PI) * A', -3],
  ])('%s is %d', (formula, expected) => {
    expect(resultsOf(formula, [[0, 3, 120]])).toEqual([expected]);
  });

  test('division by zero is a gap, also inside a comparison', () => {
    const rows = [2, 0, 4].map((a, row) => [row * 100, a]);
    expect(resultsOf('8 / A', rows)).toEqual([4, NaN, 2]);
    expect(resultsOf('8 / A > 3', rows)).toEqual([1, NaN, 0]);
  });

  test('a slow channel is held for three seconds, and is then a gap', () => {
    expect(
      resultsOf('A + "Oil Temp"', [
        [0, 1, 100],
        [3000, 2],
        [3001, 3],
      ]),
    ).toEqual([101, 102, NaN]);
  });

  test('a smoothed sensor that dies is a gap, not its last value', () => {
    expect(
      resultsOf('A + smooth("Oil Temp", 1)', [
        [0, 1, 100],
        [3001, 3],
      ]),
    ).toEqual([101, NaN]);
  });

  test('smoothing is the mean of the last seconds', () => {
    expect(
      resultsOf(
        'smooth(A, 0.2)',
        [0, 10, 20, 60].map((a, row) => [row * 100, a]),
      ),
    ).toEqual([0, 5, 15, 40]);
  });

  test('a derivative is not flattened by a faster channel in the same formula', () => {
    const rows = [
      [0, 0, 90],
      [500, 0],
      [1000, 0, 92],
      [1500, 0],
    ];
    expect(resultsOf('derivative("Oil Temp") + A', rows)).toEqual([NaN, NaN, 2, 2]);
  });

  test('an integral skips a dropout, and restarts on its condition', () => {
    const rows = [
      [0, 2],
      [1000, 4],
      [60_000, 4],
      [61_000, 4],
      [62_000, 0],
      [63_000, 2],
    ];
    expect(resultsOf('integral(A)', rows)).toEqual([0, 3, 3, 7, 9, 10]);
    expect(resultsOf('integral(A, A = 0)', rows)).toEqual([0, 3, 3, 7, 0, 1]);
  });
});

describe('a bad formula', () => {
  test.each([
    ['', 'Expected a formula at character 1.'],
    ['A +', 'Expected expression after + at character 4.'],
    ['(A + 1', 'Unclosed ( at character 7.'],
    ['A 2', 'Expected an operator at character 3.'],
    ['A * 1,5', 'Use a point for decimals at character 6.'],
    ['A > 6,500', 'Use a point for decimals, and nothing between thousands, at character 6.'],
    ['abs(A) + b', 'Unknown channel "b" at character 10.'],
    ['1 + constructor(A)', 'Unknown function "constructor" at character 5.'],
    ['A.constructor', 'Put a name with spaces or signs in "quotes" at character 2.'],
    ['1 < A < 3 < 4', 'Join more than two comparisons with "and" at character 3.'],
    ['"A AND B"', 'Unknown channel "A AND B" at character 1.'],
    ['min(A)', 'min takes 2 values at character 1.'],
    ['smooth(A, 60.1)', 'smooth needs a number of seconds above 0 and up to 60 at character 1.'],
  ])('"%s" points to the place', (formula, message) => {
    expect(() => resultsOf(formula, [])).toThrow(message);
  });

  test('is refused past 20 brackets deep or 1,000 characters', () => {
    const nested = (depth) => `${'abs('.repeat(depth)}A${')'.repeat(depth)}`;
    expect(resultsOf(nested(20), [[0, -1]])).toEqual([1]);
    expect(() => parseFormula(nested(21))).toThrow('Nested more than 20 deep');
    expect(resultsOf(`${'A+'.repeat(499)}10`, [[0, 1]])).toEqual([509]);
    expect(() => parseFormula(`${'A+'.repeat(499)}100`)).toThrow('limit of 1000 characters');
  });

  test('names a cycle, which leaves the other math channels working', () => {
    const all = [math('X', 'Y + 1'), math('Y', 'X * 2'), math('Z', 'A')];
    expect(() => createPlanner(all, CHANNELS)(all[0])).toThrow('X uses Y uses X');
    expect(planMath(all, CHANNELS).map((step) => step.channel.name)).toEqual(['Z']);
  });
});

describe('in the car', () => {
  const SPEED = [channel('Speed', 'mph')];
  const inMps = { inputUnits: [{ name: 'Speed', units: 'm/s' }] };

  async function driveAt100Mph(seconds) {
    const car = await testCar();
    const { reader } = car.math;
    await car.preferences.set(mathChannelsPreference, [
      math('Km', 'Odometer / 1000'),
      math('Odometer', 'integral(Speed)', inMps),
      math('Lambda', 'AFR / 14.7'),
    ]);
    for (let tick = 0; tick <= seconds * 10; tick++) {
      car.send([...SPEED], [100]);
      await car.clock.advance(100);
    }
    await car.recorder.flush();
    return { ...car, reader, session: car.recorder.state.get().session };
  }

  test('gauges get math channels in the units they were written for, until the logger falls silent', async () => {
    const { readings, clock, preferences } = await driveAt100Mph(10);
    expect(readings.value('Km')).toBeCloseTo(0.44704, 6);
    await clock.advance(3500);
    expect(readings.value('Km')).toBeNaN();
    await preferences.set(mathChannelsPreference, []);
    expect(['Km', 'Odometer', 'Lambda'].filter(readings.channel)).toEqual([]);
  });

  test('a stretch of the recording reads as the gauge did then, in charts and in exports', async () => {
    const { reader, session } = await driveAt100Mph(30);
    const span = { fromMs: session.startMs + 20_000, toMs: session.startMs + 20_000 };
    expect((await reader.channels(session.id)).map(({ name }) => name)).toEqual(['Speed', 'Km', 'Odometer']);
    const [trace] = await reader.traces(session.id, ['Km'], span);
    const [block] = await Array.fromAsync(reader.blocks(session.id, span, ['Km']));
    expect([...trace.values]).toEqual([expect.closeTo(0.89408, 6)]);
    expect(block.columns).toEqual([trace.values]);
  });
});
