import { nodeSqlite } from '@rtd/cli/nodeSqlite';
import { clockOf } from '@rtd/core/base/clock';
import { correctionsPreference } from '@rtd/core/channels/corrections';
import { defineCollection } from '@rtd/core/database/documents';
import { openStorage } from '@rtd/core/storage/storage';
import { QueryObserver } from '@tanstack/react-query';
import { expect, onTestFinished, test, vi } from 'vitest';
import { z } from 'zod';
import { createQueryClient, documentsOf, followWrites, queryOf } from './stored';

const [notes, tyres] = ['notes', 'tyres'].map((name) => defineCollection(name, z.string(), (text) => text));

async function openScreens() {
  const storage = await openStorage(nodeSqlite(), clockOf(globalThis));
  const client = createQueryClient();
  followWrites(client, storage);
  function show(stored) {
    const observer = new QueryObserver(client, queryOf(stored, storage));
    onTestFinished(observer.subscribe(() => {}));
    return () => observer.getCurrentResult().data;
  }
  return { ...storage, show };
}

test('a list shows a write, and is not read again for another kind or another session', async () => {
  const { documents, show } = await openScreens();
  const list = documentsOf(notes, 'race');
  const read = vi.fn(list.read);
  const shown = show({ ...list, read });
  await expect.poll(shown).toEqual([]);

  await documents.of(notes, 'practice').put('Damp');
  await documents.of(tyres, 'race').put('Slicks');
  await documents.of(notes, 'race').put('Dry');
  await expect.poll(shown).toEqual(['Dry']);
  expect(read).toHaveBeenCalledTimes(2);
});

test('a write that lands during the first read of a list is shown', async () => {
  const { documents, show } = await openScreens();
  const list = documentsOf(notes);
  async function read(storage) {
    const items = await list.read(storage);
    if (items.length === 0) await documents.of(notes).put('Dry');
    return items;
  }
  await expect.poll(show({ ...list, read })).toEqual(['Dry']);
});

test('samples that are on show, and never go stale, are read again after a correction', async () => {
  const { sessions, preferences, show } = await openScreens();
  const { id } = await sessions.create({ source: 'imported', status: 'complete', startMs: 0, startedUtcMs: 0 });
  const steering = { name: 'Steering', units: 'deg', min: 0, max: 0, precision: 0, rateHz: 1 };
  await sessions.append(id, { channels: [steering], tMs: Float64Array.of(0), columns: [Float64Array.of(30)] });
  const read = async () => (await sessions.traces(id, ['Steering']))[0].values[0];
  const shown = show({ queryKey: ['trace'], staleTime: Infinity, read });
  await expect.poll(shown).toBe(30);
  await preferences.set(correctionsPreference, [{ name: 'Steering', units: 'deg', isFlipped: true }]);
  await expect.poll(shown).toBe(-30);
});
