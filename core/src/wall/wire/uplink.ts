import { attempt } from 'es-toolkit';
import { z } from 'zod';
import { UserError } from '../../base/errors.ts';
import { channelSchema } from '../../channels/channel.ts';
import type { Entry } from '../../database/entry.ts';
import { MOST_MATH_CHANNELS, mathChannelSchema } from '../../math/mathChannel.ts';
import type { Word } from '../../official/word.ts';
import { addedLogSchema } from '../../sessions/addedLogs.ts';
import type { StoredBatches } from './batch.ts';
import { cardSchema, shelfNameSchema, type Changes, type ListedSession } from './listing.ts';
import { receiptSchema, type SentOrder } from './orders.ts';
import {
  ENTRIES_AT_A_TIME,
  entryOnWireSchema,
  PAGES_AT_A_TIME,
  pageSchema,
  sessionIdSchema,
  type AnyPage,
  type AnyPageHead,
} from './record.ts';
import type { Holdings } from './spans.ts';
import { summarySchema, type Difference } from './summary.ts';

export const MOST_CHANNELS = 1000;

export const momentSchema = z.int().min(-1e13).max(1e13);
const channelListSchema = z.array(channelSchema).max(MOST_CHANNELS);
/** Left out where they are the last that were named on this socket. */
const channelsSchema = channelListSchema.optional();
/** The car has taken position out of these samples. */
const lacksPositionSchema = z.boolean().default(false);
const pieceSchema = z.object({ fromMs: momentSchema, toMs: momentSchema, lacksPosition: lacksPositionSchema });
const sessionSchema = z.object({
  id: sessionIdSchema,
  startMs: momentSchema,
  startedUtcMs: z.number().min(0).max(1e14),
});

/** A car's math channels, and the formulas by which a wall adds them to stored laps. */
const mathSchema = z.object({
  channels: z.array(channelSchema.extend({ recipe: z.number().optional() })).max(MOST_MATH_CHANNELS),
  formulas: z.array(mathChannelSchema).max(MOST_MATH_CHANNELS),
});

export type MathOnWire = z.infer<typeof mathSchema>;
export type SessionOnWire = z.infer<typeof sessionSchema>;

/** Whose entries: a session's, or those on a shelf. */
const ownerSchema = z.union([sessionSchema, shelfNameSchema]);
export type OwnerOnWire = z.infer<typeof ownerSchema>;

const messageSchema = z.discriminatedUnion('type', [
  /** Names the batches that follow, which cover every moment from `fromMs`. Without a session none is stored. */
  z.object({
    type: z.literal('run'),
    session: sessionSchema.nullable(),
    channels: channelsSchema,
    math: mathSchema.optional(),
    fromMs: momentSchema,
  }),
  /** `lateS` is how old the car expects its last sample to be on arrival. */
  z.object({
    type: z.literal('batch'),
    deltaMs: z.number().nullable(),
    lateS: z.int().min(0).default(0),
    lacksPosition: lacksPositionSchema,
    math: z.base64().optional(),
  }),
  /** Names the fills that follow. */
  z.object({ type: z.literal('backfill'), session: sessionSchema, channels: channelsSchema }),
  /** Every sample of a span, from the recording. It has no payload if there is none. */
  pieceSchema.extend({ type: z.literal('fill') }),
  /** What was taken out of a span's samples, now that it is free to leave. */
  pieceSchema.extend({ type: z.literal('position'), sessionId: sessionIdSchema, channels: channelListSchema }),
  z.object({ type: z.literal('holdings'), sessionId: sessionIdSchema }),
  z.object({ type: z.literal('comparePages'), sessionId: sessionIdSchema, summary: summarySchema }),
  z.object({ type: z.literal('page'), session: sessionSchema, page: pageSchema }),
  z.object({ type: z.literal('compareEntries'), owner: ownerSchema, summary: summarySchema }),
  z.object({
    type: z.literal('entries'),
    owner: ownerSchema,
    entries: z.array(entryOnWireSchema).max(ENTRIES_AT_A_TIME),
  }),
  z.object({
    type: z.literal('fetchEntries'),
    owner: ownerSchema,
    digests: z.array(z.int32()).max(ENTRIES_AT_A_TIME),
  }),
  /** The server then says `edited` once, at the next change. */
  z.object({ type: z.literal('changes'), editedAfter: z.int() }),
  /** A car has taken in the team's changes, up to this one. */
  z.object({ type: z.literal('editsTaken'), lastEdit: z.int() }),
  z.object({ type: z.literal('date') }),
  z.object({
    type: z.literal('status'),
    nowMs: momentSchema,
    sampleAgeMs: momentSchema.nullable(),
    /** Fields of the car's status. The server checks the whole once it has added them. */
    changes: z.record(z.string(), z.unknown()),
  }),
  receiptSchema.extend({ type: z.literal('receipt') }),
  /** The server then says `official` once, at the next news. */
  z.object({ type: z.literal('official') }),

  // Only a device of the team's library may send these.
  z.object({ type: z.literal('card'), session: sessionSchema, card: cardSchema }),
  z.object({ type: z.literal('sentWhole'), sessionId: sessionIdSchema }),
  /** Unlike a `fill`, it merges with what the span holds. */
  pieceSchema.extend({ type: z.literal('addSamples'), sessionId: sessionIdSchema, channels: channelListSchema }),
  z.object({ type: z.literal('logAdded'), sessionId: sessionIdSchema, log: addedLogSchema }),
  z.object({ type: z.literal('lastEdits') }),
  z.object({
    type: z.literal('fetchPages'),
    sessionId: sessionIdSchema,
    heads: z.array(pageSchema.omit({ items: true })).max(PAGES_AT_A_TIME),
  }),
  z.object({ type: z.literal('fetchSamples'), sessionId: sessionIdSchema, fromMs: momentSchema, toMs: momentSchema }),
]);

