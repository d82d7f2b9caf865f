import { formatDelta } from '@rtd/core/channels/numbers';
import { range } from 'es-toolkit';
import { describe, expect, test } from 'vitest';
import { zoneColours } from '../dash/gauges/kinds/thermal/heat';
import { drivingThemeOf, tileThemesOf } from './palettes';

/** As WCAG 2 defines it. */
function contrast(first, second) {
  const [darker, lighter] = [first, second]
    .map((hex) => [1, 3, 5].map((at) => parseInt(hex.slice(at, at + 2), 16) / 255))
    .map((parts) => parts.map((part) => (part <= 0.04045 ? part / 12.92 : ((part + 0.055) / 1.055) ** 2.4)))
    .map(([red, green, blue]) => 0.2126 * red + 0.7152 * green + 0.0722 * blue)
    .sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

const looks = ['dark', 'daylight', 'night'].flatMap((theme) =>
  [false, true].map((colourBlind) => ({ theme, colourBlind })),
);

describe.each(looks)('$theme, colour-blind $colourBlind', (look) => {
  const theme = drivingThemeOf(look);

  test('driving digits reach a contrast of 7 on every tile', () => {
    for (const [tile, colours] of Object.entries({ plain: theme, ...tileThemesOf(theme) })) {
      for (const ink of ['text', 'good', 'bad', 'warn', 'best']) {
        expect(contrast(colours[ink], colours.surface), `${ink} on ${tile}`).toBeGreaterThanOrEqual(7);
      }
    }
  });

  test('so do tyre temperatures, from cold to hot', () => {
    for (const percent of range(101)) {
      const { ink, ground } = zoneColours(percent / 100, theme);
      expect(contrast(ink, ground), `at ${percent}%`).toBeGreaterThanOrEqual(7);
    }
  });
});

test('gain and loss differ without colour', () => {
  expect([formatDelta(-420), formatDelta(420)]).toEqual(['−0.42', '+0.42']);
});
