import { attempt, compact } from 'es-toolkit';
import { detailsFrom } from '../sessions/details.ts';
import { sessionSchema, type Session } from '../sessions/session.ts';
import type { Asking } from '../wall/uplink/serverLink.ts';
import { listedSessionSchema, tallyOf, type ListedSession } from '../wall/wire/listing.ts';
import { UNCOMPARED, type Ledger } from './ledger.ts';

/** A listed session as this device would have it. Of one that is only on the pit wall, little is known. */
export function sessionOf({ id, card, carNumber, details, startedUtcMs, startMs, endMs }: ListedSession): Session {
  const said = Object.fromEntries(details.map(([name, json]) => [name, attempt(() => JSON.parse(json))[1]]));
  const least = {
    ...{ source: 'live', startedUtcMs, startMs, endMs, updatedUtcMs: startedUtcMs + endMs - startMs },
    ...(!said.carId && { guestCar: carNumber ? `Car ${carNumber}` : '' }),
  };
  // A session that is still running has sent only the pit wall's results, so the rest must be measured here.
  const settled = { id, status: 'complete', ...(card?.fields.status !== 'complete' && { timingVersion: 1 }) };
  const fields =
    sessionSchema.safeParse({ ...least, ...card?.fields, ...settled }).data ??
    sessionSchema.parse({ ...least, ...settled });
  return { ...fields, ...detailsFrom(said, fields) };
}

/** Otherwise its first sender has only just begun. */
export const hasArrived = (listed: ListedSession | null): listed is ListedSession =>
  Boolean(listed?.card || listed?.carNumber || listed?.heldMs);

interface Listener {
  onListed(sessionId: string): void;
  onGone(sessionId: string): Promise<void>;
  onShelf(name: string): void;
}

/** Keeps the ledger's list of the team's sessions equal to the server's, by asking only for what has changed. */
export function createListing(ledger: Ledger, { onListed, onGone, onShelf }: Listener) {
  const listed = () => compact(ledger.all().map((note) => note.listed));
  let editedAfter = listed().reduce((latest, { lastEdit }) => Math.max(latest, lastEdit), 0);

  async function readChanges(link: Asking) {
    for (;;) {
      const changes = await link.ask({ type: 'changes', editedAfter });
      const sessions = listedSessionSchema.array().parse(changes.sessions);
      const noted = ledger.patch(
        ...sessions.map((each) => ({ id: each.id, listed: each, ...(each.isWhole && { wasWhole: true }) })),
      );
      editedAfter = changes.lastEdit;
      changes.shelves.forEach(onShelf);
      for (const { id } of sessions) onListed(id);
      await noted;
      if (!changes.hasMore) return changes.tally;
    }
  }

  /** Retention has taken some, or the server has been restored from a backup. */
  async function takeStock(link: Asking) {
    const held = new Map(await link.ask({ type: 'lastEdits' }));
    const gone = listed().filter(({ id }) => !held.has(id));
    await ledger.patch(...gone.map(({ id }) => ({ id, listed: null, lacksSome: false, ...UNCOMPARED })));
    for (const { id } of gone) await onGone(id);
    for (const [id, lastEdit] of held) {
      if (ledger.get(id).listed?.lastEdit !== lastEdit) editedAfter = Math.min(editedAfter, lastEdit - 1);
    }
  }

  return async function refresh(link: Asking) {
    if ((await readChanges(link)) === tallyOf(listed())) return;
    await takeStock(link);
    await readChanges(link);
  };
}
