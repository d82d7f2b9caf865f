import { isEqual, orderBy, uniq } from 'es-toolkit';
import { documentsLacking, type DocumentRow } from '../../database/documents.ts';
import { entryKey, isUntouched, newerEntries, type Entry } from '../../database/entry.ts';
import { LIST_ORDERS, orderIn } from '../../database/preferences.ts';
import type { SessionGain } from '../../engine/copies/sessionCopy.ts';
import { learnedLanes } from '../../race/tracker/pitLane.ts';
import type { Storage } from '../../storage/storage.ts';
import type { GarageCopy } from '../contents.ts';
import { amended, settleTwins, workIn } from './twins.ts';

const TRAVELLING = ['importedFiles', 'pitLanes', 'racedPaths', 'setupSnapshots', 'setupNotes'];

/** The garage's other documents can be fetched again, or are true only of one device at one time. */
export const travels = ({ collection }: DocumentRow) => TRAVELLING.includes(collection);

/** One owner's entries in each copy, and those that the merge writes. */
export interface Meeting {
  owner: string;
  ours: Entry[];
  theirs: Entry[];
  taken: Entry[];
}

export interface GaragePlan {
  meetings: Meeting[];
  documents: DocumentRow[];
}

export async function planGarage(storage: Storage, copy: GarageCopy, gains: SessionGain[]): Promise<GaragePlan> {
  const meetings: Meeting[] = [];
  for (const [owner, theirs] of copy.entriesByOwner) {
    const ours = await storage.entries.all(owner);
    const offered = [...theirs, ...(await settleTwins(storage, owner, ours, theirs))];
    meetings.push({ owner, ours, theirs, taken: newerEntries(ours, [...offered, ...joinedOrders(ours, offered)]) });
  }
  // A forgotten pit lane leaves no marker, so one comes only with a session at its track.
  const isWanted = ({ collection, id }: DocumentRow) =>
    collection !== learnedLanes.name || gains.some(({ isNew, session }) => isNew && session.trackId === id);
  return {
    meetings,
    documents: await documentsLacking(storage.database, '', copy.documents.filter(travels).filter(isWanted)),
  };
}

/**
 * The later order of a list stands, and what it does not name follows in the other's order. Where nobody chose either,
 * that of the copy with more work in it leads.
 */
function joinedOrders(ours: Entry[], theirs: Entry[]) {
  const merged = newerEntries([], [...ours, ...theirs]).filter(({ json }) => json !== null);
  const present = new Set(merged.map(entryKey));
  return merged
    .filter(({ kind }) => kind === LIST_ORDERS)
    .flatMap((later) => {
      const copies = [ours, theirs].map((entries) => ({
        order: entries.find((entry) => entryKey(entry) === entryKey(later)),
        work: isUntouched(later) ? workIn(entries, later.id) : 0,
      }));
      const named = orderBy(copies, ['work', ({ order }) => order === later], ['desc']).flatMap(({ order }) =>
        orderIn(order),
      );
      const [joined, held] = [uniq(named), orderIn(later)].map((ids) =>
        ids.filter((id) => present.has(entryKey({ kind: later.id, id }))),
      );
      return isEqual(joined, held) ? [] : amended(later, joined);
    });
}

export const mergeGarage = ({ database, entries, documents }: Storage, plan: GaragePlan) =>
  database.transaction(async (within) => {
    for (const { owner, taken } of plan.meetings) await entries.merge(owner, taken, within);
    await documents.putRows('', plan.documents, within);
  });
