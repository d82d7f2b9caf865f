import { isEqual, omit, sortBy } from 'es-toolkit';
import { z } from 'zod';
import type { Clock } from '../../base/clock.ts';
import { newId } from '../../base/ids.ts';
import type { Secrets } from '../../base/ports.ts';
import { createTurns } from '../../base/turns.ts';
import { defineCollection, type Documents } from '../../database/documents.ts';
import { exactFactorSchema } from '../can/factors.ts';
import { writeFailureSchema } from '../failure.ts';
import { byteLength } from '../fields.ts';
import type { SavedSetup } from '../files/rcp.ts';
import { isObject, overlay, patchBetween, type JsonObject } from '../json.ts';
import { withoutSecrets } from '../secrets.ts';

export const SNAPSHOTS_KEPT = 20;
/** Some keychains refuse a longer value. */
const KEYCHAIN_BYTES = 2048;

const setupSchema = z.record(z.string(), z.custom<JsonObject>(isObject));

const snapshotSchema = z.object({
  id: z.string(),
  unitId: z.string(),
  utcMs: z.number(),
  origin: z.enum(['read', 'written']),
  setup: setupSchema,
});

const unfinishedSchema = writeFailureSchema.extend({
  /** The logger as it was before the first try. */
  snapshotId: z.string(),
  /** The keys of the sections that any try may have reached. */
  touched: z.array(z.string()),
  /** When the last try began. */
  utcMs: z.number().optional(),
});

const pendingSchema = z.object({
  unitId: z.string(),
  /** Only the values that were edited. */
  setup: setupSchema,
  /** The edited lists as the logger had them, which tells the edits from what others have changed since. */
  lists: setupSchema.default({}),
  onceHeld: z.array(z.number()).default([]),
  hadSecrets: z.boolean(),
  unfinished: unfinishedSchema.nullable(),
});

/** What we know of a logger that it cannot tell. */
const notesSchema = z.object({
  unitId: z.string(),
  factors: z.array(exactFactorSchema),
  missingPasswords: z.array(z.string()),
});

type Pending = z.infer<typeof pendingSchema>;
export type Snapshot = z.infer<typeof snapshotSchema>;
export type UnfinishedWrite = z.infer<typeof unfinishedSchema>;

export const snapshotCollection = defineCollection('setupSnapshots', snapshotSchema, ({ id }) => id);
export const pendingCollection = defineCollection('setupEdits', pendingSchema, ({ unitId }) => unitId);
const notesCollection = defineCollection('setupNotes', notesSchema, ({ unitId }) => unitId);

/** The database is copied into backups, so the passwords of the latest records go to the keychain instead. */
function createVault(secrets: Secrets) {
  const read = async (): Promise<Record<string, SavedSetup | undefined>> =>
    JSON.parse((await secrets.get('loggerPasswords')) ?? '{}');
  return {
    async takeFrom(id: string, setup: SavedSetup) {
      const open = withoutSecrets(setup, (secret) => secret !== '');
      const hidden = patchBetween(open, setup);
      const hadSecrets = !isEqual(hidden, {});
      const held = await read();
      const entries = [...(hadSecrets ? [[id, hidden]] : []), ...Object.entries(omit(held, [id]))];
      while (byteLength(JSON.stringify(entries)) > KEYCHAIN_BYTES) entries.pop();
      const kept = Object.fromEntries(entries);
      if (!isEqual(kept, held)) await secrets.set('loggerPasswords', JSON.stringify(kept));
      return { setup: open, hadSecrets };
    },
    secretsOf: async (id: string) => (await read())[id],
  };
}

/** Each logger's snapshots and unwritten edits. Calls take effect in the order they were made. */
export function createArchive({ documents, secrets, clock }: { documents: Documents; secrets: Secrets; clock: Clock }) {
  const [snapshots, pending] = [documents.of(snapshotCollection), documents.of(pendingCollection)];
  const notes = documents.of(notesCollection);
  const vault = createVault(secrets);
  const inTurn = createTurns();
  const queued =
    <Args extends unknown[], Result>(work: (...args: Args) => Promise<Result>) =>
    (...args: Args) =>
      inTurn(() => work(...args));

  const withoutSerial = (setup: SavedSetup) => ({ ...setup, ver: withoutSecrets(setup.ver) });
  const snapshotsOf = async (unitId?: string) =>
    sortBy(await snapshots.all(), ['utcMs']).filter((each) => !unitId || each.unitId === unitId);
  const whole = async (snapshot: Snapshot | undefined) =>
    snapshot && { ...snapshot, setup: overlay(snapshot.setup, (await vault.secretsOf(snapshot.id)) ?? {}) };

  return {
    settled: queued(async () => {}),
    snapshot: queued(async (id: string) => whole(await snapshots.get(id))),
    /** Of one logger, or of any. */
    latestSnapshot: queued(async (unitId?: string) => whole((await snapshotsOf(unitId)).at(-1))),

    /** Gives its id. The same setup twice running is kept once. */
    takeSnapshot: queued(async (unitId: string, taken: SavedSetup, origin: Snapshot['origin']) => {
      const earlier = await snapshotsOf(unitId);
      const latest = await whole(earlier.at(-1));
      const now = withoutSerial(taken);
      const isRepeat =
        latest &&
        isEqual(withoutSecrets(latest.setup), withoutSecrets(now)) &&
        isEqual(overlay(now, latest.setup), now);
      const id = isRepeat ? latest.id : newId();
      const { setup } = await vault.takeFrom(id, now);
      if (isRepeat) return id;
      await snapshots.put({ id, unitId, utcMs: clock.utcMs(), origin, setup });
      for (const old of earlier.slice(0, 1 - SNAPSHOTS_KEPT)) await snapshots.remove(old.id);
      return id;
    }),

    pending: queued(async (unitId: string) => {
      const [stored, hidden] = [await pending.get(unitId), await vault.secretsOf(unitId)];
      if (!stored) return undefined;
      // A half-typed number is NaN, which JSON stores as null.
      const setup: SavedSetup = JSON.parse(JSON.stringify(stored.setup), (_, value) => value ?? NaN);
      return {
        ...stored,
        setup: overlay(setup, hidden ?? {}),
        lostSecrets: stored.hadSecrets && !hidden,
      };
    }),

    keepPending: queued(async (edits: Omit<Pending, 'hadSecrets'>) => {
      await pending.put({ ...edits, ...(await vault.takeFrom(edits.unitId, withoutSerial(edits.setup))) });
    }),

    notes: queued(notes.get),
    keepNotes: queued(notes.put),

    dropPending: queued(async (unitId: string) => {
      await vault.takeFrom(unitId, {});
      await pending.remove(unitId);
    }),
  };
}

export type Archive = ReturnType<typeof createArchive>;
