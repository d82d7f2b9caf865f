import { readFileSync } from 'node:fs';
import { readScreensFile } from '../screensFile.ts';

/** Saved by the first version. Every later one must open it, so it is never edited. */
export const FIRST_VERSION = readFileSync(
  new URL('../../../../test/fixtures/dash-screens-v1.json', import.meta.url),
  'utf8',
);

export function readScreens(content) {
  const blob = new Blob([content]);
  return readScreensFile({ name: 'mine.json', sizeBytes: blob.size, read: () => blob.stream() });
}
