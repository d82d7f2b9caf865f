import { laps, raceOf } from '@rtd/core/official/testing/feeds';
import { spawnSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { gunzipSync, gzipSync } from 'node:zlib';
import { afterAll, expect, test } from 'vitest';
import { hasReferenceData, referencePath } from '../../test/support/referenceData.ts';

const cwd = mkdtempSync(`${tmpdir()}/standings-`);
afterAll(() => rmSync(cwd, { recursive: true }));

function standings(feed, ...args) {
  writeFileSync(`${cwd}/feed.txt`, feed);
  return spawnSync(process.execPath, [`${import.meta.dirname}/main.ts`, 'standings', 'feed.txt', ...args], {
    cwd,
    encoding: 'utf8',
  });
}

test.skipIf(!hasReferenceData)(
  'every recorded feed gives its runs and their final order',
  () => {
    const { _rules, ...recordings } = JSON.parse(readFileSync(referencePath('timing-feed', 'expected.json'), 'utf8'));
    for (const [file, expected] of Object.entries(recordings)) {
      const { runs } = JSON.parse(
        standings(gunzipSync(readFileSync(referencePath('timing-feed', file))), '--json').stdout,
      );
      expect(runs, file).toMatchObject(
        expected.runs.map(({ name, finalOrder }) => ({
          name,
          order: finalOrder.map(({ pos, reg, cls, laps, totalMs, bestMs }) => ({
            position: pos,
            reg,
            class: cls,
            laps,
            totalMs,
            bestMs,
          })),
        })),
      );
    }
  },
  120_000,
);

test('stops are listed, a rejoin is predicted, and what cannot be answered is named', () => {
  const feed = raceOf({ 7: laps(5, 100), 8: [...laps(3, 102), 190], 9: laps(4, 104) }).join('\n');
  expect(JSON.parse(standings(feed, '--json').stdout).runs[0].stops).toEqual([{ reg: '8', lap: 4, lostMs: 88_000 }]);
  expect(JSON.parse(standings(feed, '--rejoin', '7,60', '--json').stdout)).toMatchObject({
    position: 2,
    classPosition: 2,
  });
  expect(standings(feed, '--rejoin', '5,60')).toMatchObject({
    status: 1,
    stderr: 'Car 5 has no timed lap in this feed.\n',
  });
  expect(standings(feed, '--rejoin', '7').stderr).toContain('such as 70,95');
  expect(standings(gzipSync(feed)).stderr).toContain('unpack it first');
});
