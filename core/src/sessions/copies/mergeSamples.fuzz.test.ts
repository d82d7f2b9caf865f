import { nodeSqlite } from '@rtd/cli/nodeSqlite';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { channel } from '../../../../test/support/testCar.ts';
import { testClock } from '../../../../test/support/testClock.ts';
import { blocksOf } from '../../channels/sample.ts';
import { openStorage } from '../../storage/storage.ts';
import { runsLacking } from './mergeSamples.ts';
import { batchesOf, runsOf } from './runs.ts';

const LISTS = ['psi', 'bar'].map((units) => [channel('OilPress', units), channel('Latitude')]);

/** What one copy has of a millisecond, and how its rows are cut into chunks. */
const holding = fc.record({
  has: fc.constantFrom('all', 'all', 'noPosition', 'nothing'),
  cuts: fc.array(fc.constantFrom('none', 'none', 'piece', 'chunk'), { minLength: 3, maxLength: 3 }),
});
const moment = fc.record({ rows: fc.integer({ min: 1, max: 3 }), copies: fc.tuple(holding, holding) });

function samplesAt({ rows }, index, has) {
  return Array.from({ length: has === 'nothing' ? 0 : rows }, (_, row) => ({
    tMs: 20 * index,
    channels: LISTS[Math.floor(index / 5) % 2],
    values: Float64Array.of(index + Math.floor(row / 2), has === 'all' ? 38.5 : NaN),
  }));
}

async function recordCopy(sessions, moments, which) {
  const { id } = await sessions.create({ source: 'live', status: 'recording', startedUtcMs: 0, startMs: 0 });
  const waiting = [];
  const flush = async () => {
    for (const block of blocksOf(waiting.splice(0))) await sessions.append(id, block);
  };
  for (const [index, each] of moments.entries()) {
    const { has, cuts } = each.copies[which];
    for (const [row, sample] of samplesAt(each, index, has).entries()) {
      waiting.push(sample);
      if (cuts[row] !== 'none') await flush();
      if (cuts[row] === 'chunk') await sessions.update(id, { status: 'complete' });
    }
  }
  await flush();
  return id;
}

test('two copies with any holes, cut into chunks anywhere, both come to hold all that either had', async () => {
  const { sessions } = await openStorage(nodeSqlite(), testClock());
  const lacking = (to, from) =>
    runsLacking(sessions.asSent.packed(to), runsOf(sessions.asSent.packed(from)), { clock: testClock() });
  await fc.assert(
    fc.asyncProperty(fc.array(moment, { minLength: 6, maxLength: 16 }), async (moments) => {
      const ids = [await recordCopy(sessions, moments, 0), await recordCopy(sessions, moments, 1)];
      const expected = moments.flatMap((each, index) => {
        const best = ['all', 'noPosition', 'nothing'].find((has) => each.copies.some((copy) => copy.has === has));
        return samplesAt(each, index, best).map(({ tMs, channels, values }) => [tMs, channels[0].units, ...values]);
      });
      for (const [to, from] of [ids, ids.toReversed()]) {
        for await (const batch of batchesOf(lacking(to, from))) await sessions.fill(to, batch);
        const rows = (await Array.fromAsync(sessions.blocks(to))).flatMap(({ tMs, channels, columns }) =>
          [...tMs].map((atMs, row) => [atMs, channels[0].units, columns[0][row], columns[1][row]]),
        );
        expect(rows).toEqual(expected);
        expect(await sessions.rowCount(to)).toBe(expected.length);
        expect((await sessions.get(to)).endMs).toBe(expected.at(-1)?.[0] ?? 0);
        expect(await Array.fromAsync(lacking(to, from))).toEqual([]);
      }
    }),
  );
});
