import { isSharingSwitch } from '../../database/preferences.ts';
import type { FoundRow } from './rows.ts';

type Table = 'sessions' | 'channel_lists' | 'tail_chunks' | 'documents' | 'documentKeys' | 'entries';

const switchesSharingOn = ({ values: [, kind, id, json] }: FoundRow) =>
  isSharingSwitch(kind, id) && `${json}`.includes('true');

/**
 * A row that was found only by searching a page may be an old copy of one that has since been changed or deleted. It is
 * believed where the rest of the file bears it out, or cannot say, but never so far as to switch on any sharing.
 */
export function withoutOldCopies(rowsOf: (table: Table) => FoundRow[], isIndexWhole: boolean) {
  const believed = (table: Table, isBorneOut: (row: FoundRow) => boolean) =>
    rowsOf(table).filter((row) => row.isListed || (isBorneOut(row) && !switchesSharingOn(row)));

  const keys = rowsOf('documentKeys').filter(({ isListed }) => isListed);
  const indexed = new Set(keys.map(({ values: [collection, owner, id] }) => [owner, collection, id].join()));
  const documents = believed('documents', ({ values }) => !isIndexWhole || indexed.has(values.slice(0, 3).join()));
  const entries = believed('entries', () => true);

  const ownersByTable = [rowsOf('sessions'), rowsOf('channel_lists'), rowsOf('tail_chunks'), documents, entries].map(
    (rows) => new Set(rows.map(({ values: [owner] }) => owner)),
  );
  const isInTwoTables = ({ values: [id] }: FoundRow) => ownersByTable.filter((owners) => owners.has(id)).length > 1;
  return {
    ...{ documents, keys, entries },
    sessions: believed('sessions', isInTwoTables),
    channelLists: believed('channel_lists', isInTwoTables),
    tail: believed('tail_chunks', isInTwoTables),
  };
}
