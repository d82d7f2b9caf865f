import { createListeners } from '@rtd/core/base/listeners';
import path from 'node:path';
import { setImmediate as settle } from 'node:timers/promises';
import { AppState, Linking, Platform } from 'react-native';
import { expect, test, vi } from 'vitest';
import { phoneFiles } from './phoneFiles';

vi.mock('react-native', () => ({ AppState: {}, Linking: {}, Platform: {} }));

const USUAL_ENDINGS = { 'text/plain': '.txt', 'text/csv': '.csv' };

function phone(system) {
  Platform.OS = system;
  const changes = createListeners();
  const become = (state) => changes.emit((AppState.currentState = state));
  AppState.addEventListener = (_event, listener) => ({ remove: changes.subscribe(listener) });
  become('active');
  const [cache, shared] = [new Map(), []];
  const within = (folder) => [...cache.keys()].filter((file) => file.startsWith(folder));
  const fs = {
    dirs: { CacheDir: '/cache' },
    exists: async (folder) => within(folder).length > 0,
    unlink: async (folder) => within(folder).forEach((file) => cache.delete(file)),
    mkdir: async () => {},
    writeStream: async (file) => ({
      write: async (base64) => cache.set(file, (cache.get(file) ?? '') + atob(base64)),
      close: async () => {},
    }),
  };
  // On iOS, expo-sharing adds the usual ending of the type that it is told.
  async function shareAsync(url, { mimeType }) {
    const [name, ending] = [path.basename(decodeURIComponent(url)), USUAL_ENDINGS[mimeType]];
    shared.push({ name: system === 'ios' && ending && !name.endsWith(ending) ? name + ending : name, mimeType });
  }
  return { ...phoneFiles({ sharing: { shareAsync }, blobUtil: { fs } }), cache, shared, become };
}

const log = (name, ...pieces) => ({ name, mimeType: 'text/plain', content: pieces.map((text) => Buffer.from(text)) });

test.each([
  ['ios', { name: 'Sonoma #2.log' }],
  ['android', { name: 'Sonoma #2.log', mimeType: 'text/plain' }],
])('on %s an export keeps its name', async (system, expected) => {
  const { save, shared } = phone(system);
  await save(log('Sonoma #2.log', 'a'));
  expect(shared).toMatchObject([expected]);
});

test('every part of an export stays to be read, until the next export', async () => {
  const { save, cache } = phone('android');
  await save(log('1.log', 'a', 'b'));
  await save(log('2.log', 'c'), { isFurtherPart: true });
  expect([...cache.values()]).toEqual(['ab', 'c']);
  await save(log('3.log', 'd'));
  expect([...cache.values()]).toEqual(['d']);
});

test('an export that ends after the app was swiped away is offered when it is opened again', async () => {
  const { save, shared, become } = phone('android');
  const saved = save(log('1.log', 'a'));
  become('background');
  await settle();
  expect(shared).toEqual([]);
  become('active');
  await saved;
  expect(shared).toMatchObject([{ name: '1.log' }]);
});

/** As expo-file-system's source has it: a file that is copied into a folder takes the name that its provider gives. */
function phoneWithLentFiles(system, lent) {
  Platform.OS = system;
  const [links, copies, deleted] = [createListeners(), new Map(), []];
  Linking.addEventListener = (_event, listener) => ({ remove: links.subscribe(listener) });
  Linking.getInitialURL = async () => Object.keys(lent)[0];
  function File(uri) {
    const copy = async (folder) => copies.set(folder.uri, `${folder.uri}/${encodeURIComponent(lent[uri])}`);
    return { exists: uri in lent, size: 3, copy, delete: () => deleted.push(uri) };
  }
  function Directory(uri) {
    return { uri, create() {}, list: () => [{ uri: copies.get(uri) }] };
  }
  const fs = { dirs: { CacheDir: '/cache' }, exists: async () => false };
  const { watchOpened } = phoneFiles({ fileSystem: { File, Directory }, blobUtil: { fs } });
  const opened = [];
  const watch = () => watchOpened(async (files) => opened.push(...(await files).map(({ name }) => name)));
  return { watch, opened, deleted, open: (url) => links.emit({ url }) };
}

test.each([
  ['android', 'content://mail/attachment/7', 'content://mail/attachment/8', 0],
  ['ios', 'file:///app/Documents/Inbox/Heat%201.vbo', 'file:///app/Documents/Inbox/Race.rtdsession', 2],
])(
  'on %s "Open with" gives the launch’s file once, and later ones, by their true names',
  async (system, first, second, cleared) => {
    const { watch, opened, deleted, open } = phoneWithLentFiles(system, {
      [first]: 'Heat 1.vbo',
      [second]: 'Race.rtdsession',
    });
    watch()();
    watch();
    await settle();
    for (const url of ['racetelemetry://analysis', second]) open(url);
    await settle();
    expect(opened).toEqual(['Heat 1.vbo', 'Race.rtdsession']);
    expect(deleted).toHaveLength(cleared);
  },
);
