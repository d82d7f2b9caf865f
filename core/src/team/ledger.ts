import { isEqual } from 'es-toolkit';
import { z } from 'zod';
import { createListeners } from '../base/listeners.ts';
import { defineCollection, type Documents } from '../database/documents.ts';
import { entrySchema } from '../database/entry.ts';
import { itemsOf } from '../database/shelf.ts';
import { sessionSchema } from '../sessions/session.ts';
import { listedSessionSchema, teamDeletions } from '../wall/wire/listing.ts';

const noteSchema = z.object({
  id: z.string(),
  /** As the server last listed it. */
  listed: listedSessionSchema.nullable().default(null),
  /** The `lastEdit` of that listing, and our copy's stamp, when the two were last made to agree. */
  seenEdit: z.number().nullable().default(null),
  stamp: z.number().nullable().default(null),
  /** It was fetched, or sent by hand, so it is kept up whatever its car. */
  isChosen: z.boolean().default(false),
  /** The car that it then needs. */
  carId: z.string().default(''),
  /** The server has had all of it. If that drops it, it is not sent again unasked. */
  wasWhole: z.boolean().default(false),
  owesSamples: z.boolean().default(false),
  /** The position rule has kept something of it here. */
  isHeldBack: z.boolean().default(false),
  /** The server has samples that our copy lacks. */
  lacksSome: z.boolean().default(false),
  /** Its entries, if it was deleted here before the server had them all. */
  unsent: z.array(entrySchema).default([]),
  /** The team's entry that deletes or restores it, and the digest of the last that was carried out here. */
  marker: entrySchema.nullable().default(null),
  obeyed: z.number().nullable().default(null),
  /** Our copy, while it is set aside as deleted for the team. */
  aside: sessionSchema.nullable().default(null),
});

/** What a device knows of one session in one team's library. */
export type Note = z.infer<typeof noteSchema>;

export const deletionOf = ({ marker }: Note) => (marker ? itemsOf(teamDeletions, [marker]).at(0) : undefined);
export const hasExpired = ({ listed, wasWhole }: Note) => wasWhole && !listed;

/** Has the next look compare everything. */
export const UNCOMPARED = { stamp: null, seenEdit: null };

/** A team's notes, in memory and on disk. Losing them costs only a comparison of every session. */
export async function openLedger(documents: Documents, teamKey: string) {
  const shelf = documents.of(defineCollection(`teamSessions:${teamKey}`, noteSchema, ({ id }) => id));
  const notes = new Map((await shelf.all()).map((note) => [note.id, note]));
  const changes = createListeners();
  const get = (id: string) => notes.get(id) ?? noteSchema.parse({ id });
  let isErased = false;

  return {
    get,
    has: (id: string) => notes.has(id),
    all: () => [...notes.values()],
    async patch(...patches: (Partial<Note> & { id: string })[]) {
      const changed = patches.map((patch) => ({ ...get(patch.id), ...patch })).filter((to) => !isEqual(to, get(to.id)));
      if (isErased || changed.length === 0) return;
      for (const note of changed) notes.set(note.id, note);
      changes.emit();
      await shelf.put(...changed);
    },
    onChange: changes.subscribe,
    erase() {
      isErased = true;
      return shelf.replaceAll([]);
    },
  };
}

export type Ledger = Awaited<ReturnType<typeof openLedger>>;
