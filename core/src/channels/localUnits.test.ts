import { expect, test } from 'vitest';
import { loadPreferences } from '../database/preferences.ts';
import { formatMeasure, UNIT_SYSTEMS, unitsPreference } from './display.ts';
import { suggestLocalUnits, unitsFor } from './localUnits.ts';

test.for([
  [{ regionCode: 'US' }, 'imperial psi °F'],
  [{ regionCode: 'GB' }, 'imperial psi °C L'],
  [{ regionCode: 'AU' }, 'metric psi °C'],
  [{ regionCode: 'DE' }, 'metric bar °C'],
  [{ regionCode: null }, 'metric bar °C'],
  [{ regionCode: 'US', measurementSystem: 'metric', temperatureUnit: 'fahrenheit' }, 'metric bar °F'],
])('%o starts in %s', ([locale, units]) => {
  expect(Object.values(unitsFor(locale)).join(' ')).toBe(units);
});

test('a British car goes in miles an hour, and is filled in litres', () => {
  const units = unitsFor({ regionCode: 'GB' });
  const shown = (value, unit) => formatMeasure(value, unit, 0, units);
  expect([shown(161, 'km/h'), shown(10, 'gal'), shown(2, 'L/lap')]).toEqual(['100 mph', '38 L', '2 L/lap']);
});

test('units that were chosen stay', async () => {
  const preferences = await loadPreferences();
  await preferences.set(unitsPreference, { ...UNIT_SYSTEMS.metric, pressure: 'kPa' });
  await suggestLocalUnits(preferences, { regionCode: 'US' });
  expect(preferences.get(unitsPreference).pressure).toBe('kPa');
});
