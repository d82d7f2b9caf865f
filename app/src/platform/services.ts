import { reloadAppAsync } from 'expo';
import * as picker from 'expo-document-picker';
import * as fileSystem from 'expo-file-system';
import { getLocales } from 'expo-localization';
import * as SecureStore from 'expo-secure-store';
import * as sharing from 'expo-sharing';
import * as Speech from 'expo-speech';
import * as sqlite from 'expo-sqlite';
import blobUtil from 'react-native-blob-util';
import { appClock } from './appClock';
import { expoSpeech } from './expoSpeech';
import { phoneDisk } from './phoneDisk';
import { phoneFiles } from './phoneFiles';
import type { PlatformServices } from './ports/platform';

// Streams reconnect while the phone is locked.
const KEYCHAIN = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const platformServices = (): PlatformServices => ({
  clock: appClock(),
  locale: getLocales()[0],
  fetch: (url, init) => fetch(url, init),
  files: phoneFiles({ picker, fileSystem, sharing, blobUtil }),
  speech: expoSpeech(Speech),
  secrets: {
    survivesRestart: true,
    get: (name) => SecureStore.getItemAsync(name, KEYCHAIN),
    set: (name, value) =>
      value === null ? SecureStore.deleteItemAsync(name, KEYCHAIN) : SecureStore.setItemAsync(name, value, KEYCHAIN),
  },
  disk: phoneDisk({ sqlite, fileSystem }),
  restart: () => void reloadAppAsync(),
});
