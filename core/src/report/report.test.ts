import { mean, range, sum } from 'es-toolkit';
import { readFileSync } from 'node:fs';
import { describe, expect, test } from 'vitest';
import { hasReferenceData, referencePath } from '../../../test/support/referenceData.ts';
import { STATISTIC_NAMES } from '../analysis/statistics.ts';
import { wholeOf } from '../analysis/stretch.ts';
import { opened } from '../analysis/testing/opened.ts';
import { ovalLog } from '../analysis/testing/ovalLog.ts';
import { UNIT_SYSTEMS } from '../channels/display.ts';
import { realLog } from '../channels/testing/realLogs.ts';
import { checkLimit, limitedTo, problemWith } from '../math/limit.ts';
import { csvOf, readLines, sortedBy, trendOf } from './cells.ts';
import { columnsOf } from './columns.ts';
import { cornerRows, lapRows, seasonRows, withAlarms } from './rows.ts';

const { metric, imperial } = UNIT_SYSTEMS;

async function reportOf(
  reader,
  rows,
  statistics,
  { formula = '', units = metric, sessionId = rows[0].sessionId } = {},
) {
  const all = await reader.channels(sessionId);
  const channels = Object.keys(statistics).map((name) => all.find((channel) => channel.name === name));
  const columns = columnsOf(channels, { statistics }, units);
  const limited = formula ? limitedTo(checkLimit({ formula, inputUnits: [] }, all, units).ready, reader) : reader;
  const lines = await readLines(limited, rows, columns, units);
  return { columns, lines, values: lines.map(({ cells }) => cells.map((cell) => cell && cell.value)) };
}

describe.skipIf(!hasReferenceData)('rc_adj.log, against plain arithmetic on its text', () => {
  const FILE = 'racecapture/rc_adj.log';

  /** Each reading of the channel in a span, with the latest RPM at the time. */
  function readingsOf(name) {
    const [header, ...lines] = readFileSync(referencePath('logs', FILE), 'utf8').trim().split(/\r?\n/);
    const names = header.split(',').map((cell) => cell.split('"')[1]);
    let rpm = NaN;
    return lines.flatMap((line) => {
      const cells = line.split(',');
      if (cells[names.indexOf('RPM')]) rpm = Number(cells[names.indexOf('RPM')]);
      const cell = cells[names.indexOf(name)];
      return cell ? { tMs: Number(cells[0]), value: Number(cell), rpm } : [];
    });
  }

  test.for([
    ['OilPress', '', 1],
    ['OilPress', 'RPM > 3000', 1],
    ['Coolant', '', 1],
    ['Speed', 'RPM > 5000', 0.2],
  ])('%s %s', { timeout: 30_000 }, async ([name, formula, stepS]) => {
    const { sessions, session, laps } = await realLog(FILE);
    const rows = lapRows(wholeOf(session), laps).filter(({ ordinal }) => ordinal);
    const { lines } = await reportOf(sessions, rows, { [name]: STATISTIC_NAMES }, { formula, units: imperial });
    const readings = readingsOf(name).filter(({ rpm }) => !formula || rpm > Number(formula.split('>')[1]));
    expect(lines.length).toBeGreaterThan(30);
    for (const { row, cells } of lines) {
      const inLap = readings.filter(
        ({ tMs }) => row.fromMs <= tMs + session.startMs && tMs + session.startMs < row.toMs,
      );
      const values = inLap.map(({ value }) => value);
      const sorted = values.toSorted((a, b) => a - b);
      const below = (share) => sorted[Math.ceil(share * sorted.length - 1e-9) - 1];
      const expected = {
        ...{ min: sorted[0], max: sorted.at(-1), range: sorted.at(-1) - sorted[0], mean: mean(values) },
        ...{ low: below(0.05), median: below(0.5), high: below(0.95), time: values.length * stepS },
        ...{ start: values[0], end: values.at(-1), change: values.at(-1) - values[0] },
        deviation: Math.sqrt(mean(values.map((value) => (value - mean(values)) ** 2))),
      };
      const found = Object.fromEntries(STATISTIC_NAMES.map((statistic, index) => [statistic, cells[index].value]));
      expect(found, row.label).toEqual(
        Object.fromEntries(Object.entries(expected).map(([key, value]) => [key, expect.closeTo(value, 6)])),
      );
      expect(cells[0].atMs - session.startMs).toBe(inLap.find(({ value }) => value === sorted[0]).tMs);
    }
  });
});

