import { clockOf } from '@rtd/core/base/clock';
import { UserError } from '@rtd/core/base/errors';
import { memorySecrets } from '@rtd/core/base/memorySecrets';
import * as Speech from 'expo-speech';
import { openDatabaseAsync } from 'expo-sqlite';
import { browserFiles } from './browserFiles';
import { expoSpeech } from './expoSpeech';
import { expoSqlite } from './expoSqlite';
import { claimOnlyTab } from './onlyTab';
import type { PlatformServices } from './ports/platform';

export const platformServices = (): PlatformServices => ({
  clock: clockOf(globalThis),
  fetch: (url, init) => fetch(url, init),
  homeUrl: location.origin,
  files: browserFiles,
  speech: 'speechSynthesis' in window ? expoSpeech(Speech) : undefined,
  secrets: memorySecrets(),
  async openSql() {
    if (!isSecureContext) throw new UserError('A browser stores sessions only for an https:// address or localhost.');
    await claimOnlyTab();
    return expoSqlite(openDatabaseAsync);
  },
  async freeBytes() {
    const { quota = Infinity, usage = 0 } = await navigator.storage.estimate();
    return quota - usage;
  },
  askToKeepData: () => navigator.storage.persist(),
  restart: () => location.reload(),
});
