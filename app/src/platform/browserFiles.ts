import type { InputFile } from '@rtd/core/base/files';
import { getDocumentAsync } from 'expo-document-picker';
import type { Files } from './ports/platform';

const PIECE_BYTES = 512 * 1024;
const DOWNLOAD_STARTS_WITHIN_MS = 60_000;

export function inputFileOf(file: File): InputFile {
  const readAt = async (at: number, length: number) => new Uint8Array(await file.slice(at, at + length).arrayBuffer());
  return {
    name: file.name,
    sizeBytes: file.size,
    async *read(pieceBytes = PIECE_BYTES) {
      for (let at = 0; at < file.size; at += pieceBytes) yield await readAt(at, pieceBytes);
    },
    readAt,
  };
}

export const browserFiles: Files = {
  async pick({ multiple } = {}) {
    const { assets } = await getDocumentAsync({ multiple, base64: false });
    return (assets ?? []).map(({ file }) => inputFileOf(file!));
  },

  pickFolder: () =>
    new Promise((resolve) => {
      const input = Object.assign(document.createElement('input'), { type: 'file', webkitdirectory: true });
      input.onchange = input.oncancel = () =>
        resolve(Array.from(input.files ?? [], (file) => ({ ...inputFileOf(file), name: file.webkitRelativePath })));
      input.click();
    }),

  async save({ name, mimeType, content }) {
    // A browser can move blobs to disk, so a large export does not fill the page's memory.
    const parts: Blob[] = [];
    for await (const piece of content) parts.push(new Blob([piece as Uint8Array<ArrayBuffer>]));
    const href = URL.createObjectURL(new Blob(parts, { type: mimeType }));
    Object.assign(document.createElement('a'), { href, download: name }).click();
    setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_STARTS_WITHIN_MS);
  },
};
