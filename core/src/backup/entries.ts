import { decode, DecodeError, decodeMultiStream, encode } from '@msgpack/msgpack';
import CRC32 from 'crc-32';
import { z } from 'zod';
import { UserError } from '../base/errors.ts';
import { channelSchema } from '../channels/channel.ts';
import { sessionSchema } from '../sessions/session.ts';

// A permanent format, described in docs/reference/storage.md.
const MARK = 'Race Telemetry Dashboard backup';
const VERSION = 1;
const MOST_ENTRY_BYTES = 64_000_000;

const documentRowSchema = z.object({ collection: z.string(), id: z.string(), json: z.string() });

/** Documents, channels and samples belong to the session before them. Documents before any session are the app's. */
const entrySchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('documents'), rows: documentRowSchema.array() }),
  z.object({ kind: z.literal('session'), session: sessionSchema.extend({ id: z.string().min(1) }) }),
  z.object({ kind: z.literal('channels'), channels: channelSchema.array() }),
  z.object({ kind: z.literal('samples'), bytes: z.custom<Uint8Array>((bytes) => bytes instanceof Uint8Array) }),
  z.object({ kind: z.literal('end') }),
]);
export type Entry = z.infer<typeof entrySchema>;

const headerSchema = z.tuple([z.literal(MARK), z.number()]);
const sealedSchema = z.tuple([z.number(), z.instanceof(Uint8Array)]);

/** Each checksum runs on from the one before, so a missing entry shows as well as a changed one. */
export async function* packEntries(entries: AsyncIterable<Entry>): AsyncIterable<Uint8Array> {
  yield encode([MARK, VERSION]);
  let checksum = 0;
  for await (const entry of entries) {
    const bytes = encode(entry, { ignoreUndefined: true });
    checksum = CRC32.buf(bytes, checksum);
    yield encode([checksum, bytes]);
  }
}

/** Throws unless it reaches the `end` entry. */
export async function* unpackEntries(pieces: AsyncIterable<Uint8Array>, fileName: string): AsyncIterable<Entry> {
  const limits = { maxArrayLength: 2, maxMapLength: 0, maxExtLength: 0, maxStrLength: MARK.length };
  let hasHeader = false;
  let checksum = 0;
  try {
    for await (const value of decodeMultiStream<undefined>(pieces, { ...limits, maxBinLength: MOST_ENTRY_BYTES })) {
      if (!hasHeader) {
        const [, version] = headerSchema.parse(value);
        if (version > VERSION)
          throw new UserError(`${fileName} is from a newer version of the app. Update this one first.`);
        hasHeader = true;
        continue;
      }
      const [stated, bytes] = sealedSchema.parse(value);
      checksum = CRC32.buf(bytes, checksum);
      if (stated !== checksum) break;
      const entry = entrySchema.parse(decode(bytes));
      if (entry.kind === 'end') return;
      yield entry;
    }
  } catch (error) {
    if (!(error instanceof DecodeError || error instanceof z.ZodError)) throw error;
  }
  throw new UserError(`${fileName} is ${hasHeader ? 'damaged or cut short' : 'not a backup from this app'}.`);
}