describe('on an oval', async () => {
  const apexes = [20, 20, 20, 10, 20, 20];
  const { reader, storage, session, laps, compare } = await opened(ovalLog(apexes.map((apexMps) => [{ apexMps }])));
  const rows = lapRows(wholeOf(session), laps);

  test('each lap has its figures, and the odd one stands out, sorts first and does not tilt the trend', async () => {
    const { lines, values } = await reportOf(reader, rows, { Speed: ['min', 'mean', 'max'] });
    const lapKm = (1200 + 100 * Math.PI) / 1000;
    expect(values[4]).toEqual([36, expect.closeTo(lapKm / (laps[3].timeMs / 3_600_000), 0), 144]);
    expect(lines.flatMap(({ row, cells }) => (cells[0].unusual ? `${row.label} ${cells[0].unusual}` : []))).toEqual([
      'Lap 4 low',
    ]);
    expect(sortedBy(lines, 0, 'asc')[0].row.label).toBe('Lap 4');
    expect(trendOf(lines, 0).fit).toEqual({ first: 72, last: 72 });
  });

  test('corners share out each lap compared', async () => {
    const corners = cornerRows(await compare(laps[3], laps[0]));
    const { values } = await reportOf(reader, corners, { Speed: ['min'] });
    expect(corners.map(({ label, detail }, index) => `${label} ${detail} ${values[index]}`)).toEqual([
      'Turn A Lap 4 36',
      'Turn A Lap 1 72',
      'Turn B Lap 4 72',
      'Turn B Lap 1 72',
    ]);
    expect(sum([0, 2].map((index) => corners[index].toMs - corners[index].fromMs))).toBeCloseTo(
      laps[3].endMs - laps[3].startMs,
    );
  });

  test('what a limit leaves empty has no value, sorts last and exports blank', async () => {
    const { columns, lines, values } = await reportOf(
      reader,
      rows.slice(3, 5),
      { Brake: ['max'] },
      { formula: 'Speed < 50' },
    );
    expect(values).toEqual([[null], [60]]);
    expect(csvOf(sortedBy(lines, 0, 'asc'), columns, '=1')).toBe(
      '"","","Brake max (bar) while =1"\n"Lap 4","",60\n"Lap 3","",\n',
    );
  });

  test('a limit keeps the units that it was typed in, and tells of a channel that a session lacks', async () => {
    const channels = await reader.channels(session.id);
    const limit = checkLimit({ formula: 'Speed > 100', inputUnits: [] }, channels, imperial).ready;
    const holds = (each) => limitedTo(each, reader).everHolds(session.id, {});
    expect([await holds(limit), await holds({ ...limit, inputUnits: [] })]).toEqual([false, true]);
    const elsewhere = { formula: 'RPM > 3000', inputUnits: [] };
    expect([problemWith(elsewhere, channels), await holds(elsewhere)]).toEqual([
      expect.stringContaining('"RPM"'),
      false,
    ]);
  });

  test('a season is shown in one set of units, and a session without the channel has no value', async () => {
    const dated = (day) => ({ '"Utc"|"ms"': ({ tMs }) => Date.UTC(2020, 5, day) + tMs });
    const logs = [{ '"OilTemp"|"F"': ({ half }) => (half < 0 ? 194 : 212) }, {}, { '"OilTemp"|"C"': () => 105 }];
    const ids = [];
    for (const [day, columns] of logs.entries()) {
      ids.push((await opened(ovalLog([[]], { columns: { ...dated(day + 1), ...columns } }), { storage })).session.id);
      await reader.update(ids[day], { whose: 'own' });
    }
    const season = seasonRows(await reader.get(ids[2]), await reader.list());
    const { values } = await reportOf(reader, season, { OilTemp: ['max', 'change'] }, { sessionId: ids[2] });
    expect(values).toEqual([
      [expect.closeTo(100), expect.closeTo(10)],
      [null, null],
      [105, 0],
    ]);
  });

  test('alarms are listed where they began, also after the last lap', () => {
    const alarms = [{ startMs: laps[1].startMs + 5000 }, { startMs: session.endMs }, { startMs: session.endMs + 300 }];
    const listed = withAlarms(lapRows(wholeOf(session), laps.slice(0, 2), alarms), session.id, alarms);
    expect(listed.map((row) => `${row.label}: ${row.alarms.length}`)).toEqual([
      'Before: 0',
      'Lap 1: 0',
      'Lap 2: 1',
      'After: 2',
    ]);
  });
});

test('a stuck sensor is listed under every lap whose figures it spoils', () => {
  const rows = range(4).map((index) => ({ sessionId: 'a', fromMs: 100 * index, toMs: 100 * (index + 1) }));
  const listed = withAlarms(rows, 'a', [{ side: 'stuck', startMs: 150, endMs: 250 }]);
  expect(listed.map(({ alarms }) => alarms.length)).toEqual([0, 1, 1, 0]);
});
