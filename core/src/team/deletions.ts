import { compact } from 'es-toolkit';
import { UserError } from '../base/errors.ts';
import { createTurns } from '../base/turns.ts';
import { deleting, entering, newerEntries, revised, type Entry, type EntryChange } from '../database/entry.ts';
import type { Session } from '../sessions/session.ts';
import type { Storage } from '../storage/storage.ts';
import { exchangeEntries } from '../wall/uplink/exchangeEntries.ts';
import type { Asking } from '../wall/uplink/serverLink.ts';
import { SHELVES, teamDeletions } from '../wall/wire/listing.ts';
import { digestedEntry } from '../wall/wire/record.ts';
import { deletionOf, UNCOMPARED, type Ledger } from './ledger.ts';
import { fetchedPart } from './ourCopy.ts';

interface Team {
  ledger: Ledger;
  belongs(session: Session): boolean;
  onMarked(): void;
  onRestored(sessionId: string): void;
}

/**
 * Deleting for the team is an entry, so it can be made offline and merges like any other. Each device only sets its copy
 * aside, so that any of them can undo it.
 */
export function createDeletions({ clock, documents, sessions }: Storage, team: Team) {
  const { ledger } = team;
  const inTurn = createTurns();

  async function purge(id: string) {
    if (!ledger.get(id).aside) return;
    await sessions.purge(id);
    await ledger.patch({ id, aside: null });
  }

  /** Each marker is carried out once, so that a session which is brought back from a file stays. */
  async function obey(id: string, isOurs = false) {
    const note = ledger.get(id);
    const obeyed = note.marker && digestedEntry(note.marker).digest;
    if (obeyed === note.obeyed) return;
    const [deletion, session] = [deletionOf(note), await sessions.get(id)];
    if (!deletion) {
      if (note.aside) await sessions.restore(id);
      await ledger.patch({ id, obeyed, aside: null, wasWhole: false, ...UNCOMPARED });
      return team.onRestored(id);
    }
    if (session && session.status !== 'complete') return;
    if (session && (isOurs || team.belongs(session))) {
      await ledger.patch({ id, aside: session });
      await sessions.setAside(id);
    }
    // An original may hold more than the team ever had, so only its own user erases it.
    if (deletion.isErased && (await documents.of(fetchedPart, id).all()).length > 0) await purge(id);
    await ledger.patch({ id, obeyed, owesSamples: false });
  }

  async function mark(change: EntryChange) {
    const { id } = change;
    await ledger.patch({ id, marker: revised(change, ledger.get(id).marker ?? undefined, clock.utcMs()) });
    team.onMarked();
    await obey(id, true);
  }

  const markers = () => compact(ledger.all().map(({ marker }) => marker));

  async function takeIn(theirs: Entry[]) {
    const newer = newerEntries(markers(), theirs).filter(({ kind }) => kind === teamDeletions.name);
    await ledger.patch(...newer.map((marker) => ({ id: marker.id, marker })));
    for (const { id } of newer) await obey(id);
  }

  return {
    obey: (sessionId: string) => inTurn(() => obey(sessionId)),
    trade: (link: Asking) =>
      exchangeEntries(link, SHELVES.deletions, { ours: markers(), takeIn: (newer) => inTurn(() => takeIn(newer)) }),

    remove: (sessionId: string) =>
      inTurn(async () => {
        if ((await sessions.get(sessionId))?.status === 'recording') throw new UserError('End the session first.');
        await mark(entering(teamDeletions, { sessionId, isErased: false }));
      }),
    restore: (sessionId: string) => inTurn(() => mark(deleting(teamDeletions, { sessionId, isErased: false }))),
    /** Frees its space, here and on the server. */
    erase: (sessionId: string) =>
      inTurn(async () => {
        await mark(entering(teamDeletions, { sessionId, isErased: true }));
        await purge(sessionId);
      }),

    /** Outside the team, nothing else would list them. */
    bringAllBack: () =>
      inTurn(async () => {
        for (const { id, aside } of ledger.all()) if (aside) await sessions.restore(id);
      }),
  };
}
