import { expect, test } from 'vitest';
import { withUniqueNames } from './channel.ts';
import { displayOf, formatMeasure, UNIT_SYSTEMS } from './display.ts';
import { formatClock, formatDelta, formatLapTime, formatNumber, formatSplit } from './numbers.ts';

const { metric, imperial } = UNIT_SYSTEMS;

test('values show in the chosen units, however the logger spells its own', () => {
  expect(formatMeasure(100, 'MPH', 2, metric)).toBe('160.93 km/h');
  expect(formatMeasure(100, 'kph', 0, imperial)).toBe('62 mph');
  expect(formatMeasure(212, 'F', 0, metric)).toBe('100 °C');
  expect(formatMeasure(-40, 'deg C', 0, imperial)).toBe('−40 °F');
  expect(formatMeasure(14.2, 'Volts', 1, imperial)).toBe('14.2 Volts');
});

test('pressure and temperature are chosen apart from the rest', () => {
  const british = { ...imperial, pressure: 'bar', temperature: '°C' };
  expect(formatMeasure(58, 'psi', 0, british)).toBe('4.0 bar');
  expect(formatMeasure(194, 'F', 0, british)).toBe('90 °C');
  expect(formatMeasure(60, 'mph', 0, british)).toBe('60 mph');
});

test("the logger's 1.78 minutes shows as 1:46.800, even when it labels them seconds", () => {
  for (const units of ['Min', 'seconds']) {
    expect(displayOf({ name: 'LapTime', units, precision: 4 }, metric).format(1.78)).toBe('1:46.800');
  }
});

test('times round up into the next minute, and a delta always has its sign', () => {
  expect(formatLapTime(119_996, 2)).toBe('2:00.00');
  expect(formatSplit(43_554)).toBe('43.55');
  expect(formatSplit(480)).toBe('0.48');
  expect(formatClock(4_325_999)).toBe('1:12:05');
  expect([430, -420, -1].map((ms) => formatDelta(ms))).toEqual(['+0.43', '−0.42', '+0.00']);
  expect([-0.004, NaN].map((value) => formatNumber(value, 2))).toEqual(['0.00', '—']);
});

test('repeated channel names stay apart without taking a name already in use', () => {
  const channels = ['RPM', 'RPM', 'RPM 2', 'RPM'].map((name) => ({ name }));
  expect(withUniqueNames(channels).map(({ name }) => name)).toEqual(['RPM', 'RPM 3', 'RPM 2', 'RPM 4']);
});
