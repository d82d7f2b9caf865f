import { nodeSqlite } from '@rtd/cli/nodeSqlite';
import { mkdtempDisposableSync, readFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { z } from 'zod';
import { testClock } from '../../../test/support/testClock.ts';
import { defineCollection } from '../database/documents.ts';
import { definePreference } from '../database/preferences.ts';
import { openDatabase } from './migrate.ts';
import { openStorage } from './storage.ts';

const FIRST = 'CREATE TABLE laps (ms INTEGER); INSERT INTO laps VALUES (90037)';
const notes = defineCollection('notes', z.object({ id: z.string(), text: z.string() }), ({ id }) => id);

function scratchFolder() {
  const folder = mkdtempDisposableSync(path.join(tmpdir(), 'storage-'));
  onTestFinished(folder.remove);
  return folder.path;
}

test('a failed migration leaves the old data whole, and the old version still opens it', async () => {
  const sql = nodeSqlite();
  await openDatabase(sql, [FIRST]);
  await expect(openDatabase(sql, [FIRST, 'DELETE FROM laps', 'NOT SQL'])).rejects.toThrow(/is as it was/);
  const database = await openDatabase(sql, [FIRST]);
  expect(await database.all('SELECT ms FROM laps')).toEqual([{ ms: 90037 }]);
});

test('a database from a newer version is refused with not one byte changed', async () => {
  const file = path.join(scratchFolder(), 'newer.db');
  const newer = nodeSqlite(file);
  await openDatabase(newer, [FIRST, 'CREATE TABLE tyres (wear REAL)']);
  newer.close();
  const before = readFileSync(file);

  const older = nodeSqlite(file);
  await expect(openDatabase(older, [FIRST])).rejects.toThrow(/newer version/);
  older.close();
  expect(readFileSync(file).equals(before)).toBe(true);
});

test("a write made during someone else's failed transaction is not rolled back with it", async () => {
  const database = await openDatabase(nodeSqlite(), [FIRST]);
  const failing = database.transaction(async (sql) => {
    await sql.run('DELETE FROM laps');
    throw new Error('disk full');
  });
  await Promise.allSettled([failing, database.run('INSERT INTO laps VALUES (89500)')]);
  expect(await database.all('SELECT ms FROM laps')).toEqual([{ ms: 90037 }, { ms: 89500 }]);
});

test("settings and each session's records come back after a restart, text unchanged", async () => {
  const sql = nodeSqlite();
  const team = definePreference('team', z.string(), '');
  const text = `O'Neil "Ö" \\ ? '); DROP TABLE documents; -- 🏁`;
  const before = await openStorage(sql, testClock());
  await before.preferences.set(team, text);
  await before.documents.of(notes, 'practice').put({ id: '2', text: 'old' }, { id: '1', text });
  await before.documents.of(notes, 'practice').put({ id: '2', text: 'new' });
  await before.documents.of(notes, 'race').replaceAll([{ id: '1', text: 'wet' }]);

  const after = await openStorage(sql, testClock());
  expect(after.preferences.get(team)).toBe(text);
  expect(await after.documents.of(notes, 'practice').all()).toEqual([
    { id: '2', text: 'new' },
    { id: '1', text },
  ]);
  expect(await after.documents.of(notes, 'race').all()).toEqual([{ id: '1', text: 'wet' }]);
});
