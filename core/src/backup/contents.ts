import { throwIfCancelled, type Job } from '../base/errors.ts';
import type { InputFile } from '../base/files.ts';
import type { Channel } from '../channels/channel.ts';
import type { SampleBlock } from '../channels/sample.ts';
import type { DocumentRow } from '../database/documents.ts';
import { GARAGE } from '../database/entries.ts';
import type { Entry } from '../database/entry.ts';
import { decodeBlock } from '../sessions/packing/blockCodec.ts';
import type { Session } from '../sessions/session.ts';
import { settingsIn, upgradeGarage } from '../storage/version1/garage.ts';
import { upgradeSession } from '../storage/version1/session.ts';
import { isWorthKeeping, unpackParts } from './parts.ts';

/** A session comes before its samples. The garage comes last, and only from a whole file. */
export type Content =
  | { kind: 'session'; session: Session; entries: Entry[]; documents: DocumentRow[] }
  | { kind: 'samples'; unpack(): SampleBlock }
  | { kind: 'garage'; entriesByOwner: Map<string, Entry[]>; documents: DocumentRow[] };

/** A backup of any version, in today's shape. Version 1 knew no cars, so all that it holds goes to this one. */
export async function* contentsOf(file: InputFile, carId: string, job: Job): AsyncIterable<Content> {
  const entriesByOwner = new Map<string, Entry[]>();
  const garageDocuments: DocumentRow[] = [];
  let begun: { session: Session; documents: DocumentRow[] } | undefined;
  let channels: Channel[] = [];
  let version = 0;
  let latestUtcMs = 0;

  function* sessionRead(): Iterable<Content> {
    if (!begun) return;
    const { session, documents } = begun;
    const record =
      version === 1
        ? upgradeSession(
            session,
            documents,
            { settings: settingsIn(garageDocuments), carId },
            { rank: 'undatedInBackup', latestUtcMs: session.updatedUtcMs },
          )
        : { documents, entries: entriesByOwner.get(session.id) ?? [] };
    entriesByOwner.delete(session.id);
    latestUtcMs = Math.max(latestUtcMs, session.updatedUtcMs);
    begun = undefined;
    yield { kind: 'session', session, ...record };
  }

  for await (const part of unpackParts(withProgress(file, job), file.name)) {
    if (part.kind === 'version') version = part.version;
    else if (part.kind === 'entries')
      entriesByOwner.set(part.owner, [...(entriesByOwner.get(part.owner) ?? []), ...part.rows]);
    else if (part.kind === 'documents') (begun?.documents ?? garageDocuments).push(...part.rows.filter(isWorthKeeping));
    else {
      yield* sessionRead();
      if (part.kind === 'session') begun = { session: part.session, documents: [] };
      if (part.kind === 'channels') channels = part.channels;
      if (part.kind === 'samples') yield { kind: 'samples', unpack: () => decodeBlock(part.bytes, channels) };
    }
  }
  yield* sessionRead();

  if (version !== 1) return yield { kind: 'garage', entriesByOwner, documents: garageDocuments };
  const { documents, entries, carEntries } = upgradeGarage(garageDocuments, { rank: 'undatedInBackup', latestUtcMs });
  yield { kind: 'garage', entriesByOwner: entriesByOwner.set(GARAGE, entries).set(carId, carEntries), documents };
}

async function* withProgress(file: InputFile, { signal, onProgress }: Job) {
  let readBytes = 0;
  for await (const piece of file.read()) {
    throwIfCancelled(signal);
    yield piece;
    onProgress?.((readBytes += piece.length) / file.sizeBytes);
  }
}
