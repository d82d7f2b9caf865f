import { chunk, range } from 'es-toolkit';
import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { hasReferenceData, referencePath } from '../../../test/support/referenceData.ts';
import { opened } from '../analysis/testing/opened.ts';
import { UNIT_SYSTEMS } from '../channels/display.ts';
import { freshStorage, importWith } from '../logs/testing/logs.ts';
import { freshStarts, readFindings } from './findings.ts';
import { engineLog } from './testing/season.ts';
import { describeFinding } from './wording.ts';

async function season(days) {
  const storage = await freshStorage();
  const findingsOf = (id) => readFindings(storage, id, { clock: storage.clock });
  async function add(day) {
    const { session } = await opened(engineLog({ laps: 4, ...day }), { storage });
    await storage.sessions.update(session.id, { whose: 'own' });
    return { session, findings: await findingsOf(session.id) };
  }
  const all = [];
  for (const [day, faults] of days.entries()) all.push(await add({ day, ...faults }));
  return { storage, add, all, findingsOf };
}

test('a slow loss of a tenth of the oil pressure is flagged, and stays so until it is called normal', async () => {
  const { storage, all, findingsOf } = await season(range(10).map((day) => ({ oilLoss: (0.1 * day) / 9 })));
  expect(all.slice(0, 4).flatMap(({ findings }) => findings)).toEqual([]);
  const [finding, ...others] = all[9].findings;
  // The first three sessions had lost 1.1% between them.
  expect([finding.kind, Math.abs(finding.loss - 0.09) < 0.035, others]).toEqual(['oilPressure', true, []]);
  expect(describeFinding(finding, UNIT_SYSTEMS.metric).detail).toMatch(
    /at \d+ RPM with the oil at \d+ °C.*3 sessions from \d+ Apr/,
  );

  const { id, startedUtcMs } = all[9].session;
  await (await storage.sessions.settingsOf(id)).set(freshStarts, [startedUtcMs]);
  expect(await findingsOf(id)).toEqual([]);
}, 30_000);

test('a healthy season says nothing, and each fault after it is told alone', async () => {
  const { storage, add, all } = await season(range(10).map(() => ({ seed: 2 })));
  expect(all.flatMap(({ findings }) => findings)).toEqual([]);

  const faults = [
    [{ starvedTo: 0.5 }, /^Oil pressure dips in corners.* To 4\d%/],
    [{ hotterC: 14 }, /^Coolant runs hotter/],
    [{ volts: 12.6 }, /^Charging is low: 12\.[567] V/],
    [{ overRev: 7800 }, /^Revs reached 7800 RPM Usually no more than 64\d\d/],
    [{ oilLoss: 0.3, without: ['OilTemp'] }, /^$/],
  ];
  for (const [index, [fault, told]] of faults.entries()) {
    const { session, findings } = await add({ day: 10 + index, seed: 2, ...fault });
    const words = findings.map((finding) => Object.values(describeFinding(finding, UNIT_SYSTEMS.metric)).join(' '));
    expect([words.length <= 1, words.join()]).toEqual([true, expect.stringMatching(told)]);
    await storage.sessions.remove(session.id);
  }
}, 30_000);

test.skipIf(!hasReferenceData)(
  'a real engine, cut into six sessions, has not changed until its pressure is turned down',
  async () => {
    const [header, ...lines] = readFileSync(referencePath('logs/racecapture/rc_adj.log'), 'utf8').trim().split(/\r?\n/);
    const parts = chunk(lines, Math.ceil(lines.length / 6));
    const OIL = 7;
    const worn = parts[4].map((line) =>
      line
        .split(',')
        .map((cell, at) => (at === OIL && cell ? Math.round(0.8 * cell) : cell))
        .join(),
    );
    const [storage, found] = [await freshStorage(), []];
    for (const [day, part] of [...parts, worn].entries()) {
      const { session } = await importWith({ storage }, [header, ...part].join('\n'));
      await storage.sessions.update(session.id, {
        whose: 'own',
        hasDate: true,
        startedUtcMs: Date.UTC(2020, 5, day + 1),
      });
      found.push((await readFindings(storage, session.id, { clock: storage.clock })).map(({ kind }) => kind).join());
    }
    expect(found).toEqual(['', '', '', '', '', '', 'oilPressure']);
  },
  60_000,
);
