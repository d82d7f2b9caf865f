import { describe, expect, test } from 'vitest';
import { hasReferenceData } from '../../../test/support/referenceData.ts';
import { exportedFiles, importTexts } from '../logs/testing/logs.ts';
import { checkDraft } from '../math/draft.ts';
import { withMath } from '../math/mathReader.ts';
import { displayOf, UNIT_SYSTEMS } from './display.ts';
import { realLog } from './testing/realLogs.ts';

const { metric, imperial } = UNIT_SYSTEMS;

async function extremesOf({ sessions, session }, name, choice, reader = sessions) {
  const [{ channel, values }] = await reader.traces(session.id, [name]);
  const { format, units } = displayOf(channel, choice);
  const sorted = values.filter(Number.isFinite).sort();
  return `${format(sorted[0])} to ${format(sorted.at(-1))} ${units}`.trim();
}

const formulaOn = ({ channels }, formula, units) =>
  checkDraft({ id: 'out', name: 'Out', formula, units, inputUnits: [], precision: 1 }, [], channels, metric).ready;

describe.skipIf(!hasReferenceData)('real logs', () => {
  test.for([
    ['racecapture/rc_adj.log', 'AFR', imperial, /^7\.39 to 22\.\d\d$/],
    ['racecapture/rc_adj.log', 'MAP', imperial, /^1\.5 to 27\.0 psi$/],
    ['racecapture/transpolis-2022-57ch.log', 'Height_RF', imperial, /^9\.17 to 10\.51 in$/],
    ['racecapture/transpolis-2022-57ch.log', 'ConsoKm', imperial, /^0\.00 to 31[56]\.\d\d gal\/100mi$/],
    ['vbo/road-america-vbox-hd2.vbo', 'Engine_Speed', metric, /^0 to 85\d\d RPM$/],
    ['vbo/road-america-vbox-hd2.vbo', 'Gear', metric, /^1 to 6$/],
    ['vbo/road-america-vbox-hd2.vbo', 'TC_Slip', metric, /^2 to 2$/],
    ['vbo/road-america-vbox-hd2.vbo', 'Throttle_Pedal', metric, /^3\.20 to 98\.40 %$/],
    ['aim/imola-motorcycle-rs2.csv', 'RPM', metric, /^0 to 16\d{3} rpm$/],
    ['racechrono/tianma-one-lap-v3.csv', 'rpm', metric, /^35\d\d to 70\d\d rpm$/],
    ['racechrono/tianma-one-lap-v3.csv', 'latitude', metric, /^31\.\d{7} to 31\.\d{7} deg$/],
  ])('%s shows %s in the right units and decimals', async ([file, name, choice, shown]) => {
    expect(await extremesOf(await realLog(file), name, choice)).toMatch(shown);
  });

  test("Imola's heights, which are metres labelled cm, are exported as metres", async () => {
    const [, height] = /<ele>([\d.]+)/.exec(await (await realLog('aim/imola-motorcycle-rs2.csv')).exportAs('gpx'));
    expect(Number(height)).toBeGreaterThan(18);
  });

  test("Sonoma's oil over water reads as the logger's own degrees do, also once exported and imported", async () => {
    const log = await realLog('racecapture/sonoma.log');
    const [oil, water] = await log.sessions.traces(log.session.id, ['OilTemp', 'EngineTemp']);
    const reader = withMath(log.sessions, () => [formulaOn(log, 'OilTemp - EngineTemp', '°C')]);
    const again = await importTexts(...(await exportedFiles({ ...log, reader, title: '' }, { kind: 'racecapture' })));
    for (const [from, { session }] of [
      [reader, log],
      [again.sessions, again],
    ]) {
      const [{ channel, values }] = await from.traces(session.id, ['Out']);
      const { toShown, units } = displayOf(channel, imperial);
      expect([toShown(values.at(-1)), units]).toEqual([
        expect.closeTo(oil.values.at(-1) - water.values.at(-1), 0),
        '°F',
      ]);
    }
  });

  test("RPM / Speed, written at Sonoma, draws on Imola's GPS_Speed", async () => {
    const ratio = formulaOn(await realLog('racecapture/sonoma.log'), 'RPM / Speed', '');
    const { sessions, session } = await realLog('aim/imola-motorcycle-rs2.csv');
    const moment = { fromMs: 300_000, toMs: 300_100 };
    const traces = await withMath(sessions, () => [ratio]).traces(session.id, ['Out', 'RPM', 'GPS_Speed'], moment);
    const [out, rpm, kmh] = traces.map(({ values }) => values[0]);
    expect(out).toBeCloseTo(rpm / kmh);
  });
});
