import { expect, test } from 'vitest';
import { backupOf } from '../../backup/backUp.ts';
import { restoreBackup } from '../../backup/restore.ts';
import { createEditor } from '../../engine/editing/editor.ts';
import { loadResults } from '../../engine/storedRecord.ts';
import { tellsPosition } from '../../privacy/positionChannels.ts';
import { sessionGaps } from '../../sessions/gaps.ts';
import { openLog } from '../openLog.ts';
import { DRIVE_UTC_MS, ecuLog, gpxLog, loggerLog, recordedWithGap } from '../testing/drive.ts';
import { fileOf, freshStorage } from '../testing/logs.ts';
import { addToSession, findMatches, matchSession } from './addToSession.ts';
import { fitInWords } from './fitReport.ts';

const card = fileOf(loggerLog({ stepMs: 20, toMs: 260_000 }), 'rc_1.log');

async function phoneWithGap() {
  const storage = await freshStorage();
  const phone = { ...storage, editor: createEditor(storage) };
  return { phone, ...(await recordedWithGap(phone)) };
}

test('the card’s log is found to be a recording’s, fills its gap and its rate, and the entries stay', async () => {
  const { phone, session, laps } = await phoneWithGap();
  const { id } = session;
  await phone.editor.editLap(id, laps.at(-1), { driver: 'Kim' });
  await phone.sessions.update(id, { name: 'Heat 2' });
  const [match] = await findMatches(phone, card);
  expect(fitInWords(match.report)).toBe(
    'rc_1.log starts 10.000 s before the session. Lined up over 3:50 by satellite time, then by the logger’s own clock. It fills 0:50 of gaps. It makes the session 0:20 longer. 0:10 of it lies outside the session, and is left out.',
  );
  await addToSession(phone, match);

  expect(await phone.sessions.list()).toMatchObject([{ id, name: 'Heat 2', startedUtcMs: DRIVE_UTC_MS + 10_000 }]);
  expect(await phone.sessions.rowCount(id)).toBe(250_000 / 20 + 1);
  expect(await phone.sessions.channels(id)).toHaveLength(6);
  expect(await phone.documents.of(sessionGaps, id).all()).toEqual([]);
  const after = (await loadResults(phone, id)).laps;
  expect(after.length).toBeGreaterThan(laps.length);
  expect(after.filter(({ hasGap }) => hasGap)).toEqual([]);
  expect(after.filter(({ driver }) => driver === 'Kim')).toMatchObject([{ timeMs: laps.at(-1).timeMs }]);
  await expect(matchSession(phone, session, card)).rejects.toThrow('in this session already');
});

test('an ECU’s file joins as another source, in few chunks, and Cancel leaves the session as it was', async () => {
  const { phone, session } = await phoneWithGap();
  const match = await matchSession(phone, session, fileOf(ecuLog({ fromMs: 37_325 })));
  const controller = new AbortController();
  await expect(
    addToSession(phone, match, { signal: controller.signal, onProgress: () => controller.abort() }),
  ).rejects.toThrow();
  expect(await phone.sessions.channels(session.id)).toHaveLength(6);

  await addToSession(phone, match);
  const [{ tMs, values }] = await phone.sessions.traces(session.id, ['Mark']);
  expect(Math.abs(tMs[0] + 10_000 - values[0])).toBeLessThan(25);
  expect((await Array.fromAsync(phone.sessions.asSent.packed(session.id))).length).toBeLessThan(8);
});

test('another day’s or another car’s file matches nothing', async () => {
  const { phone, session } = await phoneWithGap();
  for (const other of [
    loggerLog({ seed: 5, utcMs: DRIVE_UTC_MS + 3000 }),
    loggerLog({ utcMs: DRIVE_UTC_MS + 86_400_000 }),
  ]) {
    expect(await findMatches(phone, fileOf(other))).toEqual([]);
    await expect(matchSession(phone, session, fileOf(other))).rejects.toThrow('cannot be lined up');
  }
});

test('backups from before and after give the filled session, in either order', async () => {
  const { phone, session } = await phoneWithGap();
  const saved = async () => fileOf(Buffer.concat(await Array.fromAsync(backupOf(phone).content)));
  const before = await saved();
  await addToSession(phone, await matchSession(phone, session, card));
  const after = await saved();
  for (const files of [
    [before, after],
    [after, before],
  ]) {
    const other = await freshStorage();
    for (const file of files) await restoreBackup(file, other);
    expect(await other.sessions.rowCount(session.id)).toBe(250_000 / 20 + 1);
    expect(await other.documents.of(sessionGaps, session.id).all()).toEqual([]);
    expect((await loadResults(other, session.id)).laps).toEqual((await loadResults(phone, session.id)).laps);
  }
});

test('a logger’s file becomes the best source of a session that only the phone’s GPS recorded', async () => {
  const storage = await freshStorage();
  const phone = { ...storage, editor: createEditor(storage) };
  const startMs = 5000;
  const { id } = await phone.sessions.create({
    source: 'live',
    status: 'recording',
    startMs,
    startedUtcMs: DRIVE_UTC_MS,
  });
  for await (const { channels, tMs, columns } of (await openLog(fileOf(loggerLog({ stepMs: 1000 })))).blocks()) {
    const own = channels.slice(2, 5).map((channel) => ({ ...channel, source: 'phone', rateHz: 1 }));
    await phone.sessions.append(id, {
      channels: own,
      tMs: tMs.map((ms) => ms + startMs),
      columns: columns.slice(2, 5),
    });
  }
  await phone.sessions.update(id, { status: 'complete' });
  for (const file of [card, fileOf(gpxLog())]) await addToSession(phone, (await findMatches(phone, file))[0]);

  const [latitude, ramp] = await phone.sessions.traces(id, ['Latitude', 'Ramp']);
  expect(latitude.values.length).toBeGreaterThan(2590);
  expect(ramp.tMs[ramp.values.indexOf(10)] - startMs).toBeCloseTo(100_000, -2);
  expect((await loadResults(phone, id)).laps.filter(({ isInTenths }) => !isInTenths).length).toBeGreaterThan(3);
  const latitudes = (await phone.sessions.asSent.channels(id)).filter(({ name }) => name.startsWith('Latitude'));
  expect(latitudes.map(tellsPosition)).toEqual([true, true, true]);
});
