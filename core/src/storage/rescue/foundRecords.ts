import { attempt, groupBy, orderBy, sortBy, uniqBy } from 'es-toolkit';
import type { SqlValue } from '../../database/database.ts';
import type { DocumentRow } from '../../database/documents.ts';
import { entrySchema, type Entry } from '../../database/entry.ts';
import { extentOf } from '../../sessions/packing/blockCodec.ts';
import { ASIDE, KEPT, REMOVED, soundSession } from '../../sessions/store/sessionRows.ts';
import type { DatabaseFiles } from '../disk.ts';
import { withoutOldCopies } from './oldCopies.ts';
import { PLACEHOLDER_JSON } from './outcome.ts';
import { openPages, type Pages } from './pages.ts';
import { findRows, type Found, type FoundRow, type Shape } from './rows.ts';

const isJson = (text: string) => !attempt(() => JSON.parse(text))[0];
export const isId = (value: SqlValue): value is string => typeof value === 'string' && /^[ -~]*$/.test(value);

/** Everything but the chunks, with each row once. */
export async function findRecords(pages: Pages) {
  const rows: FoundRow[] = [];
  const besideHoles: FoundRow[] = [];
  let before: Found = 'nextTable';
  await findRows(pages, { withChunks: false }, (found) => {
    if (typeof found === 'object') rows.push(found);
    if (typeof found === 'object' && (before === 'hole' || !found.isListed)) besideHoles.push(found);
    if (found === 'hole' && typeof before === 'object') besideHoles.push(before);
    before = found;
  });
  const ownersAtHolesIn = (table: Shape) =>
    besideHoles.filter(({ kind }) => kind === table).map(({ values: [owner] }) => owner);

  const byKind = groupBy(sortBy(rows, [({ isListed }) => Number(!isListed)]), kindOf);
  const all = (kind: ReturnType<typeof kindOf>) => (byKind[kind] ?? []).filter(({ values }) => isId(values[0]));
  const isIndexWhole = 'documentKeys' in byKind && ownersAtHolesIn('documentKeys').length === 0;
  const believed = withoutOldCopies(all, isIndexWhole);
  const { entries, damagedOwners } = entriesIn(believed.entries);
  return {
    sessions: sessionsIn(believed.sessions),
    channelLists: channelListsIn(believed.channelLists),
    tail: tailIn(believed.tail),
    documents: documentsIn(believed.documents, believed.keys),
    entries,
    // With their index damaged too, there is no telling whose documents are lost.
    anyMayLackDocuments: ownersAtHolesIn('documents').length > 0 && !isIndexWhole,
    // These two have no index at all, but an owner's rows lie together.
    mayLackEntries: new Set([...ownersAtHolesIn('entries'), ...damagedOwners]),
    mayLackTail: new Set([
      ...ownersAtHolesIn('tail_chunks'),
      ...all('tail_chunks').flatMap(({ values }) => (extentOf(values[5]) ? [] : [values[0]])),
    ]),
  };
}

export type FoundRecords = Awaited<ReturnType<typeof findRecords>>;

/** Tells the app's database by its first pages, where its header is gone. */
export async function holdsOurRows(file: DatabaseFiles) {
  const pages = await openPages(file, async () => {});
  let isOurs = false;
  await findRows({ ...pages, count: Math.min(pages.count, 16) }, { withChunks: true }, (found) => {
    isOurs ||= typeof found === 'object' && found.isListed;
  });
  return isOurs;
}

function kindOf({ kind, values }: FoundRow) {
  if (kind !== 'sessions channel_lists') return kind;
  const json = `${values[2]}`;
  return /"(rateHz|precision)":|^\[\]$/.test(json)
    ? 'channel_lists'
    : /"(status|\w+Ms)":/.test(json)
      ? 'sessions'
      : 'none';
}

function sessionsIn(rows: FoundRow[]) {
  const sessions = rows.map(({ values: [id, removal, json], isListed }) => ({
    ...{ id: `${id}`, json: `${json}`, isListed, sound: soundSession(json) },
    removal: [REMOVED, ASIDE].find((value) => value === removal) ?? KEPT,
  }));
  const best = orderBy(
    sessions,
    ['isListed', ({ sound }) => sound?.status === 'complete', ({ sound }) => sound?.updatedUtcMs ?? 0],
    ['desc'],
  );
  return uniqBy(best, ({ id }) => id).filter(({ id }) => id);
}

function channelListsIn(rows: FoundRow[]) {
  const lists = rows.map(({ values: [id, number, json] }) => ({ sessionId: `${id}`, number, json: `${json}` }));
  return uniqBy(lists, ({ sessionId, number }) => `${sessionId} ${number}`);
}

const tailIn = (rows: FoundRow[]) =>
  rows.flatMap(({ values: [sessionId, , , endRow, channelList, bytes, writtenUtcMs], isListed }) => {
    const extent = extentOf(bytes);
    if (!extent) return [];
    return {
      ...extent,
      sessionId: `${sessionId}`,
      endRow,
      channelList,
      bytes,
      writtenUtcMs: Number(writtenUtcMs),
      isListed,
    };
  });

function entriesIn(rows: FoundRow[]) {
  const entries: (Entry & { owner: string })[] = [];
  const damagedOwners: SqlValue[] = [];
  for (const { values } of rows) {
    const [owner, kind, id, json, revision] = values;
    const entry = entrySchema.safeParse({ kind, id, json, revision }).data;
    if (entry && isId(kind) && isJson(entry.json ?? 'null')) entries.push({ ...entry, owner: `${owner}` });
    else damagedOwners.push(owner);
  }
  return { entries: sortBy(entries, ['revision']), damagedOwners };
}

/** In the order stored, with a placeholder for each that is known to be lost. */
function documentsIn(rows: FoundRow[], keyRows: FoundRow[]) {
  const keys = keyRows.map(({ values: [collection, sessionId, id, rowid] }) => ({
    key: [sessionId, collection, id],
    rowid: Number(rowid),
  }));
  const indexed = new Map(keys.map(({ key, rowid }) => [key.join(), rowid]));
  let order = 0;
  const found = rows.map(({ values, place: { cell }, isListed }) => {
    const key = values.slice(0, 3);
    // Where the row and the index disagree on its number, it keeps its place after the one before.
    if (!isListed || cell.rowid === (indexed.get(key.join()) ?? cell.rowid)) order = cell.rowid;
    return { key, rowid: order, json: `${values[3]}` };
  });
  const lost = keys.map((key) => ({ ...key, json: '' }));
  return sortBy(
    uniqBy([...found, ...lost], ({ key }) => key.join()),
    ['rowid'],
  ).map(({ key: [sessionId, collection, id], json }): DocumentRow & { sessionId: string } => ({
    ...{ sessionId: `${sessionId}`, collection: `${collection}`, id: `${id}` },
    json: isJson(json) ? json : PLACEHOLDER_JSON,
  }));
}
