import { fromByteArray } from 'base64-js';
import { once } from 'es-toolkit';
import type * as DocumentPicker from 'expo-document-picker';
import type * as FileSystem from 'expo-file-system';
import type * as Sharing from 'expo-sharing';
import type BlobUtil from 'react-native-blob-util';
import type { Files } from './ports/platform';

const PIECE_BYTES = 256 * 1024;

interface Libraries {
  picker: Pick<typeof DocumentPicker, 'getDocumentAsync'>;
  fileSystem: Pick<typeof FileSystem, 'File' | 'FileMode'>;
  sharing: Pick<typeof Sharing, 'shareAsync'>;
  blobUtil: Pick<typeof BlobUtil, 'fs'>;
}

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

  return {
    async pick({ multiple } = {}) {
      await clearOldCopies();
      const { assets } = await picker.getDocumentAsync({ multiple });
      return (assets ?? []).map(({ name, uri }) => ({
        name,
        sizeBytes: new fileSystem.File(uri).size,
        read: () => read(uri),
      }));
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
      await sharing.shareAsync(`file://${folder}/${encodeURIComponent(fileName)}`, { mimeType });
    },

    async clearCopies() {
      await clear(folder);
      await clear(pickedCopies);
    },
  };
}
