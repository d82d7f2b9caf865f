import { sortBy } from 'es-toolkit';
import { extentOf } from '../../sessions/packing/blockCodec.ts';
import type { DatabaseFiles } from '../disk.ts';
import { valuesOf } from './cells.ts';
import { isId } from './foundRecords.ts';
import { openPages, type Pages } from './pages.ts';
import { findRows, type FoundRow } from './rows.ts';

/** A chunk whose checksum holds. Its bytes stay in the file. */
export interface FoundChunk extends NonNullable<ReturnType<typeof extentOf>> {
  endRow: number;
  channelList: number;
  sizeBytes: number;
  pages: Pages;
  place: FoundRow['place'];
}

export const bytesOf = async ({ pages, place }: FoundChunk) =>
  (await valuesOf(pages, await pages.read(place.page), place.cell))[5];

/** By session, in time order. A file that was kept from an earlier rescue may fill the holes of a later one. */
export async function findChunks(files: readonly DatabaseFiles[], beforeRead: () => Promise<void>) {
  const bySession = new Map<string, FoundChunk[]>();
  const inNewest = new Set<string>();
  for (const file of files) {
    const pages = await openPages(file, beforeRead);
    await findRows(pages, { withChunks: true }, (found) => {
      if (typeof found === 'string' || found.kind !== 'chunks') return;
      const [{ place }, [id, , , endRow, channelList, bytes]] = [found, found.values];
      const extent = extentOf(bytes);
      if (!extent || !id || !isId(id)) return;
      // One that no page lists may be all that is left of a deleted session.
      if (file === files[0] && found.isListed) inNewest.add(id);
      if (!bySession.has(id)) bySession.set(id, []);
      const numbers = { endRow: Number(endRow), channelList: Number(channelList), sizeBytes: place.cell.payloadBytes };
      bySession.get(id)!.push({ ...extent, ...numbers, pages, place });
    });
  }
  return { inNewest, bySession: new Map([...bySession].map(([id, chunks]) => [id, inSequence(chunks)])) };
}

/** Each moment once. A count of rows has no checksum, so one that does not fit between its neighbours is made to. */
function inSequence(found: FoundChunk[]) {
  const chunks: FoundChunk[] = [];
  for (const chunk of sortBy(found, ['toMs', 'endRow'])) {
    const before = chunks.at(-1);
    const isCopy =
      before && (chunk.fromMs < before.toMs || (chunk.toMs === before.toMs && chunk.endRow === before.endRow));
    if (!isCopy) chunks.push(chunk);
  }
  chunks.forEach((chunk, index) => {
    const [least, next] = [(chunks[index - 1]?.endRow ?? 0) + chunk.rowCount, chunks[index + 1]];
    const most = next ? next.endRow - next.rowCount : least + chunk.fromMs - (chunks[index - 1]?.toMs ?? -Infinity);
    if (!(Number.isInteger(chunk.endRow) && least <= chunk.endRow && chunk.endRow <= most)) chunk.endRow = least;
  });
  return chunks;
}
