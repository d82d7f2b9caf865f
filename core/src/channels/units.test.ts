import { range } from 'es-toolkit';
import { expect, test } from 'vitest';
import { displayOf, formatMeasure, UNIT_SYSTEMS } from './display.ts';
import { UNITS } from './units.ts';

const { metric, imperial } = UNIT_SYSTEMS;

test.each([
  [5, 'L', 0, '1.3 gal'],
  [10, 'KPa', 0, '1.5 psi'],
  [254, 'mm', 0, '10.00 in'],
  [23.5, 'L/100km', 1, '9.99 gal/100mi'],
  [400, 'Nm', 0, '295 lb-ft'],
  [100, 'kW', 0, '134 hp'],
  [127, 'mm/s', 0, '5.00 in/s'],
  [2.5, 'L/lap', 1, '0.66 gal/lap'],
  [10, '°C/min', 0, '18 °F/min'],
  [373.15, 'K', 0, '212 °F'],
])('%d %s to %d decimals keeps its resolution as %s', (value, units, precision, shown) => {
  expect(formatMeasure(value, units, precision, imperial)).toBe(shown);
});

test('in any units, readings that are two steps apart never look the same', () => {
  for (const { label: units } of UNITS) {
    for (const choice of [metric, imperial, { ...metric, pressure: 'kPa' }]) {
      const texts = range(0, 200, 2).map(displayOf({ units, precision: 0 }, choice).format);
      expect(new Set(texts).size, units).toBe(100);
    }
  }
});
