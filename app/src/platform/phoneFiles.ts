import { newId } from '@rtd/core/base/ids';
import { filesIn, type Folder } from '@rtd/core/logs/bundles/folders';
import { fromByteArray } from 'base64-js';
import { once } from 'es-toolkit';
import type * as DocumentPicker from 'expo-document-picker';
import type * as FileSystem from 'expo-file-system';
import type * as Sharing from 'expo-sharing';
import { AppState, Linking, Platform } from 'react-native';
import type BlobUtil from 'react-native-blob-util';
import type { Files } from './ports/platform';

const PIECE_BYTES = 256 * 1024;
const BACKED_OUT = ['ERR_PICKER_CANCELLED', 'ERR_FILE_PICKING_CANCELLED'];

/** Android ends a picked folder's links with a whole path, escaped: `primary%3ALogs%2Frc_1.log`. */
const nameIn = (uri: string) => decodeURIComponent(uri).split(/[/:]/).findLast(Boolean)!;

interface Libraries {
  picker: Pick<typeof DocumentPicker, 'getDocumentAsync'>;
  fileSystem: Pick<typeof FileSystem, 'Directory' | 'File' | 'FileMode'>;
  sharing: Pick<typeof Sharing, 'shareAsync'>;
  blobUtil: Pick<typeof BlobUtil, 'fs'>;
}

/** Asked to share with no screen, Android's library fails, and then refuses every share until the process ends. */
const untilInView = () =>
  new Promise<void>((resolve) => {
    if (AppState.currentState === 'active') return resolve();
    const watch = AppState.addEventListener('change', (state) => {
      if (state !== 'active') return;
      watch.remove();
      resolve();
    });
  });

export function phoneFiles({ picker, fileSystem, sharing, blobUtil: { fs } }: Libraries): Files {
  const pickedCopies = `${fs.dirs.CacheDir}/DocumentPicker`;
  const folder = `${fs.dirs.CacheDir}/exports`;

  async function clear(path: string) {
    if (await fs.exists(path)) await fs.unlink(path);
  }

  // Only those of an earlier run: an import may still be reading a newer one.
  const clearOldCopies = once(() => clear(pickedCopies));

  async function* read(uri: string) {
    const handle = new fileSystem.File(uri).open(fileSystem.FileMode.ReadOnly);
    try {
      for (let piece; (piece = await handle.readBytes(PIECE_BYTES)).length > 0;) yield piece;
    } finally {
      handle.close();
    }
  }

  async function readAt(uri: string, at: number, length: number) {
    const handle = new fileSystem.File(uri).open(fileSystem.FileMode.ReadOnly);
    try {
      handle.offset = at;
      return await handle.readBytes(length);
    } finally {
      handle.close();
    }
  }

  const fileAt = (uri: string, name = nameIn(uri)) => ({
    name,
    sizeBytes: new fileSystem.File(uri).size,
    read: () => read(uri),
    readAt: (at: number, length: number) => readAt(uri, at, length),
  });

  const folderOf = (directory: FileSystem.Directory): Folder => ({
    name: nameIn(directory.uri),
    list: async () =>
      directory.list().map((each) => (each instanceof fileSystem.Directory ? folderOf(each) : fileAt(each.uri))),
  });

  /** Android lends a file only for now, and perhaps as a stream. Copying it into a folder also gives its true name. */
  async function copyOf(url: string) {
    const lent = new fileSystem.File(url);
    // The launch's link is given again when the app restarts itself.
    if (!lent.exists) return [];
    await clearOldCopies();
    const own = new fileSystem.Directory(`file://${pickedCopies}/${newId()}`);
    own.create({ intermediates: true });
    await lent.copy(own);
    // iOS has made a copy already, which would stay for good.
    if (Platform.OS === 'ios' && /\/[^/]*Inbox\/[^/]+$/.test(url)) lent.delete();
    return own.list().map(({ uri }) => fileAt(uri));
  }

  let isLaunchTaken = false;

  return {
    async pick({ multiple } = {}) {
      await clearOldCopies();
      const { assets } = await picker.getDocumentAsync({ multiple });
      return (assets ?? []).map(({ name, uri }) => fileAt(uri, name));
    },

    async pickFolder() {
      const picked = await fileSystem.Directory.pickDirectoryAsync().catch((error) => {
        if (!BACKED_OUT.includes(error.code)) throw error;
      });
      return picked ? filesIn(folderOf(picked)) : [];
    },

    watchOpened(listener) {
      const take = (url?: string | null) => url && /^(file|content):/.test(url) && listener(copyOf(url));
      const watch = Linking.addEventListener('url', ({ url }) => take(url));
      if (!isLaunchTaken) void Linking.getInitialURL().then(take);
      isLaunchTaken = true;
      return () => watch.remove();
    },

    async save({ name, mimeType, content }, options) {
      // The receiving app may read long after the sheet closes, so an export is cleared only by the next one.
      if (!options?.isFurtherPart) {
        await clear(folder);
        await fs.mkdir(folder);
      }
      const fileName = name.replace(/[/\\:*?"<>|]/g, '_');
      const stream = await fs.writeStream(`${folder}/${fileName}`, 'base64');
      try {
        for await (const piece of content) await stream.write(fromByteArray(piece));
      } finally {
        await stream.close();
      }
      await untilInView();
      // Told the type, an iPhone would add its usual ending: ".log.txt".
      const type = Platform.OS === 'ios' ? {} : { mimeType };
      await sharing.shareAsync(`file://${folder}/${encodeURIComponent(fileName)}`, type);
    },

    async clearCopies() {
      await clear(folder);
      await clear(pickedCopies);
    },
  };
}
