import { sumBy } from 'es-toolkit';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { ruleProblems, rulesSchema } from '../../alarms/rule.ts';
import { UNIT_SYSTEMS } from '../../channels/display.ts';
import { placeOnGrid } from '../../dash/grid.ts';
import { fitsOneScreen, screensSchema } from '../../dash/screens.ts';
import { leavesOf, withValue } from '../json.ts';
import { VENDOR_FILE, vendorGauge } from '../testing/vendorFile.ts';
import { belongingsIn } from './bringOver.ts';

const brought = (appPrefs) => belongingsIn({ setup: VENDOR_FILE.rcpCfg, appPrefs }, [], UNIT_SYSTEMS.metric);

test('whatever the screens and alerts hold, what is brought over can be stored', () => {
  const paths = fc.constantFrom(...leavesOf(VENDOR_FILE.app_prefs).map(({ path }) => path));
  const values = fc.oneof(fc.jsonValue({ maxDepth: 2 }), fc.double({ noNaN: true }), fc.string({ size: 'medium' }));
  return fc.assert(
    fc.property(paths, fc.constantFrom(0, 0, 0, 1, 2, 4), values, (path, up, value) => {
      const { dashes, alerts } = brought(
        withValue(VENDOR_FILE.app_prefs, path.slice(0, Math.max(0, path.length - up)), value),
      );
      const screens = screensSchema.parse(dashes.flatMap((dash) => dash.screens));
      expect(screens.filter(({ gauges }) => !fitsOneScreen(gauges))).toEqual([]);
      for (const rule of rulesSchema.parse(alerts.flatMap((each) => each.rule ?? [])))
        expect(ruleProblems(rule)).toEqual({});
    }),
  );
});

test('gauges that lie anywhere, even on each other, all come and fill the screen', () => {
  const share = fc.integer({ min: 1, max: 20 }).map((twentieths) => twentieths / 20);
  const boxes = fc.array(fc.tuple(share, share, share, share), { minLength: 1, maxLength: 16, size: 'max' });
  return fc.assert(
    fc.property(boxes, (places) => {
      const gauges = places.map((place, at) => vendorGauge('Digital', `C${at}`, place));
      const [screen] = brought({ dashboard: { any: { gauges } } }).dashes[0].screens;
      const placed = placeOnGrid(screen.gauges, { width: 1200, height: 1200, columns: 4, gap: 0 });
      expect([placed.length, sumBy(placed, ({ width, height }) => width * height)]).toEqual([places.length, 1200 ** 2]);
    }),
  );
});
