import { once } from 'es-toolkit';
import { getLocales } from 'expo-localization';
import * as Speech from 'expo-speech';
import * as sqlite from 'expo-sqlite';
import { appClock } from './appClock';
import { browserDisk } from './browserDisk';
import { browserFiles } from './browserFiles';
import { browserSecrets } from './browserSecrets';
import { browserSiren } from './browserSiren';
import { expoSpeech } from './expoSpeech';
import { claimOnlyTab } from './onlyTab';
import type { PlatformServices } from './ports/platform';

export const platformServices = (): PlatformServices => ({
  clock: appClock(),
  locale: getLocales()[0],
  fetch: (url, init) => fetch(url, init),
  homeUrl: location.origin,
  files: browserFiles,
  speech: 'speechSynthesis' in window ? expoSpeech(Speech) : undefined,
  secrets: browserSecrets(),
  disk: browserDisk(sqlite),
  claimDisk: claimOnlyTab,
  askToKeepData: async () => navigator.storage.persist(),
  pageStorage: {
    getItem: (key) => localStorage.getItem(key),
    setItem: (key, value) => localStorage.setItem(key, value),
  },
  openSiren: once(browserSiren),
  restart: () => location.reload(),
});
