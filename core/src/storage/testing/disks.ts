import { nodeDisk } from '@rtd/cli/nodeDisk';
import { mkdtempDisposableSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { onTestFinished } from 'vitest';

export const FIRST_FILE = 'race-telemetry.db';
const NO_LIMIT = 1e9;

/** Real files in a scratch folder, which starts with these. */
export function testDisk(files = {}) {
  const folder = mkdtempDisposableSync(path.join(tmpdir(), 'disk-'));
  const pathOf = (name) => path.join(folder.path, name);
  for (const [name, bytes] of Object.entries(files)) writeFileSync(pathOf(name), bytes);
  const [real, open] = [nodeDisk(folder.path), new Set()];
  let [mostPages, freeBytes] = [NO_LIMIT, Infinity];

  const disk = {
    ...real,
    pathOf,
    async open(name) {
      const sql = await real.open(name);
      if (name === ':memory:') return sql;
      // On a damaged file these fail, and so would all else.
      await sql.exec(`PRAGMA synchronous = OFF; PRAGMA max_page_count = ${mostPages}`).catch(() => {});
      open.add(sql);
      return { ...sql, close: () => void (open.delete(sql) && sql.close()) };
    },
    freeBytes: async () => freeBytes,
    /** No file may pass this many pages, or grow at all if it has already. Without a number, there is room again. */
    async limitTo(pages = NO_LIMIT, statedFreeBytes = Infinity) {
      [mostPages, freeBytes] = [pages, statedFreeBytes];
      for (const sql of open) await sql.exec(`PRAGMA max_page_count = ${pages}`);
    },
    /** As a kill would leave them. */
    files: () => Object.fromEntries(readdirSync(folder.path).map((name) => [name, readFileSync(pathOf(name))])),
    names: () => readdirSync(folder.path).filter((name) => /^race.*db$/.test(name)),
    discard() {
      for (const sql of open) sql.close();
      open.clear();
      folder.remove();
    },
  };
  onTestFinished(disk.discard);
  return disk;
}