/** From a car, or a device of the team's library, to the server, which answers each in turn. */
export type UplinkMessage = z.infer<typeof messageSchema>;

interface Replies {
  holdings: Holdings;
  comparePages: Difference<AnyPageHead>;
  /** Of its entries the server gives the digests. */
  compareEntries: Difference<number> & { isKnown: boolean };
  fetchEntries: Entry[];
  /** A car is given only the `id` and `lastEdit` of a session. */
  changes: Changes<ListedSession>;
  /** The server's, now and as this socket opened. It dates the crew's edits. */
  date: { utcMs: number; linkedUtcMs: number };
  official: Word;
  lastEdits: [sessionId: string, lastEdit: number][];
  fetchPages: AnyPage[];
  fetchSamples: StoredBatches;
}

export type ReplyTo<Message extends UplinkMessage> = Message['type'] extends keyof Replies
  ? Replies[Message['type']]
  : void;

/** The server has not stored a message, since it is past a limit. The socket stays open. */
export class Declined extends UserError {}

export type ToMember =
  | { type: 'welcome'; isFull: boolean }
  /** Whether the team's space on the server is full. */
  | { type: 'quota'; isFull: boolean }
  /** Somebody has changed something since `changes` was last asked. */
  | { type: 'edited' }
  | { type: 'official' }
  | { type: 'done'; reply?: unknown }
  | { type: 'declined'; reason: string }
  | { type: 'order'; sent: SentOrder };

const LINE_END = 10;

/** Batches are most of what is sent, so they go without field names. One that is on time and whole has only its delta. */
function shortened(message: UplinkMessage) {
  if (message.type !== 'batch') return message;
  const { deltaMs, lateS, lacksPosition, math } = message;
  if (math) return [deltaMs, lateS ?? 0, lacksPosition ?? false, math];
  return lacksPosition ? [deltaMs, lateS, lacksPosition] : lateS ? [deltaMs, lateS] : deltaMs;
}

function inFull(head: unknown) {
  if (head instanceof Object && !Array.isArray(head)) return head;
  const [deltaMs, lateS, lacksPosition, math] = [head].flat();
  return { type: 'batch', deltaMs, lateS, lacksPosition, math };
}

/** A line of JSON, then a payload of encoded samples. */
export function packUplink(message: UplinkMessage, payload: Uint8Array = new Uint8Array()) {
  const json = JSON.stringify(shortened(message));
  const head = new TextEncoder().encode(`${json}\n`);
  const bytes = new Uint8Array(head.length + payload.length);
  bytes.set(head);
  bytes.set(payload, head.length);
  return bytes;
}

export function unpackUplink(bytes: Uint8Array): { message: UplinkMessage; payload: Uint8Array } {
  const headEnd = bytes.indexOf(LINE_END) + 1;
  const [fault, head] = attempt<unknown, Error>(() => JSON.parse(new TextDecoder().decode(bytes.subarray(0, headEnd))));
  const { data } = messageSchema.safeParse(inFull(head));
  if (fault || !data) throw new UserError('The server cannot read what this app sends. Update both.');
  return { message: data, payload: bytes.subarray(headEnd) };
}
