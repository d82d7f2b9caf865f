import { DecodeError, encode } from '@msgpack/msgpack';
import CRC32 from 'crc-32';
import { z } from 'zod';
import { UserError } from '../base/errors.ts';
import { MB } from '../base/files.ts';
import { channelSchema } from '../channels/channel.ts';
import { documentRowSchema } from '../database/documents.ts';
import { entrySchema } from '../database/entry.ts';
import { sessionSchema } from '../sessions/session.ts';
import { decodeWithin, valuesIn } from './messagePack.ts';

// Permanent formats, described in docs/reference/backup.md. They differ only in how they begin, and in what they hold.
export interface FileKind {
  mark: string;
  version: number;
  noun: string;
}

export const BACKUP: FileKind = { mark: 'Race Telemetry Dashboard backup', version: 2, noun: 'backup' };

/** A list of 1,000 channels has some 20,000 values. */
const PART_LIMITS = { values: 100_000, bytes: 64 * MB };
const SEAL_LIMITS = { ...PART_LIMITS, values: 3 };
/** A track with the longest outline has some 15,000 values. */
const JSON_LIMITS = { values: 1_000_000, depth: 100 };

/** Whoever reads a row parses its JSON, at every start of the app if it is a setting. */
function hasModestJson({ json }: { json: string | null }) {
  let [values, depth, isInText] = [0, 0, false];
  for (let at = 0; json && at < json.length; at++) {
    const sign = json[at];
    if (sign === '"') isInText = !isInText;
    else if (isInText) at += Number(sign === '\\');
    else if (sign === ']' || sign === '}') depth--;
    else if (sign === '[' || sign === '{' || sign === ',') {
      depth += Number(sign !== ',');
      if (++values > JSON_LIMITS.values || depth > JSON_LIMITS.depth) return false;
    }
  }
  return true;
}

/** All but `session` and `end` belong to the session before them, or before any session to the garage. */
const partSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('entries'), owner: z.string(), rows: entrySchema.refine(hasModestJson).array() }),
  z.object({ kind: z.literal('documents'), rows: documentRowSchema.refine(hasModestJson).array() }),
  z.object({ kind: z.literal('session'), session: sessionSchema.extend({ id: z.string().min(1) }) }),
  z.object({ kind: z.literal('channels'), channels: channelSchema.array() }),
  z.object({ kind: z.literal('samples'), bytes: z.custom<Uint8Array>((bytes) => bytes instanceof Uint8Array) }),
  z.object({ kind: z.literal('end') }),
]);
export type Part = z.infer<typeof partSchema>;

export const damagedFile = (fileName: string) => new UserError(`${fileName} is damaged or cut short.`);

const sealedSchema = z.tuple([z.number(), z.instanceof(Uint8Array)]);

/** Each checksum runs on from the one before, so a missing part shows as well as a changed one. */
export async function* packParts(parts: AsyncIterable<Part>, kind: FileKind): AsyncIterable<Uint8Array> {
  yield encode([kind.mark, kind.version]);
  let checksum = 0;
  for await (const part of parts) {
    const bytes = encode(part, { ignoreUndefined: true });
    checksum = CRC32.buf(bytes, checksum);
    yield encode([checksum, bytes]);
  }
}

/** Each part with the file's version. Throws unless it reaches the `end` part, which is the last that it gives. */
export async function* unpackParts(pieces: AsyncIterable<Uint8Array>, fileName: string, kind: FileKind) {
  const headerSchema = z.tuple([z.literal(kind.mark), z.number().min(1)]);
  let version: number | undefined;
  let checksum = 0;
  try {
    for await (const value of valuesIn(pieces, SEAL_LIMITS)) {
      if (version === undefined) {
        [, version] = headerSchema.parse(value);
        if (version > kind.version)
          throw new UserError(`${fileName} is from a newer version of the app. Update this one first.`);
        continue;
      }
      const [stated, bytes] = sealedSchema.parse(value);
      checksum = CRC32.buf(bytes, checksum);
      if (stated !== checksum) break;
      const part = partSchema.parse(decodeWithin(bytes, PART_LIMITS));
      yield { ...part, version };
      if (part.kind === 'end') return;
    }
  } catch (error) {
    if (!(error instanceof DecodeError || error instanceof z.ZodError)) throw error;
  }
  throw version === undefined
    ? new UserError(`${fileName} is not a ${kind.noun} from this app.`)
    : damagedFile(fileName);
}
