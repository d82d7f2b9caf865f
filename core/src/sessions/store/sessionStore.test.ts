import { nodeSqlite } from '@rtd/cli/nodeSqlite';
import { range } from 'es-toolkit';
import { expect, test } from 'vitest';
import { channel } from '../../../../test/support/testCar.ts';
import { testClock } from '../../../../test/support/testClock.ts';
import { openStorage } from '../../storage/storage.ts';
import { sessionGaps } from '../gaps.ts';

const CHANNELS = [channel('RPM', '', 0), channel('Speed', 'mph', 1)];
const rpmAt = (tMs) => 3000 + ((tMs * 7) % 4001);

/** Rows every 20 ms; Speed is in every fifth. */
function rows(from, to, channels = CHANNELS) {
  const tMs = Float64Array.from(range(from, to), (row) => row * 20);
  return { channels, tMs, columns: [tMs.map(rpmAt), tMs.map((t) => (t % 100 ? NaN : t / 1000))] };
}

async function recording(status = 'recording') {
  const [sql, clock] = [nodeSqlite(), testClock()];
  const reopen = () => openStorage(sql, clock);
  const storage = await reopen();
  const { id } = await storage.sessions.create({ source: 'live', status, startedUtcMs: 0, startMs: 0 });
  const count = async (table) => (await sql.all(`SELECT count(*) AS count FROM ${table}`))[0].count;
  async function record(from, to, { sessions } = storage) {
    for (const row of range(from, to, 20)) await sessions.append(id, rows(row, row + 20));
  }
  const storedRows = async (span?) => [...(await storage.sessions.traces(id, ['RPM'], span))[0].tMs].map((t) => t / 20);
  return { ...storage, sql, clock, id, reopen, count, record, storedRows };
}

test('small appends fold into a few chunks and read back whole', async () => {
  const { sessions, id, record, count } = await recording();
  await record(0, 6000);
  await sessions.update(id, { status: 'complete' });
  const [speed, rpm] = await sessions.traces(id, ['Speed', 'Boost', 'RPM']);
  expect([...rpm.values]).toEqual(range(0, 120_000, 20).map(rpmAt));
  expect([...speed.tMs]).toEqual(range(0, 120_000, 100));
  expect([await count('chunks'), await count('tail_chunks')]).toEqual([3, 0]);
});

test('after a kill, the session has every append and carries on', async () => {
  const { id, record, reopen, clock, storedRows } = await recording();
  await record(0, 2980);
  await clock.advance(5000);
  await record(2980, 3000);
  const restarted = await reopen();
  expect(await restarted.sessions.get(id)).toMatchObject({ endMs: 59_980, updatedUtcMs: clock.utcMs() });
  await record(3000, 6000, restarted);
  expect(await storedRows()).toEqual(range(6000));
});

test('a span includes both its ends, across chunks and the tail', async () => {
  const { record, storedRows } = await recording();
  await record(0, 6000);
  expect(await storedRows({ fromMs: 50_000, toMs: 110_000 })).toEqual(range(2500, 5501));
  expect(await storedRows({ fromMs: 20, toMs: 40 })).toEqual([1, 2]);
  expect(await storedRows({ fromMs: 200_000 })).toEqual([]);
});

test('a reader that a fold overtakes gets each row once', async () => {
  const { sessions, id, record } = await recording();
  await record(0, 2000);
  const seen = [];
  for await (const block of sessions.blocks(id)) {
    if (seen.length === 0) await record(2000, 3000);
    seen.push(...block.tMs);
  }
  expect(seen).toEqual(range(0, 60_000, 20));
});

test('an append that a full disk refuses stores nothing, and works when tried again', async () => {
  const { sessions, sql, id, record, storedRows } = await recording();
  await record(0, 100);
  await sql.exec('PRAGMA max_page_count = 1');
  await expect(sessions.append(id, rows(100, 400_000))).rejects.toThrow(/full/);
  expect(await storedRows()).toEqual(range(100));
  await sql.exec('PRAGMA max_page_count = 100000');
  await sessions.append(id, rows(100, 400_000));
  expect((await storedRows()).filter((row, index) => row === index)).toHaveLength(400_000);
});

test('a damaged chunk is a marked gap, and the rest still reads', async () => {
  const { sessions, documents, sql, id, storedRows } = await recording();
  await sessions.append(id, rows(0, 24_000));
  await sql.exec('UPDATE chunks SET bytes = substr(bytes, 2) WHERE end_row = 16000');
  expect(await storedRows()).toEqual([...range(8000), ...range(16_000, 24_000)]);
  expect(await documents.of(sessionGaps, id).all()).toEqual([{ fromMs: 160_000, toMs: 319_980, cause: 'damaged' }]);
});

test('a channel whose units and precision change midway reads as one', async () => {
  const { sessions, id } = await recording();
  const speedAt = (tMs, value, ...unitsAndPrecision) => ({
    channels: [channel('Speed', ...unitsAndPrecision)],
    tMs: Float64Array.of(tMs),
    columns: [Float64Array.of(value)],
  });
  await sessions.append(id, speedAt(0, 50, 'mph', 0));
  await sessions.append(id, speedAt(100, 160.9344, 'kph', 4));
  const [speed] = await sessions.traces(id, ['Speed']);
  expect(speed.channel).toMatchObject({ units: 'mph', precision: 4 });
  expect([...speed.values]).toEqual([50, expect.closeTo(100, 9)]);
});

test('a removed session can come back until the next start, which leaves no trace of it', async () => {
  const { sessions, documents, id, record, reopen, count } = await recording();
  await record(0, 3000);
  await documents.of(sessionGaps, id).put({ fromMs: 1, toMs: 2, cause: 'link' });
  await sessions.remove(id);
  expect(await sessions.list()).toEqual([]);
  await sessions.restore(id);
  expect(await sessions.list()).toHaveLength(1);
  await sessions.remove(id);
  await reopen();
  for (const table of ['sessions', 'channel_lists', 'chunks', 'tail_chunks', 'documents'])
    expect(await count(table)).toBe(0);
});

test('an import cut short by a kill is never listed, and is gone at the next start', async () => {
  const { sessions, record, reopen, count } = await recording('importing');
  await record(0, 3000);
  expect(await sessions.list()).toEqual([]);
  await reopen();
  expect([await count('sessions'), await count('chunks')]).toEqual([0, 0]);
});

test('a field can be set back to null', async () => {
  const { sessions, id } = await recording();
  await sessions.update(id, { trackName: 'Sonoma', name: 'Heat 1' });
  await sessions.update(id, { trackName: null });
  expect(await sessions.get(id)).toMatchObject({ trackName: null, name: 'Heat 1' });
});
