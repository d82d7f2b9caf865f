import { decode, DecodeError, decodeMultiStream, encode } from '@msgpack/msgpack';
import CRC32 from 'crc-32';
import { z } from 'zod';
import { UserError } from '../base/errors.ts';
import { channelSchema } from '../channels/channel.ts';
import { documentRowSchema, type DocumentRow } from '../database/documents.ts';
import { entrySchema } from '../database/entry.ts';
import { sessionSchema } from '../sessions/session.ts';

// A permanent format, described in docs/reference/storage.md.
const MARK = 'Race Telemetry Dashboard backup';
const VERSION = 2;
const MOST_PART_BYTES = 64_000_000;

/** Documents, channels and samples belong to the session before them. Documents before any session belong to none. */
const partSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('entries'), owner: z.string(), rows: entrySchema.array() }),
  z.object({ kind: z.literal('documents'), rows: documentRowSchema.array() }),
  z.object({ kind: z.literal('session'), session: sessionSchema.extend({ id: z.string().min(1) }) }),
  z.object({ kind: z.literal('channels'), channels: channelSchema.array() }),
  z.object({ kind: z.literal('samples'), bytes: z.custom<Uint8Array>((bytes) => bytes instanceof Uint8Array) }),
  z.object({ kind: z.literal('end') }),
]);
export type Part = z.infer<typeof partSchema>;

/** The track library can be fetched again, and what is owed to a pit wall is owed by one device. */
export const isWorthKeeping = ({ collection }: DocumentRow) => !/^(library|pitWall)/.test(collection);

const headerSchema = z.tuple([z.literal(MARK), z.number()]);
const sealedSchema = z.tuple([z.number(), z.instanceof(Uint8Array)]);

/** Each checksum runs on from the one before, so a missing part shows as well as a changed one. */
export async function* packParts(parts: AsyncIterable<Part>): AsyncIterable<Uint8Array> {
  yield encode([MARK, VERSION]);
  let checksum = 0;
  for await (const part of parts) {
    const bytes = encode(part, { ignoreUndefined: true });
    checksum = CRC32.buf(bytes, checksum);
    yield encode([checksum, bytes]);
  }
}

/** Gives the version first. Throws unless it reaches the `end` part. */
export async function* unpackParts(
  pieces: AsyncIterable<Uint8Array>,
  fileName: string,
): AsyncIterable<Part | { kind: 'version'; version: number }> {
  const limits = { maxArrayLength: 2, maxMapLength: 0, maxExtLength: 0, maxStrLength: MARK.length };
  let hasHeader = false;
  let checksum = 0;
  try {
    for await (const value of decodeMultiStream<undefined>(pieces, { ...limits, maxBinLength: MOST_PART_BYTES })) {
      if (!hasHeader) {
        const [, version] = headerSchema.parse(value);
        if (version > VERSION)
          throw new UserError(`${fileName} is from a newer version of the app. Update this one first.`);
        hasHeader = true;
        yield { kind: 'version', version };
        continue;
      }
      const [stated, bytes] = sealedSchema.parse(value);
      checksum = CRC32.buf(bytes, checksum);
      if (stated !== checksum) break;
      const part = partSchema.parse(decode(bytes));
      if (part.kind === 'end') return;
      yield part;
    }
  } catch (error) {
    if (!(error instanceof DecodeError || error instanceof z.ZodError)) throw error;
  }
  throw new UserError(`${fileName} is ${hasHeader ? 'damaged or cut short' : 'not a backup from this app'}.`);
}
