import { expect, test } from 'vitest';
import { displayOf, UNIT_SYSTEMS } from '../channels/display.ts';
import { findChannel } from '../channels/findChannel.ts';
import { channelsOf } from '../channels/testing/channelsOf.ts';
import { checkDraft } from './draft.ts';
import { createEvaluator } from './evaluator.ts';
import { planMath } from './plan.ts';

const { metric, imperial } = UNIT_SYSTEMS;
const CHANNELS = channelsOf('OilTemp[F] EngineTemp[F] OilPress[psi] FuelPress[psi] Speed[mph] Flow[L/h] Raw[V]');
/** One second apart. */
const ROWS = [
  [212, 200, 60, 45, 50, 360, 4],
  [214, 200, 60, 45, 60, 360, 4],
];

const written = (formula, units, saved = [], name = 'Out') =>
  checkDraft({ id: name, name, formula, units, inputUnits: [], precision: 1 }, saved, CHANNELS, metric);

function shownInImperial({ step }) {
  const { take, results } = createEvaluator([step]);
  ROWS.forEach((values, row) => take({ tMs: 1000 * row, channels: CHANNELS, values: Float64Array.from(values) }));
  const { toShown, units } = displayOf(step.channel, imperial);
  return `${Number(toShown(results[0].value).toFixed(2))} ${units}`.trim();
}

test.each([
  ['OilTemp - EngineTemp', '°C', '14 °F'],
  ['abs(EngineTemp - OilTemp)', 'C', '14 °F'],
  ['smooth(OilTemp, 0.5) - (OilTemp + EngineTemp) / 2', '°C', '7 °F'],
  ['max(OilTemp - EngineTemp, 0)', '°C', '14 °F'],
  ['if(Speed > 0, -EngineTemp + OilTemp, 0)', '°C', '14 °F'],
  ['(OilTemp - EngineTemp) * (Speed > 0)', '°C', '14 °F'],
  ['OilTemp - 100', '°C diff', '2 °F'],
  ['60 * derivative(OilTemp)', '°C', '120 °F'],
  ['60 * derivative(OilTemp)', '°C/min', '120 °F/min'],
])('%s in %s is a difference, and reads %s', (formula, units, shown) => {
  expect(shownInImperial(written(formula, units))).toBe(shown);
});

test.each([
  ['(OilTemp + EngineTemp) / 2', '°C', '207 °F'],
  ['max(OilTemp, EngineTemp)', '°C', '214 °F'],
  ['EngineTemp + (OilTemp - EngineTemp) / 2', '°C', '207 °F'],
  ['OilTemp - 5', '°C', '205 °F'],
  ['Raw * 25', '°C', '212 °F'],
])('%s in %s is still a temperature, and reads %s', (formula, units, shown) => {
  expect(shownInImperial(written(formula, units))).toBe(shown);
});

test.each([
  ['OilTemp - EngineTemp', 'F', '14 °F'],
  ['OilTemp - EngineTemp', '', '14 °F'],
  ['(OilTemp + EngineTemp) / 2', 'F', '207 °F'],
  ['OilPress - FuelPress', 'psi', '15 psi'],
  ['derivative(Speed)', 'g', '0.46 g'],
  ['derivative(OilTemp)', 'F/min', '120 °F/min'],
  ['integral(Speed)', 'm', '80.67 ft'],
  ['integral(Flow)', 'L', '0.03 gal'],
])('%s is put in "%s" from the units that it reads, and reads %s', (formula, units, shown) => {
  expect(shownInImperial(written(formula, units))).toBe(shown);
});

test.each([
  ['OilTemp * 1.8 + 32', '°F', '214 °F'],
  ['OilTemp + 273.15', 'K', '214 °F'],
  ['(OilTemp - EngineTemp) * 9 / 5', '°F', '14 °F'],
  ['Speed / 3.6', 'm/s', '60 mph'],
  ['integral(Flow) / 3600', 'L', '0.03 gal'],
  ['integral(Flow / 3600)', 'L', '0.03 gal'],
  ['OilPress / FuelPress', '', '1.33'],
  ['OilPress > FuelPress', '', '1'],
])('%s does its own sums for "%s", and reads %s', (formula, units, shown) => {
  expect(shownInImperial(written(formula, units))).toBe(shown);
});

test('a difference stays one in the formulas that use it', () => {
  const saved = [written('OilTemp - EngineTemp', '°C', [], 'Gap').ready];
  expect(shownInImperial(written('2 * Gap', '°C', saved))).toBe('28 °F');
  expect(shownInImperial(written('EngineTemp + Gap', '°C', saved))).toBe('214 °F');
});

test('a channel added after a change of units is read like those already in the formula', () => {
  const { ready } = written('OilTemp', '°C');
  const edited = checkDraft({ ...ready, formula: 'OilTemp - EngineTemp' }, [ready], CHANNELS, imperial);
  expect(shownInImperial(edited)).toBe('14 °F');
});

test('limits and formulas that were stored in plain degrees still fit a difference', () => {
  const { ready, step } = written('OilTemp - EngineTemp', '°C', [], 'Gap');
  expect(findChannel([step.channel], { name: 'Gap', units: '°C' }).fromWanted(20)).toBe(20);
  const doubled = { ...ready, id: 'Out', name: 'Out', formula: '2 * Gap', inputUnits: [{ name: 'Gap', units: '°C' }] };
  expect(shownInImperial({ step: planMath([doubled, ready], CHANNELS)[0] })).toBe('28 °F');
});
